import pytest

from dev.simulator import builders

LOAD = {"quantity": 0.2, "packagingInfos": [{"type": "FUT", "quantity": 2}]}


@pytest.mark.parametrize(
    "add_slip", [builders.add_private_individual_slip, builders.add_foreign_ship_slip]
)
def test_emitter_without_a_code_needs_no_emission(api, register, carrier, add_slip):
    assert api.sign_transport(add_slip(register, carrier)) is None


def test_eco_organisme_code_signs_only_with_its_flag(api, register, carrier):
    eco_organisme = builders.add_company(register, security_code=6060)
    slip = builders.add_slip(register, carrier, eco_organisme=eco_organisme)

    assert api.sign_emission(slip, 6060)[0] == "FORBIDDEN"
    assert api.sign_emission(slip, 6060, emittedByEcoOrganisme=True) is None


def test_legs_are_signed_in_order(api, create_api, register, carrier):
    first = builders.add_carrier(register)
    slip = builders.add_slip(register, first, status="SIGNED_BY_PRODUCER", later_carriers=[carrier])

    assert api.sign_transport(slip)[0] == "FORBIDDEN"
    assert create_api(first).sign_transport(slip, takenOverBy="Zoé") is None
    assert api.sign_transport(slip) is None

    signed = register.get_slip(slip.id)
    assert [leg.taken_over_by for leg in signed.transporters] == ["Zoé", "Omar"]
    assert signed.taken_over_by == "Zoé"


def test_repeated_transport_signs_the_same_carriers_next_leg(api, simulator, register, carrier):
    slip = builders.add_slip(
        register, carrier, status="SIGNED_BY_PRODUCER", later_carriers=[carrier]
    )

    api.sign_transport(slip)
    api.sign_transport(slip)

    assert simulator.log.transport_counts == {(slip.id, 0): 1, (slip.id, 1): 1}


def test_pickup_after_storage_takes_the_storage_sites_code(api, register, carrier):
    site = builders.add_facility(register, security_code=5136)
    slip = builders.add_temporary_storage_slip(register, carrier, site)

    assert api.sign_emission(slip, 4821)[0] == "FORBIDDEN"
    assert api.sign_emission(slip, 5136, quantity=0.9) is None
    assert api.sign_transport(slip) is None

    signed = register.get_slip(slip.id)
    storage = signed.temporary_storage_detail
    assert (signed.status, storage.emitted_by, storage.taken_over_by) == ("RESENT", "Léa", "Omar")
    assert (signed.waste_details.quantity, storage.waste_details.quantity) == (1, 0.9)


def test_state_summary_switches_to_the_leg_after_storage(api, register, carrier):
    site = builders.add_facility(register, name="Transit Sud")
    builders.add_temporary_storage_slip(register, carrier, site)

    [form] = api.get_data("{ forms { stateSummary { emitter { name } } } }")["forms"]

    assert form["stateSummary"]["emitter"]["name"] == "Transit Sud"


@pytest.fixture
def automated_round(register, carrier):
    producers = [builders.add_company(register) for _ in range(2)]
    org_ids = [producer.org_id for producer in producers]
    register.update_company(carrier, signature_automation_org_ids=org_ids)
    return builders.add_appendix1_round(register, carrier, producers)


def test_container_cannot_be_signed(api, automated_round):
    container, _ = automated_round

    assert "bordereau chapeau" in api.sign_emission(container)[1]


def test_child_needs_a_quantity_and_packaging_at_transport(api, automated_round):
    _, children = automated_round

    assert api.sign_transport(children[0])[1].splitlines() == [
        "Le nombre de contenants doit être supérieur à 0",
        "Le poids doit être supérieur à 0",
    ]


def test_automated_child_gets_an_automatic_emission(api, register, automated_round):
    _, (child, _) = automated_round
    api.update_waste(child, **LOAD)

    assert api.sign_transport(child) is None
    assert register.get_slip(child.id).emitted_by == "Signature automatique Trackdéchets"


def test_container_sums_its_signed_children(api, register, automated_round):
    container, children = automated_round
    for child in children:
        api.update_waste(child, **LOAD)
        api.sign_transport(child)

    container = register.get_slip(container.id)
    waste = container.waste_details
    assert (container.status, waste.quantity, waste.packaging_infos[0].quantity) == ("SENT", 0.4, 4)


def test_plate_is_copied_to_siblings_without_moving_updated_at(api, register, automated_round):
    _, (child, sibling) = automated_round
    api.update_waste(child, **LOAD)
    api.sign_transport(child)

    current = register.get_slip(sibling.id)
    assert current.transporters[0].number_plate == "GH-482-KL"
    assert current.updated_at == sibling.updated_at


@pytest.mark.parametrize(
    ("company_type", "expected"), [("PRODUCER", "SENT"), ("COLLECTOR", "SEALED")]
)
def test_eco_organisme_round_skips_a_plain_producers_emission(
    api, register, carrier, company_type, expected
):
    producer = builders.add_company(register, company_types=[company_type])
    _, [child] = builders.add_appendix1_round(
        register, carrier, [producer], eco_organisme=builders.add_company(register)
    )
    api.update_waste(child, **LOAD)

    api.sign_transport(child)

    assert register.get_slip(child.id).status == expected


def test_carrier_edits_a_child_after_its_emission(api, register, carrier):
    _, [child] = builders.add_appendix1_round(
        register, carrier, [builders.add_company(register)], status="SIGNED_BY_PRODUCER"
    )

    assert api.update_waste(child, **LOAD) is None
