import { createTranslator } from '../i18n';
import { formatKoreaTime, getKoreaDate } from '../korea-time';
import { formatTimeAgo } from '../time-ago';

test.each([
  ['2026-12-31T14:59:59Z', '2026-12-31'],
  ['2026-12-31T15:00:00Z', '2027-01-01'],
])('%s is %s in Korea', (instant, expected) => {
  expect(getKoreaDate(instant)).toBe(expected);
});

test('a calendar date is formatted as that date', () => {
  expect(formatKoreaTime('2027-01-08', 'dateWeekday', 'ko')).toBe('2027년 1월 8일 (금)');
});

test.each([
  ['2027-01-08T03:00:30Z', 'just now'],
  ['2027-01-08T02:01:00Z', '59 min ago'],
  ['2027-01-07T03:00:01Z', '23 h ago'],
  ['2027-01-07T03:00:00Z', 'Jan 7'],
  ['2026-12-30T03:00:00Z', 'Dec 30, 2026'],
])('at noon on January 8, %s reads %j', (instant, expected) => {
  expect(formatTimeAgo(instant, '2027-01-08T03:00:00Z', createTranslator('en'))).toBe(expected);
});
