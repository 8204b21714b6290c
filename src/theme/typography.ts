/** Nunito has no Hangul glyphs; the system font renders them at the same `fontWeight`. */
export const fontFamily = 'Nunito';

export const fontWeights = { regular: '400', semibold: '600', bold: '700' } as const;

/** Line heights are explicit because the Hangul fallback font clips at Nunito's default. */
export const textVariants = {
  display: { fontSize: 32, lineHeight: 42, fontWeight: fontWeights.bold },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: fontWeights.bold },
  title: { fontSize: 20, lineHeight: 28, fontWeight: fontWeights.bold },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: fontWeights.bold },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: fontWeights.bold },
  body: { fontSize: 16, lineHeight: 24, fontWeight: fontWeights.regular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.bold },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: fontWeights.regular },
} as const;

/** Upper bounds on the system font scale. Larger text grows less, as it does in system apps. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.25,
  headline: 1.5,
  title: 1.7,
  heading: 1.8,
  bodyStrong: 2,
  body: 2,
  label: 2,
  bodySmall: 2,
  caption: 2,
};

/** Upper bound in pinned bars, which must leave room for the content and the keyboard. */
export const maxBarFontScale = 1.4;

export type FontWeightName = keyof typeof fontWeights;
export type TextVariant = keyof typeof textVariants;
