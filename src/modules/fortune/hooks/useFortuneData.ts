import { useEffect, useState } from 'react';

import { findBirthDateError } from '../services/birthDate';
import type { BirthInput } from '../services/computeBirthChart';
import { eraseFortuneData, storedConsent, storedProfile } from '../services/fortuneStorage';

type FortuneState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'ready'; consentAt: string | null; profile: BirthInput | null };

/** Each action rejects if its storage write fails. */
interface FortuneData {
  state: FortuneState;
  reload: () => Promise<void>;
  giveConsent: () => Promise<void>;
  withdrawConsent: () => Promise<void>;
  saveProfile: (profile: BirthInput) => Promise<void>;
  deleteProfile: () => Promise<void>;
}

async function readState(): Promise<FortuneState> {
  try {
    const [consent, profile] = await Promise.all([storedConsent.read(), storedProfile.read()]);
    if (profile && findBirthDateError(profile)) return { status: 'unreadable' };
    return { status: 'ready', consentAt: consent?.consentAt ?? null, profile };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Holds birth data in component state, so that it is in memory only while the screen is open. */
export function useFortuneData(): FortuneData {
  const [state, setState] = useState<FortuneState>({ status: 'loading' });
  const reload = () => readState().then(setState);

  useEffect(() => {
    void readState().then(setState);
  }, []);

  return {
    state,
    reload,
    giveConsent: () => storedConsent.write({ consentAt: new Date().toISOString() }).then(reload),
    withdrawConsent: () => eraseFortuneData().finally(reload),
    saveProfile: (profile) => storedProfile.write(profile).then(reload),
    deleteProfile: () => storedProfile.remove().then(reload),
  };
}
