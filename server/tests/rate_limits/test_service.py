import asyncio

import pytest
from starlette.requests import Request

from gavelpaw.errors import ApiError
from gavelpaw.rate_limits.client_address import get_client_address
from gavelpaw.rate_limits.service import RateLimit, count_attempt
from tests.support.databases import dump_database

LIMIT = RateLimit("test", max_attempts=3)


async def count_allowed_attempts(context, *, subject="jamie@example.com"):
    attempts = (count_attempt(context, LIMIT, subject=subject) for _ in range(10))
    return (await asyncio.gather(*attempts, return_exceptions=True)).count(None)


async def test_limit_is_exact_under_concurrency(context):
    assert await count_allowed_attempts(context) == 3


async def test_subjects_have_separate_counters(context):
    await count_allowed_attempts(context)

    assert await count_allowed_attempts(context, subject="riley@example.com") == 3


async def test_counter_restarts_after_window(context, clock):
    await count_allowed_attempts(context)
    clock.advance(hours=1)

    assert await count_allowed_attempts(context) == 3


async def test_retry_after_is_rest_of_window(context, clock):
    await count_allowed_attempts(context)
    clock.advance(minutes=59)

    with pytest.raises(ApiError) as raised:
        await count_attempt(context, LIMIT, subject="jamie@example.com")

    assert raised.value.headers == {"Retry-After": "60"}


async def test_subject_is_not_stored(context, database):
    await count_allowed_attempts(context)

    assert "jamie" not in await dump_database(database)


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
    ],
)
async def test_client_address_groups_ipv6_by_prefix(host, expected):
    assert await get_client_address(Request({"type": "http", "client": (host, 1)})) == expected
