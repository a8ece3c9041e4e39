import hmac
from typing import Literal

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy import select

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.api.schemas import ApiModel
from gavelpaw.auth.dependencies import BearerCredentials
from gavelpaw.context import Context
from gavelpaw.database.engine import DatabaseUnavailableError
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.judging.queue import count_queued_cases

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/healthz")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/readyz")
async def check_readiness(context: Context) -> Health:
    """Succeed when the database answers and this process is listening for events."""
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    if not context.event_hub.is_connected:
        raise DatabaseUnavailableError
    return Health(status="ok")


@router.get("/metrics", response_class=Response, responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_metrics(context: Context, credentials: BearerCredentials) -> Response:
    """Serve Prometheus metrics to the bearer of `METRICS_TOKEN`, and 404 to anyone else."""
    token = context.settings.metrics_token
    if not (
        token
        and credentials
        and hmac.compare_digest(token.get_secret_value().encode(), credentials.credentials.encode())
    ):
        raise ApiError(ErrorCode.NOT_FOUND)
    context.metrics.queue_depth.set(await count_queued_cases(context.database))
    return Response(generate_latest(context.metrics.registry), media_type=CONTENT_TYPE_LATEST)
