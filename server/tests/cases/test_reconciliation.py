from tests.fakes.fake_judge import UNSCORED_JSON
from tests.support.assertions import get_error


def get_readiness(case):
    return case["isReadyA"], case["isReadyB"], case["canReconcile"]


async def test_partner_sees_readiness(jamie, riley, judged_case_id):
    own_view = await riley.post_action(judged_case_id, "reconcile")

    assert get_readiness(own_view) == (False, True, False)
    assert get_readiness(await jamie.read_case(judged_case_id)) == (False, True, True)


async def test_repeated_tap_notifies_partner_once(jamie, riley, judged_case_id):
    await jamie.post_action(judged_case_id, "reconcile")
    await jamie.post_action(judged_case_id, "reconcile")

    assert (await riley.list_notification_titles()).count("Ready to make up") == 1


async def test_case_is_reconciled_when_both_are_ready(jamie, riley, judged_case_id):
    await jamie.post_action(judged_case_id, "reconcile")
    await riley.post_action(judged_case_id, "reconcile")

    assert (await jamie.read("/cases"))["items"][0]["isReconciled"] is True
    assert "You made up" in await jamie.list_notification_titles()


async def test_one_phone_case_takes_one_shared_tap(user, judge_queued_cases):
    case_id = await user.file_one_phone_case()
    await judge_queued_cases()

    assert get_readiness(await user.post_action(case_id, "reconcile")) == (True, True, False)


async def test_unscored_case_cannot_be_reconciled(jamie, riley, run_trial):
    case_id = await run_trial(jamie, riley, outputs=[UNSCORED_JSON])

    response = await jamie.post(f"/cases/{case_id}/reconcile")

    assert get_error(response) == (409, "case_state_conflict")
    assert (await jamie.read_case(case_id))["canReconcile"] is False
