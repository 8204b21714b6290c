from harupum.regions.catalog import (
    CITIES,
    PROVINCES,
    get_region,
    list_enclosing_codes,
    list_nearby_cities,
    list_overlapping_codes,
    roll_up_district,
)

SUWON_STATION = (37.27, 127.00)


def test_table_has_every_province_and_city():
    assert (len(PROVINCES), len(CITIES)) == (16, 230)


def test_every_city_belongs_to_the_province_in_its_code_prefix():
    assert all(city.parent_code == city.province_code for city in CITIES)


def test_full_names_include_the_province():
    icheon = get_region("41500")

    assert (icheon.full_name, icheon.full_name_en) == ("경기 이천시", "Icheon-si, Gyeonggi")


def test_only_a_district_rolls_up():
    codes = [roll_up_district(code) for code in ["41117", "41110", "41000"]]

    assert codes == ["41110", "41110", "41000"]


def test_city_is_enclosed_by_its_province():
    assert list_enclosing_codes("41110") == ["41110", "41000"]


def test_province_is_enclosed_only_by_itself():
    assert list_enclosing_codes("41000") == ["41000"]


def test_province_overlaps_its_cities():
    assert list_overlapping_codes("50000") == ["50000", "50110", "50130"]


def test_nearby_cities_are_ordered_by_distance():
    cities = list_nearby_cities(*SUWON_STATION, radius_km=30)

    distances = [city.distance_km for city in cities]
    assert cities[0].code == "41110"
    assert distances == sorted(distances)


def test_nearby_cities_cross_province_borders_and_stop_at_the_radius():
    codes = {city.code for city in list_nearby_cities(*SUWON_STATION, radius_km=30)}

    assert "11650" in codes  # 서울 서초구, 24 km
    assert "11110" not in codes  # 서울 종로구, 35 km


def test_no_city_is_near_a_point_abroad():
    assert list_nearby_cities(35.68, 139.77, radius_km=30) == []
