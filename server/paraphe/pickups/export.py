"""The pickup log as a CSV file, with one row per slip."""

from collections.abc import Iterator
from decimal import Decimal

from flask import Response

from paraphe.companies.memberships import Membership
from paraphe.pickups import wording
from paraphe.pickups.entries import build_entry, list_records
from paraphe.signatures.models import BatchRecord
from paraphe.slips import GRAMS_PER_TONNE
from paraphe.spreadsheets import Cell, build_csv_response

QUERY_PAGE_SIZE = 200
HEADER = [
    "Signé le (heure de Paris)",
    "Heure du téléphone si ajustée",
    "Reçu le",
    "Statut de l’enlèvement",
    "Point de collecte",
    "Adresse",
    "Compte",
    "Chauffeur",
    "Signataire producteur",
    "Immatriculation",
    "Bordereau",
    "Code déchet",
    "Quantité prévue (t)",
    "Quantité (t)",
    "Type de quantité",
    "Conditionnement prévu",
    "Conditionnement",
    "Résultat",
    "Motif",
    "Identifiant de l’envoi",
]


def build_pickups_export(membership: Membership) -> Response:
    return build_csv_response("enlevements.csv", HEADER, generate_rows(membership))


def generate_rows(membership: Membership) -> Iterator[list[Cell]]:
    cursor = None
    while records := list_records(membership, cursor, QUERY_PAGE_SIZE):
        for record in records:
            yield from build_rows(record)
        cursor = records[-1].id


def build_rows(record: BatchRecord) -> list[list[Cell]]:
    pickup = build_entry(record)
    is_adjusted = record.requested_signed_at != record.signed_at
    return [
        [
            pickup.signed_at,
            record.requested_signed_at if is_adjusted else None,
            pickup.received_at,
            wording.STATUS_LABELS[pickup.status],
            pickup.point_name,
            pickup.point_address,
            pickup.user_name,
            pickup.driver_name,
            pickup.producer_signer_name,
            ", ".join(pickup.plates),
            slip.readable_id,
            slip.waste_code,
            convert_to_tonnes(slip.original_quantity_grams),
            convert_to_tonnes(slip.quantity_grams),
            wording.QUANTITY_TYPE_LABELS[slip.quantity_type],
            wording.format_packaging(slip.original_packaging),
            wording.format_packaging(slip.packaging),
            wording.OUTCOME_LABELS[slip.outcome],
            wording.describe_failure(slip),
            str(pickup.batch_id),
        ]
        for slip in pickup.slips
    ]


def convert_to_tonnes(grams: int | None) -> Decimal | None:
    return None if grams is None else Decimal(grams) / GRAMS_PER_TONNE
