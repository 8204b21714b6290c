"""Stores a notification for its recipients and announces it to their sockets."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, literal, update
from sqlalchemy.dialects.postgresql import insert

from harupum.accounts.sessions import get_member_room
from harupum.core.extensions import db, socketio
from harupum.core.korea_time import get_utc_now
from harupum.core.transactions import run_after_commit
from harupum.notifications.models import Notification, NotificationRecipient, NotificationType

ROOMS_PER_REDIS_MESSAGE = 1000


def send_notification(
    notification_type: NotificationType,
    details: Mapping[str, object],
    recipient_ids: Select[UUID],
    *,
    event_key: str | None = None,
    actor_id: UUID | None = None,
    expires_at: datetime | None = None,
) -> int:
    """Notify the distinct members that `recipient_ids` selects, and return their count.

    A repeat with the same `event_key` notifies no one.
    """
    notification_id = db.session.scalar(
        insert(Notification)
        .values(
            type=notification_type,
            event_key=event_key,
            details=details,
            actor_id=actor_id,
            expires_at=expires_at,
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is None:
        return 0
    member_ids = db.session.scalars(
        insert(NotificationRecipient)
        .from_select(
            ["user_id", "notification_id"], recipient_ids.add_columns(literal(notification_id))
        )
        .returning(NotificationRecipient.user_id)
    ).all()
    run_after_commit(lambda: _emit_new_notification(notification_id, member_ids))
    return len(member_ids)


def expire_notification(event_key: str) -> None:
    """Stop presenting the notification as new. It stays in the inbox, marked as expired."""
    db.session.execute(
        update(Notification)
        .where(Notification.event_key == event_key)
        .values(expires_at=get_utc_now())
    )


def _emit_new_notification(notification_id: UUID, member_ids: Sequence[UUID]) -> None:
    payload = {"notificationId": str(notification_id)}
    for start_index in range(0, len(member_ids), ROOMS_PER_REDIS_MESSAGE):
        batch = member_ids[start_index : start_index + ROOMS_PER_REDIS_MESSAGE]
        rooms = [get_member_room(member_id) for member_id in batch]
        # python-socketio accepts a list of rooms; the type stubs omit it.
        socketio.emit("notification:new", payload, to=rooms)  # type: ignore[arg-type]
