from tests.moderation.helpers import list_items, send_decision, send_report, send_suspension


def list_entries(client):
    return list_items(client, "/moderation/audit-log")


def test_lists_every_action_newest_first(other_member_client, moderator_client, post):
    send_report(other_member_client, post)
    send_decision(moderator_client, "dismiss", post)
    send_decision(moderator_client, "hide", post, reason="takedown")
    send_decision(moderator_client, "keep-hidden", post)
    send_decision(moderator_client, "restore", post)
    suspension = send_suspension(moderator_client, post).json
    moderator_client.delete(f"/moderation/suspensions/{suspension['id']}")

    assert [entry["action"] for entry in list_entries(moderator_client)] == [
        "lift_suspension",
        "suspend_member",
        "restore_post",
        "keep_post_hidden",
        "hide_post",
        "dismiss_reports",
    ]


def test_entry_holds_moderator_reason_and_note(moderator, moderator_client, post):
    send_decision(moderator_client, "hide", post, reason="spam", note="대출 광고")

    [entry] = list_entries(moderator_client)

    assert entry["moderatorNickname"] == moderator.nickname
    assert entry["details"] == {"reason": "spam", "note": "대출 광고", "postId": post["id"]}


def test_refused_action_leaves_no_entry(moderator_client, post):
    send_decision(moderator_client, "restore", post)

    assert list_entries(moderator_client) == []


def test_repeated_dismissal_leaves_one_entry(other_member_client, moderator_client, post):
    send_report(other_member_client, post)

    for _ in range(2):
        send_decision(moderator_client, "dismiss", post)

    assert len(list_entries(moderator_client)) == 1


def test_repeated_keep_hidden_leaves_one_entry(auto_hidden_post, moderator_client):
    for _ in range(2):
        send_decision(moderator_client, "keep-hidden", auto_hidden_post)

    assert len(list_entries(moderator_client)) == 1


def test_suspension_entry_names_member(member, moderator_client, post):
    send_suspension(moderator_client, post, "oneDay")

    [entry] = list_entries(moderator_client)

    assert entry["details"] == {"duration": "oneDay", "memberNickname": member.nickname}


def test_suspension_entry_loses_nickname_with_account(member_client, moderator_client, post):
    send_suspension(moderator_client, post)
    member_client.delete("/me")

    [entry] = list_entries(moderator_client)

    assert entry["details"]["memberNickname"] is None
