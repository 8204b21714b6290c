import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { createFakeFiles } from '../../../../dev/services/createFakeDeviceServices';
import { parseBackup, serializeBackup } from '../services/backup';
import {
  countWorkEntries,
  MAX_ENTRIES_PER_MONTH,
  MonthFullError,
  readAllMonths,
  readMonth,
  UnreadableMonthsError,
} from '../services/monthStorage';
import {
  deleteEntry,
  eraseUnreadableMonths,
  eraseWorkLog,
  loadMonths,
  restoreEntries,
  saveEntry,
  setPaidStatus,
  workLogReducers,
} from '../services/workLogSlice';
import { buildEntry } from './buildEntry';
import { entryArbitrary } from './entryArbitrary';
import { failNextWrite } from './storageFaults';
import { storeEntries } from './storeEntries';

let files;
let store;

beforeEach(() => {
  files = createFakeFiles();
  store = configureStore({
    reducer: workLogReducers,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { services: { files } } } }),
  });
});

async function readAllEntries() {
  return (await readAllMonths()).entries;
}

describe('saving', () => {
  it('keeps every one of many concurrent saves', async () => {
    const entries = Array.from({ length: 20 }, () => buildEntry());

    await Promise.all(entries.map((entry) => store.dispatch(saveEntry(entry))));

    expect(await readMonth('2027-04')).toEqual(entries);
  });

  it('replaces an entry that is saved again', async () => {
    const entry = buildEntry();
    await storeEntries([entry]);

    await store.dispatch(saveEntry({ ...entry, payWon: 1 }));

    expect(await readAllEntries()).toEqual([{ ...entry, payWon: 1 }]);
  });

  it('moves an entry between months in one multiSet, destination first', async () => {
    const entry = buildEntry({ date: '2027-04-30' });
    await storeEntries([entry]);
    AsyncStorage.multiSet.mockClear();

    await store.dispatch(saveEntry({ ...entry, date: '2027-05-01' }, entry.date));

    const writtenKeys = AsyncStorage.multiSet.mock.calls.map(([pairs]) =>
      pairs.map(([key]) => key),
    );
    expect(writtenKeys).toEqual([['work-log:2027-05', 'work-log:2027-04']]);
    expect(await readAllEntries()).toEqual([{ ...entry, date: '2027-05-01' }]);
  });

  it('leaves the store unchanged when the write fails', async () => {
    failNextWrite('2027-04');

    await expect(store.dispatch(saveEntry(buildEntry()))).rejects.toThrow('Failed to write');
    expect(store.getState().workLog.months).toEqual({});
  });

  it.each([
    ['destination', '2027-05'],
    ['source', '2027-04'],
  ])('leaves an entry in place when a move fails at its %s', async (_role, month) => {
    const entry = buildEntry({ date: '2027-04-30' });
    await storeEntries([entry]);
    failNextWrite(month);

    const move = store.dispatch(saveEntry({ ...entry, date: '2027-05-01' }, entry.date));

    await expect(move).rejects.toThrow('Failed to write');
    expect(await readAllEntries()).toEqual([entry]);
  });

  it('applies concurrent changes of different kinds in call order', async () => {
    const [moved, deleted, paid, restored] = Array.from({ length: 4 }, () => buildEntry());
    await storeEntries([moved, deleted, paid]);

    await Promise.all([
      store.dispatch(saveEntry({ ...moved, date: '2027-05-01' }, moved.date)),
      store.dispatch(deleteEntry(deleted)),
      store.dispatch(restoreEntries([moved, restored])),
      store.dispatch(setPaidStatus([paid], true)),
    ]);

    expect(await readAllEntries()).toEqual([
      { ...paid, isPaid: true },
      restored,
      { ...moved, date: '2027-05-01' },
    ]);
  });

  it('refuses an entry that could not be read back', async () => {
    await expect(store.dispatch(saveEntry(buildEntry({ payWon: NaN })))).rejects.toThrow('payWon');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('marks only the given entries as paid, across months', async () => {
    const entries = ['2027-03-31', '2027-04-01', '2027-04-02'].map((date) => buildEntry({ date }));
    await storeEntries(entries);

    await store.dispatch(setPaidStatus(entries.slice(0, 2), true));

    expect((await readAllEntries()).map((entry) => entry.isPaid)).toEqual([true, true, false]);
  });
});

describe('loading', () => {
  it("reads only the requested month's key", async () => {
    await storeEntries([buildEntry({ date: '2027-03-01' }), buildEntry({ date: '2027-04-01' })]);
    AsyncStorage.getItem.mockClear();

    await store.dispatch(loadMonths(['2027-04']));

    expect(AsyncStorage.getItem.mock.calls).toEqual([['work-log:2027-04']]);
  });

  it('reads a month again after a failed read', async () => {
    const entry = buildEntry();
    await storeEntries([entry]);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await store.dispatch(loadMonths(['2027-04']));

    await store.dispatch(loadMonths(['2027-04']));

    expect(store.getState().workLog.months).toEqual({ '2027-04': [entry] });
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id":'],
  ['a later version', '{"version":2,"data":[]}'],
  ['an invalid entry', '{"version":1,"data":[{"id":"a"}]}'],
])('a month that holds %s', (_description, storedText) => {
  const marchEntry = buildEntry({ date: '2027-03-31' });

  beforeEach(async () => {
    await storeEntries([marchEntry]);
    await AsyncStorage.setItem('work-log:2027-04', storedText);
  });

  it.each([
    ['a save', saveEntry(buildEntry())],
    ['a delete', deleteEntry(buildEntry())],
    ['a paid status', setPaidStatus([marchEntry, buildEntry()], true)],
    ['a move', saveEntry({ ...marchEntry, date: '2027-04-01' }, marchEntry.date)],
    ['a restore', restoreEntries([buildEntry({ date: '2027-05-01' })])],
  ])('refuses %s and changes nothing', async (_operation, change) => {
    await expect(store.dispatch(change)).rejects.toThrow(UnreadableMonthsError);

    expect(await AsyncStorage.getItem('work-log:2027-04')).toBe(storedText);
    expect(await readAllMonths()).toEqual({ entries: [marchEntry], unreadableMonths: ['2027-04'] });
  });
});

describe('restoring', () => {
  it('reproduces any work log from its backup', async () => {
    const workLogs = fc.uniqueArray(entryArbitrary, { selector: (entry) => entry.id });

    await fc.assert(
      fc.asyncProperty(workLogs, async (entries) => {
        await AsyncStorage.clear();
        await storeEntries(entries);
        const originalEntries = await readAllEntries();
        const backupText = serializeBackup(originalEntries, new Date());
        await store.dispatch(eraseWorkLog());

        await store.dispatch(restoreEntries(parseBackup(backupText)));

        expect(originalEntries).toHaveLength(entries.length);
        expect(await readAllEntries()).toEqual(originalEntries);
      }),
    );
  });

  it('adds nothing the second time', async () => {
    const entries = [buildEntry(), buildEntry()];

    await store.dispatch(restoreEntries(entries));
    await store.dispatch(restoreEntries(entries));

    expect(await readAllEntries()).toEqual(entries);
  });

  it('counts an entry once after it moved to another month', async () => {
    const entry = buildEntry({ date: '2027-04-30' });
    const movedEntry = { ...entry, date: '2027-05-01' };
    await storeEntries([entry]);
    await store.dispatch(saveEntry(movedEntry, entry.date));

    await store.dispatch(restoreEntries([entry]));

    expect(await readAllEntries()).toEqual([movedEntry]);
  });

  it('adds an id that the backup repeats once', async () => {
    const entry = buildEntry();

    await store.dispatch(restoreEntries([entry, { ...entry, date: '2027-05-01' }]));

    expect(await readAllEntries()).toEqual([entry]);
  });

  it('adds nothing when one month cannot be written', async () => {
    const entries = [buildEntry({ date: '2027-03-01' }), buildEntry({ date: '2027-04-01' })];
    failNextWrite('2027-04');

    await expect(store.dispatch(restoreEntries(entries))).rejects.toThrow('Failed to write');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('adds nothing when one month would exceed its limit', async () => {
    const aprilEntries = Array.from({ length: MAX_ENTRIES_PER_MONTH + 1 }, () => buildEntry());
    const entries = [buildEntry({ date: '2027-03-01' }), ...aprilEntries];

    await expect(store.dispatch(restoreEntries(entries))).rejects.toThrow(MonthFullError);
    expect(await countWorkEntries()).toBe(0);
  });
});

describe('eraseWorkLog', () => {
  it('removes every month and no other key', async () => {
    await AsyncStorage.setItem('language', 'ko');
    await store.dispatch(saveEntry(buildEntry()));

    await store.dispatch(eraseWorkLog());

    expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
    expect(store.getState().workLog.months).toEqual({ '2027-04': [] });
  });

  it('deletes the cached copy of a shared backup', async () => {
    await files.shareFile({ fileName: 'backup.json', mimeType: 'application/json', content: '{}' });

    await store.dispatch(eraseWorkLog());

    expect(files.sharedFiles).toEqual([]);
  });
});

describe('eraseUnreadableMonths', () => {
  it('keeps a month whose read failure was temporary', async () => {
    const entry = buildEntry();
    await storeEntries([entry]);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await store.dispatch(loadMonths(['2027-04']));

    await store.dispatch(eraseUnreadableMonths(['2027-04']));

    expect(store.getState().workLog.months).toEqual({ '2027-04': [entry] });
  });
});
