import { AppState } from 'react-native';

import { createSerialExecutor } from '@/lib/storage';
import type { BackgroundScheduler, PushGateway, PushListener, RealtimeClient } from '@/platform';

import { deliverMessages } from './deliverMessages';
import { createPushApi, type PushApi, type PushApiServices } from './pushApi';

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

  function handleTrigger(): void {
    // After a failure the messages stay pending on the server until the next trigger.
    deliverPendingMessages(notifyListeners).catch(() => undefined);
  }

  return {
    async register(token) {
      unsentToken = token;
      unsubscribeTriggers ??= subscribeToTriggers(services.realtime, handleTrigger);
      await Promise.all([scheduler.scheduleTask(), deliverPendingMessages(notifyListeners)]);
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
      return () => listeners.delete(listener);
    },
    deliverPendingMessages,
  };
}
