"""Test logins and sample content for an empty development database."""

from importlib import import_module
from importlib.util import find_spec

from sqlalchemy import select

from dev.seed.accounts import create_sample_members, create_test_logins
from harupum.accounts.models import User
from harupum.core.extensions import db

_PACKAGES = (
    "jobs",
    "sites",
    "community",
    "draws",
    "incentives",
    "notifications",
    "essentials",
    "moderation",
)


def seed_empty_database(*, has_sample_content: bool) -> None:
    if db.session.scalar(select(User.id).limit(1)) is not None:
        return
    test_logins = create_test_logins()
    if has_sample_content:
        members = create_sample_members(test_logins)
        for package in _PACKAGES:
            if find_spec(f"dev.seed.{package}"):
                getattr(import_module(f"dev.seed.{package}"), f"seed_{package}")(members)
    db.session.commit()
