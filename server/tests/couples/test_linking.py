import asyncio

import pytest

from gavelpaw.couples import link_codes
from tests.support.assertions import get_error, get_json


@pytest.fixture
async def inviter(sign_up):
    return await sign_up(displayName="Casey")


@pytest.fixture
async def code(inviter):
    return await inviter.issue_link_code()


async def submit_code(account, code):
    return await account.post("/links", {"code": code})


async def test_code_comes_with_deadline_and_invite_url(user):
    body = get_json(await user.post("/links/code"))

    assert body["expiresAt"] == "2027-01-12T12:00:00Z"
    assert body["inviteUrl"] == f"https://gavelpaw.example/invite/{body['code']}"


async def test_current_code_is_returned_until_it_expires(clock, inviter, code):
    clock.advance(hours=23)
    assert await inviter.issue_link_code() == code

    clock.advance(hours=1)
    assert await inviter.issue_link_code() != code


async def test_taken_code_is_not_issued_twice(user, code, monkeypatch):
    monkeypatch.setattr(link_codes, "generate_code", iter([code, "ABC123"]).__next__)

    assert await user.issue_link_code() == "ABC123"


async def test_lookup_names_inviter_without_linking(user, code):
    assert await user.read(f"/links/{code.lower()}") == {"displayName": "Casey"}
    assert (await user.read("/me"))["partner"] is None


async def test_both_users_see_partner_after_linking(user, inviter, code):
    profile = get_json(await submit_code(user, code))

    assert profile["partner"] == {"displayName": "Casey", "linkedAt": "2027-01-11T12:00:00Z"}
    assert (await inviter.read("/me"))["partner"]["displayName"] == "Morgan"


async def test_repeated_link_request_succeeds(user, code):
    first = await submit_code(user, code)

    assert get_json(await submit_code(user, code)) == first.json()


async def test_code_expires_after_24_hours(clock, user, code):
    clock.advance(hours=24)

    assert get_error(await submit_code(user, code)) == (410, "link_code_expired")


async def test_code_works_once(user, code):
    await submit_code(user, code)
    await user.unlink()

    assert get_error(await submit_code(user, code)) == (410, "link_code_used")


async def test_one_of_concurrent_users_gets_code(sign_up, code):
    accounts = [await sign_up() for _ in range(5)]

    responses = await asyncio.gather(*(submit_code(account, code) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410, 410]


async def test_own_code_is_refused(inviter, code):
    assert get_error(await submit_code(inviter, code)) == (409, "own_link_code")


async def test_unknown_code_is_refused(user):
    assert get_error(await submit_code(user, "ABC123")) == (404, "link_code_invalid")


async def test_linked_user_cannot_link_again(jamie, code):
    assert get_error(await submit_code(jamie, code)) == (409, "already_linked")


async def test_linked_user_gets_no_code(jamie):
    assert get_error(await jamie.post("/links/code")) == (409, "already_linked")


async def test_code_of_linked_user_is_refused(sign_up, user, inviter, code):
    await inviter.link_with(await sign_up())

    assert get_error(await submit_code(user, code)) == (409, "partner_already_linked")


async def test_code_shared_before_link_does_not_outlive_unlinking(user, inviter, code):
    await inviter.link_with(user)
    await inviter.unlink()

    assert get_error(await submit_code(user, code)) == (410, "link_code_expired")


async def test_guesses_are_limited_per_user(user, code):
    for _ in range(link_codes.USER_LIMIT.max_attempts):
        await user.get("/links/ABC123")

    assert get_error(await submit_code(user, code)) == (429, "rate_limited")
