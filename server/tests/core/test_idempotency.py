from datetime import UTC, datetime, timedelta

import pytest

from harupum.core.idempotency import IdempotencyRecord
from harupum.core.tasks import purge_idempotency_records
from tests.support.community import POST_BODY
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows

HEADERS = {"Idempotency-Key": "0d9f3c52-7a41-4a0e-b1f6-52c7e0a9d311"}


def create_post(client, **overrides):
    return client.post("/posts", json=POST_BODY | overrides, headers=HEADERS)


def list_post_ids(client):
    return [post["id"] for post in client.get("/posts?board=free").json["items"]]


def test_repeat_returns_the_first_response(member_client):
    first = create_post(member_client)

    repeat = create_post(member_client)

    assert (repeat.status_code, repeat.json) == (201, first.json)


def test_twenty_simultaneous_requests_with_one_key_create_one_row(member_client):
    responses = run_simultaneously([lambda: create_post(member_client)] * 20)

    [post_id] = list_post_ids(member_client)
    assert [response.json["id"] for response in responses] == [post_id] * 20


def test_key_is_unique_per_member(member_client, other_member_client):
    assert create_post(member_client).json["id"] != create_post(other_member_client).json["id"]


def test_refused_request_leaves_its_key_unused(member_client):
    assert create_post(member_client, title="").status_code == 422

    assert create_post(member_client).status_code == 201


def test_key_cannot_be_reused_on_another_path(member_client):
    create_post(member_client)

    assert member_client.post("/checkin", headers=HEADERS).json["code"] == "idempotency_key_reused"


def test_oversized_key_is_refused(member_client):
    assert member_client.post("/checkin", headers={"Idempotency-Key": "k" * 129}).status_code == 422


@pytest.mark.usefixtures("rate_limits")
def test_repeats_do_not_count_against_the_daily_limit(member_client):
    assert {create_post(member_client).status_code for _ in range(25)} == {201}


def test_repeat_after_deletion_neither_returns_nor_recreates_the_post(member_client):
    member_client.delete(f"/posts/{create_post(member_client).json['id']}")

    assert create_post(member_client).status_code == 404
    assert list_post_ids(member_client) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (366, 0)])
def test_records_are_purged_after_a_year(member_client, time_machine, age_days, expected_count):
    create_post(member_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=age_days))

    purge_idempotency_records()

    assert count_rows(IdempotencyRecord) == expected_count
