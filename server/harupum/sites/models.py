from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.models import Base, UuidPrimaryKey
from harupum.core.text_search import create_search_column, create_search_index


class Site(Base):
    """One name key. After a merge the row stays as an alias of its canonical site."""

    __tablename__ = "sites"
    __table_args__ = (create_search_index("sites"),)

    id: Mapped[UuidPrimaryKey]
    # The spelling of the first post that named the site.
    name: Mapped[str]
    name_key: Mapped[str] = mapped_column(unique=True)
    # Equals `id` unless the site was merged. It never refers to an alias.
    canonical_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    search_text: Mapped[str] = create_search_column("name_key")
