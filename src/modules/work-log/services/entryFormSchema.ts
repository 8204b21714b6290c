import { z } from 'zod';

import type { Translate, Translator } from '@/lib/i18n';
import { formatWon, parseWon } from '@/lib/money';
import { countCodePoints, normalizeText } from '@/lib/text';

import type { EntryFormValues } from './entryFormValues';
import { isValidManDays, MAX_MAN_DAYS } from './manDays';
import { parseBreakMinutes, parseHoursAsMinutes, parseManDays } from './numberInput';
import { computeWorkedMinutes } from './shift';
import {
  entryDateSchema,
  MAX_MEMO_LENGTH,
  MAX_PAY_WON,
  MAX_SITE_LENGTH,
  MAX_WORKED_MINUTES,
  MIN_WORKED_MINUTES,
  type WorkEntryDraft,
} from './workEntry';

interface ParseContext extends Translator {
  values: EntryFormValues;
  /** Records an error at `field`. zod then discards the result, so every field is still checked. */
  rejectField(field: keyof EntryFormValues, ...message: Parameters<Translate>): never;
}

/** Creates the schema that turns the form's text into an entry, with an error at each bad field. */
export function createEntryFormSchema(
  translator: Translator,
): z.ZodType<WorkEntryDraft, EntryFormValues> {
  return z.custom<EntryFormValues>().transform((values, refinement) =>
    parseDraft({
      ...translator,
      values,
      rejectField(field, ...message) {
        refinement.addIssue({ code: 'custom', path: [field], message: translator.t(...message) });
        return z.NEVER;
      },
    }),
  );
}

function parseDraft(context: ParseContext): WorkEntryDraft {
  const { values, rejectField } = context;
  return {
    date:
      entryDateSchema.safeParse(values.date).data ?? rejectField('date', 'workLog.validation.date'),
    site:
      values.site.trim() === ''
        ? rejectField('site', 'workLog.validation.siteRequired')
        : parseTextField(context, 'site', MAX_SITE_LENGTH),
    ...(values.timeMode === 'shift'
      ? parseShiftFields(context)
      : { workedMinutes: parseHoursField(context), shift: null }),
    ...(values.payMode === 'manDays'
      ? parseManDayFields(context)
      : { manDays: null, dayRateWon: null }),
    payWon:
      values.pay.trim() === ''
        ? rejectField('pay', 'workLog.validation.payRequired')
        : parseWonField(context, 'pay'),
    deductionType: values.deductionType,
    isPaid: values.isPaid,
    memo: parseTextField(context, 'memo', MAX_MEMO_LENGTH),
  };
}

function parseTextField(
  { values, rejectField }: ParseContext,
  field: 'site' | 'memo',
  maxLength: number,
): string {
  return countCodePoints(values[field]) > maxLength
    ? rejectField(field, 'workLog.validation.tooLong', { max: maxLength })
    : normalizeText(values[field]);
}

function parseHoursField({ values, rejectField }: ParseContext): number {
  const minutes = parseHoursAsMinutes(values.hours);
  return minutes === null || minutes < MIN_WORKED_MINUTES || minutes > MAX_WORKED_MINUTES
    ? rejectField('hours', 'workLog.validation.hours')
    : minutes;
}

function parseShiftFields({
  values,
  rejectField,
}: ParseContext): Pick<WorkEntryDraft, 'workedMinutes' | 'shift'> {
  const { startTime, endTime } = values;
  if (startTime === endTime) {
    return rejectField('endTime', 'workLog.validation.sameTimes');
  }
  if (computeWorkedMinutes({ startTime, endTime, breakMinutes: 0 }) < MIN_WORKED_MINUTES) {
    return rejectField('endTime', 'workLog.validation.shiftTooShort');
  }
  const breakMinutes = parseBreakMinutes(values.breakMinutes);
  if (breakMinutes === null) {
    return rejectField('breakMinutes', 'workLog.validation.breakFormat');
  }
  const shift = { startTime, endTime, breakMinutes };
  const workedMinutes = computeWorkedMinutes(shift);
  return workedMinutes < MIN_WORKED_MINUTES
    ? rejectField('breakMinutes', 'workLog.validation.breakTooLong')
    : { workedMinutes, shift };
}

function parseManDayFields(context: ParseContext): Pick<WorkEntryDraft, 'manDays' | 'dayRateWon'> {
  const { values, rejectField } = context;
  const manDays = parseManDays(values.manDays);
  return {
    manDays:
      manDays !== null && isValidManDays(manDays)
        ? manDays
        : rejectField('manDays', 'workLog.validation.manDays', { max: MAX_MAN_DAYS }),
    dayRateWon: values.dayRate.trim() === '' ? null : parseWonField(context, 'dayRate'),
  };
}

function parseWonField(
  { values, language, rejectField }: ParseContext,
  field: 'pay' | 'dayRate',
): number {
  const won = parseWon(values[field]);
  if (won === null) {
    return rejectField(field, 'workLog.validation.wonFormat');
  }
  return won > MAX_PAY_WON
    ? rejectField(field, 'workLog.validation.wonTooLarge', {
        max: formatWon(MAX_PAY_WON, language),
      })
    : won;
}
