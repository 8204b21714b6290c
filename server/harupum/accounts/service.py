"""Changes to an existing account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.exc import IntegrityError

from harupum.accounts.auth import UnauthorizedError
from harupum.accounts.models import Block, User, UserRole, UserStatus
from harupum.accounts.nicknames import to_nickname_key
from harupum.accounts.sessions import revoke_sessions
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.idempotency import delete_member_idempotency_records


class NicknameInUseError(ApiError):
    def __init__(self) -> None:
        message = "Nickname in use"
        super().__init__(409, "nickname_in_use", message, {"nickname": [message]})


def find_member_by_nickname(nickname: str) -> User | None:
    return db.session.scalar(select(User).where(User.nickname_key == to_nickname_key(nickname)))


def lock_member(member_id: UUID) -> User:
    """Serialize the caller's writes until the transaction ends.

    Refuses the request with 401 if the account was deleted while it waited for the lock.
    """
    # FOR NO KEY UPDATE does not conflict with the locks that foreign key checks take.
    member = db.session.get_one(
        User, member_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if member.status is UserStatus.DELETED:
        raise UnauthorizedError
    return member


def change_nickname(member: User, nickname: str) -> User:
    lock_member(member.id)
    member.nickname = nickname
    member.nickname_key = to_nickname_key(nickname)
    try:
        db.session.flush()
    except IntegrityError:
        raise NicknameInUseError from None
    return member


def suspend_member(member: User, until: datetime | None) -> None:
    """Refuse the member's writes up to `until`, or indefinitely if it is None."""
    member.status = UserStatus.SUSPENDED
    member.suspended_until = until


def lift_suspension(member: User) -> None:
    member.status = UserStatus.ACTIVE
    member.suspended_until = None


def erase_account(member: User) -> None:
    """Erase the member's identity, credentials, blocks and stored responses."""
    db.session.execute(
        delete(Block).where(or_(Block.user_id == member.id, Block.blocked_id == member.id))
    )
    delete_member_idempotency_records(member.id)
    revoke_sessions(member)
    member.status = UserStatus.DELETED
    member.role = UserRole.MEMBER
    member.nickname = None
    member.nickname_key = None
    member.birth_year = None
    member.suspended_until = None
    member.recovery_code_hash = None
    member.registration_key_hash = None
