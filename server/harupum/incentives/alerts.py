"""Matches a notice to members' preferences and sends its alert."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, or_, select

from harupum.accounts.models import User
from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_day_start
from harupum.incentives.models import IncentiveNotice, NoticeStatus
from harupum.notifications.dispatch import expire_notification, send_notification
from harupum.notifications.models import AlertPref, NotificationType
from harupum.regions.catalog import list_overlapping_codes


def count_matching_members(region: str, amount_won: int) -> int:
    statement = _select_matching_member_ids(region, amount_won).with_only_columns(func.count())
    return db.session.execute(statement).scalar_one()


def lock_next_unsent_notice() -> IncentiveNotice | None:
    """Return the oldest unsent notice that no other transaction is sending or withdrawing."""
    return db.session.scalar(
        select(IncentiveNotice)
        .where(IncentiveNotice.recipient_count.is_(None))
        .order_by(IncentiveNotice.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_alert(notice: IncentiveNotice) -> None:
    """Notify the matching members, if `notice` is still valid, and record it as sent."""
    if notice.status is not NoticeStatus.VALID:
        notice.recipient_count = 0
        return
    notice.recipient_count = send_notification(
        NotificationType.INCENTIVE,
        {
            "notice_id": str(notice.id),
            "site": notice.site,
            "amount_won": notice.amount_won,
            "valid_date": notice.valid_date.isoformat(),
        },
        User.id.in_(_select_matching_member_ids(notice.region, notice.amount_won)),
        event_key=_get_event_key(notice),
        expires_at=get_korea_day_start(notice.valid_date + timedelta(days=1)),
    )


def expire_alert(notice: IncentiveNotice) -> None:
    expire_notification(_get_event_key(notice))


def _get_event_key(notice: IncentiveNotice) -> str:
    return f"incentive:{notice.id}"


def _select_matching_member_ids(region: str, amount_won: int) -> Select[UUID]:
    return select(AlertPref.user_id).where(
        AlertPref.incentives,
        func.coalesce(AlertPref.min_amount_won, 0) <= amount_won,
        or_(AlertPref.regions == [], AlertPref.regions.overlap(list_overlapping_codes(region))),
    )
