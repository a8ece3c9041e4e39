import os
import subprocess
import sys

import pytest

from dev.seed import SEED_EMAILS, SEED_PASSWORD, seed_couple, seed_database
from gavelpaw.users.models import User
from tests.support.accounts import Account
from tests.support.assertions import get_json
from tests.support.databases import count_rows


@pytest.fixture
async def seeded_user(client, context, clock):
    async with context.database.begin() as session:
        await seed_couple(session, now=clock())
    login = {"email": SEED_EMAILS[0], "password": SEED_PASSWORD}
    tokens = get_json(await client.post("/auth/login", json=login))
    return Account(client=client, context=context, email=login["email"], tokens=tokens)


async def test_seed_has_history(seeded_user):
    assert await seeded_user.read("/board") == {
        "caseCount": 12,
        "viewerLossCount": 6,
        "partnerLossCount": 4,
        "drawCount": 2,
        "reconciledCount": 9,
        "recentViewerFaults": [70, 35, 50, 65, 40, 80, 30, 55, 50, 60, 45, 60],
    }


async def test_seed_has_waiting_case_new_verdict_and_full_energy(seeded_user):
    page = await seeded_user.read("/cases", scope="open")

    assert [item["status"] for item in page["items"]] == ["awaitingReply", "judged"]
    assert await seeded_user.read_balance() == 3


async def test_database_with_users_is_not_seeded(context, user):
    await seed_database(context.settings)

    assert await count_rows(context.database, User) == 1


def test_unreachable_server_gives_one_line(tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        env=os.environ | {"DATABASE_URL": f"postgresql:///gavelpaw_dev?host={tmp_path}"},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert (result.returncode, "DATABASE_URL" in line) == (1, True)
