import { screen, userEvent } from '@testing-library/react-native';

import { deleteAccount, submitDeletion } from '@/modules/settings/__tests__/deletionSteps';

import { createNetworkError } from '../support/createTestDevice';
import { submitNickname } from '../support/onboarding';
import { renderApp } from '../support/renderApp';
import { createNickname } from '../support/serverClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function openFromMore(member, testId) {
  const app = await renderApp({ server, account: member });
  await userEvent.press(await screen.findByTestId('tab-more'));
  await userEvent.press(await screen.findByTestId(testId));
  return app;
}

async function getLoginStatus(nickname, recoveryCode) {
  const response = await server.http.post(
    '/auth/login',
    { nickname, recoveryCode },
    { validateStatus: null },
  );
  return response.status;
}

async function createPost(member) {
  const post = { board: 'free', title: '오늘 현장', body: '날이 추운데 다들 고생 많으셨어요.' };
  return (await member.http.post('/posts', post)).data;
}

describe('nickname change', () => {
  test('shows the new sign-in pair, which replaces the old one', async () => {
    const member = await server.registerMember();
    const nickname = createNickname();
    await openFromMore(member, 'more-change-nickname');

    await submitNickname(nickname);

    expect(await screen.findByTestId('recovery-code')).toHaveTextContent(member.recoveryCode);
    expect(screen.getByText(nickname)).toBeOnTheScreen();
    await screen.unmountAsync();
    expect(await getLoginStatus(member.user.nickname, member.recoveryCode)).toBe(401);
    expect(await getLoginStatus(nickname, member.recoveryCode)).toBe(200);
  });

  test('updates More', async () => {
    const nickname = createNickname();
    await openFromMore(await server.registerMember(), 'more-change-nickname');

    await submitNickname(nickname);
    await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

    expect(await screen.findByTestId('more-nickname')).toHaveTextContent(nickname);
  });

  test('refuses a nickname in use and keeps the input', async () => {
    const { nickname } = (await server.registerMember()).user;
    await openFromMore(await server.registerMember(), 'more-change-nickname');

    await submitNickname(nickname);

    expect(await screen.findByText('Nickname in use')).toBeOnTheScreen();
    expect(screen.getByTestId('nickname-input')).toHaveDisplayValue(nickname);
  });
});

describe('account deletion', () => {
  test('leaves a visitor whose old credentials are refused', async () => {
    const member = await server.registerMember();
    await openFromMore(member, 'more-delete-account');

    await deleteAccount();

    expect(await screen.findByTestId('more-sign-in')).toBeOnTheScreen();
    await screen.unmountAsync();
    await expect(member.http.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await getLoginStatus(member.user.nickname, member.recoveryCode)).toBe(401);
  });

  test('a retry after a lost response completes it', async () => {
    const app = await openFromMore(await server.registerMember(), 'more-delete-account');
    app.intercept = async ({ route }, send) => {
      if (route === 'DELETE /me') await send();
      throw createNetworkError();
    };
    await submitDeletion();
    await screen.findByText(/Can't connect/);

    await deleteAccount();

    expect(await screen.findByTestId('more-sign-in')).toBeOnTheScreen();
  });

  test('shows remaining posts as "(deleted user)"', async () => {
    const member = await server.registerMember();
    const post = await createPost(member);
    const app = await openFromMore(member, 'more-delete-account');

    await deleteAccount();
    await app.navigate('PostDetail', { postId: post.id });

    expect(await screen.findByText(/\(deleted user\)/)).toBeOnTheScreen();
  });

  test('deletes the posts on request', async () => {
    const member = await server.registerMember();
    const post = await createPost(member);
    await openFromMore(member, 'more-delete-account');
    await userEvent.press(await screen.findByRole('radio', { name: 'Delete them' }));

    await deleteAccount();

    await screen.unmountAsync();
    await expect(server.http.get(`/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
  });
});
