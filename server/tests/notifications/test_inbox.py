import pytest


class FailingPushSender:
    async def send(self, user_id, title, body, data):
        raise ConnectionError


async def test_complaint_notifies_only_respondent(jamie, riley, awaiting_case_id):
    [notification] = (await riley.read("/notifications"))["items"]

    assert notification["title"] == "A complaint has arrived"
    assert notification["caseId"] == awaiting_case_id
    assert await jamie.list_notification_titles() == []


async def test_verdict_notifies_both(couple, judged_case_id):
    for account in couple:
        assert "The verdict is in" in await account.list_notification_titles()


async def test_failure_notifies_both(couple, failed_case_id):
    for account in couple:
        assert "No verdict this time" in await account.list_notification_titles()


async def test_declined_reply_notifies_complainant(jamie, riley, awaiting_case_id):
    await riley.post_action(awaiting_case_id, "withdraw")

    assert await jamie.list_notification_titles() == ["Let’s talk instead"]


async def test_withdrawal_retracts_undelivered_notification(jamie, riley, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    assert await riley.list_notification_titles() == []


async def test_text_holds_no_title_name_or_ratio(jamie, riley, judged_case_id):
    await jamie.post_action(judged_case_id, "reconcile")

    items = (await riley.read("/notifications"))["items"]

    text = " ".join(f"{item['title']} {item['body']}" for item in items)
    assert len(items) == 3
    assert [word for word in ["soaking", "Jamie", "Riley", "60", "40"] if word in text] == []


async def test_user_with_notifications_off_gets_none(jamie, riley):
    await riley.update_profile(pushEnabled=False)

    await jamie.file_complaint()

    assert await riley.list_notification_titles() == []


@pytest.mark.services(push_sender=FailingPushSender())
async def test_failed_send_does_not_affect_case(riley, judged_case_id):
    assert (await riley.read_case(judged_case_id))["status"] == "judged"


async def test_only_recipient_can_acknowledge(jamie, riley, awaiting_case_id):
    body = {"ids": [item["id"] for item in (await riley.read("/notifications"))["items"]]}

    await jamie.post("/notifications/acknowledgements", body)
    assert len(await riley.list_notification_titles()) == 1

    await riley.post("/notifications/acknowledgements", body)
    assert await riley.list_notification_titles() == []
