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
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.core.text_search import filter_by_keyword, match_keyword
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


def select_nearest_listings(
    filters: JobFilters, city_codes: Sequence[str], after_rank: int, after: SortKey, row_count: int
) -> Statement:
    """Order listings by `city_rank`, then newest first.

    `city_rank` is the lowest one-based index in `city_codes` of any of the listing's regions.
    """
    city_code_array = literal(list(city_codes), ARRAY(Text))
    region_code = func.unnest(JobListing.region_codes).column_valued()
    city_rank = (
        select(func.min(func.array_position(city_code_array, region_code)))
        .correlate(JobListing)
        .label("city_rank")
    )

    def is_after_cursor(
        rank: ColumnElement[int], sort_columns: Sequence[SQLColumnExpression[Any]]
    ) -> ColumnElement[bool]:
        return (rank >= after_rank) & ((rank > after_rank) | (tuple_(*sort_columns) < after))

    if filters.keyword:
        # One read of the keyword index, instead of one for each city.
        return (
            _select_distinct_listings(filters, JobListing)
            .add_columns(city_rank)
            .where(
                match_keyword(JobListing.search_text, filters.keyword),
                JobListing.region_codes.overlap(city_code_array),
                is_after_cursor(city_rank, _LISTING_SORT_COLUMNS),
            )
            .order_by(city_rank, JobListing.posted_on.desc(), JobListing.id.desc())
            .limit(row_count)
        )

    cities = func.unnest(city_code_array).table_valued("code", with_ordinality="city_rank")
    cities = cities.render_derived("cities")
    city_page = (
        _select_region_listings(filters, cities.c.code)
        .where(
            city_rank == cities.c.city_rank,
            is_after_cursor(cities.c.city_rank, _REGION_SORT_COLUMNS),
        )
        .limit(row_count)
        .lateral()
    )
    return (
        select(city_page, cities.c.city_rank)
        .select_from(cities.join(city_page, true()))
        .order_by(cities.c.city_rank, city_page.c.posted_on.desc(), city_page.c.id.desc())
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
