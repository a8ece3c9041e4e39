import asyncio

import pytest

from gavelpaw.judging.queue import claim_cases
from gavelpaw.judging.worker import JudgingWorker
from tests.support.assertions import WAIT_TIMEOUT_SECONDS, wait_until


@pytest.fixture
async def blocked_worker(context, judge, judging_case_id):
    judge.release.clear()
    worker = JudgingWorker(context)
    await worker.start_jobs(limit=1)
    await wait_until(lambda: judge.cases)
    return worker


async def test_drain_waits_for_running_job(jamie, judge, judging_case_id, blocked_worker):
    asyncio.get_running_loop().call_soon(judge.release.set)

    await blocked_worker.drain(timeout_seconds=WAIT_TIMEOUT_SECONDS)

    assert (await jamie.read_case(judging_case_id))["status"] == "judged"


async def test_drain_releases_unfinished_case_without_counting_claim(database, blocked_worker):
    await blocked_worker.drain(timeout_seconds=0)

    [claim] = await claim_cases(database, limit=1)
    assert claim.claim_count == 1


@pytest.mark.settings(judge_concurrency=2)
async def test_worker_leaves_cases_beyond_its_concurrency(context, database, judge, user):
    judge.release.clear()
    for _ in range(3):
        await user.file_one_phone_case()
    worker = JudgingWorker(context)

    task = asyncio.create_task(worker.run())
    await wait_until(lambda: len(judge.cases) == 2)
    unclaimed = await claim_cases(database, limit=5)
    task.cancel()
    await worker.drain(timeout_seconds=0)

    assert len(unclaimed) == 1
