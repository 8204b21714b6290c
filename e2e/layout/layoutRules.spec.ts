import path from 'node:path';

import { expect, test } from '@playwright/test';

const TARGET_STYLE = 'width: 44px; height: 44px';

async function findViolations(page, html) {
  await page.setContent(`<div id="root" style="margin: 40px"><p dir="auto">Title</p>${html}</div>`);
  for (const fileName of ['appInternals.js', 'layoutRules.js']) {
    await page.addScriptTag({ path: path.join(__dirname, 'page-scripts', fileName) });
  }
  return page.evaluate(() =>
    window.findLayoutViolations({ words: new Set(['Workwear']), insets: { top: 24, bottom: 24 } }),
  );
}

const createText = (style, text = 'Pay') => `<div dir="auto" style="${style}">${text}</div>`;
const createButton = (style, content) => `<div role="button" style="${style}">${content}</div>`;

const HTML_BY_VIOLATION = {
  'horizontal overflow: "Pay"': `<div style="width: 50px; background: white">${createText('width: 80px')}</div>`,
  'vertical overflow: "Pay"': `<div style="height: 8px; background: white">${createText('')}</div>`,
  'outside the safe area: "Pay"': createText('position: fixed; top: 0'),
  'truncated text: "Pay"': createText('width: 8px; overflow: hidden'),
  'word split across lines: "120,000"': createText('width: 40px; word-break: break-all', '120,000'),
  'word split across lines: "Workwear"': createText(
    'width: 40px; word-break: break-all',
    'Workwear',
  ),
  'unreadably small text: "Pay"': createText('font-size: 8px'),
  'untranslated text: "%{count} days"': createText('', '%{count} days'),
  'no accessible name: ""': createButton(TARGET_STYLE, ''),
  'no role: "OK"': `<div tabindex="0" style="${TARGET_STYLE}">OK</div>`,
  'small touch target: "OK"': createButton('width: 44px; height: 43px', 'OK'),
  'control inside an accessibility element: "OK"': createButton(
    '',
    createButton(TARGET_STYLE, 'OK'),
  ),
  'scroll view squeezed by pinned content: "Pay"': `<div style="height: 100px; overflow-y: auto">${createText('height: 300px')}</div>`,
};

for (const [expectedViolation, html] of Object.entries(HTML_BY_VIOLATION)) {
  test(`the layout rules report ${expectedViolation}`, async ({ page }) => {
    expect(await findViolations(page, html)).toEqual([expectedViolation]);
  });
}
