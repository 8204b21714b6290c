"""Three settled draws, the latest won by the member test login, and a voucher stock."""

import random
from datetime import timedelta

from sqlalchemy import select

from dev.fake_lottery import FakeLotteryClient
from dev.seed.accounts import SeedMembers
from harupum.accounts.models import User
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.draws.closing import publish_entries
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import Draw, DrawStatus
from harupum.draws.settlement import compute_winning_indices, settle_draw
from harupum.draws.vouchers import add_to_stock
from harupum.tickets.models import Ticket, TicketReason
from harupum.tickets.weeks import DrawWeek

PRIZE = "편의점 상품권 5,000원"
PRIZE_COUNT = 3
PAST_WEEK_COUNT = 3
VOUCHER_COUNT = 15


def seed_draws(members: SeedMembers) -> None:
    add_to_stock(PRIZE, [f"9900-4821-7365-{index:04}" for index in range(VOUCHER_COUNT)])
    current_week = DrawWeek.from_instant(get_utc_now())
    for week_offset in range(-PAST_WEEK_COUNT, 0):
        week = current_week.add_weeks(week_offset)
        result = FakeLotteryClient().fetch_result(week.lottery_round, week.closing_date)
        _create_tickets(week, [members.member, *members.others])
        if week_offset == -1:
            _transfer_winning_ticket(week, result, members.member)
        draw = Draw(week_id=week.id, status=DrawStatus.OPEN, prize=PRIZE, prize_count=PRIZE_COUNT)
        db.session.add(draw)
        db.session.flush()
        publish_entries(draw)
        draw.closed_at = week.closes_at
        settle_draw(week.id, result)


def _create_tickets(week: DrawWeek, participants: list[User]) -> None:
    generator = random.Random(week.lottery_round)
    created_at = week.closes_at - timedelta(days=2)
    db.session.add_all(
        Ticket(
            user_id=participant.id,
            week_id=week.id,
            reason=TicketReason.COMMENT,
            korea_date=created_at.date(),
            created_at=created_at,
        )
        for participant in participants
        for _ in range(generator.randint(3, 10))
    )


def _transfer_winning_ticket(week: DrawWeek, result: LotteryResult, recipient: User) -> None:
    tickets = db.session.scalars(
        select(Ticket).filter_by(week_id=week.id).order_by(Ticket.id)
    ).all()
    [winning_index] = compute_winning_indices(result, len(tickets), prize_count=1)
    tickets[winning_index].user_id = recipient.id
