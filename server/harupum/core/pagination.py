"""Keyset pagination with opaque cursors."""

import base64
import json
import math
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import Schema, fields, validate
from sqlalchemy import Select, tuple_

from harupum.core.errors import InvalidFieldError
from harupum.core.extensions import db
from harupum.core.schemas import CamelCaseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 800

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None


class PageQuerySchema(CamelCaseSchema):
    cursor = fields.String(
        load_default=None, allow_none=False, validate=validate.Length(max=MAX_CURSOR_LENGTH)
    )
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE)
    )


def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema: `PostPageSchema` for `PostSchema`."""
    return CamelCaseSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
        name=f"{item_schema.__name__.removesuffix('Schema')}PageSchema",
    )


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[Any],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = True,
) -> Page[Any]:
    """Run `statement` ordered by `sort_columns`, which must be selected and jointly unique.

    The items are entities for `select(Model)` and rows for a select of several columns.
    """
    if cursor:
        values = decode_cursor(cursor, [column.type.python_type for column in sort_columns])
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < values if descending else sort_key > values)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    result = db.session.execute(statement.order_by(*ordering).limit(limit + 1))
    rows: Sequence[Any] = result.scalars().all() if len(result.keys()) == 1 else result.all()
    return build_page(
        rows, limit, lambda row: [getattr(row, column.key) for column in sort_columns]
    )


def build_page(
    rows: Sequence[Item], limit: int, get_sort_key: Callable[[Item], Sequence[object]]
) -> Page[Item]:
    """Build a page from `rows`, the result of a query for `limit + 1` rows."""
    items = rows[:limit]
    return Page(items, encode_cursor(get_sort_key(items[-1])) if len(rows) > limit else None)


def encode_cursor(values: Sequence[object]) -> str:
    payload = json.dumps([str(value) for value in values], ensure_ascii=False)
    return base64.urlsafe_b64encode(payload.encode()).decode().rstrip("=")


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    """Return the values of `cursor` as `value_types`, or refuse the request with 422."""
    try:
        texts = json.loads(base64.urlsafe_b64decode(cursor + "=="))
        return tuple(
            _PARSERS_BY_TYPE[value_type](_parse_text(text))
            for value_type, text in zip(value_types, texts, strict=True)
        )
    except (ValueError, TypeError, OverflowError):
        raise InvalidFieldError("cursor", "Not a cursor of this list.") from None


def _parse_text(value: object) -> str:
    if not isinstance(value, str) or b"\0" in value.encode():
        raise ValueError("A cursor value must be a string without NUL.")
    return value


def _parse_integer(text: str) -> int:
    value = int(text)
    if value.bit_length() > 31:
        raise ValueError("A cursor integer must fit PostgreSQL's INTEGER.")
    return value


def _parse_float(text: str) -> float:
    value = float(text)
    if not math.isfinite(value):
        raise ValueError("A cursor float must be finite.")
    return value


_PARSERS_BY_TYPE: Mapping[type, Callable[[str], object]] = {
    str: str,
    int: _parse_integer,
    float: _parse_float,
    UUID: UUID,
    date: date.fromisoformat,
    datetime: lambda text: datetime.fromisoformat(text).astimezone(UTC),
}
