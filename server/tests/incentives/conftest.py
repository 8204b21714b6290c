import pytest

from tests.support.clock import parse_korea_time


@pytest.fixture(autouse=True)
def start_clock_at_noon(time_machine):
    """Keep a notice that is valid today from expiring during a test."""
    time_machine.move_to(parse_korea_time("2027-01-05 12:00"))
