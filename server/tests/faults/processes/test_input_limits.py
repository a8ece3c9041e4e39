import asyncio

import pytest
from websockets import CloseCode

from gavelpaw.api.middleware import MAX_BODY_BYTES
from tests.support.assertions import WAIT_TIMEOUT_SECONDS, get_error

REQUEST_HEAD = b"POST /auth/login HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n"
NESTING_DEPTH = 10_000


async def read_status_line(server_address, partial_request):
    reader, writer = await asyncio.open_connection(*server_address.split(":"))
    writer.write(partial_request)
    status_line = await asyncio.wait_for(reader.readline(), WAIT_TIMEOUT_SECONDS)
    writer.close()
    return status_line


async def test_oversized_content_length_is_refused_before_the_body_is_sent(server_address):
    request = REQUEST_HEAD + b"Content-Length: 1000000000\r\n\r\n"

    assert b" 413 " in await read_status_line(server_address, request)


async def test_oversized_chunked_body_is_refused_before_its_last_chunk(server_address):
    size = MAX_BODY_BYTES + 1
    request = REQUEST_HEAD + b"Transfer-Encoding: chunked\r\n\r\n%x\r\n%b\r\n" % (size, b" " * size)

    assert b" 413 " in await read_status_line(server_address, request)


@pytest.mark.parametrize(
    "body",
    [
        "[" * NESTING_DEPTH + "]" * NESTING_DEPTH,
        '{"a":' * NESTING_DEPTH + "1" + "}" * NESTING_DEPTH,
        '{"mode":"onePhone","sides":' + "[" * 500 + "]" * 500 + "}",
    ],
    ids=["arrays", "objects", "inside a field"],
)
async def test_deeply_nested_body_is_a_validation_error(client, user, body):
    headers = {"Authorization": f"Bearer {user.access_token}", "Content-Type": "application/json"}

    response = await client.post("/cases", content=body, headers=headers)

    assert get_error(response) == (422, "validation_failed")


async def test_sockets_that_never_authenticate_are_closed(awaiting_case_id, open_socket):
    paths = ["/events", f"/cases/{awaiting_case_id}"] * 25

    sockets = await asyncio.gather(*map(open_socket, paths))

    assert {await socket.receive_close_code() for socket in sockets} == {4408}


async def test_deeply_nested_socket_message_is_unauthorized(open_socket):
    socket = await open_socket("/events")

    await socket.connection.send("[" * 1000 + "]" * 1000)

    assert await socket.receive_close_code() == 4401


async def test_oversized_socket_message_is_refused(open_socket):
    socket = await open_socket("/events")

    await socket.connection.send(" " * 5000)

    assert await socket.receive_close_code() == CloseCode.MESSAGE_TOO_BIG
