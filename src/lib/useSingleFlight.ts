import { useRef } from 'react';

/**
 * Wraps `action` so that a call is ignored while the previous one is running. Disabling a button
 * takes a render, and a busy phone can deliver both taps of a double tap before it.
 */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
