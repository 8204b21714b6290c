import { z } from 'zod';

import { hasLengthBetween, normalizeText } from '@/lib/text';

import { groupBy } from './collections';
import { DEDUCTION_TYPES } from './estimateNetPay';
import { isValidManDays } from './manDays';
import { getMonthOfDate } from './months';
import { computeWorkedMinutes, MINUTES_PER_DAY } from './shift';

export const MIN_WORKED_MINUTES = 30;
export const MAX_WORKED_MINUTES = MINUTES_PER_DAY;
export const MAX_PAY_WON = 2_000_000;
export const MAX_SITE_LENGTH = 60;
export const MAX_MEMO_LENGTH = 300;
const MIN_ENTRY_DATE = '2000-01-01';
const MAX_ENTRY_DATE = '2099-12-31';

const timeSchema = z.iso.time({ precision: -1 });
const wonSchema = z.int().min(0).max(MAX_PAY_WON);

function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => hasLengthBetween(text, minLength, maxLength));
}

export const entryDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_ENTRY_DATE && date <= MAX_ENTRY_DATE);

/** Version 1 of an entry, in storage and in backups. Later releases must keep accepting it. */
export const workEntrySchema = z
  .object({
    id: z.string().min(1).max(64),
    date: entryDateSchema,
    site: createTextSchema(1, MAX_SITE_LENGTH),
    workedMinutes: z.int().min(MIN_WORKED_MINUTES).max(MAX_WORKED_MINUTES),
    shift: z
      .object({ startTime: timeSchema, endTime: timeSchema, breakMinutes: z.int().min(0) })
      .nullable(),
    manDays: z.number().refine(isValidManDays).nullable(),
    dayRateWon: wonSchema.nullable(),
    payWon: wonSchema,
    deductionType: z.enum(DEDUCTION_TYPES),
    isPaid: z.boolean(),
    memo: createTextSchema(0, MAX_MEMO_LENGTH),
  })
  .refine(
    ({ shift, workedMinutes }) => shift === null || computeWorkedMinutes(shift) === workedMinutes,
    { path: ['workedMinutes'], error: 'workedMinutes does not match shift' },
  );

export type WorkEntry = z.infer<typeof workEntrySchema>;
export type WorkEntryDraft = Omit<WorkEntry, 'id'>;

export function groupByMonth(entries: readonly WorkEntry[]): Map<string, WorkEntry[]> {
  return groupBy(entries, (entry) => getMonthOfDate(entry.date));
}

/** Sorts by date, then start time, descending. Ties keep the last stored entry first. */
export function sortNewestFirst(entries: readonly WorkEntry[]): WorkEntry[] {
  return sortOldestFirst(entries).reverse();
}

/** Sorts by date, then start time. Ties keep their stored order. */
export function sortOldestFirst(entries: readonly WorkEntry[]): WorkEntry[] {
  return [...entries].sort((left, right) => {
    const [leftKey, rightKey] = [getSortKey(left), getSortKey(right)];
    return Number(leftKey > rightKey) - Number(leftKey < rightKey);
  });
}

function getSortKey(entry: WorkEntry): string {
  return entry.date + (entry.shift?.startTime ?? '');
}
