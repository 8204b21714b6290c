import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useKoreaDate } from '../useKoreaDate';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T00:00:00+09:00') }));
afterEach(() => jest.useRealTimers());

test('the date stays the same until Korean midnight', () => {
  const { result } = renderHook(useKoreaDate);

  act(() => jest.advanceTimersByTime(DAY_MS - 1));

  expect(result.current).toBe('2027-01-08');
});

test('the date changes at each Korean midnight', () => {
  const { result } = renderHook(useKoreaDate);

  act(() => jest.advanceTimersByTime(DAY_MS));
  expect(result.current).toBe('2027-01-09');
  act(() => jest.advanceTimersByTime(DAY_MS));
  expect(result.current).toBe('2027-01-10');
});

test('the date is updated when the app resumes on a later day', () => {
  const { result } = renderHook(useKoreaDate);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(new Date('2027-01-11T06:00:00+09:00'));
  act(() => onAppStateChange('active'));

  expect(result.current).toBe('2027-01-11');
});
