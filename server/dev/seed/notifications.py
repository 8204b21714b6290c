from sqlalchemy import update

from dev.seed.accounts import SeedMembers
from harupum.core.extensions import db
from harupum.notifications.models import NotificationRecipient


def seed_notifications(_members: SeedMembers) -> None:
    """Mark the earlier seeds' notifications as delivered, so that a sign-in displays none."""
    db.session.execute(update(NotificationRecipient).values(is_delivered=True))
