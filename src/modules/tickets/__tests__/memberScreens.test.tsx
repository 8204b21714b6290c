import { act, screen, userEvent, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { renderApp } from '../../../../tests/support/renderApp';
import { waitForImminentRollover } from '../../../../tests/support/rollover';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(waitForImminentRollover);

const PRIZE = {
  id: 'prize-1',
  weekId: '2026-W53',
  closesAt: '2027-01-02T18:00:00+09:00',
  prize: 'Coffee voucher',
  status: 'ready',
  voucherCode: null,
  claimedAt: null,
};

async function openTickets({ arrange, ...options } = {}) {
  const app = await renderApp({
    route: ['Tabs', { screen: 'Tickets' }],
    prepare: ({ fakeApi }) => arrange?.(fakeApi.data.tickets),
    ...options,
  });
  await screen.findByTestId(options.account === 'visitor' ? 'sign-in-prompt' : 'tickets-prize');
  return app;
}

async function openPastDraw(overrides, prizes = []) {
  const app = await openTickets({
    arrange(data) {
      Object.assign(data.pastDraws[0], overrides);
      data.prizes = prizes;
    },
  });
  await userEvent.press(await screen.findByTestId(/^draw-card-/));
  await screen.findByText('Tickets entered');
  return app;
}

describe('Tickets tab', () => {
  test("shows the week's count, the prize and what can still be earned today", async () => {
    await openTickets();

    expect(screen.getByTestId('tickets-count')).toHaveTextContent('3 tickets');
    expect(screen.getByText('편의점 상품권 5,000원')).toBeVisible();
    expect(screen.getByText('You can earn 13 more today')).toBeVisible();
  });

  test("lists a past draw with its numbers and its winner's nickname", async () => {
    await openTickets();

    expect(
      await screen.findByLabelText('Winning numbers 3, 6, 15, 25, 35, 42, bonus 21'),
    ).toBeVisible();
    expect(screen.getByText('Winner: 철근김반장')).toBeVisible();
  });

  test('lets a visitor read the rules', async () => {
    await openTickets({ account: 'visitor' });

    await userEvent.press(screen.getByRole('button', { name: 'Draw rules' }));

    expect(await screen.findByText(/Apple and Google are not sponsors/)).toBeOnTheScreen();
  });

  test('disables check-in while offline', async () => {
    const app = await openTickets();

    await app.setOnline(false);

    expect(screen.getByTestId('tickets-checkin')).toBeDisabled();
    expect(screen.getByText('Check-in needs a connection.')).toBeVisible();
  });

  test('disables check-in for a suspended member', async () => {
    await openTickets({ account: 'suspended' });

    expect(screen.getByTestId('tickets-checkin')).toBeDisabled();
  });

  test('shows a check-in whose response was dropped', async () => {
    const app = await openTickets();
    app.intercept = async (request, send) => {
      const response = await send();
      if (request.route === 'POST /checkin') throw createNetworkError();
      return response;
    };

    await userEvent.press(screen.getByTestId('tickets-checkin'));

    expect(await screen.findByRole('button', { name: 'Checked in today' })).toBeDisabled();
  });
});

describe('claim panel', () => {
  test('reveals the voucher code and copies it', async () => {
    await openTickets({ arrange: (data) => data.prizes.push({ ...PRIZE }) });

    await userEvent.press(await screen.findByRole('button', { name: 'Show voucher code' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Copy code' }));

    expect(screen.getByTestId('prize-code')).toHaveTextContent('9900-4821-7365-0001');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('9900-4821-7365-0001');
  });

  test('explains a voucher that is not in stock yet', async () => {
    await openTickets({
      arrange: (data) => data.prizes.push({ ...PRIZE, status: 'awaitingVoucher' }),
    });

    expect(await screen.findByText(/We're getting your voucher/)).toBeVisible();
    expect(screen.queryByTestId('prize-claim')).toBeNull();
  });

  test('moves an old claim to My prizes', async () => {
    const claim = { status: 'claimed', voucherCode: 'OLD-CODE', claimedAt: '2020-01-05T00:00:00Z' };
    await openTickets({ arrange: (data) => data.prizes.push({ ...PRIZE, ...claim }) });
    const row = await screen.findByTestId('tickets-my-prizes');
    expect(screen.queryByText('OLD-CODE')).toBeNull();

    await userEvent.press(row);

    expect(await screen.findByText('OLD-CODE')).toBeVisible();
  });

  test('appears on the page of a draw that the member won', async () => {
    await openPastDraw({ myTicketIndices: [6] }, [PRIZE]);

    expect(await screen.findByRole('button', { name: 'Show voucher code' })).toBeVisible();
  });
});

describe('draw detail', () => {
  test('works out the formula', async () => {
    await openPastDraw();

    expect(screen.getByText('3 + 6 + 15 + 25 + 35 + 42 = 126')).toBeVisible();
    expect(screen.getByText('126 × 21 = 2,646')).toBeVisible();
    expect(screen.getByText('2,646 ÷ 10 = 264, remainder 6')).toBeVisible();
  });

  test("lists the member's ticket indices", async () => {
    await openPastDraw();

    expect(screen.getByTestId('draw-my-tickets')).toHaveTextContent(/No\. 2No\. 9$/);
  });

  test('marks a result that the operator entered', async () => {
    await openPastDraw({ isEnteredByOperator: true });

    expect(screen.getByText('Entered by the operator')).toBeVisible();
  });

  test('explains a week without tickets', async () => {
    await openPastDraw({ ticketCount: 0, winners: [], myTicketIndices: [] });

    expect(screen.getByText('No tickets were entered, so there is no winner.')).toBeVisible();
    expect(screen.queryByText('How this was decided')).toBeNull();
  });

  test('marks the winner in the ordered ticket list', async () => {
    await openPastDraw();

    await userEvent.press(screen.getByTestId('draw-open-entries'));

    expect(within(await screen.findByTestId('draw-entry-6')).getByText('Won')).toBeVisible();
  });

  test.each(['draw:settled', 'connect'])('shows the result on the %s event', async (eventName) => {
    const app = await openPastDraw({ status: 'closed' });
    const [draw] = app.fakeApi.data.tickets.pastDraws;
    draw.status = 'settled';

    await act(async () => app.services.realtime.emit(eventName, { weekId: draw.weekId }));

    expect(await screen.findByTestId('draw-winner')).toHaveTextContent(/철근김반장/);
  });
});
