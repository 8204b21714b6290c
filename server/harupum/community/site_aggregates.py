"""Keeps the site aggregates equal to the visible posts."""

from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from harupum.community.models import IS_POST_VISIBLE, Board, Post
from harupum.core.extensions import db
from harupum.site_ratings.models import ReviewMetric, SiteSummary
from harupum.site_ratings.tallies import (
    Tallies,
    delete_aggregates,
    lock_summaries,
    replace_tallies,
    tally_reviews,
)


@contextmanager
def maintain_site_aggregates(author_id: UUID, site_ids: Iterable[UUID | None]) -> Iterator[None]:
    """Wrap a change to the posts of `author_id`. `site_ids` holds their old and new sites."""
    summaries = lock_summaries({site_id for site_id in site_ids if site_id is not None})
    previous_tallies = [_tally_latest_review(summary.site_id, author_id) for summary in summaries]
    yield
    db.session.flush()
    for summary, removed in zip(summaries, previous_tallies, strict=True):
        added = _tally_latest_review(summary.site_id, author_id)
        replace_tallies(summary, removed=removed, added=added)
        _refresh_activity(summary)


def rebuild_site_aggregates(site_id: UUID) -> None:
    """Recount all reviews of a site. The caller must exclude concurrent writes to its posts."""
    delete_aggregates(site_id)
    [summary] = lock_summaries([site_id])
    latest_reviews = _select_reviews(site_id).ext(distinct_on(Post.author_id))
    tallies = tally_reviews(db.session.execute(latest_reviews))
    replace_tallies(summary, removed=Counter(), added=tallies)
    _refresh_activity(summary)


def _select_reviews(site_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(*(getattr(Post, metric) for metric in ReviewMetric))
        .where(Post.site_id == site_id, Post.board == Board.REVIEW, IS_POST_VISIBLE)
        .order_by(Post.author_id.desc(), Post.created_at.desc(), Post.id.desc())
    )


def _tally_latest_review(site_id: UUID, author_id: UUID) -> Tallies:
    latest_review = _select_reviews(site_id).where(Post.author_id == author_id).limit(1)
    return tally_reviews(db.session.execute(latest_review))


def _refresh_activity(summary: SiteSummary) -> None:
    is_visible_on_site = (Post.site_id == summary.site_id) & IS_POST_VISIBLE
    latest_review_at = select(func.max(Post.created_at)).where(
        is_visible_on_site, Post.board == Board.REVIEW
    )
    summary.has_visible_posts, summary.latest_review_at = db.session.execute(
        select(exists().where(is_visible_on_site), latest_review_at.scalar_subquery())
    ).one()
