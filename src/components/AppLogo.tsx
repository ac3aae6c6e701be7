import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'
import { lightPalette } from '@/theme/palettes'

const NIB_PATH =
  'M24 11H40V13H24ZM24 19H40C40.5 25 43 30 47 33.5L32 54L17 33.5C21 30 23.5 25 24 19Z'
/** The nib's slit, which ends in a play symbol. */
const CUTOUT_PATH = 'M28.5 27.5L37 32.5L28.5 37.5ZM32 35V56'

const { action, textOnFill } = lightPalette

/** The app icon, which is the same in both colour schemes. */
export function AppLogo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={action} />
        <G strokeWidth={2} strokeLinejoin="round">
          <Path d={NIB_PATH} fill={textOnFill} stroke={textOnFill} />
          <Path d={CUTOUT_PATH} fill={action} stroke={action} />
        </G>
      </Svg>
    </View>
  )
}
