import pytest

from tests.announcements.helpers import send_announcement
from tests.moderation.helpers import list_items
from tests.support.community import list_ids


def test_visitor_reads_announcements_newest_first(moderator_client, visitor_client):
    first = send_announcement(moderator_client, title="첫째").json
    second = send_announcement(moderator_client, title="둘째").json

    assert list_items(visitor_client, "/announcements") == [second, first]


def test_repeated_idempotency_key_publishes_once(moderator_client):
    for _ in range(2):
        send_announcement(moderator_client, {"Idempotency-Key": "announcement-1"})

    assert len(list_ids(moderator_client, "/announcements")) == 1


@pytest.mark.parametrize(
    ("field_name", "length"), [("title", 1), ("title", 61), ("body", 9), ("body", 5001)]
)
def test_refuses_text_outside_length_limits(moderator_client, field_name, length):
    response = send_announcement(moderator_client, **{field_name: "가" * length})

    assert (response.status_code, list(response.json["details"])) == (422, [field_name])


def test_delete_is_idempotent(moderator_client):
    path = f"/announcements/{send_announcement(moderator_client).json['id']}"

    statuses = [moderator_client.delete(path).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_ids(moderator_client, "/announcements") == []
