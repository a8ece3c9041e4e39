"""Ten replies against ten requests that end the case. Either side may win, but only one."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from gavelpaw.cases.rules import REPLY_WINDOW
from gavelpaw.operations.maintenance import close_overdue_cases
from tests.support.databases import dump_database
from tests.support.payloads import COMPLAINT, REPLY, build_reply

REQUEST_COUNT_PER_SIDE = 10


def get_outcome(response):
    return "ok" if response.is_success else response.json()["code"]


@pytest.fixture(params=[0, 1, 3, 10], ids="{} replies first".format)
def race_reply(request, riley, awaiting_case_id, judge_queued_cases):
    """The parameter moves the first competing request, so that both sides get to win."""

    async def run_race(send_competing_request):
        def start_replies(count):
            path = f"/cases/{awaiting_case_id}/reply"
            return [asyncio.create_task(riley.post(path, build_reply())) for _ in range(count)]

        replies = start_replies(request.param)
        competitors = [
            asyncio.create_task(send_competing_request()) for _ in range(REQUEST_COUNT_PER_SIDE)
        ]
        replies += start_replies(REQUEST_COUNT_PER_SIDE - request.param)
        await asyncio.wait(replies + competitors)
        await judge_queued_cases()
        return [{get_outcome(task.result()) for task in tasks} for tasks in (replies, competitors)]

    return run_race


async def test_reply_against_withdrawal(jamie, awaiting_case_id, race_reply):
    replies, withdrawals = await race_reply(
        lambda: jamie.post(f"/cases/{awaiting_case_id}/withdraw")
    )

    status = (await jamie.read_case(awaiting_case_id))["status"]
    assert (status, replies, withdrawals) in [
        ("judged", {"ok"}, {"case_state_conflict"}),
        ("withdrawn", {"case_withdrawn"}, {"ok"}),
    ]


async def test_reply_against_expiry(context, jamie, awaiting_case_id, race_reply):
    after_deadline = context.clock() + REPLY_WINDOW + timedelta(seconds=1)

    async def run_expiry():
        async with replace(
            context, clock=lambda: after_deadline
        ).begin_transaction() as transaction:
            await close_overdue_cases(transaction)
        return httpx.Response(204)

    replies, _ = await race_reply(run_expiry)

    status = (await jamie.read_case(awaiting_case_id))["status"]
    assert (status, replies) in [("judged", {"ok"}), ("expired", {"case_expired"})]


async def test_reply_against_unlink(jamie, awaiting_case_id, race_reply):
    replies, unlinks = await race_reply(lambda: jamie.delete("/links"))

    status = (await jamie.read_case(awaiting_case_id))["status"]
    assert unlinks == {"ok"}
    assert (status, replies) in [
        ("judged", {"ok"}),
        ("withdrawn", {"ok"}),
        ("withdrawn", {"case_withdrawn"}),
    ]


async def test_reply_against_deletion_of_the_complainant(database, jamie, race_reply):
    replies, deletions = await race_reply(lambda: jamie.delete("/me"))

    assert replies in [{"ok"}, {"case_withdrawn"}]
    assert {"ok"} <= deletions <= {"ok", "unauthorized"}
    assert COMPLAINT not in await dump_database(database)


async def test_reply_against_deletion_of_the_respondent(database, riley, race_reply):
    replies, deletions = await race_reply(lambda: riley.delete("/me"))

    assert replies <= {"ok", "not_found", "unauthorized"}
    assert {"ok"} <= deletions <= {"ok", "unauthorized"}
    assert REPLY not in await dump_database(database)
