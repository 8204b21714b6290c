import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../../../tests/support/renderApp';

function openGuideOffline(language = 'en') {
  return renderApp({
    account: 'visitor',
    language,
    prepare: ({ services }) => services.connectivity.setOnline(false),
    route: ['LaborRights'],
  });
}

it.each([
  ['en', '10,700 won an hour', /as of January 8, 2027/],
  ['ko', '시급 10,700원', /2027년 1월 8일 기준/],
])('shows an offline visitor dated figures in %s', async (language, minimumWage, figuresDate) => {
  await openGuideOffline(language);

  expect(await screen.findByText(minimumWage)).toBeOnTheScreen();
  expect(screen.getByText(figuresDate)).toBeOnTheScreen();
});

it.each(['1350', '1577-0071', '1666-1122'])('opens the dialer with %s', async (phoneNumber) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openGuideOffline();

  fireEvent.press(await screen.findByText(phoneNumber));

  expect(openUrl).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
});

it('shows the number when the device has no dialer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  await openGuideOffline();

  fireEvent.press(await screen.findByText('1350'));

  expect(await screen.findByText('Could not start the call. Dial 1350.')).toBeOnTheScreen();
});
