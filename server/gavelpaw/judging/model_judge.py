"""The production `Judge`. What each call may see is what makes it fair and private."""

import asyncio
from collections.abc import Awaitable
from dataclasses import dataclass

from gavelpaw.judging.errors import FailureReason, JudgingError
from gavelpaw.judging.judge import CaseInput, StatementInput
from gavelpaw.judging.model_client import ModelClient
from gavelpaw.judging.model_steps import (
    CLASSIFY_NOTE,
    SCORE_STATEMENTS,
    WRITE_VERDICT,
    NoteClassification,
    StatementScore,
)
from gavelpaw.judging.party_labels import (
    FIRST_PARTY_LABEL,
    SECOND_PARTY_LABEL,
    replace_labels_with_placeholders,
    replace_names_with_labels,
)
from gavelpaw.judging.verdict import EVEN_FAULT_PERCENT, UNSCORED_VERDICT, VerdictContent

_CallResult = StatementScore | NoteClassification

_ABSENT_NOTE = NoteClassification(emotion_labels=[], has_safety_risk=False)
# The first round must time out before the caller cancels the attempt, which would discard the
# safety flags of the calls that did finish.
_FIRST_ROUND_TIMEOUT_FRACTION = 0.9


class FlaggedAssessmentError(JudgingError):
    """One call of the first round failed, and another reported a safety risk."""


@dataclass(frozen=True)
class CaseAssessment:
    """The results of the first round of model calls."""

    score_a_first: StatementScore
    score_b_first: StatementScore
    note_a: NoteClassification
    note_b: NoteClassification

    @property
    def fault_a(self) -> int:
        """The mean of both orders. `int` truncates, which rounds a half toward 50."""
        difference = (
            self.score_a_first.first_party_fault_percent
            - self.score_b_first.first_party_fault_percent
        )
        return EVEN_FAULT_PERCENT + int(difference / 2)

    @property
    def has_safety_risk(self) -> bool:
        results = (self.score_a_first, self.score_b_first, self.note_a, self.note_b)
        return any(result.has_safety_risk for result in results)

    @property
    def is_scorable(self) -> bool:
        return self.score_a_first.is_scorable or self.score_b_first.is_scorable


class ModelJudge:
    def __init__(
        self, *, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._client = ModelClient(
            base_url=base_url, model=model, api_key=api_key, timeout_seconds=timeout_seconds
        )
        self._first_round_timeout_seconds = timeout_seconds * _FIRST_ROUND_TIMEOUT_FRACTION

    async def judge(self, case: CaseInput) -> str:
        try:
            verdict = await self.write_verdict(case, await self.assess_case(case))
        except FlaggedAssessmentError:
            verdict = UNSCORED_VERDICT
        return verdict.model_dump_json(by_alias=True)

    async def assess_case(self, case: CaseInput) -> CaseAssessment:
        """Score both orders and classify both notes concurrently.

        A failed call does not cancel the others, since any of them may still report a safety risk.
        """
        side_a, side_b = case.statement_a, case.statement_b
        calls: tuple[Awaitable[_CallResult], ...] = (
            self._score_statements(side_a, side_b),
            self._score_statements(side_b, side_a),
            self._classify_note(side_a, partner=side_b),
            self._classify_note(side_b, partner=side_a),
        )
        results = await asyncio.gather(
            *map(self._await_with_timeout, calls), return_exceptions=True
        )
        match results:
            case [
                StatementScore() as score_a_first,
                StatementScore() as score_b_first,
                NoteClassification() as note_a,
                NoteClassification() as note_b,
            ]:
                return CaseAssessment(score_a_first, score_b_first, note_a, note_b)
        error = next(result for result in results if isinstance(result, BaseException))
        if any(isinstance(result, _CallResult) and result.has_safety_risk for result in results):
            raise FlaggedAssessmentError(FailureReason.INVALID_OUTPUT, "incomplete assessment")
        raise error

    async def write_verdict(self, case: CaseInput, assessment: CaseAssessment) -> VerdictContent:
        # Every unscored case stops here, so all of them take one round trip.
        if case.has_safety_phrase or assessment.has_safety_risk or not assessment.is_scorable:
            return UNSCORED_VERDICT
        side_a, side_b = case.statement_a, case.statement_b
        fault_a, fault_b = assessment.fault_a, 100 - assessment.fault_a
        parties = _build_parties(side_a, side_b)
        parties["first_party"] |= _describe_findings(fault_a, assessment.note_a)
        parties["second_party"] |= _describe_findings(fault_b, assessment.note_b)
        title = _anonymize_text(case.title, author=side_a, partner=side_b)
        written = await self._client.run_step(WRITE_VERDICT, {"title": title, **parties})
        return VerdictContent(
            is_scored=True,
            fault_a=fault_a,
            fault_b=fault_b,
            summary=replace_labels_with_placeholders(written.summary),
            hurt_a=replace_labels_with_placeholders(written.first_party_hurt),
            hurt_b=replace_labels_with_placeholders(written.second_party_hurt),
            advice_a=replace_labels_with_placeholders(written.first_party_advice),
            advice_b=replace_labels_with_placeholders(written.second_party_advice),
            joint_action=replace_labels_with_placeholders(written.joint_action),
        )

    async def close(self) -> None:
        await self._client.close()

    async def _await_with_timeout(self, call: Awaitable[_CallResult]) -> _CallResult:
        try:
            return await asyncio.wait_for(call, self._first_round_timeout_seconds)
        except TimeoutError:
            raise JudgingError(FailureReason.TIMEOUT, "a first-round call timed out") from None

    async def _score_statements(
        self, first: StatementInput, second: StatementInput
    ) -> StatementScore:
        return await self._client.run_step(SCORE_STATEMENTS, _build_parties(first, second))

    async def _classify_note(
        self, author: StatementInput, *, partner: StatementInput
    ) -> NoteClassification:
        if not author.private_note:
            return _ABSENT_NOTE
        payload = {
            "statement": _anonymize_text(author.public_text, author=author, partner=partner),
            "private_note": _anonymize_text(author.private_note, author=author, partner=partner),
        }
        return await self._client.run_step(CLASSIFY_NOTE, payload)


def _build_parties(first: StatementInput, second: StatementInput) -> dict[str, dict[str, object]]:
    first_text = _anonymize_text(first.public_text, author=first, partner=second)
    second_text = _anonymize_text(
        second.public_text, author=second, partner=first, is_author_first=False
    )
    return {
        "first_party": {"label": FIRST_PARTY_LABEL, "statement": first_text},
        "second_party": {"label": SECOND_PARTY_LABEL, "statement": second_text},
    }


def _describe_findings(fault_percent: int, note: NoteClassification) -> dict[str, object]:
    # Sorted and deduplicated, so that the order of the labels carries nothing from the note.
    return {"fault_percent": fault_percent, "feelings": sorted(set(note.emotion_labels))}


def _anonymize_text(
    text: str, *, author: StatementInput, partner: StatementInput, is_author_first: bool = True
) -> str:
    return replace_names_with_labels(
        text,
        author_name=author.author_name,
        partner_name=partner.author_name,
        is_author_first=is_author_first,
    )
