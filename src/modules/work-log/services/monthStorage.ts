import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStorageFormat } from '@/lib/storage';

import { workEntrySchema, type WorkEntry } from './workEntry';

/** Keeps a month's value under 2 MB, above which Android can write a row but not read it back. */
export const MAX_ENTRIES_PER_MONTH = 500;

const KEY_PREFIX = 'work-log:';
const monthFormat = createStorageFormat(1, z.array(workEntrySchema));

/** Keyed by YYYY-MM. */
export type EntriesByMonth = Record<string, WorkEntry[]>;
/** Keyed by YYYY-MM. An unreadable month is null. */
export type MonthReadResults = Record<string, WorkEntry[] | null>;

export class UnreadableMonthsError extends Error {
  constructor(readonly months: string[]) {
    super(`Stored work log months are unreadable: ${months.join(', ')}`);
  }
}

export class MonthFullError extends Error {
  constructor(readonly month: string) {
    super(`Month ${month} would exceed ${MAX_ENTRIES_PER_MONTH} entries`);
  }
}

/** Returns the months that have a storage key, newest first. */
export async function listStoredMonths(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .sort()
    .reverse();
}

/** Rejects with UnreadableMonthsError if the stored value cannot be read or parsed. */
export async function readMonth(month: string): Promise<WorkEntry[]> {
  try {
    const text = await AsyncStorage.getItem(KEY_PREFIX + month);
    return text === null ? [] : monthFormat.parse(text);
  } catch {
    throw new UnreadableMonthsError([month]);
  }
}

/** Reads each of `months` separately, so that an unreadable one does not hide the others. */
export async function readMonths(months: readonly string[]): Promise<MonthReadResults> {
  const pairs = await Promise.all(
    months.map(async (month) => [month, await readMonth(month).catch(() => null)] as const),
  );
  return Object.fromEntries(pairs);
}

/** Replaces the given months in one multiSet, in the key order of `entriesByMonth`. */
export async function writeMonths(entriesByMonth: EntriesByMonth): Promise<void> {
  const pairs = Object.entries(entriesByMonth).map(([month, entries]): [string, string] => {
    if (entries.length > MAX_ENTRIES_PER_MONTH) {
      throw new MonthFullError(month);
    }
    return [KEY_PREFIX + month, monthFormat.serialize(entries)];
  });
  if (pairs.length > 0) {
    await writeOrRollBack(pairs);
  }
}

/**
 * On iOS, multiSet continues after a key fails, so a failed move would still remove the entry from
 * its source month. It also serves the failed value from its cache until the key is written again.
 */
async function writeOrRollBack(pairs: [string, string][]): Promise<void> {
  const previousPairs = await AsyncStorage.multiGet(pairs.map(([key]) => key));
  try {
    await AsyncStorage.multiSet(pairs);
  } catch (error) {
    await Promise.allSettled(
      previousPairs.map(([key, text]) =>
        text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text),
      ),
    );
    throw error;
  }
}

export async function removeMonths(months: readonly string[]): Promise<void> {
  if (months.length > 0) {
    await AsyncStorage.multiRemove(months.map((month) => KEY_PREFIX + month));
  }
}

export interface MergedMonths {
  entries: WorkEntry[];
  unreadableMonths: string[];
}

export function mergeMonths(results: MonthReadResults): MergedMonths {
  const months = Object.keys(results).sort();
  return {
    entries: months.flatMap((month) => results[month] ?? []),
    unreadableMonths: months.filter((month) => results[month] === null),
  };
}

export async function readAllMonths(): Promise<MergedMonths> {
  return mergeMonths(await readMonths(await listStoredMonths()));
}

/** Counts the entries of every readable month. */
export async function countWorkEntries(): Promise<number> {
  return (await readAllMonths()).entries.length;
}

/** Stops at the first month with an entry, and rejects if a month before that is unreadable. */
export async function hasWorkEntries(): Promise<boolean> {
  for (const month of await listStoredMonths()) {
    if ((await readMonth(month)).length > 0) {
      return true;
    }
  }
  return false;
}
