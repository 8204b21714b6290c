import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from harupum.app import MIGRATIONS_DIRECTORY
from harupum.core.extensions import db


def test_migrations_have_one_head():
    assert len(ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_heads()) == 1


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_downgrade_removes_every_table(app):
    try:
        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
    finally:
        flask_migrate.upgrade()
        db.engine.dispose()
