"""The operations that other packages call. Each runs in the caller's transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, and_, any_, delete, literal, select, update

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User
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
    is_recipient = and_(
        User.id == post_author_id,
        is_not_blocked(User.id, commenter_id),
        is_not_turned_off(AlertPref.replies),
    )
    if db.session.scalar(select(User.id).where(is_recipient)) is None:
        return
    send_notification(
        NotificationType.REPLY,
        {"post_id": str(post_id)},
        is_recipient,
        event_key=_get_reply_event_key(comment_id),
        actor_id=commenter_id,
    )


def delete_reply_notifications(*comment_ids: UUID) -> None:
    """Delete the notifications of deleted comments, which would still name their writers."""
    event_keys = [_get_reply_event_key(comment_id) for comment_id in comment_ids]
    db.session.execute(
        delete(Notification).where(Notification.event_key == any_(literal(event_keys, ARRAY(Text))))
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
        User.id == member_id,
    )


def notify_draw_result(
    *, week_id: str, participant_ids: Select[UUID], winner_ids: Collection[UUID]
) -> None:
    """Notify each participant once. `participant_ids` may select duplicates."""
    has_alerts_on = is_not_turned_off(AlertPref.draw_results)
    is_winner = User.id.in_(winner_ids)
    send_notification(
        NotificationType.DRAW_RESULT,
        {"week_id": week_id, "is_winner": True},
        has_alerts_on & is_winner,
        event_key=f"draw-winners:{week_id}",
    )
    send_notification(
        NotificationType.DRAW_RESULT,
        {"week_id": week_id, "is_winner": False},
        has_alerts_on & ~is_winner & User.id.in_(participant_ids),
        event_key=f"draw-participants:{week_id}",
    )


def notify_voucher_ready(*, week_id: str, winner_id: UUID) -> None:
    """Notify a winner whose voucher was not in stock at settlement."""
    send_notification(
        NotificationType.DRAW_RESULT,
        {"week_id": week_id, "is_winner": True, "is_late_voucher": True},
        is_not_turned_off(AlertPref.draw_results) & (User.id == winner_id),
    )


def delete_member_notifications(member_id: UUID) -> None:
    """Delete the member's inbox, preferences and push token, and unlink their replies."""
    # The lock orders a simultaneous `send_notification` entirely before or after this deletion.
    db.session.execute(select(User.id).filter_by(id=member_id).with_for_update())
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


def _get_reply_event_key(comment_id: UUID) -> str:
    return f"reply:{comment_id}"
