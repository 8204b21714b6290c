import { formatInteger, parseWon } from '@/lib/money';

import type { DeductionType } from './estimateNetPay';
import { computeManDayPay } from './manDays';
import { formatHoursInput, parseManDays } from './numberInput';
import type { WorkEntry } from './workEntry';

export const TIME_MODES = ['hours', 'shift'] as const;
export const PAY_MODES = ['amount', 'manDays'] as const;

/** The entry form's state. Numbers are the text as typed. */
export interface EntryFormValues {
  date: string;
  site: string;
  timeMode: (typeof TIME_MODES)[number];
  hours: string;
  startTime: string;
  endTime: string;
  breakMinutes: string;
  payMode: (typeof PAY_MODES)[number];
  manDays: string;
  dayRate: string;
  pay: string;
  deductionType: DeductionType;
  isPaid: boolean;
  memo: string;
}

export function createEmptyFormValues(date: string): EntryFormValues {
  return {
    date,
    site: '',
    timeMode: 'hours',
    hours: '',
    startTime: '08:00',
    endTime: '17:00',
    breakMinutes: '',
    payMode: 'amount',
    manDays: '1',
    dayRate: '',
    pay: '',
    deductionType: 'none',
    isPaid: false,
    memo: '',
  };
}

export function createFormValues(entry: WorkEntry): EntryFormValues {
  const { shift, manDays, dayRateWon } = entry;
  return {
    ...createEmptyFormValues(entry.date),
    site: entry.site,
    hours: formatHoursInput(entry.workedMinutes),
    ...(shift && {
      timeMode: 'shift',
      startTime: shift.startTime,
      endTime: shift.endTime,
      breakMinutes: shift.breakMinutes > 0 ? String(shift.breakMinutes) : '',
    }),
    ...(manDays !== null && { payMode: 'manDays', manDays: String(manDays) }),
    dayRate: dayRateWon === null ? '' : formatInteger(dayRateWon),
    pay: formatInteger(entry.payWon),
    deductionType: entry.deductionType,
    isPaid: entry.isPaid,
    memo: entry.memo,
  };
}

/** Copies the site, times and pay of `lastEntry`, keeping the values that belong to one day. */
export function applyLastEntry(values: EntryFormValues, lastEntry: WorkEntry): EntryFormValues {
  const { date, isPaid, memo } = values;
  return { ...createFormValues(lastEntry), date, isPaid, memo };
}

/** Returns the pay text for man-days × day rate, which is blank while either is not a number. */
export function computePayText({ manDays, dayRate }: EntryFormValues): string {
  const parsedManDays = parseManDays(manDays);
  const dayRateWon = parseWon(dayRate);
  return parsedManDays === null || dayRateWon === null
    ? ''
    : formatInteger(computeManDayPay(parsedManDays, dayRateWon));
}
