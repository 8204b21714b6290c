import { screen } from '@testing-library/react-native';

import { confirmDialog, pressTestId } from '../../../../tests/support/interactions';

export async function submitDeletion() {
  await pressTestId('delete-account-submit');
  await confirmDialog();
}

export async function deleteAccount() {
  await submitDeletion();
  await screen.findByText('Your account was deleted.');
}
