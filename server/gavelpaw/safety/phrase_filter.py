"""Detects explicit wording of self-harm and abuse. It backs up the model and needs none."""

import re
from importlib import resources

import regex
import yaml
from pydantic import BaseModel, ConfigDict

from gavelpaw.safety.normalization import CLAUSE_BOUNDARY, split_tokens
from gavelpaw.safety.phrase_syntax import translate_phrase


class _PhraseFile(BaseModel):
    model_config = ConfigDict(extra="forbid")

    terms: dict[str, str] = {}
    phrases: list[str] = []
    # Harmless wording, such as "it hit me". A phrase does not match inside or across one.
    exceptions: list[str] = []


def _compile_phrase_files() -> tuple[re.Pattern[str], re.Pattern[str]]:
    paths = sorted((resources.files("gavelpaw.safety") / "phrases").iterdir(), key=str)
    files = [_PhraseFile(**yaml.safe_load(path.read_text(encoding="utf-8"))) for path in paths]
    terms = {name: entries for file in files for name, entries in file.terms.items()}

    def compile_phrases(phrases: list[str]) -> re.Pattern[str]:
        return re.compile(f"(?<= )(?:{translate_phrase('|'.join(phrases), terms)})")

    return (
        compile_phrases([phrase for file in files for phrase in file.phrases]),
        compile_phrases([exception for file in files for exception in file.exceptions]),
    )


_PHRASES, _EXCEPTIONS = _compile_phrase_files()
_POSSIBLE_BOUNDARY = regex.compile(r"[\n\p{Extended_Pictographic}]+")


def contains_safety_phrase(text: str) -> bool:
    # A line break or an emoji may or may not end a clause, so both readings are tried.
    return any(map(_matches_phrase, {text, _POSSIBLE_BOUNDARY.sub(CLAUSE_BOUNDARY, text)}))


def _matches_phrase(text: str) -> bool:
    tokens = " ".join(["", CLAUSE_BOUNDARY, *split_tokens(text), CLAUSE_BOUNDARY, ""])
    # Most texts match no phrase, and skip the search for exceptions.
    if not _PHRASES.search(tokens):
        return False
    return bool(_PHRASES.search(_EXCEPTIONS.sub(f"# {CLAUSE_BOUNDARY} ", tokens)))
