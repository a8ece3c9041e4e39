"""A fixed-window rate limiter. Attempts commit on their own, so a failed request still counts."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from gavelpaw.auth.digests import compute_digest
from gavelpaw.context import AppContext
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta = timedelta(hours=1)


async def count_attempt(context: AppContext, limit: RateLimit, *, subject: object) -> None:
    """Count one attempt by `subject`, and raise `rate_limited` if it exceeds `limit`."""
    now = context.clock()
    key = compute_digest(context.settings, limit.name, subject)
    counter = RateLimitCounter
    has_expired = counter.expires_at <= now
    statement = (
        insert(counter)
        .values(key=key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "attempt_count": case((has_expired, 1), else_=counter.attempt_count + 1),
                "expires_at": case((has_expired, now + limit.window), else_=counter.expires_at),
            },
        )
        .returning(counter.attempt_count, counter.expires_at)
    )
    async with context.database.connect() as connection:
        attempt_count, expires_at = (await connection.execute(statement)).one()
    if attempt_count > limit.max_attempts:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(retry_after_seconds)})


async def refund_attempt(context: AppContext, limit: RateLimit, *, subject: object) -> None:
    """Undo one `count_attempt`. Counting first means that concurrent failures cannot overshoot."""
    key = compute_digest(context.settings, limit.name, subject)
    async with context.database.connect() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == key, RateLimitCounter.attempt_count > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


async def reset_attempts(context: AppContext, limit: RateLimit, *, subject: object) -> None:
    key = compute_digest(context.settings, limit.name, subject)
    async with context.database.connect() as connection:
        await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
