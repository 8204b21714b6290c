const MINIMUM_AGE = 14;
const EARLIEST_BIRTH_YEAR = 1900;

export interface AgeDeclaration {
  birthYear: number;
  hasBirthdayPassed?: boolean;
}

type AgeVerdict = 'allowed' | 'blocked' | 'dependsOnBirthday';

/** Parses `1985`, `1985년` or `1985년생`. Returns null for other text and for an impossible year. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const [, digits] = /^(\d{4})(?:년생?)?$/.exec(text.normalize('NFKC').replace(/\s/g, '')) ?? [];
  const birthYear = Number(digits);
  return birthYear >= EARLIEST_BIRTH_YEAR && birthYear <= currentYear ? birthYear : null;
}

export function checkAge(
  { birthYear, hasBirthdayPassed }: AgeDeclaration,
  currentYear: number,
): AgeVerdict {
  const ageThisYear = currentYear - birthYear;
  if (ageThisYear !== MINIMUM_AGE) return ageThisYear > MINIMUM_AGE ? 'allowed' : 'blocked';
  if (hasBirthdayPassed === undefined) return 'dependsOnBirthday';
  return hasBirthdayPassed ? 'allowed' : 'blocked';
}
