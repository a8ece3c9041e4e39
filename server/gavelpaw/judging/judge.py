"""The interface between the server and whatever produces a verdict."""

from dataclasses import dataclass, field
from functools import cached_property
from typing import Protocol

from gavelpaw.safety.phrase_filter import contains_safety_phrase


@dataclass(frozen=True)
class StatementInput:
    # repr=False keeps user text out of tracebacks and logs.
    author_name: str = field(repr=False)
    public_text: str = field(repr=False)
    private_note: str | None = field(repr=False)


@dataclass(frozen=True)
class CaseInput:
    title: str = field(repr=False)
    statement_a: StatementInput
    statement_b: StatementInput

    @property
    def public_texts(self) -> list[str]:
        return [self.title, self.statement_a.public_text, self.statement_b.public_text]

    @property
    def private_notes(self) -> list[str]:
        notes = (self.statement_a.private_note, self.statement_b.private_note)
        return [note for note in notes if note]

    @cached_property
    def has_safety_phrase(self) -> bool:
        return any(map(contains_safety_phrase, self.public_texts + self.private_notes))


class Judge(Protocol):
    async def judge(self, case: CaseInput) -> str:
        """Return JSON in the shape of `VerdictContent`. The caller validates it."""
