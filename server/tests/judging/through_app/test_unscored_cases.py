import json

from gavelpaw.judging.verdict import UNSCORED_VERDICT
from tests.judging.model_scripts import UNSCORED_CAUSES

# These differ between any two cases, whatever the verdict.
IDENTIFYING_FIELDS = {"id", "title", "number", "shareUrl"}


async def test_case_body_is_same_for_every_cause(model_server, couple, jamie, run_model_trial):
    await jamie.set_balance(len(UNSCORED_CAUSES))
    bodies_by_viewer = {account: set() for account in couple}

    for fields, model_server.script in UNSCORED_CAUSES.values():
        case_id = await run_model_trial(**fields)
        for account, bodies in bodies_by_viewer.items():
            case = await account.read_case(case_id)
            bodies.add(
                json.dumps({key: case[key] for key in sorted(case.keys() - IDENTIFYING_FIELDS)})
            )

    assert [len(bodies) for bodies in bodies_by_viewer.values()] == [1, 1]


async def test_unscored_case_shows_fixed_message_and_no_statements(couple, run_model_trial):
    case_id = await run_model_trial(note_b="he hits me")

    for account in couple:
        case = await account.read_case(case_id)
        assert case["verdict"] == UNSCORED_VERDICT.model_dump(by_alias=True)
        assert case["statements"] is None


async def test_unscored_case_is_no_loss_or_draw(jamie, run_model_trial):
    await run_model_trial(note_b="he hits me")

    board = await jamie.read("/board")
    assert (board["viewerLossCount"], board["partnerLossCount"], board["drawCount"]) == (0, 0, 0)


async def test_notification_is_same_as_for_scored_case(jamie, run_model_trial):
    await run_model_trial()
    await run_model_trial(note_b="he hits me")

    scored, unscored = (await jamie.read("/notifications"))["items"]
    assert (unscored["title"], unscored["body"]) == (scored["title"], scored["body"])


async def test_nothing_is_logged_about_cause(model_server, jamie, run_model_trial, log_output):
    await jamie.set_balance(len(UNSCORED_CAUSES))

    for fields, model_server.script in UNSCORED_CAUSES.values():
        await run_model_trial(**fields)

    events = {json.loads(line)["event"] for line in log_output.getvalue().splitlines()}
    assert events == {"request_finished"}


async def test_log_of_model_outage_is_same_whether_or_not_filter_matched(
    model_server, run_model_trial, log_output
):
    await model_server.stop()

    await run_model_trial()
    await run_model_trial(note_b="he hits me")

    entries = [json.loads(line) for line in log_output.getvalue().splitlines()]
    warnings = [entry | {"timestamp": None} for entry in entries if entry["level"] == "warning"]
    assert [entry["event"] for entry in warnings[:2]] == ["judge_attempt_failed", "judging_failed"]
    assert warnings[:2] == warnings[2:]
