from datetime import UTC, date, datetime

import pytest

from harupum.jobs.pay import Pay
from harupum.jobs.sources.base import JobSourceError, MalformedRow, SourceListing
from harupum.jobs.sources.work24 import Work24Source
from tests.jobs.source_responses import (
    API_KEY,
    build_work24_message,
    build_work24_page,
    build_work24_row,
)

MOCK_URL = "https://work24.invalid/list"
NO_RESULTS_BODY = build_work24_message("006", "정보가 존재하지 않습니다.")


@pytest.fixture
def fetch_rows(http_mock):
    def fetch(*bodies, since=None):
        for body in bodies:
            http_mock.get(MOCK_URL, body=body)
        return list(Work24Source(API_KEY, MOCK_URL).fetch_rows(since))

    return fetch


@pytest.fixture
def fetch_row(fetch_rows):
    return lambda **overrides: fetch_rows(build_work24_page([build_work24_row(**overrides)]))[0]


def test_parses_a_row(fetch_row):
    assert fetch_row() == SourceListing(
        source_id="K100002701070001",
        title="신축 현장 보통인부",
        company="(주)가온건설",
        industry="construction",
        region_codes=["41220"],
        pay=Pay("일급 165000원", "day", 165_000),
        posted_on=date(2027, 1, 7),
        closes_on=date(2027, 1, 29),
        url="https://m.work24.example/job?wantedAuthNo=K1&infoTypeCd=VALIDATION",
        employment_type="기간의 정함이 있는 근로계약",
        work_schedule="주6일근무",
        career="관계없음",
        education="학력무관",
    )


@pytest.mark.parametrize(
    ("text", "expected_date"), [("채용시까지  27-03-08", date(2027, 3, 8)), ("채용시까지", None)]
)
def test_parses_an_until_filled_closing_date(fetch_row, text, expected_date):
    assert fetch_row(closeDt=text).closes_on == expected_date


def test_road_code_disambiguates_a_split_region(fetch_row):
    assert fetch_row(region="인천 서구", strtnmCd="282900000001").region_codes == ["28290"]


def test_region_name_disambiguates_a_former_road_code(fetch_row):
    assert fetch_row(region="인천 검단구", strtnmCd="282600000001").region_codes == ["28290"]


def test_region_name_applies_without_a_road_code(fetch_row):
    assert fetch_row(region="전남광주 여수시", strtnmCd=None).region_codes == ["12130"]


def test_upper_pay_bound_comes_from_max_sal(fetch_row):
    assert fetch_row(maxSal="190000").pay == Pay("일급 165000원", "day", 165_000, 190_000)


def test_builds_the_link_when_both_url_elements_are_missing(fetch_row):
    listing = fetch_row(wantedInfoUrl=None, wantedMobileInfoUrl=None)

    assert "/empDetailAuthView.do?wantedAuthNo=K100002701070001&" in listing.url


@pytest.mark.parametrize(
    "overrides",
    [
        {"wantedAuthNo": None},
        {"company": None},
        {"regDt": "27-13-45"},
        {"wantedMobileInfoUrl": "javascript:alert(1)"},
        {"wantedMobileInfoUrl": "https://m.work24.example/" + "a" * 3_000},
    ],
)
def test_malformed_row_does_not_affect_the_next(fetch_rows, overrides):
    rows = fetch_rows(build_work24_page([build_work24_row(**overrides), build_work24_row()]))

    assert [type(row) for row in rows] == [MalformedRow, SourceListing]


def test_requests_pages_from_one_until_the_total(fetch_rows, http_mock):
    fetch_rows(build_work24_page([build_work24_row()] * 100, total=200))

    fixed_parameters = {"authKey": API_KEY, "callTp": "L", "returnType": "XML", "display": "100"}
    assert [call.request.params for call in http_mock.calls] == [
        fixed_parameters | {"startPage": "1"},
        fixed_parameters | {"startPage": "2"},
    ]


def test_incremental_run_requests_the_last_three_days(fetch_rows, http_mock):
    fetch_rows(NO_RESULTS_BODY, since=datetime(2027, 1, 8, tzinfo=UTC))

    assert http_mock.calls[0].request.params["regDate"] == "D-3"


@pytest.mark.parametrize("body", [NO_RESULTS_BODY, build_work24_page([])])
def test_empty_result_is_not_an_error(fetch_rows, body):
    assert fetch_rows(body) == []


def test_empty_last_page_ends_the_scan(fetch_rows):
    first_page = build_work24_page([build_work24_row()] * 100, total=101)

    assert len(fetch_rows(first_page, NO_RESULTS_BODY)) == 100


@pytest.mark.parametrize(
    ("listing_count", "closed_count"), [(201, 1), (250, 1), (500, 100), (500, 150)]
)
def test_listings_that_close_during_a_scan_hide_no_open_one(http_mock, listing_count, closed_count):
    all_rows = [build_work24_row(wantedAuthNo=f"K{index}") for index in range(listing_count)]

    def serve_page(request):
        open_rows = all_rows if len(http_mock.calls) < 2 else all_rows[closed_count:]
        offset = (int(request.params["startPage"]) - 1) * 100
        rows = open_rows[offset : offset + 100]
        return 200, {}, build_work24_page(rows, len(open_rows)) if rows else NO_RESULTS_BODY

    http_mock.add_callback("GET", MOCK_URL, serve_page)

    listings = Work24Source(API_KEY, MOCK_URL).fetch_rows(None)

    assert len({listing.source_id for listing in listings}) == listing_count


def test_empty_page_before_the_last_is_an_error(fetch_rows):
    first_page = build_work24_page([build_work24_row()] * 100, total=5_000)

    with pytest.raises(JobSourceError, match="4900 rows remaining"):
        fetch_rows(first_page, NO_RESULTS_BODY)


def test_results_beyond_the_page_limit_are_an_error(fetch_rows, monkeypatch):
    monkeypatch.setattr("harupum.jobs.sources.work24.MAX_PAGE_NUMBER", 2)

    with pytest.raises(JobSourceError, match="limit of 2 pages"):
        fetch_rows(build_work24_page([build_work24_row()], total=201))


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_work24_message("002", "유효하지 않은 인증키 입니다."), "API error 002"),
        ("<GO24><error>개인회원은 사용할 수 없는 OPEN-API입니다.</error></GO24>", "개인회원"),
        ("<html><body>점검 중</body></html>", "no wantedRoot"),
        ("<!DOCTYPE html><p>점검 중", "not XML"),
        ('<!DOCTYPE a [<!ENTITY b "c">]><wantedRoot><total>0</total></wantedRoot>', "not XML"),
        ("", "not XML"),
    ],
)
def test_error_body_with_status_200_is_an_error(fetch_rows, body, expected_message):
    with pytest.raises(JobSourceError, match=expected_message):
        fetch_rows(body)
