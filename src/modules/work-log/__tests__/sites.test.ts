import { getSiteKey, groupBySite } from '../services/sites';
import { buildEntry } from './buildEntry';

describe('getSiteKey', () => {
  it.each([
    '(주)예시물류 동탄 1 센터',
    '㈜예시물류 동탄１센터',
    '주식회사 예시물류 (동탄1센터)',
    '예시물류-동탄1센터.',
    '예시물류ㆍ동탄1센터',
    '예시물류\u200B동탄1센터',
  ])('matches %p to 예시물류 동탄1센터', (site) => {
    expect(getSiteKey(site)).toBe(getSiteKey('예시물류 동탄1센터'));
  });

  it.each([
    ['동탄1센터', '동탄2센터'],
    ['주안 현장', '안 현장'],
    ['?', '-'],
  ])('keeps %p apart from %p', (site, otherSite) => {
    expect(getSiteKey(site)).not.toBe(getSiteKey(otherSite));
  });
});

describe('groupBySite', () => {
  it('merges spellings under the newest one', () => {
    const groups = groupBySite([
      buildEntry({ site: 'ＡＢＣ 물류', date: '2027-04-01' }),
      buildEntry({ site: 'abc물류', date: '2027-04-02' }),
    ]);

    expect(groups.map(({ site, entries }) => [site, entries.length])).toEqual([['abc물류', 2]]);
  });

  it('lists the most recently worked site first', () => {
    const groups = groupBySite([
      buildEntry({ site: '동탄1센터', date: '2027-04-01' }),
      buildEntry({ site: '동탄2센터', date: '2027-04-02' }),
    ]);

    expect(groups.map(({ site }) => site)).toEqual(['동탄2센터', '동탄1센터']);
  });
});
