from uuid import UUID

from sqlalchemy import delete, select

from harupum.accounts.models import User
from harupum.announcements.models import Announcement
from harupum.audit.service import record_moderator_action
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page


def list_announcements(cursor: str | None, limit: int) -> Page[Announcement]:
    sort_columns = [Announcement.created_at, Announcement.id]
    return fetch_page(select(Announcement), sort_columns, cursor, limit)


def publish_announcement(moderator: User, title: str, body: str) -> Announcement:
    announcement = Announcement(title=title, body=body)
    db.session.add(announcement)
    db.session.flush()
    _record_action(moderator, "publish_announcement", announcement.id, title)
    return announcement


def delete_announcement(moderator: User, announcement_id: UUID) -> None:
    title = db.session.scalar(
        delete(Announcement).where(Announcement.id == announcement_id).returning(Announcement.title)
    )
    if title is not None:
        _record_action(moderator, "delete_announcement", announcement_id, title)


def _record_action(moderator: User, action: str, announcement_id: UUID, title: str) -> None:
    record_moderator_action(moderator, action, "announcement", announcement_id, {"title": title})
