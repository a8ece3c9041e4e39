"""Unicode character class contents, for the `regex` package, shared by the text matchers."""

HAN = r"\p{Han}"
HANGUL = r"\p{Hangul}"
KATAKANA = r"\p{Katakana}ー"
UNSPACED_PHONETIC = rf"\p{{Hiragana}}{KATAKANA}\p{{Thai}}\p{{Lao}}\p{{Khmer}}\p{{Myanmar}}"
# Scripts that are written without spaces between words.
UNSPACED = HAN + UNSPACED_PHONETIC
