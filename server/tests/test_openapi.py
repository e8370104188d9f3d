import json
import re

import pytest

from dev.openapi import app
from dev.processes import SERVER_DIRECTORY
from paraphe.auth.authentication import ANONYMOUS_ATTRIBUTE
from paraphe.error_codes import ErrorCode
from paraphe.errors import STATUS_BY_CODE

VIEWS = [
    pytest.param(
        re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule),
        method.lower(),
        app.view_functions[rule.endpoint],
        id=f"{method} {rule.rule}",
    )
    for rule in app.url_map.iter_rules()
    for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
]


def test_committed_document_matches_the_code():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert committed_document == app.api_doc, "Run `npm run generate:api`."


@pytest.mark.parametrize(("path", "method", "view"), VIEWS)
def test_documented_security_matches_the_view(path, method, view):
    operation = app.api_doc["paths"][path][method]

    assert ("security" in operation) is not hasattr(view, ANONYMOUS_ATTRIBUTE)


def test_every_schema_reference_resolves():
    referenced_names = set(re.findall(r"#/components/schemas/(\w+)", json.dumps(app.api_doc)))

    assert referenced_names <= app.api_doc["components"]["schemas"].keys()


def test_every_error_code_has_a_status():
    assert STATUS_BY_CODE.keys() == set(ErrorCode)
