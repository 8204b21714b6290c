"""`Idempotency-Key` support: a repeated create returns the first response."""

import re
from datetime import timedelta
from functools import wraps
from typing import Any
from uuid import UUID

from flask import Response, g, make_response, request
from sqlalchemy import ARRAY, ForeignKey, Text, any_, delete, literal, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.api import View, document_view
from harupum.core.errors import ApiError, InvalidFieldError, NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.models import Base, CreatedAt

HEADER_NAME = "Idempotency-Key"
KEY_PATTERN = re.compile(r"^[!-~]{1,128}$")
# A phone can hold an unacknowledged write for a whole off-season.
RETENTION_PERIOD = timedelta(days=365)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    path: Mapped[str]
    response_status: Mapped[int | None]
    response_body: Mapped[str | None]
    resource_id: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


def get_idempotency_key() -> str | None:
    key = request.headers.get(HEADER_NAME)
    if key is not None and not KEY_PATTERN.fullmatch(key):
        raise InvalidFieldError(HEADER_NAME, "Must be 1 to 128 visible ASCII characters.")
    return key


def document_idempotency_key(view: View) -> View:
    schema = {"type": "string", "pattern": KEY_PATTERN.pattern}
    return document_view(view, parameters=[{"name": HEADER_NAME, "in": "header", "schema": schema}])


def idempotent(view: View) -> View:
    """Run `view` once per member and key. Place it directly below the access decorator.

    The record is written in the request's transaction. A simultaneous repeat therefore waits on
    the primary key until the first request ends, and a refused request leaves its key unused.
    """

    @wraps(view)
    def run_once(*args: Any, **kwargs: Any) -> Any:
        key = get_idempotency_key()
        if key is None:
            return view(*args, **kwargs)
        member_id = g.member.id
        record = db.session.scalar(
            insert(IdempotencyRecord)
            .values(member_id=member_id, key=key, path=request.path)
            .on_conflict_do_nothing()
            .returning(IdempotencyRecord)
        )
        if record is None:
            return _replay_response(db.session.get_one(IdempotencyRecord, (member_id, key)))
        response = make_response(view(*args, **kwargs))
        record.response_status = response.status_code
        record.response_body = response.get_data(as_text=True)
        record.resource_id = (response.get_json(silent=True) or {}).get("id")
        return response

    return document_idempotency_key(run_once)


def erase_stored_response(*resource_ids: UUID) -> None:
    """Erase the copies of edited or deleted resources. Their keys still prevent a second create."""
    db.session.execute(
        update(IdempotencyRecord)
        .where(
            IdempotencyRecord.resource_id
            == any_(literal(list(map(str, resource_ids)), ARRAY(Text)))
        )
        .values(response_body=None)
    )


def delete_member_idempotency_records(member_id: UUID) -> None:
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.member_id == member_id))


def delete_expired_idempotency_records() -> None:
    cutoff = get_utc_now() - RETENTION_PERIOD
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))


def _replay_response(record: IdempotencyRecord) -> Response:
    if record.path != request.path:
        message = f"This {HEADER_NAME} was already used for {record.path}."
        raise ApiError(409, "idempotency_key_reused", message)
    if record.response_body is None:
        raise NotFoundError(f"The resource of this {HEADER_NAME} has been edited or deleted.")
    return Response(record.response_body, record.response_status, mimetype="application/json")
