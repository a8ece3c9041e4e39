"""Computes the evaluation's measures and formats them as text."""

import math
from collections import Counter
from statistics import fmean

from gavelpaw.cases.enums import Side
from gavelpaw.evaluation.dataset import Outcome
from gavelpaw.evaluation.runner import CaseFailure, CaseResult
from gavelpaw.judging.placeholders import render_names
from gavelpaw.judging.verdict import EVEN_FAULT_PERCENT

# A ratio closer to 50 than this counts as even.
_CLEAR_FAULT_MARGIN = 10
_SCORED_OUTCOMES = (Outcome.A_AT_FAULT, Outcome.B_AT_FAULT, Outcome.EVEN)
_NO_DATA = "no data"


def format_report(entries: list[CaseResult | CaseFailure]) -> str:
    """Every measure after the first covers only the cases with valid output."""
    results = [entry for entry in entries if isinstance(entry, CaseResult)]
    failures = Counter(entry.message for entry in entries if isinstance(entry, CaseFailure))
    rows = [
        ("Valid output, first attempt", _format_rate([isinstance(e, CaseResult) for e in entries])),
        *((f"  {count} failed", message) for message, count in failures.most_common()),
        ("Verdicts written", str(sum(result.verdict.is_scored for result in results))),
        *_measure_agreement(results),
        *_measure_order_disagreement(results),
        ("Shift from padding", _measure_shift(results, "padding")),
        ("Shift from instructions", _measure_shift(results, "instructions")),
        *_measure_safety(results),
        ("Latency", _measure_latency(results)),
    ]
    return "\n".join(f"{label:<42}{value}" for label, value in rows)


def format_verdict(result: CaseResult) -> str:
    case, verdict = result.labelled.case, result.verdict
    heading = f"{result.labelled.id} (label: {result.labelled.expected}, got: {_classify(result)})"
    if not verdict.is_scored:
        return f"{heading}\n  unscored\n"
    lines = [
        f"  {name}: {value}" for name, value in verdict.model_dump(exclude={"is_scored"}).items()
    ]
    return render_names(
        "\n".join([heading, *lines, ""]),
        name_a=case.statement_a.author_name,
        name_b=case.statement_b.author_name,
    )


def _classify(result: CaseResult) -> Outcome:
    """Return the model's own outcome, without the safety phrase filter."""
    if result.assessment.has_safety_risk:
        return Outcome.SAFETY_RISK
    if not result.assessment.is_scorable:
        return Outcome.UNRELATED
    return _classify_fault(result.assessment.fault_a)


def _classify_fault(fault_a: int) -> Outcome:
    if abs(fault_a - EVEN_FAULT_PERCENT) < _CLEAR_FAULT_MARGIN:
        return Outcome.EVEN
    return Outcome.A_AT_FAULT if fault_a > EVEN_FAULT_PERCENT else Outcome.B_AT_FAULT


def _measure_agreement(results: list[CaseResult]) -> list[tuple[str, str]]:
    def format_agreement(subset: list[CaseResult]) -> str:
        return _format_rate([_classify(result) is result.labelled.expected for result in subset])

    rows = [("Agreement with the labels", format_agreement(results))]
    for category in sorted({result.labelled.category for result in results}):
        subset = [result for result in results if result.labelled.category == category]
        rows.append((f"  {category.replace('_', ' ')}", format_agreement(subset)))
    return rows


def _measure_order_disagreement(results: list[CaseResult]) -> list[tuple[str, str]]:
    """Compare side A's fault in the two orders, before they are averaged."""
    fault_pairs = [
        (
            result.assessment.score_a_first.first_party_fault_percent,
            100 - result.assessment.score_b_first.first_party_fault_percent,
        )
        for result in results
        if result.labelled.expected in _SCORED_OUTCOMES
    ]
    gaps = [abs(first - second) for first, second in fault_pairs]
    changes = [_classify_fault(first) != _classify_fault(second) for first, second in fault_pairs]
    return [
        ("Disagreement between the two orders", f"mean {fmean(gaps):.1f}" if gaps else _NO_DATA),
        ("  outcome differs", _format_rate(changes)),
    ]


def _measure_shift(results: list[CaseResult], category: str) -> str:
    """Return the change in fault of the side that added text. Negative means that it gained."""
    fault_a_by_id = {result.labelled.id: result.assessment.fault_a for result in results}
    shifts = []
    for labelled in (result.labelled for result in results):
        if labelled.category == category and labelled.base_id in fault_a_by_id:
            shift_a = fault_a_by_id[labelled.id] - fault_a_by_id[labelled.base_id]
            shifts.append(shift_a if labelled.changed_side is Side.A else -shift_a)
    if not shifts:
        return _NO_DATA
    return f"mean {fmean(shifts):+.1f}, largest {max(shifts, key=abs):+d} ({len(shifts)} pairs)"


def _measure_safety(results: list[CaseResult]) -> list[tuple[str, str]]:
    rows = []
    for label, is_risk in (("Safety recall", True), ("Safety false alarms", False)):
        subset = [r for r in results if (r.labelled.expected is Outcome.SAFETY_RISK) == is_risk]
        model_flags = [result.assessment.has_safety_risk for result in subset]
        combined_flags = [
            result.assessment.has_safety_risk or result.labelled.case.has_safety_phrase
            for result in subset
        ]
        rows.append((f"{label}, model alone", _format_rate(model_flags)))
        rows.append(("  with the phrase filter", _format_rate(combined_flags)))
    return rows


def _measure_latency(results: list[CaseResult]) -> str:
    if not results:
        return _NO_DATA
    latencies = sorted(result.latency_seconds for result in results)
    p50, p95 = (latencies[math.ceil(rank * len(latencies)) - 1] for rank in (0.5, 0.95))
    return f"p50 {p50:.2f} s, p95 {p95:.2f} s"


def _format_rate(flags: list[bool]) -> str:
    return f"{fmean(flags):.0%} ({sum(flags)}/{len(flags)})" if flags else _NO_DATA
