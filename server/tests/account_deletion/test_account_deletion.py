from functools import partial
from itertools import permutations

import pytest

from harupum.tickets.models import Ticket
from tests.moderation.helpers import (
    get_post,
    list_cases,
    list_items,
    send_decision,
    send_report,
)
from tests.support.community import POST_BODY, create_comment, create_post, list_ids, upload_image
from tests.support.concurrency import run_simultaneously
from tests.support.factories import UserFactory
from tests.support.queries import count_rows, record_queries

REGISTRATION_BODY = {"nickname": "떠나는사람", "birthYear": 1977, "termsAccepted": True}


@pytest.fixture
def credentials(visitor_client):
    return visitor_client.post("/auth/register", json=REGISTRATION_BODY).json


@pytest.fixture
def client(app, credentials):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {credentials['accessToken']}"
    return client


def test_old_token_is_refused(client):
    assert client.delete("/me").status_code == 204

    response = client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_superseded_token_is_not_told_of_deletion(client, credentials, visitor_client):
    login = {"nickname": "떠나는사람", "recoveryCode": credentials["recoveryCode"]}
    token = visitor_client.post("/auth/login", json=login).json["accessToken"]

    response = visitor_client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, client.get("/me").json["code"]) == (204, "session_revoked")


def test_old_recovery_code_is_refused(client, credentials, visitor_client):
    client.delete("/me")

    login = {"nickname": "떠나는사람", "recoveryCode": credentials["recoveryCode"]}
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


def test_delete_posts_subtracts_only_visible_comments_from_count(
    client, other_member_client, moderator_client
):
    post = create_post(other_member_client)
    create_comment(other_member_client, post)
    comments = [create_comment(client, post) for _ in range(3)]
    send_decision(moderator_client, "hide", comments[0], reason="spam")

    client.delete("/me?deletePosts=true")

    assert get_post(other_member_client, post)["commentCount"] == 1


def test_query_count_does_not_grow_with_content(create_client, other_member_client):
    def count_deletion_queries(content_count):
        client = create_client(UserFactory())
        for _ in range(content_count):
            create_comment(client, create_post(other_member_client))
            create_comment(other_member_client, create_post(client))
        with record_queries() as statements:
            client.delete("/me?deletePosts=true")
        return len(statements)

    assert count_deletion_queries(1) == count_deletion_queries(5)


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


def test_simultaneous_deletions_of_mutual_reporters_succeed(create_client):
    clients = [create_client(member) for member in UserFactory.create_batch(4)]
    posts = {client: create_post(client) for client in clients}
    for reporter, author in permutations(clients, 2):
        send_report(reporter, posts[author])

    responses = run_simultaneously(
        partial(client.delete, "/me?deletePosts=true") for client in clients
    )

    assert {response.status_code for response in responses} == {204}
