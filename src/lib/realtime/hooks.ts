import { useEffect, useEffectEvent } from 'react';

import { type RealtimeEvents, usePlatform } from '@/platform';

/** Calls `listener` for each `eventName` while the component is mounted. */
export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  listener: (payload: RealtimeEvents[Name]) => void,
): void {
  const { realtime } = usePlatform();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtime.subscribe(eventName, (payload) => handleEvent(payload)),
    [eventName, realtime],
  );
}

/** Receives the `comment:new` events of `postId` while the component is mounted. */
export function usePostRoom(postId: string): void {
  const { realtime } = usePlatform();
  useEffect(() => realtime.joinPost(postId), [postId, realtime]);
}
