import asyncio

from gavelpaw.cases.models import Case
from tests.support.assertions import get_error
from tests.support.databases import count_rows, dump_database
from tests.support.payloads import COMPLAINT, REPLY


async def test_deleted_user_is_signed_out_at_once(user):
    assert (await user.delete("/me")).status_code == 204
    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_deletion_unlinks_and_withdraws(jamie, riley, awaiting_case_id):
    await jamie.delete("/me")

    assert (await riley.read("/me"))["partner"] is None
    assert (await riley.read_case(awaiting_case_id))["status"] == "withdrawn"


async def test_deleted_complainant_is_anonymized(jamie, riley, judged_case_id):
    await jamie.delete("/me")

    case = await riley.read_case(judged_case_id)
    verdict = case["verdict"]
    assert (case["nameA"], case["statements"]) == (
        "Former partner",
        {"textA": None, "textB": REPLY},
    )
    assert verdict["summary"] == "Former partner promised and Riley waited."
    assert (verdict["hurtA"], verdict["adviceA"]) == (None, None)
    assert verdict["hurtB"] == "Riley felt forgotten."


async def test_deleted_ex_respondent_is_anonymized(jamie, riley, user, judged_case_id):
    await riley.unlink()
    await riley.link_with(user)

    await riley.delete("/me")

    case = await jamie.read_case(judged_case_id)
    assert (case["nameB"], case["statements"]["textB"]) == ("Former partner", None)
    assert (case["verdict"]["hurtB"], case["verdict"]["adviceB"]) == (None, None)


async def test_nothing_identifying_stays_in_database(database, jamie, judged_case_id):
    await jamie.file_one_phone_case()
    await jamie.claim_ad()
    await jamie.buy_coffee()
    await jamie.post(f"/cases/{judged_case_id}/report", {"reason": "unfair"})

    await jamie.delete("/me")

    dump = await dump_database(database)
    traces = [str(jamie.id), jamie.email, "Jamie", "Alex", COMPLAINT]
    assert [trace for trace in traces if trace in dump] == []


async def test_case_that_partner_removed_is_deleted(database, jamie, riley, judged_case_id):
    await riley.delete(f"/cases/{judged_case_id}")

    await jamie.delete("/me")

    assert await count_rows(database, Case) == 0


async def test_simultaneous_deletions_leave_no_case(database, couple, judged_case_id):
    responses = await asyncio.gather(*(account.delete("/me") for account in couple))

    assert [response.status_code for response in responses] == [204, 204]
    assert await count_rows(database, Case) == 0


async def test_transaction_id_cannot_be_reused_after_deletion(sign_up, user):
    await user.buy_coffee()
    await user.delete("/me")

    new_account = await sign_up(email=user.email)

    assert get_error(await new_account.buy_coffee()) == (403, "purchase_rejected")
