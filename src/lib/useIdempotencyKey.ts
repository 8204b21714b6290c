import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Returns a function that gives the `Idempotency-Key` for a form's `values`. The key repeats until
 * the values change, so a retry after a lost response creates nothing twice.
 */
export function useIdempotencyKey(): (values: object) => string {
  const lastAttemptRef = useRef<{ values: object; key: string }>(null);

  return (values) => {
    if (!lastAttemptRef.current || !shallowEqual(lastAttemptRef.current.values, values)) {
      lastAttemptRef.current = { values, key: randomUUID() };
    }
    return lastAttemptRef.current.key;
  };
}
