"""Likes. Both operations are idempotent."""

from dataclasses import dataclass
from uuid import UUID

from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.community.access import lock_visible_post
from harupum.community.models import PostLike
from harupum.core.extensions import db


@dataclass(frozen=True)
class LikeState:
    like_count: int
    is_liked: bool


def set_like(member: User, post_id: UUID, *, is_liked: bool) -> LikeState:
    lock_member(member.id)
    post = lock_visible_post(member, post_id)
    like = db.session.get(PostLike, (member.id, post.id))
    if is_liked and like is None:
        db.session.add(PostLike(member_id=member.id, post_id=post.id))
        post.like_count += 1
    if not is_liked and like is not None:
        db.session.delete(like)
        post.like_count -= 1
    return LikeState(post.like_count, is_liked)
