"""Publishing, listing and withdrawing notices."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from harupum.accounts.models import User
from harupum.audit.service import record_moderator_action
from harupum.core.background import enqueue_after_commit
from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_today, get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.incentives.alerts import expire_alert
from harupum.incentives.models import IncentiveNotice
from harupum.incentives.tasks import send_incentive_alerts


def list_valid_notices(cursor: str | None, limit: int) -> Page[IncentiveNotice]:
    statement = select(IncentiveNotice).where(
        IncentiveNotice.valid_date >= get_korea_today(), IncentiveNotice.withdrawn_at.is_(None)
    )
    sort_columns = [IncentiveNotice.valid_date, IncentiveNotice.id]
    return fetch_page(statement, sort_columns, cursor, limit, descending=False)


def list_all_notices(cursor: str | None, limit: int) -> Page[IncentiveNotice]:
    sort_columns = [IncentiveNotice.created_at, IncentiveNotice.id]
    return fetch_page(select(IncentiveNotice), sort_columns, cursor, limit)


def get_notice(notice_id: UUID, *, with_for_update: bool = False) -> IncentiveNotice:
    notice = db.session.get(IncentiveNotice, notice_id, with_for_update=with_for_update)
    if notice is None:
        raise NotFoundError(f"Incentive notice {notice_id} does not exist.")
    return notice


def publish_notice(moderator: User, values: Mapping[str, Any]) -> IncentiveNotice:
    notice = IncentiveNotice(**values)
    db.session.add(notice)
    db.session.flush()
    _record_action(moderator, "publish_incentive", notice)
    enqueue_after_commit(send_incentive_alerts)
    return notice


def withdraw_notice(moderator: User, notice_id: UUID) -> None:
    # The lock waits for a send in progress, so that `expire_alert` finds its notification.
    notice = get_notice(notice_id, with_for_update=True)
    if notice.withdrawn_at is not None:
        return
    notice.withdrawn_at = get_utc_now()
    expire_alert(notice)
    _record_action(moderator, "withdraw_incentive", notice)


def _record_action(moderator: User, action: str, notice: IncentiveNotice) -> None:
    details = {"site": notice.site, "amountWon": notice.amount_won}
    record_moderator_action(moderator, action, "incentive", str(notice.id), details)
