import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { toKoreaTime } from '@/lib/korea-time';

import { createNetworkError } from '../support/createTestDevice';
import {
  finishSignUp,
  reachNicknameStep,
  submitBirthYear,
  submitNickname,
} from '../support/onboarding';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function expectSignedInAs(nickname) {
  await userEvent.press(await screen.findByTestId('tab-more'));
  expect(await screen.findByText(nickname)).toBeVisible();
}

test('acceptance check 1: a birth year for the age of 13 blocks onboarding', async () => {
  const app = await renderApp({ server, account: 'newUser' });

  await submitBirthYear(toKoreaTime(Date.now()).getFullYear() - 13);

  expect(await screen.findByText('You must be 14 or older to use Harupum.')).toBeVisible();
  expect(app.getCurrentRoute().name).toBe('AgeGate');
});

test('acceptance check 2: a nickname that another member has is refused', async () => {
  await server.registerMember('Worker1');
  const app = await renderApp({ server, account: 'newUser' });
  await reachNicknameStep();

  await submitNickname('worker1');

  expect(await screen.findByText('Nickname in use')).toBeVisible();
  expect(app.getCurrentRoute().name).toBe('ChooseNickname');
});

test('a new member is still signed in after a restart', async () => {
  const app = await renderApp({ server, account: 'newUser' });
  await reachNicknameStep();
  await submitNickname('첫차타는사람');
  await finishSignUp();

  await app.restart();

  await expectSignedInAs('첫차타는사람');
});

test('a registration whose response was dropped can be repeated after a restart', async () => {
  const app = await renderApp({ server, account: 'newUser' });
  await reachNicknameStep();
  app.intercept = async ({ route }, send) => {
    const response = await send();
    if (route === 'POST /auth/register') throw createNetworkError();
    return response;
  };
  await submitNickname('지하삼층');
  await screen.findByText(/Can't connect/);
  app.intercept = (_request, send) => send();

  await app.restart();
  await reachNicknameStep();
  fireEvent.changeText(screen.getByTestId('nickname-input'), '지하삼층');
  await screen.findByText('This nickname is available.');
  await userEvent.press(screen.getByTestId('nickname-submit'));
  await finishSignUp();

  await expectSignedInAs('지하삼층');
});

test('a member signs in on a new phone with the code in any case and spacing', async () => {
  const { recoveryCode } = await server.registerMember('Rebar');
  await renderApp({ server, account: 'newUser' });

  await userEvent.press(screen.getByTestId('age-gate-sign-in'));
  fireEvent.changeText(screen.getByTestId('sign-in-nickname'), ' rebar');
  fireEvent.changeText(
    screen.getByTestId('sign-in-recovery-code'),
    recoveryCode.toLowerCase().replaceAll('-', ' '),
  );
  await userEvent.press(screen.getByTestId('sign-in-submit'));

  await expectSignedInAs('Rebar');
});

test('a sign-in on another phone removes the credentials from this one', async () => {
  const member = await server.registerMember();
  await server.http.post('/auth/login', {
    nickname: member.user.nickname,
    recoveryCode: member.recoveryCode,
  });

  const app = await renderApp({ server, account: member, route: ['Tabs', { screen: 'Tickets' }] });

  expect(await screen.findByTestId('sign-in-prompt')).toBeVisible();
  expect(app.services.secureStorage.items.has('session')).toBe(false);
});
