from typing import Protocol


class MailSender(Protocol):
    async def send(self, *, recipient: str, subject: str, body: str) -> None: ...
