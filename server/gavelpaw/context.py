"""The services that an entry point builds once and hands to `create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from gavelpaw.auth.passwords import PasswordHasher
from gavelpaw.clock import Clock, get_system_time
from gavelpaw.database.engine import Database
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.purchase_verifier import PurchaseVerifier
from gavelpaw.judging.judge import Judge
from gavelpaw.mail.sender import MailSender
from gavelpaw.notifications.dispatch import dispatch_pushes
from gavelpaw.notifications.sender import PushSender
from gavelpaw.operations.metrics import Metrics
from gavelpaw.realtime.events import publish_events
from gavelpaw.realtime.hub import EventHub
from gavelpaw.settings import Settings


@dataclass(frozen=True, kw_only=True)
class AppContext:
    settings: Settings
    database: Database
    judge: Judge
    push_sender: PushSender
    mail_sender: MailSender | None
    purchase_verifier: PurchaseVerifier | None
    clock: Clock = get_system_time
    password_hasher: PasswordHasher = field(default_factory=PasswordHasher)
    event_hub: EventHub = field(default_factory=EventHub)
    metrics: Metrics = field(default_factory=Metrics)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commit on exit, together with the collected events, then send the collected pushes."""
        async with self.database.begin() as session:
            transaction = Transaction(session=session, now=self.clock())
            yield transaction
            await publish_events(session, transaction.events)
        await dispatch_pushes(
            database=self.database, sender=self.push_sender, pushes=transaction.pushes
        )


async def get_context(connection: HTTPConnection) -> AppContext:
    return cast(AppContext, connection.app.state.context)


Context = Annotated[AppContext, Depends(get_context)]
