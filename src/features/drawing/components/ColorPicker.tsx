import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { InkTool } from '@/types/entities'
import { TOOL_COLORS, type ColorName } from '../utils/toolPresets'
import { SwatchGroup } from './SwatchGroup'

const SWATCH_DIAMETER = 28

interface ColorPickerProps {
  tool: InkTool
  label: string
  value: string | null
  onValueChange: (color: string) => void
}

export function ColorPicker({ tool, ...groupProps }: ColorPickerProps): ReactElement {
  const { t } = useTranslation()
  const options = Object.entries(TOOL_COLORS[tool]).map(([name, color]) => ({
    value: color,
    label: t(`drawing.colors.${name as ColorName}`),
    color,
    diameter: SWATCH_DIAMETER,
  }))
  return <SwatchGroup options={options} {...groupProps} />
}
