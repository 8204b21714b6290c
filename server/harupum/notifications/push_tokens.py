from uuid import UUID

from sqlalchemy import delete

from harupum.accounts.service import lock_member
from harupum.core.extensions import db
from harupum.notifications.models import PushToken


def replace_push_token(member_id: UUID, token: str) -> None:
    lock_member(member_id)
    db.session.merge(PushToken(user_id=member_id, token=token))


def delete_push_token(member_id: UUID) -> None:
    db.session.execute(delete(PushToken).where(PushToken.user_id == member_id))
