import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii } from '@/theme/tokens'

const OUTLINE_ALPHA = '70'

interface SwatchProps {
  color: string
  diameter: number
}

export function Swatch({ color, diameter }: SwatchProps): ReactElement {
  const size = { width: diameter, height: diameter }
  return <View style={[useStyles().swatch, size, { backgroundColor: color }]} />
}

// The outline contrasts with the surface, so that white shows on a light one and black on a dark one.
const useStyles = createThemedStyles(({ colors }) => ({
  swatch: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.text}${OUTLINE_ALPHA}`,
  },
}))
