from sqlalchemy import select

from harupum.accounts.models import User
from harupum.core.extensions import db


def contains_user_id(response):
    data = response.data.replace(b"-", b"")
    return any(user_id.hex.encode() in data for user_id in db.session.scalars(select(User.id)))
