"""Judges one claimed case. No database connection is held during the model call."""

import asyncio
from contextlib import suppress

import structlog

from gavelpaw.context import AppContext
from gavelpaw.database.engine import Database, DatabaseUnavailableError
from gavelpaw.judging.completion import complete_case
from gavelpaw.judging.errors import JudgingError
from gavelpaw.judging.queue import (
    LEASE_DURATION,
    Claim,
    read_case_input,
    release_claim,
    renew_lease,
)
from gavelpaw.judging.service import produce_verdict
from gavelpaw.judging.verdict import VerdictContent

# A case fails after this many claims expire, so that input which crashes a worker is not retried
# indefinitely.
MAX_CLAIM_COUNT = 3
RENEWAL_INTERVAL_SECONDS = LEASE_DURATION.total_seconds() / 4
RETRY_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


async def run_job(context: AppContext, claim: Claim) -> None:
    renewal = asyncio.create_task(renew_lease_periodically(context.database, claim))
    try:
        await judge_case(context, claim)
    except asyncio.CancelledError:
        renewal.cancel()
        with suppress(DatabaseUnavailableError):
            await release_claim(context.database, claim)
        raise
    except Exception:  # The lease expires, and the case is claimed again.
        logger.exception("judging_job_failed", case_id=str(claim.case_id))
    finally:
        renewal.cancel()


async def renew_lease_periodically(database: Database, claim: Claim) -> None:
    is_held = True
    while is_held:
        await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
        with suppress(DatabaseUnavailableError):
            is_held = await renew_lease(database, claim)


async def judge_case(context: AppContext, claim: Claim) -> None:
    verdict = None
    if claim.claim_count <= MAX_CLAIM_COUNT:
        verdict = await request_verdict(context, claim)
    else:
        logger.error("claim_limit_exceeded", case_id=str(claim.case_id))
        context.metrics.judge_failures.inc()
    while True:  # The model's work is kept through a database outage.
        try:
            async with context.begin_transaction() as transaction:
                await complete_case(transaction, claim, verdict=verdict)
            return
        except DatabaseUnavailableError:
            await asyncio.sleep(RETRY_DELAY_SECONDS)


async def request_verdict(context: AppContext, claim: Claim) -> VerdictContent | None:
    case = await read_case_input(context.database, claim)
    if case is None:
        return None
    try:
        with context.metrics.judge_duration.time():
            return await produce_verdict(
                judge=context.judge,
                case=case,
                timeout_seconds=context.settings.judge_timeout_seconds,
            )
    except JudgingError:
        context.metrics.judge_failures.inc()
        return None
