import os
from contextlib import ExitStack

import pytest
import requests
from redis import Redis
from socketio import SimpleClient

from benchmarks.support.deployment import run_gunicorn
from harupum.accounts.sessions import create_session_token
from tests.support.community import create_comment, create_post
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until


def build_event(comment):
    return ["comment:new", {"postId": comment["postId"], "commentId": comment["id"]}]


@pytest.fixture
def worker_urls(app, settings):
    """Three gunicorn workers on one database and Redis, each reachable on its own port."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url.render_as_string(hide_password=False),
        "REDIS_URL": settings.redis_url,
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    with ExitStack() as stack:
        ports = [stack.enter_context(run_gunicorn(environment)) for _ in range(3)]
        yield [f"http://127.0.0.1:{port}" for port in ports]


def count_subscribers(settings):
    with Redis.from_url(settings.redis_url) as redis:
        [(_channel, count)] = redis.pubsub_numsub(f"{settings.redis_namespace}:sockets")
    return count


def test_comment_reaches_sockets_on_every_gunicorn_worker(post, member, settings, worker_urls):
    expected_subscriber_count = count_subscribers(settings) + len(worker_urls)
    with ExitStack() as stack:
        sockets = [stack.enter_context(SimpleClient(handle_sigint=False)) for _ in worker_urls]
        for socket, url in zip(sockets, worker_urls, strict=True):
            socket.connect(url, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
            socket.call("post:join", {"postId": post["id"]})
        wait_until(lambda: count_subscribers(settings) == expected_subscriber_count)

        comment = requests.post(
            f"{worker_urls[0]}/comments",
            json={"postId": post["id"], "body": "고생하셨어요"},
            headers={"Authorization": f"Bearer {create_session_token(member)}"},
            timeout=TIMEOUT_SECONDS,
        ).json()

        assert [socket.receive(TIMEOUT_SECONDS) for socket in sockets] == [build_event(comment)] * 3


def test_socket_receives_only_the_comments_of_joined_posts(post, member_client, connect_socket):
    socket = connect_socket()
    socket.call("post:join", {"postId": post["id"]})

    create_comment(member_client, create_post(member_client))
    comment = create_comment(member_client, post)

    assert socket.receive(TIMEOUT_SECONDS) == build_event(comment)


def test_leaving_a_post_stops_its_events(post, member_client, connect_socket):
    left_post = create_post(member_client)
    socket = connect_socket()
    socket.call("post:join", {"postId": post["id"]})
    socket.call("post:join", {"postId": left_post["id"]})

    socket.call("post:leave", {"postId": left_post["id"]})
    create_comment(member_client, left_post)
    comment = create_comment(member_client, post)

    assert socket.receive(TIMEOUT_SECONDS) == build_event(comment)


def test_malformed_joins_leave_the_socket_usable(post, member_client, connect_socket):
    socket = connect_socket()

    for payload in (None, "text", [1], (1, 2), {"postId": 5}, {"postId": post["id"]}):
        socket.call("post:join", payload, timeout=TIMEOUT_SECONDS)
    comment = create_comment(member_client, post)

    assert socket.receive(TIMEOUT_SECONDS) == build_event(comment)
