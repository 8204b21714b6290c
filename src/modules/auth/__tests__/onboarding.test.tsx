import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { toKoreaTime } from '@/lib/korea-time';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { doubleTap, enterText } from '../../../../tests/support/community';
import { getRequestBodies } from '../../../../tests/support/interactions';
import {
  reachNicknameStep,
  submitBirthYear,
  submitNickname,
} from '../../../../tests/support/onboarding';
import { renderApp } from '../../../../tests/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const TICKETS_ROUTE = ['Tabs', { screen: 'Tickets' }];

test.each([
  ['Yes', 'TermsConsent'],
  ['Not yet', 'AgeGate'],
])('someone who turns 14 this year and answers %j ends on %s', async (answer, expected) => {
  const app = await renderApp({ account: 'newUser' });
  await submitBirthYear(toKoreaTime(Date.now()).getFullYear() - 14);

  await userEvent.press(screen.getByRole('radio', { name: answer }));
  await userEvent.press(screen.getByTestId('age-gate-next'));

  expect(app.getCurrentRoute().name).toBe(expected);
});

test('sign-up does not continue until the terms are accepted', async () => {
  await renderApp({ account: 'newUser' });
  await submitBirthYear(1985);

  await userEvent.press(await screen.findByTestId('terms-next'));

  expect(await screen.findByText('You need to agree in order to sign up.')).toBeVisible();
});

test('a visitor passes the age gate once', async () => {
  const app = await renderApp({ account: 'newUser' });
  await submitBirthYear(1985);
  await userEvent.press(await screen.findByTestId('terms-browse'));

  await app.restart();

  expect(app.getCurrentRoute().name).toBe('Community');
});

test('a nickname with a space is refused at its field and kept', async () => {
  await renderApp({ account: 'newUser' });
  await reachNicknameStep();

  await submitNickname('새벽 첫차');

  expect(await screen.findByText(/with no spaces/)).toBeVisible();
  expect(screen.getByTestId('nickname-input')).toHaveDisplayValue('새벽 첫차');
});

test('a nickname in use is reported while typing', async () => {
  const app = await renderApp({ account: 'newUser' });
  await reachNicknameStep();

  fireEvent.changeText(
    screen.getByTestId('nickname-input'),
    app.fakeApi.data.accounts[0].user.nickname,
  );

  expect(await screen.findByText('Nickname in use')).toBeVisible();
});

test('a double tap registers once', async () => {
  const app = await renderApp({ account: 'newUser' });
  await reachNicknameStep();
  await enterText('nickname-input', '첫차타는사람');

  await doubleTap('nickname-submit');

  await screen.findByTestId('recovery-code');
  expect(getRequestBodies(app, 'POST /auth/register')).toHaveLength(1);
});

test('the recovery code can be copied', async () => {
  const app = await renderApp({ account: 'newUser' });
  await reachNicknameStep();
  await submitNickname('첫차타는사람');

  await userEvent.press(await screen.findByText('Copy code'));

  expect(setStringAsync).toHaveBeenCalledWith(app.fakeApi.data.accounts.at(-1).recoveryCode);
});

test('the app offers sign-in when secure storage cannot be read', async () => {
  await renderApp({
    route: TICKETS_ROUTE,
    prepare({ services }) {
      services.secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt'));
    },
  });

  expect(await screen.findByTestId('sign-in-prompt')).toBeVisible();
});

test('a token that the server does not recognize leaves the recovery code filled in', async () => {
  const app = await renderApp({
    route: TICKETS_ROUTE,
    prepare({ fakeApi }) {
      fakeApi.routes['GET /me'] = () => Promise.reject(new FakeApiError(401, 'unauthorized'));
    },
  });

  await userEvent.press(await screen.findByText('Sign up or sign in'));

  expect(screen.getByTestId('sign-in-recovery-code')).toHaveDisplayValue(
    app.fakeApi.data.accounts[0].recoveryCode,
  );
});
