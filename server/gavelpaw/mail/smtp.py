from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from gavelpaw.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    def __init__(self, *, url: AnyUrl, sender: str) -> None:
        self._url = url
        self._sender = sender

    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)

        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        # Credentials require TLS. Without them, None means STARTTLS if the server offers it.
        requires_starttls = url.username is not None and not uses_implicit_tls
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            start_tls=True if requires_starttls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def create_mail_sender(settings: Settings) -> SmtpMailSender | None:
    if settings.smtp_url is None:
        return None
    sender = settings.mail_from or f"Gavelpaw <no-reply@{settings.public_url.host}>"
    return SmtpMailSender(url=settings.smtp_url, sender=sender)
