"""Maps a platform `Form` to our `Slip`, as one carrier sees it."""

import re
from decimal import Decimal

from paraphe.sites.keys import compute_point_id, normalize_text
from paraphe.slips import (
    Consistence,
    Destination,
    EarlierSignature,
    Origin,
    OriginKind,
    Packaging,
    PackagingType,
    QuantityType,
    SignatureKind,
    Slip,
    SlipStage,
    SlipStatus,
    compute_content_hash,
    convert_to_grams,
)
from paraphe.trackdechets.legs import Leg, Signature, find_current_leg, list_legs
from paraphe.trackdechets.payloads import Form, FormCompany, PackagingInfo, WasteDetails, WorkSite
from paraphe.trackdechets.requirements import (
    Carrier,
    find_code_holder,
    get_transport_mode,
    is_load_editable,
    list_blockers,
    map_party,
)

# Older slips have no ADR flag and require a mention, so producers type that there is none.
# The pattern applies to normalized text: lower case, without accents, spaces or punctuation.
NO_ADR_MENTION_PATTERN = re.compile(
    r"\D*(non|pas)(soumis|concerne|applicable|classe|reglemente|adr)\D*"
    r"|non|neant|aucune?|sansobjet|horsadr|ras|na|nc|ns|so|"
)


def map_slip(form: Form, carrier: Carrier) -> Slip | None:
    """Return `form` as a slip, or None when `carrier` has nothing to collect or on board."""
    legs = list_legs(form)
    current = find_current_leg(form, legs, carrier.profile.org_id)
    if current is None:
        return None
    leg, stage = current
    waste = leg.waste
    origin = map_origin(form, legs, leg)
    code_holder = find_code_holder(form, carrier)
    has_eco_organisme_code = code_holder is not None and not leg.is_after_storage
    is_to_collect = stage is SlipStage.TO_COLLECT
    waste_code = waste.code or form.waste_details.code
    slip = Slip(
        id=form.id,
        readable_id=form.readable_id,
        custom_id=form.custom_id or None,
        status=SlipStatus(form.status),
        stage=stage,
        point_id=map_point_id(origin),
        leg_index=leg.index,
        content_hash="",
        created_at=form.created_at,
        updated_at=form.updated_at,
        waste_code=waste_code,
        waste_label=waste.name or form.waste_details.name,
        is_dangerous=waste.is_dangerous or waste_code.endswith("*"),
        is_pop=waste.pop,
        consistences=[
            Consistence(name) for name in waste.consistences if name in Consistence.__members__
        ],
        quantity_grams=convert_to_grams(Decimal(str(waste.quantity))) if waste.quantity else None,
        quantity_type=QuantityType.__members__.get(waste.quantity_type, QuantityType.ESTIMATED),
        packaging=[map_packaging(info) for info in waste.packaging_infos],
        adr_mention=map_adr_mention(waste),
        non_road_mention=waste.non_road_regulation_mention or None,
        is_appendix1=form.is_appendix1_child,
        producer=map_party(form.emitter.company),
        origin=origin,
        destination=map_destination(leg),
        code_holder=code_holder,
        eco_organisme=(
            map_party(form.eco_organisme) if form.eco_organisme and has_eco_organisme_code else None
        ),
        is_load_editable=is_load_editable(form, carrier),
        blockers=list_blockers(form, leg, carrier.profile) if is_to_collect else [],
        transport_mode=get_transport_mode(leg.transporter),
        plates=map_plates(legs, leg),
        round_label=leg.transporter.custom_info or None,
        is_receipt_exempt=leg.transporter.is_exempted_of_receipt,
        emitted_by=leg.emission.signer_name if leg.emission else None,
        emitted_at=leg.emission.signed_at if leg.emission else None,
        taken_over_by=leg.transport.signer_name if leg.transport else None,
        taken_over_at=leg.transport.signed_at if leg.transport else None,
        earlier_signatures=list_earlier_signatures(form, legs, leg),
    )
    slip.content_hash = compute_content_hash(slip)
    return slip


def map_origin(form: Form, legs: list[Leg], leg: Leg) -> Origin:
    if leg.is_after_storage:
        storage_site = form.recipient.company
        return build_origin(OriginKind.TEMPORARY_STORAGE, storage_site, storage_site.address)
    if leg.index > 0:
        previous_carrier = legs[leg.index - 1].transporter.company
        return build_origin(OriginKind.PREVIOUS_CARRIER, previous_carrier, address="")
    emitter = form.emitter
    site_address = format_address(emitter.work_site)
    if emitter.is_private_individual:
        kind = OriginKind.PRIVATE_INDIVIDUAL
    elif emitter.is_foreign_ship:
        kind = OriginKind.FOREIGN_SHIP
    else:
        kind = OriginKind.WORK_SITE if site_address else OriginKind.COMPANY
    address = site_address or emitter.company.address
    return build_origin(kind, emitter.company, address, emitter.work_site)


def build_origin(
    kind: OriginKind, company: FormCompany, address: str, work_site: WorkSite | None = None
) -> Origin:
    site = work_site or WorkSite()
    return Origin(
        org_id=company.org_id or None,
        name=company.name,
        kind=kind,
        site_name=site.name or None,
        address=address or None,
        contact_name=company.contact or None,
        contact_phone=company.phone or None,
        site_instructions=site.infos or None,
    )


def map_point_id(origin: Origin) -> str:
    if origin.org_id is None and origin.address is None:
        # Only the name tells two such ships or private individuals apart.
        return compute_point_id(None, origin.name)
    return compute_point_id(origin.org_id, origin.address)


def format_address(site: WorkSite) -> str:
    """Return the address of `site` on one line; `site.address` may already end with the town."""
    if site.postal_code and site.postal_code in site.address:
        return site.address
    return " ".join(part for part in (site.address, site.postal_code, site.city) if part)


def map_destination(leg: Leg) -> Destination:
    recipient = leg.destination
    return Destination(
        org_id=recipient.company.org_id or None,
        name=recipient.company.name,
        address=recipient.company.address or None,
        acceptance_certificate=recipient.cap or None,
        processing_operation=recipient.processing_operation or None,
        is_temporary_storage=recipient.is_temp_storage,
    )


def map_packaging(info: PackagingInfo) -> Packaging:
    is_known_type = info.type in PackagingType.__members__
    return Packaging(
        type=PackagingType(info.type) if is_known_type else PackagingType.AUTRE,
        count=info.quantity,
        other_label=(info.other or None) if is_known_type else info.type,
        volume_liters=info.volume or None,
    )


def map_adr_mention(waste: WasteDetails) -> str | None:
    if waste.is_subject_to_adr is None:
        is_subject = not NO_ADR_MENTION_PATTERN.fullmatch(normalize_text(waste.onu_code))
    else:
        is_subject = waste.is_subject_to_adr
    return (waste.onu_code or None) if is_subject else None


def map_plates(legs: list[Leg], leg: Leg) -> list[str]:
    """Return the plates of `leg`, or else of the same carrier's vehicle that holds the load."""
    text = leg.transporter.number_plate
    if not text and leg.index > 0 and leg.transport is None and not leg.is_after_storage:
        previous = legs[leg.index - 1].transporter
        if previous.company.org_id == leg.transporter.company.org_id:
            text = previous.number_plate
    return [plate.strip() for plate in text.split(",") if plate.strip()]


def list_earlier_signatures(form: Form, legs: list[Leg], leg: Leg) -> list[EarlierSignature]:
    signatures: list[tuple[SignatureKind, FormCompany, Signature | None]] = []
    if leg.is_after_storage and leg.index > 0:
        eco_organisme = form.eco_organisme if form.emitted_by_eco_organisme else None
        emitter = eco_organisme or form.emitter.company
        signatures.append((SignatureKind.EMISSION, emitter, legs[0].emission))
    signatures += [
        (SignatureKind.TRANSPORT, earlier_leg.transporter.company, earlier_leg.transport)
        for earlier_leg in legs[: leg.index]
    ]
    return [
        EarlierSignature(
            kind=kind,
            company_name=company.name,
            signer_name=signature.signer_name or None,
            signed_at=signature.signed_at,
        )
        for kind, company, signature in signatures
        if signature is not None
    ]
