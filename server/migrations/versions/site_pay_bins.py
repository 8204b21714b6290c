"""Round the tallied pay amounts down to 5,000 won."""

import sqlalchemy as sa
from alembic import op

revision = "site_pay_bins"
down_revision = "moderation"


def upgrade() -> None:
    _recount_pay(bin_won=5_000)


def downgrade() -> None:
    _recount_pay(bin_won=1)


def _recount_pay(*, bin_won: int) -> None:
    op.execute("DELETE FROM site_tallies WHERE metric = 'pay_won'")
    statement = sa.text(
        """
        INSERT INTO site_tallies (site_id, metric, value, member_count)
        SELECT site_id, 'pay_won', pay_won - mod(pay_won, :bin_won) AS value, count(*)
        FROM (
            SELECT DISTINCT ON (site_id, author_id) site_id, pay_won
            FROM posts
            WHERE board = 'review' AND status = 'visible'
            ORDER BY site_id, author_id, created_at DESC, id DESC
        ) AS latest_reviews
        WHERE pay_won IS NOT NULL
        GROUP BY site_id, value
        """
    )
    op.execute(statement.bindparams(bin_won=bin_won))
