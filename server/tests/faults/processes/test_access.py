"""Every route in `openapi.json`, and both sockets, called by someone who must get nothing."""

import asyncio
import json
from contextlib import suppress

import pytest
from websockets import ConnectionClosed

from tests.faults.server_process import SERVER_DIRECTORY
from tests.support.assertions import WAIT_TIMEOUT_SECONDS, get_error
from tests.support.payloads import (
    COMPLAINT,
    PASSWORD,
    REPLY,
    TITLE,
    build_one_phone_case,
    build_reply,
)

OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
ROUTES = [
    (method.upper(), path, operation)
    for path, operations in OPENAPI_PATHS.items()
    for method, operation in operations.items()
]
CASE_ROUTES = [(method, path) for method, path, _ in ROUTES if path.startswith("/cases/{caseId}")]
READ_PATHS = [path for method, path, _ in ROUTES if method == "GET" and "{code}" not in path]
AUTHENTICATED_ROUTES = [
    (method, path) for method, path, item in ROUTES if "security" in item and path != "/metrics"
]
# Valid for each case route that takes a body, so that no request stops at validation.
CASE_BODY = build_reply(reason="other")


@pytest.fixture
async def case_ids(jamie, riley, run_trial, judge_queued_cases):
    """The couple's judged and unanswered cases, and Riley's one-phone case."""
    case_ids = [
        await run_trial(jamie, riley),
        await riley.file_one_phone_case(),
        await jamie.file_complaint(),
    ]
    await judge_queued_cases()
    return case_ids


@pytest.fixture(params=["stranger", "new partner of an ex-partner"])
async def outsider(request, user, riley, case_ids):
    if request.param != "stranger":
        await riley.unlink()
        await user.link_with(riley)
    return user


@pytest.fixture
async def deleted_user(riley, case_ids):
    assert (await riley.delete("/me")).is_success
    return riley


async def test_outsider_gets_404_from_every_case_route(outsider, case_ids):
    errors = {
        (method, path, case_id): get_error(
            await outsider.request(method, path.format(caseId=case_id), CASE_BODY)
        )
        for method, path in CASE_ROUTES
        for case_id in case_ids
    }

    assert set(errors.values()) == {(404, "not_found")}, errors


async def test_outsider_reads_nothing_about_the_couple(outsider, jamie, case_ids):
    paths = [path.format(caseId=case_id) for path in READ_PATHS for case_id in case_ids]

    responses = {path: (await outsider.get(path)).text for path in set(paths)}

    for path, body in responses.items():
        private_values = [TITLE, COMPLAINT, REPLY, "Jamie", jamie.email, str(jamie.id), *case_ids]
        assert [value for value in private_values if value in body and value not in path] == []
    assert json.loads(responses["/board"])["caseCount"] == 0


async def test_outsider_cannot_take_over_a_case_id(outsider, case_ids):
    responses = [await outsider.post("/cases", build_one_phone_case(id=id_)) for id_ in case_ids]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
    assert await outsider.list_case_ids() == []


async def test_outsider_cannot_acknowledge_notifications(outsider, jamie):
    notifications = await jamie.read("/notifications")
    ids = [item["id"] for item in notifications["items"]]
    assert ids

    await outsider.post("/notifications/acknowledgements", {"ids": ids})

    assert await jamie.read("/notifications") == notifications


async def test_outsider_case_socket_closes_without_a_message(outsider, case_ids, open_socket):
    for case_id in case_ids:
        socket = await open_socket(f"/cases/{case_id}", outsider.access_token)

        assert await read_until_closed(socket) == ([], 4404)


async def test_outsider_event_socket_reports_no_case_of_the_couple(
    outsider, riley, case_ids, open_socket
):
    socket = await open_socket("/events", outsider.access_token)
    await socket.receive(type="connected")

    await riley.post_action(case_ids[0], "read")
    await riley.post_action(case_ids[1], "reconcile")
    await outsider.claim_ad()  # Events arrive in commit order, so this one comes last.

    assert await socket.receive() == {"type": "accountChanged", "caseId": None}


async def test_deleted_user_gets_401_from_every_authenticated_route(deleted_user, case_ids):
    errors = {
        (method, path): get_error(
            await deleted_user.request(method, path.format(caseId=case_ids[0], code="ABC123"), {})
        )
        for method, path in AUTHENTICATED_ROUTES
    }

    assert set(errors.values()) == {(401, "unauthorized")}, errors


async def test_deleted_user_gets_no_new_tokens(client, deleted_user):
    refresh_body = {"refreshToken": deleted_user.tokens["refreshToken"]}
    login_body = {"email": deleted_user.email, "password": PASSWORD}

    refresh = await client.post("/auth/refresh", json=refresh_body)
    login = await client.post("/auth/login", json=login_body)

    assert (refresh.status_code, login.status_code) == (401, 401)


async def test_deleted_user_sockets_close_without_a_message(deleted_user, case_ids, open_socket):
    for path in ["/events", f"/cases/{case_ids[0]}"]:
        socket = await open_socket(path, deleted_user.access_token)

        assert await read_until_closed(socket) == ([], 4401)


async def test_deletion_closes_open_sockets_on_another_process(
    deployment, transport, riley, case_ids, open_socket
):
    socket = await open_socket(f"/cases/{case_ids[0]}", riley.access_token)
    await socket.receive(status="judged")
    transport.route_to(deployment.processes[1])

    await riley.delete("/me")

    assert await socket.receive_close_code() == 4401


async def read_until_closed(socket):
    await asyncio.wait_for(socket.connection.wait_closed(), WAIT_TIMEOUT_SECONDS)
    messages = []
    with suppress(ConnectionClosed):
        async for message in socket.connection:
            messages.append(message)
    return messages, socket.connection.close_code
