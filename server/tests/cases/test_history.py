import pytest

from gavelpaw.cases.models import Case, Statement
from tests.support.assertions import get_error
from tests.support.databases import count_rows


async def test_verdict_is_unread_until_marked(jamie, judged_case_id):
    assert (await jamie.read_case(judged_case_id))["isUnread"] is True
    assert (await jamie.post_action(judged_case_id, "read"))["isUnread"] is False


async def test_marking_before_verdict_has_no_effect(jamie, judging_case_id, judge_queued_cases):
    await jamie.post_action(judging_case_id, "read")

    await judge_queued_cases()

    assert (await jamie.read_case(judging_case_id))["isUnread"] is True


async def test_partner_cannot_tell_case_was_read_reported_or_removed(jamie, riley, judged_case_id):
    before = await riley.read_case(judged_case_id)

    await jamie.post_action(judged_case_id, "read")
    await jamie.post(f"/cases/{judged_case_id}/report", {"reason": "unfair"})
    await jamie.delete(f"/cases/{judged_case_id}")

    assert await riley.read_case(judged_case_id) == before


async def test_removed_case_leaves_own_history(jamie, judged_case_id):
    response = await jamie.delete(f"/cases/{judged_case_id}")

    assert response.status_code == 204
    assert await jamie.list_case_ids() == await jamie.list_notification_titles() == []
    assert get_error(await jamie.get(f"/cases/{judged_case_id}")) == (404, "not_found")


async def test_removing_case_does_not_erase_loss(jamie, judged_case_id):
    await jamie.delete(f"/cases/{judged_case_id}")

    assert (await jamie.read("/board"))["viewerLossCount"] == 1


async def test_case_removed_by_both_is_deleted(database, couple, judged_case_id):
    for account in couple:
        await account.delete(f"/cases/{judged_case_id}")

    assert await count_rows(database, Case) == 0


@pytest.mark.parametrize("side_index", [0, 1], ids=["owner", "respondent"])
async def test_removed_failed_case_loses_its_text(database, couple, failed_case_id, side_index):
    await couple[side_index].delete(f"/cases/{failed_case_id}")

    assert await count_rows(database, Statement) == 0


async def test_unfinished_case_cannot_be_removed(riley, awaiting_case_id):
    response = await riley.delete(f"/cases/{awaiting_case_id}")

    assert get_error(response) == (409, "case_state_conflict")
