from datetime import UTC, datetime, timedelta

import jwt
import pytest

from harupum.accounts.recovery_codes import hash_recovery_code
from tests.support.factories import UserFactory

RECOVERY_CODE = "AB10-CDEF-GHJK-2345"


@pytest.fixture(autouse=True)
def member(app):
    return UserFactory(nickname="Worker1", recovery_code_hash=hash_recovery_code(RECOVERY_CODE))


def log_in(client, nickname="Worker1", recovery_code=RECOVERY_CODE):
    return client.post("/auth/login", json={"nickname": nickname, "recoveryCode": recovery_code})


@pytest.mark.parametrize(
    "typed_code",
    [
        "ab10cdefghjk2345",
        " AB10 CDEF GHJK 2345\n",
        "ＡＢ１０－CDEF–GHJK-2345",
        "ABlO-CDEF-GHJK-2345",
    ],
)
def test_code_is_accepted_as_people_type_it(visitor_client, typed_code):
    assert log_in(visitor_client, "worker1", typed_code).json["recoveryCode"] == RECOVERY_CODE


def test_wrong_code_and_unknown_nickname_get_the_same_refusal(visitor_client):
    wrong_code = log_in(visitor_client, recovery_code="0000-0000-0000-0000")
    unknown_nickname = log_in(visitor_client, nickname="Worker2")

    assert (wrong_code.status_code, wrong_code.json["code"]) == (401, "invalid_credentials")
    assert unknown_nickname.json == wrong_code.json


def test_login_revokes_older_sessions(visitor_client, member_client):
    log_in(visitor_client)

    response = member_client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "session_revoked")


def test_session_newer_than_a_restored_database_is_not_reported_as_revoked(member, create_client):
    member.session_version = 1
    client = create_client(member)
    member.session_version = 0

    assert client.get("/me").json["code"] == "unauthorized"


def test_session_does_not_expire(member_client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=1000))

    assert member_client.get("/me").status_code == 200


def test_credentials_hold_no_user_id(visitor_client, member):
    response = log_in(visitor_client)

    claims = jwt.decode(response.json["accessToken"], options={"verify_signature": False})
    assert str(member.id) not in response.text + str(claims)


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a b", "Basic abc", ","])
def test_malformed_authorization_is_unauthorized(visitor_client, header):
    response = visitor_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")
