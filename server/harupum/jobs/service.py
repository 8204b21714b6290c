"""Reads listings and source states for the API."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.core.pagination import Page, build_page, decode_cursor
from harupum.jobs.gateway import get_job_sources
from harupum.jobs.models import JobListing, JobSourceState
from harupum.jobs.queries import (
    FIRST_PAGE_SORT_KEY,
    JobFilters,
    NearestFirst,
    select_nearest_listings,
    select_newest_listings,
    select_open_listings,
)
from harupum.jobs.schemas import JobSourceKind
from harupum.jobs.sources.base import JobProvider
from harupum.regions.catalog import get_region, list_enclosing_codes, list_nearby_cities

NEARBY_RADIUS_KM = 30

Job = dict[str, Any]


def list_newest_jobs(filters: JobFilters, cursor: str | None, limit: int) -> Page[Job]:
    after = decode_cursor(cursor, [date, UUID]) if cursor else FIRST_PAGE_SORT_KEY
    rows = db.session.execute(select_newest_listings(filters, after, limit + 1)).all()
    page = build_page(rows, limit, lambda row: [row.posted_on, row.id])
    return Page([_build_job(row, filters.region_code) for row in page.items], page.next_cursor)


def list_nearest_jobs(
    filters: JobFilters, latitude: float, longitude: float, cursor: str | None, limit: int
) -> Page[Job]:
    cities = [
        city
        for city in list_nearby_cities(latitude, longitude, NEARBY_RADIUS_KM)
        if filters.region_code in [None, *list_enclosing_codes(city.code)]
    ]
    after_rank, posted_on, listing_id = (
        decode_cursor(cursor, [int, date, UUID]) if cursor else (0, *FIRST_PAGE_SORT_KEY)
    )
    order = NearestFirst([city.code for city in cities], after_rank, (posted_on, listing_id))
    rows = db.session.execute(select_nearest_listings(filters, order, limit + 1)).all()
    page = build_page(rows, limit, lambda row: [row.city_rank, row.posted_on, row.id])

    jobs = []
    for row in page.items:
        city = cities[row.city_rank - 1]
        jobs.append(_build_job(row, city.code, round(city.distance_km, 1)))
    return Page(jobs, page.next_cursor)


def get_job(job_id: UUID) -> Job:
    row = db.session.execute(select_open_listings().where(JobListing.id == job_id)).one_or_none()
    if row is None:
        raise NotFoundError("No open job listing has this id.")
    return _build_job(row)


def list_source_statuses() -> list[dict[str, Any]]:
    enabled_providers = {source.provider for source in get_job_sources()}
    statuses: dict[JobProvider, dict[str, Any]] = {
        provider: {"provider": provider, "is_enabled": provider in enabled_providers}
        for provider in JobProvider
    }
    finished_states = select(JobSourceState).where(JobSourceState.last_run_at.is_not(None))
    for state in db.session.scalars(finished_states):
        statuses[state.provider]["last_run"] = state
    return list(statuses.values())


def _build_job(
    row: Row[*tuple[Any, ...]], matched_code: str | None = None, distance_km: float | None = None
) -> Job:
    """Add the derived fields to `row`, listing the regions inside `matched_code` first."""
    codes = sorted(
        row.region_codes, key=lambda code: matched_code not in list_enclosing_codes(code)
    )
    regions = [get_region(code) for code in codes]
    is_public_service = row.provider is JobProvider.WORK24
    return row._asdict() | {
        "source": JobSourceKind.PUBLIC_SERVICE if is_public_service else JobSourceKind.OTHER,
        "regions": regions,
        "region": ", ".join(region.full_name for region in regions),
        "lat": regions[0].latitude if regions else None,
        "lng": regions[0].longitude if regions else None,
        "distance_km": distance_km,
    }
