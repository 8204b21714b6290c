from functools import partial
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from harupum.audit.models import AuditEntry
from harupum.community.site_merges import merge_sites
from harupum.core.extensions import db
from tests.support.community import (
    SITE_NAME,
    create_review,
    hide_content,
    list_ids,
    restore_content,
)
from tests.support.concurrency import TIMEOUT_SECONDS, start_in_transaction, wait_until_blocked

DUPLICATE_NAME = "예시 동탄 제1창고"


@pytest.fixture
def send_merge(moderator_client):
    """Return a function that merges the site of one post into the site of another."""
    return lambda source, target: moderator_client.post(
        f"/sites/{source['siteId']}/merge", json={"targetSiteId": target["siteId"]}
    )


@pytest.fixture
def target(add_review):
    return add_review(rating=5)


@pytest.fixture
def source(add_review):
    return add_review(siteName=DUPLICATE_NAME, rating=2)


def test_merged_site_has_the_targets_name_and_all_reviews(target, source, send_merge):
    site = send_merge(source, target).json

    assert (site["name"], site["reviewCount"], site["averageRating"]) == (SITE_NAME, 2, 3.5)


def test_member_who_reviewed_both_sites_counts_once(member_client, send_merge):
    target = create_review(member_client, rating=5)
    source = create_review(member_client, siteName=DUPLICATE_NAME, rating=2)

    assert send_merge(source, target).json["ratingCounts"] == [0, 1, 0, 0, 0]


def test_old_id_leads_to_the_target(target, source, send_merge, get_site, visitor_client):
    send_merge(source, target)

    assert get_site(source)["id"] == target["siteId"]
    assert list_ids(visitor_client, "/posts", siteId=source["siteId"]) == [
        source["id"],
        target["id"],
    ]


def test_old_name_leads_to_the_target(target, source, send_merge, add_review, visitor_client):
    send_merge(source, target)

    assert list_ids(visitor_client, "/sites", q="제1창고") == [target["siteId"]]
    assert list_ids(visitor_client, "/sites", q="동탄") == [target["siteId"]]
    assert add_review(siteName=DUPLICATE_NAME)["siteId"] == target["siteId"]


def test_aliases_follow_a_second_merge(target, source, send_merge, add_review, get_site):
    final_target = add_review(siteName="예시물류 본센터")

    send_merge(source, target)
    send_merge(target, final_target)

    assert (get_site(source)["id"], get_site(source)["reviewCount"]) == (final_target["siteId"], 3)


def test_review_hidden_during_a_merge_is_restored_to_the_target(
    target, source, send_merge, get_site
):
    hide_content(source)
    send_merge(source, target)

    restore_content(source)

    assert get_site(target)["reviewCount"] == 2


def test_review_written_during_a_merge_reaches_the_target(
    target, source, moderator, member_client, get_site
):
    merge_sites(moderator, UUID(source["siteId"]), UUID(target["siteId"]))
    future = start_in_transaction(partial(create_review, member_client, siteName=DUPLICATE_NAME))
    wait_until_blocked()

    db.session.commit()

    assert future.result(TIMEOUT_SECONDS)["siteId"] == target["siteId"]
    assert get_site(target)["reviewCount"] == 3


def test_site_cannot_be_merged_into_its_own_alias(target, source, send_merge):
    send_merge(source, target)

    response = send_merge(target, source)

    assert (response.status_code, response.json["code"]) == (409, "same_site")


def test_unknown_target_is_not_found(source, send_merge):
    assert send_merge(source, {"siteId": str(uuid4())}).status_code == 404


def test_merge_is_audited(target, source, send_merge):
    send_merge(source, target)

    entry = db.session.scalars(select(AuditEntry)).one()
    assert entry.action == "merge_sites"
    assert entry.details == {"sourceName": DUPLICATE_NAME, "targetName": SITE_NAME}


def test_member_cannot_merge(target, source, member_client):
    response = member_client.post(
        f"/sites/{source['siteId']}/merge", json={"targetSiteId": target["siteId"]}
    )

    assert response.status_code == 403
