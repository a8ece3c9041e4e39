import pytest

from gavelpaw.auth.models import AuthSession, SignInCode
from gavelpaw.cases.models import Statement
from gavelpaw.couples.models import StoredLinkCode
from gavelpaw.energy.models import AdReward
from gavelpaw.notifications.models import StoredNotification
from gavelpaw.operations import maintenance
from gavelpaw.operations.maintenance import run_maintenance
from gavelpaw.rate_limits.models import RateLimitCounter
from tests.support.databases import count_rows


async def test_unanswered_case_expires_and_loses_text(context, clock, jamie, awaiting_case_id):
    clock.advance(days=7)

    await run_maintenance(context)

    assert (await jamie.read_case(awaiting_case_id))["status"] == "expired"
    assert await count_rows(context.database, Statement) == 0


async def test_expiry_refunds_nothing(context, clock, jamie, awaiting_case_id):
    await jamie.set_balance(10)
    clock.advance(days=7)

    await run_maintenance(context)

    assert await jamie.read_balance() == 10


async def test_failed_case_keeps_text_for_7_days(context, clock, jamie, failed_case_id):
    clock.advance(days=7, seconds=-1)
    await run_maintenance(context)
    assert await count_rows(context.database, Statement) == 2

    clock.advance(seconds=1)
    await run_maintenance(context)
    assert await count_rows(context.database, Statement) == 0
    assert (await jamie.read_case(failed_case_id))["status"] == "failed"


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInCode, {"minutes": 10}),
        (RateLimitCounter, {"days": 1}),
        (StoredNotification, {"days": 7}),
        (StoredLinkCode, {"days": 8}),
        (AdReward, {"days": 30}),
        (AuthSession, {"days": 60}),
    ],
)
async def test_rows_are_pruned_after_retention(
    context, client, clock, jamie, judged_case_id, model, retention
):
    await jamie.claim_ad()
    await client.post("/auth/sign-in-codes", json={"email": jamie.email})

    clock.advance(**retention, seconds=-1)
    await run_maintenance(context)
    assert await count_rows(context.database, model) > 0

    clock.advance(seconds=1)
    await run_maintenance(context)
    assert await count_rows(context.database, model) == 0


async def test_backlog_larger_than_batch_is_pruned(context, clock, user, monkeypatch):
    monkeypatch.setattr(maintenance, "BATCH_SIZE", 2)
    for _ in range(5):
        await user.claim_ad()
    clock.advance(days=30)

    await run_maintenance(context)

    assert await count_rows(context.database, AdReward) == 0
