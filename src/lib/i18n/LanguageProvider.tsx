import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';

import { createTranslator, type Translator } from './createTranslator';
import { type LanguagePreference, resolveLanguage, storedLanguagePreference } from './language';

interface LanguageSetting {
  preference: LanguagePreference;
  /** Applies `preference` at once, and rejects if it could not be stored. */
  setPreference(preference: LanguagePreference): Promise<void>;
}

interface LanguageProviderProps {
  initialPreference: LanguagePreference;
  children: ReactNode;
}

const LanguageContext = createContext<(Translator & LanguageSetting) | null>(null);

export function LanguageProvider({
  initialPreference,
  children,
}: LanguageProviderProps): ReactNode {
  const [preference, setPreference] = useState(initialPreference);
  const value = useMemo(
    () => ({
      ...createTranslator(resolveLanguage(preference)),
      preference,
      setPreference(nextPreference: LanguagePreference) {
        setPreference(nextPreference);
        return storedLanguagePreference.write(nextPreference);
      },
    }),
    [preference],
  );
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

function useLanguageContext(): Translator & LanguageSetting {
  const value = useContext(LanguageContext);
  if (!value) throw new Error('LanguageProvider is missing above this component');
  return value;
}

export const useTranslation: () => Translator = useLanguageContext;
export const useLanguagePreference: () => LanguageSetting = useLanguageContext;
