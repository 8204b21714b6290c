"""Create draws, their entries and winners, and vouchers."""

import sqlalchemy as sa
from alembic import op

revision = "draws"
down_revision = "community"


def upgrade() -> None:
    op.create_table(
        "draws",
        sa.Column("week_id", sa.Text, primary_key=True),
        sa.Column("status", sa.String(32), nullable=False, index=True),
        sa.Column("prize", sa.Text, nullable=False),
        sa.Column("prize_count", sa.Integer, nullable=False),
        sa.Column("ticket_count", sa.Integer),
        sa.Column("entries_hash", sa.Text),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("last_fetch_at", sa.DateTime(timezone=True)),
        sa.Column("last_fetch_error", sa.Text),
        sa.Column("operator_alerted_at", sa.DateTime(timezone=True)),
        sa.Column("winning_numbers", sa.ARRAY(sa.Integer)),
        sa.Column("bonus", sa.Integer),
        sa.Column("is_entered_by_operator", sa.Boolean, nullable=False),
    )
    op.create_table(
        "draw_entries",
        sa.Column("week_id", sa.Text, primary_key=True),
        sa.Column("ticket_index", sa.Integer, primary_key=True),
        sa.Column("ticket_id", sa.Uuid, nullable=False, unique=True),
    )
    op.create_table(
        "vouchers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("prize", sa.Text, nullable=False, index=True),
        sa.Column("code", sa.Text, nullable=False),
        sa.Column("code_key", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "draw_winners",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("week_id", sa.Text, sa.ForeignKey("draws.week_id"), nullable=False),
        sa.Column("prize_index", sa.Integer, nullable=False),
        sa.Column("ticket_index", sa.Integer, nullable=False),
        sa.Column("ticket_id", sa.Uuid, nullable=False),
        sa.Column("is_awarded", sa.Boolean, nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("voucher_id", sa.Uuid, sa.ForeignKey("vouchers.id"), unique=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("week_id", "ticket_index"),
    )
    op.create_index(None, "draw_winners", ["user_id", "week_id", "id"])


def downgrade() -> None:
    op.drop_table("draw_winners")
    op.drop_table("vouchers")
    op.drop_table("draw_entries")
    op.drop_table("draws")
