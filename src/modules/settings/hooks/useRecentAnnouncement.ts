import { differenceInDays } from 'date-fns/differenceInDays';

import { type Announcement, api } from '@/lib/api';
import { useServerQuery } from '@/lib/server-data';

/** The longest notice period in the terms. */
const NOTICE_DAYS = 30;

/** Returns the newest announcement until `NOTICE_DAYS` after its publication. */
export function useRecentAnnouncement(): Announcement | undefined {
  const { data, savedAt } = useServerQuery(
    api.endpoints.listAnnouncements,
    { limit: 1 },
    { isCached: true },
  );
  if (savedAt === undefined) return undefined;
  return data?.items.find(({ createdAt }) => differenceInDays(savedAt, createdAt) < NOTICE_DAYS);
}
