"""Entries of the pickup log."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field

from paraphe.schemas import ApiModel, CompanyQuery, Timestamp
from paraphe.signatures.schemas import SignatureFailure, SlipOutcome
from paraphe.slips import Packaging, QuantityType


class PickupStatus(StrEnum):
    SIGNED = "SIGNED"
    PARTLY_SIGNED = "PARTLY_SIGNED"
    IN_PROGRESS = "IN_PROGRESS"
    CONFLICT = "CONFLICT"
    REFUSED = "REFUSED"
    REPLACED = "REPLACED"
    DISCARDED = "DISCARDED"


class PickupSlip(ApiModel):
    slip_id: str
    readable_id: str
    waste_code: str | None
    original_quantity_grams: int | None
    quantity_grams: int | None
    quantity_type: QuantityType
    original_packaging: list[Packaging]
    packaging: list[Packaging]
    outcome: SlipOutcome | None = Field(description="Null when the slip was never attempted.")
    failure: SignatureFailure | None


class Pickup(ApiModel):
    batch_id: UUID
    status: PickupStatus
    point_name: str
    point_address: str | None
    user_name: str
    driver_name: str
    producer_signer_name: str | None
    plates: list[str]
    signed_at: Timestamp
    received_at: Timestamp
    slips: list[PickupSlip]


class PickupsQuery(CompanyQuery):
    cursor: int | None = Field(default=None, ge=1, le=2**62)


class PickupsReply(ApiModel):
    pickups: list[Pickup] = Field(description="Newest first.")
    next_cursor: int | None
