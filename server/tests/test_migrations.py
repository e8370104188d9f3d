import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect, text

from paraphe.extensions import MIGRATIONS_DIRECTORY, db

pytestmark = pytest.mark.usefixtures("app_context")


def test_migrations_have_one_head():
    assert len(ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_heads()) == 1


def test_migrations_build_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_every_text_column_has_the_binary_utf8mb4_collation():
    query = text(
        "SELECT table_name, column_name FROM information_schema.columns"
        " WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
        " AND collation_name != 'utf8mb4_bin'"
    )

    assert db.session.execute(query).all() == []


def test_downgrade_drops_every_table():
    flask_migrate.downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
