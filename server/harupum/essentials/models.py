from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.models import Base, UuidPrimaryKey


class EssentialCategory(StrEnum):
    SHOES = "shoes"
    GLOVES = "gloves"
    WORKWEAR = "workwear"
    SUMMER = "summer"
    OTHER = "other"


class EssentialItem(Base):
    __tablename__ = "essential_items"
    __table_args__ = (Index(None, "category", "sort_order", "id"),)

    id: Mapped[UuidPrimaryKey]
    category: Mapped[EssentialCategory]
    name: Mapped[str]
    image_file_name: Mapped[str] = mapped_column(unique=True)
    affiliate_url: Mapped[str]
    sort_order: Mapped[int]

    @property
    def image_url(self) -> str:
        return f"/essentials/images/{self.image_file_name}"
