from datetime import UTC, date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from harupum.tickets.weeks import DrawWeek
from tests.support.clock import parse_korea_time


@pytest.mark.parametrize(
    ("korea_time", "week_id", "lottery_round"),
    [
        ("2027-01-02 17:59:59", "2026-W53", 1257),
        ("2027-01-02 18:00:00", "2027-W01", 1258),
        ("2027-01-03 00:00:00", "2027-W01", 1258),
        ("2026-03-16 09:00:00", "2026-W12", 1216),
        ("2002-12-07 12:00:00", "2002-W49", 1),
    ],
)
def test_instant_maps_to_week_and_round(korea_time, week_id, lottery_round):
    week = DrawWeek.from_instant(parse_korea_time(korea_time))

    assert (week.id, week.lottery_round) == (week_id, lottery_round)


def test_week_id_names_its_closing_saturday():
    assert DrawWeek.from_id("2026-W53").closing_date == date(2027, 1, 2)


instants = st.datetimes(timezones=st.just(UTC)).filter(lambda instant: 1 < instant.year < 9999)


@given(instants)
def test_instant_lies_within_its_week(instant):
    closes_at = DrawWeek.from_instant(instant).closes_at

    assert closes_at - timedelta(weeks=1) <= instant < closes_at


@given(instants)
def test_week_ids_sort_chronologically(instant):
    week = DrawWeek.from_instant(instant)

    assert week.id < week.add_weeks(1).id
