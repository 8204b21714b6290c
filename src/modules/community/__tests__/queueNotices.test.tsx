import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fillPost, submitPost } from '../../../../tests/support/community';
import { confirmDialog, pressButton, pressTestId } from '../../../../tests/support/interactions';
import { refuseRoute, renderCommunity } from './renderCommunity';

async function writePost(app) {
  await app.navigate('Composer', { board: 'free' });
  await fillPost({ title: 'Night shift' });
  await submitPost();
}

function renderUnreadableQueue() {
  return renderCommunity({ prepare: () => AsyncStorage.setItem('writeQueue', '{') });
}

test('after a lost session, the feed offers the sign-in that sends the waiting post', async () => {
  const app = await renderCommunity();
  const restoreRoute = refuseRoute(app, 'POST /posts', 401, 'unauthorized');
  await writePost(app);
  await screen.findByText(/Sign in to the same account to send 1 waiting item/);
  restoreRoute();

  await pressButton('Sign in');
  await pressTestId('sign-in-submit');

  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Night shift/);
});

test('discarding an unreadable queue allows writing again', async () => {
  const app = await renderUnreadableQueue();

  await pressButton('Retry');
  await confirmDialog();
  await writePost(app);

  expect(await screen.findByTestId('post-article')).toHaveTextContent(/Night shift/);
});

test('an unreadable queue is kept when discarding is canceled', async () => {
  await renderUnreadableQueue();

  await pressButton('Retry');
  await pressButton('Cancel');

  expect(await AsyncStorage.getItem('writeQueue')).toBe('{');
});
