/** Every text color has a contrast of at least 4.5:1 on `page`, `surface` and `surfaceMuted`. */
export const colors = {
  primary: '#287B5F',
  primaryDark: '#1A5741',
  primaryTint: '#E6F5F1',
  onPrimary: '#FFFFFF',

  page: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2F4',

  text: '#1A1A1A',
  textSecondary: '#5F6D7E',
  error: '#C62828',

  border: '#E0E0E0',
  fieldBorder: '#C9CED4',
  /** Outline of unchecked controls: 3:1 on `surface`. */
  borderStrong: '#8A949F',
  star: '#C77700',
  starFill: '#FFB300',

  inverseSurface: '#212121',
  onInverse: '#FFFFFF',
  primaryOnInverse: '#96D6C8',

  backdrop: 'rgba(0, 0, 0, 0.4)',
  photoBackdrop: '#000000',
  transparent: 'transparent',
} as const;

/** Status colors for badges and notices: `text` is readable on `fill`; `accent` is for graphics. */
export const tones = {
  neutral: { fill: '#F0F2F4', accent: '#5F6D7E', text: '#424B57' },
  success: { fill: '#E6F5F1', accent: '#287B5F', text: '#1A5741' },
  info: { fill: '#E3F2FD', accent: '#1976D2', text: '#0D47A1' },
  warning: { fill: '#FFF8E1', accent: '#C77700', text: '#8A4B00' },
  error: { fill: '#FFEBEE', accent: '#C62828', text: '#B71C1C' },
} as const;

/** Category colors: `text` is readable on `fill`; `dot` is for charts and markers. */
export const hues = {
  green: { fill: '#E6F5F1', border: '#96D6C8', text: '#134532', dot: '#2E8B6B' },
  blue: { fill: '#E3F2FD', border: '#90CAF9', text: '#0D47A1', dot: '#1E88E5' },
  amber: { fill: '#FFF8E1', border: '#FFE082', text: '#8A4B00', dot: '#C77700' },
  rose: { fill: '#FCE4EC', border: '#F48FB1', text: '#880E4F', dot: '#D81B60' },
  purple: { fill: '#F3E5F5', border: '#CE93D8', text: '#4A148C', dot: '#8E24AA' },
  slate: { fill: '#ECEFF1', border: '#B0BEC5', text: '#37474F', dot: '#607D8B' },
} as const;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
export type Hue = keyof typeof hues;
