import { I18n } from 'i18n-js';

import type { Language } from './language';
import { en } from './translations/en';
import { ko } from './translations/ko';

type Message = string | { one: string; other: string };

/** The dotted paths of all messages in `Tree`, such as `common.retry`. */
type MessagePath<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends Message
    ? `${Key}`
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = MessagePath<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  language: Language;
  t: Translate;
  /** Returns the message for the `code` of an API error, or a general one for any other error. */
  describeError(error: unknown): string;
}

const TRANSLATIONS = { en, ko };

/** Merges the `apiErrors` groups, in which each namespace translates its own error codes. */
function collectErrorMessages(language: Language): Map<unknown, string> {
  return new Map(
    Object.values(TRANSLATIONS[language]).flatMap((namespace) =>
      'apiErrors' in namespace ? Object.entries(namespace.apiErrors as Record<string, string>) : [],
    ),
  );
}

export function createTranslator(language: Language): Translator {
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  // One pass, so that a placeholder inside a member's text is not substituted.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
  const t: Translate = (key, values) => i18n.t(key, values);
  const errorMessages = collectErrorMessages(language);

  return {
    language,
    t,
    describeError(error) {
      const code = typeof error === 'object' && error && 'code' in error ? error.code : undefined;
      return errorMessages.get(code) ?? t('common.unknownError');
    },
  };
}
