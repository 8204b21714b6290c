"""Granting and removing tickets. Each function runs in the caller's transaction."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, select

from harupum.accounts.service import lock_member
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now, to_korea_date
from harupum.tickets.models import Ticket, TicketReason
from harupum.tickets.week_lock import get_open_week, lock_open_week


class GrantRule(NamedTuple):
    tickets_per_action: int
    daily_cap: int


GRANT_RULES = {
    TicketReason.CHECKIN: GrantRule(tickets_per_action=1, daily_cap=1),
    TicketReason.POST: GrantRule(tickets_per_action=2, daily_cap=5),
    TicketReason.COMMENT: GrantRule(tickets_per_action=1, daily_cap=10),
}
REVOCATION_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class DailyProgress:
    earned_count: int
    daily_cap: int
    tickets_per_action: int


@dataclass(frozen=True)
class TicketWeek:
    week_id: str
    closes_at: datetime
    ticket_count: int
    has_checked_in_today: bool
    post_tickets: DailyProgress
    comment_tickets: DailyProgress


def grant_post_tickets(member_id: UUID, post_id: UUID) -> int:
    """Return the number of tickets granted, which the daily cap can reduce to 0."""
    return _grant_tickets(member_id, TicketReason.POST, post_id)


def grant_comment_tickets(member_id: UUID, comment_id: UUID) -> int:
    """Return the number of tickets granted, which the daily cap can reduce to 0."""
    return _grant_tickets(member_id, TicketReason.COMMENT, comment_id)


def check_in(member_id: UUID) -> TicketWeek:
    if _grant_tickets(member_id, TicketReason.CHECKIN, ref_id=None) == 0:
        raise ApiError(409, "already_checked_in", "The member has checked in on this Korea date.")
    return get_ticket_week(member_id)


def revoke_content_tickets(content_id: UUID) -> None:
    """Remove the tickets of a post or comment that is deleted within 24 hours of its creation."""
    cutoff = get_utc_now() - REVOCATION_WINDOW
    db.session.execute(
        delete(Ticket).where(Ticket.ref_id == content_id, Ticket.created_at >= cutoff)
    )


def delete_member_tickets(member_id: UUID) -> None:
    db.session.execute(delete(Ticket).where(Ticket.user_id == member_id))


def is_held_in_week(member_id: UUID, week_id: str) -> ColumnElement[bool]:
    """Return the SQL condition for the member's tickets of one week.

    PostgreSQL estimates no rows for a week that is newer than its statistics, so a plain
    `week_id = …` scans the whole week in the (week_id, id) index. A subquery hides the value.
    """
    opaque_week_id = select(literal(week_id)).scalar_subquery()
    return (Ticket.user_id == member_id) & (Ticket.week_id == opaque_week_id)


def get_ticket_week(member_id: UUID) -> TicketWeek:
    now = get_utc_now()
    week = get_open_week(now)
    daily_counts = _count_daily_tickets(member_id, to_korea_date(now))
    ticket_count = db.session.scalars(
        select(func.count()).where(is_held_in_week(member_id, week.id))
    ).one()
    return TicketWeek(
        week_id=week.id,
        closes_at=week.closes_at,
        ticket_count=ticket_count,
        has_checked_in_today=daily_counts[TicketReason.CHECKIN] > 0,
        post_tickets=_get_daily_progress(TicketReason.POST, daily_counts),
        comment_tickets=_get_daily_progress(TicketReason.COMMENT, daily_counts),
    )


def _grant_tickets(member_id: UUID, reason: TicketReason, ref_id: UUID | None) -> int:
    now = get_utc_now()
    today = to_korea_date(now)
    rule = GRANT_RULES[reason]
    lock_member(member_id)
    held_count = _count_daily_tickets(member_id, today)[reason]
    grant_count = min(rule.tickets_per_action, rule.daily_cap - held_count)
    if grant_count <= 0:
        return 0
    week = lock_open_week(now)
    db.session.add_all(
        Ticket(
            user_id=member_id,
            week_id=week.id,
            reason=reason,
            ref_id=ref_id,
            korea_date=today,
            created_at=now,
        )
        for _ in range(grant_count)
    )
    return grant_count


def _count_daily_tickets(member_id: UUID, korea_date: date) -> Counter[TicketReason]:
    return Counter(
        db.session.scalars(
            select(Ticket.reason).where(
                Ticket.user_id == member_id, Ticket.korea_date == korea_date
            )
        )
    )


def _get_daily_progress(reason: TicketReason, daily_counts: Counter[TicketReason]) -> DailyProgress:
    rule = GRANT_RULES[reason]
    return DailyProgress(daily_counts[reason], rule.daily_cap, rule.tickets_per_action)
