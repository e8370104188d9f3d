"""What a signature writes on a slip. Permissions and validation are checked by the caller."""

from collections import Counter
from datetime import datetime

from dev.simulator.accounts import User
from dev.simulator.errors import UserInputError
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Slip, Transporter

AUTOMATIC_SIGNER_NAME = "Signature automatique Trackdéchets"


def patch_leg(slip: Slip, leg_index: int, changes: Fields) -> Slip:
    if leg_index == len(slip.transporters):
        return slip.patch({"temporaryStorageDetail": {"transporter": changes}})
    return slip.patch({"transporters": {leg_index: changes}})


def get_receipt_fields(register: Register, leg: Transporter) -> Fields:
    """Return the receipt of the carrier's profile, which overwrites the one on the slip."""
    company = register.companies.get(leg.company.org_id or "")
    receipt = company.transporter_receipt if company else None
    if receipt is None or leg.is_exempted_of_receipt:
        return {"receipt": None, "department": None, "validityLimit": None}
    return {
        "receipt": receipt.receipt_number,
        "department": receipt.department,
        "validityLimit": receipt.validity_limit,
    }


def apply_emission(slip: Slip, signature: Fields) -> Slip:
    """Return `slip` after `signature`, a `SignEmissionFormInput`."""
    is_after_storage = slip.status == "RESEALED"
    waste_fields = ("quantity", "packagingInfos", "onuCode", "nonRoadRegulationMention")
    changes = {
        "emittedAt": signature["emittedAt"],
        "emittedBy": signature["emittedBy"],
        "wasteDetails": {
            name: signature[name] for name in waste_fields if signature.get(name) is not None
        },
    }
    if plate := signature.get("transporterNumberPlate"):
        leg_index = len(slip.transporters) if is_after_storage else 0
        slip = patch_leg(slip, leg_index, {"numberPlate": plate})
    if is_after_storage:
        return slip.patch({"status": "SIGNED_BY_TEMP_STORER", "temporaryStorageDetail": changes})
    return slip.patch(
        {
            "status": "SIGNED_BY_PRODUCER",
            "emittedByEcoOrganisme": bool(signature.get("emittedByEcoOrganisme")),
            **changes,
        }
    )


def get_next_leg_index(slip: Slip) -> int:
    """Return the index in `slip.legs` of the leg that a transport signature would sign."""
    if slip.status == "SIGNED_BY_TEMP_STORER":
        return len(slip.transporters)
    if not slip.transporters:
        raise UserInputError("Aucun transporteur n'a été renseigné sur le bordereau")
    for index, leg in enumerate(slip.transporters):
        if leg.ready_to_take_over and not leg.taken_over_at:
            return index
    raise UserInputError(
        "Tous les transporteurs présents sur le bordereau ont déjà signé. "
        "Le bordereau est désormais en attente de réception"
    )


def apply_vehicle(register: Register, slip: Slip, leg_index: int, signature: Fields) -> Slip:
    """Return `slip` with the plate, mode and receipt that the transport validation reads."""
    changes = dict(get_receipt_fields(register, slip.legs[leg_index]))
    if plate := signature.get("transporterNumberPlate"):
        changes["numberPlate"] = plate
    mode = signature.get("transporterTransportMode")
    # An explicit null erases the mode, except on the leg after temporary storage.
    if mode or ("transporterTransportMode" in signature and leg_index < len(slip.transporters)):
        changes["mode"] = mode
    return patch_leg(slip, leg_index, changes)


def apply_transport(slip: Slip, leg_index: int, signature: Fields) -> Slip:
    """Return `slip` after `signature`, a `SignTransportFormInput`, on the leg `leg_index`."""
    takeover = {"takenOverAt": signature["takenOverAt"], "takenOverBy": signature["takenOverBy"]}
    if leg_index == len(slip.transporters):
        return slip.patch({"status": "RESENT", "temporaryStorageDetail": takeover})

    contact = {
        "contact": signature.get("transporterCompanyContact"),
        "mail": signature.get("transporterCompanyMail"),
        "phone": signature.get("transporterCompanyPhone"),
    }
    company_changes = {name: value for name, value in contact.items() if value}
    changes = {
        "status": "SENT",
        "currentTransporterSiret": slip.transporters[leg_index].company.org_id,
        "transporters": {leg_index: {**takeover, "company": company_changes}},
    }
    if leg_index == 0:
        changes |= takeover
    if slip.emitter.type == "APPENDIX1_PRODUCER" and not slip.emitted_at:
        changes |= {"emittedAt": signature["takenOverAt"], "emittedBy": AUTOMATIC_SIGNER_NAME}
    return slip.patch(changes)


def save_transport(
    register: Register,
    slip: Slip,
    leg_index: int,
    signature: Fields,
    *,
    user: User | None = None,
    at: datetime | None = None,
) -> Slip:
    """Store the transport signature, and its effects on the appendix 1 round of `slip`."""
    signed = register.save_slip(apply_transport(slip, leg_index, signature), user=user, at=at)
    if signed.container_id:
        container = register.get_slip(signed.container_id)
        slips = [register.get_slip(id_, include_deleted=True) for id_ in container.child_ids]
        children = [child for child in slips if not child.is_deleted]
        register.save_slip(_sum_children(container, children, signed), user=user, at=at)
        if plate := signature.get("transporterNumberPlate"):
            for child in children:
                register.replace_slip(patch_leg(child, 0, {"numberPlate": plate}))
    return signed


def _sum_children(container: Slip, children: list[Slip], signed_child: Slip) -> Slip:
    packaging_counts: Counter[tuple[str, str | None]] = Counter()
    for child in children:
        for packaging in child.waste_details.packaging_infos if child.taken_over_at else ():
            packaging_counts[packaging.type, packaging.other] += packaging.quantity or 0
    return container.patch(
        {
            "status": "SENT",
            "emittedAt": signed_child.taken_over_at,
            "takenOverAt": container.taken_over_at or signed_child.taken_over_at,
            "takenOverBy": signed_child.taken_over_by,
            "transporters": {0: signed_child.transporters[0].model_dump(exclude={"id"})},
            "wasteDetails": {
                "quantity": round(sum(child.waste_details.quantity or 0 for child in children), 6),
                "packagingInfos": [
                    {"type": packaging_type, "other": label, "quantity": count}
                    for (packaging_type, label), count in packaging_counts.items()
                ],
            },
        }
    )
