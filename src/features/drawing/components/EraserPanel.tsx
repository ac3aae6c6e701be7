import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SegmentedControl } from '@/components/SegmentedControl'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { getSettings } from '@/features/settings/stores/settings'
import { useRuntime } from '@/runtime/useRuntime'
import { spacing } from '@/theme/tokens'
import { WidthPicker } from './WidthPicker'

const ERASER_MODES = ['stroke', 'partial'] as const

export function EraserPanel(): ReactElement {
  const { t } = useTranslation()
  const { updateSettings } = getSettings(useRuntime())
  const mode = useSetting((settings) => settings.eraserMode)
  const width = useSetting((settings) => settings.eraserWidth)
  return (
    <>
      <SegmentedControl
        label={t('drawing.eraser.mode')}
        options={ERASER_MODES.map((value) => ({ value, label: t(`drawing.eraser.${value}`) }))}
        value={mode}
        style={styles.modes}
        onValueChange={(eraserMode) => updateSettings({ eraserMode })}
      />
      <WidthPicker
        tool="eraser"
        value={width}
        onValueChange={(eraserWidth) => updateSettings({ eraserWidth })}
      />
    </>
  )
}

const styles = StyleSheet.create({ modes: { margin: spacing.xs } })
