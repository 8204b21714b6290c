"""The `flask accounts` commands."""

import click
from flask.cli import AppGroup

from harupum.accounts.models import User, UserRole
from harupum.accounts.service import find_member_by_nickname
from harupum.accounts.sessions import revoke_sessions
from harupum.core.extensions import db

commands = AppGroup("accounts", help="Manage roles and sessions.")


@commands.command("grant-moderator")
@click.argument("nickname")
def grant_moderator(nickname: str) -> None:
    """Give the member NICKNAME the moderator role."""
    _get_member(nickname).role = UserRole.MODERATOR
    db.session.commit()
    click.echo(f"{nickname} is now a moderator.")


@commands.command("revoke-moderator")
@click.argument("nickname")
def revoke_moderator(nickname: str) -> None:
    """Remove the moderator role from the member NICKNAME."""
    _get_member(nickname).role = UserRole.MEMBER
    db.session.commit()
    click.echo(f"{nickname} is no longer a moderator.")


@commands.command("revoke-sessions")
@click.argument("nickname")
def revoke_member_sessions(nickname: str) -> None:
    """Invalidate every session token of the member NICKNAME."""
    revoke_sessions(_get_member(nickname))
    db.session.commit()
    click.echo(f"{nickname} must sign in again.")


def _get_member(nickname: str) -> User:
    member = find_member_by_nickname(nickname)
    if member is None:
        raise click.ClickException(f"No member has the nickname {nickname!r}.")
    return member
