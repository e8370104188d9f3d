"""The alert mail, in French and in plain text."""

from flask_mail import Message

from paraphe.pickups import wording
from paraphe.pickups.entries import build_entry
from paraphe.pickups.schemas import Pickup, PickupSlip, PickupStatus
from paraphe.signatures.models import BatchRecord
from paraphe.signatures.schemas import SlipResult
from paraphe.spreadsheets import format_office_time

# The subject holds nothing that a user typed.
SUBJECT_PREFIX = "Paraphe : enlèvement à vérifier"


def build_alert_message(record: BatchRecord, email: str) -> Message:
    pickup = build_entry(record)
    results = {result.slip_id: result for result in record.parse_results()}
    lines = [
        "Un enlèvement signé dans Paraphe n’a pas été entièrement enregistré dans Trackdéchets.",
        "",
        *describe_pickup(pickup, record.company_org_id),
        "",
        "Bordereaux :",
        *(describe_slip(slip, results.get(slip.slip_id)) for slip in pickup.slips),
        "",
        get_advice(pickup),
        "",
        "Un responsable peut changer l’adresse de ces alertes dans les réglages de Paraphe.",
    ]
    return Message(
        subject=f"{SUBJECT_PREFIX} ({format_office_time(pickup.signed_at)})",
        recipients=[email],
        # Line breaks in a name would let it pass for another line of the mail.
        body="\n".join(" ".join(line.split()) for line in lines),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )


def describe_pickup(pickup: Pickup, company_org_id: str) -> list[str]:
    values_by_label = {
        "État": wording.STATUS_LABELS[pickup.status],
        "Transporteur": company_org_id,
        "Point de collecte": pickup.point_name,
        "Adresse": pickup.point_address,
        "Signé le": f"{format_office_time(pickup.signed_at)} (heure de Paris)",
        "Chauffeur": pickup.driver_name,
        "Immatriculation": ", ".join(pickup.plates),
        "Signataire producteur": pickup.producer_signer_name,
    }
    return [f"{label} : {value}" for label, value in values_by_label.items() if value]


def describe_slip(slip: PickupSlip, result: SlipResult | None) -> str:
    parts = [
        wording.OUTCOME_LABELS[slip.outcome],
        wording.describe_failure(slip),
        result.platform_message if result else None,
    ]
    return f"- {slip.readable_id} : {'. '.join(filter(None, parts))}"


def get_advice(pickup: Pickup) -> str:
    if pickup.status is PickupStatus.REPLACED:
        return "Le chauffeur a déjà refait un envoi : voyez son résultat dans le journal."
    return (
        "Le camion transporte peut-être des déchets sans bordereau valide. "
        "Contactez le chauffeur et vérifiez ces bordereaux dans Trackdéchets."
    )
