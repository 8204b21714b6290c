import pytest

from harupum.sites.names import normalize_site_name


@pytest.mark.parametrize(
    "spelling",
    [
        "(주)예시물류 동탄 1 센터",
        "㈜예시물류 동탄1센터",
        "（주）예시물류　동탄１센터",
        "( 주 ) 예시물류 동탄1센터",
        "주)예시물류 동탄1센터",
        "주식회사 예시물류 동탄1센터",
        "예시물류(주) 동탄1센터",
        "(유)예시물류 동탄1센터",
        "예시물류-동탄_1센터!",
        "[예시물류] (동탄1센터)",
        "예시물류ㆍ동탄1센터",
        "예시물류\u200b동탄1센터",
    ],
)
def test_spellings_of_one_site_share_a_key(spelling):
    assert normalize_site_name(spelling) == normalize_site_name("예시물류 동탄1센터")


def test_letter_case_and_width_do_not_matter():
    assert normalize_site_name("ＡＢＣ Hub") == normalize_site_name("abc HUB")


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("예시물류 동탄1센터", "예시물류 동탄2센터"),
        ("주안물류", "안물류"),
        ("예시(광주)", "예시(광)"),
    ],
)
def test_different_sites_stay_apart(first_name, second_name):
    assert normalize_site_name(first_name) != normalize_site_name(second_name)


@pytest.mark.parametrize("name", ["(주)", "주식회사", "---", "\u3164"])
def test_name_without_content_has_an_empty_key(name):
    assert normalize_site_name(name) == ""
