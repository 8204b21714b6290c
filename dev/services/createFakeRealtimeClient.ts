import type { RealtimeClient, RealtimeEvents } from '@/platform';

export interface FakeRealtimeClient extends RealtimeClient {
  joinedPostIds: Set<string>;
  emit<Name extends keyof RealtimeEvents>(eventName: Name, payload: RealtimeEvents[Name]): void;
}

export function createFakeRealtimeClient(): FakeRealtimeClient {
  const subscriptions = new Set<{ eventName: string; listener(payload: unknown): void }>();
  const joinedPostIds = new Set<string>();
  return {
    joinedPostIds,
    connect: () => undefined,
    disconnect: () => undefined,
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    joinPost(postId) {
      joinedPostIds.add(postId);
      return () => joinedPostIds.delete(postId);
    },
    emit(eventName, payload) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
  };
}
