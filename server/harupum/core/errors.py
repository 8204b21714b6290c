"""The one error shape, `{code, message, details?}`, for every status."""

import logging
from collections.abc import Mapping
from typing import Any

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

_CODES_BY_STATUS = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    500: "internal_error",
}


class ApiError(Exception):
    """A refusal. The app translates `code`; `details` maps camelCase field names to messages."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        details: Mapping[str, list[str]] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details
        self.headers = headers or {}

    def to_response(self) -> Response:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.details:
            body["details"] = self.details
        response = jsonify(body)
        response.status_code = self.status
        response.headers.update(self.headers)
        return response


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class InvalidFieldError(ApiError):
    """A validation failure that a schema cannot detect. `field_name` is camelCase."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(
            422, "validation_failed", f"Invalid fields: {field_name}.", {field_name: [message]}
        )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.to_response)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _handle_http_exception(error: HTTPException) -> Response:
    # The commit runs after the view, where Flask wraps every exception in InternalServerError.
    cause = getattr(error, "original_exception", None)
    if isinstance(cause, OperationalError):
        return _handle_database_outage(cause)
    status = error.code or 500
    code = _CODES_BY_STATUS.get(status, "bad_request")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return ApiError(status, code, error.description or error.name, headers=headers).to_response()


def _handle_database_outage(error: Exception) -> Response:
    logger.error("A database operation failed: %s", error)
    return ApiError(503, "service_unavailable", "The database is unavailable.").to_response()
