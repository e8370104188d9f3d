import pytest

from paraphe.sites.keys import compute_point_id

SIRET = "12345678900012"
ADDRESS = "8 rue du Cœur-Volant, 77000 Saint-Étienne"


@pytest.mark.parametrize(
    "address",
    [
        "8 RUE DU COEUR VOLANT 77000 SAINT ETIENNE",
        "  8, rue du Cœur-Volant\n77\u00a0000  Saint–Étienne. ",
        "8 rue du Cœur-Volant, 77000 Saint-E\u0301tienne",
    ],
)
def test_point_id_ignores_case_accents_punctuation_and_spacing(address):
    assert compute_point_id(SIRET, address) == compute_point_id(SIRET, ADDRESS)


def test_two_addresses_of_one_company_are_two_points():
    assert compute_point_id(SIRET, "8 rue Neuve") != compute_point_id(SIRET, "9 rue Neuve")


def test_two_companies_at_one_address_are_two_points():
    assert compute_point_id(SIRET, ADDRESS) != compute_point_id("98765432100019", ADDRESS)


def test_addresses_in_another_script_stay_distinct():
    assert compute_point_id(None, "Οδός Ερμού") != compute_point_id(None, "Οδός Σταδίου")


def test_point_id_is_stable_across_releases():
    assert compute_point_id(SIRET, ADDRESS) == "8570e91294c58e38"
