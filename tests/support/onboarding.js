import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function submitBirthYear(birthYear) {
  fireEvent.changeText(await screen.findByTestId('age-gate-birth-year'), String(birthYear));
  await userEvent.press(screen.getByTestId('age-gate-next'));
}

export async function reachNicknameStep() {
  await submitBirthYear(1985);
  await userEvent.press(await screen.findByTestId('terms-accept'));
  await userEvent.press(screen.getByTestId('terms-next'));
  await screen.findByTestId('nickname-input');
}

export async function submitNickname(nickname) {
  fireEvent.changeText(screen.getByTestId('nickname-input'), nickname);
  await userEvent.press(screen.getByTestId('nickname-submit'));
}

export async function finishSignUp() {
  await userEvent.press(await screen.findByTestId('recovery-code-saved'));
  await userEvent.press(screen.getByTestId('recovery-code-start'));
}
