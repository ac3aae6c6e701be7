import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from '@/theme/useTheme'
import { TOOL_WIDTHS } from '../utils/toolPresets'
import { SwatchGroup } from './SwatchGroup'

/** Symbolic, since the thinnest pens differ by less than a pixel and the widest eraser exceeds its button. */
const SWATCH_DIAMETERS = [4, 6, 10, 14, 18, 24]

interface WidthPickerProps {
  tool: keyof typeof TOOL_WIDTHS
  value: number
  onValueChange: (width: number) => void
}

export function WidthPicker({ tool, ...groupProps }: WidthPickerProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const options = TOOL_WIDTHS[tool].map((width, index) => ({
    value: width,
    label: t('drawing.widthValue', { width }),
    color: colors.text,
    diameter: SWATCH_DIAMETERS[index],
  }))
  return <SwatchGroup label={t('drawing.width')} options={options} {...groupProps} />
}
