import { useWindowDimensions } from 'react-native'
import { COMPACT_WIDTH_BREAKPOINT } from './tokens'

export function useIsCompact(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH_BREAKPOINT
}
