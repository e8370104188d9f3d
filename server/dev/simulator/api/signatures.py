"""The emission and transport signature mutations."""

from dev.simulator import transitions
from dev.simulator.api import validation
from dev.simulator.api.context import Call
from dev.simulator.errors import ForbiddenError, InternalError, UserInputError
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Slip

_EMISSION_STATUSES = ("SEALED", "RESEALED")
_TRANSPORT_STATUSES = ("SEALED", "SIGNED_BY_PRODUCER", "SENT", "SIGNED_BY_TEMP_STORER")


def sign_emission(call: Call, arguments: Fields) -> Slip:
    register, signature = call.register, arguments["input"]
    slip = register.get_slip(arguments["id"])
    _require_status(slip, _EMISSION_STATUSES)
    _refuse_container(slip)
    signer_org_id = _get_emission_signer(slip, signature)
    if signer_org_id is None:
        call.wait_between_read_and_write()
    else:
        _authorize(call, signer_org_id, "BSD_CAN_SIGN_EMISSION", arguments.get("securityCode"))

    with register.lock:
        signed = transitions.apply_emission(_reload_slip(register, slip), signature)
        validation.validate_emission(signed)
        signed = register.save_slip(signed, user=call.user)
        call.simulator.log.record_emission(slip.id)
    return signed


def sign_transport(call: Call, arguments: Fields) -> Slip:
    register, signature = call.register, arguments["input"]
    slip = register.get_slip(arguments["id"])
    _require_status(slip, _TRANSPORT_STATUSES)
    if slip.status == "SEALED" and not _can_skip_emission(register, slip):
        raise ForbiddenError("Vous n'êtes pas autorisé à signer ce bordereau")
    _refuse_container(slip)
    leg_index = transitions.get_next_leg_index(slip)
    carrier_org_id = slip.legs[leg_index].company.org_id or ""
    _authorize(call, carrier_org_id, "BSD_CAN_SIGN_TRANSPORT", arguments.get("securityCode"))

    with register.lock:
        slip = _reload_slip(register, slip)
        slip = transitions.apply_vehicle(register, slip, leg_index, signature)
        validation.validate_transport(register, slip, leg_index)
        transitions.save_transport(register, slip, leg_index, signature, user=call.user)
        call.simulator.log.record_transport(slip.id, leg_index)
        return register.get_slip(slip.id)


def _require_status(slip: Slip, statuses: tuple[str, ...]) -> None:
    if slip.status == "CANCELED":
        raise ForbiddenError("Vous ne pouvez pas faire cette action, ce bordereau a été annulé")
    if slip.status not in statuses:
        raise UserInputError("Ce bordereau n'en est pas à cette étape de signature")


def _refuse_container(slip: Slip) -> None:
    if slip.emitter.type == "APPENDIX1":
        raise UserInputError(
            "Impossible de signer le transport d'un bordereau chapeau. C'est en signant les "
            "bordereaux d'annexe 1 que le statut de ce bordereau évoluera."
        )


def _get_emission_signer(slip: Slip, signature: Fields) -> str | None:
    """Return the `org_id` whose code signs, or None when the emitter has no code."""
    if slip.status == "RESEALED":
        return slip.recipient.company.org_id
    if signature.get("emittedByEcoOrganisme"):
        return slip.eco_organisme.siret if slip.eco_organisme else ""
    if slip.emitter.is_private_individual or slip.emitter.is_foreign_ship:
        return None
    return slip.emitter.company.org_id or ""


def _can_skip_emission(register: Register, slip: Slip) -> bool:
    emitter = slip.emitter
    if emitter.is_private_individual or (emitter.is_foreign_ship and emitter.company.omi_number):
        return True
    if emitter.type != "APPENDIX1_PRODUCER":
        return False
    producer = register.companies.get(emitter.company.org_id or "")
    producer_types = set(producer.company_types if producer else ())
    if slip.eco_organisme and not producer_types & {"WASTEPROCESSOR", "COLLECTOR"}:
        return True
    carrier = register.companies.get(slip.transporters[0].company.siret or "")
    return carrier is not None and emitter.company.siret in carrier.signature_automation_org_ids


def _authorize(call: Call, org_id: str, permission: str, code: int | None) -> None:
    """Accept a member who has `permission`, whatever `code` is, or anyone with the right code."""
    if call.has_permission(permission, {org_id}):
        call.wait_between_read_and_write()
        return
    if not code:
        raise ForbiddenError("Vous n'êtes pas autorisé à signer ce bordereau pour cet acteur")
    remaining_count = call.register.code_attempts.count_attempt(call.user.id, org_id)
    call.wait_between_read_and_write()
    company = call.register.companies.get(org_id)
    if company is None or company.security_code != code:
        raise ForbiddenError(
            f"Le code de signature est invalide. ({remaining_count} tentative(s) restante(s))"
        )
    call.register.code_attempts.reset_attempts(call.user.id, org_id)


def _reload_slip(register: Register, slip: Slip) -> Slip:
    """Return the current version of `slip`. The write is conditional on the status alone."""
    current = register.get_slip(slip.id)
    if current.status != slip.status:
        raise InternalError
    return current
