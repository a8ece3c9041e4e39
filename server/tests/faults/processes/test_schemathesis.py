import asyncio
import sys
from pathlib import Path

from gavelpaw.energy.models import AdReward
from tests.faults.server_process import SERVER_DIRECTORY
from tests.support.databases import count_rows

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


async def test_generated_requests_get_only_declared_responses(
    database, server_address, jamie, riley, run_trial, tmp_path
):
    await run_trial(jamie, riley)
    await riley.file_complaint()
    await jamie.buy_coffee()

    schemathesis = await asyncio.create_subprocess_exec(
        # The script's own shebang can be relative to the server directory.
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        SERVER_DIRECTORY / "openapi.json",
        f"--url=http://{server_address}",
        f"--header=Authorization: Bearer {jamie.access_token}",
        f"--checks={','.join(CHECKS)}",
        "--phases=coverage,fuzzing",
        "--max-examples=20",
        "--seed=1",
        "--max-redirects=0",
        "--request-timeout=60",
        "--suppress-health-check=too_slow",
        # It takes no input, and would turn every later response into 401.
        "--exclude-operation-id=delete_account",
        "--exclude-tag=sockets",
        cwd=tmp_path,
        env={"NO_COLOR": "1", "PYTHONUTF8": "1"},
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await schemathesis.communicate()

    assert schemathesis.returncode == 0, report.decode()
    assert await count_rows(database, AdReward) > 0, "No generated request was authenticated."
