"""Incremental maintenance of the aggregates, so that no request reads all reviews of a site."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from harupum.core.extensions import db
from harupum.site_ratings.models import ReviewMetric, SiteSummary, SiteTally

# Below this count, an employer could match the median to one member's payroll entry.
MIN_PAY_MEMBER_COUNT = 5
PAY_ROUNDING_WON = 10_000
# Pay is tallied rounded down to this step. With exact amounts, the median of an even count would
# tell a member the other middle amount to the won: they could edit theirs until the result flips.
PAY_BIN_WON = PAY_ROUNDING_WON // 2

# Member counts by metric and value.
Tallies = Counter[tuple[ReviewMetric, int]]


def tally_reviews(reviews: Iterable[Sequence[int | None]]) -> Tallies:
    """Count `reviews`, each of which holds its values in the order of `ReviewMetric`."""
    return Counter(
        (metric, value - value % PAY_BIN_WON if metric is ReviewMetric.PAY_WON else int(value))
        for review in reviews
        for metric, value in zip(ReviewMetric, review, strict=True)
        if value is not None
    )


def lock_summaries(site_ids: Collection[UUID]) -> list[SiteSummary]:
    """Create the missing summaries and lock all of them, in id order to avoid deadlocks."""
    summaries = []
    for site_id in sorted(site_ids):
        db.session.execute(insert(SiteSummary).values(site_id=site_id).on_conflict_do_nothing())
        summaries.append(
            db.session.get_one(SiteSummary, site_id, with_for_update=True, populate_existing=True)
        )
    return summaries


def replace_tallies(summary: SiteSummary, *, removed: Tallies, added: Tallies) -> None:
    """Apply the difference to the site's tallies and derive the locked `summary` from them."""
    rows = [
        {"site_id": summary.site_id, "metric": metric, "value": value, "member_count": difference}
        for metric, value in removed | added
        if (difference := added[metric, value] - removed[metric, value])
    ]
    if not rows:
        return
    upsert = insert(SiteTally)
    db.session.execute(
        upsert.on_conflict_do_update(
            index_elements=[SiteTally.site_id, SiteTally.metric, SiteTally.value],
            set_={"member_count": SiteTally.member_count + upsert.excluded.member_count},
        ),
        rows,
    )
    db.session.execute(
        delete(SiteTally).where(SiteTally.site_id == summary.site_id, SiteTally.member_count == 0)
    )
    _derive_summary(summary)


def delete_aggregates(site_id: UUID) -> None:
    db.session.execute(delete(SiteTally).where(SiteTally.site_id == site_id))
    db.session.execute(delete(SiteSummary).where(SiteSummary.site_id == site_id))


def read_tallies(site_id: UUID, metrics: Collection[ReviewMetric]) -> Tallies:
    rows = db.session.execute(
        select(SiteTally.metric, SiteTally.value, SiteTally.member_count).where(
            SiteTally.site_id == site_id, SiteTally.metric.in_(metrics)
        )
    )
    return Counter({(metric, value): member_count for metric, value, member_count in rows})


def _derive_summary(summary: SiteSummary) -> None:
    ratings = read_tallies(summary.site_id, [ReviewMetric.RATING])
    rating_sum = sum(rating * member_count for (_, rating), member_count in ratings.items())
    summary.median_pay_won = _compute_median_pay(summary.site_id)
    summary.review_count = ratings.total()
    summary.average_rating = rating_sum / ratings.total() if ratings else None


def _compute_median_pay(site_id: UUID) -> int | None:
    bins = (
        select(
            SiteTally.value,
            SiteTally.member_count,
            func.sum(SiteTally.member_count).over(order_by=SiteTally.value).label("running_count"),
            func.sum(SiteTally.member_count).over().label("total_count"),
        )
        .where(SiteTally.site_id == site_id, SiteTally.metric == ReviewMetric.PAY_WON)
        .subquery()
    )
    # One bin covers the midpoint, or two meet there. PostgreSQL rounds a numeric half up.
    rounded_median = db.session.scalar(
        select(func.round(func.avg(bins.c.value) / PAY_ROUNDING_WON)).where(
            bins.c.total_count >= MIN_PAY_MEMBER_COUNT,
            2 * (bins.c.running_count - bins.c.member_count) <= bins.c.total_count,
            2 * bins.c.running_count >= bins.c.total_count,
        )
    )
    return None if rounded_median is None else int(rounded_median) * PAY_ROUNDING_WON
