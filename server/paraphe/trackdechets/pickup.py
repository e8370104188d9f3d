"""One slip's pickup: the checks that need no request, and the mutations that record it."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from pydantic import SecretStr

from paraphe.signatures.schemas import MAX_QUANTITY_TONNES, SignatureFailure
from paraphe.slips import (
    GRAMS_PER_TONNE,
    Packaging,
    QuantityType,
    Slip,
    SlipBlocker,
    TransportMode,
    convert_to_grams,
)
from paraphe.trackdechets.accounts import CompanyProfile
from paraphe.trackdechets.graphql import Operation
from paraphe.trackdechets.legs import Leg
from paraphe.trackdechets.mapping import map_packaging
from paraphe.trackdechets.operations import UPDATE_TRANSPORTER_MUTATION, build_pickup_mutation
from paraphe.trackdechets.payloads import PackagingInfo
from paraphe.trackdechets.requirements import list_contact_gaps

MAX_PLATE_COUNT = 2
PLATE_LENGTHS = range(4, 13)


@dataclass(frozen=True)
class Pickup:
    """What the signers entered for one slip. A correction left None keeps the slip's value."""

    signed_at: datetime
    driver_name: str
    plates: list[str]
    producer_signer_name: str | None = None
    producer_code: SecretStr | None = None
    is_signed_by_eco_organisme: bool = False
    quantity_tonnes: Decimal | None = None
    quantity_type: QuantityType | None = None
    packaging: list[Packaging] | None = None


def find_refusal(slip: Slip, pickup: Pickup) -> SignatureFailure | None:
    """Return the failure that `pickup` is known to meet, which could leave `slip` half signed."""
    for blocker in slip.blockers:
        if blocker is not SlipBlocker.PACKAGING_MISSING:
            return SignatureFailure(blocker.value)
    quantity_grams = slip.quantity_grams
    if pickup.quantity_tonnes is not None:
        quantity_grams = convert_to_grams(pickup.quantity_tonnes)
    packaging = pickup.packaging or slip.packaging
    is_corrected = quantity_grams != slip.quantity_grams or packaging != slip.packaging
    is_by_road = slip.transport_mode is TransportMode.ROAD
    plates = pickup.plates or slip.plates
    conditions = {
        SignatureFailure.FIELD_LOCKED: is_corrected and not slip.is_load_editable,
        SignatureFailure.PACKAGING_MISSING: not packaging,
        SignatureFailure.QUANTITY_INVALID: not quantity_grams
        or (is_by_road and quantity_grams > MAX_QUANTITY_TONNES * GRAMS_PER_TONNE),
        SignatureFailure.PLATE_MISSING: is_by_road and not plates,
        SignatureFailure.PLATE_INVALID: len(plates) > MAX_PLATE_COUNT
        or any(len(plate) not in PLATE_LENGTHS for plate in plates),
        SignatureFailure.PRODUCER_CODE_REQUIRED: slip.code_holder is not None
        and not (pickup.producer_code and pickup.producer_signer_name),
    }
    return next((failure for failure, is_met in conditions.items() if is_met), None)


def build_contact_update(leg: Leg, profile: CompanyProfile) -> Operation | None:
    """Return the mutation that fills the carrier's contact on `leg`, or None when it is complete.

    It cannot share the pickup's request: its result is nullable, so its failure would not stop
    the emission, and the slip would be left half signed.
    """
    gaps = list_contact_gaps(leg.transporter, profile)
    if not gaps:
        return None
    # The platform ignores a company input that does not identify the company.
    identifier = {"siret": profile.siret} if profile.siret else {"vatNumber": profile.org_id}
    variables = {"id": leg.transporter.id, "input": {"company": identifier | gaps}}
    return Operation(UPDATE_TRANSPORTER_MUTATION, variables)


def build_pickup_operation(slip: Slip, leg: Leg, pickup: Pickup) -> Operation:
    """Return the mutation that applies the corrections and signatures of `pickup` to `slip`."""
    variables: dict[str, Any] = {"id": slip.id, "transport": build_transport(slip, leg, pickup)}
    corrections = build_corrections(slip, leg, pickup)
    has_emission = slip.code_holder is not None
    if has_emission:
        variables["code"] = pickup.producer_code
        variables["emission"] = {
            "emittedAt": format_time(pickup.signed_at),
            "emittedBy": pickup.producer_signer_name,
            "emittedByEcoOrganisme": pickup.is_signed_by_eco_organisme
            and slip.eco_organisme is not None,
            "quantity": leg.waste.quantity,
        } | corrections
    # With an emission, the quantity and packaging change only once the code is accepted.
    waste_update = {} if has_emission else dict(corrections)
    is_type_editable = slip.is_load_editable and not leg.is_after_storage
    if is_type_editable and pickup.quantity_type not in (None, leg.waste.quantity_type):
        waste_update["quantityType"] = pickup.quantity_type
    if waste_update:
        variables["update"] = {"id": slip.id, "wasteDetails": waste_update}
    query = build_pickup_mutation(has_update=bool(waste_update), has_emission=has_emission)
    return Operation(query, variables)


def build_transport(slip: Slip, leg: Leg, pickup: Pickup) -> dict[str, str]:
    transport = {"takenOverAt": format_time(pickup.signed_at), "takenOverBy": pickup.driver_name}
    if plates := pickup.plates or slip.plates:
        # The platform counts a space after the comma in the second plate's length.
        transport["transporterNumberPlate"] = ",".join(plates)
    if not leg.transporter.mode:
        transport["transporterTransportMode"] = slip.transport_mode
    return transport


def build_corrections(slip: Slip, leg: Leg, pickup: Pickup) -> dict[str, Any]:
    """Return the waste fields in which `pickup` differs from `slip`."""
    corrections: dict[str, Any] = {}
    tonnes = pickup.quantity_tonnes
    if tonnes is not None and convert_to_grams(tonnes) != slip.quantity_grams:
        corrections["quantity"] = float(tonnes)
    if pickup.packaging and pickup.packaging != slip.packaging:
        corrections["packagingInfos"] = merge_packaging(leg.waste.packaging_infos, pickup.packaging)
    return corrections


def merge_packaging(
    stored_infos: tuple[PackagingInfo, ...], corrected: list[Packaging]
) -> list[dict[str, Any]]:
    """Return `corrected` as platform input, with the fields that only `stored_infos` hold."""
    unmatched_infos = list(stored_infos)
    inputs = []
    for item in corrected:
        stored = next((info for info in unmatched_infos if is_same_container(info, item)), None)
        if stored is not None:
            unmatched_infos.remove(stored)
        source = stored or PackagingInfo(type=item.type, other=item.other_label or "")
        inputs.append(
            {
                "type": source.type,
                "other": source.other or None,
                "quantity": item.count,
                "volume": item.volume_liters or None,
                "identificationNumbers": source.identification_numbers,
            }
        )
    return inputs


def is_same_container(info: PackagingInfo, item: Packaging) -> bool:
    return map_packaging(info).model_copy(update={"count": item.count}) == item


def format_time(time: datetime) -> str:
    return time.isoformat(timespec="milliseconds")
