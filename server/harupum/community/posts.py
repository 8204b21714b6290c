"""Reading, creating, editing and deleting one post."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.community import access
from harupum.community.board_rules import REVIEW_FIELDS, find_board_errors
from harupum.community.comments import erase_post_comments
from harupum.community.models import ContentStatus, Post, PostLike
from harupum.community.post_images import (
    delete_post_images,
    get_image_url,
    list_post_images,
    replace_post_images,
)
from harupum.community.site_aggregates import maintain_site_aggregates
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.idempotency import erase_stored_response
from harupum.core.korea_time import get_utc_now
from harupum.site_ratings.models import ANSWER_METRICS
from harupum.sites.service import get_or_create_site_id
from harupum.tickets.service import grant_post_tickets, revoke_content_tickets

_PUBLIC_COLUMNS = (
    "id",
    "board",
    "status",
    "hidden_reason",
    "like_count",
    "comment_count",
    "created_at",
    "title",
    "body",
    "site_id",
    "site_name",
    "industry",
    "rating",
    *ANSWER_METRICS,
)


def get_post(viewer: User | None, post_id: UUID) -> dict[str, Any]:
    return _present_post(viewer, access.get_readable_post(viewer, post_id))


def create_post(author: User, *, image_ids: Sequence[UUID] = (), **values: Any) -> dict[str, Any]:
    """Create a post from the validated `values` of `PostInputSchema` and grant its tickets."""
    lock_member(author.id)
    post = Post(author_id=author.id, site_id=_resolve_site_id(values.get("site_name")), **values)
    with maintain_site_aggregates(author.id, [post.site_id]):
        db.session.add(post)
    if image_ids:
        replace_post_images(post, image_ids)
    tickets_earned = grant_post_tickets(author.id, post.id)
    return _present_post(author, post) | {"tickets_earned": tickets_earned}


def update_post(
    author: User, post_id: UUID, *, image_ids: Sequence[UUID] | None = None, **values: Any
) -> dict[str, Any]:
    """Apply the validated `values` of `PostUpdateSchema`. A hidden post stays hidden."""
    lock_member(author.id)
    post = access.lock_undeleted_post(post_id)
    access.require_author(author, post)
    changes = {name: value for name, value in values.items() if getattr(post, name) != value}
    if changes:
        _change_columns(post, changes)
        _mark_edited(post)
    if image_ids is not None and image_ids != [image.id for image in list_post_images(post)]:
        replace_post_images(post, image_ids)
        _mark_edited(post)
    return _present_post(author, post)


def delete_post(author: User, post_id: UUID) -> None:
    lock_member(author.id)
    post = access.lock_post(post_id)
    access.require_author(author, post)
    if post.status is not ContentStatus.DELETED:
        erase_posts(author.id, [post])
        revoke_content_tickets(post.id)


def erase_posts(author_id: UUID, posts: Sequence[Post]) -> None:
    """Mark the locked `posts` deleted, and erase their content and everything attached to them."""
    with maintain_site_aggregates(author_id, [post.site_id for post in posts]):
        for post in posts:
            post.status = ContentStatus.DELETED
            post.title = post.body = ""
            post.like_count = post.comment_count = 0
            for name in ("hidden_reason", "site_id", *REVIEW_FIELDS):
                setattr(post, name, None)
    post_ids = [post.id for post in posts]
    delete_post_images(post_ids)
    erase_post_comments(post_ids)
    db.session.execute(delete(PostLike).where(PostLike.post_id.in_(post_ids)))
    erase_stored_response(*post_ids)


def _change_columns(post: Post, changes: Mapping[str, Any]) -> None:
    values = {name: getattr(post, name) for name in REVIEW_FIELDS} | dict(changes)
    if errors := find_board_errors(post.board, values):
        raise ApiError(422, "validation_failed", f"Invalid fields: {', '.join(errors)}.", errors)
    site_id = _resolve_site_id(values["site_name"])
    with maintain_site_aggregates(post.author_id, [post.site_id, site_id]):
        post.site_id = site_id
        for name, value in changes.items():
            setattr(post, name, value)


def _mark_edited(post: Post) -> None:
    post.edited_at = get_utc_now()
    # The stored response of the create holds the text that the author may be withdrawing.
    erase_stored_response(post.id)


def _resolve_site_id(site_name: str | None) -> UUID | None:
    return None if site_name is None else get_or_create_site_id(site_name)


def _present_post(viewer: User | None, post: Post) -> dict[str, Any]:
    images = list_post_images(post)
    is_author = access.is_author(viewer, post)
    like = db.session.get(PostLike, (viewer.id, post.id)) if viewer else None
    public_values = {name: getattr(post, name) for name in _PUBLIC_COLUMNS} | {
        "author_nickname": post.author.nickname,
        "is_author": is_author,
        "is_liked": like is not None,
        "is_edited": post.edited_at is not None,
        "updated_at": post.edited_at or post.created_at,
        "image_urls": [get_image_url(image) for image in images],
    }
    if not is_author:
        return public_values
    return public_values | {"pay_won": post.pay_won, "image_ids": [image.id for image in images]}
