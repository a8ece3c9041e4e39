import re

import pytest

from tests.support.assertions import get_error, get_json
from tests.support.databases import dump_database

INVALID_CODE = (400, "invalid_sign_in_code")


class FailingMailSender:
    async def send(self, **_):
        raise ConnectionError


async def request_code(client, email):
    return await client.post("/auth/sign-in-codes", json={"email": email})


@pytest.fixture
async def code(client, context, user):
    await request_code(client, user.email)
    return re.search(r"\d{6}", context.mail_sender.inbox[user.email][-1].body).group()


@pytest.fixture
def wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
def verify(client, user):
    async def post_verification(code, **fields):
        body = {"email": user.email, "code": code, **fields}
        return await client.post("/auth/sign-in-codes/verify", json=body)

    return post_verification


async def test_emailed_code_signs_in(user, code, verify):
    assert get_json(await verify(code))["userId"] == str(user.id)


async def test_unknown_email_gets_202_and_no_mail(client, context):
    response = await request_code(client, "nobody@example.com")

    assert response.status_code == 202
    assert not context.mail_sender.inbox


async def test_code_is_stored_hashed(database, code):
    assert f"'{code}'" not in await dump_database(database)


async def test_code_works_once(code, verify):
    await verify(code)

    assert get_error(await verify(code)) == INVALID_CODE


async def test_code_expires_after_10_minutes(clock, code, verify):
    clock.advance(minutes=10)

    assert get_error(await verify(code)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_tries(code, wrong_code, verify, failure_count, expected_status):
    for _ in range(failure_count):
        await verify(wrong_code)

    assert (await verify(code)).status_code == expected_status


async def test_new_password_is_set_and_ends_other_sessions(client, user, code, verify):
    await verify(code, newPassword="a brand new password")

    login = {"email": user.email, "password": "a brand new password"}
    assert (await client.post("/auth/login", json=login)).status_code == 200
    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_sign_in_without_new_password_ends_other_sessions(client, user, code, verify):
    tokens = get_json(await verify(code))

    profile = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert profile.status_code == 200
    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_wrong_code_ends_no_session(user, wrong_code, verify):
    await verify(wrong_code)

    assert (await user.get("/me")).status_code == 200


async def test_wrong_code_does_not_set_password(client, user, wrong_code, verify):
    await verify(wrong_code, newPassword="a brand new password")

    login = {"email": user.email, "password": "a brand new password"}
    assert (await client.post("/auth/login", json=login)).status_code == 401


async def test_sixth_code_request_of_hour_is_rate_limited(client):
    responses = [await request_code(client, "nobody@example.com") for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


@pytest.mark.services(mail_sender=None)
async def test_codes_are_unavailable_without_mail_sender(client, user):
    assert get_error(await request_code(client, user.email)) == (503, "sign_in_codes_unavailable")


@pytest.mark.services(mail_sender=FailingMailSender())
async def test_mail_failure_does_not_reveal_account(client, user):
    assert (await request_code(client, user.email)).status_code == 202
