"""Parses a source's pay text and checks it against the minimum wage."""

import html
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
# Except for an hour, a smaller amount has lost its unit, as in 월급 250.
MIN_NON_HOURLY_PAY_WON = 10_000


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
# What may separate a period word from its amount, as in 월급 (209시간 기준) 2,156,880원. After any
# other word, the amount may be something else: 월급 협의 (식대 10만원).
_QUALIFIER = r"(?:\W|제|세전|최소|최저|기본|기준|\d\d?:\d\d|[일주월]?\d{1,3}(?:시간|일|교대))"
# Excludes a number that has another unit, such as 2027년 or 3.3%.
_AMOUNT_END = r"(?=원|이상|이하|부터|까지|[^\w%:]|$)"
_RANGE_PATTERN = re.compile(
    rf"{_QUALIFIER}*+(?P<lower>{_AMOUNT}){_AMOUNT_END}(?P<lower_won>원)?+(?!이하|까지)"
    rf"(?:(?:이상)?[~\-](?P<upper>{_AMOUNT}){_AMOUNT_END})?"
)
_PERIOD_PATTERN = re.compile("|".join(_PERIODS_BY_WORD))
_TERM_PATTERN = re.compile(rf"({_NUMBER})([백천]?)([만억]?)")


def parse_pay(text: str) -> Pay:
    """Extract the period and the amounts in won that directly follow the period word."""
    compact_text = _compact_text(text)
    period_match = _PERIOD_PATTERN.search(compact_text)
    if period_match is None:
        return Pay(text)
    period = _PERIODS_BY_WORD[period_match.group()]
    range_match = _RANGE_PATTERN.match(compact_text, period_match.end())
    if range_match is None:
        return Pay(text, period)

    upper_text = range_match["upper"] or ""
    min_won = _parse_amount(range_match["lower"])
    if upper_text and not range_match["lower_won"]:
        min_won = _apply_upper_bound_unit(min_won, upper_text)
    return create_pay(text, period, min_won, _parse_amount(upper_text))


def create_pay(text: str, period: PayPeriod, min_won: int, max_won: int) -> Pay:
    """Build a Pay, treating an amount that is out of range as not stated."""
    lowest_won = 1 if period is PayPeriod.HOUR else MIN_NON_HOURLY_PAY_WON
    if not lowest_won <= min_won <= MAX_PAY_WON:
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
    normalized_text = " ".join(unicodedata.normalize("NFKC", html.unescape(text)).split())
    thousands_separator = r"(?<=\d)[,.](?=\d{3}(?!\d))"
    return re.sub(rf"{thousands_separator}|(?<!\d) | (?!\d)", "", normalized_text)


def _apply_upper_bound_unit(lower_bound: int, upper_text: str) -> int:
    """Scale a lower bound that omits its unit, as in 220~250만 and 3~4천만."""
    _, small_unit, large_unit = _TERM_PATTERN.findall(upper_text)[0]
    large_unit_won = lower_bound * _UNIT_MULTIPLIERS[large_unit]
    candidates = [large_unit_won, large_unit_won * _UNIT_MULTIPLIERS[small_unit]]
    max_won = _parse_amount(upper_text)
    return max((won for won in candidates if won <= max_won), default=lower_bound)


def _parse_amount(amount_text: str) -> int:
    """Convert 170000, 15만5천 or 1억2천5백만 to an integer; an empty string is 0."""
    total = group = Decimal(0)
    for number, small_unit, large_unit in _TERM_PATTERN.findall(amount_text):
        group += Decimal(number) * _UNIT_MULTIPLIERS[small_unit]
        if large_unit:
            total += group * _UNIT_MULTIPLIERS[large_unit]
            group = Decimal(0)
    return int(total + group)
