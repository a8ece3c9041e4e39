"""The production `Judge`. What each call may see is what makes it fair and private."""

import asyncio
from dataclasses import dataclass

from gavelpaw.judging.errors import JudgingError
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

_ABSENT_NOTE = NoteClassification(emotion_labels=[], has_safety_risk=False)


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

    async def judge(self, case: CaseInput) -> str:
        assessment = await self.assess_case(case)
        verdict = await self.write_verdict(case, assessment)
        return verdict.model_dump_json(by_alias=True)

    async def assess_case(self, case: CaseInput) -> CaseAssessment:
        """Score both orders and classify both notes concurrently. One failure cancels the rest."""
        side_a, side_b = case.statement_a, case.statement_b
        try:
            async with asyncio.TaskGroup() as group:
                score_a_first = group.create_task(self._score_statements(side_a, side_b))
                score_b_first = group.create_task(self._score_statements(side_b, side_a))
                note_a = group.create_task(self._classify_note(side_a, partner=side_b))
                note_b = group.create_task(self._classify_note(side_b, partner=side_a))
        except* JudgingError as errors:
            raise errors.exceptions[0] from None
        return CaseAssessment(
            score_a_first.result(), score_b_first.result(), note_a.result(), note_b.result()
        )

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
