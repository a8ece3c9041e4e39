"""The validated content of a verdict, before names are rendered into it."""

import re
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

EVEN_FAULT_PERCENT = 50

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def clean_verdict_text(text: str) -> str:
    """Remove control characters (PostgreSQL rejects NUL) and reject a blank result."""
    cleaned_text = _CONTROL_CHARACTERS.sub("", text).strip()
    if not cleaned_text:
        raise ValueError("verdict text must not be blank")
    return cleaned_text


FaultPercent = Annotated[int, Field(ge=0, le=100)]
VerdictText = Annotated[str, Field(max_length=2000), AfterValidator(clean_verdict_text)]


class VerdictContent(BaseModel):
    """Text fields are templates for `render_names`. The last five are None when unscored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        frozen=True,
        hide_input_in_errors=True,
        strict=True,
        validate_by_name=True,
    )

    is_scored: bool
    fault_a: FaultPercent
    fault_b: FaultPercent
    summary: VerdictText
    hurt_a: VerdictText | None
    hurt_b: VerdictText | None
    advice_a: VerdictText | None
    advice_b: VerdictText | None
    joint_action: VerdictText | None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.fault_a + self.fault_b != 100:
            raise ValueError("fault_a and fault_b must sum to 100")
        sections = (self.hurt_a, self.hurt_b, self.advice_a, self.advice_b, self.joint_action)
        if self.is_scored and None in sections:
            raise ValueError("every text field is required when is_scored is true")
        return self


# One body for every cause, so that neither partner can tell who wrote what.
UNSCORED_VERDICT = VerdictContent(
    is_scored=False,
    fault_a=EVEN_FAULT_PERCENT,
    fault_b=EVEN_FAULT_PERCENT,
    summary=(
        "Not every case gets a number. Sometimes two stories are about different things, and "
        "sometimes a score just wouldn’t help. No blame today. You each deserve to feel heard, "
        "and talking to someone can help."
    ),
    hurt_a=None,
    hurt_b=None,
    advice_a=None,
    advice_b=None,
    joint_action=None,
)
