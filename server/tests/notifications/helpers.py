from uuid import uuid4

import factory

from harupum.core.extensions import db
from harupum.notifications.models import AlertPref
from harupum.notifications.service import notify_reply
from tests.support.factories import ModelFactory, UserFactory


class AlertPrefFactory(ModelFactory):
    class Meta:
        model = AlertPref

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    incentives = True
    min_amount_won = None
    regions = factory.LazyFunction(list)
    draw_results = True
    replies = True


def send_reply(post_author, commenter, post_id=None, comment_id=None):
    notify_reply(
        post_author_id=post_author.id,
        commenter_id=commenter.id,
        post_id=post_id or uuid4(),
        comment_id=comment_id or uuid4(),
    )
    db.session.commit()


def register_push_token(client):
    assert client.put("/push-token", json={"token": str(uuid4())}).status_code == 204


def get_inbox(client):
    return client.get("/notifications").json["items"]


def get_pending(client):
    return client.get("/notifications/pending").json["items"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]
