import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from '@/bootstrap/backgroundTask';
import { getKoreaDate } from '@/lib/korea-time';
import {
  getDisplayedNotifications,
  grantPermission,
  setUpAppState,
} from '@/modules/notifications/__tests__/helpers';

import { createNetworkError } from '../support/createTestDevice';
import { pressButton } from '../support/interactions';
import { selectPickerOption } from '../support/picker';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const ICHEON = '41500';

const server = setUpTestServer();
const setAppState = setUpAppState();

const getDisplayedTitles = (app) => getDisplayedNotifications(app).map(({ title }) => title);

/** Publishes a notice of 50,000 won and waits until the Celery worker has sent its alert. */
async function publishNotice() {
  const { http } = await server.signIn('moderator');
  const { data: notice } = await http.post('/incentives', {
    site: 'Icheon fulfillment center',
    industry: 'logistics',
    region: ICHEON,
    amountWon: 50_000,
    validDate: getKoreaDate(Date.now() + 86_400_000),
  });
  await waitFor(async () => {
    const { data: history } = await http.get('/incentives/history');
    expect(history.items[0].recipientCount).not.toBeNull();
  });
  return notice;
}

/** Renders the app of a new member who receives every incentive alert. */
async function renderSubscriberApp(options) {
  const member = await server.registerMember();
  await member.http.put('/alert-prefs', {
    incentives: true,
    regions: [],
    drawResults: true,
    replies: true,
  });
  const app = await renderApp({ server, account: member, prepare: grantPermission, ...options });
  await waitFor(() => expect(app.requests.map(({ route }) => route)).toContain('PUT /push-token'));
  return Object.assign(app, { member });
}

/** The gateway runs fetches in order, so this also waits for those that have already started. */
function runBackgroundTask(app) {
  defineBackgroundTask(app.services);
  const [, executeTask] = defineTask.mock.lastCall;
  return act(executeTask);
}

async function closeApp(app) {
  await screen.unmountAsync();
  await runBackgroundTask(app);
}

/** The operating system drops the socket of an app in the background. */
async function suspendApp(app) {
  await setAppState('background');
  app.services.realtime.disconnect();
  await runBackgroundTask(app);
}

test("acceptance check 12: a notice of 50,000 in the member's region passes a minimum of 30,000", async () => {
  const account = await server.registerMember();
  const app = await renderApp({ server, account, route: ['NotificationSettings'] });
  await userEvent.press(await screen.findByRole('switch', { name: 'Incentive alerts' }));
  await pressButton('Allow notifications');
  await pressButton(/Minimum amount/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '30,000');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Amount')).toBeNull());
  await pressButton('Add region');
  await selectPickerOption('Province', 'Gyeonggi');
  await selectPickerOption('City', 'Icheon-si');
  await pressButton('Save');
  await waitFor(async () => {
    const { data: alertPrefs } = await account.http.get('/alert-prefs');
    expect(alertPrefs).toMatchObject({ incentives: true, minAmountWon: 30_000, regions: [ICHEON] });
  });

  await publishNotice();

  await waitFor(() => expect(getDisplayedTitles(app)).toEqual(['50,000 won incentive']));
});

test('pressing an alert opens its notice', async () => {
  const app = await renderSubscriberApp();
  const notice = await publishNotice();
  await waitFor(() => expect(getDisplayedNotifications(app)).toHaveLength(1));

  await act(async () =>
    app.services.notificationPresenter.pressNotification(getDisplayedNotifications(app)[0]),
  );

  expect(await screen.findByText('From your alert')).toBeVisible();
  expect(app.getCurrentRoute().params).toEqual({ noticeId: notice.id });
});

test("the background task alerts in the member's language with no React tree", async () => {
  const app = await renderSubscriberApp({ language: 'ko' });
  await closeApp(app);
  await publishNotice();

  expect(await runBackgroundTask(app)).toBe(BackgroundTaskResult.Success);

  expect(getDisplayedTitles(app)).toEqual(['인센티브 50,000원']);
});

test('an alert shown by the background task is not shown again on resume', async () => {
  const app = await renderSubscriberApp();
  await suspendApp(app);
  await publishNotice();
  await runBackgroundTask(app);
  expect(getDisplayedNotifications(app)).toHaveLength(1);

  await setAppState('active');
  await runBackgroundTask(app);

  expect(getDisplayedNotifications(app)).toHaveLength(1);
});

test('an alert shown on resume is not shown again by the background task', async () => {
  const app = await renderSubscriberApp();
  await suspendApp(app);
  await publishNotice();
  await setAppState('active');
  await waitFor(() => expect(getDisplayedNotifications(app)).toHaveLength(1));

  await runBackgroundTask(app);

  expect(getDisplayedNotifications(app)).toHaveLength(1);
});

test('simultaneous fetches deliver an alert once', async () => {
  const app = await renderSubscriberApp();
  await closeApp(app);
  await publishNotice();
  const listener = jest.fn();

  await Promise.all([1, 2, 3].map(() => app.services.pushGateway.deliverPendingMessages(listener)));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an alert whose receipt was lost is not shown again', async () => {
  const app = await renderSubscriberApp();
  await closeApp(app);
  await publishNotice();
  app.intercept = ({ route }, send) =>
    route === 'POST /notifications/delivered' ? Promise.reject(createNetworkError()) : send();
  expect(await runBackgroundTask(app)).toBe(BackgroundTaskResult.Failed);

  app.intercept = (_request, send) => send();
  await runBackgroundTask(app);

  expect(getDisplayedNotifications(app)).toHaveLength(1);
});

test('an alert missed while the socket was down is shown on reconnection', async () => {
  const app = await renderSubscriberApp();
  await suspendApp(app);
  await publishNotice();

  app.services.realtime.connect(app.member.accessToken);

  await waitFor(() => expect(getDisplayedNotifications(app)).toHaveLength(1));
});

test('a notice withdrawn while the app was closed is not shown', async () => {
  const app = await renderSubscriberApp();
  await closeApp(app);
  const notice = await publishNotice();
  await (await server.signIn('moderator')).http.delete(`/incentives/${notice.id}`);

  await runBackgroundTask(app);

  expect(getDisplayedNotifications(app)).toEqual([]);
});

test('more comments than fit one page are each shown once, without their text', async () => {
  const commenter = await server.registerMember();
  const app = await renderSubscriberApp();
  await closeApp(app);
  const { data: post } = await app.member.http.post('/posts', {
    board: 'free',
    title: 'Night shift',
    body: 'Is there a shuttle bus?',
  });
  for (let index = 0; index < 21; index += 1) {
    await commenter.http.post('/comments', { postId: post.id, body: 'Yes, from the station.' });
  }

  await runBackgroundTask(app);

  const bodies = getDisplayedNotifications(app).map(({ body }) => body);
  expect(bodies).toEqual(Array(21).fill('Someone commented on your post.'));
});

test('a registration that failed at launch is completed by the next fetch', async () => {
  const app = await renderSubscriberApp({
    prepare(device) {
      grantPermission(device);
      device.intercept = () => Promise.reject(createNetworkError());
    },
  });
  app.intercept = (_request, send) => send();

  await publishNotice();

  await waitFor(() => expect(getDisplayedNotifications(app)).toHaveLength(1));
});

test('the background task is scheduled until the session is revoked', async () => {
  const app = await renderSubscriberApp();
  expect(app.backgroundScheduler.isScheduled).toBe(true);
  const { recoveryCode, user } = app.member;

  await server.http.post('/auth/login', { nickname: user.nickname, recoveryCode });
  await setAppState('active');

  await waitFor(() => expect(app.backgroundScheduler.isScheduled).toBe(false));
});
