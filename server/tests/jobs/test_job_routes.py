from datetime import date, timedelta
from uuid import uuid4

import pytest

from harupum.core.industry import Industry
from harupum.jobs.sources.base import JobProvider
from tests.jobs.listings import (
    GYEONGGI,
    ICHEON,
    OSAN,
    SEOCHO,
    SEOUL,
    SUWON,
    YEONGTONG,
    build_listing,
    list_source_ids,
    sync_rows,
)
from tests.support.queries import record_queries

pytestmark = pytest.mark.usefixtures("app", "clock")

NEAR_SUWON = {"lat": 37.27, "lng": 127.00}
AREA_QUERIES = [{}, {"region": GYEONGGI}, NEAR_SUWON]
LIST_QUERIES = AREA_QUERIES + [query | {"q": "창고"} for query in AREA_QUERIES]


def test_visitor_reads_the_same_fields_in_the_list_and_the_detail(visitor_client):
    listing = build_listing("a", pay="일급 15만원", closes_on=date(2027, 1, 20), career="신입")
    sync_rows(listing)

    [job] = visitor_client.get("/jobs").json["items"]

    assert job == visitor_client.get(f"/jobs/{job['id']}").json
    assert job == job | {
        "source": "publicService",
        "provider": "work24",
        "title": listing.title,
        "company": "가온유통",
        "industry": "logistics",
        "region": "경기 수원시",
        "lat": 37.2754,
        "lng": 127.0166,
        "payText": "일급 15만원",
        "payPeriod": "day",
        "payMinWon": 150_000,
        "career": "신입",
        "education": None,
        "postedAt": "2027-01-08",
        "closesAt": "2027-01-20",
        "url": listing.url,
    }


def test_only_work24_is_the_public_service(visitor_client):
    sync_rows(build_listing(), provider=JobProvider.SARAMIN)

    assert visitor_client.get("/jobs").json["items"][0]["source"] == "other"


def test_listing_without_a_region_appears_only_in_the_nationwide_list(visitor_client):
    sync_rows(build_listing("a", region_codes=[]))

    assert [list_source_ids(visitor_client, **query) for query in AREA_QUERIES] == [["a"], [], []]


@pytest.mark.parametrize("query", LIST_QUERIES)
def test_industry_and_pay_period_narrow_every_list(visitor_client, query):
    sync_rows(
        build_listing("match", pay="일급 130000원"),
        build_listing("hourly"),
        build_listing("cleaning", pay="일급 130000원", industry=Industry.CLEANING),
    )

    source_ids = list_source_ids(visitor_client, industry="logistics", payPeriod="day", **query)

    assert source_ids == ["match"]


@pytest.mark.parametrize(
    ("region", "expected_ids"),
    [
        (SUWON, ["district", "two cities"]),
        (ICHEON, ["two cities"]),
        (GYEONGGI, ["district", "two cities", "province"]),
        (SEOUL, []),
    ],
)
def test_region_includes_its_subdivisions(visitor_client, region, expected_ids):
    sync_rows(
        build_listing("district", region_codes=[YEONGTONG]),
        build_listing("two cities", region_codes=[SUWON, ICHEON], age_days=1),
        build_listing("province", region_codes=[GYEONGGI], age_days=2),
    )

    assert list_source_ids(visitor_client, region=region) == expected_ids


def test_requested_region_comes_first_in_a_job(visitor_client):
    sync_rows(build_listing(region_codes=[SEOCHO, ICHEON]))

    [job] = visitor_client.get("/jobs", query_string={"region": GYEONGGI}).json["items"]

    assert [region["code"] for region in job["regions"]] == [ICHEON, SEOCHO]


@pytest.mark.parametrize("query", [NEAR_SUWON, NEAR_SUWON | {"q": "창고"}])
@pytest.mark.parametrize("limit", [1, 20])
def test_near_me_lists_each_job_within_30_km_once_nearest_first(visitor_client, query, limit):
    sync_rows(
        build_listing("42 km", region_codes=[ICHEON]),
        build_listing("24 km", region_codes=[SEOCHO]),
        build_listing("14 km", region_codes=[OSAN], age_days=1),
        build_listing("24 km and 2 km", region_codes=[SEOCHO, SUWON], age_days=3),
        build_listing("2 km", region_codes=[SUWON], age_days=2),
    )

    source_ids = list_source_ids(visitor_client, limit=limit, **query)

    assert source_ids == ["2 km", "24 km and 2 km", "14 km", "24 km"]


def test_near_me_reports_the_nearest_region_and_its_distance(visitor_client):
    sync_rows(build_listing(region_codes=[SEOCHO, SUWON]))

    [job] = visitor_client.get("/jobs", query_string=NEAR_SUWON).json["items"]

    assert (job["regions"][0]["code"], job["distanceKm"]) == (SUWON, 1.6)


def test_near_me_combines_with_a_region(visitor_client):
    sync_rows(build_listing("Seoul", region_codes=[SEOCHO]), build_listing(region_codes=[SUWON]))

    assert list_source_ids(visitor_client, region=SEOUL, **NEAR_SUWON) == ["Seoul"]


def test_near_me_is_empty_abroad(visitor_client):
    sync_rows(build_listing())

    assert list_source_ids(visitor_client, lat=0, lng=0) == []


@pytest.mark.parametrize("area_query", AREA_QUERIES)
@pytest.mark.parametrize(
    ("keyword", "expected_ids"),
    [
        ("물류", ["title", "company"]),
        ("류", ["title", "company"]),
        ("물류센터", ["title"]),
        ("상 하차", ["title"]),
        ("ｃｊ한결", ["company"]),
        ("%", ["symbols"]),
        ("_", ["symbols"]),
        ("물%터", []),
        ("용접", []),
        ("  ", ["title", "company", "symbols"]),
    ],
)
def test_keyword_matches_company_and_title(visitor_client, area_query, keyword, expected_ids):
    sync_rows(
        build_listing("title", title="물류 센터 상하차"),
        build_listing("company", company="CJ 한결물류", age_days=1),
        build_listing("symbols", title="상여 100% A_조", age_days=2),
    )

    assert list_source_ids(visitor_client, q=keyword, **area_query) == expected_ids


@pytest.mark.parametrize("query", LIST_QUERIES)
def test_pages_of_one_date_neither_repeat_nor_skip_a_job(visitor_client, query):
    expected_ids = [f"job {index}" for index in range(7)]
    sync_rows(*map(build_listing, expected_ids))

    assert sorted(list_source_ids(visitor_client, limit=2, **query)) == expected_ids


@pytest.mark.parametrize("query", LIST_QUERIES)
def test_list_runs_one_query(visitor_client, query):
    sync_rows(*(build_listing() for _ in range(5)))

    with record_queries() as statements:
        visitor_client.get("/jobs", query_string=query)

    assert len(statements) == 1


def test_job_disappears_after_its_closing_date_without_a_sync(visitor_client, clock):
    sync_rows(build_listing(closes_on=date(2027, 1, 8)))
    [job] = visitor_client.get("/jobs").json["items"]

    clock.shift(timedelta(hours=12))

    assert list_source_ids(visitor_client) == []
    assert visitor_client.get(f"/jobs/{job['id']}").status_code == 404


def test_unknown_job_is_not_found(visitor_client):
    assert visitor_client.get(f"/jobs/{uuid4()}").json["code"] == "not_found"


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"industry": "finance"}, "industry"),
        ({"payPeriod": "decade"}, "payPeriod"),
        ({"region": "99999"}, "region"),
        ({"lat": 37.5}, "lng"),
        ({"lat": 91, "lng": 127}, "lat"),
        ({"lat": "nan", "lng": 127}, "lat"),
        ({"q": "가" * 51}, "q"),
        ({"q": "a\0b"}, "q"),
        ({"cursor": "invalid"}, "cursor"),
    ],
)
def test_invalid_parameter_is_refused_by_name(visitor_client, query, field_name):
    response = visitor_client.get("/jobs", query_string=query)

    assert (response.status_code, list(response.json["details"])) == (422, [field_name])
