import { createTranslator } from '@/lib/i18n';

import {
  createPrizeSchema,
  createResultSchema,
  createVoucherSchema,
} from '../services/operatorSchemas';

const { t } = createTranslator('en');

function listInvalidFields(schema, values) {
  return schema.safeParse(values).error.issues.map((issue) => issue.path[0]);
}

describe('lottery result', () => {
  const schema = createResultSchema(t);

  test.each([
    '3 6 15 25 35 42',
    '3,6,15,25,35,42',
    ' 03, 06, 15, 25, 35, 42 ',
    '３　６　１５　２５　３５　４２',
  ])('reads "%s"', (winningNumbers) => {
    expect(schema.parse({ winningNumbers, bonus: '21' })).toEqual({
      winningNumbers: [3, 6, 15, 25, 35, 42],
      bonus: 21,
    });
  });

  test.each([
    '',
    '1 2 3 4 5',
    '1 2 3 4 5 6 7',
    '1 2 3 4 5 5',
    '0 1 2 3 4 5',
    '1 2 3 4 5 46',
    '1 2 3 4 5 6x',
  ])('refuses the numbers "%s"', (winningNumbers) => {
    expect(listInvalidFields(schema, { winningNumbers, bonus: '21' })).toEqual(['winningNumbers']);
  });

  test.each(['', '6', '46', '7 8'])('refuses the bonus "%s"', (bonus) => {
    expect(listInvalidFields(schema, { winningNumbers: '1 2 3 4 5 6', bonus })).toEqual(['bonus']);
  });
});

test.each(['', '0', '101', '1.5', '-1'])('the prize count "%s" is refused', (prizeCount) => {
  expect(listInvalidFields(createPrizeSchema(t), { prize: '커피', prizeCount })).toEqual([
    'prizeCount',
  ]);
});

describe('voucher codes', () => {
  const schema = createVoucherSchema(t);

  test.each([
    ['lines', 'AB12-3456\n1234 5678 9012'],
    ['a saved file', '\ufeff"AB12-3456",\r\n\r\n"1234 5678 9012"\r\n'],
    ['a comma-separated list', 'AB12-3456, 1234 5678 9012'],
    ['full-width text', 'ＡＢ１２－３４５６\n１２３４　５６７８　９０１２'],
  ])('reads %s', (_description, codes) => {
    expect(schema.parse({ codes }).codes).toEqual(['AB12-3456', '1234 5678 9012']);
  });

  test.each([
    '쿠폰번호',
    'Voucher code',
    '123',
    'AB12-3456\t2027-03-01',
    'AB12-3456,5000',
    'AB12-3456 CD12-3456',
  ])('names the unusable line "%s"', (line) => {
    expect(schema.safeParse({ codes: `ZZ12-3456\n${line}` }).error.issues[0].message).toContain(
      line,
    );
  });

  test('refuses blank text', () => {
    expect(listInvalidFields(schema, { codes: ' \n' })).toEqual(['codes']);
  });
});
