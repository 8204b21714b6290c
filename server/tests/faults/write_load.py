"""A bounded write load, and the comparison of its acknowledgements with the stored rows."""

import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import func, select

from harupum.accounts.models import User
from harupum.community.models import Comment, Post, PostImage, PostLike
from harupum.notifications.models import Notification, NotificationRecipient
from harupum.tickets.models import Ticket
from tests.support.community import POST_BODY, REVIEW_BODY
from tests.support.concurrency import wait_until
from tests.support.images import encode_image

WRITER_COUNT = 3
PAUSE_SECONDS = 0.1
# A check-in, a post and a comment.
TICKETS_PER_ROUND = 1 + 2 + 1


class WriteLoad:
    """In each round a new member checks in, posts a review with a photo, comments and likes.

    Every comment and like goes to `shared_post`, and every review to one site.
    """

    def __init__(self, api, session):
        self.api = api
        self.session = session
        self.author_token, author_nickname = api.register_member()
        self.shared_post = api.send_until_acknowledged(
            "POST", "/posts", self.author_token, json=POST_BODY
        )
        self._review_body = REVIEW_BODY | {"siteName": author_nickname}
        self._rounds = []
        self._stop_event = threading.Event()
        self._executor = ThreadPoolExecutor(WRITER_COUNT)
        self._writers = [self._executor.submit(self._write_rounds) for _ in range(WRITER_COUNT)]

    def wait_for_progress(self):
        """Return once a round that began after this call has been acknowledged."""
        expected_count = len(self._rounds) + WRITER_COUNT + 1

        def has_progressed():
            self._raise_writer_errors()
            return len(self._rounds) >= expected_count

        wait_until(has_progressed)

    def stop(self):
        self._stop_event.set()
        self._executor.shutdown()
        self._raise_writer_errors()

    def assert_stored_exactly_once(self):
        """Require further progress, stop, and compare the database with the acknowledgements."""
        self.wait_for_progress()
        self.stop()
        nicknames, reviews, comments = zip(*self._rounds, strict=True)
        member_ids = self.session.scalars(select(User.id).where(User.nickname.in_(nicknames))).all()
        assert len(member_ids) == len(nicknames)
        self._assert_rows(member_ids, reviews, comments)
        self._assert_counters(len(member_ids), site_id=reviews[0]["siteId"])

    def _assert_rows(self, member_ids, reviews, comments):
        def count_values(column, owner_column):
            values = self.session.scalars(select(column).where(owner_column.in_(member_ids)))
            return Counter(map(str, values))

        review_ids = Counter(review["id"] for review in reviews)
        comment_ids = Counter(comment["id"] for comment in comments)
        assert count_values(Post.id, Post.author_id) == review_ids
        assert count_values(PostImage.post_id, PostImage.uploader_id) == review_ids
        assert count_values(Comment.id, Comment.author_id) == comment_ids
        assert count_values(PostLike.post_id, PostLike.member_id) == {
            self.shared_post["id"]: len(member_ids)
        }
        assert count_values(Ticket.user_id, Ticket.user_id) == {
            str(member_id): TICKETS_PER_ROUND for member_id in member_ids
        }
        reply_notification_count = self.session.scalar(
            select(func.count())
            .join_from(Notification, NotificationRecipient)
            .where(Notification.actor_id.in_(member_ids))
        )
        assert reply_notification_count == len(comments)

    def _assert_counters(self, round_count, site_id):
        post = self.api.send_until_acknowledged("GET", f"/posts/{self.shared_post['id']}")
        site = self.api.send_until_acknowledged("GET", f"/sites/{site_id}")
        assert [post["commentCount"], post["likeCount"], site["reviewCount"]] == [round_count] * 3

    def _write_rounds(self):
        while not self._stop_event.wait(PAUSE_SECONDS):
            self._rounds.append(self._write_round())

    def _write_round(self):
        send_request = self.api.send_until_acknowledged
        post_id = self.shared_post["id"]
        token, nickname = self.api.register_member()
        send_request("POST", "/checkin", token)
        image = send_request("POST", "/images", token, files={"file": encode_image()})
        review_body = self._review_body | {"imageIds": [image["id"]]}
        review = send_request("POST", "/posts", token, json=review_body)
        comment = send_request("POST", "/comments", token, json={"postId": post_id, "body": "네"})
        send_request("PUT", f"/posts/{post_id}/like", token)
        return nickname, review, comment

    def _raise_writer_errors(self):
        for writer in self._writers:
            if writer.done():
                writer.result()
