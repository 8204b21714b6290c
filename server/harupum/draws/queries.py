"""Reads of draws."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.draws.models import Draw, DrawEntry, DrawStatus, DrawWinner
from harupum.tickets.models import Ticket
from harupum.tickets.service import is_held_in_week
from harupum.tickets.week_lock import get_open_week
from harupum.tickets.weeks import DrawWeek

INITIAL_PRIZE = "편의점 상품권"

_WEEK_ID_PATTERN = re.compile(r"[0-9]{4}-W[0-9]{2}")


@dataclass(frozen=True)
class DrawDetail:
    draw: Draw
    my_ticket_indices: list[int]


def build_open_draw(week: DrawWeek) -> Draw:
    """Return an unsaved draw for `week` that carries over the latest earlier prize."""
    previous_draw = db.session.scalar(
        select(Draw).where(Draw.week_id < week.id).order_by(Draw.week_id.desc()).limit(1)
    )
    return Draw(
        week_id=week.id,
        status=DrawStatus.OPEN,
        prize=previous_draw.prize if previous_draw else INITIAL_PRIZE,
        prize_count=previous_draw.prize_count if previous_draw else 1,
        is_entered_by_operator=False,
    )


def get_current_draw() -> Draw:
    """Return the open week's draw, whether or not the worker has stored it yet."""
    week = get_open_week(get_utc_now())
    return db.session.get(Draw, week.id) or build_open_draw(week)


def get_draw(week_id: str) -> Draw:
    if _WEEK_ID_PATTERN.fullmatch(week_id):
        draw = db.session.scalar(_select_draws().where(Draw.week_id == week_id))
        draw = draw or get_current_draw()
        if draw.week_id == week_id:
            return draw
    raise NotFoundError("No draw has this weekId.")


def lock_draw(week_id: str) -> Draw:
    """Return the current state of a stored draw and serialize changes to it."""
    return db.session.get_one(Draw, week_id, with_for_update=True, populate_existing=True)


def list_past_draws(cursor: str | None, limit: int) -> Page[Draw]:
    statement = _select_draws().where(Draw.week_id < get_open_week(get_utc_now()).id)
    return fetch_page(statement, [Draw.week_id], cursor, limit)


def get_draw_detail(week_id: str, member_id: UUID | None) -> DrawDetail:
    draw = get_draw(week_id)
    if member_id is None:
        return DrawDetail(draw, [])
    held_indices = (
        select(DrawEntry.ticket_index)
        .join(Ticket, Ticket.id == DrawEntry.ticket_id)
        .where(is_held_in_week(member_id, week_id))
    )
    # A settled prize outlives its ticket in the ledger.
    won_indices = select(DrawWinner.ticket_index).filter_by(user_id=member_id, week_id=week_id)
    return DrawDetail(draw, sorted(db.session.scalars(held_indices.union(won_indices))))


def _select_draws() -> Select[Draw]:
    return select(Draw).options(selectinload(Draw.winners).joinedload(DrawWinner.user))
