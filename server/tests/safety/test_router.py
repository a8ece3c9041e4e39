from tests.support.assertions import get_error

CHECKS_PER_HOUR = 120


async def post_check(account):
    return await account.post("/safety-checks", {"texts": ["The pan is still in the sink."]})


async def test_checks_are_limited_per_user(jamie, riley):
    responses = [await post_check(jamie) for _ in range(CHECKS_PER_HOUR)]

    assert {response.status_code for response in responses} == {200}
    assert get_error(await post_check(jamie)) == (429, "rate_limited")
    assert (await post_check(riley)).status_code == 200
