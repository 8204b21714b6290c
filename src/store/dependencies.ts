import type { AxiosInstance } from 'axios';

import type { SerialExecutor } from '@/lib/storage';
import type { PlatformServices } from '@/platform';

/** The `extra` argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: PlatformServices;
  httpClient: AxiosInstance;
  /** Serializes the read-modify-write cycles on the stored write queue. */
  runQueueUpdate: SerialExecutor;
}
