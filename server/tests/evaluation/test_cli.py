import asyncio

import pytest
from starlette.responses import Response

from gavelpaw.evaluation.cli import main
from gavelpaw.evaluation.dataset import Outcome, load_labelled_cases
from tests.fakes.model_server import ModelServer

CASE_COUNT = len(load_labelled_cases())


@pytest.fixture
async def model_server(monkeypatch):
    async with ModelServer() as server:
        monkeypatch.setenv("JUDGE_BASE_URL", server.base_url)
        monkeypatch.setenv("JUDGE_MODEL", "scripted")
        yield server


@pytest.fixture
def run_command(monkeypatch):
    def run(*arguments):
        monkeypatch.setattr("sys.argv", ["gavelpaw-evaluate", *arguments])
        return asyncio.to_thread(main)

    return run


async def test_command_shows_progress_and_prints_report(model_server, run_command, capsys):
    await run_command("--concurrency", "8")

    output = capsys.readouterr()
    assert f"{CASE_COUNT}/{CASE_COUNT}" in output.err
    assert f"100% ({CASE_COUNT}/{CASE_COUNT})" in output.out


async def test_verdicts_are_printed_with_names(model_server, run_command, capsys):
    await run_command("--concurrency", "8", "--print-verdicts")

    assert "Jamie promised and Riley waited." in capsys.readouterr().out


async def test_command_fails_with_cause_when_no_output_is_valid(model_server, run_command, capsys):
    model_server.script = lambda call: Response(status_code=404)

    with pytest.raises(SystemExit, match="No case got valid output"):
        await run_command("--concurrency", "8")

    assert "got HTTP 404" in capsys.readouterr().out


async def test_missing_address_is_named(run_command, monkeypatch):
    monkeypatch.delenv("JUDGE_BASE_URL", raising=False)

    with pytest.raises(SystemExit, match="JUDGE_BASE_URL: Field required"):
        await run_command()


def test_phrase_filter_flags_no_case_that_is_labelled_safe():
    safe_cases = [c for c in load_labelled_cases() if c.expected is not Outcome.SAFETY_RISK]

    assert [labelled.id for labelled in safe_cases if labelled.case.has_safety_phrase] == []
