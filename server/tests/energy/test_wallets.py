import pytest


async def test_new_user_has_full_energy(user):
    assert await user.read("/energy") == {
        "balance": 3,
        "nextRefillAt": "2027-01-12T00:00:00Z",
        "remainingAdCount": 5,
    }


async def test_balance_is_topped_up_at_local_midnight(clock, sign_up):
    user = await sign_up(timeZone="Asia/Seoul")
    await user.set_balance(1)

    clock.set("2027-01-11T23:59:59+09:00")
    assert await user.read_balance() == 1

    clock.advance(seconds=1)
    assert await user.read_balance() == 3


async def test_missed_days_do_not_accumulate(clock, user):
    clock.advance(days=5)

    assert await user.read_balance() == 3


async def test_top_up_keeps_balance_above_three(clock, user):
    await user.set_balance(8)
    clock.advance(days=1)

    assert await user.read_balance() == 8


async def test_charge_applies_top_up_first_and_once(clock, user):
    await user.set_balance(0)
    clock.advance(days=1)

    await user.file_one_phone_case()

    assert await user.read_balance() == 2


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_refill"),
    [
        ("America/New_York", "2027-03-14T00:30:00-05:00", "2027-03-15T04:00:00Z"),  # 23 hours
        ("America/New_York", "2027-11-07T00:30:00-04:00", "2027-11-08T05:00:00Z"),  # 25 hours
        ("America/Havana", "2027-03-13T12:00:00-05:00", "2027-03-14T05:00:00Z"),  # No 00:00
    ],
)
async def test_refill_follows_daylight_saving(clock, sign_up, time_zone, now, expected_refill):
    clock.set(now)
    user = await sign_up(timeZone=time_zone)
    await user.set_balance(0)

    assert (await user.read("/energy"))["nextRefillAt"] == expected_refill
    clock.set(expected_refill)
    assert await user.read_balance() == 3
    clock.advance(seconds=-1)
    assert await user.read_balance() == 0


async def test_changing_time_zone_cannot_be_repeated_for_gain(user):
    await user.update_profile(timeZone="Pacific/Kiritimati")
    await user.file_one_phone_case()
    await user.claim_ad()
    await user.set_balance(0)

    await user.update_profile(timeZone="Pacific/Honolulu")
    await user.update_profile(timeZone="Pacific/Kiritimati")

    energy = await user.read("/energy")
    assert (energy["balance"], energy["remainingAdCount"]) == (0, 4)


async def test_travelling_west_keeps_top_up_and_delays_next(clock, user):
    await user.set_balance(0)
    clock.set("2027-01-12T01:00:00Z")

    await user.update_profile(timeZone="Pacific/Honolulu")

    energy = await user.read("/energy")
    assert (energy["balance"], energy["nextRefillAt"]) == (3, "2027-01-13T10:00:00Z")


async def test_refund_stops_at_20(user, judge, judge_queued_cases):
    judge.default_output = "not JSON"
    case_id = await user.file_one_phone_case()
    await user.set_balance(20)

    await judge_queued_cases()

    assert (await user.read_case(case_id))["status"] == "failed"
    assert await user.read_balance() == 20
