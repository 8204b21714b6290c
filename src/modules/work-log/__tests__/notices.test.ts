import { findMinimumWageShortfall, findSocialInsuranceThresholds } from '../services/notices';
import { buildEntry } from './buildEntry';

function buildDays(days, site = '동탄 현장') {
  return days.map((day) => buildEntry({ site, date: `2027-04-${String(day).padStart(2, '0')}` }));
}

describe('findMinimumWageShortfall', () => {
  it('reports pay one won below the minimum for the hours', () => {
    expect(findMinimumWageShortfall(buildEntry({ payWon: 85_599 }))).toMatchObject({
      hourlyWon: 10_699,
      rates: { year: 2027, minimumHourlyWageWon: 10_700 },
    });
  });

  it.each([
    ['exactly the minimum wage', { payWon: 85_600 }],
    ["the minimum wage of the entry's own year", { payWon: 82_560, date: '2026-12-31' }],
    ['pay that is not known yet', { payWon: 0 }],
    ['a date before the rate table', { payWon: 1_000, date: '2023-12-31' }],
  ])('reports nothing for %s', (_description, overrides) => {
    expect(findMinimumWageShortfall(buildEntry(overrides))).toBeNull();
  });
});

describe('findSocialInsuranceThresholds', () => {
  it('reports the eighth distinct date at one site', () => {
    const thresholds = findSocialInsuranceThresholds(buildDays([20, 1, 2, 3, 5, 6, 7, 8, 12]));

    expect(thresholds).toEqual([{ site: '동탄 현장', date: '2027-04-12' }]);
  });

  it('counts two entries on one date once', () => {
    expect(findSocialInsuranceThresholds(buildDays([1, 2, 3, 4, 5, 6, 7, 7]))).toEqual([]);
  });

  it('counts each site separately', () => {
    const entries = [...buildDays([1, 2, 3, 4, 5, 6, 7]), ...buildDays([8], '평택 현장')];

    expect(findSocialInsuranceThresholds(entries)).toEqual([]);
  });
});
