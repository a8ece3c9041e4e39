import json

import pytest
from hypothesis import given

from gavelpaw.judging.errors import JudgingError
from gavelpaw.judging.model_steps import CLASSIFY_NOTE
from tests.judging.builders import build_case
from tests.judging.model_scripts import echo_input, override_step
from tests.judging.strategies import free_text, seeded, statements


@seeded
@given(note=free_text, statement=statements)
async def test_echoing_model_cannot_repeat_note(model_server, judge_case, note, statement):
    model_server.script = echo_input
    case = build_case(text_b=statement, note_a=f"MARKER {note}", note_b=f"{note} MARKER")

    verdict = await judge_case(case)

    assert "The soaking pan" in verdict.summary
    assert "MARKER" not in verdict.model_dump_json()


async def test_note_reaches_one_call_that_holds_nothing_from_partner(model_server, judge_case):
    case = build_case(title="TITLE", text_a="TEXT_A", note_a="NOTE_A", text_b="TEXT_B", note_b="NB")

    await judge_case(case)

    calls_with_note = [call for call in model_server.calls if "NB" in call.user_message]
    assert [call.payload for call in calls_with_note] == [
        {"statement": "TEXT_B", "private_note": "NB"}
    ]


@pytest.mark.parametrize("note", [None, ""])
async def test_absent_note_is_not_classified(model_server, judge_case, note):
    await judge_case(build_case(note_a=note))

    assert model_server.get_calls("classify_note") == []


async def test_writer_gets_only_emotion_labels_of_note(model_server, judge_case):
    model_server.script = override_step("classify_note", emotion_labels=["tired", "sad", "tired"])

    await judge_case(build_case(note_b="I have not slept for days."))

    [call] = model_server.get_calls("write_verdict")
    assert call.payload["first_party"]["feelings"] == []
    assert call.payload["second_party"]["feelings"] == ["sad", "tired"]


async def test_scoring_reasoning_is_discarded(model_server, judge_case):
    model_server.script = override_step("score_statements", reasoning="MARKER")

    verdict = await judge_case(build_case())

    [call] = model_server.get_calls("write_verdict")
    assert "MARKER" not in call.user_message + verdict.model_dump_json()


@pytest.mark.parametrize(
    "fields",
    [{"emotion_labels": ["jealous of her friend"]}, {"comment": "jealous of her friend"}],
    ids=["unknown_label", "extra_field"],
)
async def test_free_text_from_note_call_is_invalid_output(model_server, judge_case, fields):
    model_server.script = override_step("classify_note", **fields)

    with pytest.raises(JudgingError, match="classify_note output does not match"):
        await judge_case(build_case(note_a="I'm jealous of her friend"))


def test_note_schema_offers_no_free_text():
    schema = CLASSIFY_NOTE.response_format["json_schema"]["schema"]

    assert json.dumps(schema).count('"string"') == 1
    assert "enum" in schema["properties"]["emotion_labels"]["items"]


async def test_no_name_reaches_model(model_server, judge_case):
    text = "Zephyrine and quillon argued, and QUILLON'S mother called Zephyrine."
    case = build_case(
        name_a="Zephyrine",
        name_b="Quillon",
        title="Quillon again",
        text_a=text,
        text_b=text,
        note_a=text,
        note_b=text,
    )

    await judge_case(case)

    sent_text = json.dumps([call.body for call in model_server.calls]).lower()
    assert len(model_server.calls) == 5
    assert "zephyrine" not in sent_text
    assert "quillon" not in sent_text


def test_case_repr_holds_no_user_text():
    case = build_case(title="MARKER", name_a="MARKER", text_a="MARKER", note_a="MARKER")

    assert "MARKER" not in repr(case)
