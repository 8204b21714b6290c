import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';

import type {
  DrawDetail,
  DrawEntryPage,
  DrawOperations,
  DrawPage,
  DrawPrizeInput,
  Prize,
  PrizePage,
  TicketWeek,
  VoucherAddition,
  VoucherInput,
} from '@/lib/api';
import { getKoreaDate, toKoreaTime } from '@/lib/korea-time';

import { FakeApiError, getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

const PRIZE = '편의점 상품권 5,000원';

interface FakeTicketsData extends Omit<DrawOperations, 'currentDraw'> {
  week: TicketWeek;
  currentDraw: DrawDetail;
  pastDraws: DrawDetail[];
  prizes: Prize[];
}

function createTicketId(ticketIndex: number): string {
  return `${ticketIndex}c9e6679-7425-40de-944b-e07fc1f90ae7`;
}

function createOpenDraw(weekOffset: number): DrawDetail {
  // Six hours after Saturday 18:00 is Sunday, the first day of date-fns's next week.
  const saturday = addWeeks(endOfWeek(addHours(toKoreaTime(Date.now()), 6)), weekOffset);
  return {
    weekId: format(saturday, "RRRR-'W'II"),
    lotteryRound: 1258 + weekOffset,
    closesAt: `${getKoreaDate(saturday)}T18:00:00+09:00`,
    status: 'open',
    prize: PRIZE,
    prizeCount: 1,
    ticketCount: null,
    entriesHash: null,
    closedAt: null,
    winningNumbers: null,
    bonus: null,
    isEnteredByOperator: false,
    winners: [],
    myTicketIndices: [],
  };
}

function createSettledDraw(): DrawDetail {
  const draw = createOpenDraw(-1);
  return {
    ...draw,
    status: 'settled',
    ticketCount: 10,
    entriesHash: '9f86d081884c7d65'.repeat(4),
    closedAt: draw.closesAt,
    winningNumbers: [3, 6, 15, 25, 35, 42],
    bonus: 21,
    winners: [
      { ticketIndex: 6, ticketId: createTicketId(6), isAwarded: true, nickname: '철근김반장' },
    ],
    myTicketIndices: [2, 9],
  };
}

function createData(): FakeTicketsData {
  const currentDraw = createOpenDraw(0);
  return {
    week: {
      weekId: currentDraw.weekId,
      closesAt: currentDraw.closesAt,
      ticketCount: 3,
      hasCheckedInToday: false,
      postTickets: { earnedCount: 2, dailyCap: 5, ticketsPerAction: 2 },
      commentTickets: { earnedCount: 1, dailyCap: 10, ticketsPerAction: 1 },
    },
    currentDraw,
    pastDraws: [createSettledDraw()],
    prizes: [],
    closedDraws: [],
    voucherStocks: [
      {
        prize: PRIZE,
        availableCount: 4,
        waitingWinnerCount: 0,
        upcomingWinnerCount: 1,
        shortageCount: 0,
      },
    ],
  };
}

export function createFakeTickets(): FakeModule<FakeTicketsData> {
  const data = createData();

  function getDraw({ params }: FakeRequest): DrawDetail {
    const draw = [data.currentDraw, ...data.pastDraws].find(
      ({ weekId }) => weekId === params.weekId,
    );
    if (!draw) throw new FakeApiError(404, 'not_found');
    return draw;
  }

  return {
    data,
    routes: {
      'GET /tickets/week': (): TicketWeek => data.week,
      'POST /checkin': (): TicketWeek =>
        Object.assign(data.week, {
          hasCheckedInToday: true,
          ticketCount: data.week.ticketCount + 1,
        }),
      'GET /draws': (request): DrawPage => paginateItems(data.pastDraws, request),
      'GET /draws/current': (): DrawDetail => data.currentDraw,
      'GET /draws/{weekId}': getDraw,
      'GET /draws/{weekId}/entries': (request): DrawEntryPage => {
        const entries = Array.from(
          { length: getDraw(request).ticketCount ?? 0 },
          (_, ticketIndex) => ({ ticketIndex, ticketId: createTicketId(ticketIndex) }),
        );
        return paginateItems(entries, request);
      },
      'GET /prizes': (request): PrizePage => {
        const isUnclaimedOnly = request.params.isClaimed === 'false';
        return paginateItems(
          data.prizes.filter((prize) => !isUnclaimedOnly || prize.status !== 'claimed'),
          request,
        );
      },
      'PUT /prizes/{prizeId}/claim': ({ params }): Prize =>
        Object.assign(getItemById(data.prizes, params.prizeId), {
          status: 'claimed',
          voucherCode: '9900-4821-7365-0001',
          claimedAt: new Date().toISOString(),
        }),
      'GET /draw-operations': (): DrawOperations => data,
      'PUT /draws/{weekId}/prize': (request: FakeRequest<DrawPrizeInput>): DrawDetail =>
        Object.assign(getDraw(request), request.body),
      'POST /vouchers': ({ body }: FakeRequest<VoucherInput>): VoucherAddition => {
        for (const stock of data.voucherStocks) stock.availableCount += body.codes.length;
        return { addedCount: body.codes.length, duplicateCount: 0 };
      },
      'DELETE /vouchers': (): void => {
        for (const stock of data.voucherStocks) stock.availableCount = 0;
      },
    },
  };
}
