const COMPACT_TIME = /^(\d{1,2})(\d{2})$/;
const SEPARATED_TIME = /^(\d{1,2})[-:.,시\s]+(\d{1,2})분?$/;
const DAY_PERIOD = /^(오전|오후)|(am|pm)$/i;

export function splitTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/**
 * Converts typed text such as `930`, `21:30`, `9시 반` or `오후 9시 30분` to `HH:mm`.
 * Returns null for any other format and for a time that does not exist.
 */
export function parseBirthTime(text: string): string | null {
  const normalizedText = text.normalize('NFKC').trim();
  const clockText = normalizedText
    .replace(DAY_PERIOD, '')
    .trim()
    .replace(/시\s*반$/, ':30')
    .replace(/시$/, ':00');
  const match = COMPACT_TIME.exec(clockText) ?? SEPARATED_TIME.exec(clockText);
  if (!match) return null;

  const hour = convertTo24Hour(Number(match[1]), DAY_PERIOD.exec(normalizedText)?.[0]);
  const minute = Number(match[2]);
  if (hour === null || minute > 59) return null;
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns null if `hour` is not on the 12-hour clock (with a `dayPeriod`) or the 24-hour one. */
function convertTo24Hour(hour: number, dayPeriod: string | undefined): number | null {
  if (dayPeriod === undefined) return hour <= 23 ? hour : null;
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (/오후|pm/i.test(dayPeriod) ? 12 : 0);
}
