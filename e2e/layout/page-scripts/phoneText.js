// Runs in the page. Emulates the text behavior of a phone that react-native-web omits.
{
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
  const SHRINK_STEP = 0.95;
  const MIN_FONT_SIZE = 4;

  const Dimensions = window.requireAppModule('exports/Dimensions/index.js').default;
  let systemFontScale = 1;

  // Yoga never shrinks a Text without `flexShrink`, so a long one overflows its row.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(':where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }');
  document.adoptedStyleSheets.push(styleSheet);

  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = systemFontScale;
  });

  function readMetrics(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  }

  // An animation overrides inline styles without modifying the ones that React owns.
  function overrideMetrics(element, { fontSize, lineHeight }, scale) {
    const keyframe = {
      fontSize: `${fontSize * scale}px`,
      lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal',
    };
    element.animate([keyframe], { id: 'font-scale', fill: 'forwards' });
  }

  function getFontScale(element) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = window.getNativeProps(element);
    return allowFontScaling ? Math.min(systemFontScale, maxFontSizeMultiplier || Infinity) : 1;
  }

  function shrinkToFit(element) {
    const content = new Range();
    content.selectNodeContents(element);
    const isOverflowing = () =>
      content.getBoundingClientRect().width > element.getBoundingClientRect().width;
    while (isOverflowing() && readMetrics(element).fontSize > MIN_FONT_SIZE) {
      overrideMetrics(element, readMetrics(element), SHRINK_STEP);
    }
  }

  /** Sets the `fontScale` of `useWindowDimensions`. */
  window.setSystemFontScale = (fontScale) => {
    systemFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };

  /** Applies the font scale and `adjustsFontSizeToFit` to the text that is currently rendered. */
  window.scaleRenderedText = () => {
    for (const animation of document.getAnimations()) {
      if (animation.id === 'font-scale') animation.cancel();
    }
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter((element) =>
      element.checkVisibility(),
    );
    elements
      .filter((element) => getFontScale(element) !== 1)
      .map((element) => [element, readMetrics(element)])
      .forEach(([element, metrics]) => overrideMetrics(element, metrics, getFontScale(element)));
    elements
      .filter((element) => window.getNativeProps(element).adjustsFontSizeToFit)
      .forEach(shrinkToFit);
  };
}
