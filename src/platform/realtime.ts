/** Socket events and their payloads. They carry ids only; the receiver refetches. */
export interface RealtimeEvents {
  /** Fires on every connection. Events sent while the socket was down are not replayed. */
  connect: undefined;
  'comment:new': { postId: string; commentId: string };
  'draw:closed': { weekId: string };
  'draw:settled': { weekId: string };
  'notification:new': { notificationId: string };
}

export interface RealtimeClient {
  /** Replaces the current connection. A null `accessToken` connects as a visitor. */
  connect(accessToken: string | null): void;
  disconnect(): void;
  /** Adds `listener`, which outlives reconnections, and returns a function that removes it. */
  subscribe<Name extends keyof RealtimeEvents>(
    eventName: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /** Joins the room of `postId`, again after each reconnection, until the result is called. */
  joinPost(postId: string): () => void;
}
