import { useWatch } from 'react-hook-form';

import { getMonthOfDate } from '../services/months';
import { listOtherSiteEntries } from '../services/sites';
import type { WorkEntry } from '../services/workEntry';
import type { EntryFormControl } from './useEntryForm';
import { useMonths } from './useMonths';

/** Returns the stored entries at the form's site in the form's month, except `entryId`. */
export function useOtherSiteEntries(control: EntryFormControl, entryId: string): WorkEntry[] {
  const [date, site] = useWatch({ control, name: ['date', 'site'] });
  const { entries } = useMonths(getMonthOfDate(date));
  return listOtherSiteEntries(entries, { id: entryId, site });
}
