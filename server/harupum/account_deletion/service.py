from uuid import UUID

from sqlalchemy import func, select

from harupum.accounts.service import erase_account, lock_member
from harupum.community.member_content import delete_member_content
from harupum.core.extensions import db
from harupum.draws.prizes import delete_member_prizes
from harupum.moderation.member_records import delete_member_moderation_records
from harupum.notifications.service import delete_member_notifications
from harupum.tickets.service import delete_member_tickets


def delete_account(member_id: UUID, *, delete_posts: bool) -> None:
    """Erase the account. The member lock keeps a simultaneous write from adding data after it."""
    _lock_deletions()
    member = lock_member(member_id)
    delete_member_content(member_id, delete_posts=delete_posts)
    delete_member_moderation_records(member_id)
    delete_member_tickets(member_id)
    delete_member_prizes(member_id)
    delete_member_notifications(member_id)
    erase_account(member)


def _lock_deletions() -> None:
    """Serialize deletions. Members who reported each other would lock reports in opposite order."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("account_deletion"))))
