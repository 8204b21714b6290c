export const MAX_MAN_DAYS = 5;

/** Man-days have at most four decimals (30 minutes is 0.0625). Arithmetic uses scaled integers. */
const MAN_DAY_SCALE = 10_000;

function scaleManDays(manDays: number): number {
  return Math.round(manDays * MAN_DAY_SCALE);
}

export function isValidManDays(manDays: number): boolean {
  return (
    manDays > 0 && manDays <= MAX_MAN_DAYS && scaleManDays(manDays) / MAN_DAY_SCALE === manDays
  );
}

/** Returns `manDays` × `dayRateWon`, rounded to the nearest won. */
export function computeManDayPay(manDays: number, dayRateWon: number): number {
  return Math.round((scaleManDays(manDays) * dayRateWon) / MAN_DAY_SCALE);
}

export function sumManDays(values: readonly number[]): number {
  return values.reduce((sum, manDays) => sum + scaleManDays(manDays), 0) / MAN_DAY_SCALE;
}
