from dev.simulator import Fault, builders
from paraphe.clock import get_current_time
from tests.support.replies import get_error


def list_companies(client):
    return client.get("/companies").json["companies"]


def test_only_carriers_are_listed_by_name(register, sign_in, producer):
    user = builders.add_user(register, producer)
    for name in ("Zénith Transports", "atlas Collecte"):
        register.set_membership(user, builders.add_carrier(register, name=name), "DRIVER")

    companies = list_companies(sign_in(user=user))

    assert [company["name"] for company in companies] == ["atlas Collecte", "Zénith Transports"]


def test_account_without_a_carrier_gets_an_empty_list(sign_in, producer):
    assert list_companies(sign_in(producer)) == []


def test_account_without_a_company_gets_an_empty_list(sign_in):
    assert list_companies(sign_in()) == []


def test_exempt_carrier_without_the_profile_is_listed(register, sign_in, producer):
    builders.add_slip(register, producer, is_exempt=True)

    [company] = list_companies(sign_in(producer))

    assert (company["orgId"], company["isCarrier"]) == (producer.org_id, True)


def test_foreign_carrier_is_identified_by_its_vat_number(register, sign_in):
    carrier = builders.add_foreign_carrier(register)

    [company] = list_companies(sign_in(carrier))

    assert (company["orgId"], company["isForeign"]) == (carrier.vat_number, True)


def test_dormant_carrier_is_listed_as_dormant(register, sign_in):
    carrier = builders.add_carrier(register, is_dormant_since=get_current_time())

    assert list_companies(sign_in(carrier))[0]["isDormant"] is True


def test_read_only_member_cannot_sign(sign_in, carrier):
    [company] = list_companies(sign_in(carrier, role="READER"))

    assert (company["role"], company["canSign"]) == ("READER", False)


def test_company_joined_after_sign_in_is_listed_at_once(register, driver):
    register.set_membership(driver.user, builders.add_carrier(register), "DRIVER")

    assert len(list_companies(driver)) == 2


def test_platform_outage_is_503_with_retry_after(driver, simulator):
    simulator.faults.add(Fault("bad_gateway"))

    response = driver.get("/companies")

    assert get_error(response) == (503, "PLATFORM_UNAVAILABLE")
    assert int(response.headers["Retry-After"]) > 0


def test_platform_rate_limit_is_503_with_the_platforms_delay(driver, simulator):
    simulator.faults.add(Fault("rate_limit", seconds=17))

    response = driver.get("/companies")

    assert get_error(response) == (503, "PLATFORM_RATE_LIMITED")
    assert response.headers["Retry-After"] == "17"
