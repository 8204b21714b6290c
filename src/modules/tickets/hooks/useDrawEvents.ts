import { api } from '@/lib/api';
import { useRealtimeEvent } from '@/lib/realtime';
import { useAppDispatch } from '@/lib/redux';

/** Refetches tickets and draws when a draw changes, or may have while the socket was down. */
export function useDrawEvents(): void {
  const dispatch = useAppDispatch();
  const refetchDraws = (): void => {
    dispatch(api.util.invalidateTags(['tickets', 'draws']));
  };
  useRealtimeEvent('draw:closed', refetchDraws);
  useRealtimeEvent('draw:settled', refetchDraws);
  useRealtimeEvent('connect', refetchDraws);
}
