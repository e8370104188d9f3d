import io

import pytest

from dev.simulator import builders
from paraphe.auth.models import AuthSession, SignInAttempt
from paraphe.documents.models import SlipPdf
from paraphe.retention import purge_expired_data
from paraphe.route.models import RouteSnapshot
from paraphe.signatures.models import BatchRecord
from paraphe.sites.models import SiteImport
from tests.support.batches import sign_slips
from tests.support.rows import count_rows
from tests.support.time_travel import travel_forward


@pytest.fixture(autouse=True)
def store_one_row_of_each_kind(manager, register, carrier):
    slip = builders.add_slip(register, carrier)
    query = {"company": carrier.org_id}
    sign_slips(manager, carrier, [slip])
    manager.get(f"/slips/{slip.id}/pdf", query_string=query)
    upload = (io.BytesIO(b"SIRET;address;latitude;longitude;note\n;Melun;48;2;\n"), "sites.csv")
    manager.post("/sites/imports", query_string=query, data={"file": upload})
    authorize_query = {
        "env": "prod",
        "state": "s" * 16,
        "code_challenge": "c" * 43,
        "redirect_uri": "paraphe://auth",
    }
    manager.get("/auth/authorize", query_string=authorize_query)


def count_rows_after_purge(app, model, minutes):
    with travel_forward(minutes=minutes), app.app_context():
        purge_expired_data.run()
    return count_rows(app, model)


@pytest.mark.parametrize(
    ("model", "retention_minutes"),
    [
        (SignInAttempt, 30),
        (SiteImport, 60),
        (RouteSnapshot, 24 * 60),
        (SlipPdf, 7 * 24 * 60),
        (AuthSession, 90 * 24 * 60),
        (BatchRecord, 365 * 24 * 60),
    ],
)
def test_row_is_kept_for_its_retention_period_and_no_longer(app, model, retention_minutes):
    assert count_rows_after_purge(app, model, retention_minutes - 1) == 1
    assert count_rows_after_purge(app, model, retention_minutes + 1) == 0
