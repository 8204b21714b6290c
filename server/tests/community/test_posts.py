import unicodedata
from uuid import UUID

import pytest
from sqlalchemy import text

from harupum.core.extensions import db
from tests.support.community import (
    POST_BODY,
    REVIEW_BODY,
    SITE_NAME,
    create_comment,
    create_post,
    create_review,
    list_ids,
)


def dump_tables():
    tables = db.metadata.sorted_tables
    return str([db.session.execute(text(f'TABLE "{table.name}"')).all() for table in tables])


def test_review_is_read_by_another_member_and_a_visitor(
    member, member_client, other_member_client, visitor_client
):
    review = create_review(member_client, paidOnTime=True, mealProvided=False)
    expected = REVIEW_BODY | {
        "authorNickname": member.nickname,
        "isAuthor": False,
        "paidOnTime": True,
        "mealProvided": False,
        "breaksKept": None,
    }

    for client in (other_member_client, visitor_client):
        assert client.get(f"/posts/{review['id']}").json.items() >= expected.items()


def test_pay_is_returned_to_its_author(member_client):
    review = create_review(member_client, payWon=137_531)

    assert member_client.get(f"/posts/{review['id']}").json["payWon"] == 137_531


@pytest.mark.parametrize("reader", ["visitor_client", "other_member_client", "moderator_client"])
def test_no_response_to_others_holds_the_pay_or_the_author_id(
    request, member, member_client, reader
):
    review = create_review(member_client, payWon=1_375_311)
    create_comment(member_client, review)
    client = request.getfixturevalue(reader)
    post_path = f"/posts/{review['id']}"

    for path in ("/posts", post_path, f"{post_path}/comments", f"/sites/{review['siteId']}"):
        response = client.get(path)
        assert response.status_code == 200
        for secret in ("1375311", "payWon", str(member.id)):
            assert secret not in response.text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("board", "market"),
        ("title", " 가 "),
        ("title", "가" * 61),
        ("title", "제목\0"),
        ("body", "가" * 9),
        ("body", "가" * 5001),
        ("siteName", None),
        ("siteName", "  "),
        ("siteName", "(주)"),
        ("industry", None),
        ("rating", None),
        ("rating", 0),
        ("rating", 6),
        ("rating", 4.5),
        ("paidOnTime", "yes"),
        ("payWon", 15),
        ("payWon", 2_000_001),
        ("imageIds", [str(UUID(int=index)) for index in range(6)]),
        ("imageIds", [str(UUID(int=1))] * 2),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_invalid_review_field_is_named_in_the_error(member_client, field_name, value):
    response = member_client.post("/posts", json=REVIEW_BODY | {field_name: value})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")
    assert list(response.json["details"]) == [field_name]


def test_length_counts_code_points_after_normalization(member_client):
    post = create_post(
        member_client, title=unicodedata.normalize("NFD", "한" * 60), body="👷" * 5000
    )

    assert post["title"] == "한" * 60


@pytest.mark.parametrize(
    ("board", "field_name", "value"),
    [("free", "rating", 5), ("tip", "siteName", SITE_NAME), ("qna", "payWon", 100_000)],
)
def test_review_field_is_refused_on_another_board(member_client, board, field_name, value):
    response = member_client.post("/posts", json=POST_BODY | {"board": board, field_name: value})

    assert list(response.json["details"]) == [field_name]


def test_question_with_a_blank_site_name_has_no_site(member_client):
    question = create_post(member_client, board="qna", siteName=" ")

    assert (question["siteId"], question["siteName"]) == (None, None)


@pytest.mark.parametrize("field_name", ["title", "body", "siteName"])
def test_phone_number_is_refused_on_create_and_edit(member_client, field_name):
    review = create_review(member_client)
    change = {field_name: "연락 주세요 010-1234-5678"}

    for response in (
        member_client.post("/posts", json=REVIEW_BODY | change),
        member_client.patch(f"/posts/{review['id']}", json=change),
    ):
        assert (response.status_code, response.json["code"]) == (422, "contact_details_detected")
        assert response.json["details"] == {field_name: ["Remove contact details."]}


def test_input_cannot_set_server_fields(member_client):
    post = create_post(member_client, likeCount=99, status="hidden")

    assert (post["likeCount"], post["status"]) == (0, "visible")


def test_edit_changes_only_the_given_fields(member_client):
    review = create_review(member_client, paidOnTime=True, payWon=120_000)

    member_client.patch(f"/posts/{review['id']}", json={"title": "고친 제목", "payWon": None})

    expected = {"title": "고친 제목", "payWon": None, "paidOnTime": True, "isEdited": True}
    assert member_client.get(f"/posts/{review['id']}").json.items() >= expected.items()


def test_edit_without_a_change_is_not_marked(member_client):
    review = create_review(member_client)

    response = member_client.patch(f"/posts/{review['id']}", json=REVIEW_BODY | {"imageIds": []})

    assert response.json["isEdited"] is False


def test_edit_cannot_clear_the_rating_of_a_review(member_client):
    review = create_review(member_client)

    response = member_client.patch(f"/posts/{review['id']}", json={"rating": None})

    assert (response.status_code, list(response.json["details"])) == (422, ["rating"])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("caller", ["other_member_client", "moderator_client"])
def test_only_the_author_changes_a_post(request, member_client, caller, method):
    post = create_post(member_client)

    response = request.getfixturevalue(caller).open(f"/posts/{post['id']}", method=method, json={})

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_deleted_post_is_gone_for_its_author_too(member_client):
    path = f"/posts/{create_post(member_client)['id']}"

    member_client.delete(path)

    assert member_client.get(path).status_code == 404
    assert member_client.patch(path, json={"title": "다시 살리기"}).status_code == 404
    assert list_ids(member_client, "/posts") == list_ids(member_client, "/me/posts") == []


def test_deletion_erases_the_text_from_every_table(member_client, other_member_client):
    body = REVIEW_BODY | {"title": "비밀 제목", "body": "비밀 내용을 적었습니다."}
    post = member_client.post("/posts", json=body, headers={"Idempotency-Key": "key"}).json
    create_comment(other_member_client, post, "비밀 댓글")

    member_client.delete(f"/posts/{post['id']}")

    assert "비밀" not in dump_tables()


def test_edit_erases_the_earlier_text_from_every_table(member_client):
    body = POST_BODY | {"title": "비밀 제목"}
    post = member_client.post("/posts", json=body, headers={"Idempotency-Key": "key"}).json

    member_client.patch(f"/posts/{post['id']}", json={"title": "고친 제목"})

    assert "비밀" not in dump_tables()


@pytest.mark.parametrize("post_id", [str(UUID(int=1)), "not-a-uuid"])
def test_unknown_post_is_not_found(visitor_client, post_id):
    assert visitor_client.get(f"/posts/{post_id}").json["code"] == "not_found"


def test_posts_report_the_tickets_that_they_earned(member_client):
    assert [create_post(member_client)["ticketsEarned"] for _ in range(4)] == [2, 2, 1, 0]


def test_deleting_a_post_removes_only_its_own_tickets(member_client, other_member_client):
    post = create_post(member_client)
    create_comment(other_member_client, post)

    member_client.delete(f"/posts/{post['id']}")

    assert member_client.get("/tickets/week").json["ticketCount"] == 0
    assert other_member_client.get("/tickets/week").json["ticketCount"] == 1
