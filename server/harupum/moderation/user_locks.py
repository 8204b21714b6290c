from uuid import UUID

from sqlalchemy import select

from harupum.accounts.models import User
from harupum.core.extensions import db


def lock_users(*user_ids: UUID) -> list[User]:
    """Lock and reload accounts of any status, so that no write follows their deletion.

    The rows are locked in id order, so that two members who act on each other cannot deadlock.
    """
    statement = select(User).where(User.id.in_(user_ids)).order_by(User.id)
    return list(
        db.session.scalars(
            statement.with_for_update(key_share=True).execution_options(populate_existing=True)
        )
    )
