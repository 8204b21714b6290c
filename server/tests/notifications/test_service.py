from functools import partial
from uuid import uuid4

from sqlalchemy import literal, select, union_all

from harupum.account_deletion.service import delete_account
from harupum.accounts.models import Block, UserStatus
from harupum.core.extensions import db
from harupum.notifications.models import (
    AlertPref,
    ModerationOutcome,
    Notification,
    NotificationRecipient,
    PushToken,
)
from harupum.notifications.service import (
    delete_member_notifications,
    notify_draw_result,
    notify_moderation_outcome,
)
from tests.notifications.helpers import AlertPrefFactory, get_inbox, register_push_token, send_reply
from tests.support.community import create_comment, create_post
from tests.support.concurrency import TIMEOUT_SECONDS, start_in_transaction, wait_until_blocked
from tests.support.factories import UserFactory
from tests.support.queries import count_rows


def send_draw_result(ticket_owners, winners):
    owner_ids = [select(literal(owner.id).label("user_id")) for owner in ticket_owners]
    tickets = union_all(*owner_ids).subquery()
    notify_draw_result(
        week_id="2027-W01",
        participant_ids=select(tickets.c.user_id),
        winner_ids=[winner.id for winner in winners],
    )


def get_draw_results(client):
    return [item["drawResult"] for item in get_inbox(client)]


def test_reply_notifies_the_post_author(member_client, member, other_member):
    post_id = uuid4()

    send_reply(member, other_member, post_id)

    [notification] = get_inbox(member_client)
    assert notification["type"] == "reply"
    assert notification["reply"] == {"postId": str(post_id)}
    assert notification["actorNickname"] == other_member.nickname


def test_own_comment_creates_no_notification(member):
    send_reply(member, member)

    assert count_rows(Notification) == 0


def test_blocked_members_comment_creates_no_notification(member, other_member):
    db.session.add(Block(user_id=member.id, blocked_id=other_member.id))

    send_reply(member, other_member)

    assert count_rows(Notification) == 0


def test_block_by_the_commenter_does_not_suppress_the_reply(member_client, member, other_member):
    db.session.add(Block(user_id=other_member.id, blocked_id=member.id))

    send_reply(member, other_member)

    assert len(get_inbox(member_client)) == 1


def test_reply_creates_no_notification_when_replies_are_off(member, other_member):
    AlertPrefFactory(user_id=member.id, replies=False)

    send_reply(member, other_member)

    assert count_rows(Notification) == 0


def test_repeated_reply_notifies_once(member_client, member, other_member):
    comment_id = uuid4()

    send_reply(member, other_member, comment_id=comment_id)
    send_reply(member, other_member, comment_id=comment_id)

    assert len(get_inbox(member_client)) == 1


def test_deleting_a_comment_deletes_only_its_notification(member_client, other_member_client):
    post = create_post(member_client)
    comment = create_comment(other_member_client, post)
    create_comment(other_member_client, post)

    other_member_client.delete(f"/comments/{comment['id']}")

    assert len(get_inbox(member_client)) == 1


def test_deleting_a_post_deletes_its_reply_notifications(member_client, other_member_client):
    post = create_post(member_client)
    create_comment(other_member_client, post)

    member_client.delete(f"/posts/{post['id']}")

    assert get_inbox(member_client) == []


def test_moderation_outcome_arrives_with_every_toggle_off(member_client, member):
    AlertPrefFactory(user_id=member.id, incentives=False, replies=False, draw_results=False)

    notify_moderation_outcome(member_id=member.id, outcome=ModerationOutcome.SUSPENDED)

    [notification] = get_inbox(member_client)
    assert notification["moderation"] == {"outcome": "suspended", "postId": None}


def test_deleted_account_receives_nothing(app):
    deleted_member = UserFactory(status=UserStatus.DELETED)

    notify_moderation_outcome(member_id=deleted_member.id, outcome=ModerationOutcome.POST_HIDDEN)

    assert count_rows(NotificationRecipient) == 0


def test_draw_result_distinguishes_winners(
    member_client, other_member_client, member, other_member
):
    send_draw_result([member, other_member], winners=[member])

    assert get_draw_results(member_client) == [{"weekId": "2027-W01", "isWinner": True}]
    assert get_draw_results(other_member_client) == [{"weekId": "2027-W01", "isWinner": False}]


def test_draw_result_arrives_once_for_several_tickets_and_calls(member_client, member):
    send_draw_result([member, member], winners=[])
    send_draw_result([member, member], winners=[])

    assert len(get_inbox(member_client)) == 1


def test_draw_result_skips_members_without_tickets(other_member_client, member):
    send_draw_result([member], winners=[member])

    assert get_inbox(other_member_client) == []


def test_draw_result_skips_members_who_turned_it_off(member_client, member):
    AlertPrefFactory(user_id=member.id, draw_results=False)

    send_draw_result([member], winners=[])

    assert get_inbox(member_client) == []


def test_deletion_removes_preferences_notifications_and_push_token(
    member_client, member, other_member
):
    AlertPrefFactory(user_id=member.id)
    register_push_token(member_client)
    send_reply(member, other_member)

    delete_member_notifications(member.id)

    models = (AlertPref, PushToken, Notification, NotificationRecipient)
    assert [count_rows(model) for model in models] == [0, 0, 0, 0]


def test_deletion_keeps_a_shared_notification_for_other_recipients(
    member_client, other_member_client, member, other_member
):
    send_draw_result([member, other_member], winners=[])

    delete_member_notifications(member.id)

    assert get_inbox(member_client) == []
    assert len(get_inbox(other_member_client)) == 1


def test_deletion_unlinks_the_member_from_their_replies(member_client, member, other_member):
    send_reply(member, other_member)

    delete_member_notifications(other_member.id)

    assert [item["actorNickname"] for item in get_inbox(member_client)] == [None]


def notify_suspension(member_id):
    notify_moderation_outcome(member_id=member_id, outcome=ModerationOutcome.SUSPENDED)


def test_send_during_an_account_deletion_leaves_no_inbox_row(member):
    delete_account(member.id, delete_posts=False)

    send = start_in_transaction(partial(notify_suspension, member.id))
    wait_until_blocked()
    db.session.commit()
    send.result(TIMEOUT_SECONDS)

    assert count_rows(NotificationRecipient) == 0


def test_account_deletion_during_a_send_leaves_no_inbox_row(member):
    notify_suspension(member.id)

    deletion = start_in_transaction(partial(delete_account, member.id, delete_posts=False))
    wait_until_blocked()
    db.session.commit()
    deletion.result(TIMEOUT_SECONDS)

    assert count_rows(NotificationRecipient) == 0
