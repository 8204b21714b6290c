import { writeMonths } from '../services/monthStorage';
import { groupByMonth, type WorkEntry } from '../services/workEntry';

/** Writes `entries` to AsyncStorage, as an earlier launch of the app would have. */
export function storeEntries(entries: readonly WorkEntry[]): Promise<void> {
  return writeMonths(Object.fromEntries(groupByMonth(entries)));
}
