from datetime import date

from harupum.core.extensions import db
from harupum.draws.closing import close_draw
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import Draw, DrawStatus
from harupum.draws.settlement import settle_draw
from harupum.tickets.models import Ticket, TicketReason
from harupum.tickets.weeks import DrawWeek

WEEK = DrawWeek(date(2027, 1, 9))
DRAW_PATH = "/draws/2027-W01"
PRIZE = "편의점 상품권 5,000원"
# (1 + 2 + 3 + 4 + 5 + 6) × 7 = 147
RESULT = LotteryResult((1, 2, 3, 4, 5, 6), 7)


def create_tickets(owners, week=WEEK):
    """Create one ticket per item of `owners` and return the tickets in draw order."""
    tickets = [
        Ticket(
            user_id=owner.id,
            week_id=week.id,
            reason=TicketReason.COMMENT,
            korea_date=week.closing_date,
        )
        for owner in owners
    ]
    db.session.add_all(tickets)
    db.session.commit()
    return sorted(tickets, key=lambda ticket: str(ticket.id))


def create_closed_draw(owners=(), prize_count=1, week=WEEK):
    tickets = create_tickets(owners, week)
    db.session.add(
        Draw(week_id=week.id, status=DrawStatus.OPEN, prize=PRIZE, prize_count=prize_count)
    )
    close_draw(week)
    return tickets


def create_settled_draw(owners=(), prize_count=1, week=WEEK):
    tickets = create_closed_draw(owners, prize_count, week)
    settle_draw(week.id, RESULT)
    db.session.commit()
    return tickets
