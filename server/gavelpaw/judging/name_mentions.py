"""Finds where a text refers to either partner by name. Best effort: see docs/judge.md."""

import re
import unicodedata
from importlib import resources
from typing import NamedTuple

import regex
import yaml

from gavelpaw.judging.unicode_text import HANGUL, KATAKANA, UNSPACED, fold_text

_WORD_LISTS: dict[str, list[str]] = {
    list_name: words.split()
    for list_name, words in yaml.safe_load(
        (resources.files("gavelpaw.judging") / "name_words.yaml").read_text(encoding="utf-8")
    ).items()
}
_FUNCTION_WORDS = frozenset(_WORD_LISTS["function_words"])
_MONTHS = frozenset(_WORD_LISTS["months"])
_MODAL_VERBS = frozenset(_WORD_LISTS["modal_verbs"])
_COMMON_WORDS = frozenset(_WORD_LISTS["common_words"]) | _MONTHS | _MODAL_VERBS


def _compile(pattern: str) -> regex.Pattern[str]:
    return regex.compile(pattern, regex.VERSION1 | regex.IGNORECASE)


def _join_words(list_name: str) -> str:
    return f"(?:{'|'.join(_WORD_LISTS[list_name])})"


_LETTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--[{UNSPACED}{HANGUL}]]"
_NAME_WORD = _compile(r"\p{L}[\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)*")
_HANGUL_NAME = _compile(rf"[{HANGUL} ]+")
_KATAKANA_NAME = _compile(rf"[{KATAKANA}]+")
_UNSPACED_NAME = _compile(rf"[{UNSPACED}]")
_LATIN_DIACRITICS = _compile(r"(?<=\p{Latin})\p{M}+")

# Each of these is matched at the start or the end of a candidate.
_WORD_START = _compile(rf"(?<!{_LETTER}['’]?)")
_WORD_END = _compile(rf"(?!{_LETTER}|['’]t\b)")
_BARE_POSSESSIVE = _compile(rf"s(?!{_LETTER})")
_HANGUL_START = _compile(rf"(?<![{HANGUL}])")
_HANGUL_END = _compile(rf"{_join_words('korean_particles')}{{0,3}}(?![{HANGUL}])")
_HANGUL_PARTICLE = _compile(rf"{_join_words('korean_particles')}{{1,3}}(?![{HANGUL}])")
_KATAKANA_START = _compile(rf"(?<![{KATAKANA}])")
_KATAKANA_END = _compile(rf"(?![{KATAKANA}])")
_DETERMINER_PREFIX = _compile(rf"(?<=\b{_join_words('determiners')} )")
_DATE_PREFIX = _compile(rf"(?<=(?:\b{_join_words('date_prefixes')}|\d(?:st|nd|rd|th)(?: of)?) )")
_DATE_SUFFIX = _compile(r" \d")
_QUESTION_SUBJECT = _compile(rf" {_join_words('question_subjects')}\b")

_MIN_BARE_POSSESSIVE_LENGTH = 4
_KOREAN_FULL_NAME_LENGTH = 3


class NameMention(NamedTuple):
    start: int
    end: int
    is_author: bool


def find_name_mentions(text: str, *, author_name: str, partner_name: str) -> list[NameMention]:
    """Return the mentions in folded `text`, in order and without overlaps."""
    author_full, author_parts = _get_name_forms(author_name)
    partner_full, partner_parts = _get_name_forms(partner_name)
    # Later entries win: a full name beats part of a name, and a name that both share means the
    # partner, since people call themselves "I".
    is_author_by_form = (
        dict.fromkeys(author_parts, True)
        | dict.fromkeys(partner_parts, False)
        | dict.fromkeys(author_full, True)
        | dict.fromkeys(partner_full, False)
    )
    partial_forms = (author_parts | partner_parts) - author_full - partner_full
    mentions: list[NameMention] = []
    claimed_indexes: set[int] = set()
    for form in sorted(is_author_by_form, key=lambda form: (-len(form), form)):
        pattern = re.escape(form).replace("'", "['’]?").replace(r"\ ", r"\s+")
        for match in re.finditer(pattern, text, re.IGNORECASE):
            if form in partial_forms and not _is_capitalized(match[0]):
                continue
            indexes = range(*match.span())
            if claimed_indexes.isdisjoint(indexes) and _is_name_mention(form, match):
                claimed_indexes.update(indexes)
                mentions.append(NameMention(*match.span(), is_author_by_form[form]))
    return sorted(mentions)


def _get_name_forms(display_name: str) -> tuple[set[str], set[str]]:
    """Return the lower-case spellings of the whole name, and those of its parts."""
    name = fold_text(display_name).replace("’", "'")
    full_forms: set[str] = set()
    partial_forms: set[str] = set()
    for spelling in (name, _remove_diacritics(name)):
        # "İ".lower() is two code points, which IGNORECASE would not match with "İ".
        spelling = spelling.replace("İ", "I").lower()
        words = list(_NAME_WORD.finditer(spelling))
        if words:
            full_forms.add(spelling[words[0].start() : words[-1].end()])
            partial_forms.update(word[0] for word in words if len(word[0]) > 1)
    if len(name) == _KOREAN_FULL_NAME_LENGTH and _HANGUL_NAME.fullmatch(name):
        partial_forms.add(name[1:].strip())
    return full_forms - _FUNCTION_WORDS, partial_forms - _FUNCTION_WORDS


def _remove_diacritics(name: str) -> str:
    decomposed_name = unicodedata.normalize("NFD", name)
    return unicodedata.normalize("NFC", _LATIN_DIACRITICS.sub("", decomposed_name))


def _is_capitalized(word: str) -> bool:
    """True for "Mary" and "McKay", and for any word in a script without letter case."""
    return not (word[0].islower() or word.isupper())


def _is_name_mention(form: str, match: re.Match[str]) -> bool:
    text, (start, end) = match.string, match.span()
    if _HANGUL_NAME.fullmatch(form):
        end_pattern = _HANGUL_END if len(form) > 1 else _HANGUL_PARTICLE
        return bool(_HANGUL_START.match(text, start) and end_pattern.match(text, end))
    if _KATAKANA_NAME.fullmatch(form):
        return bool(_KATAKANA_START.match(text, start) and _KATAKANA_END.match(text, end))
    if _UNSPACED_NAME.search(form):
        return len(form) > 1
    if not _WORD_START.match(text, start):
        return False
    if match[0].islower() and _DETERMINER_PREFIX.match(text, start):
        return False
    if form in _COMMON_WORDS or len(form) == 1:
        return bool(_WORD_END.match(text, end)) and _is_common_word_used_as_name(form, match)
    if len(form) >= _MIN_BARE_POSSESSIVE_LENGTH and _BARE_POSSESSIVE.match(text, end):
        return True
    return bool(_WORD_END.match(text, end))


def _is_common_word_used_as_name(form: str, match: re.Match[str]) -> bool:
    """Tell "Will forgot" from "I will", "I WILL" and "Will you", and "May said" from "in May"."""
    text, (start, end) = match.string, match.span()
    if not match[0].istitle():
        return False
    if form in _MONTHS and (_DATE_PREFIX.match(text, start) or _DATE_SUFFIX.match(text, end)):
        return False
    is_sentence_start = text[:start].rstrip(" \"'“‘(")[-1:] in ("", ".", "!", "?", ":", ",", "\n")
    return not (form in _MODAL_VERBS and is_sentence_start and _QUESTION_SUBJECT.match(text, end))
