"""Hidden content, blocks and suspension."""

import pytest

from harupum.accounts.service import suspend_member
from harupum.community.models import HiddenReason
from harupum.core.errors import NotFoundError
from tests.support.community import (
    POST_BODY,
    block_member,
    create_comment,
    hide_content,
    list_ids,
    restore_content,
    send_image,
)


@pytest.mark.parametrize("reader", ["visitor_client", "other_member_client"])
def test_hidden_post_gives_others_only_a_notice(request, post, reader):
    hide_content(post)
    client = request.getfixturevalue(reader)

    assert list_ids(client, "/posts") == list_ids(client, "/posts", q="퇴근") == []
    for path in (f"/posts/{post['id']}", f"/posts/{post['id']}/comments"):
        response = client.get(path)
        assert (response.status_code, response.json["code"]) == (403, "post_hidden")
        assert post["title"] not in response.text


@pytest.mark.parametrize("reader", ["member_client", "moderator_client"])
def test_author_and_moderator_read_a_hidden_post_with_the_reason(request, post, reader):
    hide_content(post, HiddenReason.TAKEDOWN)

    response = request.getfixturevalue(reader).get(f"/posts/{post['id']}")

    expected = {"status": "hidden", "hiddenReason": "takedown", "body": post["body"]}
    assert response.json.items() >= expected.items()


def test_hidden_post_stays_in_its_authors_own_list(post, member_client):
    hide_content(post)

    assert list_ids(member_client, "/me/posts") == [post["id"]]


def test_editing_does_not_unhide(post, member_client):
    hide_content(post)

    response = member_client.patch(f"/posts/{post['id']}", json={"title": "고친 제목"})

    assert (response.json["title"], response.json["status"]) == ("고친 제목", "hidden")


def test_hidden_post_accepts_no_comment_or_like(post, member_client):
    hide_content(post)

    for response in (
        member_client.post("/comments", json={"postId": post["id"], "body": "네"}),
        member_client.put(f"/posts/{post['id']}/like"),
    ):
        assert response.json["code"] == "post_hidden"


def test_deleted_post_cannot_be_restored(post, member_client):
    member_client.delete(f"/posts/{post['id']}")

    with pytest.raises(NotFoundError):
        restore_content(post)


def test_hidden_comment_is_listed_for_its_author_only(
    post, member_client, other_member_client, visitor_client
):
    hide_content(create_comment(other_member_client, post), HiddenReason.SPAM)
    path = f"/posts/{post['id']}/comments"

    assert list_ids(member_client, path) == list_ids(visitor_client, path) == []
    assert other_member_client.get(path).json["items"][0]["hiddenReason"] == "spam"


def test_comment_count_follows_every_status_change(post, member_client):
    comment = create_comment(member_client, post)
    counts = []

    def delete_comment(comment):
        member_client.delete(f"/comments/{comment['id']}")

    for change_status in (
        hide_content,
        hide_content,
        restore_content,
        hide_content,
        delete_comment,
    ):
        change_status(comment)
        counts.append(member_client.get(f"/posts/{post['id']}").json["commentCount"])

    assert counts == [0, 0, 1, 0, 0]


def test_block_hides_posts_from_the_blocker_only(
    post, member, other_member, other_member_client, visitor_client
):
    block_member(other_member, member)

    assert list_ids(other_member_client, "/posts") == []
    assert list_ids(other_member_client, "/posts", q="퇴근") == []
    assert other_member_client.get(f"/posts/{post['id']}").json["code"] == "author_blocked"
    assert list_ids(visitor_client, "/posts") == [post["id"]]


def test_block_hides_comments_from_the_blocker_only(
    post, member, member_client, other_member, other_member_client
):
    comment = create_comment(other_member_client, post)
    path = f"/posts/{post['id']}/comments"

    block_member(member, other_member)

    assert list_ids(member_client, path) == []
    assert list_ids(other_member_client, path) == [comment["id"]]


def test_suspended_member_cannot_write(post, member, member_client):
    suspend_member(member, until=None)

    for response in (
        member_client.post("/posts", json=POST_BODY),
        member_client.patch(f"/posts/{post['id']}", json={"title": "고친 제목"}),
        member_client.post("/comments", json={"postId": post["id"], "body": "네"}),
        member_client.put(f"/posts/{post['id']}/like"),
        send_image(member_client),
    ):
        assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_suspended_member_reads_and_deletes_their_content(post, member, member_client):
    comment = create_comment(member_client, post)
    suspend_member(member, until=None)

    assert list_ids(member_client, "/me/posts") == [post["id"]]
    assert member_client.delete(f"/comments/{comment['id']}").status_code == 204
    assert member_client.delete(f"/posts/{post['id']}").status_code == 204
