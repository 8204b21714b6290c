from typing import Any
from uuid import UUID

from sqlalchemy import select

from harupum.accounts.models import User
from harupum.audit.models import AuditEntry
from harupum.core.pagination import Page, fetch_page
from harupum.moderation import suspensions


def list_audit_entries(cursor: str | None, limit: int) -> Page[dict[str, Any]]:
    statement = select(
        AuditEntry.id,
        AuditEntry.action,
        AuditEntry.target_type,
        AuditEntry.target_id,
        AuditEntry.details,
        AuditEntry.created_at,
        User.nickname.label("moderator_nickname"),
    ).join(User)
    page = fetch_page(statement, [AuditEntry.created_at, AuditEntry.id], cursor, limit)
    entries = [row._asdict() for row in page.items]
    _add_member_nicknames(
        [entry for entry in entries if entry["target_type"] == suspensions.AUDIT_TARGET_TYPE]
    )
    return Page(entries, page.next_cursor)


def _add_member_nicknames(suspension_entries: list[dict[str, Any]]) -> None:
    """Add nicknames on read, because a stored copy would outlive the member's account."""
    nicknames = suspensions.find_nicknames(
        [UUID(entry["target_id"]) for entry in suspension_entries]
    )
    for entry in suspension_entries:
        entry["details"]["memberNickname"] = nicknames.get(UUID(entry["target_id"]))
