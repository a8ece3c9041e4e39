import asyncio

import structlog
from sqlalchemy import bindparam, select

from gavelpaw.database.engine import Database
from gavelpaw.notifications.messages import Push
from gavelpaw.notifications.sender import PushSender
from gavelpaw.users.models import User

SEND_TIMEOUT_SECONDS = 3
PUSH_ENABLED_QUERY = select(User.push_enabled).where(User.id == bindparam("user_id"))

logger = structlog.get_logger()


async def dispatch_pushes(*, database: Database, sender: PushSender, pushes: list[Push]) -> None:
    """Send each push whose user has notifications on. A failure is logged and never raised."""
    for push in pushes:
        try:
            async with database.connect() as connection:
                is_enabled = await connection.scalar(PUSH_ENABLED_QUERY, {"user_id": push.user_id})
            if is_enabled:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await sender.send(
                        push.user_id,
                        push.message.title,
                        push.message.body,
                        {"caseId": str(push.case_id)},
                    )
        except Exception:
            logger.exception("push_send_failed")
