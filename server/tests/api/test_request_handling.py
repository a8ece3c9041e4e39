import pytest
from sqlalchemy import delete

from gavelpaw.rate_limits.models import RateLimitCounter
from tests.support.assertions import get_error, get_json
from tests.support.databases import dump_database, execute_statement

JSON_HEADERS = {"Content-Type": "application/json"}


async def post_content(client, content):
    return await client.post("/auth/login", content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(65_536, (422, "validation_failed")), (65_537, (413, "body_too_large"))],
)
async def test_body_limit_is_64_kb(client, byte_count, expected):
    assert get_error(await post_content(client, b" " * byte_count)) == expected


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert get_error(await post_content(client, generate_chunks())) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content", [b"[" * 30_000 + b"]" * 30_000, b'{"email":', b"\xff\xfe\xfd", b"9" * 5000], ids=len
)
async def test_unparsable_body_gets_422(client, content):
    assert get_error(await post_content(client, content)) == (422, "validation_failed")


async def test_unknown_path_gets_error_body(client):
    assert get_error(await client.get("/nothing")) == (404, "not_found")


async def test_unsupported_method_gets_error_body(client):
    assert get_error(await client.put("/board")) == (405, "method_not_allowed")


async def test_cross_origin_requests_are_not_allowed(client):
    response = await client.get("/healthz", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def dump_without_rate_limits(database):
    await execute_statement(database, delete(RateLimitCounter))
    return await dump_database(database)


@pytest.mark.parametrize(
    ("text", "expected"), [("i want to kill myself", True), ("This is killing me", False)]
)
async def test_safety_check_answers_and_stores_neither_text_nor_result(
    database, user, text, expected
):
    dump = await dump_without_rate_limits(database)

    response = await user.post("/safety-checks", {"texts": ["", text]})

    assert get_json(response) == {"isSupportSuggested": expected}
    assert await dump_without_rate_limits(database) == dump
