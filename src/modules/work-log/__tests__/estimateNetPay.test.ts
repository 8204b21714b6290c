import * as fc from 'fast-check';

import {
  DEDUCTION_TYPES,
  estimateNetPay,
  getBusinessIncomePercent,
} from '../services/estimateNetPay';
import { getPayRates, isPastLatestRates } from '../services/payRates';

describe('estimateNetPay', () => {
  it.each([
    ['2026-06-01', 'dailyWorker', 187_000, 0, 0, 1_680, 185_320],
    ['2026-06-01', 'dailyWorker', 200_000, 1_350, 130, 1_800, 196_720],
    ['2027-06-01', 'dailyWorker', 112_350, 0, 0, 1_120, 111_230],
    ['2027-06-01', 'dailyWorker', 200_000, 1_350, 130, 2_000, 196_520],
    ['2026-12-31', 'businessIncome', 150_000, 4_500, 450, 0, 145_050],
    ['2027-01-01', 'businessIncome', 150_000, 3_000, 300, 0, 146_700],
    ['2027-06-01', 'none', 200_000, 0, 0, 0, 200_000],
  ])(
    'computes the deductions on %s for %s pay of %d won',
    (date, deductionType, grossWon, incomeTaxWon, localTaxWon, employmentInsuranceWon, netWon) => {
      expect(estimateNetPay({ grossWon, date, deductionType })).toEqual({
        incomeTaxWon,
        localTaxWon,
        employmentInsuranceWon,
        netWon,
      });
    },
  );

  it.each([
    [187_037, 0],
    [187_038, 1_000],
  ])('waives daily-worker tax below 1,000 won: %d won owes %d', (grossWon, incomeTaxWon) => {
    const estimate = estimateNetPay({ grossWon, date: '2027-01-08', deductionType: 'dailyWorker' });

    expect(estimate.incomeTaxWon).toBe(incomeTaxWon);
  });

  it('does not waive business-income tax below 1,000 won', () => {
    const payment = { grossWon: 30_000, date: '2026-01-08', deductionType: 'businessIncome' };

    expect(estimateNetPay(payment)).toMatchObject({ incomeTaxWon: 900, localTaxWon: 90 });
  });

  it('returns null before 2024', () => {
    const payment = { grossWon: 200_000, date: '2023-12-31', deductionType: 'dailyWorker' };

    expect(estimateNetPay(payment)).toBeNull();
  });

  it('splits any gross pay into a net pay and multiples of 10 won', () => {
    const payments = fc.record({
      grossWon: fc.nat(2_000_000),
      date: fc.constantFrom('2024-01-01', '2026-07-01', '2027-01-01'),
      deductionType: fc.constantFrom(...DEDUCTION_TYPES),
    });

    fc.assert(
      fc.property(payments, (payment) => {
        const { netWon, ...deductions } = estimateNetPay(payment);
        const amounts = Object.values(deductions);
        expect(amounts.map((amount) => amount % 10)).toEqual([0, 0, 0]);
        expect(amounts.reduce((sum, amount) => sum + amount, netWon)).toBe(payment.grossWon);
      }),
    );
  });
});

describe('getPayRates', () => {
  it.each([
    ['2024-01-01', 9_860],
    ['2025-12-31', 10_030],
    ['2026-06-15', 10_320],
    ['2027-01-01', 10_700],
  ])('gives the minimum wage on %s as %d won', (date, minimumHourlyWageWon) => {
    expect(getPayRates(date)).toMatchObject({ minimumHourlyWageWon });
  });

  it('names the last year of the table for a later date', () => {
    expect(getPayRates('2030-03-01').year).toBe(2027);
  });

  it.each([
    ['2027-12-31', false],
    ['2028-01-01', true],
  ])('reports whether %s is past the table: %s', (date, expected) => {
    expect(isPastLatestRates(date)).toBe(expected);
  });

  it.each([
    ['2026-12-31', 3.3],
    ['2027-01-01', 2.2],
  ])('gives the business-income deduction on %s as %d percent', (date, percent) => {
    expect(getBusinessIncomePercent(getPayRates(date))).toBe(percent);
  });
});
