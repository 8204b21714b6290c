import re

import pytest

from harupum.accounts.models import UserStatus
from tests.access.route_table import ACCESS_BY_ROUTE, ALLOWED, AUTHOR, Access

REFUSAL_STATUSES = (401, 403, 404, 405)


def get_outcome(client, route, path_parameters):
    """Return `ALLOWED` or the error code. A 409 or 422 comes after the access check has passed."""
    method, path = route.format_map(path_parameters).split()
    response = client.open(path, method=method, json={}, buffered=True)
    is_refused = response.status_code in REFUSAL_STATUSES or response.status_code >= 500
    return response.json["code"] if is_refused else ALLOWED


def test_table_lists_exactly_the_routes_of_the_url_map(app):
    routes = {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(ACCESS_BY_ROUTE)


@pytest.mark.parametrize("route", ACCESS_BY_ROUTE)
def test_access_matches_table(request, path_parameters, route):
    # The owner is last, because their request can delete the resource.
    roles = ("visitor", "suspended", "other_member", "moderator", "member")

    outcomes = {
        role: get_outcome(request.getfixturevalue(f"{role}_client"), route, path_parameters)
        for role in roles
    }

    assert Access(**outcomes) == ACCESS_BY_ROUTE[route]


@pytest.mark.parametrize(
    "route", [route for route, access in ACCESS_BY_ROUTE.items() if access is AUTHOR]
)
def test_suspended_author_can_delete_own_content(member, member_client, path_parameters, route):
    method, path = route.format_map(path_parameters).split()
    member.status = UserStatus.SUSPENDED

    assert member_client.open(path, method=method).status_code == 204
