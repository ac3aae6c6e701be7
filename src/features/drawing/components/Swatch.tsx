import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radii } from '@/theme/tokens'

interface SwatchProps {
  color: string
  diameter: number
}

/** Translucent grey outlines white on a light surface and black on a dark one. */
const OUTLINE_COLOR = 'rgba(133, 141, 161, 0.55)'

export function Swatch({ color, diameter }: SwatchProps): ReactElement {
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: OUTLINE_COLOR,
        backgroundColor: color,
      }}
    />
  )
}
