"""Account fields that several requests share."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, StringConstraints
from pydantic_core import PydanticCustomError

from gavelpaw.api.schemas import NORMALIZED, normalize_text, normalize_unicode

# No whitespace, control character or character with a meaning in a mail header.
EMAIL_PART = r'[^\s\x00-\x1f\x7f@<>()\[\],;:"\\]+'
EMAIL_PATTERN = rf"^{EMAIL_PART}@{EMAIL_PART}\.{EMAIL_PART}$"


def normalize_email(value: object) -> str:
    return normalize_text(value).lower()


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
DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=20), NORMALIZED]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
