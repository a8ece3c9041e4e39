from tests.support.payloads import COMPLAINT


async def test_update_changes_only_given_fields(user):
    before = await user.read("/me")

    assert await user.update_profile(pushEnabled=False) == before | {"pushEnabled": False}


async def test_partner_sees_new_name(jamie, riley):
    await jamie.update_profile(displayName=" 지민 🐱 ")

    assert (await riley.read("/me"))["partner"]["displayName"] == "지민 🐱"


async def test_export_holds_what_other_routes_return(jamie, judged_case_id):
    await jamie.buy_coffee("fake-7")

    export = await jamie.read("/me/export")

    assert export["profile"] == await jamie.read("/me")
    assert export["cases"] == [await jamie.read_case(judged_case_id)]
    assert [purchase["storeTransactionId"] for purchase in export["purchases"]] == ["fake-7"]


async def test_export_omits_removed_case(jamie, judged_case_id):
    await jamie.delete(f"/cases/{judged_case_id}")

    assert COMPLAINT not in (await jamie.get("/me/export")).text
