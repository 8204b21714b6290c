import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { isAccountChange } from '@/lib/session';

export interface CacheEntry {
  key: string;
  endpointName: string;
  data: unknown;
  savedAt: number;
  /** The length of `data` as JSON. */
  characterCount: number;
}

/** At most 0.9 MB as UTF-8, against Android's 6 MB for all of AsyncStorage and 2 MB for a row. */
export const MAX_CACHE_CHARACTERS = 300_000;
export const MAX_ENTRY_CHARACTERS = 60_000;
/** Keeps a run of opened posts from evicting the feed and the job list. */
export const MAX_ENTRIES_PER_ENDPOINT = 20;
const MAX_ENDPOINT_CHARACTERS = 90_000;

export function createCacheEntry(fields: Omit<CacheEntry, 'characterCount'>): CacheEntry {
  return { ...fields, characterCount: JSON.stringify(fields.data).length };
}

/** Returns the first of `entries`, newest first, that fit within the cache's limits. */
function applyLimits(entries: CacheEntry[]): CacheEntry[] {
  const sumCharacters = (group: CacheEntry[]): number =>
    group.reduce((sum, { characterCount }) => sum + characterCount, 0);

  return entries.reduce<CacheEntry[]>((keptEntries, entry) => {
    const candidates = [...keptEntries, entry];
    const siblings = candidates.filter(({ endpointName }) => endpointName === entry.endpointName);
    const isWithinLimits =
      entry.characterCount <= MAX_ENTRY_CHARACTERS &&
      siblings.length <= MAX_ENTRIES_PER_ENDPOINT &&
      sumCharacters(siblings) <= MAX_ENDPOINT_CHARACTERS &&
      sumCharacters(candidates) <= MAX_CACHE_CHARACTERS;
    return isWithinLimits ? candidates : keptEntries;
  }, []);
}

const initialState: CacheEntry[] = [];

export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState,
  reducers: {
    cacheLoaded: (_entries, action: PayloadAction<CacheEntry[]>) => action.payload,
    cacheEntrySaved: (entries, { payload: entry }: PayloadAction<CacheEntry>) =>
      applyLimits([entry, ...current(entries).filter(({ key }) => key !== entry.key)]),
    cacheEntryRemoved: (entries, action: PayloadAction<string>) =>
      entries.filter(({ key }) => key !== action.payload),
  },
  extraReducers: (builder) => builder.addMatcher(isAccountChange, () => initialState),
  selectors: {
    selectCacheEntry: (entries, key: string | null) => entries.find((entry) => entry.key === key),
  },
});

export const { cacheEntryRemoved, cacheEntrySaved, cacheLoaded } = readCacheSlice.actions;
export const { selectCacheEntry } = readCacheSlice.selectors;
