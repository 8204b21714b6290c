"""Create notifications, their recipients, push tokens and alert preferences."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "notifications"
down_revision = "jobs"


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("event_key", sa.Text, unique=True),
        sa.Column("details", JSONB, nullable=False),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("users.id"), index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "notification_recipients",
        sa.Column(
            "notification_id",
            sa.Uuid,
            sa.ForeignKey("notifications.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_delivered", sa.Boolean, nullable=False),
        sa.Column("is_read", sa.Boolean, nullable=False),
        sa.Index("ix_notification_inbox", "user_id", "created_at", "notification_id"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("token", sa.Text, nullable=False),
    )
    op.create_table(
        "alert_prefs",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("incentives", sa.Boolean, nullable=False),
        sa.Column("min_amount_won", sa.Integer),
        sa.Column("regions", ARRAY(sa.Text), nullable=False),
        sa.Column("draw_results", sa.Boolean, nullable=False),
        sa.Column("replies", sa.Boolean, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("alert_prefs")
    op.drop_table("push_tokens")
    op.drop_table("notification_recipients")
    op.drop_table("notifications")
