"""Parses a source's pay text and checks it against the minimum wage."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

# Add each year's rate when it is announced. A later year uses the last rate listed.
MINIMUM_HOURLY_WON_BY_YEAR = {2024: 9_860, 2025: 10_030, 2026: 10_320, 2027: 10_700}

# A larger amount is a typing error at the source and would overflow an integer column.
MAX_PAY_WON = 1_000_000_000


class PayPeriod(StrEnum):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


@dataclass(frozen=True, slots=True)
class Pay:
    text: str
    period: PayPeriod | None = None
    min_won: int | None = None
    max_won: int | None = None


_PERIODS_BY_WORD = {
    "시급": PayPeriod.HOUR,
    "일급": PayPeriod.DAY,
    "일당": PayPeriod.DAY,
    "주급": PayPeriod.WEEK,
    "월급": PayPeriod.MONTH,
    "연봉": PayPeriod.YEAR,
}
_UNIT_MULTIPLIERS = {"": 1, "백": 100, "천": 1_000, "만": 10_000, "억": 100_000_000}

_NUMBER = r"\d{1,12}+(?:\.\d{1,4}+)?"
_AMOUNT = rf"(?:{_NUMBER}[백천]?[만억]?){{1,5}}+"
_PERIOD_PATTERN = re.compile("|".join(_PERIODS_BY_WORD))
# The lookahead skips counts of hours, days and months, as in 월급 209시간 기준 2,156,880원.
_RANGE_PATTERN = re.compile(
    rf"(?<![\d.])(?P<lower>{_AMOUNT})(?!시간|일(?!급|당)|개월|%)(?P<lower_won>원)?(?:이상)?"
    rf"(?:[~\-](?P<upper>{_AMOUNT})(?!시간|일|개월|%))?"
)
_TERM_PATTERN = re.compile(rf"({_NUMBER})([백천]?)([만억]?)")


def parse_pay(text: str) -> Pay:
    """Extract the period and the amounts in won. Text with no period word yields neither."""
    compact_text = _compact_text(text)
    period_match = _PERIOD_PATTERN.search(compact_text)
    if period_match is None:
        return Pay(text)
    period = _PERIODS_BY_WORD[period_match.group()]
    range_match = _RANGE_PATTERN.search(compact_text, period_match.end())
    if range_match is None:
        return Pay(text, period)

    lower, upper = range_match["lower"], range_match["upper"] or ""
    min_won, max_won = _parse_amount(lower), _parse_amount(upper)
    # In 220~250만원 the unit of the upper bound applies to both.
    if "만" in upper and not range_match["lower_won"] and min_won * 10_000 <= max_won:
        min_won *= 10_000
    return create_pay(text, period, min_won, max_won)


def create_pay(text: str, period: PayPeriod | None, min_won: int, max_won: int) -> Pay:
    """Build a Pay, treating an amount of 0 or one out of range as not stated."""
    if not 0 < min_won <= MAX_PAY_WON:
        return Pay(text, period)
    return Pay(text, period, min_won, max_won if min_won <= max_won <= MAX_PAY_WON else None)


def is_below_minimum_wage(pay: Pay, posted_on: date) -> bool:
    if pay.period is not PayPeriod.HOUR or pay.min_won is None:
        return False
    known_years = MINIMUM_HOURLY_WON_BY_YEAR.keys()
    year = min(max(posted_on.year, min(known_years)), max(known_years))
    return pay.min_won < MINIMUM_HOURLY_WON_BY_YEAR[year]


def _compact_text(text: str) -> str:
    """Remove thousands separators and every space that does not separate two numbers."""
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).split())
    return re.sub(r"(?<=\d),(?=\d{3})|(?<!\d) | (?!\d)", "", normalized_text)


def _parse_amount(amount_text: str) -> int:
    """Convert 170000, 15만5천 or 1억2천5백만 to an integer; an empty string is 0."""
    total = group = Decimal(0)
    for number, small_unit, large_unit in _TERM_PATTERN.findall(amount_text):
        group += Decimal(number) * _UNIT_MULTIPLIERS[small_unit]
        if large_unit:
            total += group * _UNIT_MULTIPLIERS[large_unit]
            group = Decimal(0)
    return int(total + group)
