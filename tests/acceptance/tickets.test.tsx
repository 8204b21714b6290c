import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { confirmDialog, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitForImminentRollover } from '../support/rollover';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

beforeEach(waitForImminentRollover);

function openTickets(account) {
  return renderApp({ server, account, route: ['Tabs', { screen: 'Tickets' }] });
}

function runDrawCommand(...options) {
  return server.runPython('-m', 'dev', 'settle-draw', ...options);
}

async function getOpenWeekId() {
  return (await server.http.get('/draws/current')).data.weekId;
}

async function registerMemberWithTicket() {
  const member = await server.registerMember();
  await member.http.post('/checkin');
  return member;
}

async function findTicketOwner(members, weekId, ticketIndex) {
  const responses = await Promise.all(members.map(({ http }) => http.get(`/draws/${weekId}`)));
  return members[responses.findIndex(({ data }) => data.myTicketIndices.includes(ticketIndex))];
}

test('acceptance check 5: a second check-in on one day is disabled and changes nothing', async () => {
  const member = await server.registerMember();
  await openTickets(member);
  await userEvent.press(await screen.findByRole('button', { name: 'Check in' }));
  const usedButton = await screen.findByRole('button', { name: 'Checked in today' });

  await userEvent.press(usedButton);

  expect(usedButton).toBeDisabled();
  expect(screen.getByTestId('tickets-count')).toHaveTextContent('1 ticket');
  expect((await member.http.get('/tickets/week')).data.ticketCount).toBe(1);
});

test('acceptance check 9: of 10 tickets, 1 to 6 with bonus 7 select index 7', async () => {
  // Starts a week that holds no ticket from another test.
  await runDrawCommand();
  const weekId = await getOpenWeekId();
  const members = await Promise.all(Array.from({ length: 10 }, registerMemberWithTicket));
  await openTickets(members[0]);
  await screen.findByText('1 ticket');

  await runDrawCommand('--result', '1', '2', '3', '4', '5', '6', '7');

  const winner = await findTicketOwner(members, weekId, 7);
  await userEvent.press(await screen.findByText(`Winner: ${winner.user.nickname}`));
  expect(await screen.findByText('147 ÷ 10 = 14, remainder 7')).toBeVisible();
  expect(screen.getByTestId('draw-winner')).toHaveTextContent(`No. 7${winner.user.nickname}`, {
    exact: false,
  });
});

test('a close updates the open Tickets tab', async () => {
  const weekId = await getOpenWeekId();
  await openTickets(await registerMemberWithTicket());
  await screen.findByText('1 ticket');

  await runDrawCommand('--close-only');

  expect(await screen.findByTestId(`draw-card-${weekId}`)).toHaveTextContent(/Awaiting result/);
  expect(await screen.findByText('0 tickets')).toBeVisible();
});

test('a result that the operator enters is publicly marked', async () => {
  await runDrawCommand('--close-only');
  const app = await renderApp({
    server,
    account: await server.signIn('moderator'),
    route: ['ManageDraws'],
  });
  await userEvent.press((await screen.findAllByTestId('manage-enter-result'))[0]);
  const { weekId } = app.getCurrentRoute().params;

  fireEvent.changeText(await screen.findByLabelText('Six winning numbers'), '6, 5, 4, 3, 2, 1');
  fireEvent.changeText(screen.getByLabelText('Bonus number'), '7');
  await pressButton('Settle draw');
  await confirmDialog();

  await screen.findByText('The draw is settled.');
  expect((await server.http.get(`/draws/${weekId}`)).data).toMatchObject({
    winningNumbers: [1, 2, 3, 4, 5, 6],
    bonus: 7,
    isEnteredByOperator: true,
  });
});

test("a voucher added after the settlement appears on the winner's open screen", async () => {
  await runDrawCommand();
  const { http } = await server.signIn('moderator');
  await http.put(`/draws/${await getOpenWeekId()}/prize`, { prize: 'Coffee', prizeCount: 1 });
  const winner = await registerMemberWithTicket();
  await runDrawCommand();
  await openTickets(winner);
  await screen.findByText(/We're getting your voucher/);

  await http.post('/vouchers', { prize: 'Coffee', codes: ['CAFE-0001'] });

  await pressButton('Show voucher code');
  expect(await screen.findByTestId('prize-code')).toHaveTextContent('CAFE-0001');
});
