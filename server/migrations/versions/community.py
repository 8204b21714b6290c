"""Create posts, their images, likes and comments."""

import sqlalchemy as sa
from alembic import op

revision = "community"
down_revision = "sites"

SEARCH_EXPRESSION = (
    "normalize_search_text(title) || ' ' || normalize_search_text(body)"
    " || ' ' || normalize_search_text(site_name)"
)


def upgrade() -> None:
    _create_posts()
    _create_post_indexes()
    op.create_table(
        "post_images",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("uploader_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("post_id", sa.Uuid, sa.ForeignKey("posts.id")),
        sa.Column("sort_order", sa.SmallInteger, nullable=False),
        sa.Column("file_name", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "post_images", ["post_id", "sort_order"])
    op.create_index(
        None, "post_images", ["uploader_id"], postgresql_where=sa.text("post_id IS NULL")
    )
    op.create_table(
        "post_likes",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("post_id", sa.Uuid, sa.ForeignKey("posts.id"), primary_key=True, index=True),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("post_id", sa.Uuid, sa.ForeignKey("posts.id"), nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("hidden_reason", sa.String(32)),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "comments", ["post_id", "created_at", "id"])


def downgrade() -> None:
    op.drop_table("comments")
    op.drop_table("post_likes")
    op.drop_table("post_images")
    op.drop_table("posts")


def _create_posts() -> None:
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("like_count", sa.Integer, nullable=False),
        sa.Column("comment_count", sa.Integer, nullable=False),
        sa.Column("board", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("hidden_reason", sa.String(32)),
        sa.Column("edited_at", sa.DateTime(timezone=True)),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("site_id", sa.Uuid, sa.ForeignKey("sites.id")),
        sa.Column("site_name", sa.Text),
        sa.Column(
            "search_text", sa.Text, sa.Computed(SEARCH_EXPRESSION, persisted=True), nullable=False
        ),
        sa.Column("industry", sa.String(32)),
        sa.Column("rating", sa.SmallInteger),
        sa.Column("paid_on_time", sa.Boolean),
        sa.Column("breaks_kept", sa.Boolean),
        sa.Column("safety_gear_provided", sa.Boolean),
        sa.Column("meal_provided", sa.Boolean),
        sa.Column("shuttle_provided", sa.Boolean),
        sa.Column("pay_won", sa.Integer),
    )
    # Free space in each page lets a counter update skip the indexes, the GIN index above all.
    op.execute("ALTER TABLE posts SET (fillfactor = 85)")


def _create_post_indexes() -> None:
    partial_indexes = [
        (["created_at", "id"], "status = 'visible'"),
        (["board", "created_at", "id"], "status = 'visible'"),
        (["site_id", "board", "created_at", "id"], "status = 'visible' AND site_id IS NOT NULL"),
        (["site_id", "author_id", "created_at", "id"], "site_id IS NOT NULL"),
    ]
    for column_names, predicate in partial_indexes:
        op.create_index(None, "posts", column_names, postgresql_where=sa.text(predicate))
    op.create_index(None, "posts", ["author_id", "created_at", "id"])
    op.create_index(
        "ix_posts_search_text",
        "posts",
        [sa.text("extract_search_grams(search_text)")],
        postgresql_using="gin",
    )
