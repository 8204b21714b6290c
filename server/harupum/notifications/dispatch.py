"""Stores a notification for its recipients and announces it to their sockets."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from harupum.accounts.models import User, UserStatus
from harupum.accounts.sessions import get_member_room
from harupum.core.extensions import db, socketio
from harupum.core.korea_time import get_utc_now
from harupum.core.transactions import run_after_commit
from harupum.notifications.models import Notification, NotificationRecipient, NotificationType

ROOMS_PER_REDIS_MESSAGE = 1000


def send_notification(
    notification_type: NotificationType,
    details: Mapping[str, object],
    is_recipient: ColumnElement[bool],
    *,
    event_key: str | None = None,
    actor_id: UUID | None = None,
    expires_at: datetime | None = None,
) -> int:
    """Notify the members who meet `is_recipient`, a condition on `User`, and return their count.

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
    run_after_commit(lambda: _emit_new_notification(notification_id))
    return _insert_recipients(notification_id, is_recipient)


def expire_notification(event_key: str) -> None:
    """Stop presenting the notification as new. It stays in the inbox, marked as expired."""
    db.session.execute(
        update(Notification)
        .where(Notification.event_key == event_key)
        .values(expires_at=get_utc_now())
    )


def _insert_recipients(notification_id: UUID, is_recipient: ColumnElement[bool]) -> int:
    recipients = (
        select(User.id, literal(notification_id))
        .where(User.status != UserStatus.DELETED, is_recipient)
        # Waits for an account deletion in progress, after which `status` is checked again.
        .with_for_update(read=True, key_share=True)
    )
    result = db.session.connection().execute(
        insert(NotificationRecipient).from_select(["user_id", "notification_id"], recipients),
        execution_options={"preserve_rowcount": True},
    )
    return result.rowcount


def _emit_new_notification(notification_id: UUID) -> None:
    """Read the recipients in batches, so that memory use does not depend on their count."""
    payload = {"notificationId": str(notification_id)}
    statement = (
        select(NotificationRecipient.user_id)
        .filter_by(notification_id=notification_id)
        .execution_options(yield_per=ROOMS_PER_REDIS_MESSAGE)
    )
    with db.engine.connect() as connection, connection.scalars(statement) as member_ids:
        for batch in member_ids.partitions():
            rooms = [get_member_room(member_id) for member_id in batch]
            # python-socketio accepts a list of rooms; the type stubs omit it.
            socketio.emit("notification:new", payload, to=rooms)  # type: ignore[arg-type]
