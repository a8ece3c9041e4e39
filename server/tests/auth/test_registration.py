import pytest

from gavelpaw.users.models import User
from tests.support.assertions import get_error
from tests.support.databases import count_rows, dump_database
from tests.support.payloads import PASSWORD, build_sign_up


async def test_sign_up_returns_tokens_for_new_account(client):
    response = await client.post("/auth/signup", json=build_sign_up(email="jamie@example.com"))

    tokens = response.json()
    profile = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert response.status_code == 201
    assert profile.json() == {
        "id": tokens["userId"],
        "email": "jamie@example.com",
        "displayName": "Jamie",
        "pushEnabled": True,
        "timeZone": "UTC",
        "partner": None,
    }


@pytest.mark.parametrize("birth_year", [2014, 2027, 2090])
async def test_age_under_14_is_refused(client, birth_year):
    response = await client.post("/auth/signup", json=build_sign_up(birthYear=birth_year))

    assert get_error(response) == (403, "underage")


async def test_age_14_is_accepted(client):
    response = await client.post("/auth/signup", json=build_sign_up(birthYear=2013))

    assert response.status_code == 201


async def test_age_uses_year_in_own_time_zone(client, clock):
    clock.set("2026-12-31T20:00:00Z")
    body = build_sign_up(birthYear=2013, timeZone="Asia/Seoul")

    assert (await client.post("/auth/signup", json=body)).status_code == 201


async def test_underage_sign_up_stores_nothing(client, database):
    empty_dump = await dump_database(database)

    await client.post("/auth/signup", json=build_sign_up(birthYear=2014))

    assert await dump_database(database) == empty_dump


async def test_email_ignores_case_and_surrounding_spaces(client, database, sign_up):
    await sign_up(email="jamie@example.com")

    response = await client.post("/auth/signup", json=build_sign_up(email=" Jamie@Example.COM "))

    assert get_error(response) == (409, "email_taken")
    assert await count_rows(database, User) == 1


@pytest.mark.parametrize(
    ("field", "value", "reason"),
    [
        ("password", "x" * 7, "string_too_short"),
        ("password", "x" * 129, "string_too_long"),
        ("displayName", "   ", "string_too_short"),
        ("displayName", "x" * 21, "string_too_long"),
        ("email", "jamie", "string_pattern_mismatch"),
        ("email", "a@example.com\nbcc:b@example.com", "string_pattern_mismatch"),
        ("email", "a@example.com,b@example.com", "string_pattern_mismatch"),
        ("timeZone", "Mars/Olympus", "unknown_time_zone"),
        ("birthYear", 95, "greater_than_equal"),
    ],
)
async def test_invalid_field_is_named(client, field, value, reason):
    response = await client.post("/auth/signup", json=build_sign_up(**{field: value}))

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == {field: reason}


async def test_password_is_stored_as_bcrypt_hash(database, user):
    dump = await dump_database(database)

    assert "$bcrypt-sha256$" in dump
    assert PASSWORD not in dump


@pytest.mark.settings(signup_limit_per_hour=1)
async def test_sign_ups_are_limited_per_address(client, user):
    response = await client.post("/auth/signup", json=build_sign_up())

    assert get_error(response) == (429, "rate_limited")
