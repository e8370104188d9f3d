from datetime import UTC, date, datetime

import httpx
import pytest

from dev.sign_in import answer_consent_page
from dev.simulator import builders
from paraphe.trackdechets import PlatformAuthenticationError, PlatformGrantError
from paraphe.trackdechets.operations import ACCOUNT_QUERY

CALLBACK_URL = "https://paraphe.test/auth/platform-callback"


def test_authorization_code_is_exchanged_for_the_users_token(platform, register, carrier):
    user = builders.add_user(register, carrier, name="Denis Martin")
    consent_url = platform.build_authorization_url(CALLBACK_URL, "state-1")
    parameters = httpx.URL(answer_consent_page(consent_url, email=user.email)).params

    account = platform.fetch_account(platform.exchange_code(parameters["code"], CALLBACK_URL))

    assert parameters["state"] == "state-1"
    assert (account.user_id, account.email, account.name) == (user.id, user.email, "Denis Martin")


def test_unknown_authorization_code_raises_grant_error(platform):
    with pytest.raises(PlatformGrantError):
        platform.exchange_code("unknown", CALLBACK_URL)


def test_unknown_token_raises_authentication_error(platform):
    with pytest.raises(PlatformAuthenticationError):
        platform.fetch_account("unknown")


@pytest.mark.parametrize(
    ("role", "can_sign", "is_manager"),
    [
        ("READER", False, False),
        ("DRIVER", True, False),
        ("MEMBER", True, True),
        ("ADMIN", True, True),
    ],
)
def test_role_decides_the_rights(platform, issue_token, carrier, role, can_sign, is_manager):
    [company] = platform.fetch_account(issue_token(carrier, role)).companies

    assert (company.role, company.can_sign, company.is_manager) == (role, can_sign, is_manager)


def test_carrier_account_takes_one_request(platform, simulator, token):
    platform.fetch_account(token)

    assert simulator.log.request_count == 1


def test_companies_beyond_the_first_page_are_read(platform, register):
    user = builders.add_user(register)
    for _ in range(502):
        register.set_membership(user, builders.add_carrier(register), "DRIVER")

    companies = platform.fetch_account(register.issue_token(user)).companies

    assert len({company.org_id for company in companies}) == 502


def test_company_without_the_profile_is_a_carrier_only_when_on_a_slip(platform, register):
    exempt_carrier, producer = builders.add_company(register), builders.add_company(register)
    builders.add_slip(register, exempt_carrier, producer, is_exempt=True)
    user = builders.add_user(register, exempt_carrier)
    register.set_membership(user, producer, "DRIVER")

    companies = platform.fetch_account(register.issue_token(user)).companies

    assert {company.org_id: company.is_carrier for company in companies} == {
        exempt_carrier.org_id: True,
        producer.org_id: False,
    }


def test_foreign_carrier_is_identified_by_its_vat_number(platform, register, issue_token):
    foreign_carrier = builders.add_foreign_carrier(register)

    [company] = platform.fetch_account(issue_token(foreign_carrier)).companies

    assert (company.org_id, company.is_foreign) == (foreign_carrier.vat_number, True)


def test_dormant_company_is_flagged(platform, register, token, carrier):
    register.update_company(carrier, is_dormant_since=register.clock())

    assert platform.fetch_account(token).companies[0].is_dormant


def test_receipt_expires_on_its_date_in_paris(platform, register, token, carrier):
    midnight_in_paris = datetime(2030, 12, 31, 23, tzinfo=UTC)
    receipt = carrier.transporter_receipt.model_copy(update={"validity_limit": midnight_in_paris})
    register.update_company(carrier, transporter_receipt=receipt)

    assert platform.fetch_account(token).companies[0].receipt.valid_until == date(2031, 1, 1)


def test_account_query_does_not_select_the_security_code():
    assert "securityCode" not in ACCOUNT_QUERY
