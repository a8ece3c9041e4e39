"""Cleans the short texts that are shown inside a sentence or a row: names and titles."""

import regex
from pydantic import BeforeValidator

from gavelpaw.api.schemas import normalize_text

LINE_BREAK_PATTERN = regex.compile(r"[\t\n\v\f\r\x85\u2028\u2029]+")
# Control characters, and the bidi embeddings, overrides and isolates, which reorder adjacent text.
# Joiners and direction marks stay, since emoji and several scripts need them.
REMOVED_CHARACTER_PATTERN = regex.compile(r"[\p{Cc}\u202a-\u202e\u2066-\u2069]")
# U+2800 is the blank Braille pattern.
VISIBLE_CHARACTER_PATTERN = regex.compile(r"[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]")


def normalize_single_line(value: object) -> str:
    """Return `value` as one trimmed line, or "" if it has no visible character."""
    line = LINE_BREAK_PATTERN.sub(" ", normalize_text(value))
    line = normalize_text(REMOVED_CHARACTER_PATTERN.sub("", line))
    return line if VISIBLE_CHARACTER_PATTERN.search(line) else ""


# Goes last in an `Annotated` type, in place of `NORMALIZED`.
SINGLE_LINE = BeforeValidator(normalize_single_line)
