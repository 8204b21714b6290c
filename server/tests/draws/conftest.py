from unittest.mock import create_autospec

import pytest

from harupum.draws.lottery import DhlotteryClient, LotteryUnavailableError
from tests.draws.builders import RESULT


@pytest.fixture(autouse=True)
def freeze_clock_after_the_lottery(set_korea_time):
    set_korea_time("2027-01-09 21:00")


@pytest.fixture
def fetch_result(gateways):
    """The lottery client's `fetch_result` as a mock that returns `RESULT`."""
    gateways.lottery_client = create_autospec(DhlotteryClient, instance=True)
    gateways.lottery_client.fetch_result.return_value = RESULT
    return gateways.lottery_client.fetch_result


@pytest.fixture
def failing_fetch_result(fetch_result):
    fetch_result.side_effect = LotteryUnavailableError("The response is not JSON.")
    return fetch_result
