"""Twenty requests at once, alternating between two processes."""

import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from starlette.responses import Response

from gavelpaw.auth.tokens import decode_token
from tests.support.assertions import get_json
from tests.support.payloads import build_complaint, build_one_phone_case, build_reply

REQUEST_COUNT = 20


async def count_outcomes(requests):
    responses = await asyncio.gather(*requests)
    return Counter("ok" if item.is_success else item.json()["code"] for item in responses)


async def test_one_link_code_links_one_user(sign_up, user):
    code = await user.issue_link_code()
    invitees = await asyncio.gather(*(sign_up() for _ in range(REQUEST_COUNT)))

    outcomes = await count_outcomes(invitee.post("/links", {"code": code}) for invitee in invitees)

    assert outcomes == {"ok": 1, "link_code_used": 19}


async def test_one_user_confirming_many_codes_gets_one_partner(sign_up, user):
    inviters = await asyncio.gather(*(sign_up() for _ in range(REQUEST_COUNT)))
    codes = [await inviter.issue_link_code() for inviter in inviters]

    outcomes = await count_outcomes(user.post("/links", {"code": code}) for code in codes)

    assert outcomes == {"ok": 1, "already_linked": 19}


async def test_both_partners_filing_opens_one_case(jamie, riley):
    partners = [jamie, riley, riley, jamie] * 5

    outcomes = await count_outcomes(item.post("/cases", build_complaint()) for item in partners)

    assert outcomes == {"ok": 1, "open_case_exists": 19}
    assert await jamie.read_balance() + await riley.read_balance() == 5


@pytest.mark.parametrize("build_case", [build_complaint, build_one_phone_case])
async def test_same_case_id_is_stored_and_charged_once(jamie, build_case):
    body = build_case()

    outcomes = await count_outcomes(jamie.post("/cases", body) for _ in range(REQUEST_COUNT))

    assert outcomes == {"ok": 20}
    assert await jamie.list_case_ids() == [body["id"]]
    assert await jamie.read_balance() == 2


async def test_different_cases_cannot_overdraw_the_wallet(user):
    bodies = [build_one_phone_case() for _ in range(REQUEST_COUNT)]

    outcomes = await count_outcomes(user.post("/cases", body) for body in bodies)

    assert outcomes == {"ok": 3, "insufficient_energy": 17}


async def test_same_reply_is_judged_once(riley, awaiting_case_id, model_server, judge_queued_cases):
    path = f"/cases/{awaiting_case_id}/reply"

    outcomes = await count_outcomes(riley.post(path, build_reply()) for _ in range(REQUEST_COUNT))
    await judge_queued_cases()

    assert outcomes == {"ok": 20}
    assert len(model_server.get_calls("write_verdict")) == 1


async def test_same_retry_is_charged_once(jamie, model_server, judge_queued_cases):
    model_server.script = lambda call: Response("malformed")
    case_id = await jamie.file_one_phone_case()
    await judge_queued_cases()
    model_server.script = lambda call: None
    assert await jamie.read_balance() == 3

    path = f"/cases/{case_id}/retry"
    outcomes = await count_outcomes(jamie.post(path) for _ in range(REQUEST_COUNT))

    assert outcomes == {"ok": 20}
    assert await jamie.read_balance() == 2


async def test_same_reward_id_is_credited_once(user):
    reward_id = uuid4()

    outcomes = await count_outcomes(user.claim_ad(reward_id) for _ in range(REQUEST_COUNT))

    assert outcomes == {"ok": 20}
    assert await user.read_balance() == 4


async def test_ten_different_ads_sent_twice_credit_five(user):
    reward_ids = sorted([uuid4() for _ in range(10)] * 2)

    outcomes = await count_outcomes(user.claim_ad(reward_id) for reward_id in reward_ids)

    assert outcomes == {"ok": 10, "ad_limit_reached": 10}
    assert await user.read_balance() == 8


async def test_same_transaction_id_is_credited_once(user):
    outcomes = await count_outcomes(user.buy_coffee() for _ in range(REQUEST_COUNT))

    assert outcomes == {"ok": 20}
    assert await user.read_balance() == 8


async def test_same_transaction_id_is_credited_to_one_user(sign_up):
    buyers = await asyncio.gather(*(sign_up() for _ in range(REQUEST_COUNT)))

    outcomes = await count_outcomes(buyer.buy_coffee() for buyer in buyers)

    assert outcomes == {"ok": 1, "purchase_rejected": 19}


async def test_same_refresh_token_rotates_the_session_once(client, context, user):
    body = {"refreshToken": user.tokens["refreshToken"]}

    responses = await asyncio.gather(
        *(client.post("/auth/refresh", json=body) for _ in range(REQUEST_COUNT))
    )

    tokens = [get_json(response)["refreshToken"] for response in responses]
    assert {decode_token(context, token, audience="refresh").generation for token in tokens} == {1}
    assert (await user.get("/me")).is_success
