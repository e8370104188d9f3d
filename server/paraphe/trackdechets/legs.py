"""A form's transport legs, and whose turn it is."""

from dataclasses import dataclass
from datetime import datetime

from paraphe.slips import SlipStage, SlipStatus
from paraphe.trackdechets.payloads import Form, Recipient, Transporter, WasteDetails


@dataclass(frozen=True)
class Signature:
    signer_name: str
    signed_at: datetime


@dataclass(frozen=True)
class Leg:
    """One carrier's part of the journey. The leg after temporary storage has the last index."""

    index: int
    transporter: Transporter
    waste: WasteDetails
    destination: Recipient
    emission: Signature | None
    transport: Signature | None
    is_ready: bool = True
    is_after_storage: bool = False


def list_legs(form: Form) -> list[Leg]:
    """Return the legs of `form` in travel order."""
    # `transporters` comes in database order. Only `transportSegments`, which holds the second and
    # later legs, is sorted.
    ranks = {segment.id: rank for rank, segment in enumerate(form.transport_segments, start=1)}
    unready_ids = {item.id for item in form.transport_segments if not item.ready_to_take_over}
    transporters = sorted(form.transporters, key=lambda transporter: ranks.get(transporter.id, 0))
    legs = []
    for index, transporter in enumerate(transporters):
        transport = build_signature(transporter.taken_over_by, transporter.taken_over_at)
        if index == 0 and transport is None:
            # An update of an appendix 1 container recreates its children's transporters, unsigned.
            transport = build_signature(form.taken_over_by, form.taken_over_at)
        legs.append(
            Leg(
                index=index,
                transporter=transporter,
                waste=form.waste_details,
                destination=form.recipient,
                emission=build_signature(form.emitted_by, form.emitted_at),
                transport=transport,
                is_ready=transporter.id not in unready_ids,
            )
        )
    storage = form.temporary_storage_detail
    if storage is not None and storage.transporter is not None:
        legs.append(
            Leg(
                index=len(legs),
                transporter=storage.transporter,
                waste=storage.waste_details,
                destination=storage.destination,
                emission=build_signature(storage.emitted_by, storage.emitted_at),
                transport=build_signature(storage.taken_over_by, storage.taken_over_at),
                is_after_storage=True,
            )
        )
    return legs


def build_signature(signer_name: str, signed_at: datetime | None) -> Signature | None:
    return None if signed_at is None else Signature(signer_name, signed_at)


def find_current_leg(form: Form, legs: list[Leg], org_id: str) -> tuple[Leg, SlipStage] | None:
    """Return the leg that carrier `org_id` must collect or has on board, if there is one.

    A carrier that holds both the current and the next leg gets the next one.
    """
    if form.is_appendix1_container:
        return None
    first_legs = [leg for leg in legs if not leg.is_after_storage]
    storage_legs = [leg for leg in legs if leg.is_after_storage]
    to_collect: list[Leg] = []
    on_board: list[Leg] = []
    match form.status:
        case SlipStatus.SEALED | SlipStatus.SIGNED_BY_PRODUCER:
            to_collect = first_legs[:1]
        case SlipStatus.SENT:
            # The status proves that the first leg started, even where no signature is recorded.
            to_collect = [leg for leg in first_legs[1:] if leg.transport is None][:1]
            on_board = [leg for leg in first_legs if leg.transport or leg.index == 0][-1:]
        case SlipStatus.RESEALED | SlipStatus.SIGNED_BY_TEMP_STORER:
            to_collect = storage_legs
        case SlipStatus.RESENT:
            on_board = storage_legs
    for candidates, stage in ((to_collect, SlipStage.TO_COLLECT), (on_board, SlipStage.ON_BOARD)):
        for leg in candidates:
            if leg.transporter.company.org_id == org_id:
                return leg, stage
    return None
