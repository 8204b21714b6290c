export { createTranslator } from './createTranslator';
export type { Translate, TranslationKey, Translator } from './createTranslator';
export { readLanguagePreference, resolveLanguage } from './language';
export type { Language, LanguagePreference } from './language';
export { LanguageProvider, useLanguagePreference, useTranslation } from './LanguageProvider';
