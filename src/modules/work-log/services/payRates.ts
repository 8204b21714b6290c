/** Statutory figures for one calendar year. Percentages are in basis points (1% = 100). */
export interface PayRates {
  year: number;
  minimumHourlyWageWon: number;
  businessIncomeTaxBasisPoints: number;
  employmentInsuranceBasisPoints: number;
  dailyWorkerExemptionWon: number;
  dailyWorkerTaxBasisPoints: number;
  /** A smaller daily-worker tax is waived. */
  dailyWorkerMinimumTaxWon: number;
  /** Applies to the income tax, not to the pay. */
  localTaxBasisPoints: number;
}

const RATES_SINCE_2024 = {
  dailyWorkerExemptionWon: 150_000,
  dailyWorkerTaxBasisPoints: 270,
  dailyWorkerMinimumTaxWon: 1_000,
  localTaxBasisPoints: 1_000,
};

/** One row per year, newest first. docs/work-log.md lists the statutes. */
const PAY_RATES: readonly [PayRates, ...PayRates[]] = [
  {
    ...RATES_SINCE_2024,
    year: 2027,
    minimumHourlyWageWon: 10_700,
    businessIncomeTaxBasisPoints: 200,
    employmentInsuranceBasisPoints: 100,
  },
  {
    ...RATES_SINCE_2024,
    year: 2026,
    minimumHourlyWageWon: 10_320,
    businessIncomeTaxBasisPoints: 300,
    employmentInsuranceBasisPoints: 90,
  },
  {
    ...RATES_SINCE_2024,
    year: 2025,
    minimumHourlyWageWon: 10_030,
    businessIncomeTaxBasisPoints: 300,
    employmentInsuranceBasisPoints: 90,
  },
  {
    ...RATES_SINCE_2024,
    year: 2024,
    minimumHourlyWageWon: 9_860,
    businessIncomeTaxBasisPoints: 300,
    employmentInsuranceBasisPoints: 90,
  },
];

export const LATEST_PAY_RATES = PAY_RATES[0];
export const FIRST_RATES_YEAR = Math.min(...PAY_RATES.map((rates) => rates.year));

/**
 * Returns the rates for `date` (YYYY-MM-DD or YYYY-MM): the last row for a later year, and null
 * before the first row.
 */
export function getPayRates(date: string): PayRates | null {
  return PAY_RATES.find((rates) => rates.year <= getYear(date)) ?? null;
}

/** Returns whether `date` (YYYY-MM-DD or YYYY-MM) is past the last year of the table. */
export function isPastLatestRates(date: string): boolean {
  return getYear(date) > LATEST_PAY_RATES.year;
}

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}
