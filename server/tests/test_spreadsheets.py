import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from paraphe.spreadsheets import escape_text, unescape_text


@pytest.mark.parametrize(
    "text", ["=1+1", "+33 1 99", "-portail", "@quai", "\t=1", "01234567800012", "12/03", "1E5"]
)
def test_text_that_a_spreadsheet_would_convert_is_marked(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["8 rue Neuve", "15 02 02*", "Portail B", ""])
def test_ordinary_text_is_unchanged(text):
    assert escape_text(text) == text


def test_typed_apostrophe_is_kept():
    assert unescape_text("'t Hof") == "'t Hof"


@settings(derandomize=True, database=None)
@given(st.text(alphabet="'=- 1a\n"))
def test_unescaping_reverses_escaping(text):
    assert unescape_text(escape_text(text)) == text
