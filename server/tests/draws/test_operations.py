import pytest
from sqlalchemy import select

from harupum.audit.models import AuditEntry
from harupum.core.extensions import db
from harupum.draws.models import Voucher
from harupum.draws.settlement import settle_draw
from harupum.draws.vouchers import add_to_stock
from tests.draws.builders import (
    DRAW_PATH,
    PRIZE,
    RESULT,
    WEEK,
    create_closed_draw,
    create_settled_draw,
)
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows

RESULT_BODY = {"winningNumbers": [1, 2, 3, 4, 5, 6], "bonus": 7}
PRIZE_BODY = {"prize": "커피 쿠폰", "prizeCount": 4}


def list_audit_entries():
    return db.session.execute(select(AuditEntry.action, AuditEntry.details)).all()


def test_operator_sets_the_prize_of_the_open_week(moderator_client, visitor_client):
    moderator_client.put("/draws/2027-W02/prize", json=PRIZE_BODY)

    assert visitor_client.get("/draws/current").json.items() >= PRIZE_BODY.items()
    assert list_audit_entries() == [("set_draw_prize", PRIZE_BODY)]


def test_prize_cannot_change_after_close(moderator_client):
    create_closed_draw()

    response = moderator_client.put(f"{DRAW_PATH}/prize", json=PRIZE_BODY)

    assert response.json["code"] == "draw_not_open"


def test_entered_result_is_marked_and_audited(moderator_client, visitor_client):
    create_closed_draw()

    moderator_client.put(f"{DRAW_PATH}/result", json=RESULT_BODY)

    draw = visitor_client.get(DRAW_PATH).json
    assert (draw["status"], draw["isEnteredByOperator"]) == ("settled", True)
    assert list_audit_entries() == [("enter_draw_result", RESULT_BODY)]


def test_entered_result_needs_seven_distinct_numbers(moderator_client):
    create_closed_draw()

    response = moderator_client.put(f"{DRAW_PATH}/result", json=RESULT_BODY | {"bonus": 6})

    assert (response.status_code, list(response.json["details"])) == (422, ["winningNumbers"])


def test_result_cannot_be_entered_before_the_lottery(moderator_client, set_korea_time):
    set_korea_time("2027-01-09 19:00")
    create_closed_draw()

    response = moderator_client.put(f"{DRAW_PATH}/result", json=RESULT_BODY)

    assert response.json["code"] == "lottery_not_drawn"


def test_result_cannot_be_entered_for_an_open_draw(moderator_client):
    response = moderator_client.put("/draws/2027-W02/result", json=RESULT_BODY)

    assert response.json["code"] == "draw_not_closed"


def test_settled_result_cannot_be_replaced(moderator_client):
    create_settled_draw()

    response = moderator_client.put(f"{DRAW_PATH}/result", json=RESULT_BODY | {"bonus": 8})

    assert response.json["code"] == "draw_already_settled"


@pytest.mark.usefixtures("fetch_result")
def test_successful_retry_settles_the_draw(moderator_client):
    create_closed_draw()

    draw = moderator_client.post(f"{DRAW_PATH}/fetch").json

    assert (draw["status"], draw["isEnteredByOperator"]) == ("settled", False)


@pytest.mark.usefixtures("failing_fetch_result")
def test_failed_retry_shows_its_reason(moderator_client):
    create_closed_draw()

    moderator_client.post(f"{DRAW_PATH}/fetch")

    [draw] = moderator_client.get("/draw-operations").json["closedDraws"]
    assert draw["lastFetchError"] == "The response is not JSON."


def test_shortage_counts_waiting_and_upcoming_winners(member, moderator_client):
    add_to_stock(PRIZE, ["9900-0001"])
    create_settled_draw([member] * 3, prize_count=3)

    assert moderator_client.get("/draw-operations").json["voucherStocks"] == [
        {
            "prize": PRIZE,
            "availableCount": 0,
            "waitingWinnerCount": 2,
            "upcomingWinnerCount": 3,
            "shortageCount": 5,
        }
    ]


def test_code_in_another_spelling_is_a_duplicate(moderator_client):
    codes = ["AB12-3456", "ab12 3456", "ＡＢ１２３４５６", "AB12-9999"]

    response = moderator_client.post("/vouchers", json={"prize": PRIZE, "codes": codes})

    assert response.json == {"addedCount": 2, "duplicateCount": 2}
    assert list_audit_entries() == [("add_vouchers", {"prize": PRIZE, "count": 2})]


def test_clearing_the_stock_keeps_assigned_vouchers(member, moderator_client):
    add_to_stock(PRIZE, ["9900-0001", "9900-0002", "9900-0003"])
    create_settled_draw([member])

    moderator_client.delete("/vouchers", query_string={"prize": PRIZE})

    assert count_rows(Voucher) == 1


def test_voucher_added_during_settlement_reaches_the_winner(member, member_client):
    create_closed_draw([member])

    run_simultaneously(
        [lambda: settle_draw(WEEK.id, RESULT), lambda: add_to_stock(PRIZE, ["9900-0001"])]
    )

    assert member_client.get("/prizes").json["items"][0]["status"] == "ready"
