"""Create the essentials items."""

import sqlalchemy as sa
from alembic import op

revision = "essentials"
down_revision = "draws"


def upgrade() -> None:
    op.create_table(
        "essential_items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("image_file_name", sa.Text, nullable=False, unique=True),
        sa.Column("affiliate_url", sa.Text, nullable=False),
        sa.Column("sort_order", sa.Integer, nullable=False),
    )
    op.create_index(None, "essential_items", ["category", "sort_order", "id"])


def downgrade() -> None:
    op.drop_table("essential_items")
