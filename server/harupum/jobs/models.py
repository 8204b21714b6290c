from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.industry import Industry
from harupum.core.models import Base, UuidPrimaryKey
from harupum.core.text_search import create_search_column, create_search_index
from harupum.jobs.pay import PayPeriod
from harupum.jobs.sources.base import JobProvider


class JobListing(Base):
    __tablename__ = "job_listings"
    __table_args__ = (
        UniqueConstraint("provider", "source_id"),
        Index(None, "posted_on", "id"),
        Index(None, "industry", "posted_on", "id"),
        Index(None, "pay_period", "posted_on", "id"),
        create_search_index("job_listings"),
    )

    id: Mapped[UuidPrimaryKey]
    provider: Mapped[JobProvider]
    source_id: Mapped[str]
    title: Mapped[str]
    company: Mapped[str]
    industry: Mapped[Industry]
    # Province and city codes in the source's order; empty if the source names no region.
    region_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    pay_text: Mapped[str]
    pay_period: Mapped[PayPeriod | None]
    pay_min_won: Mapped[int | None]
    pay_max_won: Mapped[int | None]
    employment_type: Mapped[str | None]
    work_schedule: Mapped[str | None]
    career: Mapped[str | None]
    education: Mapped[str | None]
    url: Mapped[str]
    posted_on: Mapped[date]
    closes_on: Mapped[date | None]
    # The last Korea date on which the listing is served.
    expires_on: Mapped[date]
    last_seen_run_number: Mapped[int]
    duplicate_key: Mapped[str] = mapped_column(index=True)
    title_key: Mapped[str]
    is_title_truncated: Mapped[bool]
    is_duplicate: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("company", "title")


class JobListingRegion(Base):
    """One row for each city and each province under which a listing is found.

    It repeats the listing's filter and sort columns, so that a page for one region is an ordered
    index scan.
    """

    __tablename__ = "job_listing_regions"
    __table_args__ = (
        Index("ix_job_listing_regions_newest", "region_code", "posted_on", "listing_id"),
        Index(
            "ix_job_listing_regions_industry", "region_code", "industry", "posted_on", "listing_id"
        ),
        Index(
            "ix_job_listing_regions_pay_period",
            "region_code",
            "pay_period",
            "posted_on",
            "listing_id",
        ),
    )

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("job_listings.id", ondelete="CASCADE"), primary_key=True
    )
    region_code: Mapped[str] = mapped_column(primary_key=True)
    industry: Mapped[Industry]
    pay_period: Mapped[PayPeriod | None]
    posted_on: Mapped[date]


class JobSourceState(Base):
    """The outcome of a source's last run."""

    __tablename__ = "job_source_states"

    provider: Mapped[JobProvider] = mapped_column(primary_key=True)
    run_number: Mapped[int]
    last_run_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    last_full_scan_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    consecutive_failure_count: Mapped[int] = mapped_column(default=0)
    stored_count: Mapped[int] = mapped_column(default=0)
    dropped_count: Mapped[int] = mapped_column(default=0)
    malformed_count: Mapped[int] = mapped_column(default=0)
