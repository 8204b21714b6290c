import { computeManDayPay } from '../services/manDays';
import {
  formatHoursInput,
  parseBreakMinutes,
  parseHoursAsMinutes,
  parseManDays,
} from '../services/numberInput';

describe('parseHoursAsMinutes', () => {
  it.each([
    '8.5',
    '8,5',
    ' ８．５ ',
    '8:30',
    '8.5시간',
    '8시간 30분',
    '8시간 반',
    '8H 30m',
    '8.5 hours',
  ])('parses %p as 510 minutes', (text) => {
    expect(parseHoursAsMinutes(text)).toBe(510);
  });

  it.each(['', 'abc', '-8', '8:75', '1e1', '8.5.1', '1 2', '시간'])('rejects %p', (text) => {
    expect(parseHoursAsMinutes(text)).toBeNull();
  });

  it('inverts formatHoursInput for every duration up to 24 hours', () => {
    const durations = Array.from({ length: 1_441 }, (_, minutes) => minutes);

    expect(durations.map(formatHoursInput).map(parseHoursAsMinutes)).toEqual(durations);
  });
});

describe('parseBreakMinutes', () => {
  it.each([
    ['', 0],
    ['60', 60],
    ['６０ 분', 60],
    ['1시간', 60],
    ['1시간 반', 90],
    ['1:30', 90],
    ['1.5', null],
    ['-10', null],
    ['분', null],
  ])('parses %p as %p', (text, expected) => {
    expect(parseBreakMinutes(text)).toBe(expected);
  });
});

describe('parseManDays', () => {
  it.each([
    ['1.375', 1.375],
    ['.5', 0.5],
    ['1,5', 1.5],
    ['1.5 공수', 1.5],
    ['하루', null],
  ])('parses %p as %p', (text, expected) => {
    expect(parseManDays(text)).toBe(expected);
  });
});

describe('computeManDayPay', () => {
  it.each([
    [0.5, 150_000, 75_000],
    [1, 150_000, 150_000],
    [1.5, 150_000, 225_000],
    [1.375, 160_000, 220_000],
    [1.1, 170_000, 187_000],
    [0.0625, 155_000, 9_688],
  ])('pays %d man-days at %d won as %d won', (manDays, dayRateWon, expected) => {
    expect(computeManDayPay(manDays, dayRateWon)).toBe(expected);
  });
});
