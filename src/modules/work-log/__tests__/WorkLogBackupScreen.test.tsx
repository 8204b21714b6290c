import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { parseBackup, serializeBackup } from '../services/backup';
import { countWorkEntries } from '../services/monthStorage';
import { buildEntry } from './buildEntry';
import { openWorkLog, pickBackupFile, pressText } from './workLogActions';

const storedEntries = [buildEntry({ date: '2025-06-02' }), buildEntry({ date: '2026-03-02' })];
const backupText = serializeBackup([...storedEntries, buildEntry()], new Date());

async function openBackup() {
  const app = await openWorkLog({ entries: storedEntries });
  await pressText('Backup');
  return app;
}

it('shares every stored month in one file', async () => {
  const { services } = await openBackup();

  await pressText('Share backup file');

  expect(parseBackup(services.files.sharedFiles[0].content)).toEqual(storedEntries);
});

it('previews a restore without storing anything', async () => {
  await pickBackupFile(await openBackup(), backupText);

  expect(await screen.findByTestId('work-log-restore-preview')).toHaveTextContent(
    /Will be added1 entryAlready on this phone2 entriesApril 2027120,000 won/,
  );
  expect(await countWorkEntries()).toBe(2);
});

it('adds the previewed entries on confirmation', async () => {
  await pickBackupFile(await openBackup(), backupText);

  await pressText('Add 1 entry');

  expect(await screen.findByText('1 entry restored')).toBeOnTheScreen();
  expect(await countWorkEntries()).toBe(3);
});

it('names the cause for a truncated file and changes nothing', async () => {
  await pickBackupFile(await openBackup(), backupText.slice(0, -5));

  expect(await screen.findByText(/The backup is cut off/)).toBeOnTheScreen();
  expect(await countWorkEntries()).toBe(2);
});

it('keeps the work log when erasing is cancelled', async () => {
  await openBackup();

  await pressText('Erase the whole work log');
  await pressText('Cancel');

  expect(await countWorkEntries()).toBe(2);
});

it('restores a backup after an unreadable month is erased', async () => {
  await AsyncStorage.setItem('work-log:2027-04', '{');
  const app = await openBackup();

  await pressText('Erase the whole work log');
  await pressText('Erase everything');
  await screen.findByText('Work log erased');
  await pickBackupFile(app, backupText);
  await pressText('Add 3 entries');

  expect(await screen.findByText('3 entries restored')).toBeOnTheScreen();
});
