import { useEffect, useState } from 'react';

import { type LanguagePreference, readLanguagePreference } from '@/lib/i18n';
import type { PlatformServices } from '@/platform';
import { type AppStore, createStore, startStore } from '@/store';

interface Startup {
  store: AppStore;
  languagePreference: LanguagePreference;
}

/** Returns null, which keeps the splash screen visible, until the stored state is loaded. */
export function useStartup(services: PlatformServices): Startup | null {
  const [startup, setStartup] = useState<Startup | null>(null);

  useEffect(() => {
    const store = createStore(services);
    const storeStart = store.dispatch(startStore());
    void Promise.all([readLanguagePreference(), storeStart]).then(([languagePreference]) =>
      setStartup({ store, languagePreference }),
    );
    return () => void storeStart.then((stopStore) => stopStore());
  }, [services]);

  return startup;
}
