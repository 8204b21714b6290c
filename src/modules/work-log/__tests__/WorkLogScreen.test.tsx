import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';

import { setClock, setTimeZone, TIME_ZONES } from '../../../../tests/support/deviceTime';
import { confirmDialog, pressTestId } from '../../../../tests/support/interactions';
import { getMonthOfDate } from '../services/months';
import { buildEntry } from './buildEntry';
import { failNextWrite } from './storageFaults';
import {
  addEntry,
  deleteRow,
  expectTotals,
  openWorkLog,
  pressLabel,
  pressText,
  TODAY,
} from './workLogActions';

describe('access', () => {
  it('asks a visitor without entries to sign in', async () => {
    await openWorkLog({ account: 'visitor' });

    expect(await screen.findByTestId('sign-in-prompt')).toBeOnTheScreen();
  });

  it('stays usable without a session when the phone holds entries', async () => {
    await openWorkLog({ account: 'visitor', entries: [buildEntry({ date: '2026-03-02' })] });

    await addEntry();

    await expectTotals({ days: '1 day', hours: '8 h', gross: '120,000 won' });
  });
});

describe('the month', () => {
  it('warns that reinstalling loses the work log', async () => {
    await openWorkLog();

    expect(await screen.findByText(/Reinstalling the app/)).toBeOnTheScreen();
  });

  it("shows a day's total pay in its calendar cell", async () => {
    const entries = [buildEntry({ date: TODAY }), buildEntry({ date: TODAY, payWon: 35_000 })];
    await openWorkLog({ entries });

    const cell = within(screen.getByTestId(`work-log-day-${TODAY}`));

    expect(await cell.findByText('155k')).toBeOnTheScreen();
  });

  it('counts two entries on one date as one day', async () => {
    await openWorkLog({ entries: [buildEntry({ date: TODAY })] });

    await addEntry({ hours: '2', pay: '3만' });

    await expectTotals({ days: '1 day', hours: '10 h', gross: '150,000 won' });
  });

  it('opens the form on the date of an empty cell', async () => {
    const date = `${getMonthOfDate(TODAY)}-15`;
    const app = await openWorkLog();

    await pressTestId(`work-log-day-${date}`);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'WorkEntryForm', params: { date } });
  });

  it('lists the entries of a filled cell', async () => {
    await openWorkLog({ entries: [buildEntry({ date: TODAY, site: '평택 현장' })] });

    await pressTestId(`work-log-day-${TODAY}`);

    expect(await screen.findByTestId('work-log-day-sheet')).toHaveTextContent(/평택 현장/);
  });

  it('hides the calendar in the list view', async () => {
    await openWorkLog();

    await pressLabel('Show list only');

    expect(screen.queryByTestId('work-log-calendar')).toBeNull();
  });

  it('breaks down the take-home estimate with its assumptions', async () => {
    const entry = buildEntry({ date: '2027-01-04', payWon: 200_000, deductionType: 'dailyWorker' });
    await openWorkLog({ month: '2027-01', entries: [entry] });

    await pressTestId('work-log-total-net');

    expect(await screen.findByText('−1,350 won')).toBeOnTheScreen();
    expect(screen.getByText(/Pension and health insurance are not included/)).toBeOnTheScreen();
  });

  it("names the rates' year for a month past the rate table", async () => {
    await openWorkLog();

    await addEntry({ date: '2040-01-02' });

    expect(await screen.findByText(/Uses the 2027 rates/)).toBeOnTheScreen();
  });

  it('keeps an entry and reports the error when deleting fails', async () => {
    await openWorkLog({ entries: [buildEntry({ date: TODAY })] });
    failNextWrite(getMonthOfDate(TODAY));

    await deleteRow(TODAY);

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByTestId(`work-log-entry-${TODAY}`)).toBeOnTheScreen();
  });

  it('holds a deleted entry in a dialog until a failed undo is retried', async () => {
    await openWorkLog({ entries: [buildEntry({ date: TODAY })] });
    await deleteRow(TODAY);
    await screen.findByText('Entry deleted');
    failNextWrite(getMonthOfDate(TODAY));

    await pressText('Undo');
    await screen.findByText('Could not undo');
    await confirmDialog();

    expect(await screen.findByTestId(`work-log-entry-${TODAY}`)).toBeOnTheScreen();
  });

  it('shows an error and no add button for an unreadable month', async () => {
    await AsyncStorage.setItem(`work-log:${getMonthOfDate(TODAY)}`, '{"version":1,');

    await openWorkLog();

    expect(await screen.findByText('This month could not be read')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add work')).toBeNull();
  });
});

it.each(TIME_ZONES)('keeps an entry on its Korean date on a device in %s', async (timeZone) => {
  setTimeZone(timeZone);
  setClock('2027-02-01T00:10:00+09:00');
  await openWorkLog();

  await addEntry();

  expect(await screen.findByTestId('work-log-entry-2027-02-01')).toHaveTextContent(/^Mon, Feb 1/);
  expect(screen.getByTestId('work-log-day-2027-02-01')).toHaveTextContent(/120k/);
});
