from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class NoticeStatus(StrEnum):
    VALID = "valid"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


class IncentiveNotice(Base):
    __tablename__ = "incentive_notices"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "valid_date", "id"),
        Index(
            "ix_incentive_notices_unsent",
            "created_at",
            postgresql_where=text("recipient_count IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    site: Mapped[str]
    industry: Mapped[Industry]
    region: Mapped[str]
    amount_won: Mapped[int]
    # The notice expires at the end of this Korea date.
    valid_date: Mapped[date]
    # Null until the worker has handled the notice. It commits together with the alerts.
    recipient_count: Mapped[int | None]
    withdrawn_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def status(self) -> NoticeStatus:
        if self.withdrawn_at is not None:
            return NoticeStatus.WITHDRAWN
        return NoticeStatus.EXPIRED if self.valid_date < get_korea_today() else NoticeStatus.VALID
