from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.models import Base


class ReviewMetric(StrEnum):
    """An aggregated review field. Each value is the name of a `posts` column."""

    RATING = "rating"
    PAID_ON_TIME = "paid_on_time"
    BREAKS_KEPT = "breaks_kept"
    SAFETY_GEAR_PROVIDED = "safety_gear_provided"
    MEAL_PROVIDED = "meal_provided"
    SHUTTLE_PROVIDED = "shuttle_provided"
    PAY_WON = "pay_won"


ANSWER_METRICS = tuple(
    metric for metric in ReviewMetric if metric not in (ReviewMetric.RATING, ReviewMetric.PAY_WON)
)
MIN_RATING = 1
MAX_RATING = 5


class SiteTally(Base):
    """One histogram bin: how many members' latest review of a site gives `metric` this `value`."""

    __tablename__ = "site_tallies"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    metric: Mapped[ReviewMetric] = mapped_column(primary_key=True)
    # An answer is 1 for yes and 0 for no.
    value: Mapped[int] = mapped_column(primary_key=True)
    member_count: Mapped[int]


class SiteSummary(Base):
    """The figures derived from a canonical site's tallies. Its row lock guards the tallies."""

    __tablename__ = "site_summaries"
    __table_args__ = (
        Index(None, "review_count", "site_id", postgresql_where=text("has_visible_posts")),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    has_visible_posts: Mapped[bool] = mapped_column(default=False)
    review_count: Mapped[int] = mapped_column(default=0)
    average_rating: Mapped[float | None]
    median_pay_won: Mapped[int | None]
    latest_review_at: Mapped[datetime | None]
