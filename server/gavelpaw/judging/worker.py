import asyncio
from contextlib import suppress

import structlog

from gavelpaw.context import AppContext
from gavelpaw.judging.job import run_job
from gavelpaw.judging.queue import claim_cases

# NOTIFY wakes the worker at once. Polling finds expired leases and lost notifications.
POLL_INTERVAL_SECONDS = 1
# Small batches stagger the jobs, so that their CPU work does not block the event loop at once.
CLAIM_BATCH_SIZE = 2

logger = structlog.get_logger()


class JudgingWorker:
    """Runs up to `judge_concurrency` jobs at a time in this process."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._jobs: set[asyncio.Task[None]] = set()

    async def run(self) -> None:
        """Claim cases until cancelled. Running jobs continue; see `drain`."""
        with self._context.event_hub.subscribe(None) as subscription:
            while True:
                free_slot_count = self._context.settings.judge_concurrency - len(self._jobs)
                batch_size = min(free_slot_count, CLAIM_BATCH_SIZE)
                if batch_size == 0:
                    await asyncio.wait(self._jobs, return_when=asyncio.FIRST_COMPLETED)
                elif await self.start_jobs(limit=batch_size) < batch_size:
                    with suppress(TimeoutError):
                        async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                            await subscription.receive_events()

    async def start_jobs(self, *, limit: int) -> int:
        """Start a job for each of up to `limit` queued cases, and return how many started."""
        try:
            claims = await claim_cases(self._context.database, limit=limit)
        except Exception:
            logger.exception("claim_failed")
            return 0
        for claim in claims:
            job = asyncio.create_task(run_job(self._context, claim))
            self._jobs.add(job)
            job.add_done_callback(self._jobs.discard)
        return len(claims)

    async def drain(self, *, timeout_seconds: float) -> None:
        """Wait for the running jobs, then cancel the rest, which releases their cases."""
        if not self._jobs:
            return
        _, pending_jobs = await asyncio.wait(self._jobs, timeout=timeout_seconds)
        for job in pending_jobs:
            job.cancel()
        await asyncio.gather(*pending_jobs, return_exceptions=True)
