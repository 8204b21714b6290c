import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTestId(testId) {
  await userEvent.press(await screen.findByTestId(testId));
}

export async function selectRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export function confirmDialog() {
  return pressTestId('confirm-dialog-confirm');
}

export function getRequestBodies(app, route) {
  return app.requests.filter((request) => request.route === route).map(({ body }) => body);
}
