from datetime import UTC, datetime

import pytest

from harupum.community.schemas import PostSummaryPageSchema, PostSummarySchema
from tests.support.community import (
    SITE_NAME,
    create_comment,
    create_post,
    create_review,
    list_ids,
    upload_image,
)
from tests.support.queries import record_queries


def list_all_ids(client, path, **query):
    page = client.get(path, query_string=query).json
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"] is None:
        return ids
    return ids + list_all_ids(client, path, **query | {"cursor": page["nextCursor"]})


def test_board_lists_its_own_posts_newest_first(member_client, visitor_client):
    older_review = create_review(member_client)
    create_post(member_client)
    newer_review = create_review(member_client)

    assert list_ids(visitor_client, "/posts", board="review") == [
        newer_review["id"],
        older_review["id"],
    ]


def test_empty_board_is_an_empty_page(visitor_client):
    assert visitor_client.get("/posts?board=tip").json == {"items": [], "nextCursor": None}


def test_page_has_exactly_the_documented_shape(member_client, visitor_client):
    create_post(member_client)
    create_review(member_client, imageIds=[upload_image(member_client)["id"]])

    page = visitor_client.get("/posts").json

    assert PostSummaryPageSchema().validate(page) == {}
    assert set(page["items"][0]) == {
        field.data_key for field in PostSummarySchema().fields.values()
    }


@pytest.mark.parametrize("reader", ["member_client", "other_member_client", "visitor_client"])
def test_item_agrees_with_the_post(request, member_client, other_member_client, reader):
    image_ids = [upload_image(member_client)["id"] for _ in range(3)]
    review = create_review(member_client, title='따옴표 " \\ 줄\n바꿈', imageIds=image_ids[::-1])
    create_comment(other_member_client, review)
    other_member_client.put(f"/posts/{review['id']}/like")
    client = request.getfixturevalue(reader)

    [item] = client.get("/posts").json["items"]

    post = client.get(f"/posts/{review['id']}").json
    assert PostSummarySchema().load(item) == PostSummarySchema().load(
        post | {"excerpt": post["body"]}
    )


def test_excerpt_is_the_start_of_the_body(member_client):
    create_post(member_client, body="가" * 500)

    assert member_client.get("/posts").json["items"][0]["excerpt"] == "가" * 120


@pytest.mark.parametrize(
    ("path", "query"),
    [("/posts", {}), ("/posts", {"board": "free"}), ("/posts", {"q": "퇴근"}), ("/me/posts", {})],
)
def test_pages_hold_posts_of_one_instant_once(member_client, time_machine, path, query):
    time_machine.move_to(datetime.now(UTC), tick=False)
    post_ids = [create_post(member_client)["id"] for _ in range(5)]

    assert list_all_ids(member_client, path, limit=2, **query) == sorted(post_ids, reverse=True)


def test_new_post_does_not_shift_the_next_page(member_client):
    oldest_post = create_post(member_client)
    create_post(member_client)
    cursor = member_client.get("/posts?limit=1").json["nextCursor"]

    create_post(member_client)

    assert list_ids(member_client, "/posts", cursor=cursor) == [oldest_post["id"]]


@pytest.mark.parametrize(
    "query",
    ["limit=0", "limit=51", "cursor=abc", "board=market", "siteId=1", "q=%00", f"q={'a' * 51}"],
)
def test_invalid_query_is_refused(visitor_client, query):
    assert visitor_client.get(f"/posts?{query}").status_code == 422


def test_own_list_holds_only_the_callers_posts(member_client, other_member_client):
    post = create_post(member_client)
    create_post(other_member_client)

    assert list_ids(member_client, "/me/posts") == [post["id"]]


@pytest.mark.parametrize("keyword", ["야간조", "셔틀", "동탄 1센터"])
def test_search_covers_title_body_and_site_name(member_client, visitor_client, keyword):
    review = create_review(member_client, title="야간조 후기", body="셔틀이 제시간에 왔습니다.")
    create_post(member_client)

    assert list_ids(visitor_client, "/posts", q=keyword) == [review["id"]]


def test_search_follows_an_edit(member_client):
    post = create_post(member_client, title="주간 근무")

    member_client.patch(f"/posts/{post['id']}", json={"title": "야간 근무"})

    assert list_ids(member_client, "/posts", q="주간") == []
    assert list_ids(member_client, "/posts", q="야간") == [post["id"]]


def test_blank_keyword_does_not_filter(member_client):
    post = create_post(member_client)

    assert list_ids(member_client, "/posts", q=" \u3000") == [post["id"]]


def test_site_lists_reviews_and_questions_separately(member_client, visitor_client):
    review = create_review(member_client)
    question = create_post(member_client, board="qna", siteName=SITE_NAME)
    create_review(member_client, siteName="다른 현장")
    site_id = review["siteId"]

    assert list_ids(visitor_client, "/posts", siteId=site_id, board="review") == [review["id"]]
    assert list_ids(visitor_client, "/posts", siteId=site_id, board="qna") == [question["id"]]


@pytest.mark.parametrize("path", ["/posts", "/posts?q=퇴근", "/me/posts"])
def test_list_runs_one_query_after_authentication(member_client, path):
    for _ in range(3):
        create_review(member_client, imageIds=[upload_image(member_client)["id"]])

    with record_queries() as statements:
        member_client.get(path)

    assert len(statements) == 2
