import { z } from 'zod';

import type { Translate } from '@/lib/i18n';

import {
  convertToSolarDate,
  findBirthDateError,
  MIN_BIRTH_YEAR,
  parseBirthDate,
  splitDate,
  type BirthDateInput,
} from './birthDate';
import { parseBirthTime } from './birthTime';
import type { BirthInput } from './computeBirthChart';

const formValuesSchema = z.object({
  calendar: z.enum(['solar', 'lunar']),
  isLeapMonth: z.boolean(),
  birthDate: z.string(),
  birthTime: z.string(),
  isTimeUnknown: z.boolean(),
  gender: z.enum(['male', 'female']).nullable(),
});

export type BirthFormValues = z.infer<typeof formValuesSchema>;

export function createBirthFormValues(profile: BirthInput | null): BirthFormValues {
  return {
    calendar: profile?.calendar ?? 'solar',
    isLeapMonth: profile?.isLeapMonth ?? false,
    birthDate: profile?.birthDate.replaceAll('-', '') ?? '',
    birthTime: profile?.birthTime?.replace(':', '') ?? '',
    isTimeUnknown: profile?.birthTime === null,
    gender: profile?.gender ?? null,
  };
}

function describeDateError(input: BirthDateInput, today: string, t: Translate): string | null {
  const error = findBirthDateError(input);
  if (error) {
    const values = { ...splitDate(input.birthDate), ...error, minYear: MIN_BIRTH_YEAR };
    const calendar = t(`fortune.form.calendars.${input.calendar}`);
    return t(`fortune.form.errors.${error.code}`, { ...values, calendar });
  }
  return convertToSolarDate(input) > today ? t('fortune.form.errors.futureDate') : null;
}

/** Validates all fields in one pass, because the date's validity depends on the calendar. */
export function createBirthFormSchema(
  t: Translate,
  today: string,
): z.ZodType<BirthInput, BirthFormValues> {
  return formValuesSchema.transform((values, context) => {
    const addError = (field: keyof BirthFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { calendar, gender, isTimeUnknown } = values;
    const isLeapMonth = calendar === 'lunar' && values.isLeapMonth;
    const birthDate = parseBirthDate(values.birthDate);
    const birthTime = isTimeUnknown ? null : parseBirthTime(values.birthTime);

    const dateError = birthDate
      ? describeDateError({ birthDate, calendar, isLeapMonth }, today, t)
      : t('fortune.form.errors.dateFormat');
    if (dateError) addError('birthDate', dateError);
    if (!birthTime && !isTimeUnknown) addError('birthTime', t('fortune.form.errors.time'));
    if (!gender) addError('gender', t('fortune.form.errors.gender'));

    return birthDate && gender ? { birthDate, birthTime, calendar, isLeapMonth, gender } : z.NEVER;
  });
}
