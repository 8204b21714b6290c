"""Create the ticket ledger."""

import sqlalchemy as sa
from alembic import op

revision = "tickets"
down_revision = "accounts"


def upgrade() -> None:
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("week_id", sa.Text, nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("ref_id", sa.Uuid, index=True),
        sa.Column("korea_date", sa.Date, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "tickets", ["week_id", "id"])
    op.create_index(None, "tickets", ["user_id", "week_id"])
    op.create_index(None, "tickets", ["user_id", "korea_date"])
    op.create_index(
        "uq_tickets_daily_checkin",
        "tickets",
        ["user_id", "korea_date"],
        unique=True,
        postgresql_where=sa.text("reason = 'checkin'"),
    )
    op.create_table("closed_weeks", sa.Column("week_id", sa.Text, primary_key=True))


def downgrade() -> None:
    op.drop_table("closed_weeks")
    op.drop_table("tickets")
