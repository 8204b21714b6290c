import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import * as timeAgo from '@/lib/time-ago';

import { createFakePost } from '../../../../dev/fake-api/communityContent';
import { FakeApiError } from '../../../../dev/fake-api/responses';
import { createFakeSite } from '../../../../dev/fake-api/sites';
import { pressButton, selectRadio } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import * as reviewCountFormat from '../services/formatReviewCount';

const SITE_NAME = '예시물류 동탄1센터';
const OTHER_SITE_NAME = '샘플 한결물류 이천허브';

const typeKeyword = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

async function renderSearch(options) {
  const app = await renderApp({ account: 'visitor', route: ['Search'], ...options });
  await screen.findByText('Most reviewed sites');
  return app;
}

async function renderSitePage({ site, ...options } = {}) {
  const app = await renderApp({
    route: ['SiteDetail', { siteId: 'site-1' }],
    prepare({ fakeApi }) {
      Object.assign(fakeApi.data.sites[0], site);
      fakeApi.data.community.posts.push(createFakePost({ siteId: 'site-1' }));
    },
    ...options,
  });
  await screen.findByTestId('site-rating');
  await screen.findAllByTestId('post-card');
  return app;
}

/** Makes `routeNames` answer 503, and returns a function that restores them. */
function failRoutes({ fakeApi }, ...routeNames) {
  const workingRoutes = { ...fakeApi.routes };
  for (const routeName of routeNames) {
    fakeApi.routes[routeName] = () => {
      throw new FakeApiError(503, 'service_unavailable');
    };
  }
  return () => Object.assign(fakeApi.routes, workingRoutes);
}

describe('search', () => {
  test('lists the matching sites before the posts', async () => {
    await renderSearch();

    typeKeyword(' 동탄 ');

    await screen.findAllByTestId('post-card');
    const [firstCard, secondCard] = screen.getAllByTestId(/^(site|post)-card$/);
    expect(firstCard).toHaveTextContent(`${SITE_NAME}4.210 reviews`);
    expect(secondCard).toHaveProp('testID', 'post-card');
  });

  test('one keystroke re-renders no row', async () => {
    // Each render of a site row or a post row calls one of these.
    const rowRenderSpies = [
      jest.spyOn(reviewCountFormat, 'formatReviewCount'),
      jest.spyOn(timeAgo, 'formatTimeAgo'),
    ];
    await renderSearch();
    typeKeyword('동탄');
    await screen.findAllByTestId('post-card');
    const renderCounts = rowRenderSpies.map((spy) => spy.mock.calls.length);

    typeKeyword('동탄1');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('동탄1');
    expect(renderCounts).not.toContain(0);
    expect(rowRenderSpies.map((spy) => spy.mock.calls.length)).toEqual(renderCounts);
  });

  test('more than five matching sites continue in their own list', async () => {
    const sites = [2, 3, 4, 5, 6].map((number) =>
      createFakeSite(`center-${number}`, { name: `예시물류 동탄${number}센터` }),
    );
    await renderSearch({ prepare: ({ fakeApi }) => fakeApi.data.sites.push(...sites) });
    typeKeyword('동탄');

    await pressButton('Show all sites');

    await waitFor(() => expect(screen.getAllByTestId('site-card')).toHaveLength(6));
  });

  test('without results, it offers to ask a question', async () => {
    const app = await renderSearch({ account: 'member' });
    typeKeyword('없는현장');

    await pressButton('Ask a question');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Composer', params: { board: 'qna' } });
  });

  test('one Retry reloads the sites and the posts', async () => {
    const restoreRoutes = failRoutes(await renderSearch(), 'GET /sites', 'GET /posts');
    typeKeyword('동탄');
    await screen.findByRole('button', { name: 'Retry' });
    restoreRoutes();

    await pressButton('Retry');

    expect(await screen.findByTestId('site-card')).toBeVisible();
    expect(await screen.findAllByTestId('post-card')).not.toHaveLength(0);
  });

  test('no keyword is stored on the phone', async () => {
    await renderSearch();

    typeKeyword('없는현장');

    await screen.findByText('Nothing found');
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('없는현장');
  });
});

describe('site page', () => {
  test('shows the average, its distribution and the Korea date of the newest review', async () => {
    await renderSitePage({ site: { latestReviewAt: '2027-01-06T15:30:00Z' } });

    const card = within(screen.getByTestId('site-rating'));
    expect(card.getByText('4.2')).toBeVisible();
    expect(
      card.getByLabelText('5 stars: 5, 4 stars: 3, 3 stars: 1, 2 stars: 1, 1 star: 0'),
    ).toBeVisible();
    expect(card.getByText('Newest review: Jan 7, 2027')).toBeVisible();
  });

  test('rounds an average of 4.35 up', async () => {
    await renderSitePage({ site: { averageRating: 4.35 } });

    expect(within(screen.getByTestId('site-rating')).getByText('4.4')).toBeVisible();
  });

  test('a site whose posts are all gone leads to the search', async () => {
    await renderApp({ route: ['SiteDetail', { siteId: 'removed-site' }] });

    await pressButton('Find another site');

    expect(await screen.findByText('Most reviewed sites')).toBeVisible();
  });

  test('shows each answer as a share of the members who gave it', async () => {
    await renderSitePage();

    const [paidOnTime, , safetyGear, , shuttle] = screen.getAllByTestId('site-answer');
    expect(paidOnTime).toHaveTextContent('Paid on time8 of 10');
    expect(safetyGear).toHaveTextContent(/0 of 4$/);
    expect(shuttle).toHaveTextContent(/No answers$/);
  });

  test.each([
    [120_000, 'About 120,000 won'],
    [null, 'Shown once five members have given their pay.'],
  ])('a median pay of %p reads "%s"', async (medianPayWon, expectedText) => {
    await renderSitePage({ site: { medianPayWon } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a site without reviews shows no figures', async () => {
    await renderSitePage({ site: { reviewCount: 0, averageRating: null, latestReviewAt: null } });

    expect(screen.getByTestId('site-rating')).toHaveTextContent(`${SITE_NAME}No reviews yet`);
    expect(screen.queryByTestId('site-median-pay')).toBeNull();
  });

  test('switches from the reviews to the questions', async () => {
    await renderSitePage();

    await selectRadio('Questions');

    expect(await screen.findByText('No questions yet. Ask before you go.')).toBeVisible();
  });

  test.each([
    ['Write a review', 'review'],
    ['Ask a question', 'qna'],
  ])('"%s" opens the composer with the site name', async (label, board) => {
    const app = await renderSitePage();

    await pressButton(label);

    expect(await screen.findByDisplayValue(SITE_NAME)).toBeVisible();
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Composer', params: { board } });
  });

  test('a visitor is asked to sign in before writing', async () => {
    const app = await renderSitePage({ account: 'visitor' });

    await pressButton('Write a review');

    expect(app.getCurrentRoute().name).toBe('AgeGate');
  });

  test('a suspended member cannot write', async () => {
    await renderSitePage({ account: 'suspended' });

    expect(screen.queryByRole('button', { name: 'Write a review' })).toBeNull();
  });

  test('an opened page is readable offline after a restart', async () => {
    const app = await renderSitePage();
    await app.setOnline(false);

    await app.restart();
    await app.navigate('SiteDetail', { siteId: 'site-1' });

    expect(await screen.findByText('8 of 10')).toBeVisible();
    expect(await screen.findByText(/Saved at/)).toBeVisible();
  });
});

describe('merging', () => {
  async function chooseMergeTarget() {
    const app = await renderSitePage({ account: 'moderator' });
    await pressButton('Merge sites');
    // The list omits the site that is being merged, so it has one card.
    await userEvent.press(await screen.findByTestId('site-card'));
    return app;
  }

  test('is not offered to a member', async () => {
    await renderSitePage();

    expect(screen.queryByRole('button', { name: 'Merge sites' })).toBeNull();
  });

  test('returns to the page of the merged site', async () => {
    await chooseMergeTarget();

    await pressButton('Merge');

    expect(await screen.findByRole('heading', { name: OTHER_SITE_NAME })).toBeVisible();
  });

  test('changes nothing when cancelled', async () => {
    const app = await chooseMergeTarget();

    await pressButton('Cancel');

    expect(app.fakeApi.data.sites).toHaveLength(2);
  });

  test('reports a lost connection and stays on the screen', async () => {
    const app = await chooseMergeTarget();
    await app.setOnline(false);

    await pressButton('Merge');

    expect(
      await screen.findByText("Can't connect. Check your signal and try again."),
    ).toBeVisible();
    expect(app.getCurrentRoute().name).toBe('MergeSite');
  });
});
