from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class NotificationType(StrEnum):
    INCENTIVE = "incentive"
    REPLY = "reply"
    MODERATION = "moderation"
    DRAW_RESULT = "drawResult"


class ModerationOutcome(StrEnum):
    POST_HIDDEN = "postHidden"
    POST_RESTORED = "postRestored"
    COMMENT_HIDDEN = "commentHidden"
    COMMENT_RESTORED = "commentRestored"
    SUSPENDED = "suspended"
    SUSPENSION_LIFTED = "suspensionLifted"


class Notification(Base):
    """One event, stored once however many members receive it."""

    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    type: Mapped[NotificationType]
    # Identifies the event, so that a repeated send stores nothing. Null if repeats are distinct.
    event_key: Mapped[str | None] = mapped_column(unique=True)
    # The fields of this type's details schema.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The commenter of a reply. A recipient who has blocked this member does not see the row.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class NotificationRecipient(Base):
    """One row of a member's inbox."""

    __tablename__ = "notification_recipients"
    __table_args__ = (
        Index("ix_notification_inbox", "user_id", "created_at", "notification_id"),
        Index(
            "ix_notification_pending",
            "user_id",
            "created_at",
            "notification_id",
            postgresql_where=text("NOT is_read AND NOT is_delivered"),
        ),
    )

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # A copy of Notification.created_at, so that one index orders the inbox.
    created_at: Mapped[CreatedAt]
    is_delivered: Mapped[bool] = mapped_column(default=False)
    is_read: Mapped[bool] = mapped_column(default=False)


class PushToken(Base):
    """The random id of the one installation that receives a member's notifications."""

    __tablename__ = "push_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    token: Mapped[str]


class AlertPref(Base):
    """A member's choices. A member without a row has those of `create_default_alert_pref`."""

    __tablename__ = "alert_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    incentives: Mapped[bool]
    min_amount_won: Mapped[int | None]
    # Empty means every region.
    regions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    draw_results: Mapped[bool]
    replies: Mapped[bool]
