import pytest

from tests.support.community import SITE_NAME, create_post, create_review, hide_content, list_ids


def test_spellings_are_one_result_and_another_center_stays_apart(add_review, visitor_client):
    add_review(siteName="예시물류 동탄1센터", rating=5)
    add_review(siteName="(주)예시물류 동탄 1 센터", rating=4)
    add_review(siteName="예시물류 동탄2센터", rating=2)

    items = visitor_client.get("/sites?q=동탄").json["items"]

    assert [(item["name"], item["reviewCount"], item["averageRating"]) for item in items] == [
        ("예시물류 동탄1센터", 2, 4.5),
        ("예시물류 동탄2센터", 1, 2),
    ]


@pytest.mark.parametrize(
    "keyword",
    [
        "탄",
        "물류동탄",
        "동탄 예시",
        "㈜예시물류",
        "주식회사 예시물류",
        "( 주 ) 예시물류",
        "동탄-１센터",
        "",
    ],
)
def test_keyword_finds_the_site(add_review, visitor_client, keyword):
    review = add_review()

    assert list_ids(visitor_client, "/sites", q=keyword) == [review["siteId"]]


@pytest.mark.parametrize("keyword", ["동탄2센터", "동탄 평택", "%", "_", "(주)"])
def test_keyword_does_not_find_the_site(add_review, visitor_client, keyword):
    add_review()

    assert list_ids(visitor_client, "/sites", q=keyword) == []


def test_site_named_only_by_a_question_is_listed(member_client):
    question = create_post(member_client, board="qna", siteName=SITE_NAME)

    assert list_ids(member_client, "/sites") == [question["siteId"]]


def test_site_without_a_visible_post_is_not_listed(member_client):
    hide_content(create_review(member_client, siteName="숨겨진 현장"))
    member_client.delete(f"/posts/{create_review(member_client)['id']}")

    assert list_ids(member_client, "/sites") == []


def test_sites_with_equal_counts_are_paged_once(add_review, visitor_client):
    site_ids = sorted(
        (add_review(siteName=f"현장 {name}")["siteId"] for name in "가나다"), reverse=True
    )

    cursor = visitor_client.get("/sites?limit=2").json["nextCursor"]

    assert list_ids(visitor_client, "/sites", cursor=cursor) == site_ids[2:]


@pytest.mark.parametrize(
    ("company", "site_name", "is_match"),
    [
        ("(주)예시물류", "예시물류 동탄1센터", True),
        ("예시 물류 주식회사", "동탄 예시물류", True),
        ("주식회사 예시물류 동탄지점", "예시물류", True),
        ("예시", "예시 평택현장", True),
        ("예시", "도예시장 신축", False),
        ("예시건설", "예시물류 동탄1센터", False),
        ("예시물류 동탄2센터", "예시물류 동탄1센터", False),
        ("예", "예시물류", False),
        ("", "예시물류", False),
    ],
)
def test_company_matching(add_review, visitor_client, company, site_name, is_match):
    review = add_review(siteName=site_name)

    assert (review["siteId"] in list_ids(visitor_client, "/sites", company=company)) is is_match
