import { en } from '../../src/lib/i18n/translations/en';
import { ko } from '../../src/lib/i18n/translations/ko';
import { expect, test } from '../support/fixtures';
import { buildYearOfEntries } from '../support/workEntries';
import { createInspector, setDisplay } from './createInspector';
import { buildLongEntries, withLongContentMember } from './longContent';
import { LONG_CONTENT_SCREENS, SCREEN_GROUPS } from './screens';

const TRANSLATIONS = { ko, en };

test.describe.configure({ timeout: 900_000 });

async function fetchRouteData({ http }) {
  const fetchItems = async (url, params) => (await http.get(url, { params })).data.items;
  const fetchPost = async ([{ id }]) => (await http.get(`/posts/${id}`)).data;
  return {
    post: await fetchPost(await fetchItems('/posts', { q: '야간 출고 다녀왔습니다' })),
    ownPost: await fetchPost(await fetchItems('/me/posts')),
    site: (await fetchItems('/sites', { q: '동탄1센터' }))[0],
    job: (await fetchItems('/jobs'))[0],
    draw: (await fetchItems('/draws')).find(({ status }) => status === 'settled'),
  };
}

function createActions(page, texts) {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
  return {
    page,
    texts,
    pressButton,
    press: (testID) => page.getByTestId(testID).click(),
    pressRadio: (name) => page.getByRole('radio', { name, exact: true }).click(),
    async closeSheet() {
      await pressButton(texts.common.close);
      await expect(page.locator('[aria-modal="true"]')).toHaveCount(0);
    },
  };
}

async function checkScreens(page, { title, language, screens, routeData }) {
  const texts = TRANSLATIONS[language];
  const { openRoute, checkLayout } = await createInspector(page, language, texts);
  const actions = createActions(page, texts);

  for (const { route, name = route, getParams, open, visitStates } of screens) {
    await test.step(name, async () => {
      await (open ? open(actions) : openRoute(route, getParams?.(routeData)));
      await checkLayout(`${title}-${name}`);
      await expect(page.getByText(texts.common.loadFailed).filter({ visible: true })).toHaveCount(
        0,
      );
      const check = (stateName) => checkLayout(`${title}-${name}-${stateName}`);
      await visitStates?.({ ...actions, check });
    });
  }
}

test('the sweep lists every route', async ({ openApp }) => {
  const inspector = await createInspector(await openApp({ account: 'visitor' }), 'en', en);

  const listedRoutes = Object.values(SCREEN_GROUPS).flatMap(({ screens }) =>
    screens.map(({ route }) => route),
  );

  expect(new Set(listedRoutes)).toEqual(new Set(await inspector.listRouteNames()));
});

test('the emulated font scale doubles text and respects its limits', async ({ openApp }) => {
  const page = await openApp({ account: 'newUser' });
  await createInspector(page, 'en', en);

  await setDisplay(page, { width: 320, height: 568, fontScale: 2 });

  await expect(page.getByTestId('age-gate-birth-year')).toHaveCSS('font-size', '32px');
  await expect(page.getByText(en.common.appName, { exact: true })).toHaveCSS('font-size', '40px');
});

for (const language of ['ko', 'en']) {
  for (const [title, { account, screens }] of Object.entries(SCREEN_GROUPS)) {
    test(`the ${title} screens fit in ${language}`, async ({ openApp, server }) => {
      const routeData = await fetchRouteData(await server.signIn('member'));
      const workEntries = account === 'member' ? buildYearOfEntries() : [];
      const page = await openApp({ account, language, workEntries });

      await checkScreens(page, { title, language, screens, routeData });
    });
  }

  test(`the longest content fits in ${language}`, ({ openApp, server }) =>
    withLongContentMember(server, async (account) => {
      const routeData = await fetchRouteData(account);
      const page = await openApp({ account, language, workEntries: buildLongEntries() });

      await checkScreens(page, {
        title: 'long',
        language,
        screens: LONG_CONTENT_SCREENS,
        routeData,
      });
    }));
}
