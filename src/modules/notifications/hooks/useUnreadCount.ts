import { skipToken } from '@reduxjs/toolkit/query';

import { api } from '@/lib/api';
import { useServerQuery } from '@/lib/server-data';
import { useMember } from '@/lib/session';

/** Returns the number of unread notifications, which is 0 for a visitor. */
export function useUnreadCount(): number {
  const argument = useMember() ? undefined : skipToken;
  const { data } = useServerQuery(api.endpoints.getUnreadCount, argument, { isCached: true });
  return data?.unreadCount ?? 0;
}
