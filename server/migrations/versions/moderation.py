"""Create reports, moderation cases and suspensions."""

import sqlalchemy as sa
from alembic import op

revision = "moderation"
down_revision = "essentials"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("target_type", sa.String(32), nullable=False),
        sa.Column("target_id", sa.Uuid, nullable=False),
        sa.Column("reporter_id", sa.Uuid, sa.ForeignKey("users.id"), index=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("resolved", sa.Boolean, nullable=False),
        sa.Column("reported_title", sa.Text),
        sa.Column("reported_body", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("target_id", "reporter_id"),
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("target_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decision_due_at", sa.DateTime(timezone=True)),
    )
    op.create_index(None, "moderation_cases", ["status", "queued_at", "id"])
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, unique=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "suspensions", ["suspended_at", "id"])


def downgrade() -> None:
    op.drop_table("suspensions")
    op.drop_table("moderation_cases")
    op.drop_table("reports")
