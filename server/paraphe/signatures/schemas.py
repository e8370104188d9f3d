"""A signature batch and its per-slip results."""

import re
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, SecretStr, StringConstraints, ValidationInfo, field_validator

from paraphe.schemas import ApiModel, OrgId, PointId, Position, SlipId, Timestamp
from paraphe.slips import Packaging, QuantityType, Slip

MAX_BATCH_SLIP_COUNT = 20
MAX_QUANTITY_TONNES = 40
MAX_PACKAGING_COUNT = 1_000_000
PRODUCER_CODE_PATTERN = re.compile(r"[1-9][0-9]{3}")

# The platform's HTML filter alters "<" and ">", so a signature with them could not be recognized.
SignerName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=250, pattern=r"^[^<>\x00-\x1f]*$"
    ),
]
Plate = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=4, max_length=12, pattern=r"^[^,<>\x00-\x1f]*$"
    ),
]
QuantityTonnes = Annotated[Decimal, Field(gt=0, le=MAX_QUANTITY_TONNES, decimal_places=3)]


class MeasuredPosition(Position):
    accuracy_meters: float = Field(ge=0)


class SlipDetails(ApiModel):
    """What the signers saw of one slip, and the corrections other than its quantity."""

    readable_id: str = Field(min_length=1, max_length=40)
    leg_index: int = Field(ge=0, le=5)
    content_hash: str = Field(min_length=1, max_length=64)
    original_quantity_grams: int | None = Field(ge=0, le=10**12)
    original_quantity_type: QuantityType
    original_packaging: list[Packaging] = Field(max_length=50)
    quantity_type: QuantityType
    packaging: list[Packaging] | None = Field(
        min_length=1, max_length=50, description="Corrected packaging; null when unchanged."
    )

    @field_validator("packaging")
    @classmethod
    def check_packaging(cls, packaging: list[Packaging] | None) -> list[Packaging] | None:
        if not all(1 <= item.count <= MAX_PACKAGING_COUNT for item in packaging or []):
            raise ValueError(f"each count must be from 1 to {MAX_PACKAGING_COUNT}")
        return packaging


class SignatureBatch(ApiModel):
    id: UUID
    replaces_batch_id: UUID | None = None
    company: OrgId
    point_id: PointId
    point_name: str = Field(max_length=500)
    slip_ids: list[SlipId] = Field(min_length=1, max_length=MAX_BATCH_SLIP_COUNT)
    quantities: dict[str, QuantityTonnes] = Field(
        description="Corrected quantities in tonnes. A slip without an entry keeps its quantity."
    )
    slip_details: dict[str, SlipDetails] = Field(description="One entry per slip id.")
    producer_signer_name: SignerName | None
    is_signed_by_eco_organisme: bool = False
    driver_name: SignerName
    plates: list[Plate] = Field(max_length=2, description="Required for road transport.")
    signed_at: Timestamp
    position: MeasuredPosition | None = None

    # These are field validators, not model validators, so that each error names its field.
    # `info.data` holds the valid fields declared above the one being validated.

    @field_validator("replaces_batch_id")
    @classmethod
    def check_replaced_id(cls, replaced_id: UUID | None, info: ValidationInfo) -> UUID | None:
        if replaced_id is not None and replaced_id == info.data.get("id"):
            raise ValueError("must differ from id")
        return replaced_id

    @field_validator("slip_ids")
    @classmethod
    def check_slip_ids(cls, slip_ids: list[str]) -> list[str]:
        if len(set(slip_ids)) < len(slip_ids):
            raise ValueError("must not repeat an id")
        return slip_ids

    @field_validator("quantities")
    @classmethod
    def check_quantities(
        cls, quantities: dict[str, Decimal], info: ValidationInfo
    ) -> dict[str, Decimal]:
        if "slip_ids" in info.data and not quantities.keys() <= set(info.data["slip_ids"]):
            raise ValueError("each key must be in slipIds")
        return quantities

    @field_validator("slip_details")
    @classmethod
    def check_slip_details(
        cls, slip_details: dict[str, SlipDetails], info: ValidationInfo
    ) -> dict[str, SlipDetails]:
        if "slip_ids" in info.data and slip_details.keys() != set(info.data["slip_ids"]):
            raise ValueError("the keys must be exactly those of slipIds")
        return slip_details


class SignatureBatchRequest(SignatureBatch):
    producer_code: SecretStr | None = Field(
        default=None, description="1000 to 9999. Null when no emission remains to be signed."
    )

    @field_validator("producer_code")
    @classmethod
    def check_producer_code(cls, code: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if code is None:
            return None
        if not PRODUCER_CODE_PATTERN.fullmatch(code.get_secret_value()):
            raise ValueError("must be 4 digits, from 1000 to 9999")
        if "producer_signer_name" in info.data and info.data["producer_signer_name"] is None:
            raise ValueError("requires producerSignerName")
        return code


class SlipOutcome(StrEnum):
    SIGNED = "SIGNED"
    CONFLICT = "CONFLICT"
    REFUSED = "REFUSED"
    RETRYABLE = "RETRYABLE"


class SignatureFailure(StrEnum):
    # Outcome CONFLICT
    SLIP_CHANGED = "SLIP_CHANGED"
    SLIP_ALREADY_TAKEN = "SLIP_ALREADY_TAKEN"
    SLIP_CANCELED = "SLIP_CANCELED"
    SLIP_DELETED = "SLIP_DELETED"
    NOT_THE_CARRIER = "NOT_THE_CARRIER"
    SLIP_MOVED_ON = "SLIP_MOVED_ON"
    # Outcome REFUSED
    PRODUCER_CODE_REFUSED = "PRODUCER_CODE_REFUSED"
    PRODUCER_CODE_REQUIRED = "PRODUCER_CODE_REQUIRED"
    SIGNATURE_NOT_ALLOWED = "SIGNATURE_NOT_ALLOWED"
    FIELD_LOCKED = "FIELD_LOCKED"
    PLATE_MISSING = "PLATE_MISSING"
    PLATE_INVALID = "PLATE_INVALID"
    TRANSPORT_MODE_MISSING = "TRANSPORT_MODE_MISSING"
    RECEIPT_MISSING = "RECEIPT_MISSING"
    CARRIER_CONTACT_MISSING = "CARRIER_CONTACT_MISSING"
    COMPANY_DORMANT = "COMPANY_DORMANT"
    QUANTITY_INVALID = "QUANTITY_INVALID"
    PACKAGING_MISSING = "PACKAGING_MISSING"
    LEG_NOT_READY = "LEG_NOT_READY"
    PLATFORM_REFUSED = "PLATFORM_REFUSED"
    # Outcome RETRYABLE
    CODE_LOCKED_OUT = "CODE_LOCKED_OUT"
    SLIP_BUSY = "SLIP_BUSY"
    PLATFORM_RATE_LIMITED = "PLATFORM_RATE_LIMITED"
    PLATFORM_UNAVAILABLE = "PLATFORM_UNAVAILABLE"


class SlipResult(ApiModel):
    slip_id: str
    outcome: SlipOutcome
    failure: SignatureFailure | None
    platform_message: str | None = Field(description="The platform's text, for PLATFORM_REFUSED.")
    slip: Slip | None = Field(
        description="The slip as last read or signed; null when it is not on the carrier's route."
    )


class BatchReply(ApiModel):
    """The body of a batch's 200, 409, 422 and 503 replies."""

    batch_id: UUID
    error: SignatureFailure | None = Field(description="The failure that decided the HTTP status.")
    is_code_needed: bool = Field(
        description="An emission remains to be signed and the code was not refused: keep the code."
    )
    results: list[SlipResult]
