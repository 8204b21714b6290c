import hashlib
from uuid import uuid4

import pytest
from sqlalchemy import select

from harupum.core.extensions import db
from harupum.draws import entries
from harupum.draws.closing import close_draw, close_due_draws, create_missing_draws
from harupum.draws.models import DrawEntry
from harupum.tickets.service import grant_comment_tickets
from harupum.tickets.week_lock import close_week
from tests.draws.builders import DRAW_PATH, WEEK, create_closed_draw, create_tickets
from tests.support.concurrency import run_simultaneously, start_in_transaction, wait_until_blocked
from tests.support.queries import count_rows


def test_published_hash_covers_the_ticket_ids_in_order(member, visitor_client, monkeypatch):
    monkeypatch.setattr(entries, "ENTRY_CHUNK_SIZE", 3)
    tickets = create_closed_draw([member] * 10)

    entry_text = visitor_client.get(f"{DRAW_PATH}/entries.txt", buffered=True).text

    assert entry_text == "".join(f"{ticket.id}\n" for ticket in tickets)
    expected_hash = hashlib.sha256(entry_text.encode()).hexdigest()
    assert visitor_client.get(DRAW_PATH).json["entriesHash"] == expected_hash


def test_entry_pages_hold_indices_and_ids_only(member, visitor_client):
    tickets = create_closed_draw([member] * 3)

    first_page = visitor_client.get(f"{DRAW_PATH}/entries?limit=2").json
    last_page = visitor_client.get(f"{DRAW_PATH}/entries?cursor={first_page['nextCursor']}").json

    assert first_page["items"] + last_page["items"] == [
        {"ticketIndex": index, "ticketId": str(ticket.id)} for index, ticket in enumerate(tickets)
    ]


@pytest.mark.parametrize("resource", ["entries", "entries.txt"])
def test_ticket_ids_are_secret_until_close(member, member_client, set_korea_time, resource):
    set_korea_time("2027-01-09 17:59")
    create_tickets([member])

    assert member_client.get(f"{DRAW_PATH}/{resource}").json["code"] == "draw_not_closed"


def test_close_waits_for_a_grant_in_progress(member, set_korea_time):
    set_korea_time("2027-01-09 17:59:59")
    create_missing_draws()
    db.session.commit()
    grant_comment_tickets(member.id, uuid4())

    closing = start_in_transaction(lambda: close_draw(WEEK))
    wait_until_blocked()
    db.session.commit()
    closing.result()

    set_korea_time("2027-01-16 18:00")
    close_due_draws()
    assert db.session.scalars(select(DrawEntry.week_id)).all() == ["2027-W01"]


def test_grant_during_a_close_goes_to_the_next_week(member, set_korea_time):
    set_korea_time("2027-01-09 17:59:59")
    create_missing_draws()
    close_week(WEEK)

    grant = start_in_transaction(lambda: grant_comment_tickets(member.id, uuid4()))
    wait_until_blocked()
    db.session.commit()
    grant.result()

    set_korea_time("2027-01-16 18:00")
    close_due_draws()
    assert db.session.scalars(select(DrawEntry.week_id)).all() == ["2027-W02"]


def test_two_workers_close_a_draw_once(member, socket_events):
    create_tickets([member] * 5)

    run_simultaneously([close_due_draws] * 2)

    assert count_rows(DrawEntry) == 5
    assert socket_events == [("draw:closed", {"weekId": WEEK.id}, None)]
