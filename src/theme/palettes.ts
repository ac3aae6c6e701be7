export const lightPalette = {
  /** Fill of primary controls. Text and icons use `actionText`. */
  action: '#3E5DE7',
  actionPressed: '#2845C1',
  actionText: '#2F4BD6',
  actionTint: '#DAE2FF',
  actionTintPressed: '#C8D3FF',
  /** Recording and destructive controls. */
  danger: '#CF202D',
  dangerPressed: '#9D2227',
  dangerText: '#BD0F23',
  dangerTint: '#FFDAD7',
  dangerTintPressed: '#FFC7C2',
  neutral: '#DFE2EA',
  neutralPressed: '#CFD5DE',
  text: '#111827',
  textSecondary: '#555E74',
  /** Content on `action` or `danger`. */
  textOnFill: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceSubtle: '#F8FAFC',
  surfaceSunken: '#EEF1F4',
  /** Floating cards, menus and dialogs. */
  surfaceRaised: '#FFFFFF',
  /** Translucent, so that it shows on every surface. */
  surfacePressed: 'rgba(85, 94, 116, 0.12)',
  border: '#DFE2EA',
  /** Outlines that identify a control. */
  borderStrong: '#858DA1',
  infoSurface: '#EEF2FF',
  infoBorder: '#C8D3FF',
  warningText: '#984800',
  warningSurface: '#FFEEDF',
  warningBorder: '#FFCA9C',
  errorSurface: '#FFF0EF',
  errorBorder: '#FFC7C2',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  /** Pages are white in both colour schemes. */
  page: '#FFFFFF',
}

export type Palette = typeof lightPalette

export type ColorToken = keyof Palette

export const darkPalette: Palette = {
  action: '#4A67EA',
  actionPressed: '#3753D2',
  actionText: '#A9B9FF',
  actionTint: '#27335F',
  actionTintPressed: '#324178',
  danger: '#CF202D',
  dangerPressed: '#A81B26',
  dangerText: '#FFA8A3',
  dangerTint: '#4F2026',
  dangerTintPressed: '#66282F',
  neutral: '#343B4C',
  neutralPressed: '#414A5E',
  text: '#F1F3F8',
  textSecondary: '#AAB2C5',
  textOnFill: '#FFFFFF',
  surface: '#141821',
  surfaceSubtle: '#191E29',
  surfaceSunken: '#0C0F16',
  surfaceRaised: '#202634',
  surfacePressed: 'rgba(170, 178, 197, 0.16)',
  border: '#323949',
  borderStrong: '#737C93',
  infoSurface: '#1D2544',
  infoBorder: '#35447D',
  warningText: '#FFC48F',
  warningSurface: '#382613',
  warningBorder: '#6B451C',
  errorSurface: '#38191E',
  errorBorder: '#6E2A31',
  backdrop: 'rgba(2, 4, 10, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  page: '#FFFFFF',
}
