import asyncio

import pytest

from gavelpaw.cases.models import Statement
from tests.support.assertions import get_error
from tests.support.databases import count_rows
from tests.support.payloads import REPLY, build_reply


async def post_reply(account, case_id):
    return await account.post(f"/cases/{case_id}/reply", build_reply())


async def test_reply_starts_judging(riley, awaiting_case_id):
    case = await riley.reply(awaiting_case_id)

    assert (case["status"], case["expiresAt"]) == ("judging", None)
    assert case["repliedAt"] == "2027-01-11T12:00:00Z"


async def test_complainant_cannot_reply(jamie, awaiting_case_id):
    assert get_error(await post_reply(jamie, awaiting_case_id)) == (409, "case_state_conflict")


async def test_repeated_reply_returns_first_result(riley, judged_case_id):
    case = await riley.reply(judged_case_id, statement="A second attempt at the same reply.")

    assert (case["status"], case["statements"]["textB"]) == ("judged", REPLY)


async def test_reply_just_before_deadline_is_accepted(clock, riley, awaiting_case_id):
    clock.advance(days=7, seconds=-1)

    assert (await riley.reply(awaiting_case_id))["status"] == "judging"


async def test_late_reply_is_refused_before_expiry_task_runs(clock, riley, awaiting_case_id):
    clock.advance(days=7)

    assert get_error(await post_reply(riley, awaiting_case_id)) == (409, "case_expired")
    assert (await riley.read_case(awaiting_case_id))["status"] == "expired"


@pytest.mark.parametrize(("index", "reason"), [(0, "complainant"), (1, "respondent")])
async def test_either_side_can_withdraw(couple, awaiting_case_id, index, reason):
    await couple[index].post_action(awaiting_case_id, "withdraw")

    case = await couple[1 - index].read_case(awaiting_case_id)
    assert (case["status"], case["withdrawalReason"]) == ("withdrawn", reason)


async def test_withdrawal_refunds_nothing(jamie, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    assert await jamie.read_balance() == 2


async def test_withdrawal_erases_statement(database, jamie, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    assert await count_rows(database, Statement) == 0


async def test_second_withdrawal_keeps_first_reason(jamie, riley, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    case = await riley.post_action(awaiting_case_id, "withdraw")

    assert case["withdrawalReason"] == "complainant"


async def test_reply_to_withdrawn_case_is_refused(jamie, riley, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    assert get_error(await post_reply(riley, awaiting_case_id)) == (409, "case_withdrawn")


async def test_withdrawal_after_reply_is_refused(jamie, judging_case_id):
    response = await jamie.post(f"/cases/{judging_case_id}/withdraw")

    assert get_error(response) == (409, "case_state_conflict")


async def test_one_of_simultaneous_reply_and_withdrawal_succeeds(jamie, riley, awaiting_case_id):
    responses = await asyncio.gather(
        post_reply(riley, awaiting_case_id), jamie.post(f"/cases/{awaiting_case_id}/withdraw")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_rename_after_filing_does_not_reach_judge(
    riley, judge, awaiting_case_id, judge_queued_cases
):
    await riley.update_profile(displayName="Soaking")

    await riley.reply(awaiting_case_id)
    await judge_queued_cases()

    assert judge.cases[0].statement_b.author_name == "Riley"
