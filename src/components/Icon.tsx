import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'
import type { ColorToken } from '@/theme/palettes'
import { useTheme } from '@/theme/useTheme'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
}

/** Decorative: the control or text beside it has the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Lucide aria-hidden name={name} size={size} color={useTheme().colors[color]} />
}
