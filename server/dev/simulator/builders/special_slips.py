"""Builders of the slips that follow other signature rules than an ordinary one."""

from collections.abc import Sequence
from typing import Unpack

from dev.simulator import office
from dev.simulator.accounts import Company
from dev.simulator.builders.slips import (
    SlipOptions,
    add_slip,
    apply_changes,
    build_leg,
    build_recipient,
    build_slip,
    build_waste_details,
    generate_readable_id,
    store_slip,
)
from dev.simulator.register import Register
from dev.simulator.slips import Family, OtherFamilySlip, Party, Slip, TemporaryStorageDetail

_ID_PREFIXES: dict[Family, str] = {
    "bsdas": "BSDA",
    "bsffs": "FF",
    "bsdasris": "DASRI",
    "bsvhus": "VHU",
    "bspaohs": "PAOH",
}


def add_private_individual_slip(
    register: Register,
    carrier: Company,
    *,
    name: str = "Madeleine Aubert",
    address: str = "3 impasse des Lilas 77310 Boissise-le-Roi",
    **options: Unpack[SlipOptions],
) -> Slip:
    emitter = {"isPrivateIndividual": True, "company": Party(name=name, address=address)}
    return store_slip(register, build_slip(register, carrier, emitter, options), options)


def add_foreign_ship_slip(
    register: Register,
    carrier: Company,
    *,
    name: str = "MS Noorderlicht",
    address: str = "Quai de l'Apport-Paris 91100 Corbeil-Essonnes",
    **options: Unpack[SlipOptions],
) -> Slip:
    company = Party(name=name, address=address, omi_number="OMI9999991")
    emitter = {"isForeignShip": True, "company": company}
    return store_slip(register, build_slip(register, carrier, emitter, options), options)


def add_temporary_storage_slip(
    register: Register,
    carrier: Company,
    storage_site: Company,
    *,
    producer: Company | None = None,
    first_carrier: Company | None = None,
    **options: Unpack[SlipOptions],
) -> Slip:
    """Add a slip that `carrier` takes from `storage_site`. `options` describe that second leg.

    `first_carrier` defaults to `carrier`. With another one, `forms` omits the slip for `carrier`.
    """
    first_leg_options: SlipOptions = {
        **options,
        "facility": storage_site,
        "processing_operation": "R 13",
        "status": "TEMP_STORED",
        "plate": None,
        "custom_info": None,
        "is_exempt": False,
        "changes": {"recipient": {"isTempStorage": True}},
    }
    slip = add_slip(register, first_carrier or carrier, producer, **first_leg_options)
    storage = TemporaryStorageDetail(
        destination=build_recipient(register, options),
        waste_details=build_waste_details(options),
        transporter=build_leg(carrier, options),
    )
    status = options.get("status", "RESEALED")
    slip = office.edit_slip(
        register, slip.id, {"status": "RESEALED", "temporaryStorageDetail": storage}
    )
    if status != "RESEALED":
        slip = office.sign_emission(register, slip.id, emitted_by="Samir Haddad")
    if status == "RESENT":
        slip = office.sign_transport(register, slip.id)
    return apply_changes(register, slip, options)


def add_appendix1_round(
    register: Register,
    carrier: Company,
    producers: Sequence[Company],
    **options: Unpack[SlipOptions],
) -> tuple[Slip, list[Slip]]:
    """Add a container and one child per producer. `status` and `changes` apply to the children."""
    child_options: SlipOptions = {"quantity": None, "packagings": (), **options}
    container_emitter = {"type": "APPENDIX1", "company": Party.from_company(carrier)}
    container = build_slip(
        register, carrier, container_emitter, {**options, "quantity": None, "packagings": ()}
    )
    children = []
    for producer in producers:
        emitter = {"type": "APPENDIX1_PRODUCER", "company": Party.from_company(producer)}
        child = build_slip(register, carrier, emitter, child_options)
        children.append(child.patch({"containerId": container.id}))
    container = container.patch({"childIds": [child.id for child in children]})
    # Signing one child reads its siblings, so all of them are stored first.
    for slip in (container, *children):
        register.save_slip(slip, at=slip.created_at)
    for child in children:
        store_slip(register, register.get_slip(child.id), child_options)
    return register.get_slip(container.id), [register.get_slip(child.id) for child in children]


def add_other_family_slip(
    register: Register,
    carrier: Company,
    family: Family,
    status: str = "INITIAL",
    *,
    is_draft: bool = False,
) -> OtherFamilySlip:
    slip = OtherFamilySlip(
        id=generate_readable_id(_ID_PREFIXES[family], register.clock()),
        family=family,
        status=status,
        is_draft=is_draft,
        carrier=Party.from_company(carrier),
    )
    register.other_family_slips.append(slip)
    return slip
