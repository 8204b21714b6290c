from datetime import UTC, datetime, timedelta

import pytest

from harupum.moderation.models import Report
from harupum.moderation.tasks import send_takedown_reminder
from tests.moderation.helpers import (
    get_post,
    list_cases,
    list_outcomes,
    send_decision,
    send_report,
    send_reports,
)
from tests.support.community import create_comment, create_post, list_ids
from tests.support.queries import count_rows

TAKEDOWN_TIME = datetime(2099, 1, 8, tzinfo=UTC)


@pytest.fixture
def takedown_post(moderator_client, post, time_machine):
    time_machine.move_to(TAKEDOWN_TIME, tick=False)
    send_decision(moderator_client, "hide", post, reason="takedown", note="1월 8일 메일 접수")
    return post


def test_hides_unreported_post_and_tells_author_why(
    member_client, moderator_client, visitor_client, post
):
    send_decision(moderator_client, "hide", post, reason="personalInfo")

    assert list_ids(visitor_client, "/posts") == []
    assert get_post(member_client, post)["hiddenReason"] == "personalInfo"
    assert list_outcomes(member_client) == ["postHidden"]


def test_hiding_moves_case_to_upheld_list(other_member_client, moderator_client, post):
    send_report(other_member_client, post)

    send_decision(moderator_client, "hide", post, reason="spam")

    [case] = list_cases(moderator_client, status="upheld")
    assert case["currentText"]["body"] == post["body"]
    assert list_cases(moderator_client) == []


def test_refuses_automatic_reason(moderator_client, post):
    assert send_decision(moderator_client, "hide", post, reason="reports").status_code == 422


def test_refuses_to_hide_deleted_post(member_client, moderator_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert send_decision(moderator_client, "hide", post, reason="spam").status_code == 404


def test_keeping_hidden_uses_most_reported_reason(reporters, member_client, moderator_client, post):
    send_reports(reporters[:2], post, "abuse")
    send_reports(reporters[2:], post, "personalInfo")

    send_decision(moderator_client, "keep-hidden", post)

    assert get_post(member_client, post)["hiddenReason"] == "personalInfo"
    assert list_cases(moderator_client) == []


def test_restoring_closes_case_and_notifies_author(
    auto_hidden_post, member_client, moderator_client
):
    send_decision(moderator_client, "restore", auto_hidden_post)

    assert list_cases(moderator_client) == []
    assert list_outcomes(member_client) == ["postRestored", "postHidden"]


def test_restores_comment_and_its_count(member_client, moderator_client, visitor_client, post):
    comment = create_comment(member_client, post)
    send_decision(moderator_client, "hide", comment, reason="abuse")

    send_decision(moderator_client, "restore", comment)

    assert list_ids(visitor_client, f"/posts/{post['id']}/comments") == [comment["id"]]
    assert get_post(visitor_client, post)["commentCount"] == 1


@pytest.mark.parametrize("decision", ["restore", "keep-hidden"])
def test_decision_erases_reported_text(auto_hidden_post, moderator_client, decision):
    send_decision(moderator_client, decision, auto_hidden_post)

    assert count_rows(Report, Report.reported_body == "", Report.reported_title.is_(None)) == 5


def test_dismisses_case_of_deleted_post(member_client, other_member_client, moderator_client, post):
    send_report(other_member_client, post)
    member_client.delete(f"/posts/{post['id']}")

    send_decision(moderator_client, "dismiss", post)

    assert list_cases(moderator_client) == []


def test_refuses_to_dismiss_hidden_post(auto_hidden_post, moderator_client):
    response = send_decision(moderator_client, "dismiss", auto_hidden_post)

    assert (response.status_code, response.json["code"]) == (409, "content_state_changed")


@pytest.mark.parametrize("decision", ["restore", "keep-hidden"])
def test_refuses_decision_that_needs_hidden_post(moderator_client, post, decision):
    assert send_decision(moderator_client, decision, post).status_code == 409


def test_takedown_stays_in_queue_with_30_day_deadline(takedown_post, moderator_client):
    [case] = list_cases(moderator_client)

    assert (case["hiddenReason"], case["note"]) == ("takedown", "1월 8일 메일 접수")
    assert datetime.fromisoformat(case["decisionDueAt"]) == TAKEDOWN_TIME + timedelta(days=30)


def test_repeated_takedown_keeps_deadline(takedown_post, moderator_client, time_machine):
    time_machine.shift(timedelta(days=20))

    send_decision(moderator_client, "hide", takedown_post, reason="takedown")

    [case] = list_cases(moderator_client)
    assert datetime.fromisoformat(case["decisionDueAt"]) == TAKEDOWN_TIME + timedelta(days=30)


def test_takedown_of_upheld_case_enters_queue_last(
    member_client, other_member_client, moderator_client, post
):
    send_decision(moderator_client, "hide", post, reason="abuse")
    other_post = create_post(member_client)
    send_report(other_member_client, other_post)

    send_decision(moderator_client, "hide", post, reason="takedown")

    target_ids = [case["targetId"] for case in list_cases(moderator_client)]
    assert target_ids == [other_post["id"], post["id"]]


def test_reason_change_without_note_keeps_note(takedown_post, moderator_client):
    send_decision(moderator_client, "hide", takedown_post, reason="abuse")

    [case] = list_cases(moderator_client, status="upheld")
    assert (case["hiddenReason"], case["note"]) == ("abuse", "1월 8일 메일 접수")


@pytest.mark.parametrize(("elapsed_days", "expected_mail_count"), [(22, 0), (23, 1), (31, 1)])
def test_reminds_operator_from_seven_days_before_deadline(
    takedown_post, sent_mails, time_machine, elapsed_days, expected_mail_count
):
    time_machine.shift(timedelta(days=elapsed_days))

    send_takedown_reminder.delay()

    assert len(sent_mails) == expected_mail_count


def test_decided_takedown_causes_no_reminder(
    takedown_post, moderator_client, sent_mails, time_machine
):
    send_decision(moderator_client, "keep-hidden", takedown_post)
    time_machine.shift(timedelta(days=29))

    send_takedown_reminder.delay()

    assert sent_mails == []
