import pytest

from dev.simulator import Fault, builders
from paraphe.companies.memberships import require_manager, require_membership, require_signer
from paraphe.extensions import db
from tests.support.replies import get_error
from tests.support.time_travel import travel_forward

CHECKS = {"member": require_membership, "signer": require_signer, "manager": require_manager}


@pytest.fixture(autouse=True)
def add_check_view(app):
    @app.route("/check/<check_name>/<org_id>")
    def check_access(check_name, org_id):
        CHECKS[check_name](org_id)
        return {"error": None, "connectionCount": db.engine.pool.checkedout()}


def check(client, company, check_name="member"):
    return client.get(f"/check/{check_name}/{company.org_id}")


@pytest.mark.parametrize(
    ("role", "check_name", "expected"),
    [
        ("READER", "member", (200, None)),
        ("READER", "signer", (403, "READ_ONLY_ROLE")),
        ("READER", "manager", (403, "MANAGER_ROLE_REQUIRED")),
        ("DRIVER", "signer", (200, None)),
        ("DRIVER", "manager", (403, "MANAGER_ROLE_REQUIRED")),
        ("MEMBER", "manager", (200, None)),
        ("ADMIN", "manager", (200, None)),
    ],
)
def test_role_decides_access(sign_in, carrier, role, check_name, expected):
    assert get_error(check(sign_in(carrier, role=role), carrier, check_name)) == expected


def test_other_company_is_refused(driver, producer):
    assert get_error(check(driver, producer)) == (403, "NOT_A_MEMBER")


def test_recent_copy_costs_no_platform_request(driver, carrier, simulator):
    simulator.log.clear()

    with travel_forward(minutes=9):
        assert check(driver, carrier).status_code == 200

    assert simulator.log.request_count == 0


def test_removed_member_is_refused_after_10_minutes(driver, carrier, register):
    register.set_membership(driver.user, carrier, None)

    with travel_forward(minutes=10):
        assert get_error(check(driver, carrier)) == (403, "NOT_A_MEMBER")


def test_demoted_member_cannot_sign_after_10_minutes(driver, carrier, register):
    register.set_membership(driver.user, carrier, "READER")

    with travel_forward(minutes=10):
        assert get_error(check(driver, carrier, "signer")) == (403, "READ_ONLY_ROLE")


def test_old_copy_is_not_trusted_during_a_platform_outage(driver, carrier, simulator):
    simulator.faults.add(Fault("bad_gateway"))

    with travel_forward(minutes=10):
        assert get_error(check(driver, carrier)) == (503, "PLATFORM_UNAVAILABLE")


def test_new_member_is_accepted_after_10_seconds(driver, register):
    company = builders.add_carrier(register)
    register.set_membership(driver.user, company, "DRIVER")

    with travel_forward(seconds=10):
        assert check(driver, company).status_code == 200


def test_repeated_refusals_cost_one_platform_request(driver, producer, simulator):
    simulator.log.clear()

    with travel_forward(seconds=10):
        for _ in range(5):
            check(driver, producer)

    assert simulator.log.request_count == 1


def test_no_connection_is_held_during_the_platform_request(app, driver, carrier, simulator):
    with app.app_context():
        pool = db.engine.pool
    connection_counts = []
    simulator.faults.run_before("me", lambda: connection_counts.append(pool.checkedout()))

    with travel_forward(minutes=10):
        check(driver, carrier)

    assert connection_counts == [0]


def test_no_connection_is_held_after_the_check(driver, carrier):
    assert check(driver, carrier).json["connectionCount"] == 0
