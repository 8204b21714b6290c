"""A member's notifications: the inbox, and those that the app has yet to display."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, select, update

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.notifications.models import Notification, NotificationRecipient, PushToken

InboxRow = Row[*tuple[Any, ...]]
InboxSelect = Select[*tuple[Any, ...]]

_SORT_COLUMNS: Sequence[Any] = (
    NotificationRecipient.created_at,
    NotificationRecipient.notification_id,
)


def list_notifications(member_id: UUID, cursor: str | None, limit: int) -> Page[InboxRow]:
    return fetch_page(_select_inbox(member_id), _SORT_COLUMNS, cursor, limit)


def list_pending_notifications(member_id: UUID, cursor: str | None, limit: int) -> Page[InboxRow]:
    statement = _select_unread(member_id).where(
        ~NotificationRecipient.is_delivered, exists().where(PushToken.user_id == member_id)
    )
    return fetch_page(statement, _SORT_COLUMNS, cursor, limit, descending=False)


def count_unread_notifications(member_id: UUID) -> int:
    statement = _select_unread(member_id).with_only_columns(func.count())
    return db.session.execute(statement).scalar_one()


def mark_delivered(member_id: UUID, notification_ids: Collection[UUID]) -> None:
    is_listed = NotificationRecipient.notification_id.in_(notification_ids)
    _update_inbox(member_id, is_listed, is_delivered=True)


def mark_read(member_id: UUID, notification_id: UUID) -> None:
    _update_inbox(member_id, NotificationRecipient.notification_id == notification_id, is_read=True)


def mark_all_read(member_id: UUID) -> None:
    _update_inbox(member_id, ~NotificationRecipient.is_read, is_read=True)


def _is_expired() -> ColumnElement[bool]:
    return (Notification.expires_at <= get_utc_now()).is_(True)


def _select_inbox(member_id: UUID) -> InboxSelect:
    actor_nickname = select(User.nickname).where(User.id == Notification.actor_id)
    return (
        select(
            *_SORT_COLUMNS,
            NotificationRecipient.is_read,
            Notification.type,
            Notification.details,
            _is_expired().label("is_expired"),
            actor_nickname.label("actor_nickname"),
        )
        .join_from(NotificationRecipient, Notification)
        .where(
            NotificationRecipient.user_id == member_id,
            is_not_blocked(member_id, Notification.actor_id),
        )
    )


def _select_unread(member_id: UUID) -> InboxSelect:
    return _select_inbox(member_id).where(~NotificationRecipient.is_read, ~_is_expired())


def _update_inbox(member_id: UUID, condition: ColumnElement[bool], **values: bool) -> None:
    db.session.execute(
        update(NotificationRecipient)
        .where(NotificationRecipient.user_id == member_id, condition)
        .values(values)
    )
