import * as fc from 'fast-check';

import { createTranslator } from '@/lib/i18n';

import { createEntryFormSchema } from '../services/entryFormSchema';
import {
  applyLastEntry,
  createEmptyFormValues,
  createFormValues,
} from '../services/entryFormValues';
import { buildEntry } from './buildEntry';
import { entryArbitrary } from './entryArbitrary';

const schema = createEntryFormSchema(createTranslator('en'));

function parseForm(overrides) {
  const values = { ...createEmptyFormValues('2027-01-31'), site: '현장', hours: '8', pay: '1' };
  return schema.safeParse({ ...values, ...overrides });
}

function listInvalidFields(overrides) {
  return parseForm(overrides).error.issues.map((issue) => issue.path[0]);
}

function buildShift(startTime, endTime, breakMinutes = '') {
  return { timeMode: 'shift', startTime, endTime, breakMinutes };
}

describe('entry form schema', () => {
  it('assigns an overnight shift to its start date', () => {
    expect(parseForm(buildShift('19:00', '04:00', '60')).data).toMatchObject({
      date: '2027-01-31',
      workedMinutes: 480,
    });
  });

  it('treats a blank break as no break', () => {
    expect(parseForm(buildShift('09:00', '09:30')).data.workedMinutes).toBe(30);
  });

  it.each(['150,000', '150000원', '150,000원', '15만', '\uFEFF15만 원\r\n', ' １５００００ '])(
    'parses the pay %p',
    (pay) => {
      expect(parseForm({ pay }).data.payWon).toBe(150_000);
    },
  );

  it('parses a pay with two units', () => {
    expect(parseForm({ pay: '15만5천' }).data.payWon).toBe(155_000);
  });

  it.each([
    [{ hours: '0.5' }],
    [{ hours: '24' }],
    [{ pay: '0' }],
    [{ pay: '2,000,000' }],
    [{ memo: '👷'.repeat(300) }],
    [{ payMode: 'manDays', manDays: '1.375', dayRate: '' }],
  ])('accepts %j', (overrides) => {
    expect(parseForm(overrides).success).toBe(true);
  });

  it.each([
    ['a break longer than the shift', buildShift('09:00', '09:30', '60'), 'breakMinutes'],
    ['a break that is not a number', buildShift('09:00', '18:00', '점심'), 'breakMinutes'],
    ['a shift under 30 minutes', buildShift('09:00', '09:29'), 'endTime'],
    ['equal start and end', buildShift('09:00', '09:00'), 'endTime'],
    ['fewer than 0.5 hours', { hours: '0.4' }, 'hours'],
    ['more than 24 hours', { hours: '24.5' }, 'hours'],
    ['pay above 2,000,000', { pay: '2,000,001' }, 'pay'],
    ['the ambiguous pay 15만5', { pay: '15만5' }, 'pay'],
    ['negative pay', { pay: '-1' }, 'pay'],
    ['a memo of 301 characters', { memo: '가'.repeat(301) }, 'memo'],
    ['zero man-days', { payMode: 'manDays', manDays: '0' }, 'manDays'],
    ['man-days with five decimals', { payMode: 'manDays', manDays: '1.00001' }, 'manDays'],
    ['a date before 2000', { date: '1999-12-31' }, 'date'],
  ])('refuses %s', (_description, overrides, field) => {
    expect(listInvalidFields(overrides)).toEqual([field]);
  });

  it('reports every blank required field at once', () => {
    expect(listInvalidFields({ site: ' ', hours: '', pay: '' })).toEqual(['site', 'hours', 'pay']);
  });

  it('ignores the fields of an unselected mode', () => {
    expect(parseForm({ breakMinutes: 'x', manDays: 'x', dayRate: 'x' }).data).toMatchObject({
      shift: null,
      manDays: null,
      dayRateWon: null,
    });
  });

  it('returns any entry unchanged when it is opened and saved', () => {
    fc.assert(
      fc.property(entryArbitrary, (entry) => {
        expect({ id: entry.id, ...schema.parse(createFormValues(entry)) }).toEqual(entry);
      }),
    );
  });
});

describe('applyLastEntry', () => {
  it("keeps the form's date, paid status and memo", () => {
    const lastEntry = buildEntry({ date: '2027-01-07', isPaid: true, memo: '어제 메모' });

    expect(applyLastEntry(createEmptyFormValues('2027-01-08'), lastEntry)).toMatchObject({
      site: lastEntry.site,
      date: '2027-01-08',
      isPaid: false,
      memo: '',
    });
  });
});
