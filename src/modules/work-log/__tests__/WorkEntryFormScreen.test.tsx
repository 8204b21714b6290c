import { screen } from '@testing-library/react-native';

import { setClock } from '../../../../tests/support/deviceTime';
import { pressTestId } from '../../../../tests/support/interactions';
import { readAllMonths } from '../services/monthStorage';
import { buildEntry } from './buildEntry';
import { blockNextWrite, failNextWrite } from './storageFaults';
import {
  addEntry,
  expectTotals,
  fillFields,
  openWorkLog,
  pickDateTime,
  pressLabel,
  pressText,
  saveForm,
  TODAY,
} from './workLogActions';

const PAY_LABEL = 'Pay before deductions';
const VALID_FIELDS = { Site: '예시물류 동탄1센터', 'Hours worked': '8', [PAY_LABEL]: '15만' };

async function openAddForm({ date = '2027-01-31', entries = [] } = {}) {
  const app = await openWorkLog({ entries });
  await app.navigate('WorkEntryForm', { date });
  return app;
}

async function openEditForm(options = {}) {
  const app = await openWorkLog({ entries: [buildEntry({ date: TODAY })], ...options });
  await pressTestId(`work-log-entry-${TODAY}`);
  return app;
}

async function fillShift(startTime, endTime, breakMinutes) {
  await fillFields(VALID_FIELDS);
  await pressText('Start and end');
  await pickDateTime('startTime', startTime);
  await pickDateTime('endTime', endTime);
  await fillFields({ 'Break (optional)': breakMinutes });
}

async function readEntries() {
  return (await readAllMonths()).entries;
}

describe('adding an entry', () => {
  it("repeats a site's last day in three taps, months later", async () => {
    const lastEntry = buildEntry({
      date: '2026-10-30',
      shift: { startTime: '07:00', endTime: '16:00', breakMinutes: 60 },
      manDays: 1,
      dayRateWon: 170_000,
      payWon: 170_000,
      deductionType: 'dailyWorker',
    });
    await openWorkLog({ entries: [lastEntry] });

    await pressLabel('Add work');
    await pressText(lastEntry.site);
    await saveForm();

    expect(await readEntries()).toEqual([
      lastEntry,
      { ...lastEntry, id: expect.any(String), date: TODAY },
    ]);
  });

  it('counts a night shift from January 31 in January only', async () => {
    await openAddForm({ date: '2027-01-31' });

    await fillShift('19:00', '04:00', '60');
    await saveForm();

    await expectTotals({ days: '1 day', hours: '8 h', gross: '150,000 won' });
    await pressLabel('Next month');
    await screen.findByText('No work logged this month');
    await expectTotals({ days: '0 days', hours: '0 h', gross: '0 won' });
  });

  it('refuses a break that is longer than the shift', async () => {
    await openAddForm();

    await fillShift('09:00', '09:30', '60');
    await pressText('Save');

    expect(await screen.findByText(/This break leaves less than 30 minutes/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([]);
  });

  it('fills in the pay from man-days and the day rate', async () => {
    await openAddForm();

    await pressText('Man-days × rate');
    await fillFields({ 'Day rate': '16만', 'Man-days': '1.375' });

    expect(screen.getByLabelText(PAY_LABEL)).toHaveDisplayValue('220,000');
  });

  it('clears the computed pay when the day rate is cleared', async () => {
    await openAddForm();
    await pressText('Man-days × rate');
    await fillFields({ 'Day rate': '1' });

    await fillFields({ 'Day rate': '' });

    expect(screen.getByLabelText(PAY_LABEL)).toHaveDisplayValue('');
  });

  it('keeps the typed pay when man-days have no day rate', async () => {
    await openAddForm();
    await fillFields({ [PAY_LABEL]: '200,000' });

    await pressText('Man-days × rate');
    await pressText('1.5');

    expect(screen.getByLabelText(PAY_LABEL)).toHaveDisplayValue('200,000');
  });

  it('recomputes the pay on returning to man-days', async () => {
    await openAddForm();
    await pressText('Man-days × rate');
    await fillFields({ 'Day rate': '16만' });
    await pressText('Amount');
    await fillFields({ [PAY_LABEL]: '90,000' });

    await pressText('Man-days × rate');

    expect(screen.getByLabelText(PAY_LABEL)).toHaveDisplayValue('160,000');
  });

  it('multiplies the pay with the thousands key', async () => {
    await openAddForm();

    await fillFields({ [PAY_LABEL]: '150' });
    await pressText(',000');

    expect(screen.getByLabelText(PAY_LABEL)).toHaveDisplayValue('150,000');
  });

  it('multiplies the pay with the Korean ten-thousands key', async () => {
    await openWorkLog({ language: 'ko' });
    await pressLabel('근무 추가');

    await fillFields({ '일당 (세전)': '15.5' });
    await pressText('만 원');

    expect(screen.getByLabelText('일당 (세전)')).toHaveDisplayValue('155,000');
  });

  it("estimates take-home pay on the date's total at the site", async () => {
    const morning = buildEntry({
      date: '2027-01-31',
      payWon: 50_000,
      deductionType: 'dailyWorker',
    });
    await openAddForm({ entries: [morning] });

    await fillFields(VALID_FIELDS);
    await pressText('Daily worker');

    expect(await screen.findByText('196,520 won')).toBeOnTheScreen();
  });

  it('links pay below the minimum wage to the rights guide', async () => {
    const app = await openAddForm();

    await fillFields({ ...VALID_FIELDS, [PAY_LABEL]: '80,000' });
    await screen.findByText(/10,000 won an hour. The 2027 minimum wage is 10,700 won/);
    await pressText('See your rights');

    expect(app.getCurrentRoute().name).toBe('LaborRights');
  });

  it('shows the pension notice on the eighth day at a site', async () => {
    const entries = [1, 2, 3, 4, 5, 6, 7].map((day) => buildEntry({ date: `2027-01-0${day}` }));
    await openAddForm({ date: '2027-01-08', entries });

    await pressText('예시물류 동탄1센터');

    expect(await screen.findByText(/Jan 8 is your eighth day this month/)).toBeOnTheScreen();
  });

  it('does not repeat the pension notice on the ninth day', async () => {
    const entries = [1, 2, 3, 4, 5, 6, 7, 8].map((day) => buildEntry({ date: `2026-10-0${day}` }));
    await openAddForm({ date: '2026-10-09', entries });

    await pressLabel('예시물류 동탄1센터');

    expect(screen.queryByText(/eighth day/)).toBeNull();
  });

  it('shows the pay that a site chip filled in beside Save', async () => {
    await openAddForm({ entries: [buildEntry({ date: '2026-10-30', payWon: 175_000 })] });

    await pressLabel('예시물류 동탄1센터');

    expect(await screen.findByText('175,000 won')).toBeOnTheScreen();
  });

  it('says when the site already has an entry on that date', async () => {
    await openAddForm({ entries: [buildEntry({ date: '2027-01-31' })] });

    await pressText('예시물류 동탄1센터');

    expect(await screen.findByText(/You already logged this site/)).toBeOnTheScreen();
  });

  it('keeps the values after a failed write, and saves them on retry', async () => {
    await openAddForm();
    await fillFields(VALID_FIELDS);
    failNextWrite('2027-01');

    await pressText('Save');
    await screen.findByText(/Couldn't save on this phone/);
    await saveForm();

    expect(await readEntries()).toMatchObject([{ site: VALID_FIELDS.Site, payWon: 150_000 }]);
  });

  it('stays open while its write is pending', async () => {
    const app = await openAddForm();
    await fillFields(VALID_FIELDS);
    const resumeWrite = blockNextWrite('2027-01');
    await pressText('Save');

    await app.goBack();
    const routeName = app.getCurrentRoute().name;
    const dialog = screen.queryByText('Discard what you typed?');
    resumeWrite();

    expect([routeName, dialog]).toEqual(['WorkEntryForm', null]);
    await screen.findByText('Saved');
  });

  it('asks before discarding typed values', async () => {
    const app = await openAddForm();

    await fillFields({ Site: '평택' });
    await app.goBack();

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('the date at 04:30 on February 1', () => {
  const nightShift = buildEntry({
    date: '2027-01-30',
    shift: { startTime: '19:00', endTime: '04:00', breakMinutes: 60 },
  });

  beforeEach(async () => {
    setClock('2027-02-01T04:30:00+09:00');
    await openWorkLog({ entries: [nightShift] });
  });

  async function readAddedDate() {
    return (await readEntries()).find(({ id }) => id !== nightShift.id).date;
  }

  it('is January 31 for a night shift repeated in three taps', async () => {
    await pressLabel('Add work');
    await pressText(nightShift.site);
    await screen.findByText('Set to yesterday, when this night shift began.');
    await saveForm();

    expect(await readAddedDate()).toBe('2027-01-31');
  });

  it('stays as picked in the form', async () => {
    await pressLabel('Add work');
    await pressText(nightShift.site);
    await pickDateTime('date', '2027-02-01');
    await saveForm();

    expect(await readAddedDate()).toBe('2027-02-01');
  });

  it('stays as picked in the calendar', async () => {
    await pressTestId('work-log-day-2027-02-01');
    await pressText(nightShift.site);
    await saveForm();

    expect(await readAddedDate()).toBe('2027-02-01');
  });

  it('is today for day work, whichever month is shown', async () => {
    await pressLabel('Previous month');

    await addEntry();

    expect(await readAddedDate()).toBe('2027-02-01');
  });
});

describe('editing an entry', () => {
  it('moves the entry to another month and shows that month', async () => {
    await openEditForm();

    await pickDateTime('date', '2026-03-02');
    await saveForm();

    expect(screen.getByTestId('work-log-month')).toHaveTextContent('March 2026');
    expect(await readEntries()).toMatchObject([{ date: '2026-03-02' }]);
  });

  it('deletes with the visible button and offers Undo', async () => {
    await openEditForm();

    await pressText('Delete');

    expect(await screen.findByText('Undo')).toBeOnTheScreen();
    expect(await readEntries()).toEqual([]);
  });

  it('opens a review with the site name marked private', async () => {
    const app = await openEditForm();

    await pressText('Review this site');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Composer',
      params: { board: 'review', siteName: '예시물류 동탄1센터', isSiteNamePrivate: true },
    });
  });

  it('asks a visitor to sign in before a review', async () => {
    const app = await openEditForm({ account: 'visitor' });

    await pressText('Review this site');

    expect(app.getCurrentRoute().name).toBe('AgeGate');
  });
});
