from datetime import date

import pytest
import requests
import responses

from harupum.draws.lottery import DhlotteryClient, LotteryResult, LotteryUnavailableError

URL = "https://www.dhlottery.co.kr/lt645/selectPstLt645Info.do?srchLtEpsd=1257"
EXPECTED_RESULT = LotteryResult((3, 6, 15, 25, 35, 42), 21)


def build_row(**overrides):
    numbers = {
        f"tm{index + 1}WnNo": number for index, number in enumerate(EXPECTED_RESULT.winning_numbers)
    }
    return {"ltEpsd": 1257, "ltRflYmd": "20270102", "bnsWnNo": 21} | numbers | overrides


def build_body(*rows):
    return {"resultCode": None, "resultMessage": None, "data": {"list": rows}}


def fetch_with_response(**response):
    with responses.RequestsMock() as server:
        server.get(URL, **response)
        return DhlotteryClient().fetch_result(1257, date(2027, 1, 2))


def test_reads_the_numbers_of_the_round():
    assert fetch_with_response(json=build_body(build_row())) == EXPECTED_RESULT


def test_selects_the_round_among_neighbouring_rounds():
    next_round = build_row(ltEpsd=1258, ltRflYmd="20270109", bnsWnNo=1)

    assert fetch_with_response(json=build_body(next_round, build_row())) == EXPECTED_RESULT


@pytest.mark.parametrize(
    "overrides",
    [
        {"ltEpsd": 1256},
        {"ltRflYmd": "20261226"},
        {"bnsWnNo": 3},
        {"tm2WnNo": 3},
        {"tm1WnNo": 0},
        {"tm6WnNo": 46},
        {"tm1WnNo": None},
        {"tm1WnNo": True},
        {"tm1WnNo": 2.5},
    ],
    ids=str,
)
def test_refuses_an_unexpected_row(overrides):
    with pytest.raises(LotteryUnavailableError):
        fetch_with_response(json=build_body(build_row(**overrides)))


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        ({"json": build_body()}, "not published"),
        ({"body": "<html>서비스 접근 대기 중입니다.</html>"}, "not JSON"),
        ({"json": {"data": None}}, "malformed"),
        ({"json": {"returnValue": "fail"}}, "malformed"),
        ({"status": 503}, "HTTPError"),
        ({"body": requests.Timeout()}, "Timeout"),
    ],
)
def test_reports_why_a_response_has_no_result(response, expected_reason):
    with pytest.raises(LotteryUnavailableError, match=expected_reason):
        fetch_with_response(**response)
