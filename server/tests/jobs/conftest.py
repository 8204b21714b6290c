from datetime import datetime

import pytest
import responses
import time_machine

from harupum.core.korea_time import KOREA_TIMEZONE


@pytest.fixture
def clock():
    """Freeze the time at noon on 2027-01-08 in Korea. `clock.shift` advances it."""
    with time_machine.travel(datetime(2027, 1, 8, 12, tzinfo=KOREA_TIMEZONE), tick=False) as clock:
        yield clock


@pytest.fixture
def http_mock():
    """Intercept every `requests` call; an unregistered URL raises ConnectionError."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
