from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, WebSocket

from gavelpaw.cases.detail import read_case_detail
from gavelpaw.context import Context
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import Event, EventType
from gavelpaw.realtime.schemas import UserEvent
from gavelpaw.realtime.sockets import serve_socket

router = APIRouter()


def parse_case_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error


def affects_case(event: Event, case_id: UUID) -> bool:
    is_case_change = event.type is EventType.CASE_CHANGED and event.case_id in (case_id, None)
    return is_case_change or event.type is EventType.CONNECTED


@router.websocket("/cases/{caseId}")
async def stream_case(
    websocket: WebSocket, context: Context, raw_case_id: Annotated[str, Path(alias="caseId")]
) -> None:
    async def build_messages(user_id: UUID, events: list[Event]) -> list[str]:
        case_id = parse_case_id(raw_case_id)
        if not any(affects_case(event, case_id) for event in events):
            return []
        async with context.database.connect() as connection:
            detail = await read_case_detail(
                connection, context=context, user_id=user_id, case_id=case_id
            )
        return [detail.model_dump_json()]

    await serve_socket(websocket, context, build_messages)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    async def build_messages(_: UUID, events: list[Event]) -> list[str]:
        return [
            UserEvent.model_validate(event.model_dump(mode="json")).model_dump_json()
            for event in events
            if event.type is not EventType.SESSION_REVOKED
        ]

    await serve_socket(websocket, context, build_messages)
