import { formatWon, parseWon } from '../money';

test.each([
  ['150000', 150_000],
  ['150,000', 150_000],
  [' 150 000 원 ', 150_000],
  ['１５０，０００', 150_000],
  ['₩150,000', 150_000],
  ['150000 Won', 150_000],
  ['15만', 150_000],
  ['15 만원', 150_000],
  ['15.5만', 155_000],
  ['11.235만', 112_350],
  ['15만 5천원', 155_000],
  ['15만 5,500', 155_500],
  ['5천5백', 5_500],
  ['0', 0],
])('parses %j as %d won', (text, expected) => {
  expect(parseWon(text)).toBe(expected);
});

test.each(['', '원', '만', '-5000', '1e5', '150.000', '15,00', '15 16', '15만5', '15만 50000'])(
  'refuses %j',
  (text) => {
    expect(parseWon(text)).toBeNull();
  },
);

test.each([
  ['ko', '1,255,000원'],
  ['en', '1,255,000 won'],
])('formats won in %s', (language, expected) => {
  expect(formatWon(1_255_000, language)).toBe(expected);
});
