from uuid import uuid4

import pytest
from sqlalchemy import select

from harupum.core.extensions import db
from harupum.tickets.models import Ticket
from harupum.tickets.service import (
    delete_member_tickets,
    grant_comment_tickets,
    grant_post_tickets,
    revoke_content_tickets,
)
from tests.support.community import create_post
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows


def test_posts_of_one_day_grant_two_two_one_zero(member):
    assert [grant_post_tickets(member.id, uuid4()) for _ in range(4)] == [2, 2, 1, 0]


def test_comments_of_one_day_grant_ten_tickets(member):
    assert [grant_comment_tickets(member.id, uuid4()) for _ in range(11)] == [1] * 10 + [0]


def test_cap_resets_at_korea_midnight(member, set_korea_time):
    for _ in range(3):
        grant_post_tickets(member.id, uuid4())
    set_korea_time("2027-01-06 00:00")

    assert grant_post_tickets(member.id, uuid4()) == 2


def test_cap_counts_only_the_tickets_still_held(member):
    post_ids = [uuid4() for _ in range(3)]
    for post_id in post_ids:
        grant_post_tickets(member.id, post_id)
    revoke_content_tickets(post_ids[0])

    assert grant_post_tickets(member.id, uuid4()) == 2
    assert count_rows(Ticket) == 5


@pytest.mark.parametrize(
    ("deletion_time", "expected_count"), [("2027-01-06 11:59:59", 0), ("2027-01-06 12:00:01", 2)]
)
def test_deletion_removes_tickets_only_within_24_hours(
    member, set_korea_time, deletion_time, expected_count
):
    post_id = uuid4()
    grant_post_tickets(member.id, post_id)
    set_korea_time(deletion_time)

    revoke_content_tickets(post_id)

    assert count_rows(Ticket) == expected_count


@pytest.mark.parametrize(
    ("korea_time", "week_id"),
    [("2027-01-02 17:59:59", "2026-W53"), ("2027-01-02 18:00:00", "2027-W01")],
)
def test_receipt_time_decides_the_week(member, set_korea_time, korea_time, week_id):
    set_korea_time(korea_time)

    grant_comment_tickets(member.id, uuid4())

    assert db.session.scalar(select(Ticket.week_id)) == week_id


def test_twenty_simultaneous_posts_grant_five_tickets(member_client):
    posts = run_simultaneously([lambda: create_post(member_client)] * 20)

    assert sum(post["ticketsEarned"] for post in posts) == 5
    assert count_rows(Ticket) == 5


def test_summary_counts_only_the_members_tickets_of_the_open_week(
    member, other_member, member_client, set_korea_time
):
    set_korea_time("2027-01-01 12:00")
    grant_post_tickets(member.id, uuid4())
    set_korea_time("2027-01-05 12:00")
    grant_post_tickets(member.id, uuid4())
    grant_comment_tickets(member.id, uuid4())
    grant_comment_tickets(other_member.id, uuid4())

    assert member_client.get("/tickets/week").json == {
        "weekId": "2027-W01",
        "closesAt": "2027-01-09T18:00:00+09:00",
        "ticketCount": 3,
        "hasCheckedInToday": False,
        "postTickets": {"earnedCount": 2, "dailyCap": 5, "ticketsPerAction": 2},
        "commentTickets": {"earnedCount": 1, "dailyCap": 10, "ticketsPerAction": 1},
    }


def test_deleting_a_members_tickets_keeps_those_of_others(member, other_member):
    grant_comment_tickets(member.id, uuid4())
    grant_comment_tickets(other_member.id, uuid4())

    delete_member_tickets(member.id)

    assert db.session.scalars(select(Ticket.user_id)).all() == [other_member.id]
