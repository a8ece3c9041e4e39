from datetime import datetime
from typing import Annotated

from pydantic import Field

from gavelpaw.api.schemas import NORMALIZED, ApiModel

MAX_CODE_INPUT_LENGTH = 500


class LinkCode(ApiModel):
    code: str
    expires_at: datetime
    invite_url: str


class Inviter(ApiModel):
    display_name: str


class LinkRequest(ApiModel):
    code: Annotated[
        str,
        Field(max_length=MAX_CODE_INPUT_LENGTH, description="A typed code or an invite URL."),
        NORMALIZED,
    ]
