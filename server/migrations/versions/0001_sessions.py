"""Create sessions, sign-in attempts, token pairs and memberships."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from paraphe.database import TABLE_OPTIONS

revision = "0001"
down_revision = None


def create_session_key() -> sa.ForeignKey:
    return sa.ForeignKey("sessions.id", ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "sessions",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.Column("user_id", sa.String(32), nullable=False),
        sa.Column("user_name", sa.String(250), nullable=False),
        sa.Column("encrypted_platform_token", sa.Text, nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("memberships_read_at", mysql.DATETIME(fsp=3)),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False, index=True),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.Column("app_state", sa.String(128), nullable=False),
        sa.Column("code_challenge", sa.String(43), nullable=False),
        sa.Column("redirect_uri", sa.String(500), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False, index=True),
        sa.Column("platform_state_hash", sa.String(64), unique=True),
        sa.Column("code_hash", sa.String(64), unique=True),
        sa.Column("session_id", sa.BigInteger, create_session_key(), index=True),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "token_pairs",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("session_id", sa.BigInteger, create_session_key(), nullable=False, index=True),
        sa.Column("predecessor_id", sa.BigInteger),
        sa.Column("access_token_hash", sa.String(64), nullable=False, unique=True),
        sa.Column("refresh_token_hash", sa.String(64), nullable=False, unique=True),
        sa.Column("access_expires_at", mysql.DATETIME(fsp=3), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "memberships",
        sa.Column("session_id", sa.BigInteger, create_session_key(), primary_key=True),
        sa.Column("org_id", sa.String(20), primary_key=True),
        sa.Column("company", sa.JSON, nullable=False),
        sa.Column("last_active_at", mysql.DATETIME(fsp=3), index=True),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    for table_name in ("memberships", "token_pairs", "sign_in_attempts", "sessions"):
        op.drop_table(table_name)
