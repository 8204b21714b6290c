import pytest
from sqlalchemy import text

from harupum.core.extensions import db
from harupum.draws.queries import get_draw_detail
from harupum.tickets.service import get_ticket_week
from tests.draws.builders import (
    DRAW_PATH,
    WEEK,
    create_closed_draw,
    create_settled_draw,
    create_tickets,
)
from tests.support.factories import UserFactory
from tests.support.queries import record_queries


def test_detail_lists_only_the_callers_ticket_indices(
    member, other_member, member_client, visitor_client
):
    tickets = create_closed_draw([member, other_member] * 3)

    expected = [index for index, ticket in enumerate(tickets) if ticket.user_id == member.id]
    assert member_client.get(DRAW_PATH).json["myTicketIndices"] == expected
    assert visitor_client.get(DRAW_PATH).json["myTicketIndices"] == []


@pytest.mark.parametrize("week_id", ["2020-W01", "2099-W01", "2027-W99", "latest", "%00"])
def test_unknown_week_is_not_found(visitor_client, week_id):
    assert visitor_client.get(f"/draws/{week_id}").status_code == 404


@pytest.mark.parametrize("path", ["/draws", "/prizes"])
def test_list_runs_a_constant_number_of_queries(member, member_client, path):
    for week_offset in range(-4, 1):
        create_settled_draw([member, UserFactory()], 2, WEEK.add_weeks(week_offset))

    with record_queries() as one_item_statements:
        member_client.get(f"{path}?limit=1")
    with record_queries() as five_item_statements:
        assert len(member_client.get(path).json["items"]) == 5

    assert len(five_item_statements) == len(one_item_statements)


def count_ticket_reads(function):
    """Return how many rows of `tickets` PostgreSQL reads while `function` runs."""
    query = text(
        "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
        " WHERE relname = 'tickets'"
    )
    initial_count = db.session.scalar(query)
    function()
    return db.session.scalar(query) - initial_count


@pytest.fixture
def previous_week_statistics(app):
    """Planner statistics that were collected before `WEEK` had any ticket."""
    create_tickets(UserFactory.create_batch(20) * 50, WEEK.add_weeks(-1))
    db.session.execute(text("ANALYZE tickets"))


@pytest.mark.usefixtures("previous_week_statistics")
def test_week_count_reads_only_the_members_tickets(member, other_member, set_korea_time):
    set_korea_time("2027-01-08 12:00")
    create_tickets([member] + [other_member] * 100)

    assert count_ticket_reads(lambda: get_ticket_week(member.id)) < 10


@pytest.mark.usefixtures("previous_week_statistics")
def test_detail_reads_only_the_members_tickets(member, other_member):
    create_closed_draw([member] + [other_member] * 100)

    assert count_ticket_reads(lambda: get_draw_detail(WEEK.id, member.id)) < 10
