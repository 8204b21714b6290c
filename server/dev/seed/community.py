"""Creates the posts of community_posts.toml through the production services."""

import tomllib
from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from dev.seed.accounts import SeedMembers
from dev.seed.photos import draw_photo
from harupum.accounts.models import User
from harupum.community.comments import create_comment
from harupum.community.likes import set_like
from harupum.community.models import Board, Comment
from harupum.community.post_images import create_image
from harupum.community.posts import create_post
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.site_ratings.models import ANSWER_METRICS
from harupum.tickets.service import revoke_content_tickets

POSTS_PATH = Path(__file__).with_name("community_posts.toml")
ANSWERS_BY_SYMBOL = {"y": True, "n": False, "-": None}
COMMENT_INTERVAL = timedelta(minutes=13)

AuthorKey = int | str


def seed_community(members: SeedMembers) -> None:
    for board, entries in tomllib.loads(POSTS_PATH.read_text(encoding="utf-8")).items():
        for entry in entries:
            _seed_post(members, board=Board(board), **entry)


def _seed_post(
    members: SeedMembers,
    *,
    author: AuthorKey,
    age_hours: int,
    answers: str = "-----",
    photos: Sequence[str] = (),
    like_count: int = 0,
    comments: Sequence[tuple[AuthorKey, str]] = (),
    **values: Any,
) -> None:
    member = _get_author(members, author)
    created_at = get_utc_now() - timedelta(hours=age_hours)
    for metric, symbol in zip(ANSWER_METRICS, answers, strict=True):
        values[metric.value] = ANSWERS_BY_SYMBOL[symbol]
    image_ids = [create_image(member, draw_photo(subject)).id for subject in photos]
    post_id = create_post(member, image_ids=image_ids, created_at=created_at, **values)["id"]
    # Backdated content must not use up today's ticket caps.
    revoke_content_tickets(post_id)

    for liker in members.others[:like_count]:
        set_like(liker, post_id, is_liked=True)
    for number, (commenter, body) in enumerate(comments, start=1):
        commented_at = created_at + number * COMMENT_INTERVAL
        _seed_comment(_get_author(members, commenter), post_id, body, commented_at)


def _seed_comment(author: User, post_id: UUID, body: str, created_at: datetime) -> None:
    comment_id = create_comment(author, post_id, body)["id"]
    db.session.get_one(Comment, comment_id).created_at = created_at
    revoke_content_tickets(comment_id)


def _get_author(members: SeedMembers, key: AuthorKey) -> User:
    author: User = members.others[key] if isinstance(key, int) else getattr(members, key)
    return author
