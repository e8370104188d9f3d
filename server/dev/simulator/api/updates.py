"""The mutations that edit a slip or one of its carriers."""

from dev.simulator import transitions
from dev.simulator.api import validation
from dev.simulator.api.context import Call
from dev.simulator.errors import ForbiddenError, UserInputError
from dev.simulator.records import Fields
from dev.simulator.slips import Slip, Transporter


def update_form(call: Call, arguments: Fields) -> Slip:
    register, changes = call.register, arguments["updateFormInput"]
    with register.lock:
        slip = register.get_slip(changes["id"])
        message = "Vous n'êtes pas autorisé à modifier ce bordereau"
        call.require_permission("BSD_CAN_UPDATE", slip.get_org_ids(), message)
        updated = slip.patch({"wasteDetails": changes.get("wasteDetails") or {}})
        locked_fields = _list_locked_waste_fields(call, slip, updated)
        if leg_changes := changes.get("transporter"):
            updated = _apply_leg_changes(call, updated, 0, leg_changes)
            if slip.taken_over_at:
                locked_fields.append("transporter")
        if locked_fields:
            raise ForbiddenError(
                "Des champs ont été verrouillés via signature et ne peuvent plus être modifiés : "
                + ", ".join(locked_fields)
            )
        validation.validate_update(register, updated)
        return register.save_slip(updated, user=call.user)


def update_form_transporter(call: Call, arguments: Fields) -> Transporter:
    register, leg_id = call.register, arguments["id"]
    with register.lock:
        slip_id = register.find_slip_id_by_leg_id(leg_id)
        if slip_id is None:
            raise UserInputError(f"Le transporteur avec l'identifiant \"{leg_id}\" n'existe pas.")
        slip = register.get_slip(slip_id)
        leg_index = [leg.id for leg in slip.legs].index(leg_id)
        if slip.legs[leg_index].taken_over_at:
            raise UserInputError(
                "Impossible de modifier ce transporteur car il a déjà signé le bordereau"
            )
        message = "Vous n'êtes pas autorisé à modifier ce transporteur BSDD"
        call.require_permission("BSD_CAN_UPDATE", slip.get_org_ids(), message)

        changes = dict(arguments["input"])
        # The platform silently drops the contact fields of a company that has no identifier.
        if not _get_org_id(changes):
            changes.pop("company", None)
        slip = _apply_leg_changes(call, slip, leg_index, changes)
        leg = slip.legs[leg_index]
        validation.raise_all_errors(validation.find_leg_errors(register, leg, is_signing=False))
        if leg_index < len(slip.transporters):
            register.save_slip(slip, user=call.user)
        else:
            # The leg after temporary storage is a separate row, so `updatedAt` does not move.
            register.replace_slip(slip)
        return leg


def update_transporter_fields(call: Call, arguments: Fields) -> Slip:
    with call.register.lock:
        slip = call.register.get_slip(arguments["id"])
        if slip.status not in ("SEALED", "RESEALED", "SIGNED_BY_PRODUCER"):
            raise ForbiddenError(
                "Ce champ n'est pas modifiable sur un bordereau qui n'est pas en statut scellé "
                "ou signé par le producteur"
            )
        first_carrier = {leg.company.org_id or "" for leg in slip.transporters[:1]}
        message = "Vous n'êtes pas transporteur de ce bordereau."
        call.require_permission("BSD_CAN_UPDATE", first_carrier, message)
        plate_errors = validation.find_plate_errors(arguments.get("transporterNumberPlate"))
        validation.raise_first_error(plate_errors)
        names = {"transporterNumberPlate": "numberPlate", "transporterCustomInfo": "customInfo"}
        changes = {names[name]: arguments[name] for name in names if name in arguments}
        return call.register.save_slip(transitions.patch_leg(slip, 0, changes), user=call.user)


def _get_org_id(leg_changes: Fields) -> str | None:
    company: Fields = leg_changes.get("company") or {}
    return company.get("siret") or company.get("vatNumber")


def _apply_leg_changes(call: Call, slip: Slip, leg_index: int, changes: Fields) -> Slip:
    """Apply a `TransporterInput`, then copy the name, address and receipt from the profile."""
    slip = transitions.patch_leg(slip, leg_index, changes)
    message = "Vous ne pouvez pas enlever votre établissement du bordereau"
    call.require_permission("BSD_CAN_UPDATE", slip.get_org_ids(), message)
    profile_fields = dict(transitions.get_receipt_fields(call.register, slip.legs[leg_index]))
    if company := call.register.companies.get(_get_org_id(changes) or ""):
        profile_fields["company"] = {"name": company.name, "address": company.address}
    return transitions.patch_leg(slip, leg_index, profile_fields)


def _list_locked_waste_fields(call: Call, slip: Slip, updated: Slip) -> list[str]:
    if _can_edit_waste(call, slip):
        return []
    before, after = slip.waste_details.model_dump(), updated.waste_details.model_dump()
    editable_fields = () if slip.taken_over_at else ("sampleNumber",)
    return [
        f"wasteDetails{name[0].upper()}{name[1:]}"
        for name in before
        if before[name] != after[name] and name not in editable_fields
    ]


def _can_edit_waste(call: Call, slip: Slip) -> bool:
    if slip.status != "SIGNED_BY_PRODUCER":
        is_open_container = slip.emitter.type == "APPENDIX1" and slip.status == "SENT"
        return is_open_container or not (slip.emitted_at or slip.taken_over_at)
    roles = ["ECO_ORGANISME" if slip.emitted_by_eco_organisme else "EMITTER"]
    if slip.emitter.type == "APPENDIX1_PRODUCER":
        roles.append("TRANSPORTER")
    return bool(slip.get_org_ids(roles) & call.register.get_roles(call.user).keys())
