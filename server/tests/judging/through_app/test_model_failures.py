import pytest

from gavelpaw.judging.errors import JudgingError
from tests.judging.model_scripts import FAILURES, fail_first_calls

# Above the daily top-up and below the cap, so that a second refund would show.
INITIAL_BALANCE = 10

FAILURE_NAMES = [
    pytest.param("timeout", marks=pytest.mark.settings(judge_timeout_seconds=2)),
    *sorted(FAILURES.keys() - {"timeout"}),
]


@pytest.fixture(autouse=True)
async def set_initial_balance(jamie):
    await jamie.set_balance(INITIAL_BALANCE)


async def read_status_and_balance(account, case_id):
    return (await account.read_case(case_id))["status"], await account.read_balance()


@pytest.mark.parametrize("step", ["score_statements", "classify_note", "write_verdict"])
@pytest.mark.parametrize("failure", FAILURE_NAMES)
async def test_one_failure_is_retried(model_server, jamie, run_model_trial, failure, step):
    model_server.script = fail_first_calls(step, FAILURES[failure], count=1)

    case_id = await run_model_trial(note_a="A note.")

    assert await read_status_and_balance(jamie, case_id) == ("judged", INITIAL_BALANCE - 1)
    assert len(model_server.get_calls(step)) >= (3 if step == "score_statements" else 2)


@pytest.mark.parametrize("failure", FAILURE_NAMES)
async def test_two_failures_refund_once(
    model_server, jamie, run_model_trial, judge_queued_cases, failure
):
    model_server.script = fail_first_calls("write_verdict", FAILURES[failure], count=2)

    case_id = await run_model_trial()
    await judge_queued_cases()

    assert await read_status_and_balance(jamie, case_id) == ("failed", INITIAL_BALANCE)
    assert len(model_server.get_calls("write_verdict")) == 2


async def test_one_refused_connection_is_retried(
    model_server, judge, jamie, run_model_trial, monkeypatch
):
    make_attempt = judge.judge

    async def start_server_after_failure(case):
        try:
            return await make_attempt(case)
        except JudgingError:
            model_server.start()
            raise

    await model_server.stop()
    monkeypatch.setattr(judge, "judge", start_server_after_failure)

    case_id = await run_model_trial()

    assert await read_status_and_balance(jamie, case_id) == ("judged", INITIAL_BALANCE - 1)


async def test_two_refused_connections_refund_once(
    model_server, jamie, run_model_trial, judge_queued_cases
):
    await model_server.stop()

    case_id = await run_model_trial()
    await judge_queued_cases()

    assert await read_status_and_balance(jamie, case_id) == ("failed", INITIAL_BALANCE)
