"""Listing, creating and deleting comments."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, update

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.community import access
from harupum.community.models import Comment, ContentStatus, HiddenReason, Post
from harupum.community.sockets import get_post_room
from harupum.core.extensions import db
from harupum.core.idempotency import erase_stored_response
from harupum.core.pagination import Page, fetch_page
from harupum.core.realtime import emit_after_commit
from harupum.notifications.service import delete_reply_notifications, notify_reply
from harupum.tickets.service import grant_comment_tickets, revoke_content_tickets


def list_comments(viewer: User | None, post_id: UUID, cursor: str | None, limit: int) -> Page[Any]:
    """List the comments of a post, oldest first. A hidden comment is listed for its author only."""
    access.get_readable_post(viewer, post_id)
    viewer_id = viewer.id if viewer else None
    is_own_hidden = (Comment.status == ContentStatus.HIDDEN) & (Comment.author_id == viewer_id)
    statement = _select_comments(viewer_id).where(
        Comment.post_id == post_id,
        (Comment.status == ContentStatus.VISIBLE) | is_own_hidden,
        is_not_blocked(viewer_id, Comment.author_id),
    )
    return fetch_page(statement, [Comment.created_at, Comment.id], cursor, limit, descending=False)


def create_comment(author: User, post_id: UUID, body: str) -> dict[str, Any]:
    lock_member(author.id)
    post = access.lock_visible_post(author, post_id)
    comment = Comment(post_id=post.id, author_id=author.id, body=body)
    db.session.add(comment)
    post.comment_count += 1
    db.session.flush()

    tickets_earned = grant_comment_tickets(author.id, comment.id)
    notify_reply(
        post_author_id=post.author_id,
        commenter_id=author.id,
        post_id=post.id,
        comment_id=comment.id,
    )
    payload = {"postId": str(post.id), "commentId": str(comment.id)}
    emit_after_commit("comment:new", payload, room=get_post_room(post.id))
    row = db.session.execute(_select_comments(author.id).where(Comment.id == comment.id)).one()
    return row._asdict() | {"tickets_earned": tickets_earned}


def delete_comment(author: User, comment_id: UUID) -> None:
    lock_member(author.id)
    comment = access.lock_comment(comment_id)
    access.require_author(author, comment)
    if comment.status is not ContentStatus.DELETED:
        erase_comment(comment)


def erase_comment(comment: Comment) -> None:
    """Mark `comment`, whose post is locked, deleted and erase its text."""
    set_comment_status(comment, ContentStatus.DELETED)
    comment.body = ""
    revoke_content_tickets(comment.id)
    erase_stored_response(comment.id)
    delete_reply_notifications(comment.id)


def erase_post_comments(post_ids: Sequence[UUID]) -> None:
    """Erase the comments of deleted posts. Their authors keep the tickets that they earned."""
    comment_ids = db.session.scalars(
        update(Comment)
        .where(Comment.post_id.in_(post_ids), Comment.status != ContentStatus.DELETED)
        .values(status=ContentStatus.DELETED, hidden_reason=None, body="")
        .returning(Comment.id)
    ).all()
    erase_stored_response(*comment_ids)
    delete_reply_notifications(*comment_ids)


def set_comment_status(
    comment: Comment, status: ContentStatus, hidden_reason: HiddenReason | None = None
) -> None:
    """Change the status of `comment`, whose post is locked, and correct that post's count."""
    difference = (status is ContentStatus.VISIBLE) - (comment.status is ContentStatus.VISIBLE)
    comment.status = status
    comment.hidden_reason = hidden_reason
    db.session.execute(
        update(Post)
        .where(Post.id == comment.post_id)
        .values(comment_count=Post.comment_count + difference)
    )


def _select_comments(viewer_id: UUID | None) -> Select[*tuple[Any, ...]]:
    return select(
        Comment.id,
        Comment.post_id,
        Comment.body,
        Comment.status,
        Comment.hidden_reason,
        Comment.created_at,
        User.nickname.label("author_nickname"),
        (Comment.author_id == viewer_id).label("is_author"),
    ).join(Comment.author)
