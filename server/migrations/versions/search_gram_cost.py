"""Tell the planner that `extract_search_grams` is expensive.

At the default cost, it plans a frequent keyword as a sequential scan that calls the function for
every row.
"""

from alembic import op

revision = "search_gram_cost"
down_revision = "moderation_snapshots"


def upgrade() -> None:
    op.execute("ALTER FUNCTION extract_search_grams COST 10000")


def downgrade() -> None:
    op.execute("ALTER FUNCTION extract_search_grams COST 100")
