// The fixtures are data that released versions wrote. Never edit one; add a file for a new version.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseBackup } from '../services/backup';
import { readAllMonths } from '../services/monthStorage';
import backupV1 from './fixtures/backup-v1.json';
import storageV1 from './fixtures/storage-v1.json';

it('reads version 1 storage', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  expect(await readAllMonths()).toEqual({ entries: backupV1.entries, unreadableMonths: [] });
});

it('reads a version 1 backup', () => {
  expect(parseBackup(JSON.stringify(backupV1))).toEqual(backupV1.entries);
});
