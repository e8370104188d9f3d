from dev.simulator import builders, office


def test_update_keeps_omitted_fields(api, register, slip):
    assert api.update_waste(slip, quantityType="REAL") is None

    expected = slip.waste_details.patch({"quantityType": "REAL"})
    assert register.get_slip(slip.id).waste_details == expected


def test_emission_locks_the_waste_for_the_carrier(api, emitted_slip):
    code, message = api.update_waste(emitted_slip, quantityType="REAL")

    assert code == "FORBIDDEN"
    assert message.endswith(": wasteDetailsQuantityType")


def test_producer_edits_the_waste_after_emission(create_api, register, emitted_slip):
    producer = register.companies[emitted_slip.emitter.company.org_id]

    assert create_api(producer, "MEMBER").update_waste(emitted_slip, quantity=2) is None


def test_waste_is_locked_after_temporary_storage(api, register, carrier):
    slip = builders.add_temporary_storage_slip(register, carrier, builders.add_facility(register))

    assert api.update_waste(slip, quantityType="REAL")[0] == "FORBIDDEN"


def test_update_fails_on_unrelated_invalid_data(api, register, slip):
    office.edit_slip(register, slip.id, {"recipient": {"cap": None}})

    assert "CAP est obligatoire" in api.update_waste(slip, quantityType="REAL")[1]


def test_reader_cannot_update(create_api, carrier, slip):
    assert create_api(carrier, "READER").update_waste(slip, quantity=2)[0] == "FORBIDDEN"


def test_carrier_contact_is_stored_when_sent_with_the_siret(api, register, carrier, slip):
    api.update_leg(slip.transporters[0], company={"siret": carrier.siret, "contact": "Zoé"})

    updated = register.get_slip(slip.id)
    assert updated.transporters[0].company.contact == "Zoé"
    assert updated.updated_at > slip.updated_at


def test_carrier_contact_is_silently_dropped_without_the_siret(api, register, slip):
    assert api.update_leg(slip.transporters[0], company={"contact": "Zoé"}) is None
    assert register.get_slip(slip.id).transporters == slip.transporters


def test_signed_leg_cannot_be_updated(api, register, carrier):
    slip = builders.add_slip(register, carrier, status="SENT")

    assert "il a déjà signé" in api.update_leg(slip.transporters[0], customInfo="T3")[1]


def test_transporter_fields_set_the_round_label(api, slip):
    mutation = """mutation ($id: ID!) {
      updateTransporterFields(id: $id, transporterCustomInfo: "T3") { transporter { customInfo } }
    }"""

    form = api.get_data(mutation, id=slip.id)["updateTransporterFields"]

    assert form == {"transporter": {"customInfo": "T3"}}
