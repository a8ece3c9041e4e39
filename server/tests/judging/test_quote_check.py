import pytest

from gavelpaw.judging.placeholders import PLACEHOLDER_B
from gavelpaw.judging.quote_check import NEUTRAL_TEXT_BY_FIELD
from gavelpaw.judging.service import produce_verdict
from tests.fakes.fake_judge import FakeJudge, build_verdict_json
from tests.judging.builders import build_case

LONG_NOTE = "I secretly applied for a job in another city last month"


async def judge_with_text(case, **fields):
    judge = FakeJudge(build_verdict_json(**fields))
    return await produce_verdict(judge=judge, case=case, timeout_seconds=30)


@pytest.mark.parametrize(
    ("note", "summary"),
    [
        (LONG_NOTE, "Someone applied for a job in another place."),
        (LONG_NOTE, "APPLIED, for a job... in\nanother!"),
        (LONG_NOTE, "ａｐｐｌｉｅｄ for a j\u200bob in another"),
        ("I'm jealous of her friend", "You wrote “I’m jealous of her friend”."),
        ("I lost my job", "So, i lost my job."),
        ("I read what Riley wrote to Sam", f"I read what {PLACEHOLDER_B} wrote to someone."),
        ("사실 그 친구가 너무 질투 나서 잠도 못 잤어요", "그 친구가 너무 질투 나서 잠도 설쳤군요"),
        ("我嫉妒她的朋友", "你说我嫉妒她的朋友。"),
        ("実は先月から内緒で別の会社の面接を受けています", "内緒で別の会社の面接を受けたのですね"),
        ("ฉันแอบสมัครงานที่เมืองอื่นเมื่อเดือนก่อน", "คุณแอบสมัครงานที่เมืองอื่น"),
        ("Я тайно ищу работу в другом городе", "Тайно ищу работу в другом городе."),
    ],
)
async def test_quote_of_note_is_replaced(note, summary):
    verdict = await judge_with_text(build_case(note_b=note), summary=summary)

    assert verdict.summary == NEUTRAL_TEXT_BY_FIELD["summary"]


@pytest.mark.parametrize(
    ("note", "summary"),
    [
        (LONG_NOTE, "Someone applied for a job in town."),
        ("I feel sad", "I feel sad, says the court."),
        ("I lost my job", "I lost my jobs."),
        ("我觉得他最近总是不听我说话", "你觉得他不够用心。"),
    ],
)
async def test_short_overlap_is_kept(note, summary):
    verdict = await judge_with_text(build_case(note_a=note), summary=summary)

    assert verdict.summary == summary


@pytest.mark.parametrize("public_field", ["title", "text_a", "text_b"])
async def test_run_that_is_also_public_is_kept(public_field):
    case = build_case(note_a=LONG_NOTE, **{public_field: LONG_NOTE})

    verdict = await judge_with_text(case, summary=LONG_NOTE)

    assert verdict.summary == LONG_NOTE


async def test_every_text_field_is_checked():
    fields = ["summary", "hurtA", "hurtB", "adviceA", "adviceB", "jointAction"]

    verdict = await judge_with_text(
        build_case(note_a=LONG_NOTE), **dict.fromkeys(fields, LONG_NOTE)
    )

    assert "applied" not in verdict.model_dump_json()


async def test_other_fields_are_kept():
    verdict = await judge_with_text(build_case(note_a=LONG_NOTE), hurtA=LONG_NOTE, hurtB="Kept.")

    assert (verdict.fault_a, verdict.hurt_b) == (60, "Kept.")
