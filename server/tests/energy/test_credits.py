import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from gavelpaw.energy.models import Purchase
from tests.support.assertions import get_error, get_json
from tests.support.databases import execute_statement


async def test_ad_adds_one(user):
    await user.set_balance(0)

    energy = get_json(await user.claim_ad())

    assert (energy["balance"], energy["remainingAdCount"]) == (1, 4)


async def test_sixth_ad_of_day_is_rejected(user):
    responses = await asyncio.gather(*(user.claim_ad() for _ in range(6)))

    assert [get_error(each) for each in responses if each.is_error] == [(409, "ad_limit_reached")]
    assert await user.read_balance() == 8


async def test_ad_allowance_restarts_at_midnight(clock, user):
    for _ in range(5):
        await user.claim_ad()
    clock.advance(hours=12)

    assert get_json(await user.claim_ad())["remainingAdCount"] == 4


async def test_repeated_reward_is_credited_once(user):
    reward_id = uuid4()

    responses = await asyncio.gather(*(user.claim_ad(reward_id) for _ in range(4)))

    assert {get_json(response)["balance"] for response in responses} == {4}


async def test_ad_at_cap_is_refused_and_not_counted(user):
    await user.set_balance(20)

    assert get_error(await user.claim_ad()) == (409, "energy_cap_reached")
    assert (await user.read("/energy"))["remainingAdCount"] == 5


async def test_coffee_adds_five_and_is_recorded(database, user):
    energy = get_json(await user.buy_coffee("fake-7"))

    columns = [Purchase.user_id, Purchase.store_transaction_id, Purchase.energy_added]
    assert energy["balance"] == 8
    assert (await execute_statement(database, select(*columns))).all() == [(user.id, "fake-7", 5)]


async def test_repeated_transaction_is_credited_once(user):
    responses = await asyncio.gather(*(user.buy_coffee() for _ in range(4)))

    assert {get_json(response)["balance"] for response in responses} == {8}


async def test_transaction_of_other_user_is_rejected(jamie, riley):
    await jamie.buy_coffee()

    assert get_error(await riley.buy_coffee()) == (403, "purchase_rejected")


async def test_unverified_transaction_is_rejected(user):
    assert get_error(await user.buy_coffee("made-up")) == (403, "purchase_rejected")


async def test_purchase_past_cap_can_be_sent_again_later(user):
    await user.set_balance(16)
    assert get_error(await user.buy_coffee()) == (409, "energy_cap_reached")

    await user.file_one_phone_case()
    assert get_json(await user.buy_coffee())["balance"] == 20


@pytest.mark.services(purchase_verifier=None)
async def test_purchases_are_unavailable_without_verifier(user):
    assert get_error(await user.buy_coffee()) == (503, "purchases_unavailable")
