import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'

const GLYPH_SIZE = 18

/** A diamond for one idea, or the count of a cluster. */
export function MarkerGlyph({ ideaCount }: { ideaCount: number }): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return ideaCount === 1 ? (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
      <Path
        d="M9 4l5 5-5 5-5-5z"
        fill={colors.action}
        stroke={colors.action}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  ) : (
    <View style={styles.badge}>
      <Typography variant="captionStrong" color="actionText" isTabular maxFontSizeMultiplier={1.2}>
        {ideaCount}
      </Typography>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    minWidth: GLYPH_SIZE,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.actionTint,
  },
}))
