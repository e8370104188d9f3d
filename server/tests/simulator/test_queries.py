import pytest

from dev.simulator import builders, office

FORMS = """
query ($siret: String, $first: Int, $after: ID) {
  forms(siret: $siret, roles: [TRANSPORTER], status: [SEALED, RESEALED], first: $first,
        cursorAfter: $after) { id }
}"""


def list_ids(api, **variables):
    return [form["id"] for form in api.get_data(FORMS, **variables)["forms"]]


def add_slip_ids(register, carrier, count):
    """Return the new ids in listing order."""
    return [builders.add_slip(register, carrier).id for _ in range(count)][::-1]


def test_forms_pages_from_the_newest_slip(api, register, carrier):
    ids = add_slip_ids(register, carrier, 53)

    assert list_ids(api) == ids[:50]
    assert list_ids(api, after=ids[49]) == ids[50:]


def test_forms_skips_a_slip_when_the_cursor_left_the_filter(api, register, carrier):
    ids = add_slip_ids(register, carrier, 4)
    office.cancel_slip(register, ids[1])

    assert list_ids(api, after=ids[1]) == [ids[3]]


def test_forms_shows_a_change_between_two_identical_queries(api, register, carrier):
    query = "{ forms { id customId } }"
    ids = add_slip_ids(register, carrier, 3)
    api.get_data(query)
    office.edit_slip(register, ids[1], {"customId": "B-2"})

    forms = api.get_data(query)["forms"]

    assert [(form["id"], form["customId"]) for form in forms] == [
        (ids[0], None),
        (ids[1], "B-2"),
        (ids[2], None),
    ]


def test_forms_is_empty_after_an_unknown_cursor(api, slip):
    assert list_ids(api, after="unknown") == []


def test_forms_refuses_a_page_over_100(api):
    assert api.get_error(FORMS, first=101) == (
        "BAD_USER_INPUT",
        "`first` doit être inférieur à 100",
    )


def test_forms_refuses_another_company(api, register):
    assert api.get_error(FORMS, siret=builders.add_carrier(register).org_id)[0] == "FORBIDDEN"


def test_forms_omits_deleted_and_reassigned_slips(api, register, carrier):
    ids = add_slip_ids(register, carrier, 3)
    office.delete_slip(register, ids[0])
    office.replace_carrier(register, ids[1], builders.add_carrier(register))

    assert list_ids(api) == [ids[2]]


def test_forms_omits_a_slip_whose_only_leg_of_ours_follows_storage(api, register, carrier):
    site, other = builders.add_facility(register), builders.add_carrier(register)
    listed = builders.add_temporary_storage_slip(register, carrier, site)
    builders.add_temporary_storage_slip(register, carrier, site, first_carrier=other)

    assert list_ids(api) == [listed.id]


def test_form_of_another_carrier_is_forbidden(api, register):
    slip = builders.add_slip(register, builders.add_carrier(register))

    assert api.get_error("query ($id: ID) { form(id: $id) { id } }", id=slip.id)[0] == "FORBIDDEN"


@pytest.mark.parametrize(
    ("stored", "expected"),
    [("Porche < 3 m & badge", "Porche "), ("Charge > 2 t", "Charge &gt; 2 t"), ("A <x>B", "A B")],
)
def test_output_strings_pass_the_html_filter(api, register, carrier, stored, expected):
    builders.add_slip(register, carrier, waste_name=stored)

    assert api.get_data("{ forms { wasteDetails { name } } }")["forms"] == [
        {"wasteDetails": {"name": expected}}
    ]


def test_my_companies_gives_the_permissions_of_the_role(create_api, carrier):
    query = "{ myCompanies { edges { node { userRole userPermissions } } } }"

    [edge] = create_api(carrier, "READER").get_data(query)["myCompanies"]["edges"]

    assert edge["node"]["userRole"] == "READER"
    assert "BSD_CAN_SIGN_TRANSPORT" not in edge["node"]["userPermissions"]


def test_life_cycle_lists_status_changes_newest_first(api, slip):
    api.update_waste(slip, quantityType="REAL")
    api.sign_emission(slip)
    query = "query ($id: ID) { formsLifeCycle(formId: $id) { statusLogs { status } } }"

    logs = api.get_data(query, id=slip.id)["formsLifeCycle"]["statusLogs"]

    assert logs == [{"status": "SIGNED_BY_PRODUCER"}, {"status": "SEALED"}]


@pytest.mark.parametrize(("draft_filter", "expected_count"), [("", 1), ("isDraft: false", 3)])
def test_anatomical_status_filter_applies_only_without_the_draft_filter(
    api, register, carrier, draft_filter, expected_count
):
    builders.add_other_family_slip(register, carrier, "bspaohs")
    builders.add_other_family_slip(register, carrier, "bspaohs", "RECEIVED")
    builders.add_other_family_slip(register, carrier, "bspaohs", is_draft=True)
    where = f"{{ status: {{ _in: [INITIAL, SENT] }} {draft_filter} }}"

    data = api.get_data(f"{{ bspaohs(where: {where}) {{ totalCount }} }}")

    assert data == {"bspaohs": {"totalCount": expected_count}}


@pytest.mark.parametrize("family", ["bsdas", "bsffs", "bsdasris", "bsvhus"])
def test_other_family_counts_the_matching_slips(api, register, carrier, family):
    builders.add_other_family_slip(register, carrier, family)
    builders.add_other_family_slip(register, carrier, family, "RECEIVED")
    builders.add_other_family_slip(register, carrier, family, is_draft=True)
    builders.add_other_family_slip(register, builders.add_carrier(register), family)
    where = "{ isDraft: false, status: { _in: [INITIAL, SENT] } }"

    data = api.get_data(f"{{ {family}(where: {where}) {{ totalCount }} }}")

    assert data == {family: {"totalCount": 1}}
