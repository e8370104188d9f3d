"""The slip as the server and the app see it, independent of the platform's GraphQL types."""

import hashlib
import json
from decimal import Decimal
from enum import StrEnum

from pydantic import Field

from paraphe.schemas import ApiModel, Timestamp

GRAMS_PER_TONNE = 1_000_000
CONTENT_HASH_LENGTH = 16


class SlipStatus(StrEnum):
    SEALED = "SEALED"
    SIGNED_BY_PRODUCER = "SIGNED_BY_PRODUCER"
    SENT = "SENT"
    RESEALED = "RESEALED"
    SIGNED_BY_TEMP_STORER = "SIGNED_BY_TEMP_STORER"
    RESENT = "RESENT"


class SlipStage(StrEnum):
    """Where the slip stands for the requesting carrier; the status alone does not tell."""

    TO_COLLECT = "TO_COLLECT"
    ON_BOARD = "ON_BOARD"


class OriginKind(StrEnum):
    COMPANY = "COMPANY"
    WORK_SITE = "WORK_SITE"
    PRIVATE_INDIVIDUAL = "PRIVATE_INDIVIDUAL"
    FOREIGN_SHIP = "FOREIGN_SHIP"
    TEMPORARY_STORAGE = "TEMPORARY_STORAGE"
    PREVIOUS_CARRIER = "PREVIOUS_CARRIER"


class QuantityType(StrEnum):
    ESTIMATED = "ESTIMATED"
    REAL = "REAL"


class PackagingType(StrEnum):
    FUT = "FUT"
    GRV = "GRV"
    CITERNE = "CITERNE"
    BENNE = "BENNE"
    AUTRE = "AUTRE"
    PIPELINE = "PIPELINE"


class Consistence(StrEnum):
    SOLID = "SOLID"
    LIQUID = "LIQUID"
    GASEOUS = "GASEOUS"
    DOUGHY = "DOUGHY"


class TransportMode(StrEnum):
    ROAD = "ROAD"
    RAIL = "RAIL"
    AIR = "AIR"
    RIVER = "RIVER"
    SEA = "SEA"
    OTHER = "OTHER"
    UNKNOWN = "UNKNOWN"


class SlipBlocker(StrEnum):
    """A cause, known before signing, for which the platform would refuse the pickup."""

    RECEIPT_MISSING = "RECEIPT_MISSING"
    CARRIER_CONTACT_MISSING = "CARRIER_CONTACT_MISSING"
    COMPANY_DORMANT = "COMPANY_DORMANT"
    PACKAGING_MISSING = "PACKAGING_MISSING"
    LEG_NOT_READY = "LEG_NOT_READY"


class SignatureKind(StrEnum):
    EMISSION = "EMISSION"
    TRANSPORT = "TRANSPORT"


class Packaging(ApiModel):
    type: PackagingType
    count: int
    other_label: str | None = Field(description="Name of the packaging when `type` is AUTRE.")
    volume_liters: float | None


class Party(ApiModel):
    org_id: str | None
    name: str


class Origin(Party):
    """Where, and from whom, the requesting carrier takes the load."""

    kind: OriginKind
    site_name: str | None
    address: str | None = Field(description="Null for a handover from the previous carrier.")
    contact_name: str | None
    contact_phone: str | None
    site_instructions: str | None


class Destination(Party):
    address: str | None
    acceptance_certificate: str | None
    processing_operation: str | None
    is_temporary_storage: bool


class EarlierSignature(ApiModel):
    kind: SignatureKind
    company_name: str
    signer_name: str | None
    signed_at: Timestamp


class Slip(ApiModel):
    id: str
    readable_id: str = Field(description="Also the content of the roadside QR code.")
    custom_id: str | None
    status: SlipStatus
    stage: SlipStage
    point_id: str
    leg_index: int = Field(description="Index of the requesting carrier's current leg.")
    content_hash: str = Field(description="Covers parties, site, waste, ADR, quantity, packaging.")
    created_at: Timestamp
    updated_at: Timestamp = Field(description="Changes whenever the slip's PDF does.")

    waste_code: str
    waste_label: str
    is_dangerous: bool
    is_pop: bool
    consistences: list[Consistence]
    quantity_grams: int | None = Field(description="Null on an appendix 1 slip not yet filled in.")
    quantity_type: QuantityType
    packaging: list[Packaging]
    adr_mention: str | None
    non_road_mention: str | None
    is_appendix1: bool

    producer: Party
    origin: Origin
    destination: Destination

    code_holder: Party | None = Field(description="Whose code is needed; null when none is.")
    eco_organisme: Party | None = Field(description="Its code can replace `codeHolder`'s.")
    is_load_editable: bool = Field(description="Quantity and packaging can still be corrected.")
    blockers: list[SlipBlocker]

    transport_mode: TransportMode
    plates: list[str]
    round_label: str | None
    is_receipt_exempt: bool

    emitted_by: str | None
    emitted_at: Timestamp | None
    taken_over_by: str | None
    taken_over_at: Timestamp | None
    earlier_signatures: list[EarlierSignature] = Field(
        description="Oldest first; excludes the `emitted` and `takenOver` signatures above."
    )


def convert_to_grams(tonnes: Decimal) -> int:
    return round(tonnes * GRAMS_PER_TONNE)


def compute_content_hash(slip: Slip) -> str:
    """Return a hash of what the signers approve on `slip`.

    It ignores what signing or an office can change without changing the load: the status, the
    signatures, contacts, plates, the quantity type and the order of the packaging.
    """
    content = [
        [party.org_id or party.name for party in (slip.producer, slip.origin, slip.destination)],
        [slip.origin.address, slip.destination.address, slip.destination.processing_operation],
        [slip.waste_code, slip.waste_label, slip.is_dangerous, slip.is_pop],
        sorted(slip.consistences),
        [slip.adr_mention, slip.non_road_mention],
        slip.quantity_grams,
        sorted(
            (item.type, item.other_label or "", float(item.volume_liters or 0), item.count)
            for item in slip.packaging
        ),
    ]
    return hashlib.sha256(json.dumps(content).encode()).hexdigest()[:CONTENT_HASH_LENGTH]
