// Importing this file resets the clock and the time zone after each test.
import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of process.env; only the original changes the time zone of Date.
const hostEnvironment = runInThisContext('process.env');
const hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const getHostTime = Date.now;

/** The value of `getTimezoneOffset()` on 2027-01-08 in each zone. */
const OFFSET_MINUTES = {
  'Asia/Seoul': -540,
  UTC: 0,
  'America/Los_Angeles': 480,
  'America/Sao_Paulo': 180,
  'Asia/Kathmandu': -345,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
};

export const TIME_ZONES = Object.keys(OFFSET_MINUTES);

/** `timeZone` is one of TIME_ZONES. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
  expect(new Date('2027-01-08').getTimezoneOffset()).toBe(OFFSET_MINUTES[timeZone]);
}

/** Moves `Date.now()` to `timestamp`. It keeps running, because animations and timeouts read it. */
export function setClock(timestamp) {
  const offsetMs = Date.parse(timestamp) - getHostTime();
  Date.now = () => getHostTime() + offsetMs;
}

afterEach(() => {
  hostEnvironment.TZ = hostTimeZone;
  Date.now = getHostTime;
});
