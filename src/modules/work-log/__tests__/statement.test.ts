import { createTranslator } from '@/lib/i18n';

import { buildCsvStatement, buildTextStatement } from '../services/statement';
import { buildEntry } from './buildEntry';

const korean = createTranslator('ko');

const nightShift = buildEntry({
  date: '2027-01-31',
  site: '평택 현장',
  shift: { startTime: '19:00', endTime: '04:00', breakMinutes: 60 },
  manDays: 1.375,
  dayRateWon: 160_000,
  payWon: 220_000,
  deductionType: 'dailyWorker',
  memo: '반장 조심',
});

function buildCsv(overrides) {
  return buildCsvStatement([buildEntry(overrides)], korean.t);
}

describe('buildTextStatement', () => {
  it('lists the totals and the entries in date order, without memos', () => {
    const paidDay = buildEntry({ date: '2027-01-04', workedMinutes: 510, isPaid: true });

    expect(buildTextStatement('2027-01', [nightShift, paidDay], korean).split('\n')).toEqual([
      '2027년 1월 근무 내역',
      '2일 · 16시간 30분 · 1.375공수',
      '세전 수입: 340,000원',
      '못 받은 돈: 220,000원',
      '',
      '1월 4일 (월) · 예시물류 동탄1센터',
      '8시간 30분',
      '120,000원 · 받음',
      '',
      '1월 31일 (일) · 평택 현장',
      '19:00~다음 날 04:00 · 8시간 · 1.375공수',
      '220,000원 · 아직 못 받음',
    ]);
  });
});

describe('buildCsvStatement', () => {
  it('writes a byte order mark, CRLF line ends and unformatted numbers', () => {
    expect(buildCsvStatement([nightShift], korean.t)).toBe(
      '\uFEFF"날짜","현장","출근","퇴근","휴게(분)","근무(분)","공수","단가(원)","세전 일당(원)","공제","수령 여부","메모"\r\n' +
        '"2027-01-31","평택 현장","19:00","04:00",60,480,1.375,160000,220000,"일용직","아직 못 받음","반장 조심"\r\n',
    );
  });

  it.each([
    '=1+1',
    '+2만',
    '-식대',
    '@반장',
    ' =1+1',
    '＝1+1',
    '3-1',
    '007',
    '110123456789',
    '1.50',
    '3E1',
  ])('keeps the memo %p as text', (memo) => {
    expect(buildCsv({ memo })).toContain(`,"'${memo}"\r\n`);
  });

  it('keeps a site name that begins with = as text', () => {
    expect(buildCsv({ site: '=A1' })).toContain(`,"'=A1",`);
  });

  it('keeps quotes, commas and line breaks in one cell', () => {
    expect(buildCsv({ memo: '"잔업",\n2시간' })).toContain(',"""잔업"",\n2시간"\r\n');
  });
});
