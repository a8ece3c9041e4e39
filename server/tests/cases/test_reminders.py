from tests.support.assertions import get_error

LIMIT_REACHED = (409, "reminder_limit_reached")


async def post_reminder(account, case_id):
    return await account.post(f"/cases/{case_id}/remind")


async def test_reminder_notifies_respondent(clock, jamie, riley, awaiting_case_id):
    clock.advance(hours=1)

    case = await jamie.post_action(awaiting_case_id, "remind")

    assert (case["remainingReminderCount"], case["nextReminderAt"]) == (1, "2027-01-12T13:00:00Z")
    assert (await riley.list_notification_titles())[-1] == "A gentle reminder"


async def test_second_reminder_of_day_is_refused(clock, jamie, awaiting_case_id):
    await post_reminder(jamie, awaiting_case_id)
    clock.advance(hours=23, minutes=59)

    assert get_error(await post_reminder(jamie, awaiting_case_id)) == LIMIT_REACHED


async def test_third_reminder_of_case_is_refused(clock, jamie, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "remind")
    clock.advance(days=1)
    case = await jamie.post_action(awaiting_case_id, "remind")
    clock.advance(days=1)

    assert (case["remainingReminderCount"], case["nextReminderAt"]) == (0, None)
    assert get_error(await post_reminder(jamie, awaiting_case_id)) == LIMIT_REACHED


async def test_respondent_cannot_remind(riley, awaiting_case_id):
    assert get_error(await post_reminder(riley, awaiting_case_id)) == (409, "case_state_conflict")


async def test_reminder_after_reply_is_refused(jamie, judging_case_id):
    assert get_error(await post_reminder(jamie, judging_case_id)) == (409, "case_state_conflict")
