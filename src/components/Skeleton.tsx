import type { ReactElement } from 'react'
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii } from '@/theme/tokens'

interface SkeletonProps {
  width?: DimensionValue
  height?: DimensionValue
  style?: StyleProp<ViewStyle>
}

/** A block in the shape of content that is loading. Defaults to one line of text. */
export function Skeleton({ width = '100%', height = 14, style }: SkeletonProps): ReactElement {
  return <View aria-hidden style={[useStyles().block, { width, height }, style]} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.row, backgroundColor: colors.surfacePressed },
}))
