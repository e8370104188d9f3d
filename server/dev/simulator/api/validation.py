"""The platform's checks of a slip's waste and carriers. Each `find_` function yields messages."""

import re
from collections.abc import Iterable, Iterator

from dev.simulator.errors import ValidationFailedError
from dev.simulator.register import Register
from dev.simulator.slips import Packaging, Slip, Transporter, WasteDetails

MAX_ROAD_TONNES = 40
MAX_TONNES = 50_000
MAX_PHONE_LENGTH = 20
_BULK_PACKAGING_TYPES = {"CITERNE", "BENNE"}
_MISSING_PACKAGING = "Le nombre de contenants doit être supérieur à 0"
_RECEIPT_HINT = "l'établissement doit renseigner son récépissé dans Trackdéchets"


def raise_all_errors(messages: Iterable[str]) -> None:
    if text := "\n".join(messages):
        raise ValidationFailedError(text)


def raise_first_error(messages: Iterable[str]) -> None:
    for message in messages:
        raise ValidationFailedError(message)


def validate_emission(slip: Slip) -> None:
    storage = slip.active_storage_detail
    waste = storage.waste_details if storage else slip.waste_details
    legs = [storage.transporter] if storage else slip.transporters
    raise_first_error(_find_waste_errors(slip, waste, legs))
    if not waste.packaging_infos and slip.emitter.type != "APPENDIX1_PRODUCER":
        raise ValidationFailedError(_MISSING_PACKAGING)


def validate_transport(register: Register, slip: Slip, leg_index: int) -> None:
    signing_leg = slip.legs[leg_index]
    if leg_index == len(slip.transporters):
        raise_first_error(find_leg_errors(register, signing_leg, is_signing=True))
        return
    legs = slip.transporters[: leg_index + 1]
    messages = list(_find_waste_errors(slip, slip.waste_details, legs))
    for leg in legs:
        is_signing = leg.company.org_id == signing_leg.company.org_id
        messages += find_leg_errors(register, leg, is_signing=is_signing)
    raise_all_errors(messages)
    raise_all_errors(_find_empty_load_errors(slip.waste_details))


def validate_update(register: Register, slip: Slip) -> None:
    """Check the whole slip, so an update can fail on a field that it does not change."""
    raise_first_error(_find_waste_errors(slip, slip.waste_details, slip.transporters))
    for leg in slip.transporters:
        raise_first_error(find_leg_errors(register, leg, is_signing=False))
    is_child = slip.emitter.type == "APPENDIX1_PRODUCER"
    if slip.waste_details.is_dangerous and not slip.recipient.cap and not is_child:
        raise ValidationFailedError("Le champ CAP est obligatoire pour les déchets dangereux")


def _find_empty_load_errors(waste: WasteDetails) -> Iterator[str]:
    if not waste.packaging_infos:
        yield _MISSING_PACKAGING
    if not waste.quantity:
        yield "Le poids doit être supérieur à 0"


def _find_waste_errors(slip: Slip, waste: WasteDetails, legs: list[Transporter]) -> Iterator[str]:
    is_child = slip.emitter.type == "APPENDIX1_PRODUCER"
    quantity = waste.quantity or 0
    if quantity < 0:
        yield "Déchet : le poids doit être supérieur ou égal à 0"
    elif quantity == 0 and not is_child and slip.emitter.type != "APPENDIX1":
        yield "Déchet : le poids doit être supérieur à 0"
    elif quantity > MAX_ROAD_TONNES and any(leg.mode == "ROAD" for leg in legs):
        yield (
            f"Déchet : le poids doit être inférieur à {MAX_ROAD_TONNES} tonnes "
            "lorsque le transport se fait par la route"
        )
    elif quantity > MAX_TONNES:
        yield f"Déchet : le poids doit être inférieur à {MAX_TONNES} tonnes"

    for packaging in waste.packaging_infos:
        yield from _find_packaging_errors(packaging)
    packaging_types = {packaging.type for packaging in waste.packaging_infos}
    if packaging_types & _BULK_PACKAGING_TYPES and len(packaging_types) > 1:
        yield (
            "wasteDetailsPackagingInfos ne peut pas à la fois contenir 1 citerne, 1 benne "
            "et un autre conditionnement."
        )

    if not is_child and not slip.temporary_storage_detail:
        yield from _find_adr_errors(waste)


def _find_adr_errors(waste: WasteDetails) -> Iterator[str]:
    if waste.is_subject_to_adr and not waste.onu_code:
        yield "Le déchet est soumis à l'ADR. Vous devez préciser la mention correspondante."
    if waste.is_subject_to_adr is False and waste.onu_code:
        yield "Le déchet n'est pas soumis à l'ADR. Vous ne pouvez pas préciser de mention ADR."


def _find_packaging_errors(packaging: Packaging) -> Iterator[str]:
    if packaging.type == "PIPELINE":
        yield "Le type de conditionnement PIPELINE n'est pas valide"
    if packaging.type == "AUTRE" and not packaging.other:
        yield "La description doit être précisée pour le conditionnement 'AUTRE'."
    if packaging.type != "AUTRE" and packaging.other:
        yield "other ne peut être renseigné que lorsque le type de conditionnement est 'AUTRE'."
    if packaging.quantity is None:
        yield "Le nombre de colis associé au conditionnement doit être précisé."
    elif packaging.quantity < 1:
        yield "Le nombre de colis doit être supérieur à 0."
    elif packaging.quantity > 2 and packaging.type in _BULK_PACKAGING_TYPES:
        yield "Le nombre de benne ou de citerne ne peut être supérieur à 2."
    if packaging.volume is not None and packaging.volume <= 0:
        yield "Le volume doit être un nombre positif"


def find_plate_errors(number_plate: str | None) -> Iterator[str]:
    plates = re.split(",+", number_plate) if number_plate else []
    if len(plates) > 2:
        yield "Un maximum de 2 plaques d'immatriculation est accepté"
    elif any(not 4 <= len(plate) <= 12 for plate in plates):
        yield "Le numéro d'immatriculation doit faire entre 4 et 12 caractères"
    elif any(plate.isspace() for plate in plates):
        yield "Le numéro de plaque fourni est incorrect"


def find_leg_errors(register: Register, leg: Transporter, *, is_signing: bool) -> Iterator[str]:
    if not leg.taken_over_at:
        yield from find_plate_errors(leg.number_plate)
    if len(leg.company.phone or "") > MAX_PHONE_LENGTH:
        yield f"transporterCompanyPhone must be at most {MAX_PHONE_LENGTH} characters"
    if leg.company.mail and not re.fullmatch(r"[^@\s]+@[^@\s]+\.[^@\s]+", leg.company.mail):
        yield "transporterCompanyMail must be a valid email"
    yield from _find_profile_errors(register, leg)
    if is_signing:
        yield from _find_missing_leg_fields(leg)


def _find_profile_errors(register: Register, leg: Transporter) -> Iterator[str]:
    siret = leg.company.siret
    if not siret:
        return
    company = register.companies.get(siret)
    subject = f"Transporteur : l'établissement avec le SIRET {siret}"
    if company is None:
        yield f"{subject} n'est pas inscrit sur Trackdéchets"
    elif company.is_dormant_since:
        yield f"{subject} est en sommeil"
    elif "TRANSPORTER" not in company.company_types and not leg.is_exempted_of_receipt:
        yield (
            f"Le transporteur saisi sur le bordereau (SIRET: {siret}) n'est pas inscrit "
            "sur Trackdéchets en tant qu'entreprise de transport."
        )


def _find_missing_leg_fields(leg: Transporter) -> Iterator[str]:
    if leg.mode == "ROAD" and not leg.number_plate:
        yield "La plaque d'immatriculation est requise"
    contact_fields = {
        "Le nom de l'entreprise": leg.company.name,
        "L'adresse de l'entreprise": leg.company.address,
        "Le contact dans l'entreprise": leg.company.contact,
        "Le téléphone de l'entreprise": leg.company.phone,
        "L'email de l'entreprise": leg.company.mail,
    }
    for label, value in contact_fields.items():
        if not value:
            yield f"Transporteur: {label} est obligatoire"
    needs_receipt = (
        leg.company.country == "FR"
        and not leg.is_exempted_of_receipt
        and leg.mode in ("ROAD", None)
    )
    if needs_receipt and not leg.receipt:
        for label in (
            "le numéro de récépissé",
            "le département associé au récépissé",
            "la date limite de validité du récépissé",
        ):
            yield f"Transporteur: {label} est obligatoire - {_RECEIPT_HINT}"
    if not leg.mode:
        yield "Le mode de transport est obligatoire"
