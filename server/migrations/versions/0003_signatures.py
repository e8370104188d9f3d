"""Create batches, locks, sites and alerts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from paraphe.database import TABLE_OPTIONS

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_signature_tables()
    create_alert_tables()
    create_site_tables()


def create_signature_tables() -> None:
    op.create_table(
        "signature_batches",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("batch_id", sa.CHAR(32), nullable=False, unique=True),
        sa.Column("replaces_batch_id", sa.CHAR(32), index=True),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.Column("company_org_id", sa.String(20), nullable=False),
        sa.Column("user_id", sa.String(32), nullable=False),
        sa.Column("user_name", sa.String(250), nullable=False),
        sa.Column("body_json", mysql.MEDIUMTEXT, nullable=False),
        sa.Column("results_json", mysql.MEDIUMTEXT, nullable=False),
        sa.Column("point_address", sa.Text),
        sa.Column("requested_signed_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("signed_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("is_signed_at_final", sa.Boolean, nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=3), nullable=False, index=True),
        sa.Column("is_finished", sa.Boolean, nullable=False),
        sa.Column("is_replaced", sa.Boolean, nullable=False),
        sa.Column("is_discarded", sa.Boolean, nullable=False),
        sa.Index(None, "environment", "company_org_id", "id"),
        sa.Index(None, "user_id", "company_org_id", "id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "signing_locks",
        sa.Column("name", sa.String(100), primary_key=True),
        sa.Column("owner_id", sa.CHAR(32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("is_retained", sa.Boolean, nullable=False),
        **TABLE_OPTIONS,
    )


def create_alert_tables() -> None:
    op.create_table(
        "alert_recipients",
        sa.Column("environment", sa.String(32), primary_key=True),
        sa.Column("company_org_id", sa.String(20), primary_key=True),
        sa.Column("email", sa.String(254), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "alerts",
        sa.Column(
            "batch_record_id",
            sa.BigInteger,
            sa.ForeignKey("signature_batches.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Index(None, "status", "due_at"),
        **TABLE_OPTIONS,
    )


def create_site_tables() -> None:
    op.create_table(
        "sites",
        sa.Column("environment", sa.String(32), primary_key=True),
        sa.Column("company_org_id", sa.String(20), primary_key=True),
        sa.Column("point_id", sa.String(16), primary_key=True),
        sa.Column("origin_org_id", sa.String(20)),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("latitude", sa.Double),
        sa.Column("longitude", sa.Double),
        sa.Column("position_measured_at", mysql.DATETIME(fsp=3)),
        sa.Column("position_edited_at", mysql.DATETIME(fsp=3)),
        sa.Column("access_note", sa.String(500)),
        sa.Column("note_edited_at", mysql.DATETIME(fsp=3)),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "site_imports",
        sa.Column("id", sa.CHAR(32), primary_key=True),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.Column("company_org_id", sa.String(20), nullable=False),
        sa.Column("user_id", sa.String(32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("counts_json", sa.Text),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("site_imports")
    op.drop_table("sites")
    op.drop_table("alerts")
    op.drop_table("alert_recipients")
    op.drop_table("signing_locks")
    op.drop_table("signature_batches")
