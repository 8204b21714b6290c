import {
  createHttpClient,
  type DeliveryReceipt,
  type NotificationPage,
  type PushToken,
} from '@/lib/api';
import { readSession } from '@/lib/session';
import type { PlatformServices } from '@/platform';

export type PushApiServices = Pick<PlatformServices, 'apiUrl' | 'httpAdapter' | 'secureStorage'>;

/** The gateway's requests. They bypass the store, which the background task does not have. */
export interface PushApi {
  putToken(body: PushToken): Promise<unknown>;
  deleteToken(): Promise<unknown>;
  listPending(): Promise<NotificationPage>;
  markDelivered(body: DeliveryReceipt): Promise<unknown>;
}

/** Resolves to null if no session is stored. */
export async function createPushApi(services: PushApiServices): Promise<PushApi | null> {
  const session = await readSession(services.secureStorage);
  if (!session) return null;

  const httpClient = createHttpClient(services);
  httpClient.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  return {
    putToken: (body) => httpClient.put('/push-token', body),
    deleteToken: () => httpClient.delete('/push-token'),
    listPending: async () => (await httpClient.get('/notifications/pending')).data,
    markDelivered: (body) => httpClient.post('/notifications/delivered', body),
  };
}
