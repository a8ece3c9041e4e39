"""Compiles the phrase notation of `phrases/*.yaml` to a regular expression.

    word     that word                   word*    any word that starts so
    (a|b c)  "a" or "b c"                [a|b c]  the same, or nothing
    <term>   any entry of a term         !<term>  no entry of the term comes next
    _        any one word                ...      up to four words of the same clause
    .        a clause's start or end     ~        up to twelve words, across clauses

The expression matches tokens that are each followed by one space. It has no unbounded repetition
across tokens, so a search takes time linear in the length of the text.
"""

import re
from collections.abc import Mapping

from gavelpaw.safety.normalization import split_tokens

_ANY_WORD = "[^ .]++ "
_EXPRESSION_BY_SYMBOL = {
    "(": "(?:",
    ")": ")",
    "[": "(?:",
    "]": ")?",
    "|": "|",
    "_": _ANY_WORD,
    "...": f"(?:{_ANY_WORD}){{0,4}}",
    "~": "(?:[^ ]++ ){0,12}",
    ".": r"\. ",
}
_ELEMENT = re.compile(r"!?<\w+>|\.\.\.|[()\[\]|.]|[^\s()\[\]|.]+")


def translate_phrase(phrase: str, terms: Mapping[str, str]) -> str:
    """`terms` maps a term's name to its comma-separated entries, which are phrases too."""
    return "".join(_translate_element(element, terms) for element in _ELEMENT.findall(phrase))


def _translate_element(element: str, terms: Mapping[str, str]) -> str:
    if element in _EXPRESSION_BY_SYMBOL:
        return _EXPRESSION_BY_SYMBOL[element]
    if element.endswith(">"):
        entries = translate_phrase(terms[element.strip("!<>")].replace(",", "|"), terms)
        return f"(?!{entries})" if element.startswith("!") else f"(?:{entries})"
    suffix = "[^ ]*+ " if element.endswith("*") else " "
    return " ".join(split_tokens(element)) + suffix
