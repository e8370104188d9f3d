"""The app's site requests."""

import io

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from paraphe.clock import get_current_time
from tests.support.batches import fetch_route

MELUN = {"latitude": 48.54, "longitude": 2.66}
NANTES = {"latitude": 47.218371, "longitude": -1.553621}


def edit_site(client, company, origin, **fields):
    edit = {
        "orgId": origin.org_id,
        "address": origin.address,
        "position": None,
        "accessNote": None,
        "editedAt": get_current_time().isoformat(),
    }
    return client.post("/sites/edits", query_string={"company": company.org_id}, json=edit | fields)


def fetch_point(client, company):
    """Return the position and the note of the route's only point."""
    [point] = fetch_route(client, company)["points"]
    return point["position"], point["accessNote"]


def export_sites(client, company):
    return client.get("/sites/export", query_string={"company": company.org_id})


def preview_import(client, company, content):
    # Encoded here, because the test client leaves open the temporary file of a large form.
    boundary, body = encode_multipart({"file": FileStorage(io.BytesIO(content), "sites.csv")})
    return client.post(
        "/sites/imports",
        query_string={"company": company.org_id},
        data=body,
        content_type=f"multipart/form-data; boundary={boundary}",
    )


def confirm_import(client, company, import_id):
    return client.post(
        f"/sites/imports/{import_id}/confirmation", query_string={"company": company.org_id}
    )


def import_sites(client, company, content):
    return confirm_import(
        client, company, preview_import(client, company, content).json["importId"]
    )


def build_csv(*rows):
    return "\r\n".join(["SIRET;Adresse;Latitude;Longitude;Note", *rows]).encode()
