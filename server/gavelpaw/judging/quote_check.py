"""Replaces verdict text that quotes a private note, whichever `Judge` wrote it."""

from collections.abc import Iterator
from typing import NamedTuple

import regex

from gavelpaw.judging.judge import CaseInput
from gavelpaw.judging.placeholders import render_names
from gavelpaw.judging.unicode_text import HAN, UNSPACED, UNSPACED_PHONETIC, fold_text
from gavelpaw.judging.verdict import VerdictContent

_NEUTRAL_HURT = "Not feeling understood about something that mattered."
_NEUTRAL_ADVICE = "Say what you need in one calm sentence, then ask what they need."
NEUTRAL_TEXT_BY_FIELD = {
    "summary": "The court has heard both sides, and each of you has a point worth hearing.",
    "hurt_a": _NEUTRAL_HURT,
    "hurt_b": _NEUTRAL_HURT,
    "advice_a": _NEUTRAL_ADVICE,
    "advice_b": _NEUTRAL_ADVICE,
    "joint_action": "Take ten quiet minutes together, and take turns listening.",
}

# Scripts without spaces are tokenized by character, and a character counts as part of a word.
_WORD_WEIGHT = 3
_WEIGHT_BY_GROUP = {"word": _WORD_WEIGHT, "han": 2, "phonetic": 1}
_QUOTE_WEIGHT = 6 * _WORD_WEIGHT
_MIN_NOTE_WEIGHT = 4 * _WORD_WEIGHT

_TOKEN = regex.compile(
    rf"(?<han>[{HAN}])|(?<phonetic>[{UNSPACED_PHONETIC}])"
    rf"|(?<word>[[\p{{L}}\p{{M}}\p{{N}}]--[{UNSPACED}]]+)",
    regex.VERSION1,
)
_APOSTROPHES = regex.compile(r"['‘’ʼ`]")


class _Token(NamedTuple):
    text: str
    weight: int


def replace_note_quotes(verdict: VerdictContent, case: CaseInput) -> VerdictContent:
    """Replace each field that shares a run of words with a note and with no public text."""
    if not case.private_notes:
        return verdict
    # A run that is also public must pass, or a partner could test guesses about a note.
    public_texts = [_join_tokens(_tokenize(text)) for text in case.public_texts]
    private_runs = [
        run
        for note in case.private_notes
        for run in _iterate_runs(_tokenize(note))
        if not any(run in public_text for public_text in public_texts)
    ]
    replacements = {}
    for field_name, neutral_text in NEUTRAL_TEXT_BY_FIELD.items():
        rendered_text = render_names(
            getattr(verdict, field_name),
            name_a=case.statement_a.author_name,
            name_b=case.statement_b.author_name,
        )
        field_text = _join_tokens(_tokenize(rendered_text))
        if any(run in field_text for run in private_runs):
            replacements[field_name] = neutral_text
    return verdict.model_copy(update=replacements)


def _tokenize(text: str) -> list[_Token]:
    folded_text = _APOSTROPHES.sub("", fold_text(text).casefold())
    return [
        _Token(match[0], _WEIGHT_BY_GROUP[str(match.lastgroup)])
        for match in _TOKEN.finditer(folded_text)
    ]


def _join_tokens(tokens: list[_Token]) -> str:
    """Pad with spaces, so that a substring test matches whole tokens only."""
    return f" {' '.join(token.text for token in tokens)} "


def _iterate_runs(tokens: list[_Token]) -> Iterator[str]:
    """Yield each run of six words, or the whole of a note of four or five."""
    total_weight = sum(token.weight for token in tokens)
    if total_weight < _MIN_NOTE_WEIGHT:
        return
    required_weight = min(total_weight, _QUOTE_WEIGHT)
    for start in range(len(tokens)):
        weight = 0
        for end in range(start, len(tokens)):
            weight += tokens[end].weight
            if weight >= required_weight:
                yield _join_tokens(tokens[start : end + 1])
                break
