"""The region table and the relations between its rows.

The center points derive from Statistics Korea SGIS (KOGL type 1) through vuski/admdongkor
(CC BY 4.0). docs/jobs.md has the attribution.
"""

import csv
import math
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

EARTH_RADIUS_KM = 6371.0


class RegionLevel(StrEnum):
    PROVINCE = "province"
    CITY = "city"
    # A general district (일반구) inside a city. The API exposes only its parent city.
    DISTRICT = "district"


@dataclass(frozen=True, slots=True)
class Region:
    code: str
    level: RegionLevel
    parent_code: str | None
    name: str
    name_en: str
    full_name: str
    full_name_en: str
    latitude: float
    longitude: float

    @property
    def province_code(self) -> str:
        return f"{self.code[:2]}000"


@dataclass(frozen=True, slots=True)
class NearbyCity:
    code: str
    distance_km: float


def read_region_table(file_name: str) -> list[dict[str, str]]:
    with (Path(__file__).parent / "data" / file_name).open(encoding="utf-8") as table_file:
        return list(csv.DictReader(table_file))


def _parse_region(row: dict[str, str]) -> Region:
    return Region(
        code=row["code"],
        level=RegionLevel(row["level"]),
        parent_code=row["parent_code"] or None,
        name=row["city"] or row["province_short"],
        name_en=row["city_en"] or row["province_en"],
        full_name=" ".join(filter(None, [row["province_short"], row["city"]])),
        full_name_en=", ".join(filter(None, [row["city_en"], row["province_en"]])),
        latitude=float(row["latitude"]),
        longitude=float(row["longitude"]),
    )


REGIONS_BY_CODE = {row["code"]: _parse_region(row) for row in read_region_table("regions.csv")}
PROVINCES = [region for region in REGIONS_BY_CODE.values() if region.level is RegionLevel.PROVINCE]
CITIES = [region for region in REGIONS_BY_CODE.values() if region.level is RegionLevel.CITY]


def get_region(code: str) -> Region:
    return REGIONS_BY_CODE[code]


def list_cities(province_code: str) -> list[Region]:
    return [city for city in CITIES if city.parent_code == province_code]


def roll_up_district(code: str) -> str:
    """Return the parent city's code for a district, and any other `code` unchanged."""
    region = get_region(code)
    if region.level is RegionLevel.DISTRICT and region.parent_code:
        return region.parent_code
    return code


def list_enclosing_codes(code: str) -> list[str]:
    """Return `code` and, for a city, the code of its province."""
    return list(dict.fromkeys([code, get_region(code).province_code]))


def list_overlapping_codes(code: str) -> list[str]:
    """Return `code` with its province (for a city) or with its cities (for a province)."""
    return list_enclosing_codes(code) + [city.code for city in list_cities(code)]


def list_nearby_cities(latitude: float, longitude: float, radius_km: float) -> list[NearbyCity]:
    """Return the cities whose center point is within `radius_km`, nearest first."""
    cities = (
        NearbyCity(city.code, _compute_distance_km(latitude, longitude, city)) for city in CITIES
    )
    return sorted(
        (city for city in cities if city.distance_km <= radius_km),
        key=lambda city: city.distance_km,
    )


def _compute_distance_km(latitude: float, longitude: float, region: Region) -> float:
    """Return the great-circle distance to the center point of `region` (haversine formula)."""
    haversine = (
        math.sin(math.radians(region.latitude - latitude) / 2) ** 2
        + math.cos(math.radians(latitude))
        * math.cos(math.radians(region.latitude))
        * math.sin(math.radians(region.longitude - longitude) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))
