import { screen } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import {
  confirmDialog,
  getRequestBodies,
  pressButton,
  pressTestId,
  selectRadio,
} from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

const REPORTED_POST = { targetType: 'post', targetId: 'reported-post' };
const AUTO_HIDDEN = { contentStatus: 'hidden', hiddenReason: 'reports' };

function renderQueue(caseChanges = {}) {
  return renderApp({
    account: 'moderator',
    route: ['ReportQueue'],
    prepare: ({ fakeApi }) => Object.assign(fakeApi.data.moderation.cases[0], caseChanges),
  });
}

describe('blocked users', () => {
  test('unblocking removes the row', async () => {
    await renderApp({ route: ['BlockedUsers'] });

    await pressButton('Unblock 시비거는사람');

    expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
  });

  test('an offline unblock is pending until reconnection', async () => {
    const app = await renderApp({ route: ['BlockedUsers'] });
    await screen.findByText('시비거는사람');
    await app.setOnline(false);
    await pressButton('Unblock 시비거는사람');
    expect(await screen.findByText('Pending')).toBeVisible();

    await app.setOnline(true);

    expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
  });
});

test('the operator menu shows the number of open cases and opens the queue', async () => {
  await renderApp({ account: 'moderator', route: ['OperatorHome'] });

  await pressButton(/1 waiting/);

  expect(await screen.findByText('Spam or advertising 3')).toBeVisible();
});

describe('report queue', () => {
  test('shows the reported text and the edited text', async () => {
    await renderQueue({ currentText: { title: '고친 제목', body: '아무 문제 없는 글입니다.' } });

    expect(await screen.findByText('하루 50만 원 보장')).toBeVisible();
    expect(screen.getByText('고친 제목')).toBeVisible();
  });

  test('expands a long text on request', async () => {
    await renderQueue({ reportedTexts: [{ title: null, body: `${'가'.repeat(200)}끝` }] });

    await pressButton('Show all');

    expect(screen.getByText(/끝$/)).toBeVisible();
  });

  test('shows the reported site name', async () => {
    await renderQueue({ reportedTexts: [{ title: '후기', body: '본문', siteName: '예시물류' }] });

    expect(await screen.findByText('Site: 예시물류')).toBeVisible();
  });

  test.each([
    ['2099-02-06T16:00:00Z', 'Decide by Feb 7, 01:00'],
    ['2020-02-06T16:00:00Z', 'Overdue since Feb 7, 01:00. Decide now.'],
  ])('shows the takedown deadline %s as "%s"', async (decisionDueAt, expected) => {
    await renderQueue({ ...AUTO_HIDDEN, hiddenReason: 'takedown', decisionDueAt });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('changes the reason of hidden content', async () => {
    const app = await renderQueue(AUTO_HIDDEN);
    await pressButton('Change reason');
    await selectRadio('Takedown request');

    await pressTestId('hide-submit');

    await screen.findByText('Hidden. The author can see why.');
    expect(getRequestBodies(app, 'POST /moderation/hide')).toEqual([
      { ...REPORTED_POST, reason: 'takedown', note: '' },
    ]);
  });

  test.each([
    ['Dismiss', 'POST /moderation/dismiss', {}],
    ['Restore', 'POST /moderation/restore', AUTO_HIDDEN],
    ['Keep hidden', 'POST /moderation/keep-hidden', AUTO_HIDDEN],
  ])('%s sends %s and removes the case', async (label, route, caseChanges) => {
    const app = await renderQueue(caseChanges);

    await pressButton(label);
    await confirmDialog();

    expect(await screen.findByText('Nothing to review')).toBeVisible();
    expect(getRequestBodies(app, route)).toEqual([REPORTED_POST]);
  });

  test('hiding moves the case to the hidden list', async () => {
    await renderQueue();
    await pressButton('Hide');
    await selectRadio('Spam or advertising');
    await pressTestId('hide-submit');
    await screen.findByText('Nothing to review');

    await selectRadio('Hidden');

    expect(await screen.findByText('Hidden: Spam or advertising')).toBeVisible();
  });

  test('suspends the author for the selected duration', async () => {
    const app = await renderQueue();
    await pressButton('Suspend author');
    await selectRadio('7 days');

    await pressTestId('suspend-submit');

    await screen.findByText('Suspended 고수익알바');
    expect(getRequestBodies(app, 'POST /moderation/suspensions')).toEqual([
      { ...REPORTED_POST, duration: 'sevenDays' },
    ]);
  });

  test('shows why a decision was refused', async () => {
    const app = await renderQueue();
    app.fakeApi.routes['POST /moderation/dismiss'] = () => {
      throw new FakeApiError(409, 'content_state_changed');
    };

    await pressButton('Dismiss');
    await confirmDialog();

    expect(await screen.findByText(/This has changed in the meantime/)).toBeOnTheScreen();
  });
});

test('lifting a suspension removes it from the list', async () => {
  await renderApp({ account: 'moderator', route: ['Suspensions'] });

  await pressButton('Lift the suspension of 도배왕');
  await confirmDialog();

  expect(await screen.findByText('No one is suspended')).toBeVisible();
});

test('the audit log names the action, the moderator and the member', async () => {
  await renderApp({ account: 'moderator', route: ['AuditLog'] });

  expect(await screen.findByText('Suspended a member')).toBeVisible();
  expect(screen.getByText(/^하루품지기/)).toBeVisible();
  expect(screen.getByText('도배왕')).toBeVisible();
});
