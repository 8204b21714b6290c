import { setTimeout } from 'node:timers/promises';

import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

const MIN_REMAINING_MS = 90_000;
const ROLLOVERS = [
  { firstInstant: Date.parse('2000-01-01T00:00:00+09:00'), periodMs: millisecondsInDay },
  { firstInstant: Date.parse('2000-01-01T18:00:00+09:00'), periodMs: millisecondsInWeek },
];

/** A `beforeEach` hook that keeps Korean midnight and Saturday 18:00 from falling inside a test. */
export async function waitForImminentRollover() {
  for (const { firstInstant, periodMs } of ROLLOVERS) {
    const remainingMs = periodMs - ((Date.now() - firstInstant) % periodMs);
    if (remainingMs < MIN_REMAINING_MS) await setTimeout(remainingMs + 1000);
  }
}
