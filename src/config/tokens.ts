/** Design tokens, read by tailwind.config.js and by components. */

const darkColors = {
  background: '#14141C',
  card: '#1E1E29',
  control: '#2C2C3B',
  track: '#3A3A4D',
  text: '#F1F2F6',
  textSecondary: '#9CA3AF',
  primary: '#7A5AF8',
  primaryText: '#A995FF',
  primarySoft: '#2A2350',
  onPrimary: '#FFFFFF',
  danger: '#F87171',
  warning: '#F59E0B',
  success: '#22C55E',
};

export type ColorToken = keyof typeof darkColors;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'dark' | 'light';

const lightColors: ThemeColors = {
  background: '#F5F7FB',
  card: '#FFFFFF',
  control: '#E9EBF2',
  track: '#D3D7E3',
  text: '#0F172A',
  textSecondary: '#566479',
  primary: '#7A5AF8',
  primaryText: '#5F3DE0',
  primarySoft: '#E8E3FE',
  onPrimary: '#FFFFFF',
  danger: '#C4231A',
  warning: '#B45309',
  success: '#15803D',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: darkColors,
  light: lightColors,
};

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const RADII = { sheet: 28, card: 16, swatch: 12, field: 10 } as const;

export const MIN_TOUCH_TARGET = 44;

export const MOTION_DURATION_MS = 180;
