import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

export const apiErrorSchema = z.object({
  /** Null if no response arrived. */
  status: z.number().nullable(),
  code: z.string(),
  /** For a refused form, keyed by field name. */
  details: z.record(z.string(), z.unknown()).optional(),
  retryAfterSeconds: z.number().optional(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

const errorBodySchema = apiErrorSchema
  .pick({ code: true, details: true })
  .catch({ code: 'unexpected_response' });

export function createLocalError(code: string): ApiError {
  return { status: null, code };
}

/** Converts an axios error, or anything that a rejected `unwrap()` throws, to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return apiErrorSchema.safeParse(error).data ?? createLocalError('unexpected_error');
  }
  if (!error.response) {
    return createLocalError(
      error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_unavailable',
    );
  }
  return {
    ...errorBodySchema.parse(error.response.data),
    status: error.response.status,
    retryAfterSeconds: Number(error.response.headers['retry-after']) || undefined,
  };
}

/** True if the server gave no decision on the request, so the same request can succeed later. */
export function isServerUnavailable({ status }: ApiError): boolean {
  return status === null || status >= 500;
}

/** Returns those of `fieldNames` that the server named as the cause of `error`. */
export function getRefusedFields<Name extends string>(
  error: unknown,
  fieldNames: readonly Name[],
): Name[] {
  const { details = {} } = toApiError(error);
  return fieldNames.filter((fieldName) => fieldName in details);
}
