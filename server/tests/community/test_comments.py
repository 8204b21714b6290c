from functools import partial
from uuid import uuid4

import pytest

from tests.notifications.helpers import get_inbox
from tests.support.community import create_comment, list_ids
from tests.support.concurrency import run_simultaneously
from tests.support.factories import UserFactory
from tests.support.queries import record_queries


def get_comment_count(client, post):
    return client.get(f"/posts/{post['id']}").json["commentCount"]


def test_comments_are_paged_oldest_first(post, other_member_client, visitor_client):
    comment_ids = [create_comment(other_member_client, post)["id"] for _ in range(3)]
    path = f"/posts/{post['id']}/comments"

    first_page = visitor_client.get(f"{path}?limit=2").json

    assert [item["id"] for item in first_page["items"]] == comment_ids[:2]
    assert list_ids(visitor_client, path, cursor=first_page["nextCursor"]) == comment_ids[2:]


@pytest.mark.parametrize(
    ("reader", "is_author"),
    [("other_member_client", True), ("member_client", False), ("visitor_client", False)],
)
def test_comment_shows_the_nickname_and_authorship(
    request, post, other_member, other_member_client, reader, is_author
):
    create_comment(other_member_client, post)

    [item] = request.getfixturevalue(reader).get(f"/posts/{post['id']}/comments").json["items"]

    assert (item["authorNickname"], item["isAuthor"]) == (other_member.nickname, is_author)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param(" ", "validation_failed", id="blank"),
        pytest.param("가" * 1001, "validation_failed", id="too long"),
        pytest.param("010-1234-5678", "contact_details_detected", id="phone number"),
    ],
)
def test_invalid_body_is_refused(post, member_client, body, expected_code):
    response = member_client.post("/comments", json={"postId": post["id"], "body": body})

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_comment_needs_an_existing_post(post, member_client):
    member_client.delete(f"/posts/{post['id']}")

    for post_id in (post["id"], str(uuid4())):
        response = member_client.post("/comments", json={"postId": post_id, "body": "네"})
        assert response.status_code == 404


def test_deleted_comment_leaves_the_list_and_the_count(post, member_client):
    kept_comment = create_comment(member_client, post)

    member_client.delete(f"/comments/{create_comment(member_client, post)['id']}")

    assert list_ids(member_client, f"/posts/{post['id']}/comments") == [kept_comment["id"]]
    assert get_comment_count(member_client, post) == 1


def test_post_author_cannot_delete_another_members_comment(
    post, member_client, other_member_client
):
    comment = create_comment(other_member_client, post)

    assert member_client.delete(f"/comments/{comment['id']}").status_code == 403


def test_simultaneous_comments_are_all_counted(post, create_client, visitor_client):
    clients = [create_client(UserFactory()) for _ in range(8)]

    run_simultaneously(partial(create_comment, client, post) for client in clients)

    assert get_comment_count(visitor_client, post) == 8


def test_comment_earns_a_ticket_that_its_deletion_removes(post, other_member_client):
    comment = create_comment(other_member_client, post)
    assert comment["ticketsEarned"] == 1

    other_member_client.delete(f"/comments/{comment['id']}")

    assert other_member_client.get("/tickets/week").json["ticketCount"] == 0


def test_comment_notifies_the_post_author(post, member_client, other_member_client):
    create_comment(other_member_client, post)

    assert [notification["type"] for notification in get_inbox(member_client)] == ["reply"]


def test_query_count_does_not_depend_on_the_comment_count(post, create_client, visitor_client):
    for _ in range(3):
        create_comment(create_client(UserFactory()), post)

    with record_queries() as statements:
        visitor_client.get(f"/posts/{post['id']}/comments")

    assert len(statements) == 2
