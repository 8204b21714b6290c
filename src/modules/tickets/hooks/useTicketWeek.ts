import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { api, type TicketWeek } from '@/lib/api';
import { useAppDispatch } from '@/lib/redux';
import { type QueryState, useServerQuery } from '@/lib/server-data';
import { useMember } from '@/lib/session';

import { applyElapsedResets } from '../services/ticketWeek';
import { useCurrentMinute } from './useCurrentMinute';

/** The member's tickets. A response from an earlier day or week is reset and fetched again. */
export function useTicketWeek(): QueryState<TicketWeek> {
  const dispatch = useAppDispatch();
  const member = useMember();
  const now = useCurrentMinute();
  const query = useServerQuery(api.endpoints.getTicketWeek, member ? undefined : skipToken, {
    isCached: true,
  });
  const data = query.data && applyElapsedResets(query.data, query.savedAt ?? now, now);
  const isStale = data !== query.data;

  useEffect(() => {
    if (isStale) dispatch(api.util.invalidateTags(['tickets', 'draws']));
  }, [dispatch, isStale]);

  return { ...query, data };
}
