export { colors, hues, tones, type ColorName, type Hue, type Tone } from './colors';
export { opacities } from './opacities';
export { radii } from './radii';
export { shadows } from './shadows';
export { iconSizes, sizes } from './sizes';
export { spacing } from './spacing';
export {
  fontFamily,
  fontWeights,
  maxBarFontScale,
  maxFontScales,
  textVariants,
  type FontWeightName,
  type TextVariant,
} from './typography';
