import { createTranslator } from '@/lib/i18n';

import { createFakeJob, FAKE_REGIONS } from '../../../../dev/fake-api/jobs';
import { formatJobLocation, formatJobPay, getQualifiedPayText } from '../services/formatJob';

const formatInBothLanguages = (format, overrides) =>
  ['ko', 'en'].map((language) =>
    format(createFakeJob('id', overrides), createTranslator(language)),
  );

test.each([
  [{ payMinWon: 150_000 }, ['일당 15만원', '150,000 won/day']],
  [{ payMinWon: 150_000, payMaxWon: 150_000 }, ['일당 15만원', '150,000 won/day']],
  [
    { payPeriod: 'hour', payMinWon: 10_700, payMaxWon: 12_000 },
    ['시급 10,700~12,000원', '10,700–12,000 won/hour'],
  ],
  [
    { payMinWon: 150_000, payMaxWon: 165_000 },
    ['일당 150,000~165,000원', '150,000–165,000 won/day'],
  ],
  [{ payText: '일급 협의', payMinWon: null }, ['일급 협의', '일급 협의']],
  [{ payText: '', payPeriod: null, payMinWon: null }, ['급여 정보 없음', 'Pay not stated']],
])('formats the pay of %j', (overrides, expectedTexts) => {
  expect(formatInBothLanguages(formatJobPay, overrides)).toEqual(expectedTexts);
});

test.each([
  ['no region', { regions: [] }, ['지역 정보 없음', 'Region not stated']],
  ['several regions', { regions: FAKE_REGIONS }, ['서울 외 4곳', 'Seoul +4']],
  ['a distance', { distanceKm: 0.2 }, ['경기 수원시 · 약 1km', 'Suwon-si, Gyeonggi · about 1 km']],
])('formats a location with %s', (_name, overrides, expectedTexts) => {
  expect(formatInBothLanguages(formatJobLocation, overrides)).toEqual(expectedTexts);
});

test.each([
  ['일급 130000원', null],
  ['월급 240만원 ~ 270만원', null],
  ['일급 130,000원 이상, 협의 가능', '일급 130,000원 이상, 협의 가능'],
])('the qualified pay text of %s is %s', (payText, expectedText) => {
  expect(getQualifiedPayText(createFakeJob('id', { payText }))).toBe(expectedText);
});
