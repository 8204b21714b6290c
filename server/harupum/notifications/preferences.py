"""Alert preferences."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import InstrumentedAttribute

from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.core.extensions import db
from harupum.notifications.models import AlertPref


def create_default_alert_pref() -> AlertPref:
    return AlertPref(
        incentives=False, min_amount_won=None, regions=[], draw_results=True, replies=True
    )


def get_alert_pref(member_id: UUID) -> AlertPref:
    return db.session.get(AlertPref, member_id) or create_default_alert_pref()


def replace_alert_pref(member_id: UUID, values: Mapping[str, Any]) -> AlertPref:
    lock_member(member_id)
    return db.session.merge(AlertPref(user_id=member_id, **values))


def is_not_turned_off(toggle: InstrumentedAttribute[bool]) -> ColumnElement[bool]:
    """Return the SQL condition on `User` for a `toggle` that is on by default."""
    return ~exists().where(AlertPref.user_id == User.id, ~toggle)
