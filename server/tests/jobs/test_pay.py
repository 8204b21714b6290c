from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from harupum.jobs.pay import MAX_PAY_WON, Pay, is_below_minimum_wage, parse_pay


@pytest.mark.parametrize(
    ("text", "period", "min_won", "max_won"),
    [
        ("시급 10700원", "hour", 10_700, None),
        ("시급 10700원 ~ 12500원", "hour", 10_700, 12_500),
        ("시급11,000원 이상 ~ 11,500원 이하,", "hour", 11_000, 11_500),
        ("시급 1만 700원", "hour", 10_700, None),
        ("시급 11000~1만3000원", "hour", 11_000, 13_000),
        ("일급 / 130000원 - 면접 후 협의가능 ", "day", 130_000, None),
        ("일당 15만5천원", "day", 155_000, None),
        ("일당 16.5만", "day", 165_000, None),
        ("일당 15~18만원", "day", 150_000, 180_000),
        ("일급 \uff11\uff14\uff10\uff0c\uff10\uff10\uff10원", "day", 140_000, None),
        ("일급 150000 8시간", "day", 150_000, None),
        ("주급 70만원", "week", 700_000, None),
        ("월급 240만원 ~ 270만원", "month", 2_400_000, 2_700_000),
        ("월급 209시간 기준 2,236,300원", "month", 2_236_300, None),
        ("연봉38,000,000원 이상, 면접 후 재조정 가능", "year", 38_000_000, None),
        ("연봉 3,000~3,400만원", "year", 30_000_000, 34_000_000),
        ("연봉 3천5백만원", "year", 35_000_000, None),
        ("연봉 1억 200만원", "year", 102_000_000, None),
        ("연봉 3~4천만원", "year", 30_000_000, 40_000_000),
        ("연봉 2800~3천만원", "year", 28_000_000, 30_000_000),
        ("월급 220&#126;250만원", "month", 2_200_000, 2_500_000),
        ("시급 10.700원", "hour", 10_700, None),
        ("일당 2교대 15만원", "day", 150_000, None),
        ("일급 09:00~18:00 12만원", "day", 120_000, None),
        ("일급 15만원 - 3.3% 공제", "day", 150_000, None),
        ("회사내규에 따름", None, None, None),
        ("", None, None, None),
    ],
)
def test_parses_period_and_amounts_and_keeps_the_text(text, period, min_won, max_won):
    assert parse_pay(text) == Pay(text, period, min_won, max_won)


@pytest.mark.parametrize(
    "text",
    [
        "일급 협의",
        "시급 0원",
        "월급 2500000만원",
        "월급 250",
        "시급 2027년 최저임금",
        "월급 협의 (식대 10만원)",
        "시급 협의, 월 220만원",
        "일당 최대 20만원",
        "일급 15만원 이하",
    ],
)
def test_number_that_may_not_be_the_pay_is_no_amount(text):
    assert parse_pay(text).min_won is None


@given(st.text(alphabet="0123456789,. ~-백천만억원이상", max_size=60))
def test_amounts_are_ordered_and_in_range_for_any_text(amount_text):
    pay = parse_pay(f"일급 {amount_text}")

    amounts = [amount for amount in (pay.min_won, pay.max_won) if amount is not None]
    assert [1, *amounts, MAX_PAY_WON] == sorted([1, *amounts, MAX_PAY_WON])


@pytest.mark.parametrize(
    ("text", "posted_on", "expected"),
    [
        ("시급 10320원", date(2026, 12, 31), False),
        ("시급 10320원", date(2027, 1, 1), True),
        ("시급 10699원 ~ 12000원", date(2027, 1, 1), True),
        ("시급 10700원", date(2027, 1, 1), False),
        ("시급 10699원", date(2040, 1, 1), True),
        ("시급 협의", date(2027, 1, 1), False),
        ("일급 9000원", date(2027, 1, 1), False),
    ],
)
def test_compares_hourly_pay_with_the_minimum_wage_of_the_posting_date(text, posted_on, expected):
    assert is_below_minimum_wage(parse_pay(text), posted_on) is expected
