from uuid import UUID

from harupum.accounts.service import erase_account, lock_member
from harupum.community.member_content import delete_member_content
from harupum.draws.prizes import delete_member_prizes
from harupum.moderation.member_records import delete_member_moderation_records
from harupum.notifications.service import delete_member_notifications
from harupum.tickets.service import delete_member_tickets


def delete_account(member_id: UUID, *, delete_posts: bool) -> None:
    """Erase the account. The member lock keeps a simultaneous write from adding data after it."""
    member = lock_member(member_id)
    delete_member_content(member_id, delete_posts=delete_posts)
    delete_member_moderation_records(member_id)
    delete_member_tickets(member_id)
    delete_member_prizes(member_id)
    delete_member_notifications(member_id)
    erase_account(member)
