"""Received batches, and the locks that keep two of them off one slip."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Index, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import (
    ORG_ID_LENGTH,
    TABLE_OPTIONS,
    TRANSIENT_TABLE_OPTIONS,
    USER_ID_LENGTH,
    Model,
)
from paraphe.schemas import Environment
from paraphe.signatures.schemas import SignatureBatch, SlipResult

SLIP_RESULTS = TypeAdapter(list[SlipResult])


class BatchRecord(Model):
    """A batch and its results so far.

    The JSON columns hold API schemas: a change that old rows would fail needs a migration.
    """

    __tablename__ = "signature_batches"
    __table_args__ = (
        Index(None, "environment", "company_org_id", "id"),
        Index(None, "user_id", "company_org_id", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    batch_id: Mapped[UUID] = mapped_column(unique=True)
    replaces_batch_id: Mapped[UUID | None] = mapped_column(index=True)
    environment: Mapped[Environment]
    company_org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH))
    user_id: Mapped[str] = mapped_column(String(USER_ID_LENGTH))
    user_name: Mapped[str] = mapped_column(String(250))
    # The request without the producer code and the position.
    body_json: Mapped[str] = mapped_column(MEDIUMTEXT)
    results_json: Mapped[str] = mapped_column(MEDIUMTEXT, default="[]")
    point_address: Mapped[str | None] = mapped_column(Text)
    # The phone's time, and the time that the register gets.
    requested_signed_at: Mapped[datetime]
    signed_at: Mapped[datetime]
    # True once the slips' creation times have bounded `signed_at`. It then never changes.
    is_signed_at_final: Mapped[bool] = mapped_column(default=False)
    received_at: Mapped[datetime] = mapped_column(index=True)
    # True once the reply is a 200, a 409 or a 422.
    is_finished: Mapped[bool] = mapped_column(default=False)
    is_replaced: Mapped[bool] = mapped_column(default=False)
    is_discarded: Mapped[bool] = mapped_column(default=False)

    def parse_body(self) -> SignatureBatch:
        return SignatureBatch.model_validate_json(self.body_json)

    def parse_results(self) -> list[SlipResult]:
        return SLIP_RESULTS.validate_json(self.results_json)


class SigningLock(Model):
    """A lease. It is free once `expires_at` has passed, so it outlives a killed worker."""

    __tablename__ = "signing_locks"
    __table_args__ = TRANSIENT_TABLE_OPTIONS

    name: Mapped[str] = mapped_column(String(100), primary_key=True)
    owner_id: Mapped[UUID]
    expires_at: Mapped[datetime]
    # The owner has left, but a mutation that it sent may still commit: waiting is pointless.
    is_retained: Mapped[bool] = mapped_column(default=False)
