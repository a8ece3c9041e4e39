import json

import pytest

from tests.support.assertions import get_error
from tests.support.payloads import COMPLAINT, build_complaint, build_one_phone_case


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "🐱" * 40, "statement": "🐱" * 1000, "privateNote": "🐱" * 500},
        {"title": "x", "statement": "가" * 20, "privateNote": None},
        {"title": "e\u0301" * 40},
        {"title": f"\ufeff {'x' * 40}\u3000\n"},
    ],
)
async def test_text_at_limit_is_accepted(jamie, fields):
    assert (await jamie.post("/cases", build_complaint(**fields))).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "reason"),
    [
        ("title", " \n", "string_too_short"),
        ("title", "x" * 41, "string_too_long"),
        ("title", 7, "string_type"),
        ("statement", "x" * 19 + " " * 10, "string_too_short"),
        ("statement", "🐱" * 1001, "string_too_long"),
        ("statement", COMPLAINT + "\x00", "invalid_character"),
        ("privateNote", "x" * 501, "string_too_long"),
    ],
)
async def test_invalid_text_is_refused_with_field_and_reason(jamie, field, value, reason):
    response = await jamie.post("/cases", build_complaint(**{field: value}))

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == {field: reason}


async def test_lone_surrogate_is_refused(client, jamie):
    response = await client.post(
        "/cases",
        content=json.dumps(build_complaint(title="Broken \ud83d")),
        headers={
            "Authorization": f"Bearer {jamie.access_token}",
            "Content-Type": "application/json",
        },
    )

    assert response.json()["fields"] == {"title": "invalid_character"}


async def test_text_is_trimmed_and_normalized(jamie):
    case_id = await jamie.file_complaint(title="  Cafe\u0301 \n")

    assert (await jamie.read_case(case_id))["title"] == "Caf\u00e9"


@pytest.mark.parametrize("name", ["", "\u3164"])
async def test_invalid_one_phone_side_is_named_by_index(user, name):
    body = build_one_phone_case()
    body["sides"][1]["name"] = name

    response = await user.post("/cases", body)

    assert response.json()["fields"] == {"sides.1.name": "string_too_short"}


@pytest.mark.parametrize("fields", [{"privateNote": "secret " * 100}, {"mode": "secret"}])
async def test_validation_error_does_not_echo_input(jamie, fields):
    response = await jamie.post("/cases", build_complaint(**fields))

    assert response.status_code == 422
    assert "secret" not in response.text
