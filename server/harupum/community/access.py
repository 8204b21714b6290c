"""Loading and locking content, and the rules for who may read or change it.

Every write locks in one order: the caller, site merges, posts, site summaries.
"""

from uuid import UUID

from sqlalchemy import select

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User
from harupum.community.models import Comment, ContentStatus, Post
from harupum.core.errors import ApiError, ForbiddenError, NotFoundError
from harupum.core.extensions import db
from harupum.sites.service import block_site_merges


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"No post has the id {post_id}.")


class PostHiddenError(ApiError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(403, "post_hidden", f"The post {post_id} is hidden.")


def is_author(viewer: User | None, content: Post | Comment) -> bool:
    return viewer is not None and viewer.id == content.author_id


def can_read_hidden_post(viewer: User | None, post: Post) -> bool:
    is_active_moderator = viewer is not None and viewer.is_moderator and not viewer.is_suspended
    return is_active_moderator or is_author(viewer, post)


def require_author(member: User, content: Post | Comment) -> None:
    if not is_author(member, content):
        raise ForbiddenError(f"Only the author can change {content.id}.")


def get_readable_post(viewer: User | None, post_id: UUID) -> Post:
    post = db.session.get(Post, post_id)
    if post is None or post.status is ContentStatus.DELETED:
        raise PostNotFoundError(post_id)
    if not can_read_hidden_post(viewer, post):
        _require_public_access(viewer, post)
    return post


def lock_post(post_id: UUID) -> Post:
    """Lock and return a post of any status."""
    block_site_merges()
    post = db.session.get(
        Post, post_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def lock_undeleted_post(post_id: UUID) -> Post:
    post = lock_post(post_id)
    if post.status is ContentStatus.DELETED:
        raise PostNotFoundError(post_id)
    return post


def lock_visible_post(member: User, post_id: UUID) -> Post:
    """Lock and return a post that `member` may like or comment on."""
    post = lock_undeleted_post(post_id)
    _require_public_access(member, post)
    return post


def lock_comment(comment_id: UUID) -> Comment:
    """Lock the comment's post and return the comment, whatever its status."""
    comment = db.session.get(Comment, comment_id)
    if comment is None:
        raise NotFoundError(f"No comment has the id {comment_id}.")
    lock_post(comment.post_id)
    db.session.refresh(comment)
    return comment


def _require_public_access(viewer: User | None, post: Post) -> None:
    if post.status is ContentStatus.HIDDEN:
        raise PostHiddenError(post.id)
    if viewer and not db.session.scalar(select(is_not_blocked(viewer.id, post.author_id))):
        raise ApiError(403, "author_blocked", f"The caller has blocked the author of {post.id}.")
