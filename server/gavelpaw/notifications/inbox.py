"""Push without a vendor: notifications wait in PostgreSQL until the app acknowledges them."""

from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from gavelpaw.clock import Clock, get_system_time
from gavelpaw.database.engine import Database, Executor
from gavelpaw.notifications.models import StoredNotification
from gavelpaw.notifications.schemas import MAX_BATCH_SIZE, Notification
from gavelpaw.notifications.sender import PushData
from gavelpaw.realtime.events import Event, EventType, publish_events

INSERT_STATEMENT = insert(StoredNotification)
INBOX_QUERY = (
    select(StoredNotification.__table__)
    .where(StoredNotification.user_id == bindparam("user_id"))
    .order_by(StoredNotification.created_at)
    .limit(MAX_BATCH_SIZE)
)


class InboxPushSender:
    def __init__(self, database: Database, *, clock: Clock = get_system_time) -> None:
        self._database = database
        self._clock = clock

    async def send(self, user_id: UUID, title: str, body: str, data: PushData) -> None:
        case_id = UUID(data["caseId"])
        row = {"user_id": user_id, "case_id": case_id, "title": title, "body": body}
        event = Event(type=EventType.NOTIFICATION_CREATED, user_id=user_id, case_id=case_id)
        async with self._database.connect() as connection:
            await connection.execute(INSERT_STATEMENT, row | {"created_at": self._clock()})
            await publish_events(connection, [event])


async def read_notifications(executor: Executor, *, user_id: UUID) -> list[Notification]:
    result = await executor.execute(INBOX_QUERY, {"user_id": user_id})
    return [Notification.model_validate(row) for row in result.mappings()]


async def delete_notifications(executor: Executor, *, user_id: UUID, ids: list[UUID]) -> None:
    await executor.execute(
        delete(StoredNotification).where(
            StoredNotification.user_id == user_id, StoredNotification.id.in_(ids)
        )
    )
