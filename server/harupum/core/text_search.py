"""Substring search that ignores spacing, letter case and character width.

`pg_trgm` cannot index two-syllable Korean words, so a searchable table has a generated
`search_text` column and a GIN index on its unigrams and bigrams. The `text_search` migration
defines the SQL functions `normalize_search_text` and `extract_search_grams`.
"""

from typing import Any, TypeVarTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Computed,
    Index,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    func,
    select,
    text,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute, MappedColumn, mapped_column

MAX_KEYWORD_LENGTH = 50
PROBE_ROW_COUNT = 2_000

Columns = TypeVarTuple("Columns")


def create_search_column(*source_column_names: str) -> MappedColumn[str]:
    """Declare the generated `search_text` column of a model."""
    parts = [f"normalize_search_text({name})" for name in source_column_names]
    # The space keeps a word from matching across two columns.
    return mapped_column(Text, Computed(" || ' ' || ".join(parts), persisted=True), deferred=True)


def create_search_index(table_name: str) -> Index:
    """Declare the GIN index on the `search_text` column of `table_name`."""
    return Index(
        f"ix_{table_name}_search_text",
        text("extract_search_grams(search_text)"),
        postgresql_using="gin",
    )


def match_keyword(search_text: SQLColumnExpression[str], keyword: str) -> ColumnElement[bool]:
    """Build an indexable condition: `search_text` contains every word of `keyword`.

    Use `filter_by_keyword` for an ordered, limited statement.
    """
    gram_conditions = [
        func.extract_search_grams(search_text).bool_op("@>")(func.extract_search_grams(word))
        for word in _normalize_words(keyword)
    ]
    return and_(_contains_words(search_text, keyword), *gram_conditions)


def filter_by_keyword(
    statement: Select[*Columns],
    keyword: str,
    *,
    primary_key: InstrumentedAttribute[Any],
    search_text: InstrumentedAttribute[str],
    row_count: int,
    probe_statement: Select[Any, str] | None = None,
) -> Select[*Columns]:
    """Restrict `statement` so that its first `row_count` rows are its first matches of `keyword`.

    `statement` must already have its filters, its cursor condition and its order.

    The GIN index is unordered, so it is slow for a frequent keyword, and an ordered scan is slow
    for a rare one. The planner cannot estimate which applies. The query therefore probes the first
    `PROBE_ROW_COUNT` rows in order, and reads the GIN index only if they hold too few matches.
    If no index has the order of `statement`, `probe_statement` selects the `primary_key` and the
    `search_text` of those rows.
    """
    if probe_statement is None:
        probe_statement = statement.with_only_columns(primary_key, search_text)
    probe = probe_statement.limit(PROBE_ROW_COUNT).subquery()
    probe_matches = (
        select(probe.c[0]).where(_contains_words(probe.c[1], keyword)).limit(row_count).subquery()
    )
    probe_keys = select(func.array_agg(probe_matches.c[0])).having(func.count() == row_count)
    # A slice takes the place of LIMIT, which would make the planner prefer the ordered scan.
    all_matches = (
        statement.with_only_columns(primary_key)
        .where(match_keyword(search_text, keyword))
        .limit(None)
        .correlate(None)
    )
    all_keys = func.array(all_matches.scalar_subquery(), type_=ARRAY(primary_key.type))
    matching_keys = func.coalesce(probe_keys.scalar_subquery(), all_keys[1:row_count])
    return statement.where(primary_key == any_(matching_keys))


def _normalize_words(keyword: str) -> list[ColumnElement[str]]:
    return [func.normalize_search_text(word) for word in keyword.split()]


def _contains_words(search_text: SQLColumnExpression[str], keyword: str) -> ColumnElement[bool]:
    return and_(true(), *(func.strpos(search_text, word) > 0 for word in _normalize_words(keyword)))
