import flask_migrate
from sqlalchemy import select

from harupum.accounts.models import Block, UserStatus
from harupum.core.extensions import db
from tests.support.factories import UserFactory


def test_existing_blocks_get_nickname_unless_account_is_deleted(member):
    for blocked in (
        UserFactory(nickname="차단된사람"),
        UserFactory(status=UserStatus.DELETED, nickname=None, nickname_key=None),
    ):
        db.session.add(Block(user_id=member.id, blocked_id=blocked.id))
    db.session.commit()
    flask_migrate.downgrade(revision="announcements")

    flask_migrate.upgrade()
    db.engine.dispose()

    assert db.session.scalars(select(Block.blocked_nickname)).all() == ["차단된사람"]
