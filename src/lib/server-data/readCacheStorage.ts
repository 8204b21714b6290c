import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppThunk, StartListening } from '@/lib/redux';
import { createStorageFormat } from '@/lib/storage';

import { type CacheEntry, cacheLoaded } from './readCacheSlice';

const KEY_PREFIX = 'readCache:';
// A newer app may require response fields that an older app's cached responses lack.
const CURRENT_KEY_PREFIX = `${KEY_PREFIX}${Constants.expoConfig?.version}:`;

const entryFormat = createStorageFormat<CacheEntry>(
  1,
  z.object({
    key: z.string(),
    endpointName: z.string(),
    data: z.unknown(),
    savedAt: z.number(),
    characterCount: z.number(),
  }),
);

async function readEntries(): Promise<CacheEntry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = keys.every((key) => key.startsWith(CURRENT_KEY_PREFIX))
    ? await AsyncStorage.multiGet(keys)
        .then((rows) => rows.map(([, text]) => entryFormat.parse(text ?? '')))
        .catch(() => null)
    : null;
  if (entries) return entries.sort((first, second) => second.savedAt - first.savedAt);

  await AsyncStorage.multiRemove(keys);
  return [];
}

/** Loads the stored cache. One that is unreadable or from another app version is discarded. */
export function loadReadCache(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(cacheLoaded(await readEntries().catch(() => [])));
  };
}

async function writeChanges(previousEntries: CacheEntry[], entries: CacheEntry[]): Promise<void> {
  const keys = new Set(entries.map(({ key }) => key));
  const removals = previousEntries
    .filter(({ key }) => !keys.has(key))
    .map(({ key }) => AsyncStorage.removeItem(CURRENT_KEY_PREFIX + key));
  const additions = entries
    .filter((entry) => !previousEntries.includes(entry))
    .map((entry) =>
      AsyncStorage.setItem(CURRENT_KEY_PREFIX + entry.key, entryFormat.serialize(entry)),
    );
  // A failed cache write loses nothing that the server does not have.
  await Promise.allSettled([...removals, ...additions]);
}

export function startServerDataListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      !cacheLoaded.match(action) && state.readCache !== previousState.readCache,
    effect: (_action, { getOriginalState, getState }) =>
      writeChanges(getOriginalState().readCache, getState().readCache),
  });
}
