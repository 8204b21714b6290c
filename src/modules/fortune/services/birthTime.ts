const COMPACT_TIME = /^(\d{1,2})(\d{2})$/;
const SEPARATED_TIME = /^(\d{1,2})[-:.,시\s]+(\d{1,2})분?$/;

export function splitTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/**
 * Converts typed 24-hour text such as `930`, `09:30` or `9시 30분` to `HH:mm`.
 * Returns null for any other format and for a time that does not exist.
 */
export function parseBirthTime(text: string): string | null {
  const normalizedText = text.normalize('NFKC').trim();
  const match = COMPACT_TIME.exec(normalizedText) ?? SEPARATED_TIME.exec(normalizedText);
  if (!match || Number(match[1]) > 23 || Number(match[2]) > 59) return null;
  return match
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join(':');
}
