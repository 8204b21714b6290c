from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from harupum.community.post_images import delete_expired_unattached_images
from tests.essentials.helpers import ITEM_BODY, create_item, send_item
from tests.moderation.helpers import list_items
from tests.support.community import create_post, upload_image
from tests.support.concurrency import run_simultaneously


def list_names(client, category="shoes"):
    return [item["name"] for item in list_items(client, "/essentials", category=category)]


def update_item(client, item, **fields):
    return client.put(f"/essentials/{item['id']}", json=ITEM_BODY | fields)


def list_file_names(settings):
    return {path.name for path in settings.upload_directory.rglob("*.jpg")}


def test_lists_one_category_in_order_of_creation(member_client, moderator_client):
    create_item(moderator_client, name="첫째")
    create_item(moderator_client, name="목장갑", category="gloves")
    create_item(moderator_client, name="둘째")

    assert list_names(member_client) == ["첫째", "둘째"]


def test_lists_all_categories_without_filter(member_client, moderator_client):
    create_item(moderator_client)
    create_item(moderator_client, category="gloves")

    assert len(list_items(member_client, "/essentials")) == 2


def test_image_survives_purge_of_unattached_uploads(moderator_client, visitor_client, time_machine):
    item = create_item(moderator_client)
    time_machine.move_to(timedelta(days=2))

    delete_expired_unattached_images()

    response = visitor_client.get(item["imageUrl"])
    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


@pytest.mark.parametrize(
    "url",
    [
        "http://example.com",
        "javascript:alert(1)",
        "example.com",
        "https://",
        "https://[a]",
        "https://[1:2]",
        "https://shop\uff0fitem.example.com",
        "https://shop.example.com@example.org",
    ],
)
def test_refuses_invalid_link(moderator_client, url):
    response = send_item(moderator_client, affiliateUrl=url)

    assert (response.status_code, list(response.json["details"])) == (422, ["affiliateUrl"])


def test_normalizes_pasted_link_and_keeps_its_query(moderator_client):
    item = create_item(moderator_client, affiliateUrl=" Https://example.com/A?tag=Ab%201&x=\n")

    assert item["affiliateUrl"] == "https://example.com/A?tag=Ab%201&x="


def test_refuses_phone_number_in_name(moderator_client):
    response = send_item(moderator_client, name="안전화 010-1234-5678")

    assert response.json["code"] == "contact_details_detected"


def test_requires_image(moderator_client):
    assert list(moderator_client.post("/essentials", json=ITEM_BODY).json["details"]) == ["imageId"]


def test_refuses_upload_of_another_member(member_client, moderator_client):
    response = send_item(moderator_client, imageId=upload_image(member_client)["id"])

    assert response.json["code"] == "image_not_found"


def test_refuses_photo_of_a_post(moderator_client):
    image = upload_image(moderator_client)
    create_post(moderator_client, imageIds=[image["id"]])

    assert send_item(moderator_client, imageId=image["id"]).json["code"] == "image_not_found"


def test_update_without_image_id_keeps_image(moderator_client):
    item = create_item(moderator_client)

    assert update_item(moderator_client, item, name="새 이름").json == item | {"name": "새 이름"}


def test_update_with_image_id_deletes_old_file(moderator_client, settings):
    item = create_item(moderator_client)

    updated = update_item(moderator_client, item, imageId=upload_image(moderator_client)["id"]).json

    assert updated["imageUrl"] != item["imageUrl"]
    assert list_file_names(settings) == {updated["imageUrl"].rpartition("/")[2]}


def test_category_change_appends_to_new_category(moderator_client):
    item = create_item(moderator_client, category="other")
    create_item(moderator_client, name="첫째")

    update_item(moderator_client, item, name="둘째", category="shoes")

    assert list_names(moderator_client) == ["첫째", "둘째"]


def test_update_refuses_unknown_item(moderator_client):
    assert update_item(moderator_client, {"id": uuid4()}).status_code == 404


@pytest.mark.parametrize(
    ("index", "expected_names"),
    [(0, ["둘째", "첫째", "셋째"]), (2, ["첫째", "셋째", "둘째"]), (9, ["첫째", "셋째", "둘째"])],
)
def test_moves_item_to_index(moderator_client, index, expected_names):
    items = [create_item(moderator_client, name=name) for name in ("첫째", "둘째", "셋째")]

    moderator_client.put(f"/essentials/{items[1]['id']}/position", json={"index": index})

    assert list_names(moderator_client) == expected_names


def test_simultaneous_creates_get_distinct_sort_orders(create_client, moderator):
    items = run_simultaneously(partial(create_item, create_client(moderator)) for _ in range(4))

    assert sorted(item["sortOrder"] for item in items) == [0, 1, 2, 3]


def test_delete_removes_item_and_files_and_is_idempotent(moderator_client, settings):
    item = create_item(moderator_client)

    for _ in range(2):
        assert moderator_client.delete(f"/essentials/{item['id']}").status_code == 204

    assert list_names(moderator_client) == []
    assert list_file_names(settings) == set()


def test_audits_every_change(moderator_client):
    item = create_item(moderator_client)
    update_item(moderator_client, item)
    moderator_client.put(f"/essentials/{item['id']}/position", json={"index": 0})
    moderator_client.delete(f"/essentials/{item['id']}")

    actions = [entry["action"] for entry in list_items(moderator_client, "/moderation/audit-log")]

    assert actions == ["delete_essential", "move_essential", "update_essential", "create_essential"]
