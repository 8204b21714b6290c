import { splitDate } from './birthDate';
import type { BirthChart, LuckPeriod } from './computeBirthChart';

const LUCK_PERIOD_YEARS = 10;

/** Completed years between two Gregorian `YYYY-MM-DD` dates. */
function getInternationalAge(solarBirthDate: string, today: string): number {
  const birth = splitDate(solarBirthDate);
  const current = splitDate(today);
  const isBeforeBirthday =
    current.month < birth.month || (current.month === birth.month && current.day < birth.day);
  return current.year - birth.year - (isBeforeBirthday ? 1 : 0);
}

/** The last age, inclusive, that `period` covers. */
export function getEndAge(period: LuckPeriod): number {
  return period.startAge + LUCK_PERIOD_YEARS - 1;
}

export function findCurrentLuckPeriod(chart: BirthChart, today: string): LuckPeriod | undefined {
  const age = getInternationalAge(chart.solarDate, today);
  return chart.luckPeriods.find((period) => age >= period.startAge && age <= getEndAge(period));
}
