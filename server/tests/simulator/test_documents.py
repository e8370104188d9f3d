import io

import pypdf
import pytest

from dev.simulator import builders

PDF_LINK = "query ($id: ID!) { formPdf(id: $id) { downloadLink } }"
ROAD_CONTROL_LINK = "mutation ($id: ID!) { createPdfAccessToken(input: { bsdId: $id }) }"


def get_pdf_link(api, slip):
    return api.get_data(PDF_LINK, id=slip.id)["formPdf"]["downloadLink"]


def extract_text(response):
    assert response.mimetype == "application/pdf"
    return "".join(page.extract_text() for page in pypdf.PdfReader(io.BytesIO(response.data)).pages)


def test_pdf_shows_the_state_at_download(api, http, slip):
    link = get_pdf_link(api, slip)
    assert "Signé par" not in extract_text(http.get(link))

    api.sign_emission(slip, quantity=1.25)

    text = extract_text(http.get(link))
    assert slip.readable_id in text
    assert "1,25 t" in text
    assert "Signé par Léa le 02/03/2026 à 08:10" in text


def test_pdf_replaces_characters_outside_its_font(api, http, register, carrier):
    slip = builders.add_slip(register, carrier, waste_name="Cœur de fût 🛢")

    assert "Cœur de fût ?" in extract_text(http.get(get_pdf_link(api, slip)))


@pytest.mark.parametrize(("seconds", "expected"), [(9, 200), (10.5, 403)])
def test_pdf_link_lasts_ten_seconds(api, http, slip, clock, seconds, expected):
    link = get_pdf_link(api, slip)
    clock.advance(seconds)

    assert http.get(link).status_code == expected


def test_pdf_of_another_carrier_is_forbidden(api, register):
    slip = builders.add_slip(register, builders.add_carrier(register))

    assert api.get_error(PDF_LINK, id=slip.id)[0] == "FORBIDDEN"


def test_road_control_link_needs_a_slip_on_board(api, slip):
    assert api.get_error(ROAD_CONTROL_LINK, id=slip.id)[0] == "FORBIDDEN"


@pytest.mark.parametrize(("minutes", "expected"), [(29, "application/pdf"), (31, "text/html")])
def test_road_control_link_lasts_thirty_minutes(
    api, http, register, carrier, clock, minutes, expected
):
    slip = builders.add_slip(register, carrier, status="SENT")
    link = api.get_data(ROAD_CONTROL_LINK, id=slip.id)["createPdfAccessToken"]
    clock.advance(minutes * 60)

    assert http.get(link, follow_redirects=True).mimetype == expected
