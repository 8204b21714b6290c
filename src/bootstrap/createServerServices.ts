import { getAdapter } from 'axios';

import { createRealtimeClient } from '@/lib/realtime';
import type { PlatformServices } from '@/platform';

export type ServerServices = Pick<PlatformServices, 'apiUrl' | 'httpAdapter' | 'realtime'>;

/** Creates the services that talk to the server at `serverUrl`. */
export function createServerServices(serverUrl: string): ServerServices {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    httpAdapter: getAdapter(['xhr', 'http']),
    realtime: createRealtimeClient(apiUrl),
  };
}
