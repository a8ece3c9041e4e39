from tests.fakes.fake_judge import UNSCORED_JSON

EMPTY_BOARD = {
    "caseCount": 0,
    "viewerLossCount": 0,
    "partnerLossCount": 0,
    "drawCount": 0,
    "reconciledCount": 0,
    "recentViewerFaults": [],
}


async def test_higher_fault_loses_whoever_filed(jamie, riley, run_trial):
    await run_trial(jamie, riley, fault_a=70)
    await run_trial(riley, jamie, fault_a=49)
    await run_trial(jamie, riley, fault_a=20)

    assert await jamie.read("/board") == EMPTY_BOARD | {
        "caseCount": 3,
        "viewerLossCount": 2,
        "partnerLossCount": 1,
        "recentViewerFaults": [70, 51, 20],
    }
    assert (await riley.read("/board"))["viewerLossCount"] == 1


async def test_even_fault_is_draw(jamie, riley, run_trial):
    await run_trial(jamie, riley, fault_a=50)

    expected = EMPTY_BOARD | {"caseCount": 1, "drawCount": 1, "recentViewerFaults": [50]}
    assert await jamie.read("/board") == expected


async def test_chart_holds_last_12_cases(jamie, riley, run_trial):
    await jamie.set_balance(13)
    for fault_a in range(13):
        await run_trial(jamie, riley, fault_a=fault_a)

    assert (await jamie.read("/board"))["recentViewerFaults"] == list(range(1, 13))


async def test_case_counts_as_reconciled_when_both_are_ready(jamie, riley, judged_case_id):
    await jamie.post_action(judged_case_id, "reconcile")
    assert (await jamie.read("/board"))["reconciledCount"] == 0

    await riley.post_action(judged_case_id, "reconcile")
    assert (await jamie.read("/board"))["reconciledCount"] == 1


async def test_unscored_case_is_not_counted(jamie, riley, run_trial):
    await run_trial(jamie, riley, outputs=[UNSCORED_JSON])

    assert await jamie.read("/board") == EMPTY_BOARD


async def test_one_phone_case_is_not_counted(jamie, judge_queued_cases):
    await jamie.file_one_phone_case()
    await judge_queued_cases()

    assert await jamie.read("/board") == EMPTY_BOARD


async def test_board_is_empty_after_unlinking(jamie, judged_case_id):
    await jamie.unlink()

    assert await jamie.read("/board") == EMPTY_BOARD
