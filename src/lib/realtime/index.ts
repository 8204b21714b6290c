export { createRealtimeClient } from './createRealtimeClient';
export { usePostRoom, useRealtimeEvent } from './hooks';
