import re

import pytest

from benchmarks.scenarios.registry import SCENARIOS, normalize_route
from harupum.core.pagination import MAX_PAGE_SIZE
from tests.support.queries import record_queries


def list_paginated_routes(app):
    return {
        normalize_route(f"GET {path}")
        for path, operations in app.extensions["api"].spec.to_dict()["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    }


def count_items_and_queries(client, request, limit):
    path, _, query = re.sub(r"&limit=\d+", "", request.path).partition("?")
    headers = {"Authorization": f"Bearer {request.token}"} if request.token else {}
    with record_queries() as statements:
        items = client.get(f"{path}?limit={limit}&{query}", headers=headers).json["items"]
    return len(items), len(statements)


@pytest.mark.usefixtures("benchmark_data")
def test_every_list_runs_as_many_queries_for_a_full_page_as_for_one_item(app, visitor_client):
    paginated_routes = list_paginated_routes(app)
    routes_with_several_items = set()

    for scenario in SCENARIOS:
        route = normalize_route(scenario.request_line)
        if route not in paginated_routes:
            continue
        [request] = scenario.build_requests(1)
        _, expected_query_count = count_items_and_queries(visitor_client, request, 1)
        item_count, query_count = count_items_and_queries(visitor_client, request, MAX_PAGE_SIZE)

        assert query_count == expected_query_count, scenario.name
        if item_count > 1:
            routes_with_several_items.add(route)

    assert routes_with_several_items == paginated_routes
