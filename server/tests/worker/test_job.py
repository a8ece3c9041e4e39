import asyncio

import pytest
from sqlalchemy import func, select, update

from gavelpaw.cases.models import Case, StoredVerdict
from gavelpaw.judging import job
from gavelpaw.judging.queue import claim_cases
from tests.fakes.fake_judge import MALFORMED_JSON, build_verdict_json
from tests.support.assertions import wait_until
from tests.support.databases import count_rows, execute_statement
from tests.support.payloads import COMPLAINT, REPLY


async def claim_and_abandon(database):
    """Claim the queued case like a worker that then dies."""
    [claim] = await claim_cases(database, limit=1)
    await execute_statement(database, update(Case).values(lease_expires_at=func.now()))
    return claim


@pytest.fixture
def start_blocked_job(context, judge, judging_case_id):
    async def claim_and_start():
        judge.release.clear()
        [claim] = await claim_cases(context.database, limit=1)
        task = asyncio.create_task(job.run_job(context, claim))
        await wait_until(lambda: judge.cases)
        return task

    return claim_and_start


async def test_judge_receives_both_statements_and_notes(judge, judged_case_id):
    [case] = judge.cases

    assert (case.statement_a.public_text, case.statement_b.public_text) == (COMPLAINT, REPLY)
    assert case.private_notes == ["Note of side A", "Note of side B"]


async def test_one_malformed_output_is_retried(jamie, riley, run_trial):
    case_id = await run_trial(jamie, riley, outputs=[MALFORMED_JSON, build_verdict_json()])

    assert (await jamie.read_case(case_id))["status"] == "judged"
    assert await jamie.read_balance() == 2


async def test_two_malformed_outputs_fail_case_with_refund(jamie, riley, judge, failed_case_id):
    assert (await riley.read_case(failed_case_id))["status"] == "failed"
    assert (await jamie.read_balance(), await riley.read_balance(), len(judge.cases)) == (3, 3, 2)


async def test_leased_case_is_not_claimed_again(database, judging_case_id):
    results = await asyncio.gather(*(claim_cases(database, limit=5) for _ in range(4)))

    assert sum(map(len, results)) == 1


async def test_abandoned_case_is_finished(database, jamie, judging_case_id, judge_queued_cases):
    await claim_and_abandon(database)

    await judge_queued_cases()

    assert (await jamie.read_case(judging_case_id))["status"] == "judged"


async def test_case_claimed_three_times_fails_with_refund(
    database, jamie, judge, judging_case_id, judge_queued_cases
):
    for _ in range(3):
        await claim_and_abandon(database)

    await judge_queued_cases()

    assert (await jamie.read_case(judging_case_id))["status"] == "failed"
    assert (await jamie.read_balance(), judge.cases) == (3, [])


async def test_superseded_claim_writes_nothing(context, database, jamie, judging_case_id):
    stale_claim = await claim_and_abandon(database)
    await claim_cases(database, limit=1)

    await job.run_job(context, stale_claim)

    assert (await jamie.read_case(judging_case_id))["status"] == "judging"
    assert await jamie.read_balance() == 2


async def test_verdict_after_unlinking_is_discarded(database, riley, judge, start_blocked_job):
    task = await start_blocked_job()
    await riley.unlink()

    judge.release.set()
    await task

    assert await count_rows(database, StoredVerdict) == 0
    assert await riley.list_notification_titles() == []


async def test_no_connection_is_held_during_model_call(database, judge, start_blocked_job):
    task = await start_blocked_job()

    engines = [database.autocommit_engine, database.transaction_engine]
    held_counts = [engine.pool.checkedout() for engine in engines]
    judge.release.set()
    await task

    assert held_counts == [0, 0]


async def test_lease_is_renewed_during_model_call(database, judge, start_blocked_job, monkeypatch):
    monkeypatch.setattr(job, "RENEWAL_INTERVAL_SECONDS", 0.01)
    task = await start_blocked_job()
    await execute_statement(database, update(Case).values(lease_expires_at=func.now()))

    async def is_lease_current():
        result = await execute_statement(database, select(Case.lease_expires_at > func.now()))
        return result.scalar()

    await wait_until(is_lease_current)

    assert await claim_cases(database, limit=1) == []
    judge.release.set()
    await task
