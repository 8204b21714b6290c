import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { formatTimeAgo } from '@/lib/time-ago';

const UPDATE_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, UPDATE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** Returns the age of `instant` as text. A memoized row re-renders only when that text changes. */
export function useTimeAgo(instant: string): string {
  const translator = useTranslation();
  return useSyncExternalStore(subscribeToClock, () =>
    formatTimeAgo(instant, Date.now(), translator),
  );
}
