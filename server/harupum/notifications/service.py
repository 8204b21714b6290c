"""The operations that other packages call. Each runs in the caller's transaction."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User, UserStatus
from harupum.core.extensions import db
from harupum.notifications.dispatch import send_notification
from harupum.notifications.models import (
    AlertPref,
    ModerationOutcome,
    Notification,
    NotificationRecipient,
    NotificationType,
    PushToken,
)
from harupum.notifications.preferences import is_not_turned_off

_SINGLE_RECIPIENT_TYPES = (NotificationType.REPLY, NotificationType.MODERATION)


def notify_reply(
    *, post_author_id: UUID | None, commenter_id: UUID, post_id: UUID, comment_id: UUID
) -> None:
    """Notify the post's author, unless they commented, blocked the commenter or opted out."""
    if post_author_id in (None, commenter_id):
        return
    recipient_ids = _select_member_ids(
        User.id == post_author_id,
        is_not_blocked(User.id, commenter_id),
        is_not_turned_off(AlertPref.replies),
    )
    if db.session.scalar(recipient_ids) is None:
        return
    send_notification(
        NotificationType.REPLY,
        {"post_id": str(post_id)},
        recipient_ids,
        event_key=f"reply:{comment_id}",
        actor_id=commenter_id,
    )


def notify_moderation_outcome(
    *, member_id: UUID | None, outcome: ModerationOutcome, post_id: UUID | None = None
) -> None:
    """Notify the affected member. No preference turns this type off."""
    if member_id is None:
        return
    send_notification(
        NotificationType.MODERATION,
        {"outcome": outcome, "post_id": str(post_id) if post_id else None},
        _select_member_ids(User.id == member_id),
    )


def notify_draw_result(
    *, week_id: str, participant_ids: Select[Any], winner_ids: Collection[UUID]
) -> None:
    """Notify each participant once. `participant_ids` may select duplicates and nulls."""
    recipient_ids = _select_member_ids(is_not_turned_off(AlertPref.draw_results))
    send_notification(
        NotificationType.DRAW_RESULT,
        {"week_id": week_id, "is_winner": True},
        recipient_ids.where(User.id.in_(winner_ids)),
        event_key=f"draw-winners:{week_id}",
    )
    send_notification(
        NotificationType.DRAW_RESULT,
        {"week_id": week_id, "is_winner": False},
        recipient_ids.where(User.id.in_(participant_ids), User.id.not_in(winner_ids)),
        event_key=f"draw-participants:{week_id}",
    )


def delete_member_notifications(member_id: UUID) -> None:
    """Delete the member's inbox, preferences and push token, and unlink their replies."""
    db.session.execute(
        delete(Notification).where(
            Notification.type.in_(_SINGLE_RECIPIENT_TYPES),
            Notification.id == NotificationRecipient.notification_id,
            NotificationRecipient.user_id == member_id,
        )
    )
    db.session.execute(
        update(Notification).where(Notification.actor_id == member_id).values(actor_id=None)
    )
    for model in (NotificationRecipient, AlertPref, PushToken):
        db.session.execute(delete(model).where(model.user_id == member_id))


def _select_member_ids(*conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(User.id).where(User.status != UserStatus.DELETED, *conditions)
