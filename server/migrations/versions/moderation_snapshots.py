"""Store the nickname at the time of a block and the site name at the time of a report."""

import sqlalchemy as sa
from alembic import op

revision = "moderation_snapshots"
down_revision = "announcements"


def upgrade() -> None:
    op.add_column("reports", sa.Column("reported_site_name", sa.Text))
    op.add_column(
        "blocks", sa.Column("blocked_nickname", sa.Text, nullable=False, server_default="")
    )
    op.execute("DELETE FROM blocks USING users WHERE users.id = blocked_id AND status = 'deleted'")
    op.execute(
        "UPDATE blocks SET blocked_nickname = nickname FROM users WHERE users.id = blocked_id"
    )


def downgrade() -> None:
    op.drop_column("blocks", "blocked_nickname")
    op.drop_column("reports", "reported_site_name")
