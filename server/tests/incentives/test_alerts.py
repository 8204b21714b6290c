from datetime import date, datetime
from functools import partial
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from harupum.accounts.sessions import get_member_room
from harupum.core.extensions import db
from harupum.core.korea_time import KOREA_TIMEZONE
from harupum.incentives.alerts import lock_next_unsent_notice, send_alert
from harupum.incentives.tasks import send_incentive_alerts
from harupum.notifications import dispatch
from tests.incentives.helpers import (
    GYEONGGI,
    ICHEON,
    SEOUL,
    SUWON,
    IncentiveNoticeFactory,
    publish_notice,
)
from tests.notifications.helpers import (
    AlertPrefFactory,
    get_inbox,
    get_pending,
    get_unread_count,
    register_push_token,
)
from tests.support.concurrency import (
    TIMEOUT_SECONDS,
    run_simultaneously,
    start_in_transaction,
    wait_until_blocked,
)

VALID_DATE = date(2099, 3, 2)
LAST_VALID_INSTANT = datetime(2099, 3, 2, 23, 59, 59, tzinfo=KOREA_TIMEZONE)
FIRST_EXPIRED_INSTANT = datetime(2099, 3, 3, tzinfo=KOREA_TIMEZONE)


@pytest.fixture
def subscriber_client(member_client, member):
    """The client of a member who receives every incentive alert."""
    AlertPrefFactory(user_id=member.id)
    register_push_token(member_client)
    return member_client


@pytest.mark.parametrize(
    ("preferences", "notice", "expected_count"),
    [
        pytest.param({"min_amount_won": 30_000}, {"amountWon": 30_000}, 1, id="equal amount"),
        pytest.param({"min_amount_won": 30_000}, {"amountWon": 29_999}, 0, id="one won less"),
        pytest.param({"min_amount_won": None}, {"amountWon": 1}, 1, id="no minimum"),
        pytest.param({"regions": [ICHEON]}, {"region": ICHEON}, 1, id="same city"),
        pytest.param({"regions": [SUWON]}, {"region": ICHEON}, 0, id="another city"),
        pytest.param({"regions": [SEOUL]}, {"region": ICHEON}, 0, id="another province"),
        pytest.param({"regions": [GYEONGGI]}, {"region": ICHEON}, 1, id="province preference"),
        pytest.param({"regions": [ICHEON]}, {"region": GYEONGGI}, 1, id="province notice"),
        pytest.param({"regions": [GYEONGGI, ICHEON]}, {"region": ICHEON}, 1, id="two matches"),
        pytest.param({"regions": []}, {"region": SEOUL}, 1, id="no selected region"),
        pytest.param({"incentives": False}, {}, 0, id="alerts off"),
    ],
)
def test_matching(member_client, moderator_client, member, preferences, notice, expected_count):
    AlertPrefFactory(user_id=member.id, **preferences)

    assert publish_notice(moderator_client, **notice).status_code == 201

    assert len(get_inbox(member_client)) == expected_count


def test_member_with_default_preferences_gets_no_alert(member_client, moderator_client):
    publish_notice(moderator_client)

    assert get_inbox(member_client) == []


def test_alert_describes_the_notice(subscriber_client, moderator_client):
    notice = publish_notice(moderator_client).json

    [alert] = get_pending(subscriber_client)
    assert alert["incentive"] == {
        "noticeId": notice["id"],
        "site": "이천 물류센터",
        "amountWon": 50_000,
        "validDate": notice["validDate"],
    }


def test_reach_equals_the_recipient_count(moderator_client):
    AlertPrefFactory.create_batch(2, regions=[GYEONGGI])
    AlertPrefFactory(regions=[SEOUL])

    reach = moderator_client.get(f"/incentives/reach?region={ICHEON}&amountWon=50000").json
    publish_notice(moderator_client, region=ICHEON, amountWon=50_000)

    [notice] = moderator_client.get("/incentives/history").json["items"]
    assert reach["memberCount"] == notice["recipientCount"] == 2


def test_socket_event_reaches_each_recipient_once(moderator_client, socket_events, monkeypatch):
    monkeypatch.setattr(dispatch, "ROOMS_PER_REDIS_MESSAGE", 2)
    expected_rooms = [get_member_room(pref.user_id) for pref in AlertPrefFactory.create_batch(5)]

    publish_notice(moderator_client)

    assert sorted(room for event in socket_events for room in event.room) == sorted(expected_rooms)


def test_notice_published_during_a_broker_outage_is_sent_by_the_next_run(
    subscriber_client, moderator_client
):
    with patch.object(send_incentive_alerts, "delay", side_effect=OperationalError):
        assert publish_notice(moderator_client).status_code == 201
    assert get_inbox(subscriber_client) == []

    send_incentive_alerts()

    assert len(get_pending(subscriber_client)) == 1


def test_sending_is_scheduled(app):
    assert send_incentive_alerts.name in app.extensions["celery"].conf.beat_schedule


def test_send_that_was_rolled_back_is_repeated(subscriber_client):
    IncentiveNoticeFactory()
    send_alert(lock_next_unsent_notice())
    db.session.rollback()

    send_incentive_alerts()

    assert len(get_inbox(subscriber_client)) == 1


def test_simultaneous_and_repeated_runs_send_each_notice_once(subscriber_client):
    IncentiveNoticeFactory.create_batch(3)

    run_simultaneously([send_incentive_alerts] * 4)
    send_incentive_alerts()

    assert len(get_inbox(subscriber_client)) == 3


def test_notice_withdrawn_before_the_send_alerts_no_one(subscriber_client, moderator_client):
    moderator_client.delete(f"/incentives/{IncentiveNoticeFactory().id}")

    send_incentive_alerts()

    assert get_inbox(subscriber_client) == []


def test_notice_expired_before_the_send_alerts_no_one(subscriber_client, time_machine):
    IncentiveNoticeFactory(valid_date=VALID_DATE)
    time_machine.move_to(FIRST_EXPIRED_INSTANT)

    send_incentive_alerts()

    assert get_inbox(subscriber_client) == []


def test_withdrawn_alert_is_no_longer_new(subscriber_client, moderator_client):
    notice = publish_notice(moderator_client).json

    moderator_client.delete(f"/incentives/{notice['id']}")

    assert get_pending(subscriber_client) == []
    assert get_unread_count(subscriber_client) == 0
    assert [item["isExpired"] for item in get_inbox(subscriber_client)] == [True]


def test_withdrawal_during_the_send_expires_the_alert(subscriber_client, moderator_client):
    notice = IncentiveNoticeFactory()
    send_alert(lock_next_unsent_notice())

    withdrawal = start_in_transaction(partial(moderator_client.delete, f"/incentives/{notice.id}"))
    wait_until_blocked()
    db.session.commit()
    withdrawal.result(TIMEOUT_SECONDS)

    assert [item["isExpired"] for item in get_inbox(subscriber_client)] == [True]


@pytest.mark.parametrize(
    ("instant", "expected_count"), [(LAST_VALID_INSTANT, 1), (FIRST_EXPIRED_INSTANT, 0)]
)
def test_alert_is_new_until_midnight_in_korea(
    subscriber_client, time_machine, instant, expected_count
):
    IncentiveNoticeFactory(valid_date=VALID_DATE)
    send_incentive_alerts()

    time_machine.move_to(instant, tick=False)

    assert len(get_pending(subscriber_client)) == expected_count
