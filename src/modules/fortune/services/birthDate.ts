import { isValidSolarDate, lunarToSolar, type SolarDate } from 'manseryeok';

export interface BirthDateInput {
  /** `YYYY-MM-DD` in `calendar`. Never held in a `Date`, which has no lunar 02-30. */
  birthDate: string;
  calendar: 'solar' | 'lunar';
  /** Ignored for the solar calendar. */
  isLeapMonth: boolean;
}

export type BirthDateError =
  | { code: 'yearOutOfRange' | 'monthOutOfRange' | 'leapMonthMissing' }
  | { code: 'dayOutOfRange'; dayCount: number };

export const MIN_BIRTH_YEAR = 1900;
/** The last year of manseryeok's lunar table. */
const MAX_BIRTH_YEAR = 2100;
const MONTH_LENGTHS = [31, 30, 29, 28];
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4})[-./,년\s]+(\d{1,2})[-./,월\s]+(\d{1,2})[.일]?$/;

export function splitDate(date: string): SolarDate {
  const [year, month, day] = date.split('-');
  return { year: Number(year), month: Number(month), day: Number(day) };
}

function joinDate({ year, month, day }: SolarDate): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/**
 * Converts typed text such as `19850315`, `1985. 3. 15.` or `1985년 3월 15일` to `YYYY-MM-DD`.
 * Returns null for any other format. Does not check that the date exists.
 */
export function parseBirthDate(text: string): string | null {
  const normalizedText = text.normalize('NFKC').trim();
  const match = COMPACT_DATE.exec(normalizedText) ?? SEPARATED_DATE.exec(normalizedText);
  if (!match) return null;
  return joinDate({ year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) });
}

/** manseryeok exports no lunar month lengths; it reports a missing date as a RangeError. */
function isValidLunarDate(year: number, month: number, day: number, isLeapMonth: boolean): boolean {
  try {
    lunarToSolar(year, month, day, isLeapMonth);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Returns why the date does not exist in its calendar, or null if it exists. */
export function findBirthDateError(input: BirthDateInput): BirthDateError | null {
  const { year, month, day } = splitDate(input.birthDate);
  if (!(year >= MIN_BIRTH_YEAR && year <= MAX_BIRTH_YEAR)) return { code: 'yearOutOfRange' };
  if (!(month >= 1 && month <= 12)) return { code: 'monthOutOfRange' };

  const dayCount = MONTH_LENGTHS.find((lastDay) =>
    input.calendar === 'solar'
      ? isValidSolarDate(year, month, lastDay)
      : isValidLunarDate(year, month, lastDay, input.isLeapMonth),
  );
  if (dayCount === undefined) return { code: 'leapMonthMissing' };
  return day >= 1 && day <= dayCount ? null : { code: 'dayOutOfRange', dayCount };
}

/** Returns the Gregorian `YYYY-MM-DD`. Throws a RangeError if the date does not exist. */
export function convertToSolarDate(input: BirthDateInput): string {
  const error = findBirthDateError(input);
  // The value is left out of the message so that birth data cannot reach a crash log.
  if (error) throw new RangeError(`birthDate is not a valid ${input.calendar} date: ${error.code}`);
  if (input.calendar === 'solar') return input.birthDate;

  const { year, month, day } = splitDate(input.birthDate);
  return joinDate(lunarToSolar(year, month, day, input.isLeapMonth));
}
