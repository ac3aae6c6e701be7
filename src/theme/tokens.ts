import type { TextStyle } from 'react-native'

export const MIN_TOUCH_TARGET = 44

/** Layouts narrower than this many points use their compact form. */
export const COMPACT_WIDTH_BREAKPOINT = 700

/** Lets the last row of a screen scroll clear of the recording pill. */
export const LIST_END_PADDING = 80

/** Text follows the system size up to 200%, which is Android's maximum and what WCAG requires. */
export const MAX_FONT_SCALE = 2

/** For the tabs and buttons of a panel, whose width does not follow the text size. */
export const MAX_PANEL_CONTROL_FONT_SCALE = 1.3

export const DISABLED_OPACITY = 0.4

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { row: 8, control: 10, card: 12, dialog: 16, pill: 999 } as const

/** Each weight is its own family, so no style sets `fontWeight`. */
const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const

export const textStyles = {
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>
