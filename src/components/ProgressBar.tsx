import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii } from '@/theme/tokens'
import { clampNumber } from '@/utils/clampNumber'

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number
  /** The accessible name. */
  label: string
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percentage = Math.round(clampNumber(fraction, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.neutral },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.action },
}))
