import { useWindowDimensions } from 'react-native'
import { clampNumber } from '@/utils/clampNumber'
import { MAX_FONT_SCALE } from './tokens'

/** The factor by which a width that holds text grows with the system text size. */
export function useFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE)
}
