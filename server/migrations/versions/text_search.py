"""Create the SQL functions behind `harupum.core.text_search`."""

from alembic import op

revision = "text_search"
down_revision = None


def upgrade() -> None:
    op.execute(
        r"""
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN regexp_replace(
            lower(normalize(coalesce(value, ''), NFKC)), '[\s\u200b-\u200d\u2060\ufeff]+', '', 'g'
        )
        """
    )
    # A unigram is a 21-bit code point and a bigram is two of them packed into one integer.
    # GIN compares integers faster than text.
    op.execute(
        """
        CREATE FUNCTION extract_search_grams(value text) RETURNS bigint[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN ARRAY(
            SELECT CAST(ascii(string_to_table(value, NULL)) AS bigint)
            UNION ALL
            SELECT (CAST(ascii(string_to_table(left(value, -1), NULL)) AS bigint) << 21)
                | ascii(string_to_table(substr(value, 2), NULL))
        )
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION extract_search_grams")
    op.execute("DROP FUNCTION normalize_search_text")
