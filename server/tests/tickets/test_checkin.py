from sqlalchemy import select

from harupum.core.extensions import db
from harupum.tickets.models import Ticket
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows


def test_checkin_grants_one_ticket(member_client):
    response = member_client.post("/checkin")

    assert response.status_code == 201
    assert (response.json["ticketCount"], response.json["hasCheckedInToday"]) == (1, True)


def test_second_checkin_of_a_day_is_refused(member_client):
    member_client.post("/checkin")

    response = member_client.post("/checkin")

    assert (response.status_code, response.json["code"]) == (409, "already_checked_in")
    assert member_client.get("/tickets/week").json["ticketCount"] == 1


def test_day_changes_at_korea_midnight_and_not_at_utc_midnight(member_client, set_korea_time):
    statuses = []
    for korea_time in ("2027-01-05 23:59", "2027-01-06 00:01", "2027-01-06 09:01"):
        set_korea_time(korea_time)
        statuses.append(member_client.post("/checkin").status_code)

    assert statuses == [201, 201, 409]


def test_saturday_allows_one_checkin_across_both_weeks(member_client, set_korea_time):
    set_korea_time("2027-01-02 17:00")
    member_client.post("/checkin")
    set_korea_time("2027-01-02 19:00")

    assert member_client.post("/checkin").status_code == 409


def test_twenty_simultaneous_checkins_grant_one_ticket(member_client):
    responses = run_simultaneously([lambda: member_client.post("/checkin")] * 20)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert count_rows(Ticket) == 1


def test_ticket_id_is_random_and_secret(member_client):
    response = member_client.post("/checkin")

    ticket_id = db.session.scalar(select(Ticket.id))
    assert ticket_id.version == 4
    assert str(ticket_id) not in response.text


def test_suspended_member_cannot_check_in(suspended_client):
    assert suspended_client.post("/checkin").json["code"] == "account_suspended"
