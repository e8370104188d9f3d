"""What the platform will require at a pickup: whose code, which data, and what stays editable."""

from collections.abc import Iterable
from dataclasses import dataclass

from paraphe.slips import Party, SlipBlocker, SlipStatus, TransportMode
from paraphe.trackdechets.accounts import CompanyProfile
from paraphe.trackdechets.legs import Leg
from paraphe.trackdechets.payloads import Form, FormCompany, Transporter

MAX_PHONE_LENGTH = 20


@dataclass(frozen=True)
class Carrier:
    """The requesting carrier.

    `waived_emitter_sirets` holds the emitters that need not sign an eco-organisme's appendix 1.
    """

    profile: CompanyProfile
    waived_emitter_sirets: frozenset[str]


def map_party(company: FormCompany) -> Party:
    return Party(org_id=company.org_id or company.siret or None, name=company.name)


def get_transport_mode(transporter: Transporter) -> TransportMode:
    """Return the mode of `transporter`. A driver who signs a leg without one is on the road."""
    if not transporter.mode:
        return TransportMode.ROAD
    return TransportMode.__members__.get(transporter.mode, TransportMode.UNKNOWN)


def list_eco_organisme_emitters(forms: Iterable[Form]) -> list[str]:
    """Return the SIRETs of the emitters whose company types decide whether they must sign."""
    return [
        form.emitter.company.org_id
        for form in forms
        if form.status == SlipStatus.SEALED
        and form.is_appendix1_child
        and form.eco_organisme is not None
        and form.emitter.company.org_id
    ]


def find_code_holder(form: Form, carrier: Carrier) -> Party | None:
    """Return the company whose code signs the pending emission, or None when none is needed."""
    if form.status == SlipStatus.RESEALED:
        return map_party(form.recipient.company)
    emitter = form.emitter
    if form.status != SlipStatus.SEALED or emitter.is_private_individual or emitter.is_foreign_ship:
        return None
    if form.is_appendix1_child:
        siret = emitter.company.org_id
        automations = carrier.profile.received_signature_automations
        if any(automation.emitter_siret == siret for automation in automations):
            return None
        if form.eco_organisme is not None and siret in carrier.waived_emitter_sirets:
            return None
    return map_party(emitter.company)


def is_load_editable(form: Form, carrier: Carrier) -> bool:
    if form.status == SlipStatus.SIGNED_BY_PRODUCER:
        # The platform recognizes the carrier of an appendix 1 child by its SIRET only.
        return form.is_appendix1_child and bool(carrier.profile.siret)
    return form.status in (SlipStatus.SEALED, SlipStatus.RESEALED)


def list_contact_gaps(transporter: Transporter, profile: CompanyProfile) -> dict[str, str]:
    """Return the required fields that `transporter` lacks, with the value from `profile` or ""."""
    company = transporter.company
    phone = profile.contact_phone if len(profile.contact_phone) <= MAX_PHONE_LENGTH else ""
    fields = {
        "name": (company.name, profile.name),
        "address": (company.address, profile.address),
        "contact": (company.contact, profile.contact),
        "phone": (company.phone, phone),
        "mail": (company.mail, profile.contact_email),
    }
    return {name: fallback for name, (value, fallback) in fields.items() if not value}


def list_blockers(form: Form, leg: Leg, profile: CompanyProfile) -> list[SlipBlocker]:
    """Return the causes for which the platform would refuse the pickup of `leg`."""
    transporter = leg.transporter
    needs_receipt = (
        bool(profile.siret)
        and not transporter.is_exempted_of_receipt
        and get_transport_mode(transporter) is TransportMode.ROAD
    )
    conditions = {
        SlipBlocker.COMPANY_DORMANT: profile.is_dormant_since is not None,
        SlipBlocker.RECEIPT_MISSING: needs_receipt and profile.transporter_receipt is None,
        SlipBlocker.CARRIER_CONTACT_MISSING: "" in list_contact_gaps(transporter, profile).values(),
        # The driver fills in the packaging of an appendix 1 child.
        SlipBlocker.PACKAGING_MISSING: not leg.waste.packaging_infos
        and not form.is_appendix1_child,
        SlipBlocker.LEG_NOT_READY: not leg.is_ready,
    }
    return [blocker for blocker, is_met in conditions.items() if is_met]
