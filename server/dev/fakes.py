from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

import structlog

from gavelpaw.notifications.sender import PushData, PushSender

logger = structlog.get_logger()


@dataclass(frozen=True)
class SentPush:
    title: str
    body: str
    data: PushData


@dataclass(frozen=True)
class SentMail:
    subject: str
    body: str


class FakePushSender:
    """Logs each push and keeps it in memory, then forwards it."""

    def __init__(self, forward_to: PushSender) -> None:
        self._forward_to = forward_to
        self.inbox: defaultdict[UUID, list[SentPush]] = defaultdict(list)

    async def send(self, user_id: UUID, title: str, body: str, data: PushData) -> None:
        logger.info("fake_push_sent", user_id=str(user_id), title=title, body=body)
        self.inbox[user_id].append(SentPush(title, body, data))
        await self._forward_to.send(user_id, title, body, data)


class FakeMailSender:
    def __init__(self) -> None:
        self.inbox: defaultdict[str, list[SentMail]] = defaultdict(list)

    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        logger.info("fake_mail_sent", recipient=recipient, subject=subject, body=body)
        self.inbox[recipient].append(SentMail(subject, body))


class FakePurchaseVerifier:
    async def verify(self, *, product_id: str, store_transaction_id: str) -> bool:
        return store_transaction_id.startswith("fake-")
