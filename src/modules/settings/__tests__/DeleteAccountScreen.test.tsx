import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Button } from '@/components/ui';
import { useAppDispatch } from '@/lib/redux';
import { readSession } from '@/lib/session';
import { submitWrite } from '@/lib/write-queue';
import { hasFortuneProfile } from '@/modules/fortune';
import { readAllStorage, storeFortuneProfile } from '@/modules/fortune/__tests__/fortuneSteps';
import { countWorkEntries } from '@/modules/work-log';
import { buildEntry } from '@/modules/work-log/__tests__/buildEntry';
import { storeEntries } from '@/modules/work-log/__tests__/storeEntries';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { renderApp } from '../../../../tests/support/renderApp';
import { deleteAccount, submitDeletion } from './deletionSteps';

async function openDeletion(options) {
  const app = await renderApp({
    route: ['DeleteAccount'],
    prepare: () => Promise.all([storeEntries([buildEntry()]), storeFortuneProfile()]),
    ...options,
  });
  await screen.findByRole('radio', { name: 'Erase it' });
  return app;
}

function QueueCommentButton() {
  const dispatch = useAppDispatch();
  const write = { kind: 'createComment', comment: { postId: 'post-1', body: '고맙습니다' } };
  return <Button label="Queue a comment" onPress={() => dispatch(submitWrite(write))} />;
}

test('deletion erases the session, the fortune profile and its consent', async () => {
  const app = await openDeletion();

  await deleteAccount();

  expect(await readSession(app.services.secureStorage)).toBeNull();
  expect(Object.keys(await readAllStorage()).filter((key) => key.includes('fortune'))).toEqual([]);
});

test('deletion erases unsent writes and the push token', async () => {
  const app = await openDeletion({ children: <QueueCommentButton /> });
  const readStoredText = async () => JSON.stringify(await readAllStorage());
  app.intercept = ({ route }, send) =>
    route === 'POST /comments' ? Promise.reject(createNetworkError()) : send();
  await userEvent.press(screen.getByText('Queue a comment'));
  await waitFor(async () => expect(await readStoredText()).toContain('고맙습니다'));
  expect(await readStoredText()).toContain('pushToken');

  await deleteAccount();

  await waitFor(async () => expect(await readStoredText()).not.toMatch(/고맙습니다|pushToken/));
});

test('deletion clears the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await openDeletion();

  await deleteAccount();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('the work log is kept by default', async () => {
  await openDeletion();

  await deleteAccount();

  expect(await countWorkEntries()).toBe(1);
});

test('the work log is erased on request', async () => {
  await openDeletion();
  await userEvent.press(screen.getByRole('radio', { name: 'Erase it' }));

  await deleteAccount();

  expect(await countWorkEntries()).toBe(0);
});

test('cancelling the confirmation sends no request', async () => {
  const app = await openDeletion();

  await userEvent.press(screen.getByTestId('delete-account-submit'));
  await userEvent.press(await screen.findByTestId('confirm-dialog-cancel'));

  expect(app.requests.map(({ route }) => route)).not.toContain('DELETE /me');
});

test('a failed request shows its cause and erases nothing', async () => {
  const app = await openDeletion();
  await userEvent.press(screen.getByRole('radio', { name: 'Erase it' }));
  app.intercept = () => Promise.reject(createNetworkError());

  await submitDeletion();

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(await readSession(app.services.secureStorage)).not.toBeNull();
  expect([await countWorkEntries(), await hasFortuneProfile()]).toEqual([1, true]);
});

describe('after a lost response', () => {
  async function loseResponse(errorCode) {
    const app = await openDeletion();
    await userEvent.press(screen.getByRole('radio', { name: 'Erase it' }));
    app.intercept = () => Promise.reject(createNetworkError());
    await submitDeletion();
    await screen.findByText(/Can't connect/);
    app.intercept = (_request, send) => send();
    app.fakeApi.routes['DELETE /me'] = () => {
      throw new FakeApiError(401, errorCode);
    };
  }

  test('a retry completes the deletion on the phone', async () => {
    await loseResponse('account_deleted');

    await deleteAccount();

    expect([await countWorkEntries(), await hasFortuneProfile()]).toEqual([0, false]);
  });

  test('a sign-out explains what remains on the phone', async () => {
    await loseResponse('session_revoked');

    await submitDeletion();

    expect(await screen.findByText(/most likely deleted/)).toBeOnTheScreen();
  });
});

test('deletion is disabled offline', async () => {
  const app = await openDeletion();

  await app.setOnline(false);

  expect(screen.getByTestId('delete-account-submit')).toBeDisabled();
});

test('unsent writes get a warning', async () => {
  const app = await openDeletion({ children: <QueueCommentButton /> });
  await app.setOnline(false);

  await userEvent.press(screen.getByText('Queue a comment'));

  expect(await screen.findByText(/1 item hasn't been sent yet/)).toBeOnTheScreen();
});

test('an unclaimed prize gets a warning', async () => {
  const prize = { id: 'prize-1', weekId: '2026-W53', prize: '편의점 상품권', claimedAt: null };

  await renderApp({
    route: ['DeleteAccount'],
    prepare(app) {
      app.fakeApi.routes['GET /prizes'] = () => ({ items: [prize], nextCursor: null });
    },
  });

  expect(await screen.findByText(/prize that you haven't claimed/)).toBeOnTheScreen();
});
