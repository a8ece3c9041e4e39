from typing import Literal
from uuid import UUID

from pydantic import Field

from gavelpaw.api.schemas import ApiModel
from gavelpaw.auth.schemas import Token


class SocketAuthentication(ApiModel):
    """The first message that a client sends on either socket."""

    access_token: Token


class UserEvent(ApiModel):
    """A message of `WS /events`."""

    type: Literal["connected", "caseChanged", "accountChanged", "notificationCreated"]
    case_id: UUID | None = Field(
        description="With `caseChanged`, null means that any of the user's cases may have changed."
    )
