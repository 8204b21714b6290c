from datetime import timedelta

from dev.seed.accounts import SeedMembers
from harupum.core.extensions import db
from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.incentives.alerts import send_alert
from harupum.incentives.models import IncentiveNotice
from harupum.notifications.models import AlertPref

# Site, industry, region, amount in won, and the days from today to the valid date.
SAMPLE_NOTICES = (
    ("구미 전자부품 공장 특근", Industry.MANUFACTURING, "47190", 40_000, -2),
    ("강남 오피스 빌딩 새벽 청소", Industry.CLEANING, "11680", 15_000, 6),
    ("부산 해운대 우천 배달", Industry.DELIVERY, "26350", 20_000, 1),
    ("평택 고덕 현장 주말 조공", Industry.CONSTRUCTION, "41220", 25_000, 4),
    ("이천 마장 물류센터 야간조", Industry.LOGISTICS, "41500", 50_000, 2),
)


def seed_incentives(members: SeedMembers) -> None:
    db.session.add(
        AlertPref(
            user_id=members.member.id,
            incentives=True,
            min_amount_won=30_000,
            regions=["41000"],
            draw_results=True,
            replies=True,
        )
    )
    for site, industry, region, amount_won, day_count in SAMPLE_NOTICES:
        notice = IncentiveNotice(
            site=site,
            industry=industry,
            region=region,
            amount_won=amount_won,
            valid_date=get_korea_today() + timedelta(days=day_count),
        )
        db.session.add(notice)
        db.session.flush()
        send_alert(notice)
