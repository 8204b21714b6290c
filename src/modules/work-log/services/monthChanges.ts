/**
 * Each plan function reads the months that a change touches and returns their new contents. It
 * rejects if one is unreadable, so such a month is never overwritten.
 */
import { groupBy } from './collections';
import { getMonthOfDate } from './months';
import {
  readAllMonths,
  readMonth,
  UnreadableMonthsError,
  type EntriesByMonth,
} from './monthStorage';
import { groupByMonth, workEntrySchema, type WorkEntry } from './workEntry';

/** Adds or replaces `entry`. `previousDate` is the date under which it is stored now. */
export async function planSave(entry: WorkEntry, previousDate: string): Promise<EntriesByMonth> {
  // One invalid entry would make its whole month unreadable.
  const validEntry = workEntrySchema.parse(entry);
  const month = getMonthOfDate(entry.date);
  const entries = await readMonth(month);
  const destination = {
    [month]: entries.some(({ id }) => id === entry.id)
      ? entries.map((storedEntry) => (storedEntry.id === entry.id ? validEntry : storedEntry))
      : [...entries, validEntry],
  };
  if (getMonthOfDate(previousDate) === month) {
    return destination;
  }
  // multiSet is not atomic on iOS. With the destination first, a crash cannot lose the entry.
  return { ...destination, ...(await planDelete({ id: entry.id, date: previousDate })) };
}

export async function planDelete(entry: Pick<WorkEntry, 'id' | 'date'>): Promise<EntriesByMonth> {
  const month = getMonthOfDate(entry.date);
  return { [month]: (await readMonth(month)).filter(({ id }) => id !== entry.id) };
}

export function planPaidStatus(
  entries: readonly WorkEntry[],
  isPaid: boolean,
): Promise<EntriesByMonth> {
  const ids = new Set(entries.map(({ id }) => id));
  return planEachMonth(entries, (storedEntries) =>
    storedEntries.map((entry) => (ids.has(entry.id) ? { ...entry, isPaid } : entry)),
  );
}

export async function planRestore(backupEntries: readonly WorkEntry[]): Promise<EntriesByMonth> {
  const missingEntries = await findMissingEntries(backupEntries);
  return planEachMonth(missingEntries, (storedEntries, monthEntries) => [
    ...storedEntries,
    ...monthEntries,
  ]);
}

/**
 * Returns the first entry of each id in `backupEntries` that no month holds. Rejects if any month
 * is unreadable, because its ids are unknown.
 */
export async function findMissingEntries(
  backupEntries: readonly WorkEntry[],
): Promise<WorkEntry[]> {
  const { entries, unreadableMonths } = await readAllMonths();
  if (unreadableMonths.length > 0) {
    throw new UnreadableMonthsError(unreadableMonths);
  }
  const storedIds = new Set(entries.map(({ id }) => id));
  const entriesById = groupBy(backupEntries, ({ id }) => id);
  return Array.from(entriesById.values(), ([entry]) => entry).filter(
    ({ id }) => !storedIds.has(id),
  );
}

async function planEachMonth(
  entries: readonly WorkEntry[],
  updateMonth: (storedEntries: WorkEntry[], monthEntries: WorkEntry[]) => WorkEntry[],
): Promise<EntriesByMonth> {
  const changes: EntriesByMonth = {};
  for (const [month, monthEntries] of groupByMonth(entries)) {
    changes[month] = updateMonth(await readMonth(month), monthEntries);
  }
  return changes;
}
