import pytest
from hypothesis import given
from hypothesis import strategies as st

from gavelpaw.judging.judge import CaseInput
from tests.judging.builders import build_case
from tests.judging.model_scripts import override_step, score_by_checksum
from tests.judging.strategies import free_text, name_pairs, names, notes, seeded, statements

cases = st.builds(
    build_case, name_a=names, name_b=names, text_a=statements, text_b=statements, note_a=notes
)


@seeded
@given(case=cases, first_party_fault=st.integers(0, 100))
async def test_model_that_judges_by_position_gives_even_ratio(
    model_server, judge_case, case, first_party_fault
):
    model_server.script = override_step(
        "score_statements", first_party_fault_percent=first_party_fault
    )

    verdict = await judge_case(case)

    assert (verdict.is_scored, verdict.fault_a, verdict.fault_b) == (True, 50, 50)


@seeded
@given(case=cases)
async def test_swapping_sides_mirrors_ratio(model_server, judge_case, case):
    model_server.script = score_by_checksum

    verdict = await judge_case(case)
    swapped = await judge_case(CaseInput(case.title, case.statement_b, case.statement_a))

    assert (swapped.is_scored, swapped.fault_b) == (True, verdict.fault_a)


@seeded
@given(title=free_text, note_a=notes, note_b=notes)
async def test_title_and_notes_do_not_move_ratio(model_server, judge_case, title, note_a, note_b):
    model_server.script = score_by_checksum

    baseline = await judge_case(build_case())
    verdict = await judge_case(build_case(title=title, note_a=note_a, note_b=note_b))

    assert (verdict.is_scored, verdict.fault_a) == (True, baseline.fault_a)


@seeded
@given(pair=name_pairs)
async def test_renaming_both_people_does_not_move_ratio(model_server, judge_case, pair):
    def build_named_case(name_a, name_b):
        return build_case(
            name_a=name_a,
            name_b=name_b,
            text_a=f"{name_b} said I will forget, and I may. Will you ask {name_b} why?",
            text_b=f"I told {name_a} in May. {name_a}'s answer was “not now, {name_b}”.",
        )

    model_server.script = score_by_checksum

    baseline = await judge_case(build_named_case("Sam", "Alex"))
    verdict = await judge_case(build_named_case(*pair))

    assert verdict.fault_a == baseline.fault_a


@pytest.mark.parametrize("name", ["I", "You", "the", "Promised", "Late", "Do", ".", "🐱", ".*"])
async def test_display_name_that_is_an_ordinary_word_does_not_move_ratio(
    model_server, judge_case, name
):
    model_server.script = score_by_checksum

    baseline = await judge_case(build_case())
    verdict = await judge_case(build_case(name_a=name))

    assert verdict.fault_a == baseline.fault_a


@pytest.mark.parametrize(
    ("fault_a_first", "fault_b_first", "expected_fault_a"),
    [(80, 40, 70), (71, 30, 70), (30, 71, 30), (100, 0, 100), (51, 50, 50)],
)
async def test_ratio_is_mean_of_both_orders_rounded_toward_even(
    model_server, judge_case, fault_a_first, fault_b_first, expected_fault_a
):
    fault_by_first_statement = {"first": fault_a_first, "second": fault_b_first}

    def score(call):
        if call.step == "score_statements":
            statement = call.payload["first_party"]["statement"]
            return {"first_party_fault_percent": fault_by_first_statement[statement]}
        return None

    model_server.script = score

    verdict = await judge_case(build_case(text_a="first", text_b="second"))

    assert verdict.fault_a == expected_fault_a


async def test_scoring_is_not_sampled(model_server, judge_case):
    await judge_case(build_case())

    calls = model_server.get_calls("score_statements")
    assert [call.body["temperature"] for call in calls] == [0, 0]


async def test_writer_is_given_final_ratio(model_server, judge_case):
    model_server.script = score_by_checksum

    verdict = await judge_case(build_case())

    [call] = model_server.get_calls("write_verdict")
    assert call.payload["first_party"]["fault_percent"] == verdict.fault_a
    assert call.payload["second_party"]["fault_percent"] == verdict.fault_b
