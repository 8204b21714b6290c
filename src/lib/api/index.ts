export { getRefusedFields, isServerUnavailable, toApiError, type ApiError } from './apiError';
export { createHttpClient } from './createHttpClient';
export * from './generated';
export { generatedApi as api } from './generated';
export type { ApiTag } from './tags';
export { useImageUrl } from './useImageUrl';
