import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setClock } from '../../../../tests/support/deviceTime';
import { renderApp } from '../../../../tests/support/renderApp';

function openGuideOffline(language = 'en') {
  return renderApp({
    account: 'visitor',
    language,
    prepare: ({ services }) => services.connectivity.setOnline(false),
    route: ['LaborRights'],
  });
}

beforeEach(() => setClock('2027-01-08T12:00:00+09:00'));

it.each([
  ['en', '10,700 won an hour', /as of January 8, 2027/],
  ['ko', '시급 10,700원', /2027년 1월 8일 기준/],
])('shows an offline visitor dated figures in %s', async (language, minimumWage, figuresDate) => {
  await openGuideOffline(language);

  expect(await screen.findByText(minimumWage)).toBeOnTheScreen();
  expect(screen.getByText(figuresDate)).toBeOnTheScreen();
});

it("shows this year's minimum wage when the rate table already has next year's", async () => {
  setClock('2026-12-31T12:00:00+09:00');

  await openGuideOffline();

  expect(await screen.findByText('10,320 won an hour')).toBeOnTheScreen();
});

it('covers unpaid wages, premiums, breaks, fees and the retirement fund', async () => {
  await openGuideOffline();

  expect(await screen.findByText(/within 14 days.*for 3 years/)).toBeOnTheScreen();
  expect(screen.getByText(/22:00 and 06:00.*add 50%.*past 8 hours adds 100%/)).toBeOnTheScreen();
  expect(screen.getByText(/30 minutes for 4 hours.*1 hour for 8/)).toBeOnTheScreen();
  expect(screen.getByText(/at most 1% of your pay/)).toBeOnTheScreen();
  expect(screen.getByText(/252 contributed days/)).toBeOnTheScreen();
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
