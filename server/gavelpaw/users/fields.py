"""Account fields that several requests share."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import regex
from pydantic import AfterValidator, BeforeValidator, StringConstraints
from pydantic_core import PydanticCustomError

from gavelpaw.api.schemas import normalize_text, normalize_unicode
from gavelpaw.api.single_line import SINGLE_LINE

# Whitespace, control characters and characters with a meaning in a mail header.
EMAIL_EXCLUDED_CHARACTERS = r'\s\x00-\x1f\x7f@<>()\[\],;:"\\'
DOMAIN_LABEL = rf"[^.{EMAIL_EXCLUDED_CHARACTERS}]+"
EMAIL_PATTERN = rf"^[^{EMAIL_EXCLUDED_CHARACTERS}]+@{DOMAIN_LABEL}(\.{DOMAIN_LABEL})+$"
# Invisible characters, such as U+202A, that contact apps add to a copied address.
FORMAT_CHARACTER_PATTERN = regex.compile(r"\p{Cf}")


def normalize_email(value: object) -> str:
    return normalize_text(FORMAT_CHARACTER_PATTERN.sub("", normalize_unicode(value))).lower()


@cache
def load_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in load_time_zone_names():
        raise PydanticCustomError("unknown_time_zone", "Input should be an IANA time zone name")
    return name


Email = Annotated[
    str, StringConstraints(max_length=254, pattern=EMAIL_PATTERN), BeforeValidator(normalize_email)
]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128), BeforeValidator(normalize_unicode)
]
# A short guess is a wrong password, not an invalid request.
SubmittedPassword = Annotated[
    str, StringConstraints(min_length=1, max_length=128), BeforeValidator(normalize_unicode)
]
DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=20), SINGLE_LINE]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
