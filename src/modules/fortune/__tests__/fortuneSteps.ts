import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { confirmDialog, pressButton, selectRadio } from '../../../../tests/support/interactions';
import { storedConsent, storedProfile } from '../services/fortuneStorage';
import { buildProfile } from './builders';

export async function storeFortuneProfile(overrides) {
  await storedConsent.write({ consentAt: '2027-01-05T00:30:00.000Z' });
  await storedProfile.write(buildProfile(overrides));
}

export async function readAllStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function pressAndConfirm(name) {
  await pressButton(name);
  await confirmDialog();
}

export async function giveConsent() {
  await userEvent.press(await screen.findByRole('checkbox', { name: /I agree/ }));
  await pressButton('Agree and continue');
}

export async function submitBirthData(birthDate, birthTime) {
  await fireEventAsync.changeText(await screen.findByLabelText('Birth date'), birthDate);
  await fireEventAsync.changeText(screen.getByLabelText('Birth time'), birthTime);
  await selectRadio('Male');
  await pressButton('Show my chart');
}
