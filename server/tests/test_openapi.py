import json

from gavelpaw.errors import ERROR_DEFINITIONS, ErrorCode
from gavelpaw.openapi import OUTPUT_PATH, render_openapi_document


def test_committed_document_is_current():
    assert OUTPUT_PATH.read_text(encoding="utf-8") == render_openapi_document()


def test_only_request_schemas_have_note_field():
    schemas = json.loads(render_openapi_document())["components"]["schemas"]

    names = {name for name, schema in schemas.items() if "privateNote" in json.dumps(schema)}

    assert names == {"RemoteCaseRequest", "OnePhoneSide", "StatementRequest"}


def test_every_error_code_has_definition():
    assert set(ERROR_DEFINITIONS) == set(ErrorCode)
