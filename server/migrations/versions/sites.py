"""Create the sites and their review aggregates."""

import sqlalchemy as sa
from alembic import op

revision = "sites"
down_revision = "incentives"


def upgrade() -> None:
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("name_key", sa.Text, nullable=False, unique=True),
        sa.Column("canonical_id", sa.Uuid, sa.ForeignKey("sites.id"), nullable=False, index=True),
        sa.Column(
            "search_text",
            sa.Text,
            sa.Computed("normalize_search_text(name_key)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_sites_search_text",
        "sites",
        [sa.text("extract_search_grams(search_text)")],
        postgresql_using="gin",
    )
    op.create_table(
        "site_tallies",
        sa.Column("site_id", sa.Uuid, sa.ForeignKey("sites.id"), primary_key=True),
        sa.Column("metric", sa.String(32), primary_key=True),
        sa.Column("value", sa.Integer, primary_key=True),
        sa.Column("member_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "site_summaries",
        sa.Column("site_id", sa.Uuid, sa.ForeignKey("sites.id"), primary_key=True),
        sa.Column("has_visible_posts", sa.Boolean, nullable=False),
        sa.Column("review_count", sa.Integer, nullable=False),
        sa.Column("average_rating", sa.Double),
        sa.Column("median_pay_won", sa.Integer),
        sa.Column("latest_review_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        None,
        "site_summaries",
        ["review_count", "site_id"],
        postgresql_where=sa.text("has_visible_posts"),
    )


def downgrade() -> None:
    op.drop_table("site_summaries")
    op.drop_table("site_tallies")
    op.drop_table("sites")
