import random
from datetime import date

from harupum.draws.lottery import MAX_LOTTERY_NUMBER, WINNING_NUMBER_COUNT, LotteryResult


class FakeLotteryClient:
    """Returns a pseudo-random result that depends only on the round."""

    def fetch_result(self, lottery_round: int, draw_date: date) -> LotteryResult:
        bonus, *winning_numbers = random.Random(lottery_round).sample(
            range(1, MAX_LOTTERY_NUMBER + 1), WINNING_NUMBER_COUNT + 1
        )
        return LotteryResult(tuple(winning_numbers), bonus)
