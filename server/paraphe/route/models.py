"""The stored copy of a company's route."""

from datetime import datetime

from sqlalchemy import BigInteger, String
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import ORG_ID_LENGTH, TRANSIENT_TABLE_OPTIONS, Model
from paraphe.schemas import Environment


class RouteSnapshot(Model):
    """The last listing of one company's slips, shared by its members and by all workers."""

    __tablename__ = "route_snapshots"
    __table_args__ = TRANSIENT_TABLE_OPTIONS

    environment: Mapped[Environment] = mapped_column(primary_key=True)
    org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH), primary_key=True)
    # Each invalidation increments `generation`. `listed_generation` is its value when the stored
    # listing began, so a listing that overlaps an invalidation is stored already outdated.
    generation: Mapped[int] = mapped_column(BigInteger, default=0)
    listed_generation: Mapped[int] = mapped_column(BigInteger, default=0)
    listed_at: Mapped[datetime]
    lease_expires_at: Mapped[datetime | None]
    # 0 until the first listing is stored.
    format_version: Mapped[int] = mapped_column(default=0)
    summary_json: Mapped[bytes] = mapped_column(mysql.LONGBLOB, default=b"", deferred=True)
    slips_json: Mapped[bytes] = mapped_column(mysql.LONGBLOB, default=b"", deferred=True)
    # A small index of `slips_json`, which a PDF request can read without parsing the slips.
    entries_json: Mapped[bytes] = mapped_column(mysql.LONGBLOB, default=b"", deferred=True)
    content_digest: Mapped[str | None] = mapped_column(String(64))
    has_unreported_change: Mapped[bool] = mapped_column(default=False)
    family_counts_json: Mapped[str] = mapped_column(String(500), default="null")
    family_counts_expire_at: Mapped[datetime | None]
