import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { confirmDialog } from '../../../../tests/support/interactions';
import { parseBackup, serializeBackup } from '../services/backup';
import { countWorkEntries } from '../services/monthStorage';
import { buildEntry } from './buildEntry';
import { failNextWrite } from './storageFaults';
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

it('names the limit for a file over 20 MB', async () => {
  const { services } = await openBackup();
  services.files.fileToPick = { byteCount: 21 * 1024 * 1024, readText: async () => backupText };

  await pressText('Choose backup file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

it('reports a restore that could not be written and changes nothing', async () => {
  await pickBackupFile(await openBackup(), backupText);
  failNextWrite('2027-04');

  await pressText('Add 1 entry');

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(await countWorkEntries()).toBe(2);
});

describe('erasing', () => {
  it('keeps the work log when the dialog is cancelled', async () => {
    await openBackup();

    await pressText('Erase the whole work log');
    await pressText('Cancel');

    expect(await countWorkEntries()).toBe(2);
  });

  it('removes every entry after a dialog that counts them', async () => {
    await openBackup();

    await pressText('Erase the whole work log');
    await screen.findByText('Erase 2 entries from this phone?');
    await confirmDialog();

    expect(await screen.findByText('0 entries')).toBeOnTheScreen();
    expect(await countWorkEntries()).toBe(0);
  });

  it('reports a failure', async () => {
    await openBackup();
    await pressText('Erase the whole work log');
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await confirmDialog();

    expect(await screen.findByText('Could not erase. Try again.')).toBeOnTheScreen();
  });
});

describe('with an unreadable month', () => {
  beforeEach(() => AsyncStorage.setItem('work-log:2027-04', '{'));

  it('refuses a restore and names the month', async () => {
    await pickBackupFile(await openBackup(), backupText);

    expect(await screen.findByText(/April 2027, so nothing was changed/)).toBeOnTheScreen();
  });

  it('erases that month alone, which a backup then restores', async () => {
    const app = await openBackup();

    await pressText('Erase the unreadable months');
    await screen.findByText('Erase April 2027?');
    await confirmDialog();
    await screen.findByText('No unreadable month is left');
    await pickBackupFile(app, backupText);
    await pressText('Add 1 entry');

    await screen.findByText('1 entry restored');
    expect(await countWorkEntries()).toBe(3);
  });
});
