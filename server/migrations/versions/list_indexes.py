"""Index the lists whose cost grew with one site's, member's or post's history."""

import sqlalchemy as sa
from alembic import op

revision = "list_indexes"
down_revision = "search_gram_cost"


def upgrade() -> None:
    op.create_index("ix_users_status_suspended_until", "users", ["status", "suspended_until"])
    op.create_index(
        "ix_posts_site_id_created_at_id",
        "posts",
        ["site_id", "created_at", "id"],
        postgresql_where=sa.text("status = 'visible' AND site_id IS NOT NULL"),
    )
    op.create_index(
        "ix_reports_unresolved", "reports", ["target_id"], postgresql_where=sa.text("NOT resolved")
    )
    op.create_index(
        "ix_notification_pending",
        "notification_recipients",
        ["user_id", "created_at", "notification_id"],
        postgresql_where=sa.text("NOT is_read AND NOT is_delivered"),
    )


def downgrade() -> None:
    op.drop_index("ix_notification_pending")
    op.drop_index("ix_reports_unresolved")
    op.drop_index("ix_posts_site_id_created_at_id")
    op.drop_index("ix_users_status_suspended_until")
