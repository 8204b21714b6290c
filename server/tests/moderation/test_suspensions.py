from datetime import timedelta

import pytest

from tests.moderation.helpers import list_items, list_outcomes, send_suspension
from tests.support.community import POST_BODY, create_post, list_ids

SUSPENSIONS_PATH = "/moderation/suspensions"


def send_post(client):
    return client.post("/posts", json=POST_BODY)


def test_suspended_author_reads_but_cannot_write(member_client, moderator_client, post):
    send_suspension(moderator_client, post)

    assert list_ids(member_client, "/posts") == [post["id"]]
    assert send_post(member_client).json["code"] == "account_suspended"


@pytest.mark.parametrize(
    ("duration", "day_count"), [("oneDay", 1), ("sevenDays", 7), ("thirtyDays", 30)]
)
def test_timed_suspension_expires(
    member_client, moderator_client, post, time_machine, duration, day_count
):
    send_suspension(moderator_client, post, duration)

    time_machine.move_to(timedelta(days=day_count, minutes=-1))
    assert send_post(member_client).status_code == 403
    time_machine.shift(timedelta(minutes=2))
    assert send_post(member_client).status_code == 201
    assert list_items(moderator_client, SUSPENSIONS_PATH) == []


def test_indefinite_suspension_replaces_timed_one(member, moderator_client, post):
    send_suspension(moderator_client, post, "oneDay")

    send_suspension(moderator_client, post, "indefinite")

    [suspension] = list_items(moderator_client, SUSPENSIONS_PATH)
    assert (suspension["nickname"], suspension["suspendedUntil"]) == (member.nickname, None)


def test_suspension_id_is_not_the_user_id(member, moderator_client, post):
    assert str(member.id) not in send_suspension(moderator_client, post).text


def test_lifting_allows_writes_again(member_client, moderator_client, post):
    suspension = send_suspension(moderator_client, post, "indefinite").json

    moderator_client.delete(f"{SUSPENSIONS_PATH}/{suspension['id']}")

    assert send_post(member_client).status_code == 201
    assert list_items(moderator_client, SUSPENSIONS_PATH) == []


def test_repeated_lift_notifies_once(member_client, moderator_client, post):
    suspension = send_suspension(moderator_client, post).json

    for _ in range(2):
        assert moderator_client.delete(f"{SUSPENSIONS_PATH}/{suspension['id']}").status_code == 204

    assert list_outcomes(member_client) == ["suspensionLifted", "suspended"]


def test_suspends_author_of_deleted_post(member_client, moderator_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert send_suspension(moderator_client, post).status_code == 201


def test_refuses_to_suspend_moderator(moderator_client):
    response = send_suspension(moderator_client, create_post(moderator_client))

    assert (response.status_code, response.json["code"]) == (409, "author_is_moderator")


def test_refuses_to_suspend_deleted_account(member_client, moderator_client, post):
    member_client.delete("/me")

    response = send_suspension(moderator_client, post)

    assert (response.status_code, response.json["code"]) == (409, "author_deleted")
