"""Direct reads of the database."""

from sqlalchemy import func, select

from paraphe.extensions import db


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def dump_database(app):
    """Return every value of every table as one string."""
    with app.app_context():
        return repr(
            [db.session.execute(table.select()).all() for table in db.metadata.sorted_tables]
        )
