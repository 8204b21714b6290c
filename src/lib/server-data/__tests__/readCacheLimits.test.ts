import {
  cacheEntrySaved,
  MAX_CACHE_CHARACTERS,
  MAX_ENTRIES_PER_ENDPOINT,
  MAX_ENTRY_CHARACTERS,
  readCacheSlice,
} from '../readCacheSlice';

const createEntry = (endpointName, index, characterCount) => ({
  key: `${endpointName}${index}`,
  endpointName,
  data: null,
  savedAt: index,
  characterCount,
});
const createEntries = (length, create) => Array.from({ length }, (_, index) => create(index));
const saveEntries = (entries) =>
  entries
    .map((entry) => cacheEntrySaved(entry))
    .reduce((state, action) => readCacheSlice.reducer(state, action), []);

test('the oldest entries are evicted to stay within the total size', () => {
  const entries = createEntries(20, (index) =>
    createEntry(`endpoint${index}`, index, MAX_CACHE_CHARACTERS / 10),
  );

  expect(saveEntries(entries)).toEqual(entries.slice(10).reverse());
});

test('an endpoint keeps a limited number of entries', () => {
  const entries = createEntries(50, (index) => createEntry('getPost', index, 10));

  expect(saveEntries(entries)).toHaveLength(MAX_ENTRIES_PER_ENDPOINT);
});

test('opening many long posts does not evict the job list', () => {
  const jobList = createEntry('listJobs', 0, 10_000);
  const posts = createEntries(100, (index) => createEntry('getPost', index, 20_000));

  expect(saveEntries([jobList, ...posts])).toContainEqual(jobList);
});

test('an oversized response removes its older copy and is not stored', () => {
  const entries = [
    createEntry('getPost', 1, 10),
    createEntry('getPost', 1, MAX_ENTRY_CHARACTERS + 1),
  ];

  expect(saveEntries(entries)).toEqual([]);
});
