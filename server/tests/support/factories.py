import factory

from harupum.accounts.models import User
from harupum.accounts.nicknames import to_nickname_key
from harupum.core.extensions import db


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    """The base of every factory. It commits, so that requests and tasks see the row."""

    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    nickname = factory.Sequence(lambda index: f"일꾼{index}")
    nickname_key = factory.LazyAttribute(lambda user: to_nickname_key(user.nickname))
    birth_year = 1990
