import dataclasses

import httpx
import pytest

from gavelpaw.app import create_app
from gavelpaw.database.engine import Database
from gavelpaw.settings import DatabaseSettings
from tests.support.assertions import get_error
from tests.support.databases import generate_database_url

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def client_without_database(context):
    database = Database(DatabaseSettings(database_url=generate_database_url()))
    transport = httpx.ASGITransport(create_app(dataclasses.replace(context, database=database)))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


async def get_metrics(client, token):
    return await client.get("/metrics", headers={"Authorization": f"Bearer {token}"})


async def test_liveness_needs_no_database(client_without_database):
    assert (await client_without_database.get("/healthz")).json() == {"status": "ok"}


async def test_running_server_is_ready(client, server_address):
    assert (await client.get("/readyz")).json() == {"status": "ok"}


async def test_server_without_listener_is_not_ready(client):
    assert get_error(await client.get("/readyz")) == UNAVAILABLE


async def test_request_gets_503_and_not_401_without_database(client_without_database, user):
    headers = {"Authorization": f"Bearer {user.access_token}"}

    assert get_error(await client_without_database.get("/me", headers=headers)) == UNAVAILABLE


async def test_metrics_are_hidden_by_default(client):
    assert (await client.get("/metrics")).status_code == 404


@pytest.mark.settings(metrics_token="scraper-token")
async def test_metrics_are_hidden_from_users(client, user):
    assert (await get_metrics(client, user.access_token)).status_code == 404


@pytest.mark.settings(metrics_token="scraper-token")
async def test_metrics_report_queue_latency_and_failures(client, user, failed_case_id):
    await user.file_one_phone_case()

    lines = (await get_metrics(client, "scraper-token")).text.splitlines()

    assert {
        "gavelpaw_judging_queue_depth 1.0",
        "gavelpaw_judge_duration_seconds_count 1.0",
        "gavelpaw_judge_failures_total 1.0",
    } <= set(lines)
