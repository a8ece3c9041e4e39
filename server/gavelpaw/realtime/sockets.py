"""The life cycle that both sockets share. An idle socket holds no database connection."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from gavelpaw.auth.sessions import require_active_session
from gavelpaw.auth.tokens import TokenClaims, decode_token
from gavelpaw.context import AppContext
from gavelpaw.database.engine import DatabaseUnavailableError
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import Event, EventType
from gavelpaw.realtime.hub import CONNECTED_EVENT
from gavelpaw.realtime.schemas import SocketAuthentication

# Takes the user's id and a batch of their events, and returns the messages to send.
MessageBuilder = Callable[[UUID, list[Event]], Awaitable[list[str]]]

MAX_AUTHENTICATION_LENGTH = 2048
RETRY_DELAY_SECONDS = 0.5
SESSION_EVENT_TYPES = (EventType.CONNECTED, EventType.SESSION_REVOKED)


class CloseCode(IntEnum):
    UNAUTHORIZED = 4401
    NOT_FOUND = 4404
    AUTHENTICATION_TIMEOUT = 4408


async def serve_socket(
    websocket: WebSocket, context: AppContext, build_messages: MessageBuilder
) -> None:
    await websocket.accept()
    with context.metrics.open_sockets.track_inprogress(), suppress(WebSocketDisconnect):
        try:
            claims = await receive_authentication(websocket, context)
            await run_until_disconnected(
                websocket, forward_events(websocket, context, claims, build_messages)
            )
        except TimeoutError:
            await websocket.close(CloseCode.AUTHENTICATION_TIMEOUT)
        except ApiError as error:
            is_not_found = error.code is ErrorCode.NOT_FOUND
            await websocket.close(CloseCode.NOT_FOUND if is_not_found else CloseCode.UNAUTHORIZED)


async def receive_authentication(websocket: WebSocket, context: AppContext) -> TokenClaims:
    async with asyncio.timeout(context.settings.socket_auth_timeout_seconds):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text = message.get("text") or ""
    try:
        authentication = SocketAuthentication.model_validate_json(text[:MAX_AUTHENTICATION_LENGTH])
    except ValidationError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED) from error
    return decode_token(context, authentication.access_token, audience="access")


async def run_until_disconnected(websocket: WebSocket, work: Awaitable[None]) -> None:
    """Cancel `work` when the client disconnects. Until then, an exception in `work` propagates."""

    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass

    disconnect_task = asyncio.create_task(wait_for_disconnect())
    work_task = asyncio.ensure_future(work)
    tasks = [disconnect_task, work_task]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    if disconnect_task not in finished_tasks:
        work_task.result()


async def forward_events(
    websocket: WebSocket, context: AppContext, claims: TokenClaims, build_messages: MessageBuilder
) -> None:
    with context.event_hub.subscribe(claims.user_id) as subscription:
        while True:
            events = await subscription.receive_events()
            try:
                async with context.event_hub.socket_read_semaphore:
                    if any(event.type in SESSION_EVENT_TYPES for event in events):
                        await require_active_session(context.database, claims)
                    messages = await build_messages(claims.user_id, events)
            except DatabaseUnavailableError:
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                subscription.put(CONNECTED_EVENT)
                continue
            for message in messages:
                await websocket.send_text(message)
