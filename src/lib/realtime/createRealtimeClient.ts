import { io } from 'socket.io-client';

import type { RealtimeClient } from '@/platform';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createRealtimeClient(apiUrl: string): RealtimeClient {
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  // One element per joinPost call, because a post can be on the navigation stack twice.
  const joinedPostIds: string[] = [];

  socket.on('connect', () => {
    new Set(joinedPostIds).forEach((postId) => socket.emit('post:join', { postId }));
  });

  return {
    connect(accessToken) {
      socket.auth = accessToken ? { token: accessToken } : {};
      socket.disconnect().connect();
    },
    disconnect() {
      socket.disconnect();
    },
    subscribe(eventName, listener) {
      socket.on<string>(eventName, listener);
      return () => socket.off<string>(eventName, listener);
    },
    joinPost(postId) {
      joinedPostIds.push(postId);
      if (socket.connected) socket.emit('post:join', { postId });
      return () => {
        joinedPostIds.splice(joinedPostIds.indexOf(postId), 1);
        if (socket.connected && !joinedPostIds.includes(postId)) {
          socket.emit('post:leave', { postId });
        }
      };
    },
  };
}
