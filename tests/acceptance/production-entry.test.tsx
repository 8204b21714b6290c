// Runs index.ts and its device adapters. The native libraries behind them are mocks.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { storedLanguagePreference } from '@/lib/i18n/language';
import { storedOnboardingFlag } from '@/lib/session/sessionStorage';

import { setUpTestServer } from '../support/setUpTestServer';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const server = setUpTestServer();

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  require('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

test('the production entry shows a post from the server', async () => {
  const author = await server.registerMember();
  await author.http.post('/posts', {
    board: 'review',
    title: 'Night shift',
    body: 'Heavy work, but the breaks were kept.',
    siteName: 'Dongtan Center',
    industry: 'logistics',
    rating: 4,
  });
  await storedLanguagePreference.write('en');
  await storedOnboardingFlag.write(true);
  const Root = loadRootComponent();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  render(<Root />);

  expect(await screen.findByText('Night shift')).toBeOnTheScreen();
});
