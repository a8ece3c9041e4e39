"""Expires cases and prunes old rows. Every process runs this; locked rows are skipped."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from functools import partial

import structlog
from sqlalchemy import ColumnElement, delete, inspect, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from gavelpaw.auth.models import AuthSession, SignInCode
from gavelpaw.auth.sessions import revoke_sessions
from gavelpaw.cases.models import Case
from gavelpaw.cases.transitions import close_overdue_case
from gavelpaw.context import AppContext
from gavelpaw.couples.models import StoredLinkCode
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.models import AdReward
from gavelpaw.notifications.models import StoredNotification
from gavelpaw.rate_limits.models import RateLimitCounter

TimeColumn = InstrumentedAttribute[datetime]

INTERVAL_SECONDS = 60
BATCH_SIZE = 100
# A row is deleted this long after the time in its column.
RETENTION_PERIODS: list[tuple[TimeColumn, timedelta]] = [
    (SignInCode.expires_at, timedelta(0)),
    (RateLimitCounter.expires_at, timedelta(0)),
    (StoredLinkCode.expires_at, timedelta(days=7)),
    (StoredNotification.created_at, timedelta(days=7)),
    (AdReward.created_at, timedelta(days=30)),
]

logger = structlog.get_logger()


async def run_maintenance_loop(context: AppContext) -> None:
    while True:
        try:
            await run_maintenance(context)
        except Exception:
            logger.exception("maintenance_failed")
        await asyncio.sleep(INTERVAL_SECONDS)


async def run_maintenance(context: AppContext) -> None:
    await run_in_batches(context, close_overdue_cases)
    await run_in_batches(context, prune_sessions)
    for column, retention in RETENTION_PERIODS:
        await run_in_batches(context, partial(prune_rows, column=column, retention=retention))


async def run_in_batches(
    context: AppContext, process_batch: Callable[[Transaction], Awaitable[int]]
) -> None:
    row_count = BATCH_SIZE
    while row_count >= BATCH_SIZE:
        async with context.begin_transaction() as transaction:
            row_count = await process_batch(transaction)


async def close_overdue_cases(transaction: Transaction) -> int:
    result = await transaction.session.scalars(
        select(Case)
        .where(Case.expires_at <= transaction.now)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    cases = result.all()
    for case in cases:
        await close_overdue_case(transaction, case)
    return len(cases)


def build_batch_filter(column: TimeColumn, *, cutoff: datetime) -> ColumnElement[bool]:
    """Match up to `BATCH_SIZE` unlocked rows whose `column` is at or before `cutoff`."""
    primary_key = inspect(column.class_, raiseerr=True).primary_key
    batch = select(*primary_key).where(column <= cutoff).order_by(column).limit(BATCH_SIZE)
    return tuple_(*primary_key).in_(batch.with_for_update(skip_locked=True))


async def prune_sessions(transaction: Transaction) -> int:
    is_expired = build_batch_filter(AuthSession.expires_at, cutoff=transaction.now)
    return await revoke_sessions(transaction, is_expired)


async def prune_rows(transaction: Transaction, *, column: TimeColumn, retention: timedelta) -> int:
    is_old = build_batch_filter(column, cutoff=transaction.now - retention)
    result = await transaction.session.scalars(
        delete(column.class_).where(is_old).returning(column)
    )
    return len(result.all())
