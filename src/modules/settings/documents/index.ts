import { privacyPolicy as englishPrivacyPolicy } from './en/privacyPolicy';
import { takedownProcedure as englishTakedownProcedure, terms as englishTerms } from './en/terms';
import { privacyPolicy as koreanPrivacyPolicy } from './ko/privacyPolicy';
import { takedownProcedure as koreanTakedownProcedure, terms as koreanTerms } from './ko/terms';

export const EFFECTIVE_DATE = '2027-01-08';

export const LEGAL_DOCUMENTS = {
  terms: { en: englishTerms, ko: koreanTerms },
  privacy: { en: englishPrivacyPolicy, ko: koreanPrivacyPolicy },
};

export const TAKEDOWN_PROCEDURE = { en: englishTakedownProcedure, ko: koreanTakedownProcedure };
