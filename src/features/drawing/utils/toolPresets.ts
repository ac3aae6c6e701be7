import type { InkTool } from '@/types/entities'

/** Keys are the names under `drawing.colors`. */
const PEN_COLORS = {
  black: '#111827',
  grey: '#6B7280',
  navy: '#1E3A8A',
  blue: '#2563EB',
  teal: '#0D9488',
  green: '#15803D',
  red: '#DC2626',
  orange: '#EA580C',
  yellow: '#EAB308',
  pink: '#DB2777',
  purple: '#7C3AED',
  white: '#FFFFFF',
}

const HIGHLIGHTER_COLORS = {
  yellow: '#FFE566',
  green: '#A7F3A0',
  blue: '#A5DEFF',
  pink: '#FFB8D9',
  orange: '#FFCB8A',
  purple: '#D6C2FF',
}

export type ColorName = keyof typeof PEN_COLORS

export const TOOL_COLORS = {
  pen: PEN_COLORS,
  highlighter: HIGHLIGHTER_COLORS,
} satisfies Record<InkTool, Partial<Record<ColorName, string>>>

export const TOOL_WIDTHS: Record<InkTool | 'eraser', readonly number[]> = {
  pen: [0.75, 1.25, 2, 3, 4.5, 7],
  highlighter: [8, 12, 16, 22, 28, 36],
  eraser: [4, 8, 16, 24, 36, 56],
}
