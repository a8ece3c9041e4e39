"""Reduces text, as people type it, to the tokens that phrases are matched against."""

import unicodedata
from importlib import resources

import regex
import yaml

CLAUSE_BOUNDARY = "."

_VARIANTS_BY_SPELLING: dict[str, str] = yaml.safe_load(
    (resources.files("gavelpaw.safety") / "spellings.yaml").read_text(encoding="utf-8")
)
_SPELLING_BY_VARIANT = {
    variant: spelling
    for spelling, variants in _VARIANTS_BY_SPELLING.items()
    for variant in variants.split()
}

_IGNORED_CHARACTERS = regex.compile(
    r"['‘’ʼ`\p{Default_Ignorable_Code_Point}]|(?<=[\p{Latin}\p{Cyrillic}\p{Arabic}])\p{M}+"
)
# Chinese and Japanese have no spaces and Korean spacing varies, so each character is a token.
_CHARACTER_TOKEN = r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}]"
_LETTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--{_CHARACTER_TOKEN}]"
_TOKEN = regex.compile(
    rf"{_CHARACTER_TOKEN}|\$?{_LETTER}+(?:(?:[*@$]+|(?<=\b\w\w?)!){_LETTER}+)*"
    r"|(?<boundary>[.,;:!?。、()—])",
    regex.VERSION1,
)
_LEET_TRANSLATION = str.maketrans("013457@$!", "oieastasi")
_STRETCHED_LETTER = regex.compile(r"(\w)\1{2,}")


def fold_characters(text: str) -> str:
    """Remove case, accents, apostrophes, invisible characters and width variants."""
    decomposed_text = unicodedata.normalize("NFKD", text.replace("´", "")).casefold()
    return unicodedata.normalize("NFC", _IGNORED_CHARACTERS.sub("", decomposed_text))


def split_tokens(text: str) -> list[str]:
    return [
        CLAUSE_BOUNDARY if match["boundary"] else _correct_spelling(match[0])
        for match in _TOKEN.finditer(fold_characters(text))
    ]


def _correct_spelling(token: str) -> str:
    if token not in _SPELLING_BY_VARIANT and not token.isdigit():
        token = _STRETCHED_LETTER.sub(r"\1", token.translate(_LEET_TRANSLATION))
    return _SPELLING_BY_VARIANT.get(token, token)
