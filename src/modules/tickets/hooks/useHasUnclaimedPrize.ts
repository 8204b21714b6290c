import { skipToken } from '@reduxjs/toolkit/query';

import { api } from '@/lib/api';
import { useServerQuery } from '@/lib/server-data';
import { useMember } from '@/lib/session';

export function useHasUnclaimedPrize(): boolean {
  const member = useMember();
  const { data } = useServerQuery(
    api.endpoints.listPrizes,
    member ? { isClaimed: false, limit: 1 } : skipToken,
  );
  return Boolean(data?.items.length);
}
