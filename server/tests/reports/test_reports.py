import json

import pytest

from gavelpaw.reports.cli import list_reports
from tests.support.assertions import get_error, get_json


async def post_report(account, case_id, reason="unfair"):
    return await account.post(f"/cases/{case_id}/report", {"reason": reason})


@pytest.fixture
def read_reports(context):
    async def parse_cli_output():
        return [json.loads(line) for line in await list_reports(context.settings, limit=10)]

    return parse_cli_output


async def test_case_shows_as_reported(jamie, judged_case_id):
    assert get_json(await post_report(jamie, judged_case_id))["isReported"] is True


async def test_case_without_verdict_cannot_be_reported(jamie, judging_case_id):
    assert get_error(await post_report(jamie, judging_case_id)) == (409, "case_state_conflict")


async def test_operator_sees_verdict_without_names(jamie, judged_case_id, read_reports):
    await post_report(jamie, judged_case_id, "hurtful")

    [report] = await read_reports()

    assert (report["reason"], report["caseId"]) == ("hurtful", judged_case_id)
    assert report["verdict"]["summary"] == "Side A promised and Side B waited."


async def test_repeated_report_is_stored_once(jamie, judged_case_id, read_reports):
    await post_report(jamie, judged_case_id)
    await post_report(jamie, judged_case_id)

    assert len(await read_reports()) == 1


async def test_report_keeps_verdict_after_case_is_removed(couple, judged_case_id, read_reports):
    await post_report(couple[0], judged_case_id)
    for account in couple:
        await account.delete(f"/cases/{judged_case_id}")

    [report] = await read_reports()

    assert report["verdict"]["summary"] == "Side A promised and Side B waited."


@pytest.mark.parametrize("side_index", [0, 1], ids=["reporter", "partner"])
async def test_report_is_deleted_with_either_account(
    couple, judged_case_id, read_reports, side_index
):
    await post_report(couple[0], judged_case_id)
    for account in couple:
        await account.delete(f"/cases/{judged_case_id}")

    await couple[side_index].delete("/me")

    assert await read_reports() == []


async def test_one_phone_verdict_can_be_reported(user, judge_queued_cases, read_reports):
    case_id = await user.file_one_phone_case()
    await judge_queued_cases()

    await post_report(user, case_id)

    assert len(await read_reports()) == 1
