"""Fetching lottery results for closed draws, with hourly retries."""

from datetime import datetime, time, timedelta

from flask import current_app
from sqlalchemy import select

from harupum.core.extensions import db
from harupum.core.korea_time import KOREA_TIMEZONE, get_korea_today, get_utc_now
from harupum.core.operator_mail import mail_operator
from harupum.draws.lottery import LotteryClient, LotteryUnavailableError
from harupum.draws.models import Draw, DrawStatus
from harupum.draws.queries import lock_draw
from harupum.draws.settlement import settle_draw
from harupum.tickets.weeks import DrawWeek

# The lottery is drawn on Saturday at about 20:35 Korea time and published minutes later.
RESULT_TIME = time(20, 45)
RETRY_INTERVAL = timedelta(hours=1)


def get_result_time(week: DrawWeek) -> datetime:
    return datetime.combine(week.closing_date, RESULT_TIME, KOREA_TIMEZONE)


def list_closed_draws() -> list[Draw]:
    return list(
        db.session.scalars(
            select(Draw).where(Draw.status == DrawStatus.CLOSED).order_by(Draw.week_id)
        )
    )


def settle_due_draws() -> None:
    """Fetch the result of each closed draw whose next attempt is due. Commits after each."""
    for draw in list_closed_draws():
        if _is_fetch_due(draw):
            fetch_and_settle(draw.week)
            db.session.commit()


def fetch_and_settle(week: DrawWeek) -> None:
    """Settle the week's draw with its fetched result, or record why there is none."""
    lottery_client: LotteryClient = current_app.extensions["gateways"].lottery_client
    try:
        result = lottery_client.fetch_result(week.lottery_round, week.closing_date)
    except LotteryUnavailableError as error:
        _record_fetch_failure(week, str(error))
    else:
        settle_draw(week.id, result)


def _is_fetch_due(draw: Draw) -> bool:
    due_at = get_result_time(draw.week)
    # An operator's attempt before the lottery does not postpone the first scheduled one.
    if draw.last_fetch_at is not None and draw.last_fetch_at >= due_at:
        due_at = draw.last_fetch_at + RETRY_INTERVAL
    return get_utc_now() >= due_at


def _record_fetch_failure(week: DrawWeek, reason: str) -> None:
    draw = lock_draw(week.id)
    if draw.status is not DrawStatus.CLOSED:
        return
    draw.last_fetch_at = get_utc_now()
    draw.last_fetch_error = reason
    if get_korea_today() > week.closing_date and draw.operator_alerted_at is None:
        draw.operator_alerted_at = draw.last_fetch_at
        mail_operator(
            f"Draw {week.id} is not settled",
            f"The result of lottery round {week.lottery_round} is unavailable. {reason}\n"
            "The server retries hourly. You can enter the result on the operator's draw screen.",
        )
