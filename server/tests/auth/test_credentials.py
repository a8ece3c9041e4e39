import httpx
import pytest

from gavelpaw.app import create_app
from tests.support.assertions import get_error, get_json
from tests.support.payloads import PASSWORD

NEW_PASSWORD = "a different password"


async def log_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


@pytest.fixture
def log_in_from(context):
    app = create_app(context)

    async def log_in_from_address(address, email, password=PASSWORD):
        transport = httpx.ASGITransport(app, client=(address, 1))
        async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
            return await log_in(client, email, password)

    return log_in_from_address


async def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user.post("/me/password", body)


async def test_login_accepts_email_in_any_case(client, user):
    response = await log_in(client, f" {user.email.upper()} ")

    assert get_json(response)["userId"] == str(user.id)


async def test_wrong_password_and_unknown_email_get_same_response(client, user):
    wrong_password = await log_in(client, user.email, "wrong")
    unknown_email = await log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_characters_after_72_bytes_count(client, sign_up):
    user = await sign_up(password="x" * 100 + "a")

    assert get_error(await log_in(client, user.email, "x" * 100 + "b"))[0] == 401


async def test_password_matches_in_either_unicode_form(client, sign_up):
    user = await sign_up(password="caf\u00e9 au lait")

    assert (await log_in(client, user.email, "cafe\u0301 au lait")).status_code == 200


async def test_eleventh_guess_is_rate_limited_even_if_correct(client, user):
    for _ in range(10):
        await log_in(client, user.email, "wrong")

    response = await log_in(client, user.email)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


async def test_guesses_from_one_address_do_not_block_another(log_in_from, user):
    for _ in range(101):
        await log_in_from("203.0.113.1", user.email, "wrong")

    assert (await log_in_from("203.0.113.2", user.email)).status_code == 200


@pytest.mark.parametrize(("guess_count", "expected_status"), [(99, 200), (100, 429)])
async def test_email_allows_100_guesses_from_all_addresses(
    log_in_from, user, guess_count, expected_status
):
    for index in range(guess_count):
        await log_in_from(f"203.0.113.{index}", user.email, "wrong")

    assert (await log_in_from("198.51.100.1", user.email)).status_code == expected_status


async def test_successful_logins_do_not_use_up_guesses(client, user):
    responses = [await log_in(client, user.email) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.settings(login_limit_per_hour=1)
async def test_logins_are_limited_per_address(client):
    await log_in(client, "first@example.com")

    assert get_error(await log_in(client, "second@example.com")) == (429, "rate_limited")


async def test_no_connection_is_held_while_hashing(client, context, user, monkeypatch):
    database, verify = context.database, context.password_hasher.verify
    held_counts = []

    async def record_and_verify(*arguments):
        engines = [database.autocommit_engine, database.transaction_engine]
        held_counts.extend(engine.pool.checkedout() for engine in engines)
        return await verify(*arguments)

    monkeypatch.setattr(context.password_hasher, "verify", record_and_verify)
    await log_in(client, user.email)

    assert held_counts == [0, 0]


async def test_password_change_replaces_password(client, user):
    await change_password(user)

    assert (await log_in(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await log_in(client, user.email, PASSWORD)).status_code == 401


async def test_password_change_ends_earlier_sessions_and_starts_one(client, user):
    tokens = get_json(await change_password(user))

    profile = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert profile.status_code == 200
    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_password_change_requires_current_password(user):
    assert get_error(await change_password(user, "wrong")) == (403, "wrong_password")
