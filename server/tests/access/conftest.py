import pytest

from tests.announcements.helpers import send_announcement
from tests.draws.builders import WEEK, create_settled_draw
from tests.essentials.helpers import create_item
from tests.incentives.helpers import IncentiveNoticeFactory
from tests.jobs.listings import build_listing, sync_rows
from tests.moderation.helpers import send_block, send_suspension
from tests.notifications.helpers import send_reply
from tests.support.community import (
    create_comment,
    create_post,
    create_review,
    list_ids,
    upload_image,
)
from tests.support.factories import UserFactory


class PathParameters(dict):
    """Maps a path parameter to the id of a real resource, which `create_<name>` adds on demand."""

    def __init__(self, create_client, member, moderator):
        self.create_client = create_client
        self.member = member
        self.member_client = create_client(member)
        self.moderator_client = create_client(moderator)

    def __missing__(self, name):
        self[name] = getattr(self, f"create_{name}")()
        return self[name]

    def create_post_id(self):
        return create_post(self.member_client)["id"]

    def create_comment_id(self):
        return create_comment(self.member_client, {"id": self["post_id"]})["id"]

    def create_file_name(self):
        image = upload_image(self.member_client)
        create_post(self.member_client, imageIds=[image["id"]])
        return image["url"].rpartition("/")[2]

    def create_site_id(self):
        return create_review(self.member_client)["siteId"]

    def create_job_id(self):
        sync_rows(build_listing())
        return list_ids(self.member_client, "/jobs")[0]

    def create_week_id(self):
        create_settled_draw([self.member])
        return WEEK.id

    def create_prize_id(self):
        week_id = self["week_id"]
        prizes = self.member_client.get("/prizes").json["items"]
        return next(prize["id"] for prize in prizes if prize["weekId"] == week_id)

    def create_notification_id(self):
        send_reply(self.member, UserFactory())
        return list_ids(self.member_client, "/notifications")[0]

    def create_notice_id(self):
        return IncentiveNoticeFactory().id

    def create_item_id(self):
        return create_item(self.moderator_client)["id"]

    def create_image_name(self):
        return create_item(self.moderator_client)["imageUrl"].rpartition("/")[2]

    def create_announcement_id(self):
        return send_announcement(self.moderator_client).json["id"]

    def create_block_id(self):
        post = create_post(self.create_client(UserFactory()))
        return send_block(self.member_client, post).json["id"]

    def create_suspension_id(self):
        post = create_post(self.create_client(UserFactory()))
        return send_suspension(self.moderator_client, post).json["id"]


@pytest.fixture
def path_parameters(create_client, member, moderator):
    return PathParameters(create_client, member, moderator)
