from datetime import UTC, datetime

import pytest

from dev.simulator import builders, office

WRONG_STEP = ("BAD_USER_INPUT", "Ce bordereau n'en est pas à cette étape de signature")
NOT_ALLOWED = ("FORBIDDEN", "Vous n'êtes pas autorisé à signer ce bordereau pour cet acteur")


def test_both_signatures_reach_the_register(api, register, slip):
    assert api.sign_emission(slip, quantity=1.25) is None
    assert api.sign_transport(slip) is None

    signed = register.get_slip(slip.id)
    assert (signed.status, signed.emitted_by, signed.taken_over_by) == ("SENT", "Léa", "Omar")
    assert signed.waste_details.quantity == 1.25
    assert signed.transporters[0].number_plate == "GH-482-KL"
    assert signed.taken_over_at == datetime(2026, 3, 2, 7, 11, 0, 123_000, UTC)
    assert signed.updated_at > slip.updated_at


def test_log_counts_only_applied_signatures(api, simulator, slip):
    for _ in range(2):
        api.sign_emission(slip)
        api.sign_transport(slip)

    assert simulator.log.count_operations("signEmissionForm") == 2
    assert simulator.log.emission_counts == {slip.id: 1}
    assert simulator.log.transport_counts == {(slip.id, 0): 1}


@pytest.mark.parametrize("code", [None, 0])
def test_emission_needs_a_code(api, slip, code):
    assert api.sign_emission(slip, code) == NOT_ALLOWED


def test_third_attempt_is_locked_out_even_with_the_right_code(api, slip):
    assert api.sign_emission(slip, 1111)[1].endswith("(2 tentative(s) restante(s))")
    assert api.sign_emission(slip, 1111)[1].endswith("(1 tentative(s) restante(s))")
    assert api.sign_emission(slip)[0] == "TOO_MANY_REQUESTS"


def test_lockout_ends_after_ten_seconds(api, slip, clock):
    for _ in range(3):
        api.sign_emission(slip, 1111)

    clock.advance(9)
    assert api.sign_emission(slip)[1].endswith("pendant 1 secondes.")
    clock.advance(1)
    assert api.sign_emission(slip) is None


def test_lockout_spares_other_users(api, create_api, carrier, slip):
    for _ in range(3):
        api.sign_emission(slip, 1111)

    assert create_api(carrier).sign_emission(slip) is None


def test_right_code_resets_the_attempt_count(api, register, carrier):
    slips = [builders.add_slip(register, carrier) for _ in range(4)]

    assert [api.sign_emission(slip) for slip in slips] == [None] * 4


def test_code_of_a_producer_member_is_not_checked(create_api, register, slip):
    producer = register.companies[slip.emitter.company.org_id]

    assert create_api(producer, "MEMBER").sign_emission(slip, 1111) is None


def test_reader_can_sign_the_emission_but_not_the_transport(create_api, carrier, slip):
    reader_api = create_api(carrier, "READER")

    assert reader_api.sign_emission(slip) is None
    assert reader_api.sign_transport(slip) == NOT_ALLOWED


def test_repeated_emission_is_refused(api, emitted_slip):
    assert api.sign_emission(emitted_slip) == WRONG_STEP


def test_transport_before_emission_is_refused(api, slip):
    assert api.sign_transport(slip) == (
        "FORBIDDEN",
        "Vous n'êtes pas autorisé à signer ce bordereau",
    )


def test_cancelled_slip_is_refused(api, register, slip):
    office.cancel_slip(register, slip.id)

    assert api.sign_emission(slip)[1].endswith("ce bordereau a été annulé")


def test_deleted_slip_is_unknown(api, register, slip):
    office.delete_slip(register, slip.id)

    assert api.sign_emission(slip)[1].endswith("n'existe pas.")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"quantity": 0}, "poids doit être supérieur à 0"),
        ({"quantity": 40.001}, "inférieur à 40 tonnes"),
        ({"packagingInfos": []}, "Le nombre de contenants"),
        ({"packagingInfos": [{"type": "FUT", "quantity": 0}]}, "Le nombre de colis"),
        ({"packagingInfos": [{"type": "BENNE", "quantity": 3}]}, "supérieur à 2"),
        ({"packagingInfos": [{"type": "AUTRE", "quantity": 1}]}, "La description"),
    ],
)
def test_invalid_emission_changes_nothing(api, register, slip, fields, expected):
    assert expected in api.sign_emission(slip, **fields)[1]
    assert register.get_slip(slip.id) == slip


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"transporterNumberPlate": None}, "La plaque d'immatriculation est requise"),
        ({"transporterNumberPlate": "GH"}, "entre 4 et 12 caractères"),
        ({"transporterNumberPlate": "AAAA,BBBB,CCCC"}, "maximum de 2 plaques"),
        ({"transporterNumberPlate": "     "}, "numéro de plaque fourni est incorrect"),
        ({"transporterTransportMode": None}, "Le mode de transport est obligatoire"),
    ],
)
def test_invalid_transport_changes_nothing(api, register, emitted_slip, fields, expected):
    assert expected in api.sign_transport(emitted_slip, **fields)[1]
    assert register.get_slip(emitted_slip.id) == emitted_slip


@pytest.mark.parametrize(
    ("profile", "expected"),
    [
        ({"transporter_receipt": None}, "doit renseigner son récépissé dans Trackdéchets"),
        ({"is_dormant_since": datetime(2026, 1, 5, tzinfo=UTC)}, "est en sommeil"),
        ({"company_types": ["PRODUCER"]}, "en tant qu'entreprise de transport"),
    ],
)
def test_carrier_profile_is_checked_at_transport_only(
    api, register, carrier, slip, profile, expected
):
    register.update_company(carrier, **profile)

    assert api.sign_emission(slip) is None
    assert expected in api.sign_transport(slip)[1]


def test_transport_input_cannot_fill_a_missing_contact(api, register, emitted_slip):
    office.edit_slip(register, emitted_slip.id, {"transporters": {0: {"company": {"phone": None}}}})

    error = api.sign_transport(emitted_slip, transporterCompanyPhone="01 99 00 12 12")

    assert error[1] == "Transporteur: Le téléphone de l'entreprise est obligatoire"


@pytest.mark.parametrize(
    ("add_company", "options"),
    [
        (builders.add_company, {"is_exempt": True}),
        (builders.add_foreign_carrier, {}),
        (builders.add_carrier, {"mode": "RIVER"}),
    ],
)
def test_exempt_foreign_and_non_road_carriers_need_no_receipt(
    create_api, register, add_company, options
):
    carrier = add_company(register, transporter_receipt=None)
    slip = builders.add_slip(register, carrier, status="SIGNED_BY_PRODUCER", **options)

    assert create_api(carrier).sign_transport(slip) is None
