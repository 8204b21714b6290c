"""Create job listings, their region index and the source states."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "jobs"
down_revision = "tickets"


def upgrade() -> None:
    op.create_table(
        "job_listings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("source_id", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("company", sa.Text, nullable=False),
        sa.Column("industry", sa.String(32), nullable=False),
        sa.Column("region_codes", ARRAY(sa.Text), nullable=False),
        sa.Column("pay_text", sa.Text, nullable=False),
        sa.Column("pay_period", sa.String(32)),
        sa.Column("pay_min_won", sa.Integer),
        sa.Column("pay_max_won", sa.Integer),
        sa.Column("employment_type", sa.Text),
        sa.Column("work_schedule", sa.Text),
        sa.Column("career", sa.Text),
        sa.Column("education", sa.Text),
        sa.Column("url", sa.Text, nullable=False),
        sa.Column("posted_on", sa.Date, nullable=False),
        sa.Column("closes_on", sa.Date),
        sa.Column("expires_on", sa.Date, nullable=False),
        sa.Column("last_seen_run_number", sa.Integer, nullable=False),
        sa.Column("duplicate_key", sa.Text, nullable=False, index=True),
        sa.Column("title_key", sa.Text, nullable=False),
        sa.Column("is_title_truncated", sa.Boolean, nullable=False),
        sa.Column("is_duplicate", sa.Boolean, nullable=False),
        sa.Column(
            "search_text",
            sa.Text,
            sa.Computed(
                "normalize_search_text(company) || ' ' || normalize_search_text(title)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.UniqueConstraint("provider", "source_id"),
    )
    op.create_index(None, "job_listings", ["posted_on", "id"])
    op.create_index(None, "job_listings", ["industry", "posted_on", "id"])
    op.create_index(None, "job_listings", ["pay_period", "posted_on", "id"])
    op.create_index(
        "ix_job_listings_search_text",
        "job_listings",
        [sa.text("extract_search_grams(search_text)")],
        postgresql_using="gin",
    )
    op.create_table(
        "job_listing_regions",
        sa.Column(
            "listing_id",
            sa.Uuid,
            sa.ForeignKey("job_listings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("region_code", sa.Text, primary_key=True),
        sa.Column("industry", sa.String(32), nullable=False),
        sa.Column("pay_period", sa.String(32)),
        sa.Column("posted_on", sa.Date, nullable=False),
    )
    for index_name, filter_columns in [
        ("ix_job_listing_regions_newest", ["region_code"]),
        ("ix_job_listing_regions_industry", ["region_code", "industry"]),
        ("ix_job_listing_regions_pay_period", ["region_code", "pay_period"]),
    ]:
        op.create_index(
            index_name, "job_listing_regions", [*filter_columns, "posted_on", "listing_id"]
        )
    op.create_table(
        "job_source_states",
        sa.Column("provider", sa.String(32), primary_key=True),
        sa.Column("run_number", sa.Integer, nullable=False),
        sa.Column("last_run_at", sa.DateTime(timezone=True)),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("last_full_scan_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.Text),
        sa.Column("consecutive_failure_count", sa.Integer, nullable=False),
        sa.Column("stored_count", sa.Integer, nullable=False),
        sa.Column("dropped_count", sa.Integer, nullable=False),
        sa.Column("malformed_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("job_source_states")
    op.drop_table("job_listing_regions")
    op.drop_table("job_listings")
