import { countCodePoints } from '../text';

test.each([
  ['surrounding spaces', '  현장  ', 2],
  ['decomposed Hangul', '현장'.normalize('NFD'), 2],
  ['an astral character', '👷', 1],
])('counts text with %s as the server does', (_description, text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});
