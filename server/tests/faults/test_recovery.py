"""Kills each process under a write load. A row lock holds a transaction open at each kill."""

import json
import os
import signal
import subprocess
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from harupum.accounts.models import User, UserRole
from harupum.community.models import Post
from harupum.core.korea_time import get_korea_today, get_utc_now
from harupum.draws.models import Draw, DrawStatus, DrawWinner, Voucher
from harupum.incentives.models import IncentiveNotice
from harupum.tickets.models import Ticket, TicketReason
from harupum.tickets.weeks import DrawWeek
from tests.draws.builders import PRIZE
from tests.faults.helpers import lock_row, open_raw_socket, open_socket, register_user
from tests.support.concurrency import wait_until

RECIPIENT_COUNT = 3
CONNECT_PACKET = "40"
CLOSE_PACKET = "1"
READ_PATHS = ["/health", "/me", "/posts", "/posts?q=하루", "/jobs", "/draws", "/notifications"]
ALERT_PREFS = {
    "incentives": True,
    "minAmountWon": None,
    "regions": [],
    "drawResults": True,
    "replies": True,
}


@pytest.fixture
def author_socket(api, write_load):
    """A socket that receives `notification:new` for each comment of the load."""
    with open_socket(api, write_load.author_token) as member_socket:
        member_socket.wait_for_next_event("notification:new")
        yield member_socket


@pytest.fixture
def recipients(api, session):
    """The members, by session token, who have incentive alerts on."""
    users_by_token = dict(register_user(api, session) for _ in range(RECIPIENT_COUNT))
    session.commit()
    for token in users_by_token:
        api.send_until_acknowledged("PUT", "/alert-prefs", token, json=ALERT_PREFS)
    return users_by_token


@pytest.fixture
def moderator_token(api, session):
    token, user = register_user(api, session)
    user.role = UserRole.MODERATOR
    session.commit()
    return token


def publish_notice(api, moderator_token):
    body = {
        "site": "이천 물류센터",
        "industry": "logistics",
        "region": "41500",
        "amountWon": 50_000,
        "validDate": (get_korea_today() + timedelta(days=1)).isoformat(),
    }
    return api.send_until_acknowledged("POST", "/incentives", moderator_token, json=body)


def wait_until_sent(session, notice):
    statement = select(IncentiveNotice.recipient_count).filter_by(id=UUID(notice["id"]))
    wait_until(lambda: session.scalar(statement) is not None)


def create_tickets_and_vouchers(session, week, participants):
    for user in participants:
        session.add(Voucher(prize=PRIZE, code=user.nickname, code_key=user.nickname))
        session.add(
            Ticket(
                user_id=user.id,
                week_id=week.id,
                reason=TicketReason.CHECKIN,
                korea_date=week.closing_date,
            )
        )
    session.commit()


def get_draw_status(session, week):
    return session.scalar(select(Draw.status).filter_by(week_id=week.id))


def list_inbox_types(api, tokens):
    inboxes = [api.send_until_acknowledged("GET", "/notifications", token) for token in tokens]
    return [[item["type"] for item in inbox["items"]] for inbox in inboxes]


def kill_child_processes(parent_pid):
    for child_pid in subprocess.check_output(["pgrep", "-P", str(parent_pid)]).split():
        os.kill(int(child_pid), signal.SIGKILL)


def test_gunicorn_workers_are_killed_during_a_write(
    api, session, write_load, author_socket, processes
):
    initial_failure_count = api.failed_attempt_count

    with lock_row(session, Post, UUID(write_load.shared_post["id"])) as wait_until_paused:
        wait_until_paused()
        kill_child_processes(processes["gunicorn"].process.pid)

    author_socket.wait_for_next_event("notification:new")
    write_load.assert_stored_exactly_once()
    assert api.failed_attempt_count > initial_failure_count


def test_celery_worker_is_killed_during_a_settlement(
    api, session, write_load, processes, recipients
):
    participants = list(recipients.values())
    week = DrawWeek.from_instant(get_utc_now()).add_weeks(-2)
    create_tickets_and_vouchers(session, week, participants)

    with lock_row(session, User, participants[-1].id) as wait_until_paused:
        session.add(
            Draw(week_id=week.id, status=DrawStatus.OPEN, prize=PRIZE, prize_count=RECIPIENT_COUNT)
        )
        session.commit()
        wait_until_paused()
        processes["worker"].kill()
    status_after_kill = get_draw_status(session, week)
    processes["worker"].start()

    assert status_after_kill is DrawStatus.CLOSED
    wait_until(lambda: get_draw_status(session, week) is DrawStatus.SETTLED)
    winners = session.scalars(select(DrawWinner).filter_by(week_id=week.id)).all()
    assert sorted(winner.user_id for winner in winners) == sorted(user.id for user in participants)
    assert all(winner.voucher_id for winner in winners)
    assert list_inbox_types(api, recipients) == [["drawResult"]] * RECIPIENT_COUNT
    write_load.assert_stored_exactly_once()


def test_celery_worker_is_killed_during_an_alert_send(
    api, session, write_load, processes, recipients, moderator_token
):
    *_, last_recipient = recipients.values()

    with lock_row(session, User, last_recipient.id) as wait_until_paused:
        notice = publish_notice(api, moderator_token)
        wait_until_paused()
        processes["worker"].kill()
    inbox_types_after_kill = list_inbox_types(api, recipients)
    processes["worker"].start()

    assert inbox_types_after_kill == [[]] * RECIPIENT_COUNT
    wait_until_sent(session, notice)
    assert list_inbox_types(api, recipients) == [["incentive"]] * RECIPIENT_COUNT
    write_load.assert_stored_exactly_once()


def test_reads_and_writes_work_while_redis_is_down(api, processes, write_load):
    initial_failure_count = api.failed_attempt_count

    with processes["redis"].cause_outage():
        statuses = {
            path: api.send_once("GET", path, write_load.author_token).status_code
            for path in READ_PATHS
        }
        write_load.wait_for_progress()

    assert statuses == dict.fromkeys(READ_PATHS, 200)
    write_load.assert_stored_exactly_once()
    assert api.failed_attempt_count == initial_failure_count


def test_tasks_and_sockets_recover_from_a_redis_restart(
    api, session, processes, write_load, recipients, moderator_token
):
    with open_socket(api, next(iter(recipients))) as recipient_socket:
        with processes["redis"].cause_outage():
            notice = publish_notice(api, moderator_token)
            write_load.wait_for_progress()

        wait_until_sent(session, notice)
        assert list_inbox_types(api, recipients) == [["incentive"]] * RECIPIENT_COUNT

        # An event is lost until gunicorn has subscribed again, so each attempt needs a new one.
        def has_received_new_alert():
            wait_until_sent(session, publish_notice(api, moderator_token))
            return "notification:new" in recipient_socket.event_names

        wait_until(has_received_new_alert)
    write_load.assert_stored_exactly_once()


def test_postgresql_is_restarted_during_a_write(
    api, session, processes, write_load, author_socket, recipients, moderator_token
):
    with lock_row(session, Post, UUID(write_load.shared_post["id"])) as wait_until_paused:
        wait_until_paused()
        with processes["postgresql"].cause_outage():
            outage_response = api.send_once("GET", "/posts")

    assert outage_response.status_code == 503
    author_socket.wait_for_next_event("notification:new")
    wait_until_sent(session, publish_notice(api, moderator_token))
    assert list_inbox_types(api, recipients) == [["incentive"]] * RECIPIENT_COUNT
    write_load.assert_stored_exactly_once()


def test_socket_that_connects_while_postgresql_is_down_is_closed(api, processes):
    """The app reconnects after a closed transport, but would wait forever for a missing reply."""
    token, _ = api.register_member()

    with processes["postgresql"].cause_outage(), open_raw_socket(api.url) as socket:
        socket.recv()
        socket.send(f"{CONNECT_PACKET}{json.dumps({'token': token})}")

        assert socket.recv() in (CLOSE_PACKET, "")
