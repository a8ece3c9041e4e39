import json

import pytest

from tests.support.assertions import get_error
from tests.support.payloads import build_complaint

MARKER = "zebra-marker"


class LeakingVerifier:
    async def verify(self, *, product_id, store_transaction_id):
        raise ValueError(store_transaction_id)


def parse_last_entry(log_output):
    return json.loads(log_output.getvalue().splitlines()[-1])


async def test_request_is_logged_with_its_id_and_route_template(log_output, user):
    response = await user.get("/links/ABC123")

    entry = parse_last_entry(log_output)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/links/{code}", 404)
    assert "ABC123" not in log_output.getvalue()


async def test_trial_logs_no_user_text_or_token(
    log_output, sign_up, user, judge, judge_queued_cases
):
    text = f"{MARKER} is in every field of this case"
    judge.outputs = [text, ValueError(text)]
    account = await sign_up(displayName=MARKER, email=f"{MARKER}@example.com", password=MARKER)
    await account.link_with(user)

    await account.post("/safety-checks", {"texts": [text]})
    await account.post("/cases", build_complaint(title=text * 2))
    case_id = await account.file_complaint(title=MARKER, statement=text, privateNote=text)
    await user.reply(case_id, statement=text, privateNote=text)
    await judge_queued_cases()

    logs = log_output.getvalue()
    assert "judging_failed" in logs
    assert MARKER not in logs
    assert account.access_token not in logs


@pytest.mark.services(purchase_verifier=LeakingVerifier())
async def test_unhandled_exception_is_logged_without_its_message(log_output, user):
    response = await user.buy_coffee(MARKER)

    assert get_error(response) == (500, "internal_error")
    assert '"exception_types": ["ValueError"]' in log_output.getvalue()
    assert MARKER not in log_output.getvalue() + response.text
