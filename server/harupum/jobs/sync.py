"""Runs each job source, committing in batches so that memory use does not grow with the source."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select

from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_today, get_utc_now
from harupum.core.operator_mail import mail_operator
from harupum.jobs import storage
from harupum.jobs.models import JobSourceState
from harupum.jobs.normalization import build_listing_values
from harupum.jobs.sources.base import (
    JobProvider,
    JobSource,
    JobSourceError,
    MalformedRow,
    SourceListing,
    SourceRow,
)
from harupum.jobs.text import clean_text

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
# Just under a day, so that scheduler jitter does not postpone the daily full scan.
FULL_SCAN_INTERVAL = timedelta(hours=23)
FAILURE_COUNT_BEFORE_MAIL = 3


@dataclass
class SyncRun:
    provider: JobProvider
    number: int
    started_at: datetime
    is_full_scan: bool
    row_count: int = 0
    stored_count: int = 0
    dropped_count: int = 0
    malformed_count: int = 0
    last_malformed_reason: str | None = None
    error: str | None = None


ProgressCallback = Callable[[SyncRun], None]


def sync_source(
    source: JobSource, on_progress: ProgressCallback = lambda _run: None
) -> SyncRun | None:
    """Run `source` and record the outcome. Returns None if another sync is running.

    A failure of the source is reported in `SyncRun.error` and not raised.
    """
    with _try_acquire_sync_lock() as is_acquired:
        if not is_acquired:
            return None
        state, run = _start_run(source)
        try:
            rows = source.fetch_rows(None if run.is_full_scan else state.last_success_at)
            for batch in _split_batches(rows):
                _store_batch(run, batch)
                db.session.commit()
                on_progress(run)
            _complete_run(run)
        except JobSourceError as error:
            db.session.rollback()
            run.error = clean_text(str(error))
            logger.warning("Job source %s failed: %s", source.provider, run.error)
        except Exception as error:
            # A defect in one adapter must not stop the other sources.
            db.session.rollback()
            run.error = f"Unexpected {type(error).__name__}; see the server log"
            logger.exception("Job source %s failed unexpectedly.", source.provider)
        _record_run(state, run)
        storage.restore_orphaned_duplicates()
        db.session.commit()
        return run


@contextmanager
def _try_acquire_sync_lock() -> Iterator[bool]:
    """Hold an advisory lock on a connection of its own, which the batch commits do not release.

    One lock covers all sources, because marking duplicates updates the rows of other sources.
    """
    with db.engine.begin() as connection:
        lock_key = func.hashtext("job_sync")
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def _start_run(source: JobSource) -> tuple[JobSourceState, SyncRun]:
    state = db.session.get(JobSourceState, source.provider, populate_existing=True)
    if state is None:
        state = JobSourceState(provider=source.provider, run_number=0)
        db.session.add(state)
    state.run_number += 1
    db.session.commit()

    now = get_utc_now()
    is_full_scan = source.supports_full_scan and (
        state.last_full_scan_at is None or now - state.last_full_scan_at >= FULL_SCAN_INTERVAL
    )
    return state, SyncRun(source.provider, state.run_number, now, is_full_scan)


def _split_batches(rows: Iterator[SourceRow]) -> Iterator[list[SourceRow]]:
    """Yield `rows` in batches, including the incomplete batch that precedes a source's failure."""
    batch: list[SourceRow] = []
    try:
        for row in rows:
            if len(batch) == BATCH_SIZE:
                yield batch
                batch = []
            batch.append(row)
    except JobSourceError:
        yield batch
        raise
    yield batch


def _store_batch(run: SyncRun, batch: list[SourceRow]) -> None:
    listings_by_source_id: dict[str, SourceListing] = {}
    for row in batch:
        if isinstance(row, MalformedRow):
            run.malformed_count += 1
            run.last_malformed_reason = row.reason
        else:
            listings_by_source_id.setdefault(row.source_id, row)

    today = get_korea_today()
    accepted_values, dropped_source_ids = [], []
    for source_id, listing in listings_by_source_id.items():
        if values := build_listing_values(listing, today):
            accepted_values.append(values)
        else:
            dropped_source_ids.append(source_id)

    storage.expire_listings(run.provider, run.number, dropped_source_ids)
    run.stored_count += storage.upsert_listings(run.provider, run.number, accepted_values)
    run.dropped_count += len(dropped_source_ids)
    run.row_count += len(batch)


def _complete_run(run: SyncRun) -> None:
    """Delete what a run that reached the end of its source proves to be gone."""
    if run.malformed_count * 2 > run.row_count:
        raise JobSourceError(
            f"{run.malformed_count} of {run.row_count} rows are malformed: "
            f"{run.last_malformed_reason}"
        )
    storage.delete_expired_listings(run.provider)
    # A source with no listing at all is more likely in maintenance than empty.
    if run.is_full_scan and run.row_count > 0:
        storage.delete_unseen_listings(run.provider, run.number)


def _record_run(state: JobSourceState, run: SyncRun) -> None:
    state.last_run_at = run.started_at
    state.last_error = run.error
    state.stored_count = run.stored_count
    state.dropped_count = run.dropped_count
    state.malformed_count = run.malformed_count
    if run.error is None:
        state.consecutive_failure_count = 0
        state.last_success_at = run.started_at
        if run.is_full_scan:
            state.last_full_scan_at = run.started_at
        return

    state.consecutive_failure_count += 1
    if state.consecutive_failure_count == FAILURE_COUNT_BEFORE_MAIL:
        mail_operator(
            f"Job source {run.provider} is failing",
            f"The last {FAILURE_COUNT_BEFORE_MAIL} runs of {run.provider} failed. Its stored "
            f"listings are served until they close.\n\nLast error: {run.error}",
        )
