from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gavelpaw.api.schemas import ApiModel

MAX_BATCH_SIZE = 100


class Notification(ApiModel):
    id: UUID
    title: str
    body: str
    case_id: UUID
    created_at: datetime


class NotificationList(ApiModel):
    items: list[Notification]


class NotificationAcknowledgement(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]
