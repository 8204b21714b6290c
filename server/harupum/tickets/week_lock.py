"""The lock that puts a ticket granted during a close into exactly one week.

Grants share the lock and a close holds it exclusively. A close therefore sees every grant that
began before it, and every later grant sees the close.
"""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from harupum.core.extensions import db
from harupum.tickets.models import ClosedWeek
from harupum.tickets.weeks import DrawWeek

_LOCK_KEY = func.hashtext("tickets.week_lock")


def get_open_week(instant: datetime) -> DrawWeek:
    """Return the week of `instant`, or the first later week that is not closed."""
    week = DrawWeek.from_instant(instant)
    last_closed_id = db.session.scalar(select(func.max(ClosedWeek.week_id)))
    if last_closed_id is None:
        return week
    return max(week, DrawWeek.from_id(last_closed_id).add_weeks(1))


def lock_open_week(instant: datetime) -> DrawWeek:
    """Return the open week and keep it open until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock_shared(_LOCK_KEY)))
    return get_open_week(instant)


def close_week(week: DrawWeek) -> None:
    """Wait for the grants in progress, then send later ones to the next week."""
    db.session.execute(select(func.pg_advisory_xact_lock(_LOCK_KEY)))
    db.session.execute(insert(ClosedWeek).values(week_id=week.id).on_conflict_do_nothing())
