import { isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { StartListening } from '@/lib/redux';
import { accountDeleted, sessionRefused, sessionRevoked } from '@/lib/session';
import { createStoredValue } from '@/lib/storage';
import type { PushGateway } from '@/platform';

import { storedDeliveredIds } from './deliverMessages';

const storedPushToken = createStoredValue({ key: 'pushToken', version: 1, schema: z.string() });

async function getPushToken(): Promise<string> {
  const storedToken = await storedPushToken.read().catch(() => null);
  if (storedToken !== null) return storedToken;

  const token = randomUUID();
  await storedPushToken.write(token);
  return token;
}

export async function registerInstallation(pushGateway: PushGateway): Promise<void> {
  await pushGateway.register(await getPushToken());
}

/** Stops delivery when the session ends. The next account gets a new token, so nothing links them. */
export function startUnregistrationListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(accountDeleted, sessionRefused, sessionRevoked),
    async effect(_action, { extra: { services } }) {
      await Promise.allSettled([
        services.pushGateway.unregister(),
        services.notificationPresenter.dismissAllNotifications(),
        storedPushToken.remove(),
        storedDeliveredIds.remove(),
      ]);
    },
  });
}
