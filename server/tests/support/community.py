"""Creates community content through the API, so that counters and aggregates are consistent."""

from io import BytesIO
from uuid import UUID

from harupum.accounts.models import Block
from harupum.community.models import HiddenReason, TargetType
from harupum.community.targets import hide_target, lock_target, restore_target
from harupum.core.extensions import db
from tests.support.images import encode_image

SITE_NAME = "예시물류 동탄1센터"
POST_BODY = {"board": "free", "title": "오늘 하루", "body": "오늘도 무사히 퇴근했습니다."}
REVIEW_BODY = POST_BODY | {
    "board": "review",
    "siteName": SITE_NAME,
    "industry": "logistics",
    "rating": 4,
}


def create_post(client, **fields):
    return _get_created_json(client.post("/posts", json=POST_BODY | fields))


def create_review(client, **fields):
    return create_post(client, **REVIEW_BODY | fields)


def create_comment(client, post, body="고생하셨어요"):
    return _get_created_json(client.post("/comments", json={"postId": post["id"], "body": body}))


def send_image(client, content=None, *, file_name="현장사진.jpg", headers=None):
    file = (BytesIO(encode_image() if content is None else content), file_name)
    return client.post("/images", data={"file": file}, headers=headers)


def upload_image(client, content=None):
    return _get_created_json(send_image(client, content))


def list_ids(client, path, **query):
    response = client.get(path, query_string=query)
    assert response.status_code == 200, response.json
    return [item["id"] for item in response.json["items"]]


def hide_content(content, reason=HiddenReason.ABUSE):
    hide_target(_lock_content(content), reason)
    db.session.commit()


def restore_content(content):
    restore_target(_lock_content(content))
    db.session.commit()


def block_member(blocker, blocked):
    db.session.add(Block(user_id=blocker.id, blocked_id=blocked.id))
    db.session.commit()


def _lock_content(content):
    target_type = TargetType.COMMENT if "postId" in content else TargetType.POST
    return lock_target(target_type, UUID(content["id"]))


def _get_created_json(response):
    assert response.status_code == 201, response.json
    return response.json
