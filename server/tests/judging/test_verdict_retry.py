import traceback

import pytest

from gavelpaw.judging.errors import FailureReason, JudgingError
from gavelpaw.judging.service import produce_verdict
from tests.fakes.fake_judge import MALFORMED_JSON, FakeJudge, build_verdict_json
from tests.judging.builders import build_case


async def judge_with(judge, timeout_seconds=30):
    return await produce_verdict(judge=judge, case=build_case(), timeout_seconds=timeout_seconds)


async def test_valid_output_is_not_retried():
    judge = FakeJudge()

    await judge_with(judge)

    assert len(judge.cases) == 1


@pytest.mark.parametrize(
    "output",
    [
        MALFORMED_JSON,
        "",
        "[]",
        build_verdict_json(60, faultB=60),
        build_verdict_json(101),
        build_verdict_json(60.5),
        build_verdict_json(summary=" \n"),
        build_verdict_json(summary="\ud800"),
        build_verdict_json(summary="x" * 2001),
        build_verdict_json(hurtA=None),
        build_verdict_json(isScored="yes"),
        ConnectionError(),
    ],
    ids=range(12),
)
async def test_invalid_output_is_retried(output):
    verdict = await judge_with(FakeJudge(output, build_verdict_json(35)))

    assert verdict.fault_a == 35


async def test_second_invalid_output_fails():
    judge = FakeJudge(MALFORMED_JSON, MALFORMED_JSON)

    with pytest.raises(JudgingError) as raised:
        await judge_with(judge)

    assert (raised.value.reason, len(judge.cases)) == (FailureReason.INVALID_OUTPUT, 2)


async def test_judge_that_never_answers_times_out_twice():
    judge = FakeJudge()
    judge.release.clear()

    with pytest.raises(JudgingError) as raised:
        await judge_with(judge, timeout_seconds=0.01)

    assert (raised.value.reason, len(judge.cases)) == (FailureReason.TIMEOUT, 2)


@pytest.mark.parametrize("output", ['{"summary": "MARKER"}', ValueError("MARKER")])
async def test_error_traceback_holds_no_judge_output(output):
    with pytest.raises(JudgingError) as raised:
        await judge_with(FakeJudge(output, output))

    assert "MARKER" not in "".join(traceback.format_exception(raised.value))


async def test_control_characters_are_removed():
    verdict = await judge_with(FakeJudge(build_verdict_json(summary=" Fair\x00 enough.\x1b ")))

    assert verdict.summary == "Fair enough."
