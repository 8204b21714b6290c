"""What every table holds after the deletion of an account that used every feature."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from harupum.accounts.models import User
from harupum.accounts.service import find_member_by_nickname
from harupum.core.extensions import db
from harupum.site_ratings.models import SiteTally
from tests.draws.builders import PRIZE, create_settled_draw
from tests.moderation.helpers import send_block, send_decision, send_report, send_suspension
from tests.notifications.helpers import AlertPrefFactory, register_push_token
from tests.support.community import (
    create_comment,
    create_post,
    create_review,
    upload_image,
)
from tests.support.queries import count_rows

FIRST_NICKNAME = "처음이름"
LAST_NICKNAME = "떠나는사람"
WRITTEN_TEXT = "탈퇴하면 남지 않아야 하는 글입니다."
PAY_WON = 173_211


def list_cells():
    return [
        (table.name, cell)
        for table in db.metadata.sorted_tables
        for row in db.session.execute(select(table))
        for cell in row
    ]


def find_tables_containing(value):
    return {table_name for table_name, cell in list_cells() if str(value) in str(cell)}


def renew_idempotency_key(client):
    client.environ_base["HTTP_IDEMPOTENCY_KEY"] = str(uuid4())
    return client


@pytest.fixture
def member(visitor_client):
    body = {"nickname": FIRST_NICKNAME, "birthYear": 1977, "termsAccepted": True}
    renew_idempotency_key(visitor_client).post("/auth/register", json=body)
    return find_member_by_nickname(FIRST_NICKNAME)


@pytest.fixture(autouse=True)
def member_activity(member, member_client, create_client, other_member_client, moderator_client):
    def create_keyed_client():
        return renew_idempotency_key(create_client(member))

    image_ids = [upload_image(create_keyed_client())["id"]]
    review = create_review(
        create_keyed_client(), body=WRITTEN_TEXT, payWon=PAY_WON, imageIds=image_ids
    )
    other_post = create_post(other_member_client)
    comment = create_comment(create_keyed_client(), other_post, WRITTEN_TEXT)
    create_comment(other_member_client, review)
    upload_image(member_client)
    register_push_token(member_client)
    AlertPrefFactory(user_id=member.id)
    moderator_client.post("/vouchers", json={"prize": PRIZE, "codes": ["1111-2222-3333"]})
    create_settled_draw([member], prize_count=20)
    responses = [
        member_client.post("/checkin"),
        member_client.put(f"/posts/{other_post['id']}/like"),
        send_report(create_keyed_client(), other_post),
        send_report(renew_idempotency_key(other_member_client), review),
        send_block(create_keyed_client(), other_post),
        send_block(renew_idempotency_key(other_member_client), review),
        member_client.patch("/me", json={"nickname": LAST_NICKNAME}),
        send_decision(moderator_client, "hide", comment, reason="takedown"),
        send_suspension(moderator_client, review),
    ]
    assert {response.status_code for response in responses} == {200, 201, 204}


def test_activity_covers_every_table_that_refers_to_a_member(member):
    referring_tables = {
        table.name
        for table in db.metadata.sorted_tables
        if any(foreign_key.references(User.__table__) for foreign_key in table.foreign_keys)
    }

    # Only a moderator has audit entries.
    assert referring_tables - find_tables_containing(member.id) == {"audit_entries"}


@pytest.mark.parametrize(
    ("delete_posts", "expected_tables"),
    [
        (False, {"users", "posts", "post_images", "comments", "moderation_cases"}),
        (True, {"users", "posts", "comments"}),
    ],
)
def test_only_content_refers_to_erased_account(
    member, member_client, delete_posts, expected_tables
):
    member_client.delete("/me", query_string={"deletePosts": delete_posts})

    assert find_tables_containing(member.id) == expected_tables


def test_erased_account_keeps_only_random_ids_state_and_creation_time(member, member_client):
    member_client.delete("/me")

    row = db.session.execute(select(User.__table__).where(User.id == member.id)).one()
    assert {name for name, value in row._asdict().items() if value is not None} == {
        "id",
        "token_subject",
        "session_version",
        "role",
        "status",
        "created_at",
    }


@pytest.mark.parametrize("nickname", [FIRST_NICKNAME, LAST_NICKNAME])
def test_no_table_holds_a_nickname(member_client, nickname):
    assert find_tables_containing(nickname) != set()

    member_client.delete("/me")

    assert find_tables_containing(nickname) == set()


def test_delete_posts_leaves_no_copy_of_the_text(member_client):
    assert {"posts", "comments", "reports"} <= find_tables_containing(WRITTEN_TEXT)

    member_client.delete("/me?deletePosts=true")

    assert find_tables_containing(WRITTEN_TEXT) == set()


def test_delete_posts_leaves_no_pay_or_rating(member_client):
    assert ("posts", PAY_WON) in list_cells()

    member_client.delete("/me?deletePosts=true")

    assert [table_name for table_name, cell in list_cells() if cell == PAY_WON] == []
    assert count_rows(SiteTally) == 0


def test_delete_posts_leaves_no_photo_file(member_client, settings):
    assert list(settings.upload_directory.rglob("*.jpg")) != []

    member_client.delete("/me?deletePosts=true")

    assert list(settings.upload_directory.rglob("*.jpg")) == []
