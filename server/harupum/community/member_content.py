"""The community's part of account deletion."""

from uuid import UUID

from sqlalchemy import delete, func, select, union, update

from harupum.community.models import Comment, ContentStatus, Post, PostLike
from harupum.community.post_images import delete_unattached_images
from harupum.community.posts import erase_posts
from harupum.core.extensions import db
from harupum.sites.service import block_site_merges


def delete_member_content(member_id: UUID, *, delete_posts: bool) -> None:
    """Delete a locked member's likes and unattached uploads, and optionally all that they wrote.

    Content that remains refers to the erased account row, so that a site still counts the
    member's reviews once.
    """
    _lock_affected_posts(member_id)
    _delete_likes(member_id)
    delete_unattached_images(member_id)
    if not delete_posts:
        return
    _erase_comments(member_id)
    posts = select(Post).where(Post.author_id == member_id, Post.status != ContentStatus.DELETED)
    erase_posts(member_id, db.session.scalars(posts).all())


def _lock_affected_posts(member_id: UUID) -> None:
    """Lock in id order, so that two simultaneous account deletions cannot deadlock."""
    block_site_merges()
    post_ids = union(
        select(Post.id).where(Post.author_id == member_id),
        select(Comment.post_id).where(Comment.author_id == member_id),
        select(PostLike.post_id).where(PostLike.member_id == member_id),
    )
    db.session.execute(
        select(Post.id)
        .where(Post.id.in_(post_ids))
        .order_by(Post.id)
        .with_for_update(key_share=True)
    )


def _delete_likes(member_id: UUID) -> None:
    liked_post_ids = select(PostLike.post_id).where(PostLike.member_id == member_id)
    db.session.execute(
        update(Post).where(Post.id.in_(liked_post_ids)).values(like_count=Post.like_count - 1)
    )
    db.session.execute(delete(PostLike).where(PostLike.member_id == member_id))


def _erase_comments(member_id: UUID) -> None:
    visible_counts = (
        select(Comment.post_id, func.count().label("comment_count"))
        .where(Comment.author_id == member_id, Comment.status == ContentStatus.VISIBLE)
        .group_by(Comment.post_id)
        .subquery()
    )
    db.session.execute(
        update(Post)
        .where(Post.id == visible_counts.c.post_id)
        .values(comment_count=Post.comment_count - visible_counts.c.comment_count)
    )
    db.session.execute(
        update(Comment)
        .where(Comment.author_id == member_id, Comment.status != ContentStatus.DELETED)
        .values(status=ContentStatus.DELETED, hidden_reason=None, body="")
    )
