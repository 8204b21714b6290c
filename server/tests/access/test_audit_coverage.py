"""Every write that needs the moderator role adds one audit entry."""

import pytest

from harupum.audit.models import AuditEntry
from tests.access.route_table import ACCESS_BY_ROUTE, MODERATOR
from tests.access.user_ids import contains_user_id
from tests.announcements.helpers import ANNOUNCEMENT_BODY
from tests.draws.builders import PRIZE, WEEK, create_closed_draw
from tests.essentials.helpers import ITEM_BODY
from tests.incentives.helpers import ICHEON
from tests.moderation.helpers import send_decision, send_report, to_target
from tests.support.community import create_post, create_review, upload_image
from tests.support.queries import count_rows

MODERATOR_WRITE_ROUTES = [
    route
    for route, access in ACCESS_BY_ROUTE.items()
    if access is MODERATOR and not route.startswith("GET")
]
CLOSED_DRAW_ROUTES = ("PUT /draws/{week_id}/result", "POST /draws/{week_id}/fetch")


@pytest.fixture(autouse=True)
def closed_draw(app, set_korea_time):
    set_korea_time("2027-01-10 12:00")
    create_closed_draw()


@pytest.fixture
def bodies_by_route(member_client, other_member_client, moderator_client):
    reported_post, hidden_post = create_post(member_client), create_post(member_client)
    send_report(other_member_client, reported_post)
    send_decision(moderator_client, "hide", hidden_post, reason="takedown")
    moderator_client.post("/vouchers", json={"prize": PRIZE, "codes": ["1111-2222-3333"]})
    other_site_id = create_review(member_client, siteName="다른 현장")["siteId"]
    return {
        "POST /sites/{site_id}/merge": {"targetSiteId": other_site_id},
        "PUT /draws/{week_id}/prize": {"prize": PRIZE, "prizeCount": 2},
        "PUT /draws/{week_id}/result": {"winningNumbers": [1, 2, 3, 4, 5, 6], "bonus": 7},
        "POST /vouchers": {"prize": PRIZE, "codes": ["4444-5555-6666"]},
        "POST /incentives": {
            "site": "이천 물류센터",
            "industry": "logistics",
            "region": ICHEON,
            "amountWon": 50_000,
            "validDate": "2027-01-10",
        },
        "POST /essentials": ITEM_BODY | {"imageId": upload_image(moderator_client)["id"]},
        "PUT /essentials/{item_id}": ITEM_BODY,
        "PUT /essentials/{item_id}/position": {"index": 0},
        "POST /announcements": ANNOUNCEMENT_BODY,
        "POST /moderation/hide": to_target(reported_post) | {"reason": "spam"},
        "POST /moderation/keep-hidden": to_target(hidden_post),
        "POST /moderation/restore": to_target(hidden_post),
        "POST /moderation/dismiss": to_target(reported_post),
        "POST /moderation/suspensions": to_target(reported_post) | {"duration": "oneDay"},
    }


@pytest.mark.parametrize("route", MODERATOR_WRITE_ROUTES)
def test_write_adds_one_entry_without_user_id(
    moderator_client, path_parameters, bodies_by_route, route
):
    path_parameters["week_id"] = WEEK.id if route in CLOSED_DRAW_ROUTES else "2027-W02"
    method, path = route.format_map(path_parameters).split()
    query = {"prize": PRIZE} if route == "DELETE /vouchers" else None
    previous_count = count_rows(AuditEntry)

    response = moderator_client.open(
        path, method=method, json=bodies_by_route.get(route), query_string=query
    )

    assert count_rows(AuditEntry) == previous_count + 1, response.json
    assert not contains_user_id(moderator_client.get("/moderation/audit-log"))
