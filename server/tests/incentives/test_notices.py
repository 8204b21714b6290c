from datetime import timedelta
from uuid import uuid4

import pytest

from harupum.audit.models import AuditEntry
from harupum.core.korea_time import get_korea_today, get_utc_now
from harupum.incentives.models import IncentiveNotice
from tests.incentives.helpers import IncentiveNoticeFactory, publish_notice
from tests.support.queries import count_rows


def get_date_after(day_count):
    return get_korea_today() + timedelta(days=day_count)


def test_list_holds_valid_notices_soonest_first(member_client):
    IncentiveNoticeFactory(site="tomorrow", valid_date=get_date_after(1))
    IncentiveNoticeFactory(site="today")
    IncentiveNoticeFactory(site="expired", valid_date=get_date_after(-1))
    IncentiveNoticeFactory(site="withdrawn", withdrawn_at=get_utc_now())

    first_page = member_client.get("/incentives?limit=1").json
    last_page = member_client.get(f"/incentives?cursor={first_page['nextCursor']}").json

    sites = [item["site"] for item in first_page["items"] + last_page["items"]]
    assert sites == ["today", "tomorrow"]


def test_history_holds_every_status_newest_first(moderator_client):
    IncentiveNoticeFactory(valid_date=get_date_after(-1))
    IncentiveNoticeFactory(withdrawn_at=get_utc_now())
    IncentiveNoticeFactory()

    items = moderator_client.get("/incentives/history").json["items"]

    assert [item["status"] for item in items] == ["valid", "withdrawn", "expired"]


def test_member_can_see_that_a_notice_was_withdrawn(member_client):
    notice = IncentiveNoticeFactory(withdrawn_at=get_utc_now())

    assert member_client.get(f"/incentives/{notice.id}").json["status"] == "withdrawn"


def test_member_cannot_publish(member_client):
    assert publish_notice(member_client).status_code == 403


def test_repeated_publish_creates_one_notice_and_audit_entry(moderator_client):
    headers = {"Idempotency-Key": str(uuid4())}

    first_response = publish_notice(moderator_client, headers)
    second_response = publish_notice(moderator_client, headers)

    assert second_response.json == first_response.json
    assert count_rows(IncentiveNotice) == 1
    assert count_rows(AuditEntry, AuditEntry.action == "publish_incentive") == 1


def test_repeated_withdrawal_succeeds_with_one_audit_entry(moderator_client):
    path = f"/incentives/{IncentiveNoticeFactory().id}"

    assert [moderator_client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert count_rows(AuditEntry, AuditEntry.action == "withdraw_incentive") == 1


def test_withdrawing_an_unknown_notice_is_refused(moderator_client):
    assert moderator_client.delete(f"/incentives/{uuid4()}").status_code == 404


def test_site_with_a_phone_number_is_refused(moderator_client):
    response = publish_notice(moderator_client, site="물류센터 010-1234-5678")

    assert response.json["code"] == "contact_details_detected"


@pytest.mark.parametrize(("day_count", "expected_status"), [(-1, 422), (365, 201), (366, 422)])
def test_valid_date_range(moderator_client, day_count, expected_status):
    response = publish_notice(moderator_client, validDate=get_date_after(day_count).isoformat())

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("site", " "),
        ("site", "가" * 61),
        ("industry", "farming"),
        ("region", "99999"),
        ("amountWon", 0),
        ("amountWon", 2_000_001),
    ],
)
def test_invalid_value_is_refused(moderator_client, field_name, value):
    response = publish_notice(moderator_client, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json["details"]) == [field_name]
