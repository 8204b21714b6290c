import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, waitUntilLoaded } from '../support/fixtures';

const PAGE_SCRIPTS = ['appInternals.js', 'phoneText.js', 'layoutRules.js'];
const SAFE_AREA_INSETS = { top: 24, bottom: 24 };
const STARTUP_TIMEOUT_MS = 120_000;
const MAX_SCREENSHOT_HEIGHT = 2400;
const shouldSaveScreenshots = Boolean(process.env.LAYOUT_SCREENSHOTS);
const softExpect = expect.configure({ soft: true });

/** The last one stays in effect while a test interacts with the page. */
const DISPLAYS = [
  { width: 320, height: 568, fontScale: 2 },
  { width: 320, height: 568, fontScale: 1 },
  ...(shouldSaveScreenshots ? [{ width: 390, height: 844, fontScale: 2 }] : []),
  { width: 390, height: 844, fontScale: 1 },
];

function listMessages(tree) {
  return typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(listMessages);
}

/** Resizes the page and its text, and waits until two consecutive frames have the same layout. */
export async function setDisplay(page, { width, height, fontScale }) {
  await page.setViewportSize({ width, height });
  await page.evaluate(async (scale) => {
    window.setSystemFontScale(scale);
    let previousLayout;
    let layout;
    do {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      window.scaleRenderedText();
      previousLayout = layout;
      layout = JSON.stringify(
        [...document.querySelectorAll('[dir="auto"]')].map((text) => text.getBoundingClientRect()),
      );
    } while (layout !== previousLayout);
  }, fontScale);
}

/** Saves the viewport, the accessibility tree, and the screen at its full scroll height. */
async function saveScreenshots(page, display, pathPrefix) {
  await page.screenshot({ path: `${pathPrefix}.png`, scale: 'css' });
  await writeFile(`${pathPrefix}.yml`, await page.locator('body').ariaSnapshot());
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const height = Math.min(display.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT);
  await setDisplay(page, { ...display, height });
  await page.screenshot({ path: `${pathPrefix}.full.png`, scale: 'css' });
}

/** Returns the functions that open any route of the app in `page` and check its layout. */
export async function createInspector(page, language, texts) {
  await page.getByRole('heading').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  for (const fileName of PAGE_SCRIPTS) {
    await page.addScriptTag({ path: path.join(__dirname, 'page-scripts', fileName) });
  }
  const ruleContext = await page.evaluateHandle(
    ([messages, insets]) => ({
      messages: new Set(messages),
      words: new Set(messages.join(' ').split(/\W+/)),
      insets,
    }),
    [listMessages(texts), SAFE_AREA_INSETS],
  );
  const navigationRef = await page.evaluateHandle(
    () => window.requireAppModule('src/lib/navigation.ts').navigationRef,
  );

  return {
    listRouteNames: () => navigationRef.evaluate((ref) => ref.getRootState().routeNames),

    /** Shows the route directly above the first screen of the stack. */
    openRoute: (name, params) =>
      navigationRef.evaluate(
        (ref, route) => {
          if (ref.getRootState().index > 0) ref.dispatch({ type: 'POP_TO_TOP' });
          ref.navigate(route.name, route.params);
        },
        { name, params },
      ),

    async checkLayout(stateName) {
      for (const display of DISPLAYS) {
        const displayName = `${language}-${display.width}-${display.fontScale}x`;
        await waitUntilLoaded(page);
        const findViolations = async () => {
          await setDisplay(page, display);
          return ruleContext.evaluate((context) => window.findLayoutViolations(context));
        };
        const message = `${stateName} at ${displayName}`;
        await softExpect.poll(findViolations, { message }).toEqual([]);
        if (shouldSaveScreenshots) {
          await saveScreenshots(page, display, `test-results/layout/${displayName}/${stateName}`);
        }
      }
    },
  };
}
