import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeIncentiveAlert,
  createFakeNotice,
  createFakeNotification,
} from '../../../../dev/fake-api/notifications';
import { FakeApiError } from '../../../../dev/fake-api/responses';
import { renderApp } from '../../../../tests/support/renderApp';
import { storedDeliveredIds } from '../services/deliverMessages';
import { getDisplayedNotifications, grantPermission, setUpAppState } from './helpers';

const setAppState = setUpAppState();

const createReply = () =>
  createFakeNotification({ type: 'reply', reply: { postId: 'post-1' }, actorNickname: 'Minsu' });

function renderWithInbox(notifications, options) {
  return renderApp({
    prepare: (app) => app.fakeApi.data.notifications.inbox.push(...notifications),
    ...options,
  });
}

async function receiveMessage(app, message) {
  await waitFor(() => expect(app.services.pushGateway.isRegistered).toBe(true));
  app.fakeApi.data.notifications.inbox.unshift(message);
  await act(() => app.services.pushGateway.fireMessage(message));
}

async function expectBadge(text) {
  await waitFor(() => expect(screen.getByTestId('tab-more')).toHaveTextContent(`${text}More`));
}

describe('inbox', () => {
  test('an empty inbox says what will appear in it', async () => {
    await renderApp({ route: ['Inbox'] });

    expect(await screen.findByText('No notifications yet')).toBeVisible();
  });

  test('a visitor is asked to sign in', async () => {
    await renderApp({ account: 'visitor', route: ['Inbox'] });

    expect(await screen.findByTestId('sign-in-prompt')).toBeVisible();
  });

  test('a received message raises the badge on the More tab', async () => {
    const app = await renderWithInbox([createReply()]);
    await expectBadge('1');

    await receiveMessage(app, createReply());

    await expectBadge('2');
  });

  test('a reply names the commenter', async () => {
    await renderWithInbox([createReply()], { route: ['Inbox'] });

    expect(await screen.findByText('Minsu commented on your post.')).toBeVisible();
  });

  test('pressing a row opens its screen and marks it as read', async () => {
    const alert = createFakeIncentiveAlert(createFakeNotice());
    const app = await renderWithInbox([alert], { route: ['Inbox'] });

    await userEvent.press(await screen.findByText('50,000 won incentive'));

    expect(app.getCurrentRoute().name).toBe('IncentiveNotices');
    await waitFor(() => expect(alert.isRead).toBe(true));
  });

  test('marking all as read removes the badge', async () => {
    const app = await renderWithInbox([createReply(), createReply()], { route: ['Inbox'] });

    await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));
    await app.goBack();

    await expectBadge('');
  });

  test('only an unread notification is marked as new', async () => {
    await renderWithInbox([createReply(), { ...createReply(), isRead: true }], {
      route: ['Inbox'],
    });

    expect(await screen.findAllByLabelText('New')).toHaveLength(1);
  });

  test('an expired alert is marked as ended, not as new', async () => {
    const alert = { ...createFakeIncentiveAlert(createFakeNotice()), isExpired: true };

    await renderWithInbox([alert], { route: ['Inbox'] });

    expect(await screen.findByText('Ended')).toBeVisible();
    expect(screen.queryByLabelText('New')).toBeNull();
  });
});

describe('system notifications', () => {
  test("a message is displayed in the member's language, on its type's channel", async () => {
    const app = await renderApp({ language: 'ko', prepare: grantPermission });

    await receiveMessage(app, createReply());

    expect(getDisplayedNotifications(app)).toMatchObject([
      {
        title: '새 댓글',
        body: '내 글에 댓글이 달렸어요.',
        channel: { id: 'reply', name: '댓글 알림' },
      },
    ]);
  });

  test('without the permission a message is neither displayed nor a cause to ask', async () => {
    const app = await renderApp();

    await receiveMessage(app, createReply());

    expect(getDisplayedNotifications(app)).toEqual([]);
    expect(app.services.notificationPresenter.permissionRequestCount).toBe(0);
  });

  test('a press that launches the app opens its screen', async () => {
    const notice = createFakeNotice({ status: 'withdrawn' });
    const data = { notificationId: 'alert-1', route: 'IncentiveNotices', noticeId: notice.id };

    await renderApp({
      prepare(app) {
        app.fakeApi.data.notifications.notices.push(notice);
        app.services.notificationPresenter.pressNotification({ data });
      },
    });

    expect(await screen.findByText('Withdrawn')).toBeVisible();
  });

  test('a reply opens its post above another open post', async () => {
    const app = await renderApp({
      prepare: grantPermission,
      route: ['PostDetail', { postId: 'post-2' }],
    });
    await receiveMessage(app, createReply());
    const [notification] = getDisplayedNotifications(app);

    await act(async () => app.services.notificationPresenter.pressNotification(notification));

    expect(app.getCurrentRoute().params).toEqual({ postId: 'post-1' });
    await app.goBack();
    expect(app.getCurrentRoute().params).toEqual({ postId: 'post-2' });
  });

  test('a press with unknown data stays on the current screen', async () => {
    const app = await renderApp();
    const data = { notificationId: 'alert-1', route: 'RemovedScreen' };

    await act(async () => app.services.notificationPresenter.pressNotification({ data }));

    expect(app.getCurrentRoute().name).toBe('Community');
  });
});

describe('registration', () => {
  test('a failed registration is retried at the next launch', async () => {
    let register;
    const app = await renderApp({
      prepare({ services }) {
        services.pushGateway.shouldFailRegistration = true;
        register = jest.spyOn(services.pushGateway, 'register');
      },
    });
    await waitFor(() => expect(register).toHaveBeenCalled());
    const [[token]] = register.mock.calls;

    app.services.pushGateway.shouldFailRegistration = false;
    await app.restart();

    await waitFor(() => expect(app.services.pushGateway.registeredTokens).toEqual([token]));
  });

  async function revokeSession(app) {
    await waitFor(() => expect(app.services.pushGateway.isRegistered).toBe(true));
    app.fakeApi.routes['GET /me'] = () => {
      throw new FakeApiError(401, 'session_revoked');
    };
    await setAppState('active');
  }

  test('the end of the session unregisters and dismisses the notifications', async () => {
    const app = await renderApp();

    await revokeSession(app);

    await waitFor(() => expect(app.services.pushGateway.isRegistered).toBe(false));
    expect(app.services.notificationPresenter.dismissCount).toBe(1);
  });

  test.each(['pushToken', 'deliveredNotificationIds'])(
    'the end of the session erases %s',
    async (storageKey) => {
      const app = await renderApp();
      await storedDeliveredIds.write(['message-1']);

      await revokeSession(app);

      await waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toBeNull());
    },
  );
});
