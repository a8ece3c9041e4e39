"""Fixtures on a real PostgreSQL. A test that requests none of them needs no database."""

import io
import logging

import httpx
import pytest

from dev.fakes import FakeMailSender, FakePurchaseVerifier
from gavelpaw.app import create_app
from gavelpaw.auth.passwords import PasswordHasher
from gavelpaw.context import AppContext
from gavelpaw.database.engine import Database
from gavelpaw.judging.worker import JudgingWorker
from gavelpaw.notifications.inbox import InboxPushSender
from gavelpaw.operations.logs import create_log_formatter, route_structlog_to_logging
from gavelpaw.settings import DatabaseSettings, Settings
from tests.fakes.fake_judge import MALFORMED_JSON, FakeJudge, build_verdict_json
from tests.support.accounts import Account
from tests.support.assertions import WAIT_TIMEOUT_SECONDS, get_json
from tests.support.clock import FakeClock
from tests.support.databases import create_migrated_database, delete_all_rows
from tests.support.payloads import build_sign_up
from tests.support.server import SocketClient, serve_app


def pytest_configure():
    # The default of structlog renders tracebacks with locals, which blocks the loop for seconds.
    route_structlog_to_logging()


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_database(database_url):
    database = Database(DatabaseSettings(database_url=database_url))
    yield database
    await database.close()


@pytest.fixture
async def database(shared_database):
    await delete_all_rows(shared_database)
    return shared_database


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def judge():
    return FakeJudge()


@pytest.fixture
def context(request, database_url, database, clock, judge):
    """`@pytest.mark.settings(...)` and `@pytest.mark.services(...)` override the defaults."""

    def get_overrides(marker_name):
        marker = request.node.get_closest_marker(marker_name)
        return marker.kwargs if marker else {}

    settings = Settings(
        database_url=database_url,
        secret_key="a-secret-key-that-only-the-tests-use",
        public_url="https://gavelpaw.example",
        shutdown_timeout_seconds=0.1,
        **get_overrides("settings"),
    )
    services = {
        "push_sender": InboxPushSender(database, clock=clock),
        "mail_sender": FakeMailSender(),
        "purchase_verifier": FakePurchaseVerifier(),
        "password_hasher": PasswordHasher(rounds=4),
    } | get_overrides("services")
    return AppContext(settings=settings, database=database, judge=judge, clock=clock, **services)


@pytest.fixture
async def client(context):
    """Calls the app in process, without its background tasks."""
    transport = httpx.ASGITransport(create_app(context))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
def sign_up(client, context):
    async def create_account(**overrides):
        body = build_sign_up(**overrides)
        tokens = get_json(await client.post("/auth/signup", json=body))
        return Account(client=client, context=context, email=body["email"], tokens=tokens)

    return create_account


@pytest.fixture
async def user(sign_up):
    """An unlinked user."""
    return await sign_up(displayName="Morgan")


@pytest.fixture
async def couple(sign_up):
    jamie, riley = await sign_up(displayName="Jamie"), await sign_up(displayName="Riley")
    await riley.link_with(jamie)
    return jamie, riley


@pytest.fixture
def jamie(couple):
    """The complainant of the case fixtures."""
    return couple[0]


@pytest.fixture
def riley(couple):
    """The respondent of the case fixtures."""
    return couple[1]


@pytest.fixture
def judge_queued_cases(context):
    async def run_worker_once():
        worker = JudgingWorker(context)
        await worker.start_jobs(limit=context.settings.judge_concurrency)
        await worker.drain(timeout_seconds=WAIT_TIMEOUT_SECONDS)

    return run_worker_once


@pytest.fixture
def run_trial(judge, judge_queued_cases):
    async def file_reply_and_judge(complainant, respondent, *, fault_a=60, outputs=None):
        judge.outputs += outputs or [build_verdict_json(fault_a)]
        case_id = await complainant.file_complaint(privateNote="Note of side A")
        await respondent.reply(case_id, privateNote="Note of side B")
        await judge_queued_cases()
        return case_id

    return file_reply_and_judge


@pytest.fixture
async def awaiting_case_id(jamie):
    return await jamie.file_complaint(privateNote="Note of side A")


@pytest.fixture
async def judging_case_id(riley, awaiting_case_id):
    await riley.reply(awaiting_case_id, privateNote="Note of side B")
    return awaiting_case_id


@pytest.fixture
async def judged_case_id(jamie, riley, run_trial):
    return await run_trial(jamie, riley)


@pytest.fixture
async def failed_case_id(jamie, riley, run_trial):
    return await run_trial(jamie, riley, outputs=[MALFORMED_JSON, MALFORMED_JSON])


@pytest.fixture
async def server_address(context):
    """A real server with its worker and listener, on the same context as `client`."""
    async with serve_app(create_app(context)) as address:
        yield address


@pytest.fixture
async def open_socket(server_address):
    sockets = []

    async def open_and_track(path, access_token=None):
        sockets.append(await SocketClient.open(server_address, path, access_token=access_token))
        return sockets[-1]

    yield open_and_track
    for socket in sockets:
        await socket.connection.close()


@pytest.fixture
def log_output():
    """Everything that the server logs, in the production format."""
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(create_log_formatter())
    logger = logging.getLogger("gavelpaw")
    logger.addHandler(handler)
    logger.setLevel(logging.DEBUG)
    yield handler.stream
    logger.removeHandler(handler)
    logger.setLevel(logging.NOTSET)
