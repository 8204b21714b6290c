import pytest

from tests.moderation.helpers import get_post, send_decision, send_reports
from tests.support.community import create_review, list_ids, upload_image


@pytest.fixture
def review(member_client, reporters):
    """A one-star review with a photo, hidden by five reports."""
    review = create_review(member_client, rating=1, imageIds=[upload_image(member_client)["id"]])
    send_reports(reporters, review)
    return review


@pytest.fixture(params=["visitor_client", "other_member_client"])
def reader_client(request):
    return request.getfixturevalue(request.param)


def test_is_absent_from_feed_search_and_site_page(review, reader_client):
    assert list_ids(reader_client, "/posts", board="review") == []
    assert list_ids(reader_client, "/posts", q=review["title"]) == []
    assert list_ids(reader_client, "/posts", siteId=review["siteId"]) == []


def test_is_absent_from_site_review_count(review, other_member_client):
    create_review(other_member_client, rating=5)

    assert other_member_client.get(f"/sites/{review['siteId']}").json["reviewCount"] == 1


def test_url_gives_no_text(review, reader_client):
    response = reader_client.get(f"/posts/{review['id']}")

    assert (response.status_code, response.json["code"]) == (403, "post_hidden")
    assert review["title"] not in response.text
    assert review["body"] not in response.text


@pytest.mark.parametrize("url_format", ["{}", "{}?size=thumbnail", "/essentials{}"])
def test_photo_is_not_served(review, reader_client, url_format):
    assert reader_client.get(url_format.format(review["imageUrls"][0])).status_code == 404


def test_author_reads_it_with_reason(review, member_client):
    post = get_post(member_client, review)

    assert (post["body"], post["hiddenReason"]) == (review["body"], "reports")


def test_editing_does_not_unhide(review, member_client, visitor_client):
    response = member_client.patch(f"/posts/{review['id']}", json={"title": "고친 제목"})

    assert (response.status_code, response.json["status"]) == (200, "hidden")
    assert list_ids(visitor_client, "/posts") == []


def test_restore_returns_text_photo_and_count(review, moderator_client, visitor_client):
    send_decision(moderator_client, "restore", review)

    assert get_post(visitor_client, review)["body"] == review["body"]
    assert visitor_client.get(review["imageUrls"][0]).status_code == 200
    assert visitor_client.get(f"/sites/{review['siteId']}").json["reviewCount"] == 1
