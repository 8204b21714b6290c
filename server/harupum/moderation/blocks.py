from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert

from harupum.accounts.models import Block, User
from harupum.accounts.service import lock_member
from harupum.community.models import ContentStatus, Post, TargetType
from harupum.community.targets import Target
from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.moderation.target_checks import (
    get_target,
    require_existing_author,
    require_other_author,
)
from harupum.moderation.user_locks import lock_users

_SELECT_BLOCKS = select(Block.id, Block.created_at, Block.blocked_nickname.label("nickname"))


def block_author(member: User, target_type: TargetType, target_id: UUID) -> Row[*tuple[Any, ...]]:
    """Block the author of the target, or return the block that already exists."""
    target = get_target(target_type, target_id)
    # The id of hidden or deleted content must not lead to its author's current nickname.
    if not _is_public(target):
        raise NotFoundError(f"The {target_type} {target_id} is hidden or deleted.")
    author = target.author
    lock_users(member.id, author.id)
    lock_member(member.id)
    require_other_author(member, author)
    require_existing_author(author)
    db.session.execute(
        insert(Block)
        .values(user_id=member.id, blocked_id=author.id, blocked_nickname=author.nickname)
        .on_conflict_do_nothing()
    )
    return db.session.execute(
        _SELECT_BLOCKS.where(Block.user_id == member.id, Block.blocked_id == author.id)
    ).one()


def list_blocks(member: User, cursor: str | None, limit: int) -> Page[Any]:
    statement = _SELECT_BLOCKS.where(Block.user_id == member.id)
    return fetch_page(statement, [Block.created_at, Block.id], cursor, limit)


def delete_block(member: User, block_id: UUID) -> None:
    db.session.execute(delete(Block).where(Block.id == block_id, Block.user_id == member.id))


def _is_public(target: Target) -> bool:
    post = db.session.get_one(Post, target.post_id)
    return target.status is ContentStatus.VISIBLE and post.status is ContentStatus.VISIBLE
