import { MINUTES_PER_HOUR } from './shift';

// Some decimal keypads offer only a comma. No value parsed here needs a thousands separator.
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+)(?::|시간|h)([0-5]?\d)(?:분|m|min)?$/;

/** Parses `8`, `8.5`, `8:30`, `8h 30m`, `8시간 30분` or `8시간 반` to minutes; else null. */
export function parseHoursAsMinutes(text: string): number | null {
  const compactText = compactInput(text).replace(/시간반$/, ':30');
  const match = HOURS_AND_MINUTES_PATTERN.exec(compactText);
  if (match) {
    return Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]);
  }
  const hours = parseDecimal(compactText.replace(/(시간|hours?|h)$/, ''));
  return hours === null ? null : Math.round(hours * MINUTES_PER_HOUR);
}

/** Returns text that parseHoursAsMinutes maps back to exactly `minutes`. */
export function formatHoursInput(minutes: number): string {
  const hasExactDecimal = (minutes * 100) % MINUTES_PER_HOUR === 0;
  if (hasExactDecimal) {
    return String(minutes / MINUTES_PER_HOUR);
  }
  const remainder = String(minutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${remainder}`;
}

/** Parses `60`, `60분`, `1시간` or `1:30`. Blank text is 0 and anything else is null. */
export function parseBreakMinutes(text: string): number | null {
  const compactText = compactInput(text);
  if (/시간|h|:/.test(compactText)) {
    return parseHoursAsMinutes(compactText);
  }
  const digits = compactText.replace(/(\d)(분|min|m)$/, '$1');
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** Parses `1.5` or `1.5공수`; else null. */
export function parseManDays(text: string): number | null {
  return parseDecimal(compactInput(text).replace(/(공수|품)$/, ''));
}

function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

function compactInput(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .trim();
}
