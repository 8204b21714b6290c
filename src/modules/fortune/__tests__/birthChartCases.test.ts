import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setTimeZone, TIME_ZONES } from '../../../../tests/support/deviceTime';
import { computeBirthChart } from '../services/computeBirthChart';
import { formatPillarHanja } from '../services/sexagenaryCycle';

function readCases() {
  const text = readFileSync(path.join(__dirname, 'birth_chart_cases.csv'), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

function computeRow(row) {
  const { solarDate, pillars, luckDirection, luckPeriods } = computeBirthChart({
    birthDate: row.birth_date,
    birthTime: row.birth_time || null,
    calendar: row.calendar,
    isLeapMonth: row.is_leap_month === 'true',
    gender: row.gender,
  });
  return {
    ...row,
    expected_solar_date: solarDate,
    expected_year_pillar: formatPillarHanja(pillars.year),
    expected_month_pillar: formatPillarHanja(pillars.month),
    expected_day_pillar: formatPillarHanja(pillars.day),
    expected_hour_pillar: pillars.hour ? formatPillarHanja(pillars.hour) : '',
    expected_luck_direction: luckDirection,
    expected_luck_start_age: String(luckPeriods[0].startAge),
    expected_first_luck_pillar: formatPillarHanja(luckPeriods[0].pillar),
  };
}

test.each(TIME_ZONES)('all 300 reference births match on a device in %s', (timeZone) => {
  setTimeZone(timeZone);
  const cases = readCases();

  expect(cases).toHaveLength(300);
  expect(cases.map(computeRow)).toEqual(cases);
});
