"""Events between server processes, over PostgreSQL's NOTIFY. They carry ids only."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text

from gavelpaw.database.engine import Executor

CHANNEL = "gavelpaw_events"
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class EventType(StrEnum):
    CONNECTED = "connected"
    CASE_CHANGED = "caseChanged"
    ACCOUNT_CHANGED = "accountChanged"
    NOTIFICATION_CREATED = "notificationCreated"
    # The last two never reach a client.
    SESSION_REVOKED = "sessionRevoked"
    CASE_QUEUED = "caseQueued"


class Event(BaseModel, frozen=True):
    type: EventType
    # None addresses the judging workers.
    user_id: UUID | None = None
    # With `CASE_CHANGED`, None means that any of the user's cases may have changed.
    case_id: UUID | None = None


async def publish_events(executor: Executor, events: list[Event]) -> None:
    """PostgreSQL delivers the events if and when the executor's transaction commits."""
    if events:
        payloads = [event.model_dump_json() for event in events]
        await executor.execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})
