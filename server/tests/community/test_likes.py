from functools import partial

from tests.support.concurrency import run_simultaneously
from tests.support.factories import UserFactory


def test_repeated_like_counts_once(post, other_member_client):
    responses = [other_member_client.put(f"/posts/{post['id']}/like").json for _ in range(2)]

    assert responses == [{"likeCount": 1, "isLiked": True}] * 2


def test_repeated_unlike_removes_only_the_callers_like(post, member_client, other_member_client):
    path = f"/posts/{post['id']}/like"
    member_client.put(path)
    other_member_client.put(path)

    responses = [other_member_client.delete(path).json for _ in range(2)]

    assert responses == [{"likeCount": 1, "isLiked": False}] * 2


def test_is_liked_describes_the_caller(post, member_client, other_member_client):
    other_member_client.put(f"/posts/{post['id']}/like")

    assert other_member_client.get(f"/posts/{post['id']}").json["isLiked"] is True
    assert member_client.get(f"/posts/{post['id']}").json["isLiked"] is False


def test_simultaneous_likes_count_each_member_once(post, create_client, visitor_client):
    clients = [create_client(UserFactory()) for _ in range(5)] * 2

    run_simultaneously(partial(client.put, f"/posts/{post['id']}/like") for client in clients)

    assert visitor_client.get(f"/posts/{post['id']}").json["likeCount"] == 5
