import { createTranslator } from '../createTranslator';
import { en } from '../translations/en';
import { ko } from '../translations/ko';

function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree) {
  const messages = listMessages(tree).filter(([key]) => !key.endsWith('.one'));
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]));
}

test('Korean and English have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('each error code is translated in one namespace', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.apiErrors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('a value that looks like a placeholder stays text', () => {
  const { t } = createTranslator('en');

  expect(t('common.savedAt', { time: '%{time} $&' })).toBe('Saved at %{time} $&');
});

test('an API error is described by its code', () => {
  const { describeError } = createTranslator('en');

  expect(describeError({ code: 'contact_details_detected' })).toBe('Remove contact details.');
});

test('an unknown error code gets the general message', () => {
  const { describeError } = createTranslator('ko');

  expect(describeError({ code: 'added_by_a_newer_server' })).toBe(ko.common.unknownError);
});
