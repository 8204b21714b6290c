from harupum.accounts.service import erase_account
from harupum.community.member_content import delete_member_content
from harupum.community.models import PostImage
from tests.support.community import create_comment, create_review, list_ids, upload_image
from tests.support.queries import count_rows


def test_kept_content_loses_its_nickname(post, member, member_client, visitor_client):
    create_comment(member_client, post)

    delete_member_content(member.id, delete_posts=False)
    erase_account(member)

    for path in ("/posts", f"/posts/{post['id']}/comments"):
        assert [item["authorNickname"] for item in visitor_client.get(path).json["items"]] == [None]


def test_likes_and_unattached_uploads_are_always_deleted(
    post, other_member, other_member_client, visitor_client
):
    other_member_client.put(f"/posts/{post['id']}/like")
    upload_image(other_member_client)

    delete_member_content(other_member.id, delete_posts=False)

    assert visitor_client.get(f"/posts/{post['id']}").json["likeCount"] == 0
    assert count_rows(PostImage) == 0


def test_posts_and_comments_are_deleted_on_request(
    post, other_member, other_member_client, visitor_client
):
    create_comment(other_member_client, post)
    review = create_review(other_member_client, imageIds=[upload_image(other_member_client)["id"]])
    create_comment(other_member_client, review)
    create_review(other_member_client)

    delete_member_content(other_member.id, delete_posts=True)

    [item] = visitor_client.get("/posts").json["items"]
    assert (item["id"], item["commentCount"]) == (post["id"], 0)
    assert list_ids(visitor_client, "/sites") == []
    assert count_rows(PostImage) == 0
