import { computeTotals, estimateTotalNetPay } from '../services/totals';
import { buildEntry } from './buildEntry';

describe('computeTotals', () => {
  it('sums days, minutes and gross pay', () => {
    const totals = computeTotals([
      buildEntry({ date: '2027-04-05', workedMinutes: 480, payWon: 120_000 }),
      buildEntry({ date: '2027-04-06', workedMinutes: 540, payWon: 135_000 }),
    ]);

    expect(totals).toMatchObject({ dayCount: 2, workedMinutes: 1_020, grossWon: 255_000 });
  });

  it('counts two entries on one date as one day', () => {
    expect(computeTotals([buildEntry({ site: 'A' }), buildEntry({ site: 'B' })]).dayCount).toBe(1);
  });

  it('sums man-days without floating-point error', () => {
    const entries = [0.1, 0.2, 1.375, null].map((manDays) => buildEntry({ manDays }));

    expect(computeTotals(entries).manDays).toBe(1.675);
  });

  it('excludes paid entries from the unpaid amount', () => {
    const totals = computeTotals([
      buildEntry({ payWon: 100_000, isPaid: true }),
      buildEntry({ payWon: 30_000, isPaid: false }),
    ]);

    expect(totals.unpaidWon).toBe(30_000);
  });
});

describe('estimateTotalNetPay', () => {
  const halfDay = { payWon: 100_000, deductionType: 'dailyWorker' };

  it("applies the daily exemption once to a date's total at one site", () => {
    const estimate = estimateTotalNetPay([
      buildEntry({ ...halfDay, site: '(주)동탄 1센터' }),
      buildEntry({ ...halfDay, site: '동탄1센터' }),
    ]);

    expect(estimate).toMatchObject({ incomeTaxWon: 1_350, netWon: 196_520 });
  });

  it.each([
    ['site', { site: '다른 현장' }],
    ['date', { date: '2027-04-06' }],
  ])('applies the daily exemption again for another %s', (_field, difference) => {
    const entries = [buildEntry(halfDay), buildEntry({ ...halfDay, ...difference })];

    expect(estimateTotalNetPay(entries)).toMatchObject({ incomeTaxWon: 0, netWon: 198_000 });
  });

  it('applies each deduction type to its own entries', () => {
    const entries = [buildEntry(halfDay), buildEntry({ ...halfDay, deductionType: 'none' })];

    expect(estimateTotalNetPay(entries).netWon).toBe(199_000);
  });

  it('returns null when an entry precedes the rate table', () => {
    expect(estimateTotalNetPay([buildEntry(), buildEntry({ date: '2023-12-31' })])).toBeNull();
  });
});
