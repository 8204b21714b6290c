import { type ApiError, isServerUnavailable } from '@/lib/api';

const MAX_INTERNAL_ERROR_COUNT = 5;
const MAX_RETRY_AFTER_SECONDS = 60;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** `internalErrorCount` is the number of status 500 responses so far, `error` included. */
export function isRetryable(error: ApiError, internalErrorCount: number): boolean {
  if (error.code === 'photo_missing') return false;
  if (error.status === 500) return internalErrorCount < MAX_INTERNAL_ERROR_COUNT;
  if (error.status === 429) return (error.retryAfterSeconds ?? 0) <= MAX_RETRY_AFTER_SECONDS;
  // After a 401 there is no session, so the retry waits for sign-in.
  return isServerUnavailable(error) || error.status === 401;
}

/** Returns the server's `Retry-After`, or else an exponential backoff with jitter. */
export function getRetryDelayMs(error: ApiError, retryCount: number): number {
  if (error.status === 429 && error.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
