import { createTranslator } from '@/lib/i18n';

import { applyElapsedResets, formatTimeLeft } from '../services/ticketWeek';

const WEEK = {
  weekId: '2027-W01',
  closesAt: '2027-01-09T18:00:00+09:00',
  ticketCount: 8,
  hasCheckedInToday: true,
  postTickets: { earnedCount: 4, dailyCap: 5, ticketsPerAction: 2 },
  commentTickets: { earnedCount: 3, dailyCap: 10, ticketsPerAction: 1 },
};

const parseKoreaTime = (text) => Date.parse(`2027-${text}:00+09:00`);

function applyResetsBetween(savedAt, now) {
  return applyElapsedResets(WEEK, parseKoreaTime(savedAt), parseKoreaTime(now));
}

test('a response stays as it is across UTC midnight', () => {
  expect(applyResetsBetween('01-06T00:01', '01-06T09:01')).toBe(WEEK);
});

test("Korean midnight resets today's progress and keeps the week's count", () => {
  expect(applyResetsBetween('01-05T23:59', '01-06T00:00')).toMatchObject({
    ticketCount: 8,
    hasCheckedInToday: false,
    postTickets: { earnedCount: 0 },
    commentTickets: { earnedCount: 0 },
  });
});

test("the close resets the week's count and keeps today's progress", () => {
  expect(applyResetsBetween('01-09T17:59', '01-09T18:00')).toMatchObject({
    ticketCount: 0,
    hasCheckedInToday: true,
    closesAt: '2027-01-16T09:00:00.000Z',
  });
});

test('a response that is weeks old gets the next closing time', () => {
  expect(applyResetsBetween('01-05T12:00', '01-26T12:00').closesAt).toBe(
    '2027-01-30T09:00:00.000Z',
  );
});

test("a fresh response stays as it is when the phone's clock is ahead", () => {
  expect(applyResetsBetween('03-01T12:00', '03-01T12:05')).toBe(WEEK);
});

test.each([
  ['01-07T15:30', '2 d 2 h left'],
  ['01-08T17:30', '1 d left'],
  ['01-09T15:30', '2 h 30 min left'],
  ['01-09T16:00', '2 h left'],
  ['01-09T17:59', '1 min left'],
  ['01-09T18:05', '0 min left'],
])('the time to close at %s is "%s"', (now, expected) => {
  expect(formatTimeLeft(WEEK.closesAt, parseKoreaTime(now), createTranslator('en').t)).toBe(
    expected,
  );
});
