"""Lotto 6/45 results from Dhlottery (동행복권), the national lottery's operator."""

from dataclasses import dataclass
from datetime import date
from typing import Any, Protocol

import requests

# The JSON call of the results website. There is no official API.
RESULT_URL = "https://www.dhlottery.co.kr/lt645/selectPstLt645Info.do"
# Below the app's 10 s timeout, because the operator's retry waits for the fetch.
TIMEOUT_SECONDS = 8
WINNING_NUMBER_COUNT = 6
MAX_LOTTERY_NUMBER = 45


class LotteryUnavailableError(Exception):
    """The result of a round could not be obtained."""


@dataclass(frozen=True)
class LotteryResult:
    winning_numbers: tuple[int, ...]
    bonus: int

    def __post_init__(self) -> None:
        numbers = (*self.winning_numbers, self.bonus)
        if (
            len(self.winning_numbers) != WINNING_NUMBER_COUNT
            or any(type(number) is not int for number in numbers)
            or any(not 1 <= number <= MAX_LOTTERY_NUMBER for number in numbers)
            or len(set(numbers)) != len(numbers)
        ):
            raise ValueError("Expected six winning numbers and a bonus, distinct and from 1 to 45.")


class LotteryClient(Protocol):
    def fetch_result(self, lottery_round: int, draw_date: date) -> LotteryResult:
        """Return the result of `lottery_round`, or raise `LotteryUnavailableError`."""


class DhlotteryClient:
    def fetch_result(self, lottery_round: int, draw_date: date) -> LotteryResult:
        try:
            response = requests.get(
                RESULT_URL, params={"srchLtEpsd": lottery_round}, timeout=TIMEOUT_SECONDS
            )
            response.raise_for_status()
            body = response.json()
        except requests.JSONDecodeError as error:
            # The waiting room, the block page and the maintenance page are HTML with status 200.
            raise LotteryUnavailableError("The response is not JSON.") from error
        except requests.RequestException as error:
            raise LotteryUnavailableError(f"The request failed: {type(error).__name__}.") from error
        try:
            return _parse_result(body, lottery_round, draw_date)
        except (KeyError, TypeError, ValueError) as error:
            raise LotteryUnavailableError(f"The response is malformed: {error!r}") from error


def _parse_result(body: Any, lottery_round: int, draw_date: date) -> LotteryResult:
    # The list can also hold neighbouring rounds.
    row = next((row for row in body["data"]["list"] if row["ltEpsd"] == lottery_round), None)
    if row is None:
        raise LotteryUnavailableError(f"Round {lottery_round} is not published yet.")
    if row["ltRflYmd"] != f"{draw_date:%Y%m%d}":
        raise LotteryUnavailableError(f"Round {lottery_round} is not dated {draw_date}.")
    numbers = tuple(row[f"tm{index + 1}WnNo"] for index in range(WINNING_NUMBER_COUNT))
    return LotteryResult(numbers, row["bnsWnNo"])
