import asyncio
from email import message_from_bytes, policy

import aiosmtplib
import pytest
from aiosmtpd.smtp import SMTP

from gavelpaw.mail.smtp import create_mail_sender
from gavelpaw.settings import Settings


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_address(handler):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        yield f"127.0.0.1:{server.sockets[0].getsockname()[1]}"


def create_sender(smtp_url):
    settings = Settings(
        database_url="postgresql://localhost/unused",
        secret_key="x" * 32,
        public_url="https://gavelpaw.example",
        smtp_url=smtp_url,
    )
    return create_mail_sender(settings)


async def test_mail_reaches_smtp_server(smtp_address, handler):
    sender = create_sender(f"smtp://{smtp_address}")

    await sender.send(recipient="jamie@example.com", subject="Your code", body="It’s 123456.")

    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == (
        "no-reply@gavelpaw.example",
        ["jamie@example.com"],
    )
    assert (message["Subject"], message.get_content().strip()) == ("Your code", "It’s 123456.")


async def test_credentials_are_never_sent_without_tls(smtp_address, handler):
    sender = create_sender(f"smtp://user:password@{smtp_address}")

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await sender.send(recipient="jamie@example.com", subject="Your code", body="123456")


def test_no_sender_without_smtp_url():
    assert create_sender(None) is None
