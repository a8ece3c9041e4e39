import asyncio

import pytest
from sqlalchemy import func, select, update

from gavelpaw.cases.models import Case
from tests.faults.invariants import select_rows
from tests.support.assertions import wait_until
from tests.support.databases import execute_statement
from tests.support.server import SocketClient

SERVICE_RESTART_CLOSE_CODE = 1012


@pytest.fixture
def claimant_and_other(deployment, model_server, transport, claimed_case_id):
    """The process that is judging the case, and the other one, which gets every later request."""
    claimant, other = deployment.split_by_caller(model_server.calls[0])
    transport.route_to(other)
    return claimant, other


async def send_sigterm(server):
    server.process.terminate()
    await wait_until(lambda: server.find_listening_port() is None)


async def wait_for_exit(server):
    await wait_until(lambda: not server.is_running)


async def test_other_process_finishes_the_case_after_sigkill(
    jamie, claimed_case_id, claimant_and_other, model_release
):
    claimant, other = claimant_and_other
    path = f"/cases/{claimed_case_id}"
    socket = await SocketClient.open(other.address, path, access_token=jamie.access_token)

    async with socket.connection:
        claimant.kill()
        model_release.set()

        assert (await socket.receive(status="judged"))["verdict"]["isScored"]


async def test_suspended_process_does_not_overwrite_the_verdict_of_its_successor(
    database, jamie, claimed_case_id, claimant_and_other, model_server, model_release
):
    claimant, _ = claimant_and_other
    claimant.process.suspend()
    model_server.script = lambda call: None

    async def expire_lease_until_judged():
        is_first_claim = Case.attempt_number == 1
        await execute_statement(
            database, update(Case).where(is_first_claim).values(lease_expires_at=func.now())
        )
        return (await jamie.read_case(claimed_case_id))["status"] == "judged"

    try:
        await wait_until(expire_lease_until_judged)
        expected = await jamie.read_case(claimed_case_id)
    finally:
        claimant.process.resume()
    model_release.set()
    claimant.process.terminate()  # It finishes its job before it exits.
    await wait_for_exit(claimant)

    assert len(model_server.get_calls("write_verdict")) == 2
    assert await jamie.read_case(claimed_case_id) == expected


async def test_sigterm_finishes_the_running_job(
    jamie, claimed_case_id, claimant_and_other, model_server, model_release
):
    claimant, _ = claimant_and_other

    await send_sigterm(claimant)
    model_release.set()
    await wait_for_exit(claimant)

    assert (await jamie.read_case(claimed_case_id))["status"] == "judged"
    assert len(model_server.get_calls("score_statements")) == 2


async def test_sigterm_answers_the_running_request(
    database, deployment, transport, riley, awaiting_case_id
):
    server = deployment.processes[0]
    transport.route_to(server)

    async with database.begin() as session:
        await session.execute(select(Case).with_for_update())
        reply = asyncio.create_task(riley.reply(awaiting_case_id))
        await wait_until(
            lambda: select_rows(database, "SELECT pid FROM pg_locks WHERE NOT granted")
        )
        await send_sigterm(server)
    await wait_for_exit(server)

    assert (await reply)["status"] == "judging"


async def test_sigterm_tells_sockets_to_reconnect(deployment, user, open_socket):
    server = deployment.processes[0]
    socket = await open_socket("/events", user.access_token)
    await socket.receive(type="connected")

    server.process.terminate()
    await wait_for_exit(server)

    assert await socket.receive_close_code() == SERVICE_RESTART_CLOSE_CODE
