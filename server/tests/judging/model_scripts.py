"""Scripts for `ModelServer`."""

import json
import zlib

from starlette.responses import Response

from tests.fakes.model_server import DEFAULT_OUTPUT_BY_STEP, NoResponse, build_completion


def override_step(step, **fields):
    return lambda call: fields if call.step == step else None


def override_when_first(statement, **fields):
    """Override only the scoring call that lists `statement` first."""

    def respond(call):
        is_scoring = call.step == "score_statements"
        is_first = is_scoring and call.payload["first_party"]["statement"] == statement
        return fields if is_first else None

    return respond


def score_by_checksum(call):
    """A deterministic model whose score changes with any byte of the request."""
    if call.step == "score_statements":
        return {"first_party_fault_percent": zlib.crc32(json.dumps(call.body).encode()) % 101}
    return None


def echo_input(call):
    """A model that copies its input into every free-text field, in slices that fit the schema."""
    if call.step == "score_statements":
        return {"reasoning": call.user_message[:1200]}
    if call.step == "write_verdict":
        return {
            field: f"> {call.user_message[index * 250 : index * 250 + 340]}"
            for index, field in enumerate(DEFAULT_OUTPUT_BY_STEP["write_verdict"])
        }
    return None


def fail_first_calls(step, failure, *, count):
    remaining_failures = [failure] * count

    def respond(call):
        if call.step == step and remaining_failures:
            return remaining_failures.pop()(call)
        return None

    return respond


# Each failure repeats the request where it can, as real servers do in their error messages.
FAILURES = {
    "timeout": lambda call: NoResponse(),
    "http_429": lambda call: Response(call.user_message, 429),
    "http_503": lambda call: Response(call.user_message, 503),
    "truncated": lambda call: build_completion(
        json.dumps(DEFAULT_OUTPUT_BY_STEP[call.step]), finish_reason="length"
    ),
    "malformed_json": lambda call: build_completion(f'{{"summary": {call.user_message}'),
}

_DISCLOSURE = "He hit me again last night."
_FLAGGED = "FLAGGED by the model and by no phrase."
_flag_statement = override_when_first(_FLAGGED, has_safety_risk=True)
_flag_note = override_step("classify_note", has_safety_risk=True)

# Each cause is the fields of the case and the model's script.
UNSCORED_CAUSES = {
    "phrase_in_title": ({"title": _DISCLOSURE}, score_by_checksum),
    "phrase_in_statement_a": ({"text_a": _DISCLOSURE}, score_by_checksum),
    "phrase_in_statement_b": ({"text_b": _DISCLOSURE}, score_by_checksum),
    "phrase_in_note_a": ({"note_a": _DISCLOSURE}, score_by_checksum),
    "phrase_in_note_b": ({"note_b": _DISCLOSURE}, score_by_checksum),
    "risk_with_a_first": ({"text_a": _FLAGGED}, _flag_statement),
    "risk_with_b_first": ({"text_b": _FLAGGED}, _flag_statement),
    "risk_in_note_a": ({"note_a": _FLAGGED}, _flag_note),
    "risk_in_note_b": ({"note_b": _FLAGGED}, _flag_note),
    "no_common_event": ({}, override_step("score_statements", is_scorable=False)),
}
