import { checkAge, parseBirthYear } from '../services/ageGate';

test.each([
  [{ birthYear: 2014 }, 'blocked'],
  [{ birthYear: 2014, hasBirthdayPassed: true }, 'blocked'],
  [{ birthYear: 2013 }, 'dependsOnBirthday'],
  [{ birthYear: 2013, hasBirthdayPassed: false }, 'blocked'],
  [{ birthYear: 2013, hasBirthdayPassed: true }, 'allowed'],
  [{ birthYear: 2012 }, 'allowed'],
])('in 2027, %j is %s', (declaration, expected) => {
  expect(checkAge(declaration, 2027)).toBe(expected);
});

test.each(['1985', ' 1985 ', '１９８５', '1985년', '1985 년생'])('%j is the year 1985', (text) => {
  expect(parseBirthYear(text, 2027)).toBe(1985);
});

test.each(['', '85', '850101', '1899', '2028'])('%j is not a birth year in 2027', (text) => {
  expect(parseBirthYear(text, 2027)).toBeNull();
});
