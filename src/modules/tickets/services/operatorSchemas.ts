import { z } from 'zod';

import type { DrawPrizeInput, LotteryResultInput } from '@/lib/api';
import type { Translate } from '@/lib/i18n';
import { hasLengthBetween, normalizeText } from '@/lib/text';

const MAX_PRIZE_LENGTH = 60;
const MAX_PRIZE_COUNT = 100;
const WINNING_NUMBER_COUNT = 6;
const MAX_LOTTERY_NUMBER = 45;
const MAX_VOUCHER_CODE_COUNT = 1000;
const MAX_VOUCHER_CODE_LENGTH = 64;
const VOUCHER_CODE = /^(?:[a-z\d][ _-]*){4,}$/i;
// A space separates the short groups of one code, so two long parts are two codes.
const SEVERAL_VOUCHER_CODES = /\S{8} +\S{8}/;
const COLUMN_HEADER = /^\D*(code|coupon|number|serial|voucher)\D*$/i;

/** A schema whose every input is the string of a text field. */
type FormSchema<Output> = z.ZodType<Output, Record<keyof Output, string>>;

/** Splits `text` at spaces, commas and periods. A part that is not an integer becomes NaN. */
function parseIntegers(text: string): number[] {
  const parts = text.normalize('NFKC').match(/[^\s,.]+/g) ?? [];
  return parts.map((part) => (/^\d+$/.test(part) ? Number(part) : NaN));
}

function areDistinctInRange(numbers: number[], count: number, maximum: number): boolean {
  return (
    numbers.length === count &&
    new Set(numbers).size === count &&
    numbers.every((number) => number >= 1 && number <= maximum)
  );
}

function createIntegerSchema(maximum: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseIntegers)
    .refine((numbers) => areDistinctInRange(numbers, 1, maximum), message)
    .transform(([number]) => Number(number));
}

export function createPrizeSchema(t: Translate): FormSchema<DrawPrizeInput> {
  return z.object({
    prize: z
      .string()
      .overwrite(normalizeText)
      .refine(
        (prize) => hasLengthBetween(prize, 1, MAX_PRIZE_LENGTH),
        t('tickets.prizeForm.nameError'),
      ),
    prizeCount: createIntegerSchema(MAX_PRIZE_COUNT, t('tickets.prizeForm.countError')),
  });
}

export function createResultSchema(t: Translate): FormSchema<LotteryResultInput> {
  return z
    .object({
      winningNumbers: z
        .string()
        .transform(parseIntegers)
        .refine(
          (numbers) => areDistinctInRange(numbers, WINNING_NUMBER_COUNT, MAX_LOTTERY_NUMBER),
          t('tickets.resultForm.numbersError'),
        ),
      bonus: createIntegerSchema(MAX_LOTTERY_NUMBER, t('tickets.resultForm.bonusError')),
    })
    .refine(({ winningNumbers, bonus }) => !winningNumbers.includes(bonus), {
      path: ['bonus'],
      message: t('tickets.resultForm.bonusRepeated'),
    });
}

/**
 * Reads one code per line, or a comma-separated list on a single line. Several lines are not split
 * further, so that a spreadsheet's second column is refused and never stored as a code.
 */
export function splitVoucherCodes(text: string): string[] {
  const normalizedText = text.normalize('NFKC').trim();
  return normalizedText
    .split(/[\r\n]/.test(normalizedText) ? /[\r\n]/ : /[,;]/)
    .map((code) => code.trim().replace(/^["']|["']?[,;]?$/g, ''))
    .filter(Boolean);
}

function isVoucherCode(code: string): boolean {
  return (
    code.length <= MAX_VOUCHER_CODE_LENGTH &&
    VOUCHER_CODE.test(code) &&
    !SEVERAL_VOUCHER_CODES.test(code) &&
    !COLUMN_HEADER.test(code)
  );
}

export function createVoucherSchema(t: Translate): FormSchema<{ codes: string[] }> {
  return z.object({
    codes: z
      .string()
      .transform(splitVoucherCodes)
      .refine(
        (codes) => codes.length > 0 && codes.length <= MAX_VOUCHER_CODE_COUNT,
        t('tickets.stock.countError'),
      )
      .superRefine((codes, context) => {
        const invalidCode = codes.find((code) => !isVoucherCode(code));
        if (invalidCode === undefined) return;
        context.addIssue(
          t('tickets.stock.codeError', { code: invalidCode.slice(0, MAX_VOUCHER_CODE_LENGTH) }),
        );
      }),
  });
}
