/** The design tokens. The Tailwind config and `useColors` both read them from here. */

export const LIGHT_COLORS = {
  surface: '#FFFFFF',
  canvas: '#F7F8F5',
  border: '#E4E9DC',
  text: '#161A12',
  muted: '#5F6858',
  accent: '#4F6739',
  'on-accent': '#FFFFFF',
  'accent-tint': '#EFF4E7',
  panel: '#4F6739',
  'on-panel': '#FFFFFF',
  'on-panel-muted': '#EFF4E7',
  'panel-highlight': '#FFFFFF14',
  'panel-chip': '#00000026',
  whatsapp: '#147D40',
  'whatsapp-tint': '#E3F5E9',
  email: '#2F5FC4',
  'email-tint': '#E8EFFC',
  phone: '#7A4BC2',
  'phone-tint': '#F1EAFB',
  warning: '#8A4B0B',
  'warning-tint': '#FFF6DC',
  error: '#BF2424',
  'error-tint': '#FDEDED',
  scrim: '#0F110D73',
  viewer: '#000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  surface: '#181B15',
  canvas: '#0F110D',
  border: '#2D3327',
  text: '#F1F3EC',
  muted: '#A4AD9A',
  accent: '#A9C686',
  'on-accent': '#16200C',
  'accent-tint': '#252D1D',
  panel: '#3B4E2A',
  whatsapp: '#63D392',
  'whatsapp-tint': '#15301F',
  email: '#93B4F7',
  'email-tint': '#1A2540',
  phone: '#C3A5F2',
  'phone-tint': '#2A2040',
  warning: '#F2C572',
  'warning-tint': '#332910',
  error: '#F59A94',
  'error-tint': '#3A1917',
  scrim: '#000000A6',
};

/** Pairs of text and background color with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'canvas' },
  accent: { foreground: 'accent', background: 'accent-tint' },
  whatsapp: { foreground: 'whatsapp', background: 'whatsapp-tint' },
  email: { foreground: 'email', background: 'email-tint' },
  phone: { foreground: 'phone', background: 'phone-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  error: { foreground: 'error', background: 'error-tint' },
  solid: { foreground: 'on-accent', background: 'accent' },
  panel: { foreground: 'on-panel', background: 'panel-chip' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const AVATAR_COLORS = [
  { background: '#F9E7D4', foreground: '#7D4812' },
  { background: '#DDEAF5', foreground: '#1F517C' },
  { background: '#E7E1F6', foreground: '#503C96' },
  { background: '#DAEFE9', foreground: '#1B6353' },
  { background: '#F4DFE6', foreground: '#8E2D4E' },
  { background: '#E6EDD8', foreground: '#435C22' },
] as const;

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.bold },
  subtitle: { fontSize: 21, lineHeight: 28, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  message: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  control: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.semibold },
};

export const MAX_FONT_SCALE = 1.5;

/** From this width the inbox is a split view. */
export const TABLET_MIN_WIDTH = 768;
