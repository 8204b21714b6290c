import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { getKoreaDate } from '@/lib/korea-time';

import { inferWorkDate } from '../services/inferWorkDate';
import { getMonthOfDate } from '../services/months';
import { listOtherSiteEntries } from '../services/sites';
import type { EntryFormControl } from './useEntryForm';
import { useMonths } from './useMonths';

interface InferredDate {
  date: string;
  isYesterday: boolean;
}

/** Infers the date from the form's site and times and the time at which the form opened. */
export function useInferredDate(control: EntryFormControl, entryId: string): InferredDate {
  const [openedAt] = useState(Date.now);
  const [site, timeMode, startTime, endTime] = useWatch({
    control,
    name: ['site', 'timeMode', 'startTime', 'endTime'],
  });
  const today = getKoreaDate(openedAt);
  // Yesterday may be in the previous month.
  const { entries } = useMonths(getMonthOfDate(today), 2);
  const date = inferWorkDate(
    openedAt,
    timeMode === 'shift' ? { startTime, endTime } : null,
    listOtherSiteEntries(entries, { id: entryId, site }).map((entry) => entry.date),
  );
  return { date, isYesterday: date !== today };
}
