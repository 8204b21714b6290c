import pytest

from harupum.jobs.sources.base import JobProvider
from tests.jobs.listings import ICHEON, SUWON, build_listing, list_source_ids, sync_rows

pytestmark = pytest.mark.usefixtures("app", "clock")

TITLE = "물류센터 상하차 및 분류 사원 모집 (통근버스 운행, 야간조)"


def test_reposted_job_is_listed_once_as_its_newest_copy(visitor_client):
    sync_rows(build_listing("old", title=TITLE, age_days=5), build_listing("new", title=TITLE))

    assert list_source_ids(visitor_client) == ["new"]
    assert list_source_ids(visitor_client, region=SUWON) == ["new"]


def test_job_in_two_sources_is_listed_once_as_the_copy_that_states_its_pay(visitor_client):
    copy_with_pay = build_listing("a", company="㈜가온", title="[급구] CNC 보조", age_days=1)
    copy_without_pay = build_listing("b", company="가온 주식회사", title="급구 cnc보조", pay="협의")

    sync_rows(copy_with_pay)
    sync_rows(copy_without_pay, provider=JobProvider.SARAMIN)

    assert list_source_ids(visitor_client) == ["a"]


def test_truncated_title_is_a_copy_of_the_complete_one(visitor_client):
    sync_rows(build_listing("truncated", title=f"{TITLE[:27]}..."))
    sync_rows(build_listing("complete", title=TITLE, age_days=1), provider=JobProvider.JOBABA)

    assert list_source_ids(visitor_client) == ["complete"]


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ({"payPeriod": "day"}, "truncated"),
        ({"payPeriod": "day", "region": SUWON}, "truncated"),
        ({"industry": "logistics"}, "complete"),
    ],
)
def test_filter_lists_the_preferred_copy_among_those_that_match(visitor_client, query, expected_id):
    sync_rows(build_listing("truncated", title=f"{TITLE[:27]}...", pay="일급 130000원"))
    sync_rows(build_listing("complete", title=TITLE, pay="협의"), provider=JobProvider.SARAMIN)

    assert list_source_ids(visitor_client, **query) == [expected_id]


def test_copy_with_more_regions_is_listed(visitor_client):
    sync_rows(
        build_listing("one region", title=TITLE, region_codes=[SUWON]),
        build_listing("two regions", title=TITLE, region_codes=[ICHEON, SUWON], age_days=1),
    )

    assert list_source_ids(visitor_client, region=SUWON) == ["two regions"]


@pytest.mark.parametrize(
    "difference",
    [
        {"region_codes": [ICHEON]},
        {"company": "누리유통"},
        {"title": TITLE.replace("야간", "주간")},
        {"title": TITLE[:27]},
    ],
)
def test_similar_jobs_are_both_listed(visitor_client, difference):
    sync_rows(build_listing(title=TITLE), build_listing(**{"title": TITLE} | difference))

    assert len(list_source_ids(visitor_client)) == 2


def test_copy_is_listed_again_when_the_listed_one_closes(visitor_client):
    sync_rows(build_listing("old", title=TITLE, age_days=5), build_listing("new", title=TITLE))

    sync_rows(build_listing("new", title=TITLE, is_active=False))

    assert list_source_ids(visitor_client) == ["old"]
