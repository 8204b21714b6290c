import { getPayRates, type PayRates } from './payRates';

export const DEDUCTION_TYPES = ['none', 'dailyWorker', 'businessIncome'] as const;
export type DeductionType = (typeof DEDUCTION_TYPES)[number];

export interface Payment {
  grossWon: number;
  /** YYYY-MM-DD. */
  date: string;
  deductionType: DeductionType;
}

export interface NetPayEstimate {
  incomeTaxWon: number;
  localTaxWon: number;
  employmentInsuranceWon: number;
  netWon: number;
}

/** Estimates the deductions from one payment. Returns null when `date` precedes the rate table. */
export function estimateNetPay(payment: Payment): NetPayEstimate | null {
  const rates = getPayRates(payment.date);
  if (rates === null) {
    return null;
  }
  const incomeTaxWon = computeIncomeTax(payment, rates);
  const localTaxWon = computeDeduction(incomeTaxWon, rates.localTaxBasisPoints);
  const employmentInsuranceWon =
    payment.deductionType === 'dailyWorker'
      ? computeDeduction(payment.grossWon, rates.employmentInsuranceBasisPoints)
      : 0;
  const netWon = payment.grossWon - incomeTaxWon - localTaxWon - employmentInsuranceWon;
  return { incomeTaxWon, localTaxWon, employmentInsuranceWon, netWon };
}

function computeIncomeTax({ grossWon, deductionType }: Payment, rates: PayRates): number {
  switch (deductionType) {
    case 'none':
      return 0;
    case 'businessIncome':
      return computeDeduction(grossWon, rates.businessIncomeTaxBasisPoints);
    case 'dailyWorker': {
      const taxableWon = Math.max(0, grossWon - rates.dailyWorkerExemptionWon);
      const taxWon = computeDeduction(taxableWon, rates.dailyWorkerTaxBasisPoints);
      return taxWon < rates.dailyWorkerMinimumTaxWon ? 0 : taxWon;
    }
  }
}

/**
 * Returns `basisPoints` of `baseWon`, truncated to a multiple of 10 won. The product is an exact
 * integer; a fractional rate would truncate 200,000 × 0.009 to 1,790.
 */
function computeDeduction(baseWon: number, basisPoints: number): number {
  return Math.floor((baseWon * basisPoints) / 100_000) * 10;
}

/** Returns business-income tax plus its local tax as a percentage, such as 3.3. */
export function getBusinessIncomePercent(rates: PayRates): number {
  return (rates.businessIncomeTaxBasisPoints * (10_000 + rates.localTaxBasisPoints)) / 1_000_000;
}
