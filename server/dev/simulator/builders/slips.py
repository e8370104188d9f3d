"""Builder of an ordinary slip."""

import random
from collections.abc import Sequence
from datetime import datetime
from typing import TypedDict, Unpack

from dev.simulator import office
from dev.simulator.accounts import Company
from dev.simulator.builders.accounts import add_company, add_facility, make_siret
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Party, Recipient, Slip, Transporter, WasteDetails

DEFAULT_ADR_MENTION = (
    "UN 3175 DÉCHET SOLIDES CONTENANT DU LIQUIDE INFLAMMABLE, N.S.A., 4.1, II, (E)"
)
DEFAULT_PACKAGINGS = ({"type": "FUT", "quantity": 4, "volume": 200},)
_DEFAULT_PRODUCER_SIRET = make_siret(998)
_DEFAULT_FACILITY_SIRET = make_siret(999)
_READABLE_ID_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


class SlipOptions(TypedDict, total=False):
    facility: Company
    status: str
    quantity: float | None
    quantity_type: str
    waste_code: str
    waste_name: str
    consistence: str
    adr_mention: str | None
    packagings: Sequence[Fields]
    processing_operation: str
    work_site: Fields | None
    plate: str | None
    custom_info: str | None
    mode: str | None
    is_exempt: bool
    later_carriers: Sequence[Company]
    eco_organisme: Company | None
    created_at: datetime
    # A patch with the platform's field names, applied last.
    changes: Fields


def add_slip(
    register: Register,
    carrier: Company,
    producer: Company | None = None,
    **options: Unpack[SlipOptions],
) -> Slip:
    """Add a slip. Without `producer` or `facility`, the register's default one is used."""
    producer = producer or get_default_producer(register)
    slip = build_slip(register, carrier, {"company": Party.from_company(producer)}, options)
    return store_slip(register, slip, options)


def get_default_producer(register: Register) -> Company:
    siret = _DEFAULT_PRODUCER_SIRET
    return register.companies.get(siret) or add_company(register, siret=siret)


def get_facility(register: Register, options: SlipOptions) -> Company:
    siret = _DEFAULT_FACILITY_SIRET
    facility = options.get("facility") or register.companies.get(siret)
    return facility or add_facility(register, siret=siret)


def generate_readable_id(prefix: str, created_at: datetime) -> str:
    return f"{prefix}-{created_at:%Y%m%d}-{''.join(random.choices(_READABLE_ID_ALPHABET, k=9))}"


def build_waste_details(options: SlipOptions) -> WasteDetails:
    code = options.get("waste_code", "15 02 02*")
    adr_mention = options.get("adr_mention", DEFAULT_ADR_MENTION)
    return WasteDetails.model_validate(
        {
            "code": code,
            "name": options.get("waste_name", "Chiffons souillés"),
            "isDangerous": code.endswith("*"),
            "consistences": [options.get("consistence", "SOLID")],
            "quantity": options.get("quantity", 1.0),
            "quantityType": options.get("quantity_type", "ESTIMATED"),
            "packagingInfos": options.get("packagings", DEFAULT_PACKAGINGS),
            "isSubjectToADR": adr_mention is not None,
            "onuCode": adr_mention,
        }
    )


def build_leg(carrier: Company, options: SlipOptions) -> Transporter:
    is_exempt = options.get("is_exempt", False)
    receipt = None if is_exempt else carrier.transporter_receipt
    return Transporter(
        company=Party.from_company(carrier),
        mode=options.get("mode", "ROAD"),
        number_plate=options.get("plate"),
        custom_info=options.get("custom_info"),
        is_exempted_of_receipt=is_exempt,
        receipt=receipt.receipt_number if receipt else None,
        department=receipt.department if receipt else None,
        validity_limit=receipt.validity_limit if receipt else None,
    )


def build_recipient(register: Register, options: SlipOptions) -> Recipient:
    return Recipient(
        company=Party.from_company(get_facility(register, options)),
        cap=f"CAP-{next(register.serial_numbers):06}",
        processing_operation=options.get("processing_operation", "R 12"),
    )


def build_slip(register: Register, carrier: Company, emitter: Fields, options: SlipOptions) -> Slip:
    """Return a `SEALED` slip that is not stored yet."""
    created_at = options.get("created_at") or register.clock()
    eco_organisme = options.get("eco_organisme")
    later_legs = [build_leg(company, {}) for company in options.get("later_carriers", ())]
    return Slip.model_validate(
        {
            "readableId": generate_readable_id("BSD", created_at),
            "createdAt": created_at,
            "updatedAt": created_at,
            "emitter": {"workSite": options.get("work_site"), **emitter},
            "recipient": build_recipient(register, options),
            "transporters": [build_leg(carrier, options), *later_legs],
            "wasteDetails": build_waste_details(options),
            "ecoOrganisme": eco_organisme and eco_organisme.model_dump(include={"name", "siret"}),
        }
    )


def store_slip(register: Register, slip: Slip, options: SlipOptions) -> Slip:
    """Store the `SEALED` slip, then sign and patch it up to the `status` and `changes` options."""
    status = options.get("status", "SEALED")
    time = slip.created_at
    slip = register.save_slip(slip, at=time)
    is_signed = status not in ("DRAFT", "SEALED", "CANCELED")
    if is_signed:
        signer = _get_signer_name(slip)
        slip = office.sign_emission(
            register, slip.id, emitted_by=signer, emitted_at=time, logged_at=time
        )
    if is_signed and status != "SIGNED_BY_PRODUCER":
        slip = office.sign_transport(register, slip.id, taken_over_at=time, logged_at=time)
    if status == "RECEIVED":
        slip = office.receive_slip(register, slip.id)
    if slip.status != status:
        slip = office.edit_slip(register, slip.id, {"status": status})
    return apply_changes(register, slip, options)


def _get_signer_name(slip: Slip) -> str:
    if slip.emitter.is_private_individual:
        return "Signature auto (particulier)"
    if slip.emitter.is_foreign_ship:
        return "Signature auto (navire étranger)"
    return slip.emitter.company.contact or "Paula Girard"


def apply_changes(register: Register, slip: Slip, options: SlipOptions) -> Slip:
    if changes := options.get("changes"):
        slip = slip.patch(changes)
        register.replace_slip(slip)
    return slip
