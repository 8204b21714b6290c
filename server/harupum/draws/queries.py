"""Reads of draws and their entries."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, select
from sqlalchemy.orm import selectinload

from harupum.core.errors import ApiError, NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.draws.models import Draw, DrawEntry, DrawStatus, DrawWinner
from harupum.tickets.models import Ticket
from harupum.tickets.week_lock import get_open_week
from harupum.tickets.weeks import DrawWeek

INITIAL_PRIZE = "편의점 상품권"
ENTRY_CHUNK_SIZE = 10_000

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
        .where(Ticket.user_id == member_id, Ticket.week_id == week_id)
    )
    # A settled prize outlives its ticket in the ledger.
    won_indices = select(DrawWinner.ticket_index).filter_by(user_id=member_id, week_id=week_id)
    return DrawDetail(draw, sorted(db.session.scalars(held_indices.union(won_indices))))


def list_entries(week_id: str, cursor: str | None, limit: int) -> Page[Any]:
    _get_entry_count(week_id)
    statement = select(DrawEntry.ticket_index, DrawEntry.ticket_id).filter_by(week_id=week_id)
    return fetch_page(statement, [DrawEntry.ticket_index], cursor, limit, descending=False)


def stream_entry_text(week_id: str) -> Iterator[str]:
    """Return the entry text in chunks, holding no connection while a slow client reads one."""
    chunks = iterate_entry_text(week_id, _get_entry_count(week_id))

    def release_connection(chunk: str) -> str:
        db.session.rollback()
        return chunk

    return (release_connection(chunk) for chunk in chunks)


def iterate_entry_text(week_id: str, entry_count: int) -> Iterator[str]:
    """Yield the text that `entries_hash` covers: each ticket id in index order, then a newline."""
    joined_ids = func.aggregate_strings(cast(DrawEntry.ticket_id, Text), "\n")
    for start_index in range(0, entry_count, ENTRY_CHUNK_SIZE):
        chunk = db.session.scalar(
            select(joined_ids.aggregate_order_by(DrawEntry.ticket_index)).where(
                DrawEntry.week_id == week_id,
                DrawEntry.ticket_index >= start_index,
                DrawEntry.ticket_index < start_index + ENTRY_CHUNK_SIZE,
            )
        )
        yield f"{chunk}\n"


def _get_entry_count(week_id: str) -> int:
    """Return the number of published entries, or refuse the request while the ids are secret."""
    ticket_count = get_draw(week_id).ticket_count
    if ticket_count is None:
        raise ApiError(409, "draw_not_closed", "Ticket ids are secret until the draw closes.")
    return ticket_count


def _select_draws() -> Select[Draw]:
    return select(Draw).options(selectinload(Draw.winners).joinedload(DrawWinner.user))
