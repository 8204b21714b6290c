"""Builds the statement for one page of the job list."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.core.text_search import PROBE_ROW_COUNT, filter_by_keyword
from harupum.jobs.duplicates import has_preferred_copy
from harupum.jobs.models import JobListing, JobListingRegion
from harupum.jobs.pay import PayPeriod

Statement = Select[*tuple[Any, ...]]
# The `posted_on` and `id` of the last listing on the previous page.
SortKey = tuple[date, UUID]

FIRST_PAGE_SORT_KEY: SortKey = (date.max, UUID(int=0))

_LISTING_SORT_COLUMNS = (JobListing.posted_on, JobListing.id)
_REGION_SORT_COLUMNS = (JobListingRegion.posted_on, JobListingRegion.listing_id)


@dataclass(frozen=True)
class JobFilters:
    industry: Industry | None = None
    pay_period: PayPeriod | None = None
    region_code: str | None = None
    keyword: str = ""


class NearestFirst:
    """The order by `city_rank` and then newest first, and a cursor in that order.

    `city_rank` is the lowest one-based index in `city_codes` of any of a listing's regions.
    """

    def __init__(self, city_codes: Sequence[str], after_rank: int, after: SortKey) -> None:
        self._after_rank = after_rank
        self._after = after
        self.city_codes = literal(list(city_codes), ARRAY(Text))
        region_code = func.unnest(JobListing.region_codes).column_valued()
        self.city_rank = (
            select(func.min(func.array_position(self.city_codes, region_code)))
            .correlate(JobListing)
            .label("city_rank")
        )

    def is_after_cursor(
        self, rank: ColumnElement[int], sort_columns: Sequence[SQLColumnExpression[Any]]
    ) -> ColumnElement[bool]:
        is_older = tuple_(*sort_columns) < self._after
        return (rank >= self._after_rank) & ((rank > self._after_rank) | is_older)


def select_open_listings() -> Statement:
    return select(
        JobListing.id,
        JobListing.provider,
        JobListing.source_id,
        JobListing.title,
        JobListing.company,
        JobListing.industry,
        JobListing.region_codes,
        JobListing.pay_text,
        JobListing.pay_period,
        JobListing.pay_min_won,
        JobListing.pay_max_won,
        JobListing.employment_type,
        JobListing.work_schedule,
        JobListing.career,
        JobListing.education,
        JobListing.url,
        JobListing.posted_on,
        JobListing.closes_on,
    ).where(JobListing.expires_on >= get_korea_today())


def select_newest_listings(filters: JobFilters, after: SortKey, row_count: int) -> Statement:
    if filters.region_code:
        statement = _select_region_listings(filters, filters.region_code)
        statement = statement.where(tuple_(*_REGION_SORT_COLUMNS) < after)
    else:
        statement = (
            _select_distinct_listings(filters, JobListing)
            .where(tuple_(*_LISTING_SORT_COLUMNS) < after)
            .order_by(JobListing.posted_on.desc(), JobListing.id.desc())
        )
    if filters.keyword:
        statement = filter_by_keyword(
            statement,
            filters.keyword,
            primary_key=JobListing.id,
            search_text=JobListing.search_text,
            row_count=row_count,
        )
    return statement.limit(row_count)


def select_nearest_listings(filters: JobFilters, order: NearestFirst, row_count: int) -> Statement:
    statement = (
        _select_distinct_listings(filters, JobListing)
        .add_columns(order.city_rank)
        .where(
            JobListing.region_codes.overlap(order.city_codes),
            order.is_after_cursor(order.city_rank, _LISTING_SORT_COLUMNS),
        )
        .order_by(order.city_rank, JobListing.posted_on.desc(), JobListing.id.desc())
    )
    if not filters.keyword:
        page = _scan_cities(filters, order, row_count).subquery()
        return statement.where(
            JobListing.id == any_(func.array(select(page.c.id).scalar_subquery()))
        )
    return filter_by_keyword(
        statement,
        filters.keyword,
        primary_key=JobListing.id,
        search_text=JobListing.search_text,
        row_count=row_count,
        probe_statement=_scan_cities(filters, order, PROBE_ROW_COUNT),
    )


def _scan_cities(filters: JobFilters, order: NearestFirst, row_count: int) -> Select[UUID, str]:
    """Select the `id` and `search_text` of the first listings, by one ordered scan per city."""
    cities = func.unnest(order.city_codes).table_valued("code", with_ordinality="rank")
    cities = cities.render_derived("cities")
    city_page = (
        _select_region_listings(filters, cities.c.code)
        .with_only_columns(JobListing.id, JobListing.search_text, JobListing.posted_on)
        .where(
            order.city_rank == cities.c.rank,
            order.is_after_cursor(cities.c.rank, _REGION_SORT_COLUMNS),
        )
        .limit(row_count)
        .correlate(cities)
        .lateral()
    )
    return (
        select(city_page.c.id, city_page.c.search_text)
        .select_from(cities.join(city_page, true()))
        .order_by(cities.c.rank, city_page.c.posted_on.desc(), city_page.c.id.desc())
        .limit(row_count)
    )


def _select_region_listings(
    filters: JobFilters, region_code: str | ColumnElement[str]
) -> Statement:
    return (
        _select_distinct_listings(filters, JobListingRegion)
        .select_from(JobListing.__table__.join(JobListingRegion.__table__))
        .where(JobListingRegion.region_code == region_code)
        .order_by(JobListingRegion.posted_on.desc(), JobListingRegion.listing_id.desc())
    )


def _select_distinct_listings(
    filters: JobFilters, indexed_model: type[JobListing | JobListingRegion]
) -> Statement:
    """Apply the industry and pay period to `indexed_model`, whose index the query scans."""
    all_values = {"industry": filters.industry, "pay_period": filters.pay_period}
    column_values = {name: value for name, value in all_values.items() if value}
    if not column_values:
        return select_open_listings().where(~JobListing.is_duplicate)
    return select_open_listings().where(
        *(getattr(indexed_model, name) == value for name, value in column_values.items()),
        # A duplicate stands in for a preferred copy that these filters exclude.
        ~JobListing.is_duplicate | ~has_preferred_copy(**column_values),
    )
