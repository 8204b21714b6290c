import factory

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.incentives.models import IncentiveNotice
from tests.support.factories import ModelFactory

SEOUL = "11000"
GYEONGGI = "41000"
SUWON = "41110"
ICHEON = "41500"


class IncentiveNoticeFactory(ModelFactory):
    """A committed notice whose alert has not been sent."""

    class Meta:
        model = IncentiveNotice

    site = "이천 물류센터"
    industry = Industry.LOGISTICS
    region = ICHEON
    amount_won = 50_000
    valid_date = factory.LazyFunction(get_korea_today)


def publish_notice(client, headers=None, **overrides):
    body = {
        "site": "이천 물류센터",
        "industry": "logistics",
        "region": ICHEON,
        "amountWon": 50_000,
        "validDate": get_korea_today().isoformat(),
    }
    return client.post("/incentives", json=body | overrides, headers=headers)
