def test_visitor_lists_provinces_and_cities_without_districts(visitor_client):
    page = visitor_client.get("/regions").json

    assert (len(page["items"]), page["nextCursor"]) == (16 + 230, None)


def test_region_has_its_parent_and_names_in_both_languages(visitor_client):
    regions = visitor_client.get("/regions").json["items"]

    assert {
        "code": "41110",
        "parentCode": "41000",
        "name": "수원시",
        "nameEn": "Suwon-si",
        "fullName": "경기 수원시",
        "fullNameEn": "Suwon-si, Gyeonggi",
    } in regions
