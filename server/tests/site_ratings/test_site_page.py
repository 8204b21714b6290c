from functools import partial
from random import Random
from statistics import median
from uuid import UUID, uuid4

import flask_migrate
import pytest

from harupum.site_ratings.models import ReviewMetric
from harupum.site_ratings.tallies import read_tallies
from tests.support.community import (
    SITE_NAME,
    create_post,
    create_review,
    hide_content,
    restore_content,
)
from tests.support.concurrency import run_simultaneously
from tests.support.factories import UserFactory
from tests.support.queries import record_queries


def test_page_has_the_average_distribution_and_newest_date(add_review, get_site):
    *_, newest_review = [add_review(rating=rating) for rating in (5, 5, 4, 1)]

    site = get_site(newest_review)

    assert (site["name"], site["reviewCount"], site["averageRating"]) == (SITE_NAME, 4, 3.75)
    assert site["ratingCounts"] == [1, 0, 0, 1, 2]
    assert site["latestReviewAt"] == newest_review["createdAt"]


def test_only_a_members_latest_review_counts(member_client, get_site):
    create_review(member_client, rating=1, paidOnTime=False)

    site = get_site(create_review(member_client, rating=5))

    assert (site["reviewCount"], site["averageRating"]) == (1, 5)
    assert site["answers"]["paidOnTime"]["totalCount"] == 0


def test_earlier_review_counts_again_when_the_latest_is_deleted(member_client, get_site):
    earlier_review = create_review(member_client, rating=1)

    member_client.delete(f"/posts/{create_review(member_client, rating=5)['id']}")

    site = get_site(earlier_review)
    assert (site["averageRating"], site["latestReviewAt"]) == (1, earlier_review["createdAt"])


def test_hidden_review_counts_only_after_a_restore(add_review, get_site):
    add_review(rating=5)
    review = add_review(rating=1)

    hide_content(review)
    assert get_site(review)["averageRating"] == 5

    restore_content(review)
    assert get_site(review)["averageRating"] == 3


def test_site_without_a_visible_post_is_not_found(add_review, get_site):
    review = add_review()

    hide_content(review)

    assert get_site(review)["code"] == "not_found"


def test_editing_the_site_name_moves_the_rating(member_client, get_site):
    create_post(member_client, board="qna", siteName=SITE_NAME)
    review = create_review(member_client)

    moved_review = member_client.patch(
        f"/posts/{review['id']}", json={"siteName": "다른 현장"}
    ).json

    assert (get_site(review)["reviewCount"], get_site(moved_review)["reviewCount"]) == (0, 1)


def test_site_with_only_a_question_has_no_rating(member_client, get_site):
    site = get_site(create_post(member_client, board="qna", siteName=SITE_NAME))

    assert (site["reviewCount"], site["averageRating"], site["latestReviewAt"]) == (0, None, None)


def test_answer_counts_exclude_members_who_skipped_it(add_review, get_site):
    reviews = [add_review(shuttleProvided=answer) for answer in (True, True, False, None)]

    assert get_site(reviews[0])["answers"]["shuttleProvided"] == {"yesCount": 2, "totalCount": 3}


@pytest.mark.parametrize(
    ("amounts", "expected_median"),
    [
        ([120_000] * 4 + [None], None),
        ([120_000] * 5, 120_000),
        ([90_000, 100_000, 124_999, 130_000, 2_000_000], 120_000),
        ([90_000, 100_000, 125_000, 130_000, 140_000], 130_000),
        ([100_000] * 3 + [160_000] * 3, 130_000),
        ([100_000] * 4 + [160_000] * 2, 100_000),
        ([124_000] * 3 + [125_000] * 3, 120_000),
        ([115_000] * 3 + [125_000] * 3, 120_000),
    ],
)
def test_median_pay_needs_five_members_and_is_rounded(
    add_review, get_site, amounts, expected_median
):
    reviews = [add_review(payWon=amount) for amount in amounts]

    assert get_site(reviews[0])["medianPayWon"] == expected_median


@pytest.mark.parametrize("other_amount", [110_000, 112_350, 114_999])
def test_median_pay_is_the_same_for_amounts_within_5000_won(add_review, get_site, other_amount):
    amounts = [90_000, 90_000, other_amount, 117_650, 150_000, 150_000]

    reviews = [add_review(payWon=amount) for amount in amounts]

    assert get_site(reviews[0])["medianPayWon"] == 110_000


def test_migration_bins_the_exact_amounts_of_each_latest_review(member_client, add_review):
    create_review(member_client, payWon=90_000)
    create_review(member_client, payWon=112_350)
    site_id = UUID(add_review(payWon=114_000)["siteId"])

    flask_migrate.downgrade(revision="site_pay_bins-1")
    flask_migrate.upgrade()

    assert read_tallies(site_id, [ReviewMetric.PAY_WON]) == {(ReviewMetric.PAY_WON, 110_000): 2}


def test_five_reviews_by_one_member_reveal_no_pay(member_client, get_site):
    reviews = [create_review(member_client, payWon=120_000) for _ in range(5)]

    assert get_site(reviews[0])["medianPayWon"] is None


def test_median_pay_is_withdrawn_below_five_members(add_review, get_site):
    reviews = [add_review(payWon=120_000) for _ in range(5)]

    hide_content(reviews[0])

    assert get_site(reviews[0])["medianPayWon"] is None


def test_simultaneous_first_reviews_create_one_site(create_client, get_site):
    clients = [create_client(UserFactory()) for _ in range(4)] * 2

    reviews = run_simultaneously(partial(create_review, client) for client in clients)

    assert len({review["siteId"] for review in reviews}) == 1
    assert get_site(reviews[0])["reviewCount"] == 4


@pytest.mark.parametrize("seed", range(3))
def test_aggregates_equal_a_recount_after_random_changes(create_client, get_site, seed):
    generator = Random(seed)
    clients = [create_client(UserFactory()) for _ in range(10)]

    def generate_fields():
        return {"rating": generator.randint(1, 5), "payWon": generator.randint(18, 40) * 5_000}

    reviews = [(client, create_review(client, **generate_fields())) for client in clients * 2]
    latest_by_client = {}
    for client, review in reviews:
        path = f"/posts/{review['id']}"
        match generator.choice(["keep", "edit", "edit", "hide", "delete"]):
            case "keep":
                latest_by_client[client] = review
            case "edit":
                latest_by_client[client] = client.patch(path, json=generate_fields()).json
            case "hide":
                hide_content(review)
            case "delete":
                client.delete(path)

    site = get_site(reviews[0][1])
    ratings = [review["rating"] for review in latest_by_client.values()]
    median_pay = median(review["payWon"] for review in latest_by_client.values())
    assert site["ratingCounts"] == [ratings.count(rating) for rating in range(1, 6)]
    assert site["medianPayWon"] == (median_pay + 5_000) // 10_000 * 10_000


def test_site_routes_do_not_read_the_posts_table(add_review, get_site, visitor_client):
    review = add_review()

    with record_queries() as statements:
        get_site(review)
        visitor_client.get("/sites?q=동탄")

    assert statements
    assert not any(" posts" in statement for statement in statements)


def test_unknown_site_is_not_found(visitor_client):
    assert visitor_client.get(f"/sites/{uuid4()}").status_code == 404
