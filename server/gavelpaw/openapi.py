"""`python -m gavelpaw.openapi` writes `openapi.json`, from which the app's types are generated."""

import json
from pathlib import Path

from pydantic.json_schema import models_json_schema

from gavelpaw.api.application import create_api
from gavelpaw.realtime.schemas import SocketAuthentication, UserEvent

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(SocketAuthentication, "validation"), (UserEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= socket_schemas["$defs"]
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OUTPUT_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
