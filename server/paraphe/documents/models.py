"""The PDF cache."""

from datetime import datetime

from sqlalchemy import String
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import ORG_ID_LENGTH, TRANSIENT_TABLE_OPTIONS, Model
from paraphe.schemas import Environment


class SlipPdf(Model):
    """One company's copy of one slip's PDF."""

    __tablename__ = "slip_pdfs"
    __table_args__ = TRANSIENT_TABLE_OPTIONS

    environment: Mapped[Environment] = mapped_column(primary_key=True)
    org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH), primary_key=True)
    slip_id: Mapped[str] = mapped_column(String(40), primary_key=True)
    content: Mapped[bytes | None] = mapped_column(mysql.MEDIUMBLOB, deferred=True)
    # The slip's `updated_at` as listed before the download: `content` is at least that recent.
    slip_updated_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    requested_at: Mapped[datetime] = mapped_column(index=True)
