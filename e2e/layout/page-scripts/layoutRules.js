// Runs in the page. Defines the layout and accessibility rules that every screen must satisfy.
{
  const TOLERANCE = 1;
  const MIN_TARGET_SIZE = 44;
  const MIN_FONT_SIZE = 9;
  const MIN_SCROLL_VIEW_HEIGHT = 160;
  const CONTROL_SELECTOR = [
    ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
    'input, select, textarea, [tabindex="0"]',
  ].join();
  const UNTRANSLATED_PATTERN = /\[missing |%\{|\bundefined\b|\bNaN\b|\bnull\b|\[object /;
  // A longer token, such as a hash or a URL, is expected to wrap. Hangul may wrap at any syllable.
  const WORD_PATTERN = /(?<![\w/.@-])(?:[A-Za-z]{2,12}|\d[\d,.:]{0,12}\d)(?![\w/@-])/g;

  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const isExposed = (element) =>
    element.offsetHeight > 0 && !element.closest('[aria-hidden="true"]');

  function listAncestors({ parentElement }) {
    return parentElement ? [parentElement, ...listAncestors(parentElement)] : [];
  }

  /** Compares `element` with each painted or clipping ancestor inside the nearest scroll view. */
  function isOverflowing(element, overflowProperty, startEdge, endEdge) {
    const box = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style[overflowProperty])) return false;
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!isPainted && style[overflowProperty] === 'visible') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (box[startEdge] < bounds[startEdge] - TOLERANCE) return true;
      if (box[endEdge] > bounds[endEdge] + TOLERANCE) return true;
    }
    return false;
  }

  function isOutsideSafeArea(element, { insets }) {
    const scrollView = listAncestors(element).findLast((ancestor) =>
      isScrollable(getComputedStyle(ancestor).overflowY),
    );
    const { top, bottom } = (scrollView ?? element).getBoundingClientRect();
    return top < insets.top - TOLERANCE || bottom > innerHeight - insets.bottom + TOLERANCE;
  }

  function isTruncated(element) {
    const halfLineHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE ||
      element.scrollHeight > element.clientHeight + halfLineHeight
    );
  }

  /** Checks numbers and the app's own `words`. A member's word can be of any width. */
  function hasSplitWord(element, { words }) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(WORD_PATTERN)].some((match) => {
        if (!/^\d/.test(match[0]) && !words.has(match[0])) return false;
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
      }),
    );
  }

  function getAccessibleName(element) {
    return (element.ariaLabel ?? element.textContent).trim();
  }

  const OVERFLOW_RULES = {
    'horizontal overflow': (element) => isOverflowing(element, 'overflowX', 'left', 'right'),
    'vertical overflow': (element) => isOverflowing(element, 'overflowY', 'top', 'bottom'),
    'outside the safe area': isOutsideSafeArea,
  };

  const TEXT_RULES = {
    ...OVERFLOW_RULES,
    // An ellipsis may shorten what members wrote, but not the app's own messages.
    'truncated text': (element, { messages }) =>
      isTruncated(element) &&
      (!window.getNativeProps(element).numberOfLines || messages.has(element.textContent)),
    'word split across lines': hasSplitWord,
    'unreadably small text': (element) =>
      parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE,
    'untranslated text': (element) => UNTRANSLATED_PATTERN.test(element.textContent),
  };

  const CONTROL_RULES = {
    ...OVERFLOW_RULES,
    'no accessible name': (element) => getAccessibleName(element) === '',
    'no role': (element) => !element.matches('[role], input, select, textarea'),
    'untranslated name': (element) => UNTRANSLATED_PATTERN.test(getAccessibleName(element)),
    'small touch target': (element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
    },
    // VoiceOver cannot focus a descendant of an accessibility element.
    'control inside an accessibility element': (element) =>
      listAncestors(element).some(
        (ancestor) =>
          window.getNativeProps(ancestor).accessible ?? ancestor.matches('[role="button"]'),
      ),
  };

  const SCROLL_VIEW_RULES = {
    'scroll view squeezed by pinned content': (element) =>
      element.clientHeight < Math.min(element.scrollHeight - TOLERANCE, MIN_SCROLL_VIEW_HEIGHT),
  };

  /** Returns the violations in the topmost dialog, or in the screen if no dialog is open. */
  window.findLayoutViolations = (context) => {
    const dialogs = document.querySelectorAll('[aria-modal="true"], [role="alertdialog"]');
    const root = [...dialogs].at(-1) ?? document.getElementById('root');
    const selectVisible = (selector) =>
      [...root.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[style*="z-index: -1"]'),
      );
    const applyRules = (rules, elements) =>
      elements.flatMap((element) =>
        Object.entries(rules)
          .filter(([, isViolated]) => isViolated(element, context))
          .map(([ruleName]) => `${ruleName}: "${getAccessibleName(element).slice(0, 50)}"`),
      );

    const texts = selectVisible('[dir="auto"]:not(input, textarea, :empty)');
    const controls = selectVisible(CONTROL_SELECTOR).filter(isExposed);
    const scrollViews = selectVisible('div').filter((element) =>
      isScrollable(getComputedStyle(element).overflowY),
    );
    if (texts.length === 0) return ['no visible text'];
    return [
      ...new Set([
        ...applyRules(TEXT_RULES, texts),
        ...applyRules(CONTROL_RULES, controls),
        ...applyRules(SCROLL_VIEW_RULES, scrollViews),
      ]),
    ];
  };
}
