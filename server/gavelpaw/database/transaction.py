"""The unit of work that services receive. Services never commit.

Row locks are always taken in this order, and within one table in id order:

    users, couples, cases, wallets

They are `FOR NO KEY UPDATE` (`with_for_update(key_share=True)`), which does not block the foreign
key checks of other transactions. Any other row is written under the lock of its user or case.
"""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gavelpaw.notifications.messages import Push, PushMessage
from gavelpaw.realtime.events import Event, EventType


@dataclass(frozen=True, kw_only=True)
class Transaction:
    session: AsyncSession
    now: datetime
    events: list[Event] = field(default_factory=list)
    pushes: list[Push] = field(default_factory=list)

    def add_event(
        self, event_type: EventType, *, user_id: UUID | None = None, case_id: UUID | None = None
    ) -> None:
        self.events.append(Event(type=event_type, user_id=user_id, case_id=case_id))

    def add_push(self, message: PushMessage, *, user_id: UUID, case_id: UUID) -> None:
        self.pushes.append(Push(message=message, user_id=user_id, case_id=case_id))
