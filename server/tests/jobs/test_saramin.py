from datetime import UTC, date, datetime

import pytest

from harupum.jobs.pay import Pay
from harupum.jobs.sources.base import JobSourceError, MalformedRow, SourceListing
from harupum.jobs.sources.saramin import SaraminSource
from harupum.jobs.tasks import SYNC_INTERVAL_HOURS
from tests.jobs.source_responses import API_KEY, build_saramin_page, build_saramin_row

MOCK_URL = "https://saramin.invalid/job-search"
DAILY_CALL_QUOTA = 500
QUOTA_ERROR = {"code": 4, "message": "일일 최대 요청 가능 횟수가 초과되었습니다."}


@pytest.fixture
def fetch_rows(http_mock):
    def fetch(*documents, since=None):
        for document in [*documents, build_saramin_page([])]:
            http_mock.get(MOCK_URL, json=document)
        return list(SaraminSource(API_KEY, MOCK_URL).fetch_rows(since))

    return fetch


@pytest.fixture
def fetch_row(fetch_rows):
    return lambda **overrides: fetch_rows(build_saramin_page([build_saramin_row(**overrides)]))[0]


def test_parses_a_row(fetch_row):
    assert fetch_row() == SourceListing(
        source_id="70000001",
        title="야간 사원 모집",
        company="누리로지스(주)",
        industry="logistics",
        region_codes=["28000", "41461"],
        pay=Pay("면접후 결정"),
        posted_on=date(2027, 1, 7),
        closes_on=date(2027, 1, 31),
        url="http://www.saramin.example/view?rec_idx=70000001",
        employment_type="계약직,아르바이트",
        career="경력무관",
        education="학력무관",
    )


@pytest.mark.parametrize("close_type", ["2", "3", "4"])
def test_ignores_the_expiration_of_a_listing_without_a_deadline(fetch_row, close_type):
    assert fetch_row(**{"close-type": {"code": close_type}}).closes_on is None


def test_reports_an_inactive_listing(fetch_row):
    assert fetch_row(active=0).is_active is False


def test_accepts_a_position_with_only_a_title(fetch_row):
    listing = fetch_row(position={"title": "새벽 배송 기사"}, salary=None)

    assert (listing.industry, listing.region_codes, listing.pay) == ("delivery", [], Pay(""))


@pytest.mark.parametrize(
    "malformed_row",
    [
        None,
        build_saramin_row(company=[]),
        build_saramin_row(url="intent://view"),
        build_saramin_row(**{"posting-timestamp": "9" * 30}),
    ],
)
def test_malformed_row_does_not_affect_the_next(fetch_rows, malformed_row):
    rows = fetch_rows(build_saramin_page([malformed_row, build_saramin_row()]))

    assert [type(row) for row in rows] == [MalformedRow, SourceListing]


def test_requests_pages_from_zero_for_each_search(fetch_rows, http_mock):
    page = build_saramin_page([build_saramin_row()], total=111)

    fetch_rows(page, page)

    queries = [call.request.params for call in http_mock.calls]
    assert [
        (query.get("job_mid_cd") or query["keywords"], query["start"]) for query in queries
    ] == [
        ("22", "0"),
        ("22", "1"),
        ("18", "0"),
        ("11", "0"),
        ("7", "0"),
        ("청소", "0"),
        ("미화", "0"),
    ]


def test_requests_json_with_the_key(fetch_rows, http_mock):
    fetch_rows()

    request = http_mock.calls[0].request
    assert request.headers["Accept"] == "application/json"
    assert (request.params["access-key"], request.params["count"]) == (API_KEY, "110")


def test_incremental_run_sends_unix_seconds(fetch_rows, http_mock):
    fetch_rows(since=datetime(2027, 1, 8, tzinfo=UTC))

    assert http_mock.calls[0].request.params["updated_min"] == "1799366400"


def test_scheduled_runs_and_one_manual_run_fit_the_daily_quota(http_mock):
    http_mock.get(MOCK_URL, json=build_saramin_page([build_saramin_row()], total=1_000_000))

    list(SaraminSource(API_KEY, MOCK_URL).fetch_rows(None))

    assert len(http_mock.calls) * (24 // SYNC_INTERVAL_HOURS + 1) <= DAILY_CALL_QUOTA


@pytest.mark.parametrize("document", [build_saramin_page([]), {"jobs": {"total": "0"}}])
def test_empty_result_is_not_an_error(fetch_rows, document):
    assert fetch_rows(document) == []


@pytest.mark.parametrize("document", [QUOTA_ERROR, {"result": QUOTA_ERROR}, {"error": QUOTA_ERROR}])
def test_quota_error_with_status_200_stops_further_calls(fetch_rows, http_mock, document):
    with pytest.raises(JobSourceError, match="API error 4"):
        fetch_rows(document)

    assert len(http_mock.calls) == 1


@pytest.mark.parametrize("document", [[1], {"jobs": None}, {"jobs": {"total": "1", "job": "x"}}])
def test_unexpected_document_is_an_error(fetch_rows, document):
    with pytest.raises(JobSourceError, match="no jobs object"):
        fetch_rows(document)
