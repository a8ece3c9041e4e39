"""Points the shared fixtures (`client`, `jamie`, `open_socket`, ...) at real server processes."""

import asyncio

import httpx
import pytest

from dev.database import create_database_if_missing
from gavelpaw.clock import get_system_time
from gavelpaw.database.engine import Database
from gavelpaw.database.migrate import upgrade_database
from gavelpaw.settings import DatabaseSettings
from tests.fakes.model_server import ModelServer
from tests.faults.deployment import BlockedResponse, Deployment, RoundRobinTransport
from tests.faults.invariants import (
    assert_balanced_wallets,
    assert_consistent_cases,
    wait_for_empty_queue,
)
from tests.faults.postgres_cluster import run_postgres_cluster
from tests.support.assertions import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.databases import delete_all_rows


@pytest.fixture(scope="session")
def cluster():
    with run_postgres_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
async def database_url(cluster):
    url = cluster.build_url("gavelpaw")
    await create_database_if_missing(url)
    await asyncio.to_thread(upgrade_database, url)
    return url


@pytest.fixture(scope="session")
async def shared_model_server():
    async with ModelServer() as server:
        yield server


@pytest.fixture(scope="session")
def shared_deployment(database_url, shared_model_server, tmp_path_factory):
    deployment = Deployment(
        database_url=database_url,
        model_url=shared_model_server.base_url,
        log_directory=tmp_path_factory.mktemp("server-logs"),
    )
    yield deployment
    deployment.kill()


@pytest.fixture
async def database(database_url):
    """Starts empty. After the test, no case may be stuck and every invariant must hold."""
    database = Database(DatabaseSettings(database_url=database_url))
    await delete_all_rows(database)
    yield database
    try:
        await wait_for_empty_queue(database)
        await assert_consistent_cases(database)
        await assert_balanced_wallets(database)
    finally:
        await database.close()


@pytest.fixture
def model_server(shared_model_server):
    shared_model_server.calls.clear()
    yield shared_model_server
    shared_model_server.script = lambda call: None


@pytest.fixture
async def deployment(shared_deployment, model_server):
    await shared_deployment.start_missing_processes()
    return shared_deployment


@pytest.fixture
def clock():
    return get_system_time


@pytest.fixture
def transport(deployment):
    return RoundRobinTransport(deployment.processes)


@pytest.fixture
async def client(transport, database):
    async with httpx.AsyncClient(
        transport=transport, base_url="http://127.0.0.1", timeout=WAIT_TIMEOUT_SECONDS
    ) as client:
        yield client


@pytest.fixture
def server_address(deployment):
    return deployment.processes[0].address


@pytest.fixture
def judge_queued_cases(database):
    return lambda: wait_for_empty_queue(database)


@pytest.fixture
def model_release(model_server, database):
    """Model calls block until this event is set."""
    release = asyncio.Event()
    model_server.script = lambda call: BlockedResponse(call, release)
    yield release
    release.set()


@pytest.fixture
async def claimed_case_id(model_server, model_release, jamie, riley):
    """A case whose worker is waiting for both of its scoring calls."""
    case_id = await jamie.file_complaint()
    await riley.reply(case_id)
    await wait_until(lambda: len(model_server.get_calls("score_statements")) == 2)
    return case_id
