"""Create the route and PDF caches."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from paraphe.database import TABLE_OPTIONS

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "route_snapshots",
        sa.Column("environment", sa.String(32), primary_key=True),
        sa.Column("org_id", sa.String(20), primary_key=True),
        sa.Column("generation", sa.BigInteger, nullable=False),
        sa.Column("listed_generation", sa.BigInteger, nullable=False),
        sa.Column("listed_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("lease_expires_at", mysql.DATETIME(fsp=3)),
        sa.Column("format_version", sa.Integer, nullable=False),
        sa.Column("summary_json", mysql.LONGBLOB, nullable=False),
        sa.Column("slips_json", mysql.LONGBLOB, nullable=False),
        sa.Column("entries_json", mysql.LONGBLOB, nullable=False),
        sa.Column("content_digest", sa.String(64)),
        sa.Column("has_unreported_change", sa.Boolean, nullable=False),
        sa.Column("family_counts_json", sa.String(500), nullable=False),
        sa.Column("family_counts_expire_at", mysql.DATETIME(fsp=3)),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "slip_pdfs",
        sa.Column("environment", sa.String(32), primary_key=True),
        sa.Column("org_id", sa.String(20), primary_key=True),
        sa.Column("slip_id", sa.String(40), primary_key=True),
        sa.Column("content", mysql.MEDIUMBLOB),
        sa.Column("slip_updated_at", mysql.DATETIME(fsp=3)),
        sa.Column("lease_expires_at", mysql.DATETIME(fsp=3)),
        sa.Column("failed_at", mysql.DATETIME(fsp=3)),
        sa.Column("requested_at", mysql.DATETIME(fsp=3), nullable=False, index=True),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("slip_pdfs")
    op.drop_table("route_snapshots")
