"""The base class and field types of request and response bodies."""

import re
import unicodedata

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# What JavaScript's String.prototype.trim removes, so that app and server count the same text.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


def normalize_unicode(value: object) -> str:
    if not isinstance(value, str):
        raise PydanticCustomError("string_type", "Input should be a string")
    if UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError("invalid_character", "Input contains NUL or a lone surrogate")
    return unicodedata.normalize("NFC", value)


def normalize_text(value: object) -> str:
    return normalize_unicode(value).strip(TRIMMED_CHARACTERS)


# Goes last in an `Annotated` type: the constraints before it then apply to the normalized text.
NORMALIZED = BeforeValidator(normalize_text)
