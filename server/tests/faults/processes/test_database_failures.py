import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from gavelpaw.realtime.hub import MAX_CONCURRENT_SOCKET_READS
from tests.faults.invariants import select_rows
from tests.support.assertions import get_error, get_json, wait_until
from tests.support.payloads import build_complaint, build_one_phone_case, build_reply

CUT_CONNECTIONS_QUERY = """
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()"""


async def wait_for_readiness(deployment):
    await asyncio.gather(*(process.wait_until_ready() for process in deployment.processes))


@pytest.fixture(params=["fast", "immediate"])
def stop_database(request, cluster, deployment):
    @asynccontextmanager
    async def stop_and_restart():
        await asyncio.to_thread(cluster.stop, mode=request.param)
        try:
            yield
        finally:
            await asyncio.to_thread(cluster.start)
            await wait_for_readiness(deployment)

    return stop_and_restart


async def test_requests_get_503_while_the_database_is_down(jamie, stop_database):
    async with stop_database():
        responses = [
            await jamie.get("/cases"),
            await jamie.post("/cases", build_complaint()),
            await jamie.post("/auth/refresh", {"refreshToken": jamie.tokens["refreshToken"]}),
            await jamie.get("/readyz"),
        ]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


async def test_process_stays_live_while_the_database_is_down(client, stop_database):
    async with stop_database():
        response = await client.get("/healthz")

    assert response.status_code == 200


async def test_api_worker_and_socket_recover_after_a_restart(
    jamie, riley, awaiting_case_id, open_socket, stop_database
):
    socket = await open_socket(f"/cases/{awaiting_case_id}", jamie.access_token)
    await socket.receive(status="awaitingReply")

    async with stop_database():
        pass
    await riley.reply(awaiting_case_id)

    assert (await socket.receive(status="judged"))["verdict"]["isScored"]


async def test_verdict_produced_during_an_outage_is_delivered_afterwards(
    jamie, claimed_case_id, model_server, model_release, open_socket, stop_database
):
    socket = await open_socket(f"/cases/{claimed_case_id}", jamie.access_token)
    await socket.receive(status="judging")

    async with stop_database():
        model_release.set()
        await wait_until(lambda: model_server.get_calls("write_verdict"))

    assert (await socket.receive(status="judged"))["verdict"]["isScored"]


async def test_socket_gets_a_change_made_while_its_listener_was_cut(
    database, deployment, jamie, riley, awaiting_case_id, open_socket
):
    socket = await open_socket(f"/cases/{awaiting_case_id}", jamie.access_token)
    await socket.receive(status="awaitingReply")

    await select_rows(database, CUT_CONNECTIONS_QUERY)
    await post_with_retries(riley, f"/cases/{awaiting_case_id}/withdraw")
    await wait_for_readiness(deployment)

    assert (await socket.receive(status="withdrawn"))["withdrawalReason"] == "respondent"


async def test_connections_cut_during_writes_lose_and_repeat_nothing(
    database, deployment, sign_up, judge_queued_cases
):
    users = [await sign_up() for _ in range(10)]
    couples = list(zip(users[::2], users[1::2], strict=True))
    for complainant, respondent in couples:
        await respondent.link_with(complainant)

    async def run_trials(complainant, respondent):
        for _ in range(3):
            case = await post_with_retries(complainant, "/cases", build_complaint())
            await post_with_retries(respondent, f"/cases/{case['id']}/reply", build_reply())
            await post_with_retries(respondent, "/cases", build_one_phone_case())

    trials = asyncio.gather(*(run_trials(*couple) for couple in couples))
    for _ in range(5):
        await wait_for_transaction(database, unless_done=trials)
        await select_rows(database, CUT_CONNECTIONS_QUERY)
    await trials
    await wait_for_readiness(deployment)
    await judge_queued_cases()

    statuses = await select_rows(database, "SELECT status, count(*) FROM cases GROUP BY status")
    assert statuses == [("judged", 30)]


async def test_blocked_socket_reads_leave_connections_for_requests(
    database, deployment, transport, jamie, awaiting_case_id, open_socket
):
    transport.route_to(deployment.processes[0])
    waiting_query = "SELECT pid FROM pg_locks WHERE NOT granted"

    async with database.begin() as session:
        await session.execute(text("LOCK TABLE verdicts"))
        for _ in range(20):
            await open_socket(f"/cases/{awaiting_case_id}", jamie.access_token)
        await wait_until(lambda: select_rows(database, waiting_query))
        response = await jamie.get("/me")
        waiting_connections = await select_rows(database, waiting_query)

    assert response.status_code == 200
    assert len(waiting_connections) <= MAX_CONCURRENT_SOCKET_READS


async def wait_for_transaction(database, *, unless_done):
    async def has_writer():
        query = "SELECT pid FROM pg_stat_activity WHERE backend_xid IS NOT NULL"
        return unless_done.done() or await select_rows(database, query)

    await wait_until(has_writer)


async def post_with_retries(account, path, body=None):
    """Repeat the same request after each 503, as the app's Retry button does."""
    responses = []

    async def send_request():
        responses.append(await account.post(path, body))
        return responses[-1].status_code != 503

    await wait_until(send_request)
    return get_json(responses[-1])
