import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { confirmDialog, pressButton, selectRadio } from './interactions';

export async function enterText(testID, text) {
  const input = await screen.findByTestId(testID);
  await act(async () => fireEvent.changeText(input, text));
}

/** Delivers two presses with no render between them. */
export async function doubleTap(testID) {
  const button = await screen.findByTestId(testID);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillPost({ title = 'Night shift', body = 'Heavy work, but fair.' } = {}) {
  await enterText('composer-title', title);
  await enterText('composer-body', body);
}

export async function fillReview(fields) {
  await enterText('composer-site', 'Dongtan Center');
  await selectRadio('Logistics');
  await selectRadio('4 stars');
  await fillPost(fields);
}

export async function submitPost() {
  await userEvent.press(screen.getByTestId('composer-submit'));
}

export async function sendComment(body) {
  await enterText('comment-input', body);
  await pressButton('Send comment');
}

export async function deleteOpenPost() {
  await pressButton('Post options');
  await pressButton('Delete');
  await confirmDialog();
}
