import re
from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from harupum.account_deletion.service import delete_account
from harupum.community.models import Post
from harupum.community.tasks import purge_unattached_images
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.images.uploads import MAX_IMAGE_BYTES
from tests.support.community import (
    POST_BODY,
    create_post,
    hide_content,
    restore_content,
    send_image,
    upload_image,
)
from tests.support.concurrency import run_simultaneously, start_in_transaction, wait_until_blocked
from tests.support.images import decode_image, encode_image
from tests.support.queries import count_rows


def create_photo_post(client, photo_count=1):
    return create_post(client, imageIds=[upload_image(client)["id"] for _ in range(photo_count)])


def list_stored_urls(settings):
    return {f"/images/{path.name}" for path in settings.upload_directory.rglob("*.jpg")}


def test_jpeg_with_gps_and_orientation_6_is_served_upright_without_metadata(
    member_client, visitor_client
):
    sideways_image = Image.new("RGB", (80, 40), "white")
    sideways_image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 12.0, 5.0)}
    upload = upload_image(member_client, encode_image(sideways_image, exif=exif))
    post = create_post(member_client, imageIds=[upload["id"]])

    image = decode_image(visitor_client.get(post["imageUrls"][0]).data)

    assert image.size == (40, 80)
    assert (image.getpixel((20, 10)), image.getpixel((20, 70))) == ((0, 0, 0), (255, 255, 255))
    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_all_five_urls_return_404_after_the_post_is_deleted(
    member_client, visitor_client, settings
):
    post = create_photo_post(member_client, 5)
    assert [visitor_client.get(url).status_code for url in post["imageUrls"]] == [200] * 5

    member_client.delete(f"/posts/{post['id']}")

    for client in (visitor_client, member_client):
        assert [client.get(url).status_code for url in post["imageUrls"]] == [404] * 5
    assert list_stored_urls(settings) == set()


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [
        ("visitor_client", 404),
        ("other_member_client", 404),
        ("member_client", 200),
        ("moderator_client", 200),
    ],
)
def test_access_to_the_photo_of_a_hidden_post(
    request, member_client, reader, expected_status, size
):
    post = create_photo_post(member_client)
    hide_content(post)

    response = request.getfixturevalue(reader).get(f"{post['imageUrls'][0]}?size={size}")

    assert response.status_code == expected_status


def test_photo_is_public_again_after_a_restore(member_client, visitor_client):
    post = create_photo_post(member_client)
    hide_content(post)

    restore_content(post)

    assert visitor_client.get(post["imageUrls"][0]).status_code == 200


def test_caches_must_revalidate_a_photo(member_client, visitor_client):
    response = visitor_client.get(create_photo_post(member_client)["imageUrls"][0])

    assert response.headers["Cache-Control"] == "private, no-cache"


def test_thumbnail_is_served_on_request(member_client):
    upload = upload_image(member_client, encode_image(Image.new("RGB", (800, 600))))

    assert decode_image(member_client.get(f"{upload['url']}?size=thumbnail").data).size == (
        400,
        300,
    )


def test_unattached_upload_is_private(member_client, other_member_client):
    url = upload_image(member_client)["url"]

    assert member_client.get(url).status_code == 200
    assert other_member_client.get(url).status_code == 404


def test_client_file_name_is_ignored(member_client):
    response = send_image(member_client, file_name="../../홍길동.php")

    assert re.fullmatch(r"/images/[0-9a-f]{32}\.jpg", response.json["url"])


@pytest.mark.parametrize("file_name", ["missing.jpg", "..", "..%2Ffull", "a%00.jpg", "사진"])
def test_unknown_file_name_is_not_found(visitor_client, file_name):
    assert visitor_client.get(f"/images/{file_name}").status_code == 404


def test_edit_keeps_adds_reorders_and_removes_photos(member_client, settings):
    post = create_photo_post(member_client, 2)
    upload = upload_image(member_client)

    response = member_client.patch(
        f"/posts/{post['id']}", json={"imageIds": [upload["id"], post["imageIds"][0]]}
    )

    assert response.json["imageUrls"] == [upload["url"], post["imageUrls"][0]]
    assert list_stored_urls(settings) == set(response.json["imageUrls"])


def test_edit_without_image_ids_keeps_the_photos(member_client):
    post = create_photo_post(member_client)

    response = member_client.patch(f"/posts/{post['id']}", json={"title": "고친 제목"})

    assert response.json["imageUrls"] == post["imageUrls"]


def test_image_ids_are_returned_to_the_author_only(member_client, other_member_client):
    post = create_photo_post(member_client)

    assert "imageIds" not in other_member_client.get(f"/posts/{post['id']}").json


def test_unavailable_image_is_refused_and_creates_no_post(member_client, other_member_client):
    attached_id = create_photo_post(member_client)["imageIds"][0]
    foreign_id = upload_image(other_member_client)["id"]

    for image_id in (str(uuid4()), attached_id, foreign_id):
        response = member_client.post("/posts", json=POST_BODY | {"imageIds": [image_id]})
        assert (response.status_code, response.json["code"]) == (422, "image_not_found")
    assert count_rows(Post) == 1


def test_simultaneous_posts_cannot_share_an_image(member_client):
    body = POST_BODY | {"imageIds": [upload_image(member_client)["id"]]}

    responses = run_simultaneously([lambda: member_client.post("/posts", json=body)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_purge_deletes_only_uploads_unattached_for_a_day(member_client, settings, time_machine):
    expired_upload = upload_image(member_client)
    post = create_photo_post(member_client)
    time_machine.move_to(get_utc_now() + timedelta(hours=23))
    recent_upload = upload_image(member_client)
    time_machine.shift(timedelta(hours=2))

    purge_unattached_images.delay()

    assert list_stored_urls(settings) == {recent_upload["url"], *post["imageUrls"]}
    response = member_client.post("/posts", json=POST_BODY | {"imageIds": [expired_upload["id"]]})
    assert response.json["code"] == "image_not_found"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (100_000, 413)])
def test_file_size_limit(member_client, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_IMAGE_BYTES + excess_bytes, b"\0")

    assert send_image(member_client, content).status_code == expected_status


def test_file_that_is_no_image_is_refused(member_client, settings):
    response = send_image(member_client, b"plain text")

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert list_stored_urls(settings) == set()


def test_request_without_a_file_names_the_field(member_client):
    assert list(member_client.post("/images", data={"file": "text"}).json["details"]) == ["file"]


def test_upload_during_account_deletion_stores_nothing(member, member_client, settings):
    delete_account(member.id, delete_posts=False)
    upload = start_in_transaction(lambda: send_image(member_client))
    wait_until_blocked()

    db.session.commit()

    assert upload.result().status_code == 401
    assert list_stored_urls(settings) == set()
