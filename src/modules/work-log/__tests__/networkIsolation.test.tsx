import { act, screen } from '@testing-library/react-native';

import { pressTestId } from '../../../../tests/support/interactions';
import { serializeBackup } from '../services/backup';
import { buildEntry } from './buildEntry';
import {
  addEntry,
  deleteRow,
  fillFields,
  openWorkLog,
  pickBackupFile,
  pressText,
  saveForm,
  TODAY,
} from './workLogActions';

const IDLE_INTERVAL_MS = 1_000;

/** Resolves after an interval in which the app started no request. */
async function waitUntilNetworkIdle(app) {
  let requestCount;
  do {
    requestCount = app.requests.length;
    await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS)));
  } while (app.requests.length > requestCount);
}

it('makes no network request from any work log screen', async () => {
  const app = await openWorkLog();
  await waitUntilNetworkIdle(app);
  const startupRequestCount = app.requests.length;
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const realtimeSpies = ['connect', 'joinPost'].map((method) =>
    jest.spyOn(app.services.realtime, method),
  );

  await addEntry();
  await pressTestId(`work-log-entry-${TODAY}`);
  await fillFields({ 'Memo (optional)': '잔업' });
  await saveForm();
  await deleteRow(TODAY);
  await pressText('Undo');
  await pressText('Unpaid');
  await pressText('What to do when you are not paid');
  await app.goBack();
  await pressText('Mark as paid');
  await app.goBack();
  await pressText('Stats');
  await pressText('12 months');
  await app.goBack();
  await pressText('Share');
  await pressText('Share as text');
  await pressText('Share as CSV');
  await app.goBack();
  await pressText('Backup');
  await pressText('Share backup file');
  await pickBackupFile(app, serializeBackup([buildEntry()], new Date()));
  await pressText('Add 1 entry');
  await screen.findByText('1 entry restored');
  await waitUntilNetworkIdle(app);

  expect(app.requests.slice(startupRequestCount)).toEqual([]);
  expect([fetchSpy, ...realtimeSpies].flatMap((spy) => spy.mock.calls)).toEqual([]);
});
