import re
from datetime import UTC, datetime, timedelta

import pytest

from harupum.accounts.models import User
from harupum.accounts.service import find_member_by_nickname
from tests.support.concurrency import run_simultaneously
from tests.support.queries import count_rows

IDEMPOTENCY_KEY = "6f1d0c1e-8a55-4c56-9d0b-3f3a1f5c2b7e"


def register(client, idempotency_key=None, **overrides):
    body = {"nickname": "Worker1", "birthYear": 1990, "termsAccepted": True} | overrides
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post("/auth/register", json=body, headers=headers)


def get_me(client, credentials):
    return client.get("/me", headers={"Authorization": f"Bearer {credentials['accessToken']}"})


def test_registration_returns_a_working_session(visitor_client):
    response = register(visitor_client)

    assert response.status_code == 201
    assert get_me(visitor_client, response.json).json == response.json["user"]


def test_recovery_code_has_four_groups_of_four_characters(visitor_client):
    recovery_code = register(visitor_client).json["recoveryCode"]

    assert re.fullmatch(r"[0-9A-Z]{4}(-[0-9A-Z]{4}){3}", recovery_code)


def test_secrets_are_stored_only_as_hashes(visitor_client):
    recovery_code = register(visitor_client, IDEMPOTENCY_KEY).json["recoveryCode"]

    stored_values = str(vars(find_member_by_nickname("Worker1")))
    assert recovery_code not in stored_values
    assert IDEMPOTENCY_KEY not in stored_values


@pytest.mark.parametrize(
    ("birth_year", "has_birthday_passed", "expected_code"),
    [
        (2014, True, "underage"),
        (2013, False, "underage"),
        (2013, True, None),
        (2012, False, None),
        (10**30, True, "underage"),
        (1899, True, "validation_failed"),
    ],
)
def test_age_gate_uses_the_korea_year(
    visitor_client, time_machine, birth_year, has_birthday_passed, expected_code
):
    time_machine.move_to(datetime(2026, 12, 31, 15, 1, tzinfo=UTC))

    response = register(visitor_client, birthYear=birth_year, hasBirthdayPassed=has_birthday_passed)

    assert response.json.get("code") == expected_code


def test_terms_must_be_accepted(visitor_client):
    response = register(visitor_client, termsAccepted=False)

    assert response.status_code == 422
    assert list(response.json["details"]) == ["termsAccepted"]


@pytest.mark.parametrize("nickname", ["Worker1", "worker1", "Ｗｏｒｋｅｒ１", " Worker1 "])
def test_equivalent_nickname_is_in_use(visitor_client, nickname):
    register(visitor_client)

    response = register(visitor_client, nickname=nickname)

    assert (response.status_code, response.json["code"]) == (409, "nickname_in_use")


def test_one_of_two_simultaneous_registrations_succeeds(visitor_client):
    responses = run_simultaneously(
        [
            lambda: register(visitor_client, nickname="Worker1"),
            lambda: register(visitor_client, nickname="worker1"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert count_rows(User) == 1


def test_repeat_with_the_same_key_replaces_the_credentials(visitor_client):
    first = register(visitor_client, IDEMPOTENCY_KEY).json

    second = register(visitor_client, IDEMPOTENCY_KEY).json

    assert second["user"] == first["user"]
    assert second["recoveryCode"] != first["recoveryCode"]
    assert get_me(visitor_client, first).status_code == 401
    assert get_me(visitor_client, second).status_code == 200


def test_repeat_with_another_key_is_refused(visitor_client):
    register(visitor_client, IDEMPOTENCY_KEY)

    assert register(visitor_client, "another-key").status_code == 409


@pytest.mark.parametrize(("key", "expected"), [(IDEMPOTENCY_KEY, True), ("another-key", False)])
def test_nickname_stays_available_only_to_its_registration_key(visitor_client, key, expected):
    register(visitor_client, IDEMPOTENCY_KEY)

    response = visitor_client.get(
        "/auth/nickname-availability?nickname=Worker1", headers={"Idempotency-Key": key}
    )

    assert response.json == {"isAvailable": expected}


def test_repeat_after_an_hour_is_refused(visitor_client, time_machine):
    register(visitor_client, IDEMPOTENCY_KEY)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=61))

    assert register(visitor_client, IDEMPOTENCY_KEY).status_code == 409


@pytest.mark.usefixtures("rate_limits")
def test_an_address_registers_thirty_accounts_an_hour(visitor_client):
    responses = [register(visitor_client, nickname=f"일꾼{index}") for index in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]
