"""Draw weeks, which run from Saturday 18:00 to Saturday 18:00 Korea time."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from harupum.core.korea_time import KOREA_TIMEZONE, to_korea_date

ISO_SATURDAY = 6
CLOSING_TIME = time(18)
FIRST_LOTTERY_DATE = date(2002, 12, 7)


@dataclass(frozen=True, order=True)
class DrawWeek:
    closing_date: date

    @classmethod
    def from_instant(cls, instant: datetime) -> "DrawWeek":
        korea_date = to_korea_date(instant)
        week = cls(korea_date + timedelta(days=(ISO_SATURDAY - korea_date.isoweekday()) % 7))
        return week if instant < week.closes_at else week.add_weeks(1)

    @classmethod
    def from_id(cls, week_id: str) -> "DrawWeek":
        """Parse an id such as "2027-W01". Raises ValueError if there is no such ISO week."""
        return cls(date.fromisoformat(f"{week_id}-{ISO_SATURDAY}"))

    @property
    def id(self) -> str:
        """The ISO week of the closing Saturday. Ids sort chronologically."""
        year, week_number, _ = self.closing_date.isocalendar()
        return f"{year:04}-W{week_number:02}"

    @property
    def closes_at(self) -> datetime:
        return datetime.combine(self.closing_date, CLOSING_TIME, KOREA_TIMEZONE)

    @property
    def lottery_round(self) -> int:
        return (self.closing_date - FIRST_LOTTERY_DATE).days // 7 + 1

    def add_weeks(self, week_count: int) -> "DrawWeek":
        return DrawWeek(self.closing_date + timedelta(weeks=week_count))
