import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { confirmDialog, pressButton, pressTestId } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

async function openManageDraws(arrange) {
  const app = await renderApp({
    account: 'moderator',
    route: ['ManageDraws'],
    prepare: ({ fakeApi }) => arrange?.(fakeApi.data.tickets),
  });
  await screen.findByText('Voucher stock');
  return app;
}

function addClosedDraw(data) {
  data.closedDraws.push({
    ...data.currentDraw,
    weekId: '2026-W53',
    status: 'closed',
    lastFetchAt: '2027-01-02T12:45:00Z',
    lastFetchError: 'The response is not JSON.',
  });
}

async function submitForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressTestId('operator-form-submit');
}

test('a shortage of vouchers is shown', async () => {
  await openManageDraws((data) => Object.assign(data.voucherStocks[0], { shortageCount: 2 }));

  expect(screen.getByText('2 vouchers short')).toBeVisible();
});

test('a changed prize is shown after saving', async () => {
  await openManageDraws();
  await pressButton('Change prize');

  await submitForm({ Prize: 'Coffee', 'Number of prizes': '3' });

  expect(await screen.findByText('Coffee × 3')).toBeVisible();
});

test('a refused prize name keeps its text and shows the reason once', async () => {
  const app = await openManageDraws();
  app.fakeApi.routes['PUT /draws/{weekId}/prize'] = () => {
    throw new FakeApiError(422, 'contact_details_detected', { prize: ['Remove contact details.'] });
  };
  await pressButton('Change prize');

  await submitForm({ Prize: '010-1234-5678' });

  expect(await screen.findByText('Remove contact details.')).toBeVisible();
  expect(screen.getByDisplayValue('010-1234-5678')).toBeVisible();
});

test('pasted codes are added to the stock', async () => {
  await openManageDraws();
  await pressButton('Add voucher codes');

  await submitForm({ 'Voucher codes': 'AAAA-1111\nBBBB-2222' });

  expect(await screen.findByText('Added 2 codes.')).toBeOnTheScreen();
});

test('pasted codes survive a failed save', async () => {
  const app = await openManageDraws();
  await pressButton('Add voucher codes');
  app.intercept = () => Promise.reject(createNetworkError());

  await submitForm({ 'Voucher codes': 'AAAA-1111' });

  expect(await screen.findByText(/Can't connect/)).toBeVisible();
  expect(screen.getByDisplayValue('AAAA-1111')).toBeVisible();
});

test('a form cannot be submitted while offline', async () => {
  const app = await openManageDraws();
  await pressButton('Change prize');

  await app.setOnline(false);

  expect(screen.getByText('Saving needs a connection.')).toBeVisible();
  expect(screen.getByTestId('operator-form-submit')).toBeDisabled();
});

test('the stock is cleared after a confirmation', async () => {
  await openManageDraws();
  await pressButton('Clear stock');

  await confirmDialog();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Clear stock' })).toBeNull());
});

test('a retry that finds no result says so', async () => {
  const app = await openManageDraws(addClosedDraw);
  app.fakeApi.routes['POST /draws/{weekId}/fetch'] = () => ({ status: 'closed' });

  await pressButton('Fetch again');

  expect(await screen.findByText('The result is still unavailable.')).toBeOnTheScreen();
});

test('an entered result is not sent if its confirmation is cancelled', async () => {
  const app = await openManageDraws(addClosedDraw);
  await pressButton('Enter result');
  await submitForm({ 'Six winning numbers': '1 2 3 4 5 6', 'Bonus number': '7' });

  await pressTestId('confirm-dialog-cancel');

  expect(app.requests.filter(({ route }) => route.endsWith('/result'))).toEqual([]);
});
