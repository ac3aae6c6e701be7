import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { lightPalette } from '@/theme/palettes'

/** A handwritten "i" that runs on as a sound wave. */
const STROKE_PATH =
  'M11 43C16 42 20 36 22 29C20.5 37 19.5 47 25 47C31.5 47 31 27 37 27C42.5 27 39.5 45 45 45C49 45 49 38 53 38'
/** The dot of the "i" is an idea marker. */
const MARKER_PATH = 'M24 13.5L28 17.5L24 21.5L20 17.5Z'

/** The app icon, which is the same in both colour schemes. */
export function AppLogo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={lightPalette.action} />
        <Path
          d={STROKE_PATH}
          fill="none"
          stroke={lightPalette.textOnFill}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d={MARKER_PATH}
          fill={lightPalette.dangerTintPressed}
          stroke={lightPalette.dangerTintPressed}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
