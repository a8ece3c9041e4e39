"""Text folding and script classes that name matching and the quote check share."""

import unicodedata

import regex

# Contents of character classes, for the `regex` package.
HAN = r"\p{Han}"
HANGUL = r"\p{Hangul}"
KATAKANA = r"\p{Katakana}ー"
UNSPACED_PHONETIC = rf"\p{{Hiragana}}{KATAKANA}\p{{Thai}}\p{{Lao}}\p{{Khmer}}\p{{Myanmar}}"
# Scripts that are written without spaces between words.
UNSPACED = HAN + UNSPACED_PHONETIC

_INVISIBLE_CHARACTERS = regex.compile(r"\p{Default_Ignorable_Code_Point}")


def fold_text(text: str) -> str:
    """Remove invisible characters and fold width and style variants (NFKC)."""
    return unicodedata.normalize("NFKC", _INVISIBLE_CHARACTERS.sub("", text))
