import { addMonths, buildCalendarWeeks, listMonthsThrough } from '../services/months';

describe('addMonths', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 1, '2027-01'],
  ])('moves %s by %d to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});

describe('listMonthsThrough', () => {
  it('ends with the given month', () => {
    expect(listMonthsThrough('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
  });
});

describe('buildCalendarWeeks', () => {
  it('starts a week on Sunday', () => {
    const [firstWeek] = buildCalendarWeeks('2027-01');

    expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  });

  it.each([
    ['2026-02', 4, '2026-02-28'],
    ['2028-02', 5, '2028-02-29'],
    ['2027-01', 6, '2027-01-31'],
  ])('lays out %s in %d weeks through %s', (month, weekCount, lastDate) => {
    const weeks = buildCalendarWeeks(month);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks.flat().filter(Boolean).at(-1)).toBe(lastDate);
  });
});
