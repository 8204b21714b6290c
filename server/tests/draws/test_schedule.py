import pytest

from harupum.draws.tasks import advance_draws
from tests.draws.builders import (
    DRAW_PATH,
    PRIZE,
    WEEK,
    create_closed_draw,
    create_settled_draw,
    create_tickets,
)


@pytest.fixture
def advance_draws_at(app, set_korea_time):
    def advance(korea_time):
        set_korea_time(korea_time)
        advance_draws()

    return advance


def test_advancing_is_scheduled(app):
    assert advance_draws.name in app.extensions["celery"].conf.beat_schedule


def test_draw_opens_closes_and_settles_unattended(advance_draws_at, visitor_client, fetch_result):
    statuses = []
    for korea_time in ("17:59:59", "18:00", "20:44", "20:45"):
        advance_draws_at(f"2027-01-09 {korea_time}")
        statuses.append(visitor_client.get(DRAW_PATH).json["status"])

    assert statuses == ["open", "closed", "closed", "settled"]
    fetch_result.assert_called_once_with(1258, WEEK.closing_date)


def test_unavailable_result_is_retried_hourly(advance_draws_at, failing_fetch_result):
    create_closed_draw()

    call_counts = []
    for korea_time in ("21:00", "21:59", "22:00"):
        advance_draws_at(f"2027-01-09 {korea_time}")
        call_counts.append(failing_fetch_result.call_count)

    assert call_counts == [1, 1, 2]


def test_early_operator_retry_does_not_postpone_the_first_fetch(
    advance_draws_at, moderator_client, failing_fetch_result
):
    create_closed_draw()
    advance_draws_at("2027-01-09 20:40")
    moderator_client.post(f"{DRAW_PATH}/fetch")

    advance_draws_at("2027-01-09 20:45")

    assert failing_fetch_result.call_count == 2


def test_draw_stays_closed_until_the_result_arrives(
    advance_draws_at, visitor_client, failing_fetch_result
):
    create_closed_draw()
    advance_draws_at("2027-01-09 21:00")
    assert visitor_client.get(DRAW_PATH).json["status"] == "closed"

    failing_fetch_result.side_effect = None
    advance_draws_at("2027-01-09 22:00")

    assert visitor_client.get(DRAW_PATH).json["status"] == "settled"


@pytest.mark.usefixtures("failing_fetch_result")
def test_draw_still_closed_on_sunday_mails_the_operator_once(advance_draws_at, sent_mails):
    create_closed_draw()

    mail_counts = []
    for korea_time in ("2027-01-09 23:00", "2027-01-10 00:00", "2027-01-10 01:00"):
        advance_draws_at(korea_time)
        mail_counts.append(len(sent_mails))

    assert mail_counts == [0, 1, 1]
    assert WEEK.id in sent_mails[0].subject


def test_weeks_missed_during_downtime_catch_up(advance_draws_at, member, visitor_client):
    create_tickets([member], WEEK)
    create_tickets([member] * 2, WEEK.add_weeks(2))

    advance_draws_at("2027-01-25 09:00")

    draws = visitor_client.get("/draws").json["items"]
    assert [(draw["weekId"], draw["status"], draw["ticketCount"]) for draw in draws] == [
        ("2027-W03", "settled", 2),
        ("2027-W02", "settled", 0),
        ("2027-W01", "settled", 1),
    ]


def test_prize_carries_over_to_the_next_week(advance_draws_at, visitor_client):
    create_settled_draw(prize_count=3)

    advance_draws_at("2027-01-20 09:00")

    draw = visitor_client.get("/draws/current").json
    assert (draw["weekId"], draw["prize"], draw["prizeCount"]) == ("2027-W03", PRIZE, 3)


def test_draw_reads_as_closed_while_the_worker_is_down(
    advance_draws_at, set_korea_time, visitor_client
):
    advance_draws_at("2027-01-09 17:00")

    set_korea_time("2027-01-09 18:00")

    assert visitor_client.get(DRAW_PATH).json["status"] == "closed"
    assert visitor_client.get("/draws/current").json["weekId"] == "2027-W02"
