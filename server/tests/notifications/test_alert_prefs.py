from functools import partial

import pytest

from tests.support.concurrency import run_simultaneously

DEFAULT_PREFS = {
    "incentives": False,
    "minAmountWon": None,
    "regions": [],
    "drawResults": True,
    "replies": True,
}
CUSTOM_PREFS = {
    "incentives": True,
    "minAmountWon": 30_000,
    "regions": ["11000", "41500"],
    "drawResults": False,
    "replies": False,
}


def test_only_incentive_alerts_are_off_by_default(member_client):
    assert member_client.get("/alert-prefs").json == DEFAULT_PREFS


def test_update_replaces_the_preferences(member_client):
    member_client.put("/alert-prefs", json=DEFAULT_PREFS)

    response = member_client.put("/alert-prefs", json=CUSTOM_PREFS)

    assert response.json == CUSTOM_PREFS
    assert member_client.get("/alert-prefs").json == CUSTOM_PREFS


def test_update_leaves_other_members_unchanged(member_client, other_member_client):
    member_client.put("/alert-prefs", json=CUSTOM_PREFS)

    assert other_member_client.get("/alert-prefs").json == DEFAULT_PREFS


def test_suspended_member_can_change_alerts(suspended_client):
    assert suspended_client.put("/alert-prefs", json=CUSTOM_PREFS).status_code == 200


def test_simultaneous_first_updates_all_succeed(create_client, member):
    requests = [
        partial(create_client(member).put, "/alert-prefs", json=CUSTOM_PREFS) for _ in range(4)
    ]

    assert [response.status_code for response in run_simultaneously(requests)] == [200] * 4


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("minAmountWon", -1),
        ("minAmountWon", 2_000_001),
        ("minAmountWon", 1.5),
        ("regions", ["99999"]),
        ("regions", ["11000"] * 21),
        ("replies", None),
    ],
)
def test_invalid_value_is_refused(member_client, field_name, value):
    response = member_client.put("/alert-prefs", json=CUSTOM_PREFS | {field_name: value})

    assert response.status_code == 422
    assert list(response.json["details"]) == [field_name]
