import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import type { IncentiveNoticeInput } from '@/lib/api';
import type { Translator } from '@/lib/i18n';
import { INDUSTRIES } from '@/lib/industries';
import { getKoreaDate, toKoreaTime } from '@/lib/korea-time';
import { formatWon, parseWon } from '@/lib/money';
import { hasLengthBetween, normalizeText } from '@/lib/text';

const MAX_INCENTIVE_WON = 2_000_000;
const MAX_SITE_LENGTH = 60;
const MAX_VALID_DAYS = 365;
export const MAX_ALERT_REGIONS = 20;

export interface NoticeFormValues {
  site: string;
  industry: IncentiveNoticeInput['industry'] | null;
  region: string | null;
  amountWon: string;
  validDate: string;
}

function createAmountSchema(
  minWon: number,
  { t, language }: Translator,
): z.ZodType<number, string> {
  const rangeMessage = t('notifications.errors.amountRange', {
    min: formatWon(minWon, language),
    max: formatWon(MAX_INCENTIVE_WON, language),
  });
  return z
    .string()
    .transform(parseWon)
    .pipe(
      z
        .number(t('notifications.errors.amountFormat'))
        .min(minWon, rangeMessage)
        .max(MAX_INCENTIVE_WON, rangeMessage),
    );
}

function createRegionSchema({ t }: Translator): z.ZodType<string, string | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string(t('notifications.errors.region')));
}

/** An empty amount and zero both mean no minimum. */
export function createMinAmountFormSchema(
  translator: Translator,
): z.ZodType<{ minAmountWon: number | null }, { minAmountWon: string }> {
  return z.object({
    minAmountWon: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createAmountSchema(0, translator))
      .transform((won) => won || null),
  });
}

export function createRegionFormSchema(
  selectedRegions: readonly string[],
  translator: Translator,
): z.ZodType<{ region: string }, { region: string | null }> {
  return z.object({
    region: createRegionSchema(translator).refine(
      (region) => !selectedRegions.includes(region),
      translator.t('notifications.errors.duplicateRegion'),
    ),
  });
}

export function createNoticeFormSchema(
  today: string,
  translator: Translator,
): z.ZodType<IncentiveNoticeInput, NoticeFormValues> {
  const { t } = translator;
  const latestDate = getKoreaDate(addDays(toKoreaTime(today), MAX_VALID_DAYS));
  return z.object({
    site: z
      .string()
      .refine(
        (site) => hasLengthBetween(site, 1, MAX_SITE_LENGTH),
        t('notifications.errors.site', { max: MAX_SITE_LENGTH }),
      )
      .transform(normalizeText),
    industry: z
      .enum(INDUSTRIES)
      .nullable()
      .pipe(z.enum(INDUSTRIES, t('notifications.errors.industry'))),
    region: createRegionSchema(translator),
    amountWon: createAmountSchema(1, translator),
    validDate: z
      .string()
      .refine((date) => date >= today && date <= latestDate, t('notifications.errors.validDate')),
  });
}
