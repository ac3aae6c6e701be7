import type { IconName } from '@/components/Icon'
import type { ToolName } from '@/ink/tools/Tool'

export const TOOL_ICONS: Record<ToolName, IconName> = {
  pen: 'pen',
  highlighter: 'highlighter',
  eraser: 'eraser',
  lasso: 'lasso-select',
  seek: 'audio-lines',
}
