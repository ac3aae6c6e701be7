import { StyleSheet } from 'react-native'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { useTheme, type Theme } from './useTheme'

/** Returns a hook for a style sheet that is built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const getStyles = memoizeByScope((theme: Theme) => StyleSheet.create(buildStyles(theme)))
  return function useStyles() {
    return getStyles(useTheme())
  }
}
