"""`python -m gavelpaw.openapi` writes `openapi.json`, from which the app's types are generated."""

import json
from pathlib import Path

from pydantic.json_schema import models_json_schema

from gavelpaw.api.application import create_api
from gavelpaw.realtime.schemas import SocketAuthentication, UserEvent

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def describe_response(schema_name: str, description: str) -> dict[str, object]:
    schema = {"$ref": f"#/components/schemas/{schema_name}"}
    return {"description": description, "content": {"application/json": {"schema": schema}}}


# FastAPI leaves WebSocket routes out, and code generators skip schemas that no operation uses.
EVENTS_HANDSHAKE = {
    "tags": ["sockets"],
    "description": "WebSocket handshake. The client's first message is a `SocketAuthentication`.",
    "operationId": "subscribe_to_events",
    "responses": {
        "101": describe_response("UserEvent", "Each message from the server."),
        "404": describe_response("ErrorResponse", "The request is not a WebSocket handshake."),
    },
}


def render_openapi_document() -> str:
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(SocketAuthentication, "validation"), (UserEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= socket_schemas["$defs"]
    document["paths"]["/events"] = {"get": EVENTS_HANDSHAKE}
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OUTPUT_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
