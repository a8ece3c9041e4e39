"""Three users' actions against the API, each mirrored in the expectations."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from gavelpaw.cases.models import Case
from gavelpaw.operations.maintenance import run_maintenance
from tests.fakes.fake_judge import MALFORMED_JSON, UNSCORED_JSON, build_verdict_json
from tests.faults.invariants import assert_consistent_cases
from tests.faults.state_machine.expectations import (
    COFFEE_ENERGY,
    MAX_ADS_PER_DAY,
    MAX_BALANCE,
    ExpectedCase,
    ExpectedUser,
)
from tests.support.clock import START_TIME
from tests.support.databases import delete_all_rows, execute_statement

# Sessions last 60 days, and no step refreshes one.
MAX_ELAPSED_TIME = timedelta(days=59)
JUDGE_OUTPUTS = {
    "scored": build_verdict_json(),
    "unscored": UNSCORED_JSON,
    "malformed": MALFORMED_JSON,
}


class Scenario:
    def __init__(self, *, context, sign_up, judge_queued_cases):
        self._context = context
        self._sign_up = sign_up
        self._judge_queued_cases = judge_queued_cases
        self.users = []
        self.cases = []

    async def reset(self):
        await delete_all_rows(self._context.database)
        self._context.clock.now = START_TIME
        self.users = [ExpectedUser(await self._sign_up()) for _ in range(3)]
        self.cases = []
        await self.link(*self.users[:2])

    async def link(self, user, inviter):
        if user.partner is None and inviter.partner is None and user is not inviter:
            await user.account.link_with(inviter.account)
            user.partner, inviter.partner = inviter, user

    async def unlink(self, user):
        await user.account.unlink()
        if user.partner:
            user.partner.partner = None
            user.partner = None

    async def replace_account(self, user):
        assert await self._send_request(user, "DELETE", "/me")
        user.is_deleted = True
        if user.partner:
            user.partner.partner = None
        self.users[self.users.index(user)] = ExpectedUser(await self._sign_up())

    async def file_case(self, user, *, mode):
        case = ExpectedCase(str(uuid4()), user, user.partner if mode == "remote" else None)
        body = {"id": case.id, "mode": mode, "title": case.title}
        if mode == "remote":
            body |= case.build_side(user)
        else:
            body["sides"] = [{"name": name, **case.build_side(user)} for name in ("Sam", "Alex")]
        self.cases.append(case)
        is_filed = await self._send_request(user, "POST", "/cases", body)
        if is_filed:
            user.balance -= 1
        else:
            assert mode == "remote" or user.balance == 0
            self.cases.remove(case)

    async def act_on_case(self, user, case, action):
        is_charged = action == "retry" and case in await self._list_cases("failed")
        bodies = {"reply": case.build_side(user), "report": {"reason": "unfair"}}
        if action == "remove":
            is_success = await self._send_request(user, "DELETE", f"/cases/{case.id}")
        else:
            path = f"/cases/{case.id}/{action}"
            is_success = await self._send_request(user, "POST", path, bodies.get(action))
        if is_success:
            assert user in (case.owner, case.respondent)
        if is_success and is_charged:
            case.owner.balance -= 1

    async def run_judge(self, output_name):
        self._context.judge.default_output = JUDGE_OUTPUTS[output_name]
        for case in await self._list_cases("judging"):
            case.is_scored = output_name == "scored"
            if output_name == "malformed":
                case.owner.refund_trial()
        await self._judge_queued_cases()
        assert await self._list_cases("judging") == []

    async def claim_ad(self, user):
        is_allowed = user.ad_count < MAX_ADS_PER_DAY and user.balance < MAX_BALANCE
        assert (await user.account.claim_ad()).is_success == is_allowed
        if is_allowed:
            user.ad_count += 1
            user.balance += 1

    async def buy_coffee(self, user):
        is_allowed = user.balance + COFFEE_ENERGY <= MAX_BALANCE
        assert (await user.account.buy_coffee(f"fake-{uuid4()}")).is_success == is_allowed
        if is_allowed:
            user.balance += COFFEE_ENERGY

    async def advance_clock(self, *, hours):
        clock = self._context.clock
        previous_date = clock.now.date()
        clock.advance(hours=hours)
        if clock.now > START_TIME + MAX_ELAPSED_TIME:
            clock.advance(hours=-hours)
        if clock.now.date() > previous_date:
            for user in self.users:
                user.start_day()

    async def run_maintenance(self):
        await run_maintenance(self._context)

    async def assert_invariants(self):
        await assert_consistent_cases(self._context.database)
        for user in self.users:
            export = await user.account.get("/me/export")
            assert export.json()["energy"]["balance"] == user.balance
            for response in [export, await user.account.get("/cases")]:
                self._assert_no_secret(user, response)

    async def _send_request(self, user, method, path, body=None):
        response = await user.account.request(method, path, body)
        assert response.is_success or response.status_code in (404, 409), response.text
        self._assert_no_secret(user, response)
        return response.is_success

    async def _list_cases(self, status):
        query = select(Case.id).where(Case.status == status)
        ids = {str(row.id) for row in await execute_statement(self._context.database, query)}
        return [case for case in self.cases if case.id in ids]

    def _assert_no_secret(self, viewer, response):
        secrets = [secret for case in self.cases for secret in case.list_secrets(viewer)]
        assert [secret for secret in secrets if secret in response.text] == []
