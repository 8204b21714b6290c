"""Resolves the region codes and names that job sources send, former ones included."""

import html
import re
import unicodedata
from collections import Counter, defaultdict

from harupum.regions.catalog import REGIONS_BY_CODE, RegionLevel, read_region_table

_JEONNAM_GWANGJU_CODE = "12000"
_SEJONG_PROVINCE_CODE = "36000"
_SEJONG_CITY_CODE = "36110"

# Names that appear in neither table.
_INFORMAL_PROVINCE_NAMES = {
    "서울시": "11000",
    "광주": _JEONNAM_GWANGJU_CODE,
    "광주시": _JEONNAM_GWANGJU_CODE,
    "광주특별시": _JEONNAM_GWANGJU_CODE,
    "전남": _JEONNAM_GWANGJU_CODE,
    "부산시": "26000",
    "대구시": "27000",
    "인천시": "28000",
    "대전시": "30000",
    "울산시": "31000",
    "제주도": "50000",
}

_FORMER_REGION_ROWS = read_region_table("former_regions.csv")
_SUCCESSOR_CODES = {
    row["former_code"]: row["current_codes"].split("|") for row in _FORMER_REGION_ROWS
}


def _remove_separators(text: str) -> str:
    return re.sub(r"[\s>]", "", text)


def _build_province_index() -> dict[str, str]:
    """Map every official, short, former and informal province name to the current code."""
    province_codes = dict(_INFORMAL_PROVINCE_NAMES)
    for row in read_region_table("regions.csv"):
        if row["level"] == RegionLevel.PROVINCE:
            province_codes[row["province"]] = province_codes[row["province_short"]] = row["code"]
    for row in _FORMER_REGION_ROWS:
        if not row["former_city"]:
            province_codes[row["former_province"]] = row["current_codes"]
    return province_codes


def _build_name_index() -> dict[str, list[str]]:
    """Map every accepted spelling of a region, without separators, to current codes."""
    province_codes = _build_province_index()
    subdivisions = [region for region in REGIONS_BY_CODE.values() if region.parent_code]

    names_by_province: dict[str, dict[str, list[str]]] = defaultdict(dict)
    for row in _FORMER_REGION_ROWS:
        province_code = province_codes[row["former_province"]]
        names_by_province[province_code][row["former_city"]] = _SUCCESSOR_CODES[row["former_code"]]
    for region in subdivisions:
        names_by_province[region.province_code][region.name] = [region.code]
    # Sejong has no second level, so the province name alone means its one city.
    names_by_province[_SEJONG_PROVINCE_CODE][""] = [_SEJONG_CITY_CODE]

    name_index = {}
    for province_name, province_code in province_codes.items():
        name_index[province_name] = [province_code]
        for name, codes in names_by_province[province_code].items():
            name_index[_remove_separators(province_name + name)] = codes

    # A city name that is unique nationwide needs no province. A bare 광주시 is therefore the
    # city in Gyeonggi, while 광주시 북구 still matches the longer key above.
    name_counts = Counter(region.name for region in subdivisions)
    for region in subdivisions:
        if name_counts[region.name] == 1:
            name_index[_remove_separators(region.name)] = [region.code]
    return name_index


_NAME_INDEX = _build_name_index()
_MAX_NAME_LENGTH = max(map(len, _NAME_INDEX))


def resolve_region_code(code: str) -> list[str]:
    """Return the current codes for a current or former `code`; none if it is unknown."""
    return [code] if code in REGIONS_BY_CODE else list(_SUCCESSOR_CODES.get(code, []))


def resolve_region_text(text: str) -> list[str]:
    """Return the current codes of the comma-separated regions in `text`, in order.

    A former region that was split yields all its successors. Text after a name, such as a
    street address, is ignored.
    """
    normalized_text = _remove_separators(unicodedata.normalize("NFKC", html.unescape(text)))
    codes = (code for name in normalized_text.split(",") for code in _match_longest_prefix(name))
    return list(dict.fromkeys(codes))


def _match_longest_prefix(text: str) -> list[str]:
    for length in range(min(len(text), _MAX_NAME_LENGTH), 0, -1):
        if text[:length] in _NAME_INDEX:
            return _NAME_INDEX[text[:length]]
    return []
