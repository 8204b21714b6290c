import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createNotifeePresenter } from '../createNotifeePresenter';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'notification-1',
  title: '50,000 won incentive',
  body: 'Icheon',
  timestamp: Date.parse('2027-01-05T12:00:00+09:00'),
  channel: { id: 'incentive', name: 'Incentive alerts' },
  data: { route: 'Inbox' },
};

function emitEvent(subscribe, type) {
  const [observer] = subscribe.mock.lastCall;
  return observer({ type, detail: { notification: NOTIFICATION } });
}

async function subscribeToPresses(presenter, initialNotification = null) {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  presenter.onPress(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

test('a notification is displayed on its channel with an action that opens the app', async () => {
  await createNotifeePresenter().displayNotification(NOTIFICATION);

  expect(notifee.createChannel.mock.lastCall).toMatchObject([NOTIFICATION.channel]);
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { id: NOTIFICATION.id, android: { channelId: 'incentive', pressAction: { id: 'default' } } },
  ]);
});

test('a late notification shows the time of its event', async () => {
  await createNotifeePresenter().displayNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { android: { timestamp: NOTIFICATION.timestamp, showTimestamp: true } },
  ]);
});

test('markup in a site name stays text on Android', async () => {
  await createNotifeePresenter().displayNotification({ ...NOTIFICATION, body: '<b>A&B' });

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([{ body: '&lt;b>A&amp;B' }]);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('hasPermission for the status %s is %p', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotifeePresenter().hasPermission()).toBe(expected);
});

test('a background press waits for the listener', async () => {
  const presenter = createNotifeePresenter();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const listener = await subscribeToPresses(presenter);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('the initial notification is reported as a press', async () => {
  const listener = await subscribeToPresses(createNotifeePresenter(), {
    notification: NOTIFICATION,
  });

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a press that is also the initial notification is reported once', async () => {
  const presenter = createNotifeePresenter();
  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  const listener = await subscribeToPresses(presenter, { notification: NOTIFICATION });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a dismissal is not a press', async () => {
  const listener = await subscribeToPresses(createNotifeePresenter());

  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
