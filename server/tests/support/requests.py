"""Bodies of signature requests."""

from uuid import uuid4

from paraphe.clock import get_current_time

PRODUCER_CODE = "4821"


def build_batch(route, **changes):
    """Return the body that signs every slip of `route`, a /route reply, without corrections."""
    slips = route["slips"]
    return {
        "id": str(uuid4()),
        "company": route["company"]["orgId"],
        "pointId": slips[0]["pointId"],
        "pointName": slips[0]["origin"]["name"],
        "slipIds": [slip["id"] for slip in slips],
        "quantities": {},
        "slipDetails": {
            slip["id"]: {
                "readableId": slip["readableId"],
                "legIndex": slip["legIndex"],
                "contentHash": slip["contentHash"],
                "originalQuantityGrams": slip["quantityGrams"],
                "originalQuantityType": slip["quantityType"],
                "originalPackaging": slip["packaging"],
                "quantityType": slip["quantityType"],
                "packaging": None,
            }
            for slip in slips
        },
        "producerCode": PRODUCER_CODE,
        "producerSignerName": "Paule Durand",
        "driverName": "Denis Martin",
        "plates": ["AB-123-CD"],
        "signedAt": get_current_time().isoformat(),
    } | changes
