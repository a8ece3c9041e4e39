import pytest

from gavelpaw.cases.models import Statement
from gavelpaw.operations.maintenance import run_maintenance
from tests.support.assertions import get_error
from tests.support.databases import count_rows


@pytest.fixture(params=["awaitingReply", "judging", "failed"])
async def open_case_id(request, jamie, riley, run_trial):
    if request.param == "failed":
        return await run_trial(jamie, riley, outputs=["not JSON", "not JSON"])
    case_id = await jamie.file_complaint()
    if request.param == "judging":
        await riley.reply(case_id)
    return case_id


async def test_unlinking_clears_both_partners(jamie, riley):
    await jamie.unlink()

    assert (await jamie.read("/me"))["partner"] is None
    assert (await riley.read("/me"))["partner"] is None


async def test_unlinking_without_partner_succeeds(user):
    assert (await user.delete("/links")).status_code == 204


async def test_unlinking_withdraws_open_case_and_erases_text(database, jamie, riley, open_case_id):
    await riley.unlink()

    case = await jamie.read_case(open_case_id)
    assert (case["status"], case["withdrawalReason"]) == ("withdrawn", "unlinked")
    assert await count_rows(database, Statement) == 0


async def test_overdue_case_stays_expired_after_unlinking(clock, jamie, awaiting_case_id):
    clock.advance(days=7)

    await jamie.unlink()

    assert (await jamie.read_case(awaiting_case_id))["status"] == "expired"


@pytest.mark.parametrize("has_maintenance_run", [False, True])
async def test_case_past_retry_window_stays_failed_after_unlinking(
    context, clock, jamie, failed_case_id, has_maintenance_run
):
    clock.advance(days=7)
    if has_maintenance_run:
        await run_maintenance(context)

    await jamie.unlink()

    case = await jamie.read_case(failed_case_id)
    assert (case["status"], case["withdrawalReason"]) == ("failed", None)


async def test_history_stays_visible_after_unlinking(jamie, riley, judged_case_id):
    await jamie.unlink()

    assert await jamie.list_case_ids() == await riley.list_case_ids() == [judged_case_id]
    assert (await riley.read_case(judged_case_id))["verdict"]["faultA"] == 60


async def test_retry_is_refused_after_unlinking(jamie, failed_case_id):
    await jamie.unlink()

    assert get_error(await jamie.post(f"/cases/{failed_case_id}/retry")) == (409, "case_withdrawn")


async def test_reminder_is_refused_after_unlinking(jamie, riley, awaiting_case_id):
    await riley.unlink()

    response = await jamie.post(f"/cases/{awaiting_case_id}/remind")

    assert get_error(response) == (409, "case_withdrawn")
    assert await riley.list_notification_titles() == []


async def test_reconciling_is_refused_after_unlinking(jamie, judged_case_id):
    before = await jamie.read_case(judged_case_id)
    await jamie.unlink()

    response = await jamie.post(f"/cases/{judged_case_id}/reconcile")

    after = await jamie.read_case(judged_case_id)
    assert get_error(response) == (409, "not_linked")
    assert (before["canReconcile"], after["canReconcile"]) == (True, False)
    assert after["revision"] > before["revision"]


async def test_same_two_people_get_their_record_back(jamie, riley, judged_case_id):
    await jamie.unlink()

    await jamie.link_with(riley)

    assert (await jamie.read("/board"))["caseCount"] == 1
    assert (await jamie.read_case(await jamie.file_complaint()))["number"] == 2


async def test_new_partner_sees_nothing_of_old_couple(jamie, user, judged_case_id):
    await jamie.unlink()

    await user.link_with(jamie)

    assert await user.list_case_ids() == []
    assert (await user.read("/board"))["caseCount"] == 0
    assert get_error(await user.get(f"/cases/{judged_case_id}")) == (404, "not_found")
