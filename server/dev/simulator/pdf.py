"""A one-page PDF of a slip's current state."""

import itertools
import textwrap
from datetime import datetime
from zoneinfo import ZoneInfo

import segno
from fpdf import FPDF

from dev.simulator.slips import Party, Recipient, Slip, Transporter, WasteDetails

Section = tuple[str, list[str]]

_ENCODING = "cp1252"
_TIME_ZONE = ZoneInfo("Europe/Paris")
_MARGIN_MM = 15
_LINE_HEIGHT_MM = 4.4
_LINE_LENGTH = 100
_QR_MODULE_MM = 1.1
_QUANTITY_TYPE_LABELS = {"ESTIMATED": "estimée", "REAL": "réelle"}


def render_pdf(slip: Slip) -> bytes:
    document = FPDF(format="A4")
    document.core_fonts_encoding = _ENCODING
    document.set_title(slip.readable_id)
    document.add_page()
    _draw_qr_code(document, slip.readable_id)
    document.set_font("Helvetica", "B", 16)
    document.text(_MARGIN_MM, 20, "Bordereau de suivi des déchets")
    document.text(_MARGIN_MM, 28, slip.readable_id)
    document.set_font("Helvetica", size=9)
    document.text(_MARGIN_MM, 35, f"Statut : {slip.status} - Document fictif, sans valeur légale")

    top = 46.0
    for title, lines in _list_sections(slip):
        top = _draw_section(document, top, title, lines)
    return bytes(document.output())


def _draw_qr_code(document: FPDF, content: str) -> None:
    # A fixed mask skips the evaluation of all eight, which is most of the encoding time.
    matrix = segno.make_qr(content, mask=0).matrix
    left = document.w - _MARGIN_MM - len(matrix) * _QR_MODULE_MM
    for row_index, row in enumerate(matrix):
        x, y = left, 13 + row_index * _QR_MODULE_MM
        for is_dark, run in itertools.groupby(row):
            width = len(list(run)) * _QR_MODULE_MM
            if is_dark:
                document.rect(x, y, width, _QR_MODULE_MM, style="F")
            x += width


def _draw_section(document: FPDF, top: float, title: str, lines: list[str]) -> float:
    """Draw a framed section at `top` and return the top of the next one."""
    rows = [row for line in lines for row in textwrap.wrap(line, _LINE_LENGTH)]
    height = (len(rows) + 1.7) * _LINE_HEIGHT_MM
    if top + height > document.h - _MARGIN_MM:
        document.add_page()
        top = _MARGIN_MM
    document.rect(_MARGIN_MM, top, document.w - 2 * _MARGIN_MM, height)
    for index, row in enumerate([title, *rows], start=1):
        document.set_font("Helvetica", "B" if index == 1 else "", 9)
        printable_row = row.encode(_ENCODING, "replace").decode(_ENCODING)
        document.text(_MARGIN_MM + 3, top + index * _LINE_HEIGHT_MM + 0.6, printable_row)
    return top + height + 2


def _list_sections(slip: Slip) -> list[Section]:
    emitter_lines = _describe_party(slip.emitter.company)
    if site := slip.emitter.work_site:
        address = _join_parts(site.name, site.address, site.postal_code, site.city)
        emitter_lines.append(f"Adresse de collecte : {address}")
    sections = [
        ("Émetteur", [*emitter_lines, _describe_signature(slip.emitted_by, slip.emitted_at)]),
        ("Déchet", _describe_waste(slip.waste_details)),
        ("Installation de destination", _describe_recipient(slip.recipient)),
    ]
    for number, leg in enumerate(slip.transporters, start=1):
        signature = _describe_signature(leg.taken_over_by, leg.taken_over_at)
        sections.append((f"Transporteur {number}", [*_describe_leg(leg), signature]))
    if storage := slip.temporary_storage_detail:
        emission = _describe_signature(storage.emitted_by, storage.emitted_at)
        transport = _describe_signature(storage.taken_over_by, storage.taken_over_at)
        sections += [
            ("Après entreposage provisoire", [*_describe_waste(storage.waste_details), emission]),
            ("Destination finale", _describe_recipient(storage.destination)),
            ("Transporteur après entreposage", [*_describe_leg(storage.transporter), transport]),
        ]
    return [*sections, ("Réception", [_describe_signature(slip.received_by, slip.received_at)])]


def _join_parts(*parts: str | None) -> str:
    return ", ".join(part for part in parts if part)


def _describe_party(party: Party) -> list[str]:
    return [_join_parts(party.name, party.org_id or party.omi_number), party.address or ""]


def _describe_recipient(recipient: Recipient) -> list[str]:
    operation = f"CAP : {recipient.cap or '-'}, opération : {recipient.processing_operation or '-'}"
    return [*_describe_party(recipient.company), operation]


def _describe_leg(leg: Transporter) -> list[str]:
    receipt = "exempté" if leg.is_exempted_of_receipt else leg.receipt or "-"
    vehicle = f"Récépissé : {receipt}, immatriculation : {leg.number_plate or '-'}"
    return [*_describe_party(leg.company), vehicle]


def _describe_waste(waste: WasteDetails) -> list[str]:
    quantity = "-" if waste.quantity is None else f"{waste.quantity:g} t".replace(".", ",")
    packagings = [f"{item.quantity} {item.other or item.type}" for item in waste.packaging_infos]
    return [
        _join_parts(waste.code, waste.name),
        f"Quantité {_QUANTITY_TYPE_LABELS.get(waste.quantity_type or '', '')} : {quantity}",
        f"Conditionnement : {_join_parts(*packagings) or '-'}",
        f"Mention ADR : {waste.onu_code or 'non soumis'}",
    ]


def _describe_signature(name: str | None, signed_at: datetime | None) -> str:
    if signed_at is None:
        return "Non signé"
    return f"Signé par {name or '-'} le {signed_at.astimezone(_TIME_ZONE):%d/%m/%Y à %H:%M}"
