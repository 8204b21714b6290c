import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFakeNotice } from '../../../../dev/fake-api/notifications';
import { FakeApiError } from '../../../../dev/fake-api/responses';
import { pressButton } from '../../../../tests/support/interactions';
import { selectPickerOption } from '../../../../tests/support/picker';
import { renderApp } from '../../../../tests/support/renderApp';
import { waitForImminentRollover } from '../../../../tests/support/rollover';

beforeEach(waitForImminentRollover);

const SITE = 'Gangnam night shift';

const getPublishRequests = (app) =>
  app.requests.filter(({ route }) => route === 'POST /incentives');

function renderWithNotices(notices, options) {
  return renderApp({
    prepare: (app) => Object.assign(app.fakeApi.data.notifications, { notices, memberCount: 1234 }),
    ...options,
  });
}

async function renderNoticeForm() {
  const app = await renderWithNotices([], { account: 'moderator', route: ['ManageIncentives'] });
  await pressButton('New notice');
  return app;
}

async function submitNotice() {
  fireEvent.changeText(await screen.findByLabelText('Site'), SITE);
  await userEvent.press(screen.getByRole('radio', { name: 'Logistics' }));
  await selectPickerOption('Province', 'Seoul');
  fireEvent.changeText(screen.getByLabelText('Amount'), '5만');
  await pressButton('Check reach and publish');
}

function failNextPublish(app, error) {
  const { routes } = app.fakeApi;
  routes['POST /incentives'] = jest.fn(routes['POST /incentives']).mockRejectedValueOnce(error);
}

describe('notice list', () => {
  test('a valid notice shows its site, region, industry and amount', async () => {
    await renderWithNotices([createFakeNotice({ site: SITE, region: '11000' })], {
      route: ['IncentiveNotices'],
    });

    expect(await screen.findByText('Seoul · Logistics')).toBeVisible();
    expect(screen.getByText(SITE)).toBeVisible();
    expect(screen.getByText('+50,000 won')).toBeVisible();
  });

  test('a notice that expired after it was fetched is not listed', async () => {
    await renderWithNotices([createFakeNotice({ validDate: '2020-01-01' })], {
      route: ['IncentiveNotices'],
    });

    expect(await screen.findByText('No incentives right now')).toBeVisible();
  });
});

describe('operator', () => {
  test('the reach is shown before anything is published', async () => {
    const app = await renderNoticeForm();

    await submitNotice();

    expect(await screen.findByText('This will alert 1,234 members')).toBeVisible();
    expect(getPublishRequests(app)).toEqual([]);
  });

  test('a confirmed notice is published and listed with its recipient count', async () => {
    const app = await renderNoticeForm();
    await submitNotice();

    await pressButton('Publish');

    expect(await screen.findByText('Sent to 1,234 members')).toBeVisible();
    expect(app.fakeApi.data.notifications.notices).toMatchObject([
      { site: SITE, industry: 'logistics', region: '11000', amountWon: 50_000 },
    ]);
  });

  test('an empty form shows an error at each field', async () => {
    await renderNoticeForm();

    await pressButton('Check reach and publish');

    expect(await screen.findByText('Choose a region.')).toBeVisible();
    expect(screen.getByText('Enter a site name of up to 60 characters.')).toBeVisible();
    expect(screen.getByText('Choose an industry.')).toBeVisible();
    expect(screen.getByText('Enter an amount such as 30,000.')).toBeVisible();
  });

  test('a past valid date is refused', async () => {
    await renderNoticeForm();
    await pressButton(/Valid until/);
    fireEvent.changeText(await screen.findByTestId('date-time-input'), '2020-01-01');
    await userEvent.press(screen.getByTestId('date-time-confirm'));

    await submitNotice();

    expect(await screen.findByText('Choose a date from today to a year ahead.')).toBeVisible();
  });

  test("the server's refusal is shown and the input is kept", async () => {
    const app = await renderNoticeForm();
    failNextPublish(app, new FakeApiError(422, 'contact_details_detected', { site: [] }));
    await submitNotice();

    await pressButton('Publish');

    expect(await screen.findByText('Remove contact details.')).toBeVisible();
    expect(screen.getByDisplayValue(SITE)).toBeVisible();
  });

  test('a retry after a failure reuses the idempotency key', async () => {
    const app = await renderNoticeForm();
    failNextPublish(app, new FakeApiError(504, 'timeout'));
    await submitNotice();
    await pressButton('Publish');
    await screen.findByText(/taking too long/);

    await pressButton('Check reach and publish');
    await pressButton('Publish');
    await screen.findByText('Sent to 1,234 members');

    const [firstKey, secondKey] = getPublishRequests(app).map(
      ({ headers }) => headers['Idempotency-Key'],
    );
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('a notice is withdrawn after a confirmation', async () => {
    await renderWithNotices([createFakeNotice()], {
      account: 'moderator',
      route: ['ManageIncentives'],
    });

    await pressButton('Withdraw');
    await userEvent.press(await screen.findByTestId('confirm-dialog-confirm'));

    expect(await screen.findByText('Withdrawn')).toBeVisible();
  });
});
