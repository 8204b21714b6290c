"""The transition from open to closed."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.realtime import emit_after_commit
from harupum.draws.entries import hash_entries, insert_entries
from harupum.draws.models import Draw, DrawStatus
from harupum.draws.queries import build_open_draw, lock_draw
from harupum.tickets.models import Ticket
from harupum.tickets.week_lock import close_week, get_open_week
from harupum.tickets.weeks import DrawWeek


def create_missing_draws() -> None:
    """Store a draw for each week up to the open one, including weeks missed during downtime."""
    open_week = get_open_week(get_utc_now())
    week = _find_first_missing_week() or open_week
    while week <= open_week:
        draw = build_open_draw(week)
        db.session.execute(
            insert(Draw)
            .values(
                week_id=week.id, status=draw.status, prize=draw.prize, prize_count=draw.prize_count
            )
            .on_conflict_do_nothing()
        )
        week = week.add_weeks(1)


def close_due_draws() -> None:
    create_missing_draws()
    open_week = get_open_week(get_utc_now())
    due_week_ids = db.session.scalars(
        select(Draw.week_id).where(Draw.status == DrawStatus.OPEN, Draw.week_id < open_week.id)
    )
    for week_id in sorted(due_week_ids):
        close_draw(DrawWeek.from_id(week_id))


def close_draw(week: DrawWeek) -> None:
    """Stop the week's grants, then publish its entries. Commits twice and is safe to repeat."""
    close_week(week)
    # This releases the week lock, so that grants do not wait while the entries are copied.
    db.session.commit()
    draw = lock_draw(week.id)
    if draw.status is DrawStatus.OPEN:
        publish_entries(draw)
    db.session.commit()


def publish_entries(draw: Draw) -> None:
    entry_count = insert_entries(draw.week_id)
    draw.entries_hash = hash_entries(draw.week_id, entry_count)
    draw.ticket_count = entry_count
    draw.status = DrawStatus.CLOSED
    draw.closed_at = get_utc_now()
    emit_after_commit("draw:closed", {"weekId": draw.week_id})


def _find_first_missing_week() -> DrawWeek | None:
    if last_draw_id := db.session.scalar(select(func.max(Draw.week_id))):
        return DrawWeek.from_id(last_draw_id).add_weeks(1)
    if first_ticket_week_id := db.session.scalar(select(func.min(Ticket.week_id))):
        return DrawWeek.from_id(first_ticket_week_id)
    return None
