"""Create users, blocks, idempotency records and the audit log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "accounts"
down_revision = "text_search"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("nickname", sa.Text),
        sa.Column("nickname_key", sa.Text, unique=True),
        sa.Column("birth_year", sa.Integer),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("suspended_until", sa.DateTime(timezone=True)),
        sa.Column("recovery_code_hash", sa.Text),
        sa.Column("registration_key_hash", sa.Text),
        sa.Column("token_subject", sa.Uuid, nullable=False, unique=True),
        sa.Column("session_version", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("blocked_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "blocked_id"),
        sa.CheckConstraint("user_id <> blocked_id", name="not_self"),
    )
    op.create_index(None, "blocks", ["user_id", "created_at", "id"])
    op.create_table(
        "idempotency_records",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("path", sa.Text, nullable=False),
        sa.Column("response_status", sa.Integer),
        sa.Column("response_body", sa.Text),
        sa.Column("resource_id", sa.Text, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("moderator_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("action", sa.Text, nullable=False),
        sa.Column("target_type", sa.Text, nullable=False),
        sa.Column("target_id", sa.Text),
        sa.Column("details", JSONB, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "audit_entries", ["created_at", "id"])


def downgrade() -> None:
    op.drop_table("audit_entries")
    op.drop_table("idempotency_records")
    op.drop_table("blocks")
    op.drop_table("users")
