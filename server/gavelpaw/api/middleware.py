"""Pure ASGI middleware: `BaseHTTPMiddleware` costs throughput and tail latency."""

import secrets
import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bound_contextvars

from gavelpaw.api.error_responses import create_error_response
from gavelpaw.errors import ErrorCode

MAX_BODY_BYTES = 64 * 1024

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id and one log line, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-ID", request_id)
                headers.append("X-Content-Type-Options", "nosniff")
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        with bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    response = create_error_response(ErrorCode.INTERNAL_ERROR)
                    await response(scope, receive, send_with_headers)
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, not the path: a path can hold a link code or typed text.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Refuses a body over `MAX_BODY_BYTES`. FastAPI's `max_body_size` answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            await create_error_response(ErrorCode.BODY_TOO_LARGE)(scope, receive, send)
            return

        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(status_code=413)
            return message

        await self._app(scope, receive_with_limit, send)
