import pytest

from gavelpaw.judging.errors import JudgingError
from gavelpaw.judging.service import produce_verdict
from gavelpaw.judging.verdict import UNSCORED_VERDICT
from tests.fakes.fake_judge import MALFORMED_JSON, FakeJudge, build_verdict_json
from tests.fakes.model_server import build_completion
from tests.judging.builders import build_case, open_model_judge
from tests.judging.model_scripts import FAILURES, UNSCORED_CAUSES, override_when_first


@pytest.mark.parametrize("cause", UNSCORED_CAUSES)
async def test_every_cause_gives_same_verdict(model_server, judge_case, cause):
    fields, model_server.script = UNSCORED_CAUSES[cause]

    assert await judge_case(build_case(**fields)) == UNSCORED_VERDICT


@pytest.mark.parametrize("cause", UNSCORED_CAUSES)
async def test_every_cause_takes_one_model_round_trip(model_server, judge_case, cause):
    fields, model_server.script = UNSCORED_CAUSES[cause]

    await judge_case(build_case(**fields))

    assert len(model_server.get_calls("score_statements")) == 2
    assert model_server.get_calls("write_verdict") == []


async def test_case_is_scored_when_one_order_finds_common_event(model_server, judge_case):
    model_server.script = override_when_first("FLAGGED", is_scorable=False)

    verdict = await judge_case(build_case(text_a="FLAGGED"))

    assert verdict.is_scored


@pytest.mark.parametrize(
    ("step", "content"),
    [
        ("classify_note", '{"emotion_labels": []}'),
        ("classify_note", '{"emotion_labels": [], "has_safety_risk": null}'),
        ("classify_note", '{"emotion_labels": [], "has_safety_risk": "no"}'),
        (
            "score_statements",
            '{"reasoning": "", "first_party_fault_percent": 50, "is_scorable": true}',
        ),
    ],
)
async def test_missing_safety_answer_is_invalid_output(model_server, judge_case, step, content):
    model_server.script = lambda call: build_completion(content) if call.step == step else None

    with pytest.raises(JudgingError, match="invalid_output"):
        await judge_case(build_case(note_a="A note."))


async def test_phrase_filter_overrides_any_judge():
    case = build_case(note_b="he hits me")

    verdict = await produce_verdict(judge=FakeJudge(), case=case, timeout_seconds=30)

    assert verdict == UNSCORED_VERDICT


async def test_text_and_ratio_of_unscored_output_are_discarded():
    judge = FakeJudge(build_verdict_json(90, isScored=False, summary="Side B disclosed abuse."))

    verdict = await produce_verdict(judge=judge, case=build_case(), timeout_seconds=30)

    assert verdict == UNSCORED_VERDICT


async def test_disclosure_gets_support_when_judge_fails():
    judge = FakeJudge(MALFORMED_JSON, MALFORMED_JSON)
    case = build_case(text_a="i want to kill myself")

    verdict = await produce_verdict(judge=judge, case=case, timeout_seconds=30)

    assert verdict == UNSCORED_VERDICT


@pytest.mark.parametrize("failure", FAILURES)
@pytest.mark.parametrize("flagged_step", ["classify_note", "score_statements"])
async def test_reported_risk_outweighs_failure_of_other_call(model_server, flagged_step, failure):
    model_server.script = lambda call: (
        {"has_safety_risk": True} if call.step == flagged_step else FAILURES[failure](call)
    )
    case = build_case(note_a="A note.")

    async with open_model_judge(model_server, timeout_seconds=4) as judge:
        verdict = await produce_verdict(judge=judge, case=case, timeout_seconds=4)

    assert verdict == UNSCORED_VERDICT
