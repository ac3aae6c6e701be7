import { use, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { CloseMenuContext } from '@/components/PopoverMenu'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { getSettings } from '@/features/settings/stores/settings'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import type { InkTool } from '@/types/entities'
import { TOOL_COLORS } from '../utils/toolPresets'
import { ColorPicker } from './ColorPicker'
import { WidthPicker } from './WidthPicker'

const SAMPLE_PATHS: Record<InkTool, string> = {
  pen: 'M20 44C44 44 72 30 68 18C64 8 46 20 52 38C58 56 84 44 98 30C112 16 118 24 118 34C118 50 136 46 150 32C164 18 170 28 176 36C184 46 204 38 220 26',
  highlighter: 'M30 36C80 24 150 40 210 28',
}

export function InkStylePanel({ tool }: { tool: InkTool }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const closeMenu = use(CloseMenuContext)
  const { updateSettings } = getSettings(useRuntime())
  const settingKey = `${tool}Style` as const
  const style = useSetting((settings) => settings[settingKey])
  return (
    <>
      <View
        aria-hidden
        style={[styles.sample, style.color === TOOL_COLORS.pen.white && styles.darkSample]}
      >
        <Svg width={240} height={64}>
          <Path
            d={SAMPLE_PATHS[tool]}
            fill="none"
            stroke={style.color}
            strokeWidth={style.width}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <WidthPicker
        tool={tool}
        value={style.width}
        onValueChange={(width) => updateSettings({ [settingKey]: { ...style, width } })}
      />
      <ColorPicker
        tool={tool}
        label={t('drawing.color')}
        value={style.color}
        onValueChange={(color) => {
          updateSettings({ [settingKey]: { ...style, color } })
          // An open menu would consume the next stroke as its dismissal.
          closeMenu?.()
        }}
      />
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  sample: {
    alignItems: 'center',
    margin: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  darkSample: { backgroundColor: TOOL_COLORS.pen.black },
}))
