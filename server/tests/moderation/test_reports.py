from functools import partial
from uuid import uuid4

import pytest

from harupum.moderation.models import Report
from tests.moderation.helpers import (
    create_reporters,
    get_post,
    list_cases,
    list_outcomes,
    send_decision,
    send_report,
    send_reports,
)
from tests.support.community import create_comment, create_post, list_ids
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows


@pytest.mark.parametrize("reason", ["spam", "abuse", "personalInfo", "other"])
def test_accepts_each_reason(other_member_client, post, reason):
    assert send_report(other_member_client, post, reason).status_code == 201


def test_refuses_unknown_reason(other_member_client, post):
    response = send_report(other_member_client, post, "takedown")

    assert (response.status_code, list(response.json["details"])) == (422, ["reason"])


def test_refuses_own_content(member_client, post):
    response = send_report(member_client, post)

    assert (response.status_code, response.json["code"]) == (422, "own_content")


def test_refuses_unknown_target(member_client):
    assert send_report(member_client, {"id": str(uuid4())}).status_code == 404


def test_refuses_deleted_target(member_client, other_member_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert send_report(other_member_client, post).status_code == 404


def test_repeated_idempotency_key_returns_first_report(other_member_client, post):
    headers = {"Idempotency-Key": "report-1"}

    first, second = (send_report(other_member_client, post, headers=headers) for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)
    assert count_rows(Report) == 1


def test_refuses_21st_report_of_a_day(request, member_client, other_member_client):
    posts = [create_post(member_client) for _ in range(21)]
    request.getfixturevalue("rate_limits")

    statuses = [send_report(other_member_client, post).status_code for post in posts]

    assert statuses == [201] * 20 + [429]


def test_one_member_reporting_five_times_hides_nothing(other_member_client, visitor_client, post):
    responses = [send_report(other_member_client, post) for _ in range(5)]

    assert [response.json.get("code") for response in responses[1:]] == ["already_reported"] * 4
    assert list_ids(visitor_client, "/posts") == [post["id"]]


def test_four_reports_hide_nothing(reporters, visitor_client, post, sent_mails):
    send_reports(reporters[:4], post)

    assert list_ids(visitor_client, "/posts") == [post["id"]]
    assert sent_mails == []


def test_five_reports_hide_post(auto_hidden_post, visitor_client):
    assert list_ids(visitor_client, "/posts") == []


def test_five_reports_hide_comment(reporters, other_member_client, visitor_client, post):
    send_reports(reporters, create_comment(other_member_client, post))

    assert list_ids(visitor_client, f"/posts/{post['id']}/comments") == []
    assert get_post(visitor_client, post)["commentCount"] == 0
    assert list_outcomes(other_member_client) == ["commentHidden"]


def test_operator_mail_holds_neither_text_nor_nickname(auto_hidden_post, sent_mails):
    [mail] = sent_mails

    assert auto_hidden_post["id"] in mail.body
    for field_name in ("title", "body", "authorNickname"):
        assert auto_hidden_post[field_name] not in mail.subject + mail.body


@pytest.mark.parametrize("reporter_count", [5, 8])
def test_simultaneous_reports_hide_once_and_mail_once(
    create_client, member_client, post, sent_mails, reporter_count
):
    clients = create_reporters(create_client, reporter_count)

    responses = run_simultaneously(partial(send_report, client, post) for client in clients)

    assert {response.status_code for response in responses} == {201}
    assert get_post(member_client, post)["status"] == "hidden"
    assert list_outcomes(member_client) == ["postHidden"]
    assert len(sent_mails) == 1


def test_same_five_members_cannot_hide_restored_post(
    auto_hidden_post, reporters, moderator_client, visitor_client
):
    send_decision(moderator_client, "restore", auto_hidden_post)

    statuses = {send_report(client, auto_hidden_post, "abuse").status_code for client in reporters}

    assert statuses == {409}
    assert list_ids(visitor_client, "/posts") == [auto_hidden_post["id"]]


def test_five_new_members_can_hide_restored_post(
    auto_hidden_post, create_client, moderator_client, visitor_client
):
    send_decision(moderator_client, "restore", auto_hidden_post)

    send_reports(create_reporters(create_client), auto_hidden_post)

    assert list_ids(visitor_client, "/posts") == []


def test_dismissed_reports_do_not_count(reporters, moderator_client, visitor_client, post):
    send_reports(reporters[:4], post)
    send_decision(moderator_client, "dismiss", post)

    send_reports(reporters[4:], post)

    assert list_ids(visitor_client, "/posts") == [post["id"]]


def test_late_report_does_not_reopen_upheld_case(moderator_client, other_member_client, post):
    send_decision(moderator_client, "hide", post, reason="spam")

    assert send_report(other_member_client, post).status_code == 201
    assert list_cases(moderator_client) == []


def test_reports_of_deleted_accounts_hide_nothing(reporters, visitor_client, post):
    for client in reporters:
        send_report(client, post)
        client.delete("/me")

    assert list_ids(visitor_client, "/posts") == [post["id"]]
