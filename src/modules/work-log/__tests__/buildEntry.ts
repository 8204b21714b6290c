import type { WorkEntry } from '../services/workEntry';

let nextId = 1;

export function buildEntry(overrides: Partial<WorkEntry> = {}): WorkEntry {
  return {
    id: `entry-${nextId++}`,
    date: '2027-04-05',
    site: '예시물류 동탄1센터',
    workedMinutes: 480,
    shift: null,
    manDays: null,
    dayRateWon: null,
    payWon: 120_000,
    deductionType: 'none',
    isPaid: false,
    memo: '',
    ...overrides,
  };
}
