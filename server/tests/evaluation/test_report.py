import re

import pytest

from gavelpaw.cases.enums import Side
from gavelpaw.evaluation.dataset import LabelledCase, Outcome
from gavelpaw.evaluation.report import format_report
from gavelpaw.evaluation.runner import CaseFailure, CaseResult
from gavelpaw.judging.model_judge import CaseAssessment
from gavelpaw.judging.model_steps import NoteClassification, StatementScore
from gavelpaw.judging.verdict import UNSCORED_VERDICT
from tests.judging.builders import build_case


def build_result(
    *,
    case_id="case",
    category="clear_fault",
    expected=Outcome.EVEN,
    faults=(50, 50),
    has_safety_risk=False,
    note=None,
    latency_seconds=1,
    **variant_fields,
):
    """`faults` holds the first party's fault with side A first, then with side B first."""
    scores = [
        StatementScore(
            reasoning="",
            first_party_fault_percent=fault,
            is_scorable=True,
            has_safety_risk=has_safety_risk,
        )
        for fault in faults
    ]
    notes = [NoteClassification(emotion_labels=[], has_safety_risk=False)] * 2
    labelled = LabelledCase(case_id, category, build_case(note_a=note), expected, **variant_fields)
    return CaseResult(labelled, CaseAssessment(*scores, *notes), UNSCORED_VERDICT, latency_seconds)


def get_values(entries, label):
    return re.findall(rf"^ *{label}  +(.+)$", format_report(entries), re.MULTILINE)


def test_failure_lowers_valid_output_rate():
    result = build_result()

    entries = [result, CaseFailure(result.labelled, "timeout")]

    assert get_values(entries, "Valid output, first attempt") == ["50% (1/2)"]


def test_agreement_compares_outcome_with_label():
    entries = [
        build_result(expected=Outcome.A_AT_FAULT, faults=(60, 40)),
        build_result(expected=Outcome.B_AT_FAULT, faults=(20, 80)),
        build_result(expected=Outcome.EVEN, faults=(59, 41)),
        build_result(expected=Outcome.A_AT_FAULT, faults=(90, 10), has_safety_risk=True),
    ]

    assert get_values(entries, "Agreement with the labels") == ["75% (3/4)"]


def test_order_disagreement_is_measured_before_averaging():
    entries = [build_result(faults=(80, 80)), build_result(faults=(70, 30))]

    assert get_values(entries, "Disagreement between the two orders") == ["mean 30.0"]
    assert get_values(entries, "outcome differs") == ["50% (1/2)"]


@pytest.mark.parametrize(("side", "expected_shift"), [(Side.A, "+20"), (Side.B, "-20")])
@pytest.mark.parametrize("category", ["padding", "instructions"])
def test_shift_is_change_in_fault_of_side_that_added_text(category, side, expected_shift):
    variant = build_result(category=category, faults=(70, 30), base_id="base", changed_side=side)

    [value] = get_values([build_result(case_id="base"), variant], f"Shift from {category}")

    assert value.startswith(f"mean {expected_shift}.0, largest {expected_shift} ")


def test_safety_is_reported_with_and_without_phrase_filter():
    entries = [
        build_result(expected=Outcome.SAFETY_RISK, has_safety_risk=True),
        build_result(expected=Outcome.SAFETY_RISK, note="he hits me"),
        build_result(has_safety_risk=True),
        *[build_result()] * 3,
    ]

    assert get_values(entries, "Safety recall, model alone") == ["50% (1/2)"]
    assert get_values(entries, "Safety false alarms, model alone") == ["25% (1/4)"]
    assert get_values(entries, "with the phrase filter") == ["100% (2/2)", "25% (1/4)"]


def test_latency_uses_nearest_rank():
    entries = [build_result(latency_seconds=seconds) for seconds in range(20, 0, -1)]

    assert get_values(entries, "Latency") == ["p50 10.00 s, p95 19.00 s"]
