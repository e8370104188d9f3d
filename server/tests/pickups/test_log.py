from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.simulator import Fault, builders, office
from paraphe.pickups import entries, export, wording
from paraphe.signatures.schemas import SignatureFailure
from tests.support.batches import (
    DRIVER_NAME,
    PLATE,
    SIGNER_NAME,
    build_batch,
    build_drums,
    discard_batch,
    list_pickups,
    send_batch,
    sign_slips,
)
from tests.support.spreadsheets import read_csv


@pytest.fixture
def slip(register, carrier, producer):
    return builders.add_slip(
        register, carrier, producer, created_at=datetime(2020, 1, 1, tzinfo=UTC)
    )


def export_rows(client, company):
    return read_csv(client.get("/pickups/export", query_string={"company": company.org_id}))


def add_discarded_batches(client, company, slip, count):
    batch = build_batch(client, company, [slip])
    batch_ids = [str(uuid4()) for _ in range(count)]
    for batch_id in batch_ids:
        discard_batch(client, batch | {"id": batch_id})
    return batch_ids


def test_entry_tells_who_signed_what_and_where(driver, carrier, producer, slip):
    batch = build_batch(
        driver, carrier, [slip], quantities={slip.id: "1.25"}, signedAt="2021-06-01T06:10:00Z"
    )
    batch["slipDetails"][slip.id] |= {"quantityType": "REAL", "packaging": build_drums(5)}
    send_batch(driver, batch)

    [pickup] = list_pickups(driver, carrier)

    del pickup["receivedAt"]
    assert pickup == {
        "batchId": batch["id"],
        "status": "SIGNED",
        "pointName": producer.name,
        "pointAddress": producer.address,
        "userName": driver.user.name,
        "driverName": DRIVER_NAME,
        "producerSignerName": SIGNER_NAME,
        "plates": [PLATE],
        "signedAt": "2021-06-01T06:10:00Z",
        "slips": [
            {
                "slipId": slip.id,
                "readableId": slip.readable_id,
                "wasteCode": "15 02 02*",
                "originalQuantityGrams": 1_000_000,
                "quantityGrams": 1_250_000,
                "quantityType": "REAL",
                "originalPackaging": build_drums(4),
                "packaging": build_drums(5),
                "outcome": "SIGNED",
                "failure": None,
            }
        ],
    }


@pytest.mark.parametrize(("cancelled_count", "status"), [(1, "PARTLY_SIGNED"), (2, "CONFLICT")])
def test_status_of_a_batch_with_conflicts(
    cancelled_count, status, driver, carrier, producer, register
):
    slips = [builders.add_slip(register, carrier, producer) for _ in range(2)]
    batch = build_batch(driver, carrier, slips)
    for slip in slips[:cancelled_count]:
        office.cancel_slip(register, slip.id)
    send_batch(driver, batch)

    assert list_pickups(driver, carrier)[0]["status"] == status


def test_interrupted_batch_is_in_progress(driver, carrier, simulator, slip):
    simulator.faults.add(Fault("bad_gateway", "signTransportForm"))
    sign_slips(driver, carrier, [slip])

    assert list_pickups(driver, carrier)[0]["status"] == "IN_PROGRESS"


def test_driver_sees_only_their_own_batches(driver, sign_in, carrier, slip):
    sign_slips(sign_in(carrier), carrier, [slip])

    assert list_pickups(driver, carrier) == []
    assert export_rows(driver, carrier) == []


def test_manager_sees_the_batches_of_every_driver(driver, manager, carrier, slip):
    sign_slips(driver, carrier, [slip])

    assert len(list_pickups(manager, carrier)) == len(export_rows(manager, carrier)) == 1


def test_log_does_not_cross_a_company_or_an_environment(driver, sign_in, carrier, simulator, slip):
    sign_slips(driver, carrier, [slip])
    companies = {
        "prod": builders.add_carrier(simulator.prod),
        "sandbox": builders.add_carrier(simulator.sandbox, siret=carrier.siret),
    }

    for environment, company in companies.items():
        manager = sign_in(company, role="ADMIN", environment=environment)
        assert list_pickups(manager, company) == export_rows(manager, company) == []


def test_pages_list_every_batch_once_newest_first(driver, carrier, slip, monkeypatch):
    monkeypatch.setattr(entries, "PAGE_SIZE", 2)
    batch_ids = add_discarded_batches(driver, carrier, slip, 4)
    query = {"company": carrier.org_id}

    first_page = driver.get("/pickups", query_string=query).json
    last_page = driver.get(
        "/pickups", query_string=query | {"cursor": first_page["nextCursor"]}
    ).json

    assert [
        pickup["batchId"] for pickup in first_page["pickups"] + last_page["pickups"]
    ] == batch_ids[::-1]
    assert last_page["nextCursor"] is None


def test_export_holds_every_page(driver, carrier, slip, monkeypatch):
    monkeypatch.setattr(export, "QUERY_PAGE_SIZE", 2)
    batch_ids = add_discarded_batches(driver, carrier, slip, 5)

    assert [row["Identifiant de l’envoi"] for row in export_rows(driver, carrier)] == batch_ids[
        ::-1
    ]


def test_export_uses_paris_time_and_decimal_commas(driver, carrier, slip):
    sign_slips(
        driver, carrier, [slip], quantities={slip.id: "0.025"}, signedAt="2021-06-01T06:10:00Z"
    )

    [row] = export_rows(driver, carrier)

    assert row["Signé le (heure de Paris)"] == "01/06/2021 08:10"
    assert (row["Quantité prévue (t)"], row["Quantité (t)"]) == ("1", "0,025")


def test_export_shows_an_adjusted_signature_time(driver, carrier, slip):
    sign_slips(driver, carrier, [slip], signedAt="2001-01-01T00:00:00Z")

    [row] = export_rows(driver, carrier)

    assert row["Signé le (heure de Paris)"] == "01/01/2020 01:00"
    assert row["Heure du téléphone si ajustée"] == "01/01/2001 01:00"


def test_export_keeps_a_formula_as_text(driver, carrier, slip):
    sign_slips(driver, carrier, [slip], driverName="=1+1")

    assert export_rows(driver, carrier)[0]["Chauffeur"] == "'=1+1"


def test_every_failure_has_a_label():
    assert wording.FAILURE_LABELS.keys() == set(SignatureFailure)
