"""Create incentive notices."""

import sqlalchemy as sa
from alembic import op

revision = "incentives"
down_revision = "notifications"


def upgrade() -> None:
    op.create_table(
        "incentive_notices",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("site", sa.Text, nullable=False),
        sa.Column("industry", sa.String(32), nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("amount_won", sa.Integer, nullable=False),
        sa.Column("valid_date", sa.Date, nullable=False),
        sa.Column("recipient_count", sa.Integer),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "incentive_notices", ["created_at", "id"])
    op.create_index(None, "incentive_notices", ["valid_date", "id"])
    op.create_index(
        "ix_incentive_notices_unsent",
        "incentive_notices",
        ["created_at"],
        postgresql_where=sa.text("recipient_count IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("incentive_notices")
