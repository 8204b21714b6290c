"""Site lists and the site page, read from the stored aggregates."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.site_ratings.models import (
    ANSWER_METRICS,
    MAX_RATING,
    MIN_RATING,
    ReviewMetric,
    SiteSummary,
)
from harupum.site_ratings.tallies import read_tallies
from harupum.sites.matching import select_company_site_ids, select_keyword_site_ids
from harupum.sites.models import Site
from harupum.sites.service import get_canonical_site


def list_sites(*, keyword: str, company: str | None, cursor: str | None, limit: int) -> Page[Any]:
    statement = (
        select(
            Site.id,
            Site.name,
            SiteSummary.site_id,
            SiteSummary.review_count,
            SiteSummary.average_rating,
        )
        .join_from(SiteSummary, Site)
        .where(SiteSummary.has_visible_posts)
    )
    if keyword:
        statement = statement.where(Site.id.in_(select_keyword_site_ids(keyword)))
    if company is not None:
        statement = statement.where(Site.id.in_(select_company_site_ids(company)))
    return fetch_page(statement, [SiteSummary.review_count, SiteSummary.site_id], cursor, limit)


def get_site_detail(site_id: UUID) -> dict[str, Any]:
    """Return the page of `site_id`, or of the site that it was merged into."""
    site = get_canonical_site(site_id)
    summary = db.session.get(SiteSummary, site.id)
    # The name is a member's text, so it disappears with the last visible post. A merge that commits
    # between the two reads has deleted the summary.
    if summary is None or not summary.has_visible_posts:
        raise NotFoundError(f"The site {site_id} has no visible post.")
    tallies = read_tallies(site.id, [ReviewMetric.RATING, *ANSWER_METRICS])
    return {
        "id": site.id,
        "name": site.name,
        "review_count": summary.review_count,
        "average_rating": summary.average_rating,
        "latest_review_at": summary.latest_review_at,
        "median_pay_won": summary.median_pay_won,
        "rating_counts": [
            tallies[ReviewMetric.RATING, rating] for rating in range(MIN_RATING, MAX_RATING + 1)
        ],
        "answers": {
            metric: {
                "yes_count": tallies[metric, 1],
                "total_count": tallies[metric, 1] + tallies[metric, 0],
            }
            for metric in ANSWER_METRICS
        },
    }
