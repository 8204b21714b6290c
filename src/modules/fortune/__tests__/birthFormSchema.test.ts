import * as fc from 'fast-check';

import { createTranslator } from '@/lib/i18n';

import { createBirthFormSchema, createBirthFormValues } from '../services/birthFormSchema';
import { computeBirthChart } from '../services/computeBirthChart';
import { buildProfile } from './builders';

const schema = createBirthFormSchema(createTranslator('en').t, '2027-01-08');

function parseForm(overrides) {
  return schema.safeParse({ ...createBirthFormValues(buildProfile()), ...overrides });
}

function getErrors(overrides) {
  const issues = parseForm(overrides).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  buildProfile(),
  buildProfile({ birthTime: null, gender: 'female' }),
  buildProfile({ calendar: 'lunar', birthDate: '2023-02-30' }),
  buildProfile({ calendar: 'lunar', birthDate: '2023-02-29', isLeapMonth: true }),
])('the profile %j survives a round trip through the form', (profile) => {
  expect(schema.parse(createBirthFormValues(profile))).toEqual(profile);
});

test.each([
  '19850305',
  ' 1985-03-05 ',
  '1985. 3. 5.',
  '1985/3/5',
  '1985 03 05',
  '1985년 3월 5일',
  '１９８５０３０５',
  '\uFEFF19850305',
])('the date %j is read as 1985-03-05', (birthDate) => {
  expect(parseForm({ birthDate }).data.birthDate).toBe('1985-03-05');
});

test.each(['0905', '905', '9:05', ' 09 05 ', '9시 5분', '０９：０５'])(
  'the time %j is read as 09:05',
  (birthTime) => {
    expect(parseForm({ birthTime }).data.birthTime).toBe('09:05');
  },
);

test.each([
  [{ birthDate: '850315' }, 'Enter 8 digits, such as 19850315.'],
  [{ birthDate: '18991231' }, 'Enter a year from 1900 to this year.'],
  [{ birthDate: '99990101', calendar: 'lunar' }, 'Enter a year from 1900 to this year.'],
  [{ birthDate: '19851301' }, 'There is no month 13. Enter 01 to 12.'],
  [{ birthDate: '19850229' }, 'Solar month 2 of 1985 has days 1 to 28.'],
  [{ birthDate: '19850300' }, 'Solar month 3 of 1985 has days 1 to 31.'],
  [{ birthDate: '20250530', calendar: 'lunar' }, 'Lunar month 5 of 2025 has days 1 to 29.'],
  [
    { birthDate: '20230301', calendar: 'lunar', isLeapMonth: true },
    '2023 has no leap month 3. Check the leap month switch.',
  ],
  [{ birthDate: '20270109' }, 'This date is in the future.'],
  [{ birthDate: '20261220', calendar: 'lunar' }, 'This date is in the future.'],
])('%j is refused with its cause', (overrides, expected) => {
  expect(getErrors(overrides)).toEqual({ birthDate: expected });
});

test.each([
  ['9시', '09:00'],
  ['9시 반', '09:30'],
  ['오후 2시 30분', '14:30'],
  ['2:30 PM', '14:30'],
  ['오전 12:10', '00:10'],
  ['오후 12시', '12:00'],
])('the time %j is read as %s', (birthTime, expected) => {
  expect(parseForm({ birthTime }).data.birthTime).toBe(expected);
});

test.each(['', '9', '2400', '1260', '오전 14:30', '밤 11시'])(
  'the time %j is refused',
  (birthTime) => {
    expect(Object.keys(getErrors({ birthTime }))).toEqual(['birthTime']);
  },
);

test('an empty form reports every missing field at once', () => {
  expect(Object.keys(getErrors(createBirthFormValues(null)))).toEqual([
    'birthDate',
    'birthTime',
    'gender',
  ]);
});

test('values of hidden fields are discarded', () => {
  const { data } = parseForm({ calendar: 'solar', isLeapMonth: true, isTimeUnknown: true });

  expect(data).toMatchObject({ isLeapMonth: false, birthTime: null });
});

test('every accepted date and time has a chart', () => {
  const generateDigits = (min, max) =>
    fc.integer({ min, max }).map((value) => String(value).padStart(2, '0'));
  const formValues = fc.record({
    birthDate: fc
      .tuple(generateDigits(1890, 2110), generateDigits(0, 13), generateDigits(0, 32))
      .map((parts) => parts.join('')),
    birthTime: fc
      .tuple(generateDigits(0, 24), generateDigits(0, 60))
      .map((parts) => parts.join('')),
    calendar: fc.constantFrom('solar', 'lunar'),
    isLeapMonth: fc.boolean(),
    isTimeUnknown: fc.boolean(),
  });

  fc.assert(
    fc.property(formValues, (values) => {
      const { success, data } = parseForm(values);
      fc.pre(success);
      expect(computeBirthChart(data).luckPeriods).toHaveLength(10);
    }),
  );
});
