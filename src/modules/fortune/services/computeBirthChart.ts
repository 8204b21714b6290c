import { calculateFourPillars, type BirthInfo, type FourPillarsDetail } from 'manseryeok';

import { convertToSolarDate, splitDate, type BirthDateInput } from './birthDate';
import { splitTime } from './birthTime';
import {
  convertLibraryPillar,
  describePillar,
  type FiveElement,
  type Pillar,
} from './sexagenaryCycle';

export interface BirthInput extends BirthDateInput {
  /** `HH:mm` on Korean clocks at the time of birth, or null when unknown. */
  birthTime: string | null;
  gender: 'male' | 'female';
}

export interface LuckPeriod {
  /** International age (만 나이). */
  startAge: number;
  pillar: Pillar;
}

export interface BirthChart {
  solarDate: string;
  pillars: { year: Pillar; month: Pillar; day: Pillar; hour: Pillar | null };
  elementCounts: Record<FiveElement, number>;
  luckDirection: 'forward' | 'backward';
  luckPeriods: LuckPeriod[];
  /**
   * Set when the birth time is unknown and a solar term changes the month pillar during the birth
   * date. `year` means that the year pillar changes too.
   */
  ambiguousBoundary: 'month' | 'year' | null;
}

/** Mean solar time at 127.5°E, with the day changing at the start of the 子 hour. */
const KOREAN_CONVENTION = {
  dayBoundary: 'jasi',
  trueSolarTime: { longitude: 127.5, applyEquationOfTime: false, applyHistoricalDst: true },
} satisfies Partial<BirthInfo>;

const NOON = '12:00';

function calculatePillarsAt(
  solarDate: string,
  time: string,
  gender?: BirthInput['gender'],
): FourPillarsDetail {
  return calculateFourPillars({
    ...splitDate(solarDate),
    ...splitTime(time),
    gender,
    ...KOREAN_CONVENTION,
  });
}

function findBoundaryOnDate(solarDate: string): BirthChart['ambiguousBoundary'] {
  const firstMinute = calculatePillarsAt(solarDate, '00:00');
  const lastMinute = calculatePillarsAt(solarDate, '23:59');
  if (firstMinute.yearHanja !== lastMinute.yearHanja) return 'year';
  return firstMinute.monthHanja !== lastMinute.monthHanja ? 'month' : null;
}

function countElements(pillars: BirthChart['pillars']): BirthChart['elementCounts'] {
  const counts = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  for (const pillar of Object.values(pillars)) {
    if (pillar === null) continue;
    const { stem, branch } = describePillar(pillar, pillars.day);
    counts[stem.element] += 1;
    counts[branch.element] += 1;
  }
  return counts;
}

/** Returns the day pillar of the Gregorian calendar date `solarDate` (`YYYY-MM-DD`). */
export function computeDayPillar(solarDate: string): Pillar {
  return convertLibraryPillar(calculatePillarsAt(solarDate, NOON).day);
}

/**
 * Computes the Four Pillars chart of a birth in South Korea, independent of the device time zone.
 * Throws a RangeError if `birthDate` or `birthTime` does not exist.
 */
export function computeBirthChart(input: BirthInput): BirthChart {
  const { birthTime, gender } = input;
  const solarDate = convertToSolarDate(input);
  const { year, month, day, hour, luckPillars } = calculatePillarsAt(
    solarDate,
    birthTime ?? NOON,
    gender,
  );
  if (!luckPillars) throw new TypeError('gender is required to compute luckPeriods');

  const pillars = {
    year: convertLibraryPillar(year),
    month: convertLibraryPillar(month),
    day: convertLibraryPillar(day),
    hour: birthTime === null ? null : convertLibraryPillar(hour),
  };
  return {
    solarDate,
    pillars,
    elementCounts: countElements(pillars),
    luckDirection: luckPillars.forward ? 'forward' : 'backward',
    luckPeriods: luckPillars.pillars.map(({ age, pillar }) => ({
      startAge: age,
      pillar: convertLibraryPillar(pillar),
    })),
    ambiguousBoundary: birthTime === null ? findBoundaryOnDate(solarDate) : null,
  };
}
