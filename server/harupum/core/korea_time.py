"""The clock and Korea's calendar, independent of the server's time zone."""

from datetime import UTC, date, datetime, time, timedelta, timezone

KOREA_TIMEZONE = timezone(timedelta(hours=9), "KST")


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def to_korea_date(instant: datetime) -> date:
    return instant.astimezone(KOREA_TIMEZONE).date()


def get_korea_today() -> date:
    return to_korea_date(get_utc_now())


def get_korea_day_start(korea_date: date) -> datetime:
    return datetime.combine(korea_date, time.min, KOREA_TIMEZONE)
