import * as fc from 'fast-check';

import { normalizeText } from '@/lib/text';

import { DEDUCTION_TYPES } from '../services/estimateNetPay';
import { computeWorkedMinutes } from '../services/shift';
import type { WorkEntry } from '../services/workEntry';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 12 }).map(normalizeText);
const wonArbitrary = fc.nat(2_000_000);
const timeArbitrary = fc
  .nat(1_439)
  .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));

const durationArbitrary = fc.oneof(
  fc.record({ shift: fc.constant(null), workedMinutes: fc.integer({ min: 30, max: 1_440 }) }),
  fc
    .record({ startTime: timeArbitrary, endTime: timeArbitrary, breakMinutes: fc.nat(120) })
    .map((shift) => ({ shift, workedMinutes: computeWorkedMinutes(shift) }))
    .filter(({ workedMinutes }) => workedMinutes >= 30),
);

const manDaysArbitrary = fc.oneof(
  fc.constant({ manDays: null, dayRateWon: null }),
  fc.record({
    manDays: fc.integer({ min: 1, max: 50_000 }).map((scaledManDays) => scaledManDays / 10_000),
    dayRateWon: fc.option(wonArbitrary),
  }),
);

export const entryArbitrary = fc
  .tuple(
    fc.record({
      id: fc.uuid(),
      date: fc
        .date({ min: new Date('2026-11-01'), max: new Date('2027-03-31'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      site: textArbitrary.filter((site) => site !== ''),
      payWon: wonArbitrary,
      deductionType: fc.constantFrom(...DEDUCTION_TYPES),
      isPaid: fc.boolean(),
      memo: textArbitrary,
    }),
    durationArbitrary,
    manDaysArbitrary,
  )
  .map(([fields, duration, manDays]): WorkEntry => ({ ...fields, ...duration, ...manDays }));
