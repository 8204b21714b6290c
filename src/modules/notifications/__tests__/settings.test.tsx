import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { pressButton } from '../../../../tests/support/interactions';
import { selectPickerOption } from '../../../../tests/support/picker';
import { renderApp } from '../../../../tests/support/renderApp';
import { grantPermission, setUpAppState } from './helpers';

const PERMISSION_NOTICE = 'Phone notifications are off';

const setAppState = setUpAppState();

async function renderSettings({ isPermissionGranted = true, ...alertPrefs } = {}) {
  const app = await renderApp({
    route: ['NotificationSettings'],
    prepare({ fakeApi, services }) {
      Object.assign(fakeApi.data.notifications.alertPrefs, alertPrefs);
      services.notificationPresenter.isPermissionGranted = isPermissionGranted;
    },
  });
  await screen.findByRole('switch', { name: 'Incentive alerts' });
  return app;
}

const getSwitch = (name) => screen.getByRole('switch', { name });

function expectSavedPrefs(app, expectedPrefs) {
  return waitFor(() =>
    expect(app.fakeApi.data.notifications.alertPrefs).toMatchObject(expectedPrefs),
  );
}

async function typeMinAmount(text) {
  await pressButton(/Minimum amount/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
}

describe('preferences', () => {
  test('the screen says that alerts can be late while the app is closed', async () => {
    await renderSettings();

    expect(
      screen.getByText(/immediate while the app is open.*closed they can be late/),
    ).toBeVisible();
  });

  test.each([
    ['Incentive alerts', { incentives: true, replies: true, drawResults: true }],
    ['Comment replies', { incentives: false, replies: false, drawResults: true }],
    ['Draw results', { incentives: false, replies: true, drawResults: false }],
  ])('the %s switch saves at once', async (name, expectedPrefs) => {
    const app = await renderSettings();

    await userEvent.press(getSwitch(name));

    await expectSavedPrefs(app, expectedPrefs);
  });

  test('changes made offline survive a restart and are sent on reconnection', async () => {
    const app = await renderSettings();
    await app.setOnline(false);
    await userEvent.press(getSwitch('Comment replies'));
    await userEvent.press(getSwitch('Draw results'));
    expect(await screen.findByText('Pending')).toBeVisible();

    await app.restart();
    await app.setOnline(true);

    await expectSavedPrefs(app, { replies: false, drawResults: false });
  });

  test('a refused change is reported and reverted', async () => {
    const app = await renderSettings();
    app.fakeApi.routes['PUT /alert-prefs'] = () => {
      throw new FakeApiError(422, 'validation_failed');
    };

    await userEvent.press(getSwitch('Comment replies'));

    expect(await screen.findByText('Check what you entered.')).toBeOnTheScreen();
    expect(getSwitch('Comment replies')).toBeChecked();
  });

  test.each([
    ['30,000', 30_000],
    ['3만', 30_000],
    [' ３００００원 ', 30_000],
    ['', null],
  ])('the minimum amount "%s" is saved as %p', async (text, minAmountWon) => {
    const app = await renderSettings({ incentives: true, minAmountWon: 10_000 });

    await typeMinAmount(text);
    await pressButton('Save');

    await expectSavedPrefs(app, { minAmountWon });
  });

  test.each([
    ['30.000', 'Enter an amount such as 30,000.'],
    ['2,000,001', 'Enter an amount from 0 won to 2,000,000 won.'],
  ])('the minimum amount "%s" is refused at its field', async (text, expectedMessage) => {
    await renderSettings({ incentives: true });

    await typeMinAmount(text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('closing the sheet with a typed amount asks first', async () => {
    await renderSettings({ incentives: true });

    await typeMinAmount('30000');
    await pressButton('Close');

    expect(await screen.findByText('Discard what you typed?')).toBeVisible();
  });

  test('removing a region keeps the others', async () => {
    const app = await renderSettings({ incentives: true, regions: ['11000', '41000'] });

    await pressButton('Remove Seoul');

    await expectSavedPrefs(app, { regions: ['41000'] });
  });

  test('a region cannot be added twice', async () => {
    await renderSettings({ incentives: true, regions: ['11000'] });

    await pressButton('Add region');
    await selectPickerOption('Province', 'Seoul');
    await pressButton('Save');

    expect(await screen.findByText("You've already added this region.")).toBeVisible();
  });
});

describe('system permission', () => {
  async function renderAndAnswerPrompt(shouldGrantPermission) {
    const app = await renderSettings({ isPermissionGranted: false });
    app.services.notificationPresenter.shouldGrantPermission = shouldGrantPermission;
    await userEvent.press(getSwitch('Incentive alerts'));
    await pressButton('Allow notifications');
    return app;
  }

  test('turning an alert on asks for the permission', async () => {
    const app = await renderAndAnswerPrompt(true);

    expect(app.services.notificationPresenter.permissionRequestCount).toBe(1);
    expect(screen.queryByText(PERMISSION_NOTICE)).toBeNull();
  });

  test('skipping the explanation shows no system prompt', async () => {
    const app = await renderSettings({ isPermissionGranted: false });

    await pressButton('Turn on');
    await pressButton('Not now');

    expect(app.services.notificationPresenter.permissionRequestCount).toBe(0);
  });

  test('after a refusal the alert stays on for the inbox', async () => {
    const app = await renderAndAnswerPrompt(false);

    await expectSavedPrefs(app, { incentives: true });
  });

  test("after a refusal the notice opens the phone's settings", async () => {
    const app = await renderAndAnswerPrompt(false);

    await pressButton('Open phone settings');

    expect(app.services.notificationPresenter.settingsOpenCount).toBe(1);
  });

  test("a permission granted in the phone's settings is detected on resume", async () => {
    const app = await renderSettings({ isPermissionGranted: false });
    await screen.findByText(PERMISSION_NOTICE);

    grantPermission(app);
    await setAppState('active');

    expect(screen.queryByText(PERMISSION_NOTICE)).toBeNull();
  });
});
