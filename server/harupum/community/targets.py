"""Posts and comments as the targets of reports, blocks and moderator decisions."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from harupum.accounts.models import User
from harupum.community.access import lock_comment, lock_post
from harupum.community.comments import set_comment_status
from harupum.community.models import Comment, ContentStatus, HiddenReason, Post, TargetType
from harupum.community.site_aggregates import maintain_site_aggregates
from harupum.core.errors import NotFoundError
from harupum.core.extensions import db


@dataclass(frozen=True)
class Target:
    """A snapshot of a post or comment. Deleted content has empty text."""

    target_type: TargetType
    id: UUID
    post_id: UUID
    author: User
    status: ContentStatus
    hidden_reason: HiddenReason | None
    title: str | None
    body: str
    site_name: str | None


def lock_target(target_type: TargetType, target_id: UUID) -> Target:
    """Lock and return content of any status. An unknown id is refused with 404."""
    if target_type is TargetType.POST:
        return _create_target(lock_post(target_id))
    return _create_target(lock_comment(target_id))


def find_targets(target_ids: Collection[UUID]) -> dict[UUID, Target]:
    """Return the posts and comments among `target_ids`, by id, in two queries."""
    posts = db.session.scalars(
        select(Post).where(Post.id.in_(target_ids)).options(joinedload(Post.author))
    )
    comments = db.session.scalars(
        select(Comment).where(Comment.id.in_(target_ids)).options(joinedload(Comment.author))
    )
    contents: list[Post | Comment] = [*posts, *comments]
    return {content.id: _create_target(content) for content in contents}


def hide_target(target: Target, reason: HiddenReason) -> None:
    """Hide a locked target, or change the reason of a hidden one."""
    _set_status(target, ContentStatus.HIDDEN, reason)


def restore_target(target: Target) -> None:
    """Make a locked target visible again."""
    _set_status(target, ContentStatus.VISIBLE, None)


def _set_status(target: Target, status: ContentStatus, reason: HiddenReason | None) -> None:
    if target.status is ContentStatus.DELETED:
        raise NotFoundError(f"The {target.target_type} {target.id} has been deleted.")
    if target.target_type is TargetType.COMMENT:
        set_comment_status(db.session.get_one(Comment, target.id), status, reason)
        return
    post = db.session.get_one(Post, target.id)
    with maintain_site_aggregates(post.author_id, [post.site_id]):
        post.status = status
        post.hidden_reason = reason


def _create_target(content: Post | Comment) -> Target:
    return Target(
        target_type=TargetType.POST if isinstance(content, Post) else TargetType.COMMENT,
        id=content.id,
        post_id=content.id if isinstance(content, Post) else content.post_id,
        author=content.author,
        status=content.status,
        hidden_reason=content.hidden_reason,
        title=content.title if isinstance(content, Post) else None,
        body=content.body,
        site_name=content.site_name if isinstance(content, Post) else None,
    )
