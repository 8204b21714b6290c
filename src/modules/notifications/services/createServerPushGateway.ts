import { AppState } from 'react-native';

import { createSerialExecutor } from '@/lib/storage';
import type { BackgroundScheduler, PushGateway, PushListener, RealtimeClient } from '@/platform';

import { deliverMessages } from './deliverMessages';
import { createPushApi, type PushApi, type PushApiServices } from './pushApi';

export const RETRY_DELAY_MS = 30_000;

export interface ServerPushServices extends PushApiServices {
  realtime: RealtimeClient;
}

export interface ServerPushGateway extends PushGateway {
  /** For the background task: delivers to `listener` instead of the `onReceive` listeners. */
  deliverPendingMessages(listener: PushListener): Promise<void>;
}

/** Calls `onTrigger` whenever a message may be pending, until the result is called. */
function subscribeToTriggers(realtime: RealtimeClient, onTrigger: () => void): () => void {
  const unsubscribeNotification = realtime.subscribe('notification:new', onTrigger);
  const unsubscribeConnect = realtime.subscribe('connect', onTrigger);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') onTrigger();
  });
  return () => {
    unsubscribeNotification();
    unsubscribeConnect();
    appStateSubscription.remove();
  };
}

/** Creates the gateway that fetches from Harupum's own server. */
export function createServerPushGateway(
  services: ServerPushServices,
  scheduler: BackgroundScheduler,
): ServerPushGateway {
  const listeners = new Set<PushListener>();
  const runSerially = createSerialExecutor();
  let unsentToken: string | null = null;
  let unsubscribeTriggers: (() => void) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Serial, so that the socket, a resume and the background task never fetch the same message. */
  function runIfSignedIn(operation: (pushApi: PushApi) => Promise<unknown>): Promise<void> {
    return runSerially(async () => {
      const pushApi = await createPushApi(services);
      if (pushApi) await operation(pushApi);
    });
  }

  function deliverPendingMessages(listener: PushListener): Promise<void> {
    return runIfSignedIn(async (pushApi) => {
      const token = unsentToken;
      if (token !== null) await pushApi.putToken({ token });
      // A sign-in during the request may have set a newer token.
      if (unsentToken === token) unsentToken = null;
      await deliverMessages(pushApi, listener);
    });
  }

  const notifyListeners: PushListener = async (message) => {
    if (listeners.size === 0) throw new Error(`Message ${message.id} has no onReceive listener`);
    await Promise.all([...listeners].map((listener) => listener(message)));
  };

  async function deliverToListeners(): Promise<void> {
    try {
      await deliverPendingMessages(notifyListeners);
    } catch (error) {
      // A request can fail while the socket stays connected, and then no trigger follows.
      clearTimeout(retryTimer);
      if (listeners.size > 0) retryTimer = setTimeout(handleTrigger, RETRY_DELAY_MS);
      throw error;
    }
  }

  function handleTrigger(): void {
    deliverToListeners().catch(() => undefined);
  }

  return {
    async register(token) {
      unsentToken = token;
      unsubscribeTriggers ??= subscribeToTriggers(services.realtime, handleTrigger);
      await Promise.all([scheduler.scheduleTask(), deliverToListeners()]);
    },
    async unregister() {
      unsentToken = null;
      unsubscribeTriggers?.();
      unsubscribeTriggers = null;
      await Promise.all([
        scheduler.cancelTask(),
        runIfSignedIn((pushApi) => pushApi.deleteToken()),
      ]);
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(retryTimer);
      };
    },
    deliverPendingMessages,
  };
}
