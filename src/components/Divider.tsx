import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'

/** Separates groups of rows or, with `isVertical`, groups of toolbar buttons. */
export function Divider({ isVertical }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles()
  return <View style={isVertical ? styles.vertical : styles.horizontal} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  horizontal: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  vertical: {
    alignSelf: 'center',
    width: 1,
    height: spacing.xl,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.border,
  },
}))
