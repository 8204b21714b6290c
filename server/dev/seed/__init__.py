"""Test logins and sample content for an empty development database."""

from sqlalchemy import select

from dev.seed.accounts import create_sample_members, create_test_logins
from dev.seed.announcements import seed_announcements
from dev.seed.community import seed_community
from dev.seed.draws import seed_draws
from dev.seed.essentials import seed_essentials
from dev.seed.incentives import seed_incentives
from dev.seed.jobs import seed_jobs
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from harupum.accounts.models import User
from harupum.core.extensions import db


def seed_empty_database(*, has_sample_content: bool) -> None:
    if db.session.scalar(select(User.id).limit(1)) is not None:
        return
    test_logins = create_test_logins()
    if has_sample_content:
        members = create_sample_members(test_logins)
        seed_jobs(members)
        seed_community(members)
        seed_draws(members)
        seed_incentives(members)
        seed_notifications(members)
        seed_essentials(members)
        seed_announcements()
        seed_moderation(members)
    db.session.commit()
