"""Creation and emptying of development, test and benchmark databases."""

import os
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, Table, create_engine, make_url, update

from paraphe.auth.models import AuthSession
from paraphe.extensions import db
from paraphe.settings import DATABASE_DRIVER

LOCAL_SERVER_URL = "mysql://root@127.0.0.1:3306"


def execute_on_server(database_url: str, statement_template: str) -> None:
    """Run a statement, in which `{database}` is the URL's database, without selecting it."""
    url = make_url(database_url)
    server_url = url.set(drivername=DATABASE_DRIVER, database="")
    engine = create_engine(server_url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(database=quoted_name))


def create_database_if_missing(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {database}")


@contextmanager
def create_temporary_database(server_url: str | None = None) -> Iterator[str]:
    """Yield the URL of a new database on `server_url` (default TEST_DATABASE_URL), then drop it.

    Its defaults are the worst that a real server has, so the migrations must set their own.
    """
    url = make_url(server_url or os.environ.get("TEST_DATABASE_URL") or LOCAL_SERVER_URL)
    url = url.set(database=f"paraphe_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    execute_on_server(database_url, "CREATE DATABASE {database} COLLATE latin1_swedish_ci")
    try:
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE {database}")


def delete_rows(tables: Iterable[Table]) -> None:
    for table in tables:
        db.session.execute(table.delete())
        # One transaction over all tables deadlocks with a request's cascading delete.
        db.session.commit()


def empty_all_tables() -> None:
    delete_rows(reversed(db.metadata.sorted_tables))


def empty_transient_tables() -> None:
    db.session.execute(update(AuthSession).values(memberships_read_at=None))
    tables = reversed(db.metadata.sorted_tables)
    delete_rows(table for table in tables if table.info.get("is_transient"))
