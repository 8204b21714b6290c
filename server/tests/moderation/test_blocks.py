from functools import partial
from itertools import permutations

from harupum.account_deletion.service import delete_account
from harupum.accounts.models import Block
from harupum.core.extensions import db
from tests.moderation.helpers import list_items, send_block, send_decision
from tests.support.community import create_comment, create_post, list_ids
from tests.support.concurrency import run_simultaneously, start_in_transaction, wait_until_blocked
from tests.support.factories import UserFactory
from tests.support.queries import count_rows


def test_block_hides_all_posts_from_blocker_only(
    member_client, other_member_client, visitor_client, post
):
    create_post(member_client)

    send_block(other_member_client, post)

    assert list_ids(other_member_client, "/posts") == []
    assert len(list_ids(visitor_client, "/posts")) == 2


def test_blocks_author_of_comment(member_client, other_member_client, post):
    send_block(member_client, create_comment(other_member_client, post))

    assert list_ids(member_client, f"/posts/{post['id']}/comments") == []


def test_lists_nickname_without_user_id(member, other_member_client, post):
    send_block(other_member_client, post)

    response = other_member_client.get("/blocks")

    assert [block["nickname"] for block in response.json["items"]] == [member.nickname]
    assert str(member.id) not in response.text


def test_list_does_not_reveal_later_nickname(member_client, other_member_client, post):
    send_block(other_member_client, post)

    assert member_client.patch("/me", json={"nickname": "새이름"}).status_code == 200

    [block] = list_items(other_member_client, "/blocks")
    assert block["nickname"] == post["authorNickname"]


def test_blocked_member_is_not_told(member_client, other_member_client, post):
    send_block(other_member_client, post)

    assert list_items(member_client, "/blocks") == []
    assert list_items(member_client, "/notifications") == []


def test_repeat_returns_existing_block(member_client, other_member_client, post):
    first = send_block(other_member_client, post)

    second = send_block(other_member_client, create_post(member_client))

    assert (second.status_code, second.json) == (201, first.json)


def test_unblock_shows_posts_again(other_member_client, post):
    block = send_block(other_member_client, post).json

    assert other_member_client.delete(f"/blocks/{block['id']}").status_code == 204
    assert list_ids(other_member_client, "/posts") == [post["id"]]


def test_only_blocker_can_remove_block(member_client, other_member_client, post):
    block = send_block(other_member_client, post).json

    member_client.delete(f"/blocks/{block['id']}")

    assert list_ids(other_member_client, "/blocks") == [block["id"]]


def test_refuses_own_content(member_client, post):
    assert send_block(member_client, post).json["code"] == "own_content"


def test_refuses_deleted_author(member_client, other_member_client, post):
    member_client.delete("/me")

    assert send_block(other_member_client, post).json["code"] == "author_deleted"


def test_deleted_post_does_not_reveal_its_author(member_client, other_member_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert send_block(other_member_client, post).status_code == 404


def test_refuses_mismatched_target_type(other_member_client, post):
    body = {"targetType": "comment", "targetId": post["id"]}

    assert other_member_client.post("/blocks", json=body).status_code == 404


def test_hidden_post_does_not_reveal_its_author(auto_hidden_post, other_member_client):
    assert send_block(other_member_client, auto_hidden_post).status_code == 404


def test_block_during_account_deletion_is_refused(member, other_member_client, post):
    delete_account(member.id, delete_posts=False)
    future = start_in_transaction(partial(send_block, other_member_client, post))
    wait_until_blocked()

    db.session.commit()

    assert future.result().json["code"] == "author_deleted"
    assert count_rows(Block) == 0


def test_simultaneous_mutual_blocks_succeed(create_client):
    members = UserFactory.create_batch(3)
    posts = {member: create_post(create_client(member)) for member in members}

    responses = run_simultaneously(
        partial(send_block, create_client(blocker), posts[author])
        for blocker, author in permutations(members, 2)
    )

    assert {response.status_code for response in responses} == {201}


def test_comment_on_hidden_post_does_not_reveal_its_author(
    member_client, other_member_client, moderator_client, post
):
    comment = create_comment(member_client, post)
    send_decision(moderator_client, "hide", post, reason="takedown")

    assert send_block(other_member_client, comment).status_code == 404
