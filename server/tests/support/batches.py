"""Builds and sends batches as the app does."""

from uuid import uuid4

from paraphe.clock import get_current_time

PRODUCER_CODE = "4821"
WRONG_CODE = "1111"
DRIVER_NAME = "Denis Martin"
SIGNER_NAME = "Inès Lefèvre"
PLATE = "AB-123-CD"


def fetch_route(client, company):
    response = client.get("/route", query_string={"company": company.org_id})
    assert response.status_code == 200, response.text
    return response.json


def build_batch(client, company, slips, **fields):
    """Return a batch for the simulator's `slips`, as they now appear on the client's route."""
    route_slips = {slip["id"]: slip for slip in fetch_route(client, company)["slips"]}
    return build_batch_body(company.org_id, [route_slips[slip.id] for slip in slips], **fields)


def build_route_batch(route, **fields):
    """Return a batch for every slip of `route`, a /route reply."""
    return build_batch_body(route["company"]["orgId"], route["slips"], **fields)


def build_batch_body(org_id, selected, **fields):
    return {
        "id": str(uuid4()),
        "company": org_id,
        "pointId": selected[0]["pointId"],
        "pointName": selected[0]["origin"]["name"],
        "slipIds": [slip["id"] for slip in selected],
        "quantities": {},
        "slipDetails": {slip["id"]: build_slip_details(slip) for slip in selected},
        "producerCode": PRODUCER_CODE,
        "producerSignerName": SIGNER_NAME,
        "driverName": DRIVER_NAME,
        "plates": [PLATE],
        "signedAt": get_current_time().isoformat(),
    } | fields


def build_slip_details(slip):
    return {
        "readableId": slip["readableId"],
        "legIndex": slip["legIndex"],
        "contentHash": slip["contentHash"],
        "originalQuantityGrams": slip["quantityGrams"],
        "originalQuantityType": slip["quantityType"],
        "originalPackaging": slip["packaging"],
        "quantityType": slip["quantityType"],
        "packaging": None,
    }


def build_replacement(batch, slip_ids=None, **fields):
    """Return the retry of `batch`, limited to `slip_ids` when they are given."""
    slip_ids = slip_ids or batch["slipIds"]
    return (
        batch
        | {
            "id": str(uuid4()),
            "replacesBatchId": batch["id"],
            "slipIds": slip_ids,
            "quantities": {
                key: batch["quantities"][key] for key in batch["quantities"].keys() & slip_ids
            },
            "slipDetails": {key: batch["slipDetails"][key] for key in slip_ids},
        }
        | fields
    )


def build_drums(count):
    return [{"type": "FUT", "count": count, "otherLabel": None, "volumeLiters": 200}]


def send_batch(client, batch):
    return client.post("/signature-batches", json=batch)


def discard_batch(client, batch):
    payload = {key: value for key, value in batch.items() if key != "producerCode"}
    return client.post("/discarded-batches", json=payload)


def sign_slips(client, company, slips, **fields):
    return send_batch(client, build_batch(client, company, slips, **fields))


def list_failures(response):
    """Return each slip's failure, in batch order; None stands for a signed slip."""
    return [result["failure"] for result in response.json["results"]]


def list_statuses(register, slips):
    return [register.get_slip(slip.id).status for slip in slips]


def list_pickups(client, company):
    return client.get("/pickups", query_string={"company": company.org_id}).json["pickups"]
