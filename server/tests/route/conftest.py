import pytest

from paraphe.route.snapshots import CarrierAccess
from paraphe.schemas import Environment


@pytest.fixture
def get_route(driver, carrier):
    def send_request(client=driver, company=carrier, headers=None):
        return client.get("/route", query_string={"company": company.org_id}, headers=headers)

    return send_request


@pytest.fixture
def call_in_context(app):
    def call(function, *arguments):
        with app.app_context():
            return function(*arguments)

    return call


@pytest.fixture
def access(driver, carrier):
    return CarrierAccess(Environment.PROD, carrier.org_id, driver.platform_token)
