from typing import Protocol, TypedDict
from uuid import UUID


class PushData(TypedDict):
    caseId: str


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: PushData) -> None: ...
