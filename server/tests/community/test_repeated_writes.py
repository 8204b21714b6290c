"""Idempotency and rate limits, as the app's write queue meets them."""

from functools import partial

import pytest

from harupum.community.models import Comment, Post, PostImage
from tests.support.community import POST_BODY, create_comment, create_post, send_image, upload_image
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows

KEY_HEADER = {"Idempotency-Key": "queue-item-1"}


def send_keyed_post(client, **fields):
    return client.post("/posts", json=POST_BODY | fields, headers=KEY_HEADER)


def send_keyed_comment(client, post):
    return client.post("/comments", json={"postId": post["id"], "body": "네"}, headers=KEY_HEADER)


def test_comment_retried_after_a_dropped_response_exists_once(post, member_client, socket_events):
    first_response = send_keyed_comment(member_client, post)

    second_response = send_keyed_comment(member_client, post)

    assert (second_response.status_code, second_response.json) == (201, first_response.json)
    assert count_rows(Comment) == 1
    assert [event.name for event in socket_events] == ["comment:new"]


def test_twenty_simultaneous_posts_with_one_key_create_one_row(member_client):
    responses = run_simultaneously([partial(send_keyed_post, member_client)] * 20)

    [item] = member_client.get("/posts").json["items"]
    assert [response.json["id"] for response in responses] == [item["id"]] * 20
    assert member_client.get("/tickets/week").json["ticketCount"] == 2


def test_twenty_simultaneous_comments_with_one_key_create_one_row(post, member_client):
    responses = run_simultaneously([partial(send_keyed_comment, member_client, post)] * 20)

    [item] = member_client.get(f"/posts/{post['id']}/comments").json["items"]
    assert [response.json["id"] for response in responses] == [item["id"]] * 20


def test_twenty_simultaneous_distinct_posts_earn_five_tickets(member_client):
    posts = run_simultaneously([partial(create_post, member_client)] * 20)

    assert sum(post["ticketsEarned"] for post in posts) == 5


def test_retried_upload_is_stored_once(member_client):
    responses = [send_image(member_client, headers=KEY_HEADER) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert count_rows(PostImage) == 1


def test_key_is_scoped_to_its_member(member_client, other_member_client):
    assert (
        send_keyed_post(member_client).json["id"] != send_keyed_post(other_member_client).json["id"]
    )


def test_refused_post_can_be_corrected_under_its_key(member_client):
    send_keyed_post(member_client, body="연락 주세요 010-1234-5678")

    assert send_keyed_post(member_client).status_code == 201


def test_retry_does_not_recreate_a_deleted_post(member_client):
    member_client.delete(f"/posts/{send_keyed_post(member_client).json['id']}")

    send_keyed_post(member_client)

    assert count_rows(Post) == 1


def test_deletions_can_be_repeated(post, member_client):
    comment = create_comment(member_client, post)

    for path in (f"/comments/{comment['id']}", f"/posts/{post['id']}"):
        assert [member_client.delete(path).status_code for _ in range(2)] == [204, 204]


@pytest.mark.usefixtures("rate_limits")
class TestRateLimits:
    def test_post_21_of_a_day_is_refused(self, member_client, other_member_client):
        for _ in range(20):
            create_post(member_client)

        response = send_keyed_post(member_client)

        assert (response.status_code, response.json["code"]) == (429, "rate_limited")
        assert int(response.headers["Retry-After"]) > 60
        assert send_keyed_post(other_member_client).status_code == 201

    def test_repeats_and_invalid_posts_do_not_count(self, member_client):
        for _ in range(20):
            send_keyed_post(member_client)
            member_client.post("/posts", json=POST_BODY | {"title": ""})

        assert member_client.post("/posts", json=POST_BODY).status_code == 201

    def test_repeat_and_deletion_work_at_the_daily_limit(self, member_client):
        first_post = send_keyed_post(member_client).json
        for _ in range(19):
            create_post(member_client)

        assert send_keyed_post(member_client).json == first_post
        assert member_client.delete(f"/posts/{first_post['id']}").status_code == 204

    def test_comment_11_of_a_minute_is_refused(self, post, member_client):
        for _ in range(10):
            create_comment(member_client, post)

        response = send_keyed_comment(member_client, post)

        assert response.status_code == 429
        assert int(response.headers["Retry-After"]) <= 60

    def test_image_101_of_a_day_is_refused(self, member_client):
        for _ in range(100):
            upload_image(member_client)

        assert send_image(member_client).status_code == 429
