from functools import partial

import pytest
from sqlalchemy import select

from harupum.accounts.service import find_member_by_nickname
from harupum.core.extensions import db
from harupum.tickets.models import Ticket
from tests.draws.builders import create_settled_draw
from tests.moderation.helpers import (
    get_post,
    list_cases,
    list_items,
    send_block,
    send_report,
    send_suspension,
)
from tests.notifications.helpers import AlertPrefFactory, register_push_token
from tests.support.community import POST_BODY, create_comment, create_post, list_ids, upload_image
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows

NICKNAME = "떠나는사람"
REGISTRATION_BODY = {"nickname": NICKNAME, "birthYear": 1977, "termsAccepted": True}
POST_TEXT = "탈퇴하면 남지 않아야 하는 글입니다."


@pytest.fixture
def credentials(visitor_client):
    return visitor_client.post("/auth/register", json=REGISTRATION_BODY).json


@pytest.fixture
def client(app, credentials):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {credentials['accessToken']}"
    return client


@pytest.fixture
def member_with_activity(client, other_member_client, moderator_client):
    """The registered member, with rows in the tables of every package."""
    member = find_member_by_nickname(NICKNAME)
    body = POST_BODY | {"body": POST_TEXT}
    post = client.post("/posts", json=body, headers={"Idempotency-Key": "post-1"}).json
    other_post = create_post(other_member_client)
    create_comment(other_member_client, post)
    create_comment(client, other_post, POST_TEXT)
    upload_image(client)
    register_push_token(client)
    AlertPrefFactory(user_id=member.id)
    responses = [
        client.post("/checkin"),
        client.put(f"/posts/{other_post['id']}/like"),
        send_report(client, other_post),
        send_report(other_member_client, post),
        send_block(client, other_post),
        send_block(other_member_client, post),
        send_suspension(moderator_client, post),
    ]
    assert {response.status_code for response in responses} == {200, 201}
    create_settled_draw([member], prize_count=20)
    return member


def find_tables_containing(value):
    return {
        table.name
        for table in db.metadata.sorted_tables
        for row in db.session.execute(select(table))
        if any(str(value) in str(cell) for cell in row)
    }


def test_old_token_is_refused(client):
    assert client.delete("/me").status_code == 204
    assert client.get("/me").status_code == 401


def test_old_recovery_code_is_refused(client, credentials, visitor_client):
    client.delete("/me")

    login = {"nickname": NICKNAME, "recoveryCode": credentials["recoveryCode"]}
    assert visitor_client.post("/auth/login", json=login).status_code == 401


def test_nickname_is_free_and_inherits_no_post(client, visitor_client):
    post = create_post(client)
    client.delete("/me")

    assert visitor_client.post("/auth/register", json=REGISTRATION_BODY).status_code == 201
    assert get_post(visitor_client, post)["authorNickname"] is None


def test_posts_and_comments_remain_without_author(client, visitor_client):
    post = create_post(client)
    create_comment(client, post)

    client.delete("/me")

    [listed_post] = list_items(visitor_client, "/posts")
    [comment] = list_items(visitor_client, f"/posts/{post['id']}/comments")
    assert (listed_post["authorNickname"], comment["authorNickname"]) == (None, None)


def test_delete_posts_removes_posts_photos_and_comments(client, other_member_client):
    post = create_post(client, imageIds=[upload_image(client)["id"]])
    other_post = create_post(other_member_client)
    create_comment(client, other_post)

    client.delete("/me?deletePosts=true")

    assert list_ids(other_member_client, "/posts") == [other_post["id"]]
    assert other_member_client.get(post["imageUrls"][0]).status_code == 404
    assert get_post(other_member_client, other_post)["commentCount"] == 0


def test_delete_posts_leaves_no_copy_of_the_text(client, member_with_activity):
    assert {"posts", "comments", "reports"} <= find_tables_containing(POST_TEXT)

    client.delete("/me?deletePosts=true")

    assert find_tables_containing(POST_TEXT) == set()


def test_erases_nickname_birth_year_and_recovery_code(client, member_with_activity):
    client.delete("/me")

    assert find_tables_containing(NICKNAME) == set()
    assert member_with_activity.birth_year is None
    assert member_with_activity.recovery_code_hash is None


def test_only_remaining_content_refers_to_erased_account(client, member_with_activity):
    tables_before = find_tables_containing(member_with_activity.id)
    assert {"tickets", "blocks", "alert_prefs", "push_tokens", "draw_winners"} <= tables_before

    client.delete("/me")

    tables_after = find_tables_containing(member_with_activity.id)
    assert tables_after == {"users", "posts", "comments", "moderation_cases"}


def test_reports_of_deleted_member_stay_in_queue(client, other_member_client, moderator_client):
    send_report(client, create_post(other_member_client))

    client.delete("/me")

    [case] = list_cases(moderator_client)
    assert case["reasonCounts"] == [{"reason": "spam", "count": 1}]


def test_simultaneous_posts_leave_no_content_or_ticket(create_client, member, visitor_client):
    requests = [partial(create_client(member).post, "/posts", json=POST_BODY) for _ in range(4)]
    requests.append(partial(create_client(member).delete, "/me?deletePosts=true"))

    responses = run_simultaneously(requests)

    assert {response.status_code for response in responses} <= {201, 204, 401}
    assert list_ids(visitor_client, "/posts") == []
    assert count_rows(Ticket) == 0
