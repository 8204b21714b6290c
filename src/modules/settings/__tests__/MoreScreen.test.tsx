import { screen, userEvent } from '@testing-library/react-native';

import {
  finishSignUp,
  reachNicknameStep,
  submitNickname,
} from '../../../../tests/support/onboarding';
import { renderApp } from '../../../../tests/support/renderApp';

const openMore = (options) => renderApp({ route: ['Tabs', { screen: 'More' }], ...options });

test('a member sees their nickname and no operator row', async () => {
  const app = await openMore();
  const { user } = app.fakeApi.data.accounts.find(({ kind }) => kind === 'member');

  expect(screen.getByTestId('more-nickname')).toHaveTextContent(user.nickname);
  expect(screen.queryByTestId('more-operator')).toBeNull();
});

test("a moderator can open the operator's screens", async () => {
  const app = await openMore({ account: 'moderator' });

  await userEvent.press(screen.getByTestId('more-operator'));

  expect(app.getCurrentRoute().name).toBe('OperatorHome');
});

test('a moderator sees the number of open cases', async () => {
  await openMore({ account: 'moderator' });

  expect(await screen.findByText('1 waiting')).toBeVisible();
});

test('a suspended member gets an explanation and can delete but not rename the account', async () => {
  await openMore({ account: 'suspended' });

  expect(screen.getByTestId('suspension-notice')).toBeOnTheScreen();
  expect(screen.getByTestId('more-change-nickname')).toBeDisabled();
  expect(screen.getByTestId('more-delete-account')).toBeEnabled();
});

test.each([
  ['more-language', 'Language'],
  ['more-terms', 'LegalDocument'],
  ['more-privacy-policy', 'LegalDocument'],
  ['more-privacy', 'Privacy'],
  ['more-announcements', 'Announcements'],
  ['more-labor-rights', 'LaborRights'],
  ['more-data-credits', 'DataCredits'],
])('%s opens %s for a visitor', async (testId, expected) => {
  const app = await openMore({ account: 'visitor' });

  await userEvent.press(screen.getByTestId(testId));

  expect(app.getCurrentRoute().name).toBe(expected);
});

describe.each([
  ['more-inbox', 'Inbox'],
  ['more-essentials', 'Essentials'],
  ['more-my-posts', 'MyPosts'],
  ['more-blocked-users', 'BlockedUsers'],
  ['more-notification-settings', 'NotificationSettings'],
])('%s', (testId, routeName) => {
  test.each([
    [routeName, 'member'],
    ['AgeGate', 'visitor'],
  ])('opens %s for a %s', async (expected, account) => {
    const app = await openMore({ account });

    await userEvent.press(screen.getByTestId(testId));

    expect(app.getCurrentRoute().name).toBe(expected);
  });
});

test('a visitor who signs up from the card returns to More as a member', async () => {
  await openMore({ account: 'visitor' });

  await userEvent.press(screen.getByTestId('more-sign-in'));
  await reachNicknameStep();
  await submitNickname('새벽목수');
  await finishSignUp();

  expect(await screen.findByTestId('more-nickname')).toHaveTextContent('새벽목수');
});

test('the recovery code is shown without a connection', async () => {
  const app = await openMore();
  const { recoveryCode } = app.fakeApi.data.accounts.find(({ kind }) => kind === 'member');
  await app.setOnline(false);

  await userEvent.press(screen.getByTestId('more-recovery-code'));

  expect(screen.getByTestId('recovery-code')).toHaveTextContent(recoveryCode);
});

test('a language choice applies at once and survives a restart', async () => {
  const app = await renderApp({ route: ['Language'] });

  await userEvent.press(screen.getByRole('radio', { name: '한국어' }));
  expect(screen.getByText('휴대폰 설정대로')).toBeOnTheScreen();
  await app.restart();
  await app.navigate('Language');

  expect(screen.getByRole('radio', { name: '한국어' })).toBeChecked();
});
