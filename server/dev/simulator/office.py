"""Changes that the other parties make to a slip, without permission checks or validation."""

from datetime import datetime

from dev.simulator import transitions
from dev.simulator.accounts import Company
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Party, Slip


def edit_slip(register: Register, slip_id: str, changes: Fields) -> Slip:
    with register.lock:
        return register.save_slip(register.get_slip(slip_id).patch(changes))


def cancel_slip(register: Register, slip_id: str) -> Slip:
    return edit_slip(register, slip_id, {"status": "CANCELED"})


def delete_slip(register: Register, slip_id: str) -> Slip:
    return edit_slip(register, slip_id, {"isDeleted": True})


def receive_slip(register: Register, slip_id: str) -> Slip:
    """Sign the reception as the slip's current destination."""
    slip = register.get_slip(slip_id)
    if slip.recipient.is_temp_storage and not slip.active_storage_detail:
        return edit_slip(register, slip_id, {"status": "TEMP_STORED"})
    reception = {"receivedAt": register.clock(), "receivedBy": "Rémi Garnier"}
    return edit_slip(register, slip_id, {"status": "RECEIVED", **reception})


def replace_carrier(register: Register, slip_id: str, carrier: Company, leg_index: int = 0) -> Slip:
    with register.lock:
        changes = {"company": Party.from_company(carrier)}
        slip = transitions.patch_leg(register.get_slip(slip_id), leg_index, changes)
        return register.save_slip(slip)


def sign_emission(
    register: Register,
    slip_id: str,
    *,
    emitted_by: str = "Paula Girard",
    emitted_at: datetime | None = None,
    quantity: float | None = None,
    logged_at: datetime | None = None,
) -> Slip:
    """Sign as the producer, or as the storage site for a `RESEALED` slip."""
    signature = {
        "emittedBy": emitted_by,
        "emittedAt": emitted_at or register.clock(),
        "quantity": quantity,
    }
    with register.lock:
        slip = transitions.apply_emission(register.get_slip(slip_id), signature)
        return register.save_slip(slip, at=logged_at)


def sign_transport(
    register: Register,
    slip_id: str,
    *,
    taken_over_by: str = "Odile Faure",
    taken_over_at: datetime | None = None,
    plate: str | None = None,
    logged_at: datetime | None = None,
) -> Slip:
    """Sign the next unsigned leg as its carrier."""
    with register.lock:
        slip = register.get_slip(slip_id)
        leg_index = transitions.get_next_leg_index(slip)
        signature = {
            "takenOverBy": taken_over_by,
            "takenOverAt": taken_over_at or register.clock(),
            "transporterNumberPlate": plate or slip.legs[leg_index].number_plate or "ZZ-999-ZZ",
        }
        slip = transitions.apply_vehicle(register, slip, leg_index, signature)
        return transitions.save_transport(register, slip, leg_index, signature, at=logged_at)
