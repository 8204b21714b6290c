import json
from datetime import UTC, date, datetime

import pytest

from harupum.jobs.pay import Pay
from harupum.jobs.sources.base import JobSourceError, MalformedRow, SourceListing
from harupum.jobs.sources.jobaba import JobabaSource
from tests.jobs.source_responses import API_KEY, build_jobaba_page, build_jobaba_row

MOCK_URL = "https://jobaba.invalid/GGJOBABARECRUSTM"
NO_RESULTS_DOCUMENT = {"RESULT": {"CODE": "INFO-200", "MESSAGE": "해당하는 데이터가 없습니다."}}


@pytest.fixture
def fetch_rows(http_mock):
    def fetch(*documents, since=None):
        for document in documents:
            body = json.dumps(document, ensure_ascii=False)
            http_mock.get(MOCK_URL, body=body, content_type="text/html")
        return list(JobabaSource(API_KEY, MOCK_URL).fetch_rows(since))

    return fetch


@pytest.fixture
def fetch_row(fetch_rows):
    return lambda **overrides: fetch_rows(build_jobaba_page([build_jobaba_row(**overrides)]))[0]


def list_requested_pages(http_mock):
    queries = [call.request.params for call in http_mock.calls]
    return [int(query["pIndex"]) for query in queries if query["pSize"] == "1000"]


def test_parses_a_row_from_json_labelled_as_html(fetch_row):
    assert fetch_row() == SourceListing(
        source_id="https://job.gg.example/detail?seq=1",
        title="주간 사원 모집",
        company="다온정밀",
        industry="manufacturing",
        region_codes=["41610"],
        pay=Pay("월급 240만원 ~ 260만원", "month", 2_400_000, 2_600_000),
        posted_on=date(2027, 1, 6),
        closes_on=date(2027, 2, 5),
        url="https://job.gg.example/detail?seq=1",
        employment_type="계약직",
        career="신입",
        education="학력무관",
    )


def test_year_2070_means_no_closing_date(fetch_row):
    assert fetch_row(RCPT_END_DE="20700101").closes_on is None


def test_accepts_null_pay_and_occupation_code(fetch_row):
    listing = fetch_row(SALARY_COND=None, RECRUT_FIELD_CD_NM=None, PBANC_CONT="건물 미화원")

    assert (listing.pay, listing.industry) == (Pay(""), "cleaning")


def test_resolves_several_region_codes(fetch_row):
    assert fetch_row(WORK_REGION_CD_CONT="4150, 4167").region_codes == ["41500", "41670"]


def test_city_name_applies_without_a_region_code(fetch_row):
    assert fetch_row(WORK_REGION_CD_CONT=None).region_codes == ["41610"]


@pytest.mark.parametrize("overrides", [{"URL": None}, {"URL": "ftp://a"}, {"RCPT_BGNG_DE": "상시"}])
def test_malformed_row_does_not_affect_the_next(fetch_rows, overrides):
    rows = fetch_rows(build_jobaba_page([build_jobaba_row(), build_jobaba_row(**overrides)]))

    assert [type(row) for row in rows] == [MalformedRow, SourceListing]


def test_first_request_asks_for_one_row_to_learn_the_total(fetch_rows, http_mock):
    fetch_rows(NO_RESULTS_DOCUMENT)

    expected_query = {"KEY": API_KEY, "Type": "json", "pIndex": "1", "pSize": "1"}
    assert http_mock.calls[0].request.params == expected_query


def test_full_scan_reads_from_the_last_page_to_page_one(fetch_rows, http_mock):
    old_rows = [build_jobaba_row(RCPT_BGNG_DE="20200101")] * 1_000

    fetch_rows(build_jobaba_page(old_rows, total=3_000))

    assert list_requested_pages(http_mock) == [3, 2, 1]


def test_incremental_run_stops_after_a_page_of_old_rows(fetch_rows, http_mock):
    recent_page = build_jobaba_page([build_jobaba_row(RCPT_BGNG_DE="20270106")], total=9_000)
    old_page = build_jobaba_page([build_jobaba_row(RCPT_BGNG_DE="20270104")], total=9_000)

    fetch_rows(recent_page, recent_page, old_page, since=datetime(2027, 1, 8, tzinfo=UTC))

    assert list_requested_pages(http_mock) == [9, 8]


def test_empty_result_is_not_an_error(fetch_rows):
    assert fetch_rows(NO_RESULTS_DOCUMENT) == []


def test_pages_with_fewer_rows_than_the_total_are_an_error(fetch_rows):
    with pytest.raises(JobSourceError, match="10 rows with a total of 2000"):
        fetch_rows(build_jobaba_page([build_jobaba_row()] * 5, total=2_000))


def test_empty_page_within_the_total_is_an_error(fetch_rows):
    with pytest.raises(JobSourceError, match="Page 2 is empty"):
        fetch_rows(build_jobaba_page([build_jobaba_row()], total=2_000), NO_RESULTS_DOCUMENT)


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        ({"RESULT": {"CODE": "ERROR-290", "MESSAGE": "인증키 오류"}}, "API error ERROR-290"),
        ({"GGJOBABARECRUSTM": []}, "no list_total_count"),
    ],
)
def test_error_body_with_status_200_is_an_error(fetch_rows, document, expected_message):
    with pytest.raises(JobSourceError, match=expected_message):
        fetch_rows(document)
