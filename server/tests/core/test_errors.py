from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from harupum.core.extensions import db
from harupum.tickets import service as ticket_service


@pytest.mark.parametrize(
    ("method", "path", "status", "code"),
    [("GET", "/missing", 404, "not_found"), ("DELETE", "/health", 405, "method_not_allowed")],
)
def test_routing_error_has_the_error_shape(visitor_client, method, path, status, code):
    response = visitor_client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (status, code)
    assert set(response.json) == {"code", "message"}


@pytest.mark.parametrize(
    ("body", "status", "code"),
    [
        pytest.param(b"{", 400, "bad_request", id="truncated"),
        pytest.param(b"\xff\xfe", 400, "bad_request", id="not UTF-8"),
        pytest.param(b"[" * 200_000, 400, "bad_request", id="deeply nested"),
        pytest.param(b"1" * 200_000, 400, "bad_request", id="oversized number"),
        pytest.param(b" " * 300_000, 413, "payload_too_large", id="oversized body"),
        pytest.param(b"", 422, "validation_failed", id="empty"),
        pytest.param(b"null", 422, "validation_failed", id="null"),
        pytest.param(b"[]", 422, "validation_failed", id="array"),
    ],
)
def test_unusable_body_is_refused(visitor_client, body, status, code):
    response = visitor_client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (status, code)


def test_details_map_camel_case_field_names_to_messages(visitor_client):
    response = visitor_client.post("/auth/login", json={"nickname": "일꾼"})

    assert response.json["details"] == {"recoveryCode": ["Missing data for required field."]}


def test_errors_of_list_items_are_reported_under_the_list(moderator_client):
    response = moderator_client.post("/vouchers", json={"codes": [1, 2]})

    assert response.json["details"] == {"codes": ["Not a valid string."]}


@pytest.mark.parametrize(
    ("exception", "status", "code"),
    [
        (RuntimeError("internal text"), 500, "internal_error"),
        (OperationalError("", {}, OSError("internal text")), 503, "service_unavailable"),
    ],
)
def test_server_failure_reveals_no_internals(member_client, monkeypatch, exception, status, code):
    monkeypatch.setattr(ticket_service, "get_ticket_week", Mock(side_effect=exception))

    response = member_client.get("/tickets/week")

    assert (response.status_code, response.json["code"]) == (status, code)
    assert "internal text" not in response.text


def test_database_outage_during_the_commit_is_retryable(migrated_app, monkeypatch):
    monkeypatch.setattr(db.session, "commit", Mock(side_effect=OperationalError("", {}, OSError())))

    response = migrated_app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
