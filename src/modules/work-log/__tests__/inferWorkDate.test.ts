import { inferWorkDate } from '../services/inferWorkDate';

const NIGHT_SHIFT = { startTime: '19:00', endTime: '04:00' };
const DAY_SHIFT = { startTime: '07:00', endTime: '17:00' };

it.each([
  ['a night shift that has just ended', '04:30', NIGHT_SHIFT, [], '2027-01-31'],
  ['a night shift logged in the afternoon', '18:59', NIGHT_SHIFT, [], '2027-01-31'],
  ['a night shift that has started today', '19:00', NIGHT_SHIFT, [], '2027-02-01'],
  ['the night shift after a logged one', '18:00', NIGHT_SHIFT, ['2027-01-31'], '2027-02-01'],
  ['a day shift that has not started', '06:30', DAY_SHIFT, [], '2027-02-01'],
  ['work without times', '00:00', null, [], '2027-02-01'],
])(
  'infers the date of %s at %s on February 1',
  (_description, time, shift, loggedDates, expected) => {
    expect(inferWorkDate(Date.parse(`2027-02-01T${time}+09:00`), shift, loggedDates)).toBe(
      expected,
    );
  },
);
