"""The blueprint class, request parsing and the OpenAPI document."""

from collections.abc import Callable
from typing import Any, NoReturn

from flask import Flask, Request
from flask_smorest import Api, Blueprint
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from harupum.core.errors import ApiError, InvalidFieldError
from harupum.core.schemas import CONTACT_DETAILS_MESSAGE, ErrorResponseSchema, to_camel_case

View = Callable[..., Any]

MAX_LIST_LENGTH = 1000


class RequestParser(FlaskParser):
    """Reports every parsing and validation failure as an `ApiError`."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        _refuse_truncated_body(req)
        try:
            body = super().load_json(req, schema)
        except (RecursionError, ValueError):
            message = "The JSON body is nested too deeply or holds an oversized number."
            raise ApiError(400, "bad_request", message) from None
        _refuse_long_lists(body, schema)
        return body

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        messages_by_location: dict[str, Any] = error.messages_dict
        details = {
            field_name: _flatten_messages(messages)
            for messages_by_field in messages_by_location.values()
            for field_name, messages in messages_by_field.items()
        }
        has_contact_details = CONTACT_DETAILS_MESSAGE in _flatten_messages(details)
        code = "contact_details_detected" if has_contact_details else "validation_failed"
        raise ApiError(422, code, f"Invalid fields: {', '.join(details)}.", details)


class ApiBlueprint(Blueprint):
    """A blueprint whose operation ids are the camelCase names of its view functions."""

    ARGUMENTS_PARSER = RequestParser()

    def route(self, rule: str, **options: Any) -> Callable[[Any], Any]:
        register_view = super().route(rule, **options)  # type: ignore[no-untyped-call]
        return lambda view: register_view(self.doc(operationId=to_camel_case(view.__name__))(view))


class HarupumApi(Api):
    ERROR_SCHEMA = ErrorResponseSchema  # type: ignore[assignment]


def create_api(app: Flask) -> Api:
    bearer_scheme = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    return HarupumApi(
        app,
        spec_kwargs={
            "title": "Harupum API",
            "version": "1.0.0",
            "openapi_version": "3.0.3",
            "components": {"securitySchemes": {"sessionToken": bearer_scheme}},
        },
    )


def document_view(view: View, **operation_fields: Any) -> View:
    """Merge `operation_fields` into the OpenAPI operation of `view`."""
    documented_view: View = Blueprint.doc(**operation_fields)(view)
    return documented_view


def _refuse_truncated_body(request: Request) -> None:
    """Werkzeug silently stops reading a chunked body at `max_content_length`."""
    if request.content_length is None and len(request.get_data()) == request.max_content_length:
        raise RequestEntityTooLarge


def _refuse_long_lists(body: object, schema: Schema) -> None:
    """marshmallow validates every item of a list before it checks the list's length."""
    if not isinstance(body, dict):
        return
    for field_name in map(to_camel_case, schema.load_fields):
        value = body.get(field_name)
        if isinstance(value, list) and len(value) > MAX_LIST_LENGTH:
            raise InvalidFieldError(field_name, f"Must not exceed {MAX_LIST_LENGTH} items.")


def _flatten_messages(messages: Any) -> list[str]:
    if isinstance(messages, str):
        return [messages]
    children = messages.values() if isinstance(messages, dict) else messages
    return list(dict.fromkeys(text for child in children for text in _flatten_messages(child)))
