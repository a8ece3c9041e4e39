import json

import pytest
from sqlalchemy import text

from gavelpaw.judging import worker
from tests.support.assertions import wait_until
from tests.support.databases import execute_statement
from tests.support.payloads import PASSWORD

CUT_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture
def open_case_socket(open_socket):
    async def open_and_receive_first_message(account, case_id):
        socket = await open_socket(f"/cases/{case_id}", account.access_token)
        await socket.receive()
        return socket

    return open_and_receive_first_message


@pytest.fixture
def open_event_socket(open_socket):
    async def open_and_receive_first_message(account):
        socket = await open_socket("/events", account.access_token)
        assert await socket.receive() == {"type": "connected", "caseId": None}
        return socket

    return open_and_receive_first_message


@pytest.fixture
def without_polling(monkeypatch):
    monkeypatch.setattr(worker, "POLL_INTERVAL_SECONDS", 3600)


async def test_case_socket_sends_get_body_on_connect(riley, awaiting_case_id, open_socket):
    socket = await open_socket(f"/cases/{awaiting_case_id}", riley.access_token)

    assert await socket.receive() == await riley.read_case(awaiting_case_id)


async def test_verdict_reaches_both_sockets_without_polling(
    without_polling, couple, awaiting_case_id, open_case_socket
):
    sockets = [await open_case_socket(account, awaiting_case_id) for account in couple]

    await couple[1].reply(awaiting_case_id)

    case_a, case_b = [await socket.receive(status="judged") for socket in sockets]
    assert case_a["verdict"] == case_b["verdict"]
    assert case_a["verdict"]["faultA"] == 60


async def test_deletion_updates_partners_socket(jamie, riley, judged_case_id, open_case_socket):
    socket = await open_case_socket(riley, judged_case_id)

    await jamie.delete("/me")

    assert (await socket.receive(nameA="Former partner"))["statements"]["textA"] is None


async def test_complaint_reaches_event_socket(jamie, riley, open_event_socket):
    socket = await open_event_socket(riley)

    case_id = await jamie.file_complaint()

    assert await socket.receive(type="caseChanged", caseId=case_id)
    assert await socket.receive(type="notificationCreated", caseId=case_id)


async def test_case_event_arrives_with_notifications_off(jamie, riley, open_event_socket):
    await riley.update_profile(pushEnabled=False)
    socket = await open_event_socket(riley)

    case_id = await jamie.file_complaint()

    assert (await socket.receive(type="caseChanged"))["caseId"] == case_id


async def test_link_reaches_inviter(sign_up, user, open_event_socket):
    socket = await open_event_socket(user)

    await (await sign_up()).link_with(user)

    assert await socket.receive() == {"type": "accountChanged", "caseId": None}


async def test_events_of_other_users_are_not_sent(jamie, user, open_event_socket):
    socket = await open_event_socket(user)

    await jamie.file_complaint()
    await user.claim_ad()

    assert await socket.receive() == {"type": "accountChanged", "caseId": None}


async def test_socket_outlives_access_token(clock, user, open_event_socket):
    socket = await open_event_socket(user)
    clock.advance(hours=1)

    await user.claim_ad()

    assert (await socket.receive())["type"] == "accountChanged"


@pytest.mark.parametrize("action", ["logout", "password change", "deletion"])
async def test_ended_session_closes_socket(user, open_event_socket, action):
    requests = {
        "logout": ("POST", "/auth/logout", {"refreshToken": user.tokens["refreshToken"]}),
        "password change": (
            "POST",
            "/me/password",
            {"currentPassword": PASSWORD, "newPassword": "a different password"},
        ),
        "deletion": ("DELETE", "/me"),
    }
    socket = await open_event_socket(user)

    await user.request(*requests[action])

    assert await socket.receive_close_code() == 4401


async def test_logout_on_other_phone_keeps_socket_open(client, user, open_event_socket):
    login = await client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    socket = await open_event_socket(user)

    await client.post("/auth/logout", json={"refreshToken": login.json()["refreshToken"]})
    await user.claim_ad()

    assert (await socket.receive())["type"] == "accountChanged"


@pytest.mark.parametrize(
    "message",
    ["not JSON", b"binary", "[" * 50_000, json.dumps({"accessToken": "invalid"})],
    ids=len,
)
async def test_invalid_first_message_closes_socket(open_socket, message):
    socket = await open_socket("/events")

    await socket.connection.send(message)

    assert await socket.receive_close_code() == 4401


@pytest.mark.settings(socket_auth_timeout_seconds=0.05)
async def test_token_in_url_does_not_authenticate(user, open_socket):
    socket = await open_socket(f"/events?accessToken={user.access_token}")

    assert await socket.receive_close_code() == 4408


async def test_case_of_stranger_closes_socket(user, awaiting_case_id, open_socket):
    socket = await open_socket(f"/cases/{awaiting_case_id}", user.access_token)

    assert await socket.receive_close_code() == 4404


async def test_malformed_case_id_closes_socket(user, open_socket):
    socket = await open_socket("/cases/not-an-id", user.access_token)

    assert await socket.receive_close_code() == 4404


async def test_removing_case_closes_its_socket(jamie, judged_case_id, open_case_socket):
    socket = await open_case_socket(jamie, judged_case_id)

    await jamie.delete(f"/cases/{judged_case_id}")

    assert await socket.receive_close_code() == 4404


async def test_sockets_outnumber_database_connections(context, user, open_event_socket):
    socket_count = context.settings.database_pool_size * 4
    sockets = [await open_event_socket(user) for _ in range(socket_count)]

    await user.claim_ad()

    assert {(await socket.receive())["type"] for socket in sockets} == {"accountChanged"}


async def test_closed_socket_is_released(context, user, open_event_socket):
    def count_open_sockets():
        return context.metrics.registry.get_sample_value("gavelpaw_open_sockets")

    socket = await open_event_socket(user)
    assert count_open_sockets() == 1

    await socket.connection.close()
    await wait_until(lambda: count_open_sockets() == 0)


async def test_socket_and_worker_recover_after_connections_are_cut(
    database, jamie, riley, awaiting_case_id, open_case_socket
):
    socket = await open_case_socket(jamie, awaiting_case_id)

    await execute_statement(database, CUT_CONNECTIONS)
    await socket.receive(status="awaitingReply")

    async def is_reply_accepted():
        body = {"statement": "This reply follows the outage."}
        response = await riley.post(f"/cases/{awaiting_case_id}/reply", body)
        assert response.status_code in (200, 503)
        return response.is_success

    await wait_until(is_reply_accepted)
    assert await socket.receive(status="judged")
