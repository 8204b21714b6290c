from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from harupum.accounts.models import User
from harupum.core.errors import InvalidFieldError
from harupum.core.pagination import decode_cursor, encode_cursor, fetch_page
from tests.support.factories import UserFactory


@pytest.mark.parametrize("descending", [True, False])
def test_pages_return_each_row_once_when_timestamps_tie(app, descending):
    users = UserFactory.create_batch(4, created_at=datetime(2027, 1, 1, tzinfo=UTC))
    sort_columns = [User.created_at, User.id]

    first = fetch_page(select(User), sort_columns, None, 2, descending=descending)
    last = fetch_page(select(User), sort_columns, first.next_cursor, 2, descending=descending)

    assert [*first.items, *last.items] == sorted(
        users, key=lambda user: user.id, reverse=descending
    )
    assert last.next_cursor is None


@given(
    st.tuples(st.datetimes(timezones=st.just(UTC)), st.dates(), st.uuids(), st.integers(0, 10**9))
)
def test_cursor_round_trips(values):
    assert decode_cursor(encode_cursor(values), [type(value) for value in values]) == values


@pytest.mark.parametrize(
    ("cursor", "value_type"),
    [
        ("커서", UUID),
        ("bnVsbA", UUID),
        (encode_cursor([uuid4(), uuid4()]), UUID),
        (encode_cursor(["a\0"]), str),
        (encode_cursor([2**40]), int),
        (encode_cursor(["nan"]), float),
        (encode_cursor(["0001-01-01T00:00:00+09:00"]), datetime),
    ],
)
def test_invalid_cursor_is_refused(cursor, value_type):
    with pytest.raises(InvalidFieldError):
        decode_cursor(cursor, [value_type])
