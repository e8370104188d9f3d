from datetime import datetime, timedelta

import httpx
import pytest
import time_machine

from dev.simulator import builders, office
from paraphe.clock import get_current_time


@pytest.fixture
def create_link(driver, carrier):
    query = {"company": carrier.org_id}
    return lambda slip: driver.post(f"/slips/{slip.id}/inspection-link", query_string=query)


def test_link_opens_the_pdf_without_sign_in_for_30_minutes(create_link, register, carrier):
    slip = builders.add_slip(register, carrier, status="SENT")
    current_time = get_current_time()

    with time_machine.travel(current_time, tick=False):
        link = create_link(slip).json

    assert httpx.get(link["url"], follow_redirects=True).content.startswith(b"%PDF-")
    assert datetime.fromisoformat(link["expiresAt"]) == current_time + timedelta(minutes=30)


def test_load_between_two_own_legs_gets_a_link(create_link, register, carrier):
    slip = builders.add_slip(register, carrier, later_carriers=[carrier], status="SENT")

    assert create_link(slip).status_code == 200


def test_slip_to_collect_is_409(create_link, register, carrier):
    reply = create_link(builders.add_slip(register, carrier))

    assert (reply.status_code, reply.json["error"]) == (409, "SLIP_NOT_ON_BOARD")


def test_load_still_on_the_previous_carriers_truck_is_409(create_link, register, carrier):
    first_carrier = builders.add_carrier(register)
    slip = builders.add_slip(register, first_carrier, later_carriers=[carrier], status="SENT")

    assert create_link(slip).status_code == 409


@pytest.mark.parametrize(
    ("change_slip", "status"), [(office.receive_slip, 409), (office.delete_slip, 404)]
)
def test_change_since_the_snapshot_is_reported(create_link, register, carrier, change_slip, status):
    slip = builders.add_slip(register, carrier, status="SENT")
    create_link(slip)
    change_slip(register, slip.id)

    assert create_link(slip).status_code == status


def test_another_carriers_slip_is_404_even_when_readable(create_link, register, carrier):
    slip = builders.add_slip(register, builders.add_carrier(register), carrier, status="SENT")

    assert create_link(slip).status_code == 404
