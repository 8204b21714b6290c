import { endOfDay } from 'date-fns/endOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getKoreaDate, toKoreaTime } from './korea-time';

/** Calls `onChange` at each Korean midnight, and on resume because timers pause in the background. */
function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    const now = Date.now();
    const nextMidnight = endOfDay(toKoreaTime(now)).getTime() + 1;
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, nextMidnight - now);
    onChange();
  }

  notifyAndReschedule();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the current Korean calendar date as `YYYY-MM-DD`, and re-renders when it changes. */
export function useKoreaDate(): string {
  return useSyncExternalStore(subscribeToDateChange, () => getKoreaDate(Date.now()));
}
