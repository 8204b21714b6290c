"""The operator's actions on draws and vouchers. Each one leaves an audit record."""

from dataclasses import dataclass

from harupum.accounts.models import User
from harupum.audit.service import record_moderator_action
from harupum.core.errors import ApiError
from harupum.core.korea_time import get_utc_now
from harupum.draws.closing import create_missing_draws
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import Draw, DrawStatus
from harupum.draws.queries import get_current_draw, get_draw, lock_draw
from harupum.draws.result_fetching import fetch_and_settle, get_result_time, list_closed_draws
from harupum.draws.settlement import settle_draw
from harupum.draws.vouchers import VoucherStock, add_to_stock, clear_stock, list_stocks


@dataclass(frozen=True)
class DrawOperations:
    current_draw: Draw
    closed_draws: list[Draw]
    voucher_stocks: list[VoucherStock]


@dataclass(frozen=True)
class VoucherAddition:
    added_count: int
    duplicate_count: int


def get_draw_operations() -> DrawOperations:
    current_draw = get_current_draw()
    closed_draws = list_closed_draws()
    return DrawOperations(current_draw, closed_draws, list_stocks([current_draw, *closed_draws]))


def set_draw_prize(moderator: User, week_id: str, prize: str, prize_count: int) -> Draw:
    create_missing_draws()
    draw = lock_draw(get_draw(week_id).week_id)
    if draw.public_status is not DrawStatus.OPEN:
        raise ApiError(409, "draw_not_open", "The prize cannot change after the draw closes.")
    draw.prize = prize
    draw.prize_count = prize_count
    details = {"prize": prize, "prizeCount": prize_count}
    record_moderator_action(moderator, "set_draw_prize", "draw", week_id, details)
    return draw


def retry_draw_fetch(moderator: User, week_id: str) -> Draw:
    draw = get_draw(week_id)
    _require_closed(draw)
    fetch_and_settle(draw.week)
    record_moderator_action(moderator, "retry_draw_fetch", "draw", week_id)
    return draw


def enter_draw_result(moderator: User, week_id: str, result: LotteryResult) -> Draw:
    create_missing_draws()
    draw = lock_draw(get_draw(week_id).week_id)
    _require_closed(draw)
    if draw.week.closes_at <= get_utc_now() < get_result_time(draw.week):
        message = f"Lottery round {draw.week.lottery_round} has not been drawn yet."
        raise ApiError(409, "lottery_not_drawn", message)
    settle_draw(week_id, result, is_entered_by_operator=True)
    details = {"winningNumbers": draw.winning_numbers, "bonus": draw.bonus}
    record_moderator_action(moderator, "enter_draw_result", "draw", week_id, details)
    return draw


def add_vouchers(moderator: User, prize: str | None, codes: list[str]) -> VoucherAddition:
    prize = prize or get_current_draw().prize
    added_count = add_to_stock(prize, codes)
    details = {"prize": prize, "count": added_count}
    record_moderator_action(moderator, "add_vouchers", "voucher", details=details)
    return VoucherAddition(added_count, len(codes) - added_count)


def clear_vouchers(moderator: User, prize: str) -> None:
    details = {"prize": prize, "count": clear_stock(prize)}
    record_moderator_action(moderator, "clear_vouchers", "voucher", details=details)


def _require_closed(draw: Draw) -> None:
    if draw.status is DrawStatus.OPEN:
        raise ApiError(409, "draw_not_closed", f"Draw {draw.week_id} is not closed yet.")
    if draw.status is DrawStatus.SETTLED:
        raise ApiError(409, "draw_already_settled", f"Draw {draw.week_id} is already settled.")
