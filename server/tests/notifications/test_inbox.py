from datetime import timedelta

from harupum.accounts.models import Block
from harupum.accounts.sessions import get_member_room
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.notifications.models import NotificationRecipient, PushToken
from harupum.notifications.tasks import purge_old_notifications
from tests.notifications.helpers import (
    get_inbox,
    get_pending,
    get_unread_count,
    register_push_token,
    send_reply,
)
from tests.support.factories import UserFactory
from tests.support.queries import count_rows, record_queries

SOCKET_TIMEOUT_SECONDS = 10


def mark_delivered(client, notification):
    client.post("/notifications/delivered", json={"notificationIds": [notification["id"]]})


def test_inbox_pages_newest_first(member_client, member):
    commenters = UserFactory.create_batch(3)
    for commenter in commenters:
        send_reply(member, commenter)

    first_page = member_client.get("/notifications?limit=2").json
    last_page = member_client.get(f"/notifications?cursor={first_page['nextCursor']}").json

    nicknames = [item["actorNickname"] for item in first_page["items"] + last_page["items"]]
    assert nicknames == [commenter.nickname for commenter in reversed(commenters)]
    assert last_page["nextCursor"] is None


def test_inbox_query_count_is_constant(member_client, member):
    with record_queries() as empty_inbox_statements:
        get_inbox(member_client)
    for commenter in UserFactory.create_batch(5):
        send_reply(member, commenter)

    with record_queries() as statements:
        get_inbox(member_client)

    assert len(statements) == len(empty_inbox_statements)


def test_later_block_hides_the_reply_everywhere(member_client, member, other_member):
    register_push_token(member_client)
    send_reply(member, other_member)

    db.session.add(Block(user_id=member.id, blocked_id=other_member.id))

    assert get_inbox(member_client) == []
    assert get_pending(member_client) == []
    assert get_unread_count(member_client) == 0


def test_reading_one_notification_lowers_the_unread_count(member_client, member, other_member):
    send_reply(member, other_member)
    send_reply(member, other_member)

    member_client.put(f"/notifications/{get_inbox(member_client)[0]['id']}/read")

    assert [item["isRead"] for item in get_inbox(member_client)] == [True, False]
    assert get_unread_count(member_client) == 1


def test_reading_all_affects_only_the_caller(
    member_client, other_member_client, member, other_member
):
    send_reply(member, other_member)
    send_reply(other_member, member)

    member_client.put("/notifications/read")

    assert get_unread_count(member_client) == 0
    assert get_unread_count(other_member_client) == 1


def test_another_member_cannot_change_a_notification(
    member_client, other_member_client, member, other_member
):
    register_push_token(member_client)
    send_reply(member, other_member)
    [notification] = get_pending(member_client)

    other_member_client.put(f"/notifications/{notification['id']}/read")
    mark_delivered(other_member_client, notification)

    assert get_pending(member_client) == [notification]


def test_delivered_notification_is_unread_but_not_pending(member_client, member, other_member):
    register_push_token(member_client)
    send_reply(member, other_member)

    mark_delivered(member_client, get_pending(member_client)[0])

    assert get_pending(member_client) == []
    assert get_unread_count(member_client) == 1


def test_read_notification_is_not_pending(member_client, member, other_member):
    register_push_token(member_client)
    send_reply(member, other_member)

    member_client.put("/notifications/read")

    assert get_pending(member_client) == []


def test_nothing_is_pending_after_the_push_token_is_deleted(member_client, member, other_member):
    register_push_token(member_client)
    send_reply(member, other_member)

    member_client.delete("/push-token")

    assert get_pending(member_client) == []


def test_new_push_token_replaces_the_old_one(member_client, member):
    member_client.put("/push-token", json={"token": "first-installation"})
    member_client.put("/push-token", json={"token": "second-installation"})

    assert db.session.get_one(PushToken, member.id).token == "second-installation"


def test_purge_deletes_only_rows_older_than_30_days(
    member_client, member, other_member, time_machine
):
    time_machine.move_to(get_utc_now(), tick=False)
    send_reply(member, UserFactory())
    time_machine.shift(timedelta(seconds=1))
    send_reply(member, other_member)
    time_machine.shift(timedelta(days=30))

    purge_old_notifications()

    assert [item["actorNickname"] for item in get_inbox(member_client)] == [other_member.nickname]
    assert count_rows(NotificationRecipient) == 1


def test_purge_is_scheduled(app):
    assert purge_old_notifications.name in app.extensions["celery"].conf.beat_schedule


def test_socket_receives_only_its_own_members_notifications(
    connect_socket, other_member_client, member, other_member
):
    socket = connect_socket(other_member)
    for post_id in (get_member_room(member.id), str(member.id)):
        socket.call("post:join", {"postId": post_id}, SOCKET_TIMEOUT_SECONDS)

    send_reply(member, other_member)
    send_reply(other_member, member)

    [own_notification] = get_inbox(other_member_client)
    expected_event = ["notification:new", {"notificationId": own_notification["id"]}]
    assert socket.receive(SOCKET_TIMEOUT_SECONDS) == expected_event
