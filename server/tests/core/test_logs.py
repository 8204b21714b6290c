import logging

import pytest
from sqlalchemy.exc import IntegrityError

from harupum.core.logs import RedactingFormatter
from tests.support.factories import UserFactory


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Error handling request /jobs?lat=37.5&q=물류", "Error handling request /jobs?[redacted]"),
        ("Invalid request from ip=203.0.113.7: x", "Invalid request from ip=[redacted]: x"),
        ("peer 2001:db8::7 closed", "peer [redacted] closed"),
        ("peer 2001:db8:0:1:2:3:4:5 closed", "peer [redacted] closed"),
        ("Invalid HTTP Header: Bearer eyJhbGci.eyJzdWIi.c2-_ln", "Bearer [redacted]"),
        ("retry at 18:00:00 with %(id)s::UUID", "retry at 18:00:00 with %(id)s::UUID"),
    ],
)
def test_addresses_and_query_strings_are_redacted(message, expected):
    assert format_record(msg=message).endswith(expected)


def test_database_error_holds_no_row_value(member):
    nickname = member.nickname
    with pytest.raises(IntegrityError) as failure:
        UserFactory(nickname=nickname)

    text = format_record(msg="failed", exc_info=(failure.type, failure.value, failure.tb))

    assert "uq_users_nickname_key" in text
    assert nickname not in text
