from uuid import uuid4

import pytest

from harupum.core.extensions import db
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import DrawWinner
from harupum.draws.settlement import compute_winning_indices, settle_draw
from harupum.tickets.service import (
    delete_member_tickets,
    grant_comment_tickets,
    revoke_content_tickets,
)
from tests.draws.builders import DRAW_PATH, RESULT, WEEK, create_closed_draw, create_settled_draw
from tests.support.concurrency import run_simultaneously, start_in_transaction, wait_until_blocked
from tests.support.factories import UserFactory
from tests.support.queries import count_rows


@pytest.mark.parametrize(
    ("ticket_count", "prize_count", "expected_indices"),
    [
        pytest.param(10, 1, [7], id="one prize"),
        pytest.param(10, 5, [7, 8, 9, 0, 1], id="wraps around"),
        pytest.param(4, 9, [3, 0, 1, 2], id="more prizes than tickets"),
        pytest.param(0, 3, [], id="no tickets"),
    ],
)
def test_winning_indices(ticket_count, prize_count, expected_indices):
    assert compute_winning_indices(RESULT, ticket_count, prize_count) == expected_indices


def test_owner_of_the_eighth_of_ten_tickets_wins(visitor_client):
    owners = {owner.id: owner for owner in UserFactory.create_batch(10)}

    tickets = create_settled_draw(owners.values())

    assert visitor_client.get(DRAW_PATH).json["winners"] == [
        {
            "ticketIndex": 7,
            "ticketId": str(tickets[7].id),
            "isAwarded": True,
            "nickname": owners[tickets[7].user_id].nickname,
        }
    ]


def test_week_without_tickets_settles_without_a_winner(visitor_client):
    create_settled_draw()

    draw = visitor_client.get(DRAW_PATH).json
    assert (draw["status"], draw["ticketCount"], draw["winners"]) == ("settled", 0, [])


def test_member_can_hold_several_winning_tickets(member, member_client):
    create_settled_draw([member] * 2, prize_count=5)

    assert len(member_client.get("/prizes").json["items"]) == 2


def test_two_workers_settling_at_once_give_one_result(member, visitor_client, socket_events):
    create_closed_draw([member] * 10)
    other_result = LotteryResult(RESULT.winning_numbers, bonus=8)

    run_simultaneously(
        [lambda: settle_draw(WEEK.id, RESULT), lambda: settle_draw(WEEK.id, other_result)]
    )

    draw = visitor_client.get(DRAW_PATH).json
    assert [winner["ticketIndex"] for winner in draw["winners"]] == [21 * draw["bonus"] % 10]
    assert socket_events.count(("draw:settled", {"weekId": WEEK.id}, None)) == 1


def test_winner_deleted_before_settlement_shifts_no_index(visitor_client, create_client):
    owners = {owner.id: owner for owner in UserFactory.create_batch(10)}
    tickets = create_closed_draw(owners.values(), prize_count=2)
    deleted_winner, second_winner = owners[tickets[7].user_id], owners[tickets[8].user_id]

    create_client(deleted_winner).delete("/me")
    settle_draw(WEEK.id, RESULT)

    winners = visitor_client.get(DRAW_PATH).json["winners"]
    assert [(row["ticketIndex"], row["isAwarded"], row["nickname"]) for row in winners] == [
        (7, False, None),
        (8, True, second_winner.nickname),
    ]


def test_settlement_waits_for_a_ticket_removal_in_progress(member):
    create_closed_draw([member])
    delete_member_tickets(member.id)

    settlement = start_in_transaction(lambda: settle_draw(WEEK.id, RESULT))
    wait_until_blocked()
    db.session.commit()
    settlement.result()

    assert count_rows(DrawWinner, ~DrawWinner.is_awarded) == 1


def test_deleting_content_keeps_a_settled_prize(member, member_client, set_korea_time):
    comment_id = uuid4()
    set_korea_time("2027-01-09 17:00")
    grant_comment_tickets(member.id, comment_id)
    set_korea_time("2027-01-09 21:00")
    create_settled_draw()

    revoke_content_tickets(comment_id)

    assert len(member_client.get("/prizes").json["items"]) == 1
    assert member_client.get(DRAW_PATH).json["myTicketIndices"] == [0]


def test_only_participants_are_notified(member, member_client, other_member_client):
    create_settled_draw([member] * 3)

    assert len(member_client.get("/notifications").json["items"]) == 1
    assert other_member_client.get("/notifications").json["items"] == []
