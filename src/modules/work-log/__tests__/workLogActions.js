import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getKoreaDate } from '@/lib/korea-time';

import { pressTestId } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { addMonths, getMonthOfDate } from '../services/months';
import { storeEntries } from './storeEntries';

export const TODAY = getKoreaDate(Date.now());

/** Starts the app with `entries` stored, and opens the work log at `month`. */
export async function openWorkLog({
  entries = [],
  month = getMonthOfDate(TODAY),
  ...options
} = {}) {
  await storeEntries(entries);
  const app = await renderApp(options);
  await pressTestId('tab-work-log');
  let shownMonth = getMonthOfDate(TODAY);
  while (shownMonth !== month) {
    const step = shownMonth < month ? 1 : -1;
    await pressLabel(step > 0 ? 'Next month' : 'Previous month');
    shownMonth = addMonths(shownMonth, step);
  }
  return app;
}

export async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

/** Types each value of `textByLabel` into the field with that label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

/** `fieldName` is date, startTime or endTime. */
export async function pickDateTime(fieldName, value) {
  await pressTestId(`work-log-form-${fieldName}`);
  await fireEventAsync.changeText(await screen.findByTestId('date-time-input'), value);
  await pressTestId('date-time-confirm');
  await waitFor(() => expect(screen.queryByTestId('date-time-confirm')).toBeNull());
}

export async function saveForm() {
  await pressText('Save');
  await waitFor(() => expect(screen.queryByTestId('work-log-form')).toBeNull());
}

export async function addEntry({ date, site = '예시물류', hours = '8', pay = '120,000' } = {}) {
  await pressLabel('Add work');
  if (date) await pickDateTime('date', date);
  await fillFields({ Site: site, 'Hours worked': hours, 'Pay before deductions': pay });
  await saveForm();
}

/** Runs the row's delete action, which is also what a completed swipe calls. */
export async function deleteRow(date) {
  const row = await screen.findByTestId(`work-log-entry-${date}`);
  const event = { nativeEvent: { actionName: 'delete' } };
  await fireEventAsync(row, 'accessibilityAction', event);
}

export async function pickBackupFile(app, text) {
  app.services.files.fileToPick = { byteCount: text.length, readText: async () => text };
  await pressText('Choose backup file');
}

export async function expectTotals({ days, hours, gross }) {
  await waitFor(() => expect(screen.getByTestId('work-log-total-days')).toHaveTextContent(days));
  expect(screen.getByTestId('work-log-total-hours')).toHaveTextContent(hours);
  expect(screen.getByTestId('work-log-total-gross')).toHaveTextContent(`Gross pay${gross}`);
}
