import pytest

from benchmarks.scenarios.registry import SCENARIOS, find_routes_without_scenario
from benchmarks.support.load import send_requests


def test_every_route_has_a_benchmark_scenario(app):
    assert find_routes_without_scenario(app) == set()


def test_scenario_names_are_unique():
    assert len({scenario.name for scenario in SCENARIOS}) == len(SCENARIOS)


@pytest.mark.usefixtures("benchmark_data")
def test_server_accepts_every_scenario(app, live_server_url):
    port = int(live_server_url.rpartition(":")[2])
    errors_by_name = {}

    for scenario in SCENARIOS:
        try:
            with app.app_context():
                requests = scenario.build_requests(1)
            send_requests(port, requests)
        except RuntimeError as error:
            errors_by_name[scenario.name] = str(error)

    assert errors_by_name == {}
