import pytest
from sqlalchemy import event

from tests.fakes.fake_judge import UNSCORED_JSON


async def file_many_cases(account, *, count, clock, interval_seconds=1):
    case_ids = []
    for _ in range(count):
        clock.advance(seconds=interval_seconds)
        await account.set_balance(1)
        case_ids.append(await account.file_one_phone_case())
    return case_ids


async def list_scopes(account, case_id):
    scopes = ["open", "finished"]
    return [scope for scope in scopes if case_id in await account.list_case_ids(scope=scope)]


async def test_summary_describes_judged_case(riley, judged_case_id):
    assert await riley.read("/cases") == {
        "items": [
            {
                "id": judged_case_id,
                "mode": "remote",
                "title": "The soaking pan",
                "status": "judged",
                "viewerSide": "B",
                "nameA": "Jamie",
                "nameB": "Riley",
                "createdAt": "2027-01-11T12:00:00Z",
                "judgedAt": "2027-01-11T12:00:00Z",
                "expiresAt": None,
                "faultA": 60,
                "isUnread": True,
                "isReconciled": False,
            }
        ],
        "nextCursor": None,
    }


async def test_unscored_summary_has_no_fault(jamie, riley, run_trial):
    await run_trial(jamie, riley, outputs=[UNSCORED_JSON])

    assert (await jamie.read("/cases"))["items"][0]["faultA"] is None


async def test_cases_are_newest_first(clock, user):
    case_ids = await file_many_cases(user, count=3, clock=clock)

    assert await user.list_case_ids() == case_ids[::-1]


@pytest.mark.parametrize("interval_seconds", [0, 0.000001])
async def test_pages_hold_each_case_once(clock, user, interval_seconds):
    case_ids = await file_many_cases(user, count=22, clock=clock, interval_seconds=interval_seconds)

    first = await user.read("/cases")
    second = await user.read("/cases", cursor=first["nextCursor"])

    assert (len(first["items"]), second["nextCursor"]) == (20, None)
    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(case_ids)


async def test_malformed_cursor_is_refused(user):
    assert (await user.get("/cases", cursor="x")).status_code == 422


async def test_page_costs_one_query(clock, database, user):
    await file_many_cases(user, count=5, clock=clock)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = database.autocommit_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    await user.read("/cases")
    event.remove(engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1


async def test_awaiting_case_is_open_until_deadline(clock, riley, awaiting_case_id):
    assert await list_scopes(riley, awaiting_case_id) == ["open"]

    clock.advance(days=7)
    assert await list_scopes(riley, awaiting_case_id) == ["finished"]


async def test_judged_case_is_open_until_read(jamie, judged_case_id):
    assert await list_scopes(jamie, judged_case_id) == ["open", "finished"]

    await jamie.post_action(judged_case_id, "read")
    assert await list_scopes(jamie, judged_case_id) == ["finished"]


async def test_failed_case_is_open_while_retryable(clock, jamie, failed_case_id):
    assert await list_scopes(jamie, failed_case_id) == ["open", "finished"]

    clock.advance(days=7)
    assert await list_scopes(jamie, failed_case_id) == ["finished"]


async def test_withdrawn_case_is_finished(jamie, riley, awaiting_case_id):
    await jamie.post_action(awaiting_case_id, "withdraw")

    assert await list_scopes(riley, awaiting_case_id) == ["finished"]


async def test_list_is_refused_once_the_session_has_ended(client, jamie, awaiting_case_id):
    await client.post("/auth/logout", json={"refreshToken": jamie.tokens["refreshToken"]})

    response = await jamie.get("/cases")

    assert response.status_code == 401
