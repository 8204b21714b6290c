import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  doubleTap,
  enterText,
  fillPost,
  fillReview,
  submitPost,
} from '../../../../tests/support/community';
import { confirmDialog, pressButton } from '../../../../tests/support/interactions';
import { selectPickerOption } from '../../../../tests/support/picker';
import {
  delayResponses,
  getNickname,
  getRequests,
  refuseRoute,
  renderCommunity,
} from './renderCommunity';

// Without the delay, a test can assert that no request follows a given input.
jest.mock('@/lib/useDebouncedValue', () => ({ useDebouncedValue: (value) => value }));

async function renderComposer(params = { board: 'free' }) {
  const app = await renderCommunity({ route: ['Composer', params] });
  await screen.findByTestId('composer-title');
  return app;
}

async function findDraftKey() {
  return (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('postDraft:'));
}

/** Queues a post with a photo offline, which the server then refuses. */
async function renderFailedPost() {
  const app = await renderComposer();
  await app.setOnline(false);
  await fillPost();
  await pressButton('Add photos');
  await submitPost();
  await screen.findByText('Pending');
  const restoreRoute = refuseRoute(app, 'POST /posts', 422, 'validation_failed');
  await app.setOnline(true);
  await screen.findByText('Not sent');
  restoreRoute();
  return app;
}

describe('form', () => {
  test('an empty review shows an error at each required field', async () => {
    await renderComposer({ board: 'review' });

    await submitPost();

    expect(await screen.findAllByRole('alert')).toHaveLength(5);
    expect(screen.getByText('Choose a rating.')).toBeVisible();
  });

  test('a review is sent with its answers and pay', async () => {
    const app = await renderComposer({ board: 'review' });
    await fillReview();
    await userEvent.press(screen.getByLabelText('Paid on time: Yes'));
    await userEvent.press(screen.getByLabelText('Meal provided: No'));
    await enterText('composer-pay', '135,000');

    await submitPost();

    expect(await screen.findByTestId('post-article')).toHaveTextContent(
      /Paid on timeNo meal.*135,000 won/,
    );
    expect(getRequests(app, 'POST /posts')[0].body).toMatchObject({
      rating: 4,
      paidOnTime: true,
      breaksKept: null,
      mealProvided: false,
      payWon: 135_000,
    });
  });

  test('pressing a selected answer clears it', async () => {
    await renderComposer({ board: 'review' });

    await userEvent.press(screen.getByLabelText('Breaks kept: No'));
    await userEvent.press(screen.getByLabelText('Breaks kept: No'));

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  test('the tip-off board warns about the nickname, shift details, faces and badges', async () => {
    await renderComposer();

    await selectPickerOption('Board', 'Tip-off');

    expect(
      screen.getByText(new RegExp(`${getNickname()}.*Shift details.*faces and badges`)),
    ).toBeVisible();
  });

  test('at most five photos can be added', async () => {
    const app = await renderComposer();
    app.services.photos.selectionCount = 3;

    await pressButton('Add photos');
    await pressButton('Add photos');

    expect(screen.getAllByLabelText(/Remove photo/)).toHaveLength(5);
    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });

  test('removing a photo deletes its file', async () => {
    const app = await renderComposer();
    await pressButton('Add photos');

    await pressButton('Remove photo 1');

    expect(app.services.photos.storedNames.size).toBe(0);
  });

  test('a double tap queues one post', async () => {
    const app = await renderComposer();
    await app.setOnline(false);
    await fillPost();

    await doubleTap('composer-submit');

    expect(await screen.findAllByTestId('queued-post')).toHaveLength(1);
  });

  test('a photo that the server cannot read is reported', async () => {
    const app = await renderComposer();
    refuseRoute(app, 'POST /images', 422, 'invalid_image');
    await fillPost();
    await pressButton('Add photos');

    await submitPost();

    expect(await screen.findByText(/A photo couldn't be read/)).toBeVisible();
  });

  test('going back while the post is being sent keeps the form open for a refusal', async () => {
    const app = await renderComposer();
    refuseRoute(app, 'POST /posts', 422, 'validation_failed');
    const releaseResponse = delayResponses(app, 'POST /posts');
    await fillPost();
    await submitPost();

    await app.goBack();
    await act(releaseResponse);

    expect(await screen.findByText('Check what you entered.')).toBeVisible();
    expect(app.getCurrentRoute().name).toBe('Composer');
  });

  test('a sent post replaces the form even below another screen', async () => {
    const app = await renderComposer();
    const releaseResponse = delayResponses(app, 'POST /posts');
    await fillPost();
    await submitPost();

    await app.navigate('LaborRights');
    await act(releaseResponse);
    await screen.findByText(/^Posted/);
    await app.goBack();

    expect(app.getCurrentRoute().name).toBe('PostDetail');
  });

  test('a suspension on saving turns the form read-only and keeps the text', async () => {
    const app = await renderComposer();
    refuseRoute(app, 'POST /posts', 403, 'account_suspended');
    app.fakeApi.data.accounts.find(({ kind }) => kind === 'member').user.status = 'suspended';
    await fillPost({ title: 'Kept' });

    await submitPost();

    expect(await screen.findByTestId('suspension-notice')).toBeVisible();
    expect(screen.queryByTestId('composer-submit')).toBeNull();
    expect(screen.getByTestId('composer-title')).toHaveDisplayValue('Kept');
  });
});

describe('site suggestions', () => {
  test('selecting a suggestion fills in its name', async () => {
    const app = await renderComposer({ board: 'qna' });
    app.fakeApi.routes['GET /sites'] = () => ({
      items: [{ id: 'site-1', name: 'Dongtan Center 1', reviewCount: 3 }],
      nextCursor: null,
    });
    await enterText('composer-site', 'dong');

    await userEvent.press(await screen.findByText('Dongtan Center 1'));

    expect(screen.getByTestId('composer-site')).toHaveDisplayValue('Dongtan Center 1');
    expect(screen.queryByTestId('site-suggestions')).toBeNull();
  });

  test('a private site name is not sent until it is edited', async () => {
    const app = await renderComposer({
      board: 'review',
      siteName: 'Private',
      isSiteNamePrivate: true,
    });
    await fillPost();
    expect(JSON.stringify(app.requests)).not.toContain('Private');

    await enterText('composer-site', 'Private 2');

    await waitFor(() => expect(getRequests(app, 'GET /sites')[0].params.q).toBe('Private 2'));
  });
});

describe('draft', () => {
  test('survives a restart with its photo', async () => {
    const app = await renderComposer({ board: 'review' });
    await fillReview({ title: 'Unfinished' });
    await pressButton('Add photos');

    await app.restart();
    await pressButton('Write a post');

    expect(await screen.findByTestId('composer-title')).toHaveDisplayValue('Unfinished');
    expect(screen.getByLabelText('4 stars')).toBeChecked();
    expect(screen.getByLabelText('Remove photo 1')).toBeVisible();
  });

  test('is removed once the post is queued, before the server answers', async () => {
    const app = await renderComposer();
    await fillPost();
    let draftKeyDuringRequest = await findDraftKey();
    app.intercept = async ({ route }, send) => {
      if (route === 'POST /posts') draftKeyDuringRequest = await findDraftKey();
      return send();
    };

    await submitPost();

    await screen.findByTestId('post-article');
    expect(draftKeyDuringRequest).toBeUndefined();
  });

  test('is stored again after a refusal', async () => {
    const app = await renderComposer();
    refuseRoute(app, 'POST /posts', 422, 'validation_failed');
    await fillPost({ title: 'Refused' });
    await submitPost();
    await screen.findByText('Check what you entered.');

    await app.restart();
    await pressButton('Write a post');

    expect(await screen.findByTestId('composer-title')).toHaveDisplayValue('Refused');
  });

  test('starting over removes the draft and its photos', async () => {
    const app = await renderComposer();
    await fillPost();
    await pressButton('Add photos');
    await app.goBack();
    await pressButton('Write a post');

    await pressButton('Discard and start over');
    await confirmDialog();

    await waitFor(() => expect(screen.getByTestId('composer-title')).toHaveDisplayValue(''));
    expect(await findDraftKey()).toBeUndefined();
    expect(app.services.photos.storedNames.size).toBe(0);
  });

  test('is offered before a review of another site replaces it', async () => {
    const app = await renderComposer();
    await fillPost({ title: 'Unfinished' });
    await app.goBack();

    await app.navigate('Composer', { board: 'review', siteName: 'Other site' });
    await pressButton('Continue writing it');

    expect(await screen.findByTestId('composer-title')).toHaveDisplayValue('Unfinished');
  });

  test('is not shown to another account', async () => {
    const app = await renderComposer();
    await fillPost();

    await app.storeAccount('moderator');
    await app.restart();
    await pressButton('Write a post');

    expect(await screen.findByTestId('composer-title')).toHaveDisplayValue('');
  });

  test('is reported and not overwritten when it is unreadable', async () => {
    const app = await renderComposer();
    await fillPost();
    await app.goBack();
    const draftKey = await findDraftKey();
    await AsyncStorage.setItem(draftKey, '{"version":2}');

    await pressButton('Write a post');
    await fillPost();

    expect(screen.getByText(/Couldn't read your saved draft/)).toBeVisible();
    expect(await AsyncStorage.getItem(draftKey)).toBe('{"version":2}');
  });

  test('leaving asks for confirmation when the draft could not be stored', async () => {
    const app = await renderComposer();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await enterText('composer-title', 'Not stored');

    await app.goBack();

    expect(await screen.findByText('Discard what you typed?')).toBeVisible();
  });
});

describe('failed post', () => {
  test('Retry sends it with its photo', async () => {
    const app = await renderFailedPost();

    await pressButton('Retry');

    expect(await screen.findByTestId('post-card')).toHaveTextContent(/Night shift/);
    expect(app.fakeApi.data.community.posts[0].imageUrls).toHaveLength(1);
  });

  test('Discard removes it and its photo', async () => {
    const app = await renderFailedPost();

    await pressButton('Discard');
    await confirmDialog();

    expect(await screen.findByText('No posts yet. Be the first.')).toBeVisible();
    expect(app.services.photos.storedNames.size).toBe(0);
  });

  test('an abandoned edit leaves its photo on the phone', async () => {
    const app = await renderFailedPost();
    await pressButton('Edit');
    await pressButton('Remove photo 1');

    await app.goBack();
    await confirmDialog();

    expect(await screen.findByText('Not sent')).toBeVisible();
    expect(app.services.photos.storedNames.size).toBe(1);
  });
});
