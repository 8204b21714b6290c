from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert

from harupum.accounts.models import Block, User, UserStatus
from harupum.accounts.service import lock_member
from harupum.community.models import TargetType
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.moderation.target_checks import (
    get_target,
    require_existing_author,
    require_other_author,
    require_undeleted_target,
)

_SELECT_BLOCKS = select(Block.id, Block.created_at, User.nickname).join(
    User, User.id == Block.blocked_id
)


def block_author(member: User, target_type: TargetType, target_id: UUID) -> Row[*tuple[Any, ...]]:
    """Block the author of the target, or return the block that already exists."""
    lock_member(member.id)
    target = get_target(target_type, target_id)
    # The id of deleted content must not lead to its author's current nickname.
    require_undeleted_target(target)
    author = target.author
    require_other_author(member, author)
    require_existing_author(author)
    db.session.execute(
        insert(Block).values(user_id=member.id, blocked_id=author.id).on_conflict_do_nothing()
    )
    return db.session.execute(
        _SELECT_BLOCKS.where(Block.user_id == member.id, Block.blocked_id == author.id)
    ).one()


def list_blocks(member: User, cursor: str | None, limit: int) -> Page[Any]:
    # A block that was inserted during the other member's account deletion can outlive it.
    statement = _SELECT_BLOCKS.where(Block.user_id == member.id, User.status != UserStatus.DELETED)
    return fetch_page(statement, [Block.created_at, Block.id], cursor, limit)


def delete_block(member: User, block_id: UUID) -> None:
    db.session.execute(delete(Block).where(Block.id == block_id, Block.user_id == member.id))
