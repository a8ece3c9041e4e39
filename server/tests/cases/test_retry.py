from tests.support.assertions import get_error


async def post_retry(account, case_id):
    return await account.post(f"/cases/{case_id}/retry")


async def test_only_owner_can_retry(jamie, riley, failed_case_id):
    assert (await jamie.read_case(failed_case_id))["canRetry"] is True
    assert (await riley.read_case(failed_case_id))["canRetry"] is False
    assert get_error(await post_retry(riley, failed_case_id)) == (409, "case_state_conflict")


async def test_retry_judges_same_text_and_notes(jamie, judge, failed_case_id, judge_queued_cases):
    await jamie.post_action(failed_case_id, "retry")
    await judge_queued_cases()

    assert (await jamie.read_case(failed_case_id))["status"] == "judged"
    assert judge.cases[-1] == judge.cases[0]


async def test_repeated_retry_costs_one_energy(jamie, failed_case_id):
    await jamie.post_action(failed_case_id, "retry")
    await jamie.post_action(failed_case_id, "retry")

    assert await jamie.read_balance() == 2


async def test_retry_requires_energy(jamie, failed_case_id):
    await jamie.set_balance(0)

    assert get_error(await post_retry(jamie, failed_case_id)) == (409, "insufficient_energy")
    assert (await jamie.read_case(failed_case_id))["status"] == "failed"


async def test_retry_is_refused_after_7_days(clock, jamie, failed_case_id):
    clock.advance(days=7)

    assert get_error(await post_retry(jamie, failed_case_id)) == (409, "case_expired")
    assert (await jamie.read_case(failed_case_id))["canRetry"] is False


async def test_retry_is_refused_after_respondent_removed_case(jamie, riley, failed_case_id):
    await riley.delete(f"/cases/{failed_case_id}")

    assert get_error(await post_retry(jamie, failed_case_id)) == (409, "case_expired")
    assert (await jamie.read_case(failed_case_id))["canRetry"] is False
