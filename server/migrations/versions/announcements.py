"""Create the announcements."""

import sqlalchemy as sa
from alembic import op

revision = "announcements"
down_revision = "site_pay_bins"


def upgrade() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "announcements", ["created_at", "id"])


def downgrade() -> None:
    op.drop_table("announcements")
