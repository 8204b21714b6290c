import type { Language } from './i18n';

const CURRENCY_MARKS = /^(?:₩|\\|krw)|(?:원|won|krw)$/gi;
const GROUPED_DIGITS = /\d+(?:[,\s]+\d+)+/g;
const THOUSANDS_GROUPS = /^\d{1,3}(?:[,\s]+\d{3})+$/;
const DECIMAL_MAN_AMOUNT = /^(\d+)\.(\d{1,4})만$/;
const UNIT_AMOUNT = /^(?:(\d+)만)?(?:(\d+)천)?(?:(\d)백)?(\d+)?$/;

/**
 * Parses an amount as people type it (`150,000`, `150000원`, `15만`, `15.5만`, `15만 5천`) into
 * integer won. Returns null for anything else, including the ambiguous `150.000`, `15,00` and
 * `15만5`.
 */
export function parseWon(text: string): number | null {
  const amount = text
    .normalize('NFKC')
    .replace(GROUPED_DIGITS, (digits) =>
      digits.replace(/[,\s]+/g, THOUSANDS_GROUPS.test(digits) ? '' : ','),
    )
    .replace(/\s/g, '')
    .replace(CURRENCY_MARKS, '');
  const won = parseDecimalManAmount(amount) ?? parseUnitAmount(amount);
  return Number.isSafeInteger(won) ? won : null;
}

function parseDecimalManAmount(amount: string): number | null {
  const [, whole, fraction] = DECIMAL_MAN_AMOUNT.exec(amount) ?? [];
  return whole && fraction ? Number(whole + fraction.padEnd(4, '0')) : null;
}

function parseUnitAmount(amount: string): number | null {
  const [matchedText, tenThousands, thousands, hundreds, ones] = UNIT_AMOUNT.exec(amount) ?? [];
  if (!matchedText) return null;

  const remainder = Number(thousands ?? 0) * 1000 + Number(hundreds ?? 0) * 100 + Number(ones ?? 0);
  // In speech, 15만5 means 155,000 and not 150,005.
  const hasImpliedUnit = ones?.length === 1 && ones !== matchedText;
  if (hasImpliedUnit || (tenThousands && remainder >= 10_000)) return null;
  return Number(tenThousands ?? 0) * 10_000 + remainder;
}

/** Formats an integer with thousands separators. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatWon(won: number, language: Language): string {
  return language === 'ko' ? `${formatInteger(won)}원` : `${formatInteger(won)} won`;
}
