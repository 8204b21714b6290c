from sqlalchemy import select

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import Block, User
from harupum.accounts.service import erase_account, suspend_member
from harupum.core.extensions import db
from tests.support.clock import parse_korea_time


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["accounts", *arguments])


def test_suspended_member_reads_but_cannot_write(suspended_client):
    response = suspended_client.patch("/me", json={"nickname": "새이름"})

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")
    assert suspended_client.get("/me").json["status"] == "suspended"


def test_timed_suspension_lapses(member, create_client, set_korea_time):
    suspend_member(member, parse_korea_time("2027-01-06 12:00"))
    set_korea_time("2027-01-06 12:00")

    account = create_client(member).patch("/me", json={"nickname": "새이름"}).json

    assert (account["status"], account["suspendedUntil"]) == ("active", None)


def test_member_cannot_set_their_own_role(member_client):
    response = member_client.patch("/me", json={"nickname": "새이름", "role": "moderator"})

    assert response.json["role"] == "member"


def test_erasing_an_account_revokes_its_session(member, member_client):
    erase_account(member)

    assert member_client.get("/me").json["code"] == "account_deleted"


def test_block_applies_to_the_blocker_only(member, other_member):
    db.session.add(Block(user_id=member.id, blocked_id=other_member.id))

    def list_visible_users(viewer_id):
        return set(db.session.scalars(select(User).where(is_not_blocked(viewer_id, User.id))))

    assert list_visible_users(member.id) == {member}
    assert list_visible_users(other_member.id) == list_visible_users(None) == {member, other_member}


def test_command_grants_the_moderator_role(app, member, member_client):
    run_command(app, "grant-moderator", member.nickname)

    assert member_client.get("/me").json["role"] == "moderator"


def test_command_revokes_the_moderator_role(app, moderator, moderator_client):
    run_command(app, "revoke-moderator", moderator.nickname)

    assert moderator_client.get("/me").json["role"] == "member"


def test_command_revokes_sessions(app, member, member_client):
    run_command(app, "revoke-sessions", member.nickname)

    assert member_client.get("/me").json["code"] == "session_revoked"


def test_command_names_an_unknown_nickname(app):
    result = run_command(app, "grant-moderator", "없는사람")

    assert result.exit_code == 1
    assert "없는사람" in result.output
