import { createTranslator } from '@/lib/i18n';

import { createFakeNotification } from '../../../../dev/fake-api/notifications';
import { createFakeNotificationPresenter } from '../../../../dev/services/createFakeNotificationServices';
import { displayMessage } from '../services/displayMessage';

const INCENTIVE = {
  noticeId: 'notice-1',
  site: 'Icheon',
  amountWon: 50_000,
  validDate: '2027-03-02',
};

async function getLocalNotification(fields, language = 'en') {
  const presenter = createFakeNotificationPresenter();
  presenter.isPermissionGranted = true;
  await displayMessage(presenter, createFakeNotification(fields), createTranslator(language));
  return presenter.displayedNotifications[0];
}

test.each([
  [
    '50,000 won incentive',
    'incentive',
    INCENTIVE,
    { route: 'IncentiveNotices', noticeId: 'notice-1' },
  ],
  ['New comment', 'reply', { postId: 'post-1' }, { route: 'PostDetail', postId: 'post-1' }],
  [
    'Your post was hidden',
    'moderation',
    { outcome: 'postHidden', postId: 'post-1' },
    { route: 'PostDetail', postId: 'post-1' },
  ],
  [
    'Your account was suspended',
    'moderation',
    { outcome: 'suspended', postId: null },
    { route: 'Inbox' },
  ],
  [
    'You won the weekly draw!',
    'drawResult',
    { weekId: '2027-W01', isWinner: true },
    { route: 'DrawDetail', weekId: '2027-W01' },
  ],
  [
    'The weekly draw result is in',
    'drawResult',
    { weekId: '2027-W01', isWinner: false },
    { route: 'DrawDetail', weekId: '2027-W01' },
  ],
  [
    'Your voucher is ready',
    'drawResult',
    { weekId: '2027-W01', isWinner: true, isLateVoucher: true },
    { route: 'DrawDetail', weekId: '2027-W01' },
  ],
  ['New notification', 'moderation', { outcome: 'futureOutcome' }, { route: 'Inbox' }],
  ['New notification', 'futureType', {}, { route: 'Inbox' }],
])('"%s" uses the %s channel and links to its screen', async (title, type, details, data) => {
  const notification = await getLocalNotification({ type, [type]: details });

  expect(notification).toMatchObject({ title, channel: { id: type }, data });
});

test.each([
  ['en', 'Icheon\nUntil Tue, Mar 2'],
  ['ko', 'Icheon\n3월 2일 (화)까지'],
])('an incentive alert in %s names the site and the valid date', async (language, expectedBody) => {
  const { body } = await getLocalNotification(
    { type: 'incentive', incentive: INCENTIVE },
    language,
  );

  expect(body).toBe(expectedBody);
});

test('a reply does not name the commenter', async () => {
  const reply = { type: 'reply', reply: { postId: 'post-1' }, actorNickname: 'Minsu' };

  expect(JSON.stringify(await getLocalNotification(reply))).not.toContain('Minsu');
});

test('a type from a newer server gets a general channel name', async () => {
  expect((await getLocalNotification({ type: 'futureType' })).channel.name).toBe('Inbox');
});
