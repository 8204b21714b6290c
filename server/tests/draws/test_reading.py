import pytest

from tests.draws.builders import DRAW_PATH, WEEK, create_closed_draw, create_settled_draw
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
