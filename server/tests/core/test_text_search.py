import unicodedata
from datetime import timedelta

import pytest
from sqlalchemy import select

from harupum.community.models import Board, Post
from harupum.core import text_search
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now


@pytest.fixture
def add_posts(member):
    def add(*titles, body="본문"):
        now = get_utc_now()
        db.session.add_all(
            Post(
                author_id=member.id,
                board=Board.FREE,
                title=title,
                body=body,
                created_at=now + timedelta(seconds=index),
            )
            for index, title in enumerate(titles)
        )

    return add


def search_titles(keyword, row_count=10):
    statement = text_search.filter_by_keyword(
        select(Post.title).order_by(Post.created_at).limit(row_count),
        keyword,
        primary_key=Post.id,
        search_text=Post.search_text,
        row_count=row_count,
    )
    return db.session.scalars(statement).all()


@pytest.mark.parametrize("row_count", [pytest.param(1, id="probe"), pytest.param(2, id="index")])
@pytest.mark.parametrize(
    ("title", "keyword"),
    [
        ("야간 물류센터", "물류"),
        ("점심밥 후기", "밥"),
        ("맛있는 밥", "밥"),
        ("물류 센터", "물류센터"),
        ("물류센터", "물류 센터"),
        ("물류\u200b센터", "물류센터"),
        ("셔틀 타고 동탄까지", "동탄 셔틀"),
        ("Abc 택배", "aBC"),
        ("ＡＢＣ１ 택배", "abc1"),
        ("ABC1 택배", "ａｂｃ１"),
        ("야간 물류", unicodedata.normalize("NFD", "물류")),
        ("수수료 10%", "10%"),
        ("웃기네 ㅋㅋ", "ㅋㅋ"),
        ("최고👍", "👍"),
        ("it's a \\ test", "'s a \\"),
    ],
)
def test_keyword_matches(add_posts, title, keyword, row_count):
    add_posts("다른 글", title)

    assert search_titles(keyword, row_count) == [title]


@pytest.mark.parametrize(
    ("title", "keyword"),
    [
        ("물류센터", "%"),
        ("물류센터", "물_센터"),
        ("물류 분류센터", "물류센터"),
        ("동탄 물류센터", "동탄 셔틀"),
    ],
)
def test_keyword_does_not_match(add_posts, title, keyword):
    add_posts(title)

    assert search_titles(keyword) == []


def test_word_does_not_match_across_two_columns(add_posts):
    add_posts("야간 물류", body="센터 후기")

    assert search_titles("물류센터") == []


def test_matches_beyond_the_probe_are_found_in_order(add_posts, monkeypatch):
    monkeypatch.setattr(text_search, "PROBE_ROW_COUNT", 2)
    add_posts("물류 1", "건설", "건설", "물류 2", "물류 3")

    assert search_titles("물류", row_count=2) == ["물류 1", "물류 2"]
