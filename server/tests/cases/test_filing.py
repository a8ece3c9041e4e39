import asyncio

import pytest

from tests.support.assertions import get_error, get_json
from tests.support.payloads import COMPLAINT, REPLY, build_complaint, build_one_phone_case


async def test_complaint_awaits_reply_for_7_days(jamie):
    response = await jamie.post("/cases", build_complaint())

    case = response.json()
    assert response.status_code == 201
    assert (case["status"], case["expiresAt"]) == ("awaitingReply", "2027-01-18T12:00:00Z")
    assert (case["viewerSide"], case["nameA"], case["nameB"]) == ("A", "Jamie", "Riley")
    assert case["shareUrl"] == f"https://gavelpaw.example/case/{case['id']}"


async def test_only_complainant_is_charged(jamie, riley, judged_case_id):
    assert (await jamie.read_balance(), await riley.read_balance()) == (2, 3)


async def test_complaint_requires_link(user):
    assert get_error(await user.post("/cases", build_complaint())) == (409, "not_linked")


async def test_complaint_without_energy_stores_and_sends_nothing(jamie, riley):
    await jamie.set_balance(0)

    response = await jamie.post("/cases", build_complaint())

    assert get_error(response) == (409, "insufficient_energy")
    assert await riley.list_case_ids() == await riley.list_notification_titles() == []


async def test_couple_has_one_case_awaiting_reply(riley, awaiting_case_id):
    response = await riley.post("/cases", build_complaint())

    assert get_error(response) == (409, "open_case_exists")
    assert await riley.read_balance() == 3


async def test_one_of_two_simultaneous_complaints_is_filed(couple):
    responses = await asyncio.gather(*(each.post("/cases", build_complaint()) for each in couple))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_overdue_case_does_not_block_new_complaint(clock, jamie, awaiting_case_id):
    clock.advance(days=7)

    assert (await jamie.post("/cases", build_complaint())).status_code == 201


@pytest.mark.parametrize("build_request", [build_complaint, build_one_phone_case])
async def test_repeated_request_is_charged_once(jamie, build_request):
    body = build_request()

    responses = await asyncio.gather(*(jamie.post("/cases", body) for _ in range(4)))

    assert {get_json(response)["id"] for response in responses} == {body["id"]}
    assert await jamie.read_balance() == 2


async def test_id_of_other_users_case_reveals_nothing(user, awaiting_case_id):
    response = await user.post("/cases", build_one_phone_case(id=awaiting_case_id))

    assert get_error(response) == (404, "not_found")
    assert await user.read_balance() == 3


async def test_one_phone_case_needs_no_link_and_costs_one(user):
    case = get_json(await user.post("/cases", build_one_phone_case()))

    assert (case["status"], case["nameA"], case["nameB"]) == ("judging", "Sam", "Alex")
    assert await user.read_balance() == 2


async def test_one_phone_verdict_names_both_sides(user, judge_queued_cases):
    case_id = await user.file_one_phone_case()

    await judge_queued_cases()

    case = await user.read_case(case_id)
    assert case["verdict"]["summary"] == "Sam promised and Alex waited."
    assert case["statements"] == {"textA": COMPLAINT, "textB": REPLY}


async def test_partner_cannot_see_one_phone_case(jamie, riley):
    case_id = await jamie.file_one_phone_case()

    assert get_error(await riley.get(f"/cases/{case_id}")) == (404, "not_found")


async def test_couple_and_one_phone_cases_are_numbered_separately(jamie, riley, judged_case_id):
    case_ids = [await riley.file_complaint(), await riley.file_one_phone_case()]

    assert [(await riley.read_case(case_id))["number"] for case_id in case_ids] == [2, 1]
