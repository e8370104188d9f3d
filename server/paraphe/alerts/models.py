"""Alert addresses, and the outbox of alert mails."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import ORG_ID_LENGTH, TABLE_OPTIONS, Model
from paraphe.schemas import Environment

MAX_EMAIL_LENGTH = 254


class AlertRecipient(Model):
    __tablename__ = "alert_recipients"

    environment: Mapped[Environment] = mapped_column(primary_key=True)
    company_org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH), primary_key=True)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))


class AlertStatus(StrEnum):
    PENDING = "PENDING"
    SENT = "SENT"
    FAILED = "FAILED"
    # The company removed its address before the mail was sent.
    CANCELED = "CANCELED"


class Alert(Model):
    """The one mail about a batch."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "status", "due_at"), TABLE_OPTIONS)

    batch_record_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("signature_batches.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[AlertStatus]
    attempt_count: Mapped[int]
    due_at: Mapped[datetime]
