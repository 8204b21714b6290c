import { groupBy } from './collections';
import { getPayRates, type PayRates } from './payRates';
import { MINUTES_PER_HOUR } from './shift';
import { getSiteKey } from './sites';
import type { WorkEntry } from './workEntry';

/** Pension and health insurance can apply from this many days in a month with one employer. */
const SOCIAL_INSURANCE_DAY_COUNT = 8;

export interface MinimumWageShortfall {
  hourlyWon: number;
  rates: PayRates;
}

export interface SocialInsuranceThreshold {
  site: string;
  /** The date on which the site reached SOCIAL_INSURANCE_DAY_COUNT distinct days. */
  date: string;
}

/**
 * Returns the hourly pay and the year's rates when the entry is below the minimum wage, else null.
 * A `payWon` of 0 means that the pay is not known yet.
 */
export function findMinimumWageShortfall({
  date,
  payWon,
  workedMinutes,
}: Pick<WorkEntry, 'date' | 'payWon' | 'workedMinutes'>): MinimumWageShortfall | null {
  const rates = getPayRates(date);
  if (rates === null || payWon === 0) {
    return null;
  }
  const hourlyWon = Math.floor((payWon * MINUTES_PER_HOUR) / workedMinutes);
  return hourlyWon < rates.minimumHourlyWageWon ? { hourlyWon, rates } : null;
}

/** Returns the sites with at least SOCIAL_INSURANCE_DAY_COUNT distinct days in `monthEntries`. */
export function findSocialInsuranceThresholds(
  monthEntries: readonly Pick<WorkEntry, 'date' | 'site'>[],
): SocialInsuranceThreshold[] {
  const entriesBySite = groupBy(monthEntries, (entry) => getSiteKey(entry.site));
  return [...entriesBySite.values()].flatMap((siteEntries) => {
    const dates = [...new Set(siteEntries.map((entry) => entry.date))].sort();
    const date = dates[SOCIAL_INSURANCE_DAY_COUNT - 1];
    return date === undefined ? [] : [{ site: siteEntries[0].site, date }];
  });
}
