"""The ordered list of a closed draw's ticket ids."""

import hashlib
from collections.abc import Iterator
from typing import Any

from sqlalchemy import Text, cast, func, insert, select

from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.draws.models import DrawEntry
from harupum.draws.queries import get_draw
from harupum.tickets.models import Ticket

ENTRY_CHUNK_SIZE = 10_000


def insert_entries(week_id: str) -> int:
    """Copy the week's ticket ids in ascending order, and return their count."""
    ticket_index = func.row_number().over(order_by=Ticket.id) - 1
    result = db.session.connection().execute(
        insert(DrawEntry).from_select(
            ["week_id", "ticket_index", "ticket_id"],
            select(Ticket.week_id, ticket_index, Ticket.id).where(Ticket.week_id == week_id),
        ),
        execution_options={"preserve_rowcount": True},
    )
    return result.rowcount


def hash_entries(week_id: str, entry_count: int) -> str:
    digest = hashlib.sha256()
    for chunk in _iterate_entry_text(week_id, entry_count):
        digest.update(chunk.encode())
    return digest.hexdigest()


def list_entries(week_id: str, cursor: str | None, limit: int) -> Page[Any]:
    _require_entry_count(week_id)
    statement = select(DrawEntry.ticket_index, DrawEntry.ticket_id).filter_by(week_id=week_id)
    return fetch_page(statement, [DrawEntry.ticket_index], cursor, limit, descending=False)


def stream_entry_text(week_id: str) -> Iterator[str]:
    """Return the entry text in chunks, holding no connection while a slow client reads one."""
    chunks = _iterate_entry_text(week_id, _require_entry_count(week_id))

    def release_connection(chunk: str) -> str:
        db.session.rollback()
        return chunk

    return (release_connection(chunk) for chunk in chunks)


def _iterate_entry_text(week_id: str, entry_count: int) -> Iterator[str]:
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


def _require_entry_count(week_id: str) -> int:
    """Return the number of published entries, or refuse the request while the ids are secret."""
    ticket_count = get_draw(week_id).ticket_count
    if ticket_count is None:
        raise ApiError(409, "draw_not_closed", "Ticket ids are secret until the draw closes.")
    return ticket_count
