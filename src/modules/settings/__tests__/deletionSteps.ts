import { screen, userEvent } from '@testing-library/react-native';

export async function submitDeletion() {
  await userEvent.press(await screen.findByTestId('delete-account-submit'));
  await userEvent.press(await screen.findByTestId('confirm-dialog-confirm'));
}

export async function deleteAccount() {
  await submitDeletion();
  await screen.findByText('Your account was deleted.');
}
