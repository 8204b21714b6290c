import pytest

from harupum.draws.vouchers import add_to_stock
from tests.draws.builders import DRAW_PATH, PRIZE, WEEK, create_settled_draw
from tests.notifications.helpers import get_inbox

VOUCHER_CODE = "9900-1111-2222"


def get_prize(client):
    [prize] = client.get("/prizes").json["items"]
    return prize


def claim_prize(client):
    return client.put(f"/prizes/{get_prize(client)['id']}/claim")


@pytest.fixture
def winner_client(member, member_client):
    add_to_stock(PRIZE, [VOUCHER_CODE])
    create_settled_draw([member])
    return member_client


def test_code_is_hidden_until_claimed(winner_client):
    prize = get_prize(winner_client)

    assert (prize["status"], prize["voucherCode"], prize["claimedAt"]) == ("ready", None, None)


def test_claim_reveals_the_code_and_records_the_time(winner_client):
    prize = claim_prize(winner_client).json

    assert (prize["voucherCode"], prize["claimedAt"]) == (VOUCHER_CODE, "2027-01-09T12:00:00+00:00")
    assert get_prize(winner_client) == prize


def test_repeated_claim_keeps_the_first_time(winner_client, set_korea_time):
    first_claim = claim_prize(winner_client).json
    set_korea_time("2027-01-11 09:00")

    assert claim_prize(winner_client).json == first_claim


def test_unclaimed_filter_omits_a_claimed_prize(winner_client):
    assert len(winner_client.get("/prizes?isClaimed=false").json["items"]) == 1

    claim_prize(winner_client)

    assert winner_client.get("/prizes?isClaimed=false").json["items"] == []


def test_week_filter_omits_the_prizes_of_other_weeks(winner_client, member):
    create_settled_draw([member], week=WEEK.add_weeks(1))

    prizes = winner_client.get("/prizes?weekId=2027-W01").json["items"]

    assert [prize["weekId"] for prize in prizes] == ["2027-W01"]


def test_no_one_else_can_claim_a_prize(winner_client, other_member_client, moderator_client):
    path = f"/prizes/{get_prize(winner_client)['id']}/claim"

    assert other_member_client.put(path).status_code == 404
    assert moderator_client.put(path).status_code == 404


@pytest.mark.parametrize("path", ["/draws", DRAW_PATH, "/prizes", "/draw-operations"])
def test_moderator_cannot_read_a_code(winner_client, moderator_client, path):
    claim_prize(winner_client)

    response = moderator_client.get(path)

    assert response.status_code == 200
    assert VOUCHER_CODE not in response.text


def test_prize_without_a_voucher_cannot_be_claimed(member, member_client):
    create_settled_draw([member])

    assert claim_prize(member_client).json["code"] == "voucher_not_ready"


def test_waiting_winner_gets_a_voucher_when_it_is_added(member, member_client, moderator_client):
    create_settled_draw([member])

    moderator_client.post("/vouchers", json={"codes": [VOUCHER_CODE]})

    assert claim_prize(member_client).json["voucherCode"] == VOUCHER_CODE


def test_late_vouchers_notify_their_winner_once(member, member_client, set_korea_time):
    create_settled_draw([member] * 2, prize_count=2)
    set_korea_time("2027-01-11 09:00")

    add_to_stock(PRIZE, [VOUCHER_CODE, "9900-3333-4444"])

    assert [item["drawResult"] for item in get_inbox(member_client)] == [
        {"weekId": WEEK.id, "isWinner": True, "isLateVoucher": True},
        {"weekId": WEEK.id, "isWinner": True},
    ]


def test_winner_who_still_waits_is_not_notified_again(member, other_member, member_client):
    create_settled_draw([other_member])
    create_settled_draw([member], week=WEEK.add_weeks(1))

    add_to_stock(PRIZE, [VOUCHER_CODE])

    assert len(get_inbox(member_client)) == 1


def test_voucher_of_another_prize_is_not_assigned(member, member_client):
    add_to_stock("커피 쿠폰", [VOUCHER_CODE])

    create_settled_draw([member])

    assert get_prize(member_client)["status"] == "awaitingVoucher"


def test_shortage_at_settlement_mails_the_operator(member, sent_mails):
    create_settled_draw([member])

    assert [mail.subject for mail in sent_mails] == ["[Harupum] Voucher shortage in draw 2027-W01"]


def test_account_deletion_passes_an_unclaimed_voucher_on(
    winner_client, other_member, other_member_client
):
    create_settled_draw([other_member], week=WEEK.add_weeks(1))

    winner_client.delete("/me")

    assert claim_prize(other_member_client).json["voucherCode"] == VOUCHER_CODE


def test_account_deletion_never_passes_a_claimed_voucher_on(
    winner_client, other_member, other_member_client
):
    create_settled_draw([other_member], week=WEEK.add_weeks(1))
    claim_prize(winner_client)

    winner_client.delete("/me")

    assert get_prize(other_member_client)["status"] == "awaitingVoucher"


def test_account_deletion_removes_the_nickname_from_the_result(winner_client, visitor_client):
    winner_client.delete("/me")

    draw = visitor_client.get(DRAW_PATH).json
    assert [(row["isAwarded"], row["nickname"]) for row in draw["winners"]] == [(True, None)]
    assert draw["myTicketIndices"] == []
