"""Link codes are six characters of Crockford base 32."""

import secrets
import unicodedata

import regex

from gavelpaw.errors import ApiError, ErrorCode

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 6
CODE_PATTERN = regex.compile(f"[{ALPHABET}]{{{CODE_LENGTH}}}")
INVITE_URL_PATTERN = regex.compile(r"(?:/INVITE/|[?&]CODE=)([0-9A-Z-]+)")
# Whitespace, dashes and invisible format characters.
SEPARATOR_PATTERN = regex.compile(r"[\s\p{Pd}\p{Cf}]")
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str:
    """Return the canonical code in `text`, which is a typed code or a pasted invite URL."""
    text = unicodedata.normalize("NFKC", text).upper()
    if url_match := INVITE_URL_PATTERN.search(text):
        text = url_match.group(1)
    code = SEPARATOR_PATTERN.sub("", text).translate(CONFUSABLE_CHARACTERS)
    if not CODE_PATTERN.fullmatch(code):
        raise ApiError(ErrorCode.LINK_CODE_INVALID)
    return code
