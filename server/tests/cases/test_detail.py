import pytest

from tests.fakes.fake_judge import UNSCORED_JSON
from tests.support.assertions import get_error
from tests.support.databases import dump_database
from tests.support.payloads import COMPLAINT, REPLY, TITLE, build_reply

NOTE = "Note of side"


async def read_everything(account, case_id):
    paths = [f"/cases/{case_id}", "/cases", "/me/export", "/notifications"]
    return str([await account.read(path) for path in paths])


async def assert_text_hidden(couple, case_id):
    for account in couple:
        visible_text = await read_everything(account, case_id)
        assert (await account.read_case(case_id))["statements"] is None
        assert [text for text in (COMPLAINT, REPLY, NOTE) if text in visible_text] == []


async def test_respondent_sees_title_and_name(riley, awaiting_case_id):
    case = await riley.read_case(awaiting_case_id)

    assert (case["title"], case["nameA"], case["viewerSide"]) == (TITLE, "Jamie", "B")


async def test_text_is_hidden_while_awaiting_reply(couple, awaiting_case_id):
    await assert_text_hidden(couple, awaiting_case_id)


async def test_text_is_hidden_while_judging(couple, judging_case_id):
    await assert_text_hidden(couple, judging_case_id)


async def test_text_is_hidden_after_failure(couple, failed_case_id):
    await assert_text_hidden(couple, failed_case_id)


async def test_text_is_hidden_when_unscored(couple, run_trial):
    await assert_text_hidden(couple, await run_trial(*couple, outputs=[UNSCORED_JSON]))


async def test_both_partners_see_same_verdict_and_statements(jamie, riley, judged_case_id):
    case_a, case_b = await jamie.read_case(judged_case_id), await riley.read_case(judged_case_id)

    assert case_a["statements"] == {"textA": COMPLAINT, "textB": REPLY}
    assert case_a["verdict"]["summary"] == "Jamie promised and Riley waited."
    assert case_a | {"viewerSide": "B"} == case_b


async def test_notes_are_erased_with_verdict(database, judged_case_id):
    assert NOTE not in await dump_database(database)


async def test_unscored_verdict_erases_statements(database, couple, run_trial):
    await run_trial(*couple, outputs=[UNSCORED_JSON])

    dump = await dump_database(database)
    assert [text for text in (COMPLAINT, REPLY, NOTE) if text in dump] == []


async def test_case_keeps_names_from_when_it_was_written(jamie, riley, judged_case_id):
    await jamie.update_profile(displayName="Jay")

    case = await riley.read_case(judged_case_id)
    assert (case["nameA"], case["verdict"]["hurtA"]) == ("Jamie", "Jamie felt rushed.")


async def test_revision_rises_with_each_change(jamie, riley, awaiting_case_id, judge_queued_cases):
    cases = [await jamie.read_case(awaiting_case_id)]
    cases.append(await jamie.post_action(awaiting_case_id, "remind"))
    await riley.reply(awaiting_case_id)
    cases.append(await jamie.read_case(awaiting_case_id))
    await judge_queued_cases()
    cases.append(await jamie.read_case(awaiting_case_id))
    cases.append(await jamie.post_action(awaiting_case_id, "read"))
    cases.append(await jamie.post_action(awaiting_case_id, "reconcile"))

    revisions = [case["revision"] for case in cases]
    assert revisions == sorted(set(revisions))


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", "")]
    + [
        ("POST", f"/{action}")
        for action in ["reply", "withdraw", "retry", "remind", "reconcile", "report", "read"]
    ],
)
async def test_stranger_gets_404(user, judged_case_id, method, suffix):
    body = build_reply(reason="unfair")

    response = await user.request(method, f"/cases/{judged_case_id}{suffix}", body)

    assert get_error(response) == (404, "not_found")
