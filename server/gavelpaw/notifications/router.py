from fastapi import APIRouter

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.dependencies import UserId
from gavelpaw.context import Context
from gavelpaw.errors import ErrorCode
from gavelpaw.notifications.inbox import delete_notifications, read_notifications
from gavelpaw.notifications.schemas import NotificationAcknowledgement, NotificationList

router = APIRouter(
    prefix="/notifications",
    tags=["notifications"],
    responses=declare_errors(ErrorCode.UNAUTHORIZED),
)


@router.get("")
async def list_notifications(context: Context, user_id: UserId) -> NotificationList:
    """Return up to 100 unacknowledged notifications, oldest first."""
    async with context.database.connect() as connection:
        return NotificationList(items=await read_notifications(connection, user_id=user_id))


@router.post("/acknowledgements", status_code=204)
async def acknowledge_notifications(
    context: Context, user_id: UserId, body: NotificationAcknowledgement
) -> None:
    async with context.database.connect() as connection:
        await delete_notifications(connection, user_id=user_id, ids=body.ids)
