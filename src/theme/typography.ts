/** Nunito has no Hangul glyphs; the system font renders them at the same `fontWeight`. */
export const fontFamily = 'Nunito';

export const fontWeights = { regular: '400', semibold: '600', bold: '700' } as const;

/** Upper bound on the system font scale that text follows. */
export const maxFontScale = 2;

/** Line heights are explicit because the Hangul fallback font clips at Nunito's default. */
export const textVariants = {
  display: { fontSize: 32, lineHeight: 42, fontWeight: fontWeights.bold },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: fontWeights.bold },
  title: { fontSize: 20, lineHeight: 28, fontWeight: fontWeights.bold },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: fontWeights.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: fontWeights.semibold },
  body: { fontSize: 16, lineHeight: 24, fontWeight: fontWeights.regular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.semibold },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: fontWeights.regular },
} as const;

export type FontWeightName = keyof typeof fontWeights;
export type TextVariant = keyof typeof textVariants;
