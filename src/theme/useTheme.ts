import { useColorScheme } from 'react-native'
import { darkPalette, lightPalette, type Palette } from './palettes'

export interface Theme {
  colorScheme: 'light' | 'dark'
  colors: Palette
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightPalette }
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkPalette }

/** Follows the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
}
