export const colors = {
  background: '#0B0C0D',
  container: '#1D1F22',
  containerHigh: '#26282C',
  containerHighest: '#2E3135',
  outline: '#3B3E44',
  textPrimary: '#F5F6F7',
  textSecondary: '#9BA0A8',
  primary: '#FF3B30',
  primaryLight: '#FF7A6E',
  inverse: '#F4F2ED',
  textOnInverseSecondary: '#5C5A55',
  scrim: '#000000B8',
  transparent: 'transparent',
} as const;

export const statusColors = {
  neutral: { foreground: colors.textSecondary, background: colors.containerHighest },
  success: { foreground: '#34C759', background: '#122E1B' },
  warning: { foreground: '#FF9F0A', background: '#37260D' },
  info: { foreground: '#4A8CFF', background: '#162339' },
  error: { foreground: colors.primaryLight, background: '#3D1B18' },
} as const;

export type StatusTone = keyof typeof statusColors;

/** Fill and content colours of buttons and icon buttons. */
export const controlColors = {
  primary: { background: colors.primary, foreground: colors.background },
  primaryLight: { background: colors.primaryLight, foreground: colors.background },
  secondary: { background: colors.containerHighest, foreground: colors.textPrimary },
  container: { background: colors.container, foreground: colors.textPrimary },
  dark: { background: colors.background, foreground: colors.textPrimary },
  inverse: { background: colors.inverse, foreground: colors.background },
  destructive: statusColors.error,
  plain: { background: colors.transparent, foreground: colors.textSecondary },
} as const;

export type ControlVariant = keyof typeof controlColors;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { card: 26, input: 20, row: 16, thumbnail: 12, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 56,
  thumbnail: 56,
  formWidth: 480,
  readingWidth: 680,
  contentWidth: 1240,
} as const;

export const breakpoints = { wide: 768, extraWide: 1000, tall: 640, tallLandscape: 500 } as const;

export const durationsMs = { fade: 180, countUp: 600 } as const;
