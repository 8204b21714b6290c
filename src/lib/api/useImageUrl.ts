import { usePlatform } from '@/platform';

/** Returns a function that resolves an image path from the API against the server's URL. */
export function useImageUrl(): (path: string) => string {
  const { apiUrl } = usePlatform();
  return (path) => (path.startsWith('/') ? apiUrl + path : path);
}
