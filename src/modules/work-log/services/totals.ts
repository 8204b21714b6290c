import { groupBy, sumBy } from './collections';
import { estimateNetPay, type NetPayEstimate } from './estimateNetPay';
import { sumManDays } from './manDays';
import { getSiteKey } from './sites';
import type { WorkEntry } from './workEntry';

export interface Totals {
  /** Distinct dates. */
  dayCount: number;
  workedMinutes: number;
  manDays: number;
  grossWon: number;
  unpaidWon: number;
}

export type EntryPay = Pick<WorkEntry, 'date' | 'site' | 'payWon' | 'deductionType'>;

export function computeTotals(entries: readonly WorkEntry[]): Totals {
  return {
    dayCount: new Set(entries.map((entry) => entry.date)).size,
    workedMinutes: sumBy(entries, (entry) => entry.workedMinutes),
    manDays: sumManDays(entries.map((entry) => entry.manDays ?? 0)),
    grossWon: sumGrossPay(entries),
    unpaidWon: sumGrossPay(entries.filter((entry) => !entry.isPaid)),
  };
}

export function sumGrossPay(entries: readonly EntryPay[]): number {
  return sumBy(entries, (entry) => entry.payWon);
}

/**
 * Sums the estimates of `entries`. Entries with the same date, site and deduction type are one
 * payment, because the daily exemption applies once. Returns null if any date has no rates.
 */
export function estimateTotalNetPay(entries: readonly EntryPay[]): NetPayEstimate | null {
  const payments = groupBy(
    entries,
    (entry) => `${entry.date} ${entry.deductionType} ${getSiteKey(entry.site)}`,
  );
  const estimates = Array.from(payments.values(), (paymentEntries) => {
    const [{ date, deductionType }] = paymentEntries;
    return estimateNetPay({ grossWon: sumGrossPay(paymentEntries), date, deductionType });
  });
  if (!estimates.every((estimate) => estimate !== null)) {
    return null;
  }
  return {
    incomeTaxWon: sumBy(estimates, (estimate) => estimate.incomeTaxWon),
    localTaxWon: sumBy(estimates, (estimate) => estimate.localTaxWon),
    employmentInsuranceWon: sumBy(estimates, (estimate) => estimate.employmentInsuranceWon),
    netWon: sumBy(estimates, (estimate) => estimate.netWon),
  };
}
