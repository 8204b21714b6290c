"""The statements with which a sync writes listings."""

import json
from collections.abc import Sequence
from datetime import timedelta
from itertools import chain
from typing import Any
from uuid import uuid4

from sqlalchemy import (
    JSON,
    ColumnElement,
    Row,
    Text,
    Uuid,
    any_,
    cast,
    delete,
    func,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_today
from harupum.core.models import Base
from harupum.jobs.duplicates import has_preferred_copy
from harupum.jobs.models import JobListing, JobListingRegion
from harupum.jobs.sources.base import JobProvider
from harupum.regions.catalog import list_enclosing_codes

# The default would fetch the id of every affected row, although no listing is in the session.
_BULK_OPTIONS = {"synchronize_session": False}


def upsert_listings(
    provider: JobProvider, run_number: int, listing_values: Sequence[dict[str, Any]]
) -> int:
    """Insert or update listings and return their number.

    A source id that this run has already seen is skipped, because sources yield the newest first.
    """
    if not listing_values:
        return 0
    rows = [
        values | {"id": uuid4(), "provider": provider, "last_seen_run_number": run_number}
        for values in listing_values
    ]
    insertion = _build_bulk_insert(JobListing, rows)
    statement = insertion.on_conflict_do_update(
        index_elements=[JobListing.provider, JobListing.source_id],
        set_={name: insertion.excluded[name] for name in rows[0] if name != "id"},
        where=JobListing.last_seen_run_number < run_number,
    ).returning(
        JobListing.id,
        JobListing.region_codes,
        JobListing.industry,
        JobListing.pay_period,
        JobListing.posted_on,
        JobListing.duplicate_key,
    )
    listings = db.session.execute(statement).all()
    _replace_listing_regions(listings)
    duplicate_keys = literal(list({listing.duplicate_key for listing in listings}), ARRAY(Text))
    _mark_duplicates(JobListing.duplicate_key == any_(duplicate_keys))
    return len(listings)


def expire_listings(provider: JobProvider, run_number: int, source_ids: Sequence[str]) -> None:
    """Stop serving the stored listings that their source now reports in a form that is dropped."""
    statement = (
        update(JobListing)
        .where(
            JobListing.provider == provider,
            JobListing.source_id == any_(literal(list(source_ids), ARRAY(Text))),
            JobListing.last_seen_run_number < run_number,
        )
        .values(expires_on=get_korea_today() - timedelta(days=1), last_seen_run_number=run_number)
    )
    db.session.execute(statement, execution_options=_BULK_OPTIONS)


def delete_expired_listings(provider: JobProvider) -> None:
    statement = delete(JobListing).where(
        JobListing.provider == provider, JobListing.expires_on < get_korea_today()
    )
    db.session.execute(statement, execution_options=_BULK_OPTIONS)


def delete_unseen_listings(provider: JobProvider, run_number: int) -> None:
    statement = delete(JobListing).where(
        JobListing.provider == provider, JobListing.last_seen_run_number < run_number
    )
    db.session.execute(statement, execution_options=_BULK_OPTIONS)


def restore_orphaned_duplicates() -> None:
    """Serve again the duplicates whose preferred copy has changed, expired or been deleted."""
    _mark_duplicates(JobListing.is_duplicate.is_(True))


def _mark_duplicates(scope: ColumnElement[bool]) -> None:
    """Recompute `is_duplicate` for the listings in `scope`."""
    statement = (
        update(JobListing)
        .where(scope, JobListing.is_duplicate != has_preferred_copy())
        .values(is_duplicate=~JobListing.is_duplicate)
    )
    db.session.execute(statement, execution_options=_BULK_OPTIONS)


def _replace_listing_regions(listings: Sequence[Row[*tuple[Any, ...]]]) -> None:
    listing_ids = literal([listing.id for listing in listings], ARRAY(Uuid))
    deletion = delete(JobListingRegion).where(JobListingRegion.listing_id == any_(listing_ids))
    db.session.execute(deletion, execution_options=_BULK_OPTIONS)
    rows = [
        {
            "listing_id": listing.id,
            "region_code": region_code,
            "industry": listing.industry,
            "pay_period": listing.pay_period,
            "posted_on": listing.posted_on,
        }
        for listing in listings
        for region_code in set(chain.from_iterable(map(list_enclosing_codes, listing.region_codes)))
    ]
    if rows:
        db.session.execute(_build_bulk_insert(JobListingRegion, rows))


def _build_bulk_insert(model: type[Base], rows: Sequence[dict[str, Any]]) -> Insert:
    """Pass `rows` as one JSON parameter; thousands of parameters are slow to bind and to parse."""
    column_names = list(rows[0])
    records = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"),
        cast(literal(json.dumps(rows, default=str)), JSON),
    ).table_valued(*column_names)
    return insert(model).from_select(column_names, select(records))
