import { parseBackup, readBackupFile, serializeBackup } from '../services/backup';
import { buildEntry } from './buildEntry';

const entries = [buildEntry(), buildEntry()];
const backupText = serializeBackup(entries, new Date('2027-04-30T00:00:00Z'));

function editBackup(overrides) {
  return JSON.stringify({ ...JSON.parse(backupText), ...overrides });
}

function readText(text) {
  return readBackupFile({ byteCount: text.length, readText: async () => text });
}

describe('readBackupFile', () => {
  it('accepts a file that an editor saved with a byte order mark and CRLF', () => {
    const editedText = JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n');

    expect(parseBackup(`\uFEFF${editedText}\r\n`)).toEqual(entries);
  });

  it.each([
    ['an empty file', '', 'emptyFile'],
    ['a CSV statement', '"날짜","현장"\r\n', 'notBackup'],
    ["another app's JSON", '{"version":1,"entries":[]}', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['a truncated backup', backupText.slice(0, -20), 'damaged'],
    ['a backup without entries', editBackup({ entries: undefined }), 'damaged'],
    ['a version that is text', editBackup({ version: '1' }), 'damaged'],
    ['a later version', editBackup({ version: 2 }), 'newerVersion'],
  ])('rejects %s', async (_description, text, code) => {
    await expect(readText(text)).rejects.toMatchObject({ problem: { code } });
  });

  it.each([
    ['date', { date: '2027-02-30' }],
    ['payWon', { payWon: '120,000' }],
    ['payWon', { payWon: 0.5 }],
    ['site', { site: ' ' }],
    ['memo', { memo: '가'.repeat(301) }],
    ['workedMinutes', { shift: { startTime: '09:00', endTime: '10:00', breakMinutes: 0 } }],
  ])('names the entry with an invalid %s', async (field, overrides) => {
    const text = editBackup({ entries: [buildEntry(), buildEntry(overrides)] });

    await expect(readText(text)).rejects.toMatchObject({
      problem: { code: 'invalidEntry', entryNumber: 2, field },
    });
  });

  it('rejects a file over 20 MB without reading it', async () => {
    const file = { byteCount: 20 * 1024 * 1024 + 1, readText: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({ problem: { code: 'tooLarge' } });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be read', async () => {
    const file = { byteCount: 10, readText: () => Promise.reject(new Error('ENOENT')) };

    await expect(readBackupFile(file)).rejects.toMatchObject({
      problem: { code: 'unreadableFile' },
    });
  });
});
