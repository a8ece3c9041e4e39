import asyncio

import pytest
from jose import jwt

from gavelpaw.app import create_app
from tests.support.assertions import get_error, get_json

UNAUTHORIZED = (401, "unauthorized")


async def refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_access_token_lasts_15_minutes(client, clock, user):
    clock.advance(minutes=14, seconds=59)
    assert (await get_profile(client, user.tokens["accessToken"])).status_code == 200

    clock.advance(seconds=1)
    assert get_error(await get_profile(client, user.tokens["accessToken"])) == UNAUTHORIZED


async def test_refresh_token_expires_after_60_days(client, clock, user):
    clock.advance(days=60)

    assert get_error(await refresh(client, user.tokens)) == UNAUTHORIZED


async def test_refresh_extends_session(client, clock, user):
    clock.advance(days=59)
    tokens = get_json(await refresh(client, user.tokens))
    clock.advance(days=59)

    assert (await refresh(client, tokens)).status_code == 200


async def test_replaying_previous_refresh_token_returns_current_one(client, clock, user):
    current = get_json(await refresh(client, user.tokens))
    clock.advance(minutes=1)

    replayed = get_json(await refresh(client, user.tokens))

    assert replayed["refreshToken"] == current["refreshToken"] != user.tokens["refreshToken"]


async def test_concurrent_refreshes_return_same_token(client, user):
    responses = await asyncio.gather(*(refresh(client, user.tokens) for _ in range(8)))

    assert len({get_json(response)["refreshToken"] for response in responses}) == 1


async def test_replaying_older_refresh_token_revokes_session(client, user):
    previous = get_json(await refresh(client, user.tokens))
    current = get_json(await refresh(client, previous))

    assert get_error(await refresh(client, user.tokens)) == UNAUTHORIZED
    assert get_error(await refresh(client, current)) == UNAUTHORIZED


async def test_logout_revokes_access_token_at_once(client, user):
    await client.post("/auth/logout", json={"refreshToken": user.tokens["refreshToken"]})

    assert get_error(await user.get("/me")) == UNAUTHORIZED


async def test_logged_out_session_gets_401_from_every_authenticated_route(
    client, context, jamie, judged_case_id
):
    routes = [
        (method, path.format(caseId=judged_case_id, code="ABC123"))
        for path, operations in create_app(context).openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation and path != "/metrics"  # The metrics route takes its own token.
    ]
    await client.post("/auth/logout", json={"refreshToken": jamie.tokens["refreshToken"]})

    errors = {route: get_error(await jamie.request(*route, {})) for route in routes}

    assert ("get", "/cases") in errors
    assert errors == dict.fromkeys(routes, UNAUTHORIZED)


async def test_logout_with_invalid_token_succeeds(client):
    assert (await client.post("/auth/logout", json={"refreshToken": "x"})).status_code == 204


async def test_tokens_are_not_interchangeable(client, user):
    swapped = {"refreshToken": user.tokens["accessToken"]}

    assert get_error(await get_profile(client, user.tokens["refreshToken"])) == UNAUTHORIZED
    assert get_error(await refresh(client, swapped)) == UNAUTHORIZED


@pytest.mark.parametrize("claim", ["exp", "aud", "sub", "sid"])
async def test_token_without_required_claim_is_refused(client, context, user, claim):
    claims = jwt.get_unverified_claims(user.access_token)
    del claims[claim]
    token = jwt.encode(claims, context.settings.secret_key.get_secret_value())

    assert get_error(await get_profile(client, token)) == UNAUTHORIZED


async def test_token_signed_with_other_key_is_refused(client, user):
    token = jwt.encode(jwt.get_unverified_claims(user.access_token), "another key")

    assert get_error(await get_profile(client, token)) == UNAUTHORIZED


async def test_request_without_token_is_refused(client):
    assert get_error(await client.get("/me")) == UNAUTHORIZED
