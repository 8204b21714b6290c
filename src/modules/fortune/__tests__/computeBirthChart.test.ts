import { computeBirthChart, computeDayPillar } from '../services/computeBirthChart';
import { findCurrentLuckPeriod } from '../services/luckPeriods';
import { describePillar, formatPillarHanja } from '../services/sexagenaryCycle';
import { buildProfile } from './builders';

const computeChart = (overrides) => computeBirthChart(buildProfile(overrides));

describe('lunar dates', () => {
  test.each([
    ['1988-12-18', false, '1989-01-25'],
    ['2023-04-08', false, '2023-05-27'],
    ['1997-01-01', false, '1997-02-08'],
    ['2023-02-30', false, '2023-03-21'],
    ['2023-02-01', true, '2023-03-22'],
  ])('%s with isLeapMonth %s is %s', (birthDate, isLeapMonth, expected) => {
    expect(computeChart({ calendar: 'lunar', birthDate, isLeapMonth }).solarDate).toBe(expected);
  });

  test('2025-05-30 does not exist', () => {
    expect(() => computeChart({ calendar: 'lunar', birthDate: '2025-05-30' })).toThrow(
      'dayOutOfRange',
    );
  });

  test('a leap month that the year lacks is rejected', () => {
    expect(() =>
      computeChart({ calendar: 'lunar', birthDate: '2023-03-01', isLeapMonth: true }),
    ).toThrow('leapMonthMissing');
  });

  test('isLeapMonth has no effect on a solar date', () => {
    expect(computeChart({ isLeapMonth: true })).toEqual(computeChart());
  });
});

test.each([
  ['2000-02-04', '21:00', 'year', '己卯'],
  ['2000-02-04', '21:00', 'month', '丁丑'],
  ['1988-02-15', '23:30', 'month', '甲寅'],
  ['1956-12-31', null, 'day', '壬申'],
])('%s %s has the %s pillar %s', (birthDate, birthTime, position, expected) => {
  const { pillars } = computeChart({ birthDate, birthTime });

  expect(formatPillarHanja(pillars[position])).toBe(expected);
});

test.each([
  ['before Ipchun', '2000-02-04', '21:38', '己卯 丁丑 壬辰 辛亥', 'backward 10 丙子'],
  ['after Ipchun', '2000-02-04', '21:42', '庚辰 戊寅 壬辰 辛亥', 'forward 10 己卯'],
  ['before the day boundary', '1983-10-28', '23:29', '癸亥 壬戌 己丑 乙亥', 'backward 7 辛酉'],
  ['at the day boundary', '1983-10-28', '23:30', '癸亥 壬戌 庚寅 丙子', 'backward 7 辛酉'],
  ['under UTC+8:30', '1958-01-15', '23:00', '丁酉 癸丑 癸巳 壬子', 'backward 3 壬子'],
  ['at a skipped time', '1987-05-10', '02:15', '丁卯 乙巳 己未 甲子', 'backward 1 甲辰'],
  ['at a repeated time', '1987-10-11', '02:15', '丁卯 庚戌 癸巳 壬子', 'backward 1 己酉'],
])(
  'computes the chart of a birth %s',
  (_description, birthDate, birthTime, expectedPillars, expectedLuck) => {
    const { pillars, luckDirection, luckPeriods } = computeChart({ birthDate, birthTime });
    const [{ startAge, pillar }] = luckPeriods;

    expect(Object.values(pillars).map(formatPillarHanja).join(' ')).toBe(expectedPillars);
    expect(`${luckDirection} ${startAge} ${formatPillarHanja(pillar)}`).toBe(expectedLuck);
  },
);

test.each(['24:00', '12:60', 'noon'])('the birth time %s is rejected', (birthTime) => {
  expect(() => computeChart({ birthTime })).toThrow(RangeError);
});

test('the calendar date 2000-01-01 is a 戊午 day', () => {
  expect(formatPillarHanja(computeDayPillar('2000-01-01'))).toBe('戊午');
});

test('each of the eight characters counts once toward its element', () => {
  expect(computeChart().elementCounts).toEqual({ wood: 1, fire: 0, earth: 3, metal: 0, water: 4 });
});

test('an unknown time omits the hour pillar and its elements', () => {
  const chart = computeChart({ birthTime: null });

  expect(chart.pillars.hour).toBeNull();
  expect(chart.elementCounts).toEqual({ wood: 0, fire: 0, earth: 3, metal: 0, water: 3 });
});

test.each([
  ['2000-02-04', null, 'year'],
  ['2000-03-05', null, 'month'],
  ['2000-02-03', null, null],
  ['2000-02-05', null, null],
  ['2000-02-19', null, null],
  ['2000-02-04', '12:00', null],
])('%s at time %s has ambiguousBoundary %s', (birthDate, birthTime, expected) => {
  expect(computeChart({ birthDate, birthTime }).ambiguousBoundary).toBe(expected);
});

describe('ten gods', () => {
  const STEMS = [...'甲乙丙丁戊己庚辛壬癸'];
  const describeForDayMaster = (dayMaster, pillar) =>
    describePillar(
      { stemIndex: 0, branchIndex: 0, ...pillar },
      { stemIndex: STEMS.indexOf(dayMaster), branchIndex: 0 },
    );

  test('the stems relate to a 甲 day master by element and polarity', () => {
    const tenGods = STEMS.map(
      (_, stemIndex) => describeForDayMaster('甲', { stemIndex }).stem.tenGod,
    );

    expect(tenGods).toEqual([
      'companion',
      'robWealth',
      'eatingGod',
      'hurtingOfficer',
      'indirectWealth',
      'directWealth',
      'indirectOfficer',
      'directOfficer',
      'indirectResource',
      'directResource',
    ]);
  });

  test.each(STEMS)('for day master %s, each branch acts as its main hidden stem', (dayMaster) => {
    const pillars = [...'癸己甲乙戊丙丁己庚辛戊壬'].map((hiddenStem, branchIndex) =>
      describeForDayMaster(dayMaster, { stemIndex: STEMS.indexOf(hiddenStem), branchIndex }),
    );

    expect(pillars.map(({ branch }) => branch.tenGod)).toEqual(
      pillars.map(({ stem }) => stem.tenGod),
    );
  });
});

describe('the current luck period', () => {
  test.each([
    ['1990-10-27', undefined],
    ['1990-10-28', 7],
    ['2030-10-27', 37],
    ['2030-10-28', 47],
  ])('on %s has startAge %s', (today, expected) => {
    expect(findCurrentLuckPeriod(computeChart(), today)?.startAge).toBe(expected);
  });

  test('changes on the solar birthday of a lunar birth', () => {
    const chart = computeChart({
      calendar: 'lunar',
      birthDate: '1997-01-01',
      birthTime: '12:00',
      gender: 'female',
    });

    expect(findCurrentLuckPeriod(chart, '2025-02-07').startAge).toBe(18);
    expect(findCurrentLuckPeriod(chart, '2025-02-08').startAge).toBe(28);
  });
});
