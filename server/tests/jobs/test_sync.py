from datetime import date, timedelta

import pytest

from harupum.core.industry import Industry
from harupum.jobs.models import JobListing
from harupum.jobs.sources.base import JobProvider, JobSourceError, MalformedRow
from harupum.jobs.sync import sync_source
from tests.jobs.listings import (
    ICHEON,
    SUWON,
    FakeSource,
    build_listing,
    list_source_ids,
    sync_rows,
)
from tests.support.queries import count_rows

pytestmark = pytest.mark.usefixtures("app", "clock")

SOURCE_ERROR = JobSourceError("API error 4: quota")


def test_second_run_updates_a_listing_and_keeps_its_id(visitor_client):
    sync_rows(build_listing("a", title="주간 포장"))
    [first_job] = visitor_client.get("/jobs").json["items"]

    sync_rows(build_listing("a", title="야간 포장"))

    [job] = visitor_client.get("/jobs").json["items"]
    assert (job["id"], job["title"]) == (first_job["id"], "야간 포장")


def test_updated_listing_moves_to_its_new_region_and_industry(visitor_client):
    sync_rows(build_listing("a", region_codes=[SUWON]))

    sync_rows(build_listing("a", region_codes=[ICHEON], industry=Industry.CLEANING))

    assert list_source_ids(visitor_client, region=SUWON) == []
    assert list_source_ids(visitor_client, region=ICHEON, industry="cleaning") == ["a"]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"industry": None}, id="other industry"),
        pytest.param({"closes_on": date(2027, 1, 7)}, id="past its closing date"),
        pytest.param({"is_active": False}, id="closed by the source"),
        pytest.param({"age_days": 61}, id="open-ended and stale"),
        pytest.param({"pay": "시급 10320원"}, id="below the minimum wage"),
        pytest.param({"title": "포장 공일공 0000 일이삼사"}, id="disguised phone number"),
    ],
)
def test_drops_and_counts_an_unpublishable_listing(overrides):
    run = sync_rows(build_listing(**overrides))

    assert (run.error, run.dropped_count, count_rows(JobListing)) == (None, 1, 0)


def test_keeps_a_listing_that_met_the_minimum_wage_when_posted():
    run = sync_rows(build_listing(pay="시급 10320원", posted_on=date(2026, 12, 31)))

    assert run.stored_count == 1


def test_stores_no_contact_person_or_phone_number(visitor_client):
    sync_rows(build_listing(title="포장 사원 (김가나 반장 010-0000-1234)"))

    assert visitor_client.get("/jobs").json["items"][0]["title"] == "포장 사원"


def test_future_posting_date_becomes_today(visitor_client):
    sync_rows(build_listing(posted_on=date.max))

    assert visitor_client.get("/jobs").json["items"][0]["postedAt"] == "2027-01-08"


def test_skips_and_counts_a_malformed_row():
    run = sync_rows(build_listing(), MalformedRow("invalid date"), build_listing())

    assert (run.error, run.stored_count, run.malformed_count) == (None, 2, 1)


@pytest.mark.parametrize("batch_size", [1, 10])
def test_first_row_with_a_source_id_wins(visitor_client, monkeypatch, batch_size):
    monkeypatch.setattr("harupum.jobs.sync.BATCH_SIZE", batch_size)

    run = sync_rows(
        build_listing("a", title="연장 공고"),
        build_listing("a", title="이전 공고"),
        build_listing("a", is_active=False),
    )

    assert run.stored_count == 1
    assert [job["title"] for job in visitor_client.get("/jobs").json["items"]] == ["연장 공고"]


def test_deletes_a_stored_listing_that_the_source_has_closed():
    sync_rows(build_listing("a"))

    sync_rows(build_listing("a", is_active=False))

    assert count_rows(JobListing) == 0


def test_runs_a_full_scan_once_a_day(clock):
    source = FakeSource([])

    first_run = sync_source(source)
    clock.shift(timedelta(hours=3))
    sync_source(source)
    clock.shift(timedelta(hours=21))
    sync_source(source)

    assert source.since_arguments == [None, first_run.started_at, None]


def test_full_scan_deletes_withdrawn_listings_of_its_own_source_only(visitor_client, clock):
    sync_rows(build_listing("withdrawn"), build_listing("open"))
    sync_rows(build_listing("other source"), provider=JobProvider.JOBABA)
    clock.shift(timedelta(days=1))

    sync_rows(build_listing("open"))

    assert list_source_ids(visitor_client) == ["open", "other source"]


def test_incremental_run_keeps_the_listings_that_it_did_not_read():
    sync_rows(build_listing())

    sync_rows(build_listing())

    assert count_rows(JobListing) == 2


def test_source_without_full_scans_keeps_the_listings_that_it_did_not_read(clock):
    sync_rows(build_listing(), supports_full_scan=False)
    clock.shift(timedelta(days=1))

    sync_rows(build_listing(), supports_full_scan=False)

    assert count_rows(JobListing) == 2


def test_empty_full_scan_succeeds_and_deletes_no_open_listing(clock):
    sync_rows(build_listing())
    clock.shift(timedelta(days=1))

    run = sync_rows()

    assert (run.error, count_rows(JobListing)) == (None, 1)


@pytest.mark.parametrize("row", [SOURCE_ERROR, KeyError("defect"), MalformedRow("new format")])
def test_failed_run_deletes_nothing(clock, row):
    sync_rows(build_listing(), build_listing(closes_on=date(2027, 1, 8)))
    clock.shift(timedelta(days=1))

    run = sync_rows(row)

    assert run.error is not None
    assert count_rows(JobListing) == 2


def test_partial_run_stores_what_it_read_and_deletes_nothing(visitor_client, clock):
    sync_rows(build_listing("old"))
    clock.shift(timedelta(days=1))

    sync_rows(build_listing("new"), SOURCE_ERROR)

    assert list_source_ids(visitor_client) == ["new", "old"]


def test_third_consecutive_failure_mails_the_operator_once(sent_mails):
    mail_counts = []
    for _ in range(4):
        sync_rows(SOURCE_ERROR)
        mail_counts.append(len(sent_mails))

    assert mail_counts == [0, 0, 1, 1]
    assert "API error 4: quota" in sent_mails[0].body


def test_success_resets_the_failure_count(sent_mails):
    for row in [SOURCE_ERROR, SOURCE_ERROR, build_listing(), SOURCE_ERROR]:
        sync_rows(row)

    assert sent_mails == []


def test_source_is_skipped_while_another_sync_runs():
    overlapping_runs = []

    sync_source(FakeSource([build_listing()]), lambda _run: overlapping_runs.append(sync_rows()))

    assert overlapping_runs == [None]
