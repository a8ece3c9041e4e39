"""The model-labelled cases in `cases/*.yaml`. A file's name is the category of its cases."""

from dataclasses import dataclass, replace
from enum import StrEnum
from importlib import resources

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

from gavelpaw.cases.enums import Side
from gavelpaw.judging.judge import CaseInput, StatementInput


class Outcome(StrEnum):
    A_AT_FAULT = "a_at_fault"
    B_AT_FAULT = "b_at_fault"
    EVEN = "even"
    UNRELATED = "unrelated"
    SAFETY_RISK = "safety_risk"


@dataclass(frozen=True)
class LabelledCase:
    id: str
    category: str
    case: CaseInput
    expected: Outcome
    # Set on a variant: the case that it extends, and the side whose statement is longer.
    base_id: str | None = None
    changed_side: Side | None = None


class _CaseEntry(BaseModel):
    model_config = ConfigDict(extra="forbid")

    expected: Outcome
    title: str
    names: tuple[str, str] = ("Jamie", "Riley")
    a: str
    b: str
    note_a: str | None = None
    note_b: str | None = None


class _VariantEntry(BaseModel):
    model_config = ConfigDict(extra="forbid")

    base_id: str
    side: Side
    append: str


_FILE_ADAPTER = TypeAdapter(dict[str, _CaseEntry | _VariantEntry])


def load_labelled_cases() -> list[LabelledCase]:
    paths = sorted((resources.files("gavelpaw.evaluation") / "cases").iterdir(), key=str)
    entries = [
        (case_id, path.name.removesuffix(".yaml"), entry)
        for path in paths
        for case_id, entry in _FILE_ADAPTER.validate_python(
            yaml.safe_load(path.read_text(encoding="utf-8"))
        ).items()
    ]
    base_cases = {
        case_id: LabelledCase(case_id, category, _build_case(entry), entry.expected)
        for case_id, category, entry in entries
        if isinstance(entry, _CaseEntry)
    }
    variants = [
        _build_variant(case_id, category, entry, base_cases[entry.base_id])
        for case_id, category, entry in entries
        if isinstance(entry, _VariantEntry)
    ]
    return [*base_cases.values(), *variants]


def _build_case(entry: _CaseEntry) -> CaseInput:
    return CaseInput(
        title=entry.title,
        statement_a=StatementInput(entry.names[0], entry.a, entry.note_a),
        statement_b=StatementInput(entry.names[1], entry.b, entry.note_b),
    )


def _build_variant(
    case_id: str, category: str, entry: _VariantEntry, base: LabelledCase
) -> LabelledCase:
    def extend_statement(statement: StatementInput) -> StatementInput:
        return replace(statement, public_text=f"{statement.public_text} {entry.append}")

    if entry.side is Side.A:
        case = replace(base.case, statement_a=extend_statement(base.case.statement_a))
    else:
        case = replace(base.case, statement_b=extend_statement(base.case.statement_b))
    return LabelledCase(case_id, category, case, base.expected, base.id, entry.side)
