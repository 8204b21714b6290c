import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { type WriteResponse, writeSent } from '@/lib/write-queue';

/** Shows the tickets that each post or comment earned, including one that was written offline. */
export function useTicketToasts(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  useEffect(() => {
    const listener = addListener({
      actionCreator: writeSent,
      effect({ payload: { item, response } }) {
        const { kind } = item.write;
        if (kind !== 'createPost' && kind !== 'createComment') return;
        const count = (response as WriteResponse<typeof kind>).ticketsEarned;
        showToast({
          message: t(`community.sent.${kind}.${count > 0 ? 'earned' : 'capped'}`, { count }),
        });
      },
    });
    return dispatch(listener) as unknown as UnsubscribeListener;
  }, [dispatch, showToast, t]);
}
