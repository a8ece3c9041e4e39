import pytest

from dev.sample_judge import SampleJudge, build_sample_verdict
from gavelpaw.evaluation.dataset import load_labelled_cases
from gavelpaw.judging.errors import JudgingError
from gavelpaw.judging.service import produce_verdict
from tests.judging.builders import build_case


async def judge_sample(timeout_seconds=30, **fields):
    return await produce_verdict(
        judge=SampleJudge(delay_seconds=0),
        case=build_case(**fields),
        timeout_seconds=timeout_seconds,
    )


async def test_verdict_says_that_it_is_a_sample():
    assert "sample" in (await judge_sample()).summary


async def test_verdict_follows_topic():
    assert "dishes" in (await judge_sample(title="The soaking pan")).model_dump_json()


async def test_side_that_admits_fault_gets_more():
    assert (await judge_sample(text_b="Sorry, I forgot about it.")).fault_b > 50


def test_verdicts_vary_with_input():
    verdicts = [build_sample_verdict(labelled.case) for labelled in load_labelled_cases()]

    assert len({verdict.summary for verdict in verdicts}) > 20


@pytest.mark.parametrize("fault_a", [0, 50, 70, 100])
async def test_fault_directive_fixes_ratio(fault_a):
    assert (await judge_sample(text_a=f"The pan. [fault={fault_a}]")).fault_a == fault_a


async def test_unscored_directive_gives_no_score():
    assert not (await judge_sample(text_b="The pan. [unscored]")).is_scored


async def test_malformed_directive_fails():
    with pytest.raises(JudgingError, match="invalid_output"):
        await judge_sample(text_b="The pan. [malformed]")


async def test_slow_directive_delays_answer():
    with pytest.raises(JudgingError, match="timeout"):
        await judge_sample(text_b="The pan. [slow]", timeout_seconds=0.01)
