from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
