import type { ColorToken } from '@/theme/palettes'

export type ButtonVariant =
  'primary' | 'tinted' | 'secondary' | 'neutral' | 'plain' | 'danger' | 'dangerTinted'

interface ButtonColors {
  fill?: ColorToken
  pressedFill: ColorToken
  content: ColorToken
}

export const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'action', pressedFill: 'actionPressed', content: 'textOnFill' },
  tinted: { fill: 'actionTint', pressedFill: 'actionTintPressed', content: 'actionText' },
  secondary: { pressedFill: 'surfacePressed', content: 'text' },
  neutral: { fill: 'neutral', pressedFill: 'neutralPressed', content: 'text' },
  plain: { pressedFill: 'surfacePressed', content: 'actionText' },
  danger: { fill: 'danger', pressedFill: 'dangerPressed', content: 'textOnFill' },
  dangerTinted: { fill: 'dangerTint', pressedFill: 'dangerTintPressed', content: 'dangerText' },
}
