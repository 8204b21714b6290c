import unicodedata

import pytest

from harupum.regions.catalog import REGIONS_BY_CODE, read_region_table
from harupum.regions.resolver import resolve_region_code, resolve_region_text


@pytest.mark.parametrize(
    ("text", "expected_codes"),
    [
        pytest.param("부산 중구", ["26110"], id="repeated city name"),
        pytest.param("경기도 화성시 병점구", ["41595"], id="long province name"),
        pytest.param("서울시 마포구", ["11440"], id="informal province name"),
        pytest.param("충남", ["44000"], id="province alone"),
        pytest.param("경기도 광주시", ["41610"], id="Gwangju in Gyeonggi"),
        pytest.param("광주시", ["41610"], id="bare Gwangju-si"),
        pytest.param("광주시 남구", ["12270"], id="district of the former metropolitan city"),
        pytest.param("광주광역시 서구", ["12240"], id="merged metropolitan city"),
        pytest.param("전라남도 광양시", ["12190"], id="merged province"),
        pytest.param("전남 나주시", ["12170"], id="short name of the merged province"),
        pytest.param("광주특별시 담양군", ["12710"], id="short name after the merger"),
        pytest.param("강원도 춘천시", ["51110"], id="renamed province"),
        pytest.param("경상북도 군위군", ["27720"], id="county that changed province"),
        pytest.param("인천광역시 남구", ["28177"], id="renamed district"),
        pytest.param("인천광역시 서구", ["28275", "28290"], id="split district"),
        pytest.param("세종특별자치시 부강면", ["36110"], id="Sejong"),
        pytest.param("남양주시", ["41360"], id="name that contains another"),
        pytest.param("부산진구", ["26230"], id="name that starts with a province"),
        pytest.param("경기 이천시마장면 물류단지 2층", ["41500"], id="address without a space"),
        pytest.param("충북 청주시흥덕구", ["43113"], id="district without a space"),
        pytest.param("대구 &gt; 대구전체,경북 &gt; 경산시", ["27000", "47290"], id="Saramin list"),
        pytest.param("평택시, 평택시", ["41220"], id="repeated entry"),
        pytest.param(unicodedata.normalize("NFD", "경기 오산시"), ["41370"], id="decomposed"),
    ],
)
def test_resolves_region_text(text, expected_codes):
    assert resolve_region_text(text) == expected_codes


@pytest.mark.parametrize("text", ["", " ", "지역무관", "전국", "아시아·중동 &gt; 베트남", "중구"])
def test_text_without_a_definite_region_resolves_to_nothing(text):
    assert resolve_region_text(text) == []


def test_every_city_and_district_resolves_from_its_full_name():
    subdivisions = [region for region in REGIONS_BY_CODE.values() if region.parent_code]

    resolved_codes = [resolve_region_text(region.full_name) for region in subdivisions]

    assert resolved_codes == [[region.code] for region in subdivisions]


def test_every_former_name_resolves_like_its_code():
    for row in read_region_table("former_regions.csv"):
        former_name = f"{row['former_province']} {row['former_city']}"

        assert resolve_region_text(former_name) == resolve_region_code(row["former_code"])


@pytest.mark.parametrize(
    ("code", "expected_codes"),
    [("41597", ["41597"]), ("46230", ["12190"]), ("28110", ["28125", "28155"]), ("00000", [])],
)
def test_resolves_region_code(code, expected_codes):
    assert resolve_region_code(code) == expected_codes
