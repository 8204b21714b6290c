export { getRefusedFields, isServerUnavailable, toApiError, type ApiError } from './apiError';
export { createHttpClient } from './createHttpClient';
export * from './generated';
export { api, type ApiTag } from './api';
export { useImageUrl } from './useImageUrl';
