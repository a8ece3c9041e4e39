from uuid import uuid4

from sqlalchemy import update

from gavelpaw.auth.models import AuthSession
from gavelpaw.auth.tokens import decode_token, encode_token_pair
from gavelpaw.energy.models import EnergyWallet
from tests.support.assertions import get_json
from tests.support.databases import execute_statement
from tests.support.payloads import build_complaint, build_one_phone_case, build_reply


class Account:
    """A signed-in user. Its access token is reissued for each request, so the clock can move."""

    def __init__(self, *, client, context, email, tokens):
        self._client = client
        self._context = context
        self._claims = decode_token(context, tokens["refreshToken"], audience="refresh")
        self.id = self._claims.user_id
        self.email = email
        self.tokens = tokens

    @property
    def access_token(self):
        claims = self._claims
        auth_session = AuthSession(
            id=claims.session_id, user_id=self.id, generation=0, expires_at=claims.expires_at
        )
        return encode_token_pair(self._context, auth_session).access_token

    async def request(self, method, path, body=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return await self._client.request(method, path, json=body, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, body=None):
        return await self.request("POST", path, body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def read(self, path, **params):
        return get_json(await self.get(path, **params))

    async def update_profile(self, **fields):
        return get_json(await self.request("PATCH", "/me", fields))

    async def issue_link_code(self):
        return get_json(await self.post("/links/code"))["code"]

    async def link_with(self, inviter):
        return get_json(await self.post("/links", {"code": await inviter.issue_link_code()}))

    async def unlink(self):
        get_json(await self.delete("/links"))

    async def file_complaint(self, **overrides):
        return get_json(await self.post("/cases", build_complaint(**overrides)))["id"]

    async def file_one_phone_case(self, **overrides):
        return get_json(await self.post("/cases", build_one_phone_case(**overrides)))["id"]

    async def reply(self, case_id, **overrides):
        return get_json(await self.post(f"/cases/{case_id}/reply", build_reply(**overrides)))

    async def post_action(self, case_id, action):
        return get_json(await self.post(f"/cases/{case_id}/{action}"))

    async def read_case(self, case_id):
        return await self.read(f"/cases/{case_id}")

    async def list_case_ids(self, **params):
        return [item["id"] for item in (await self.read("/cases", **params))["items"]]

    async def list_notification_titles(self):
        return [item["title"] for item in (await self.read("/notifications"))["items"]]

    async def read_balance(self):
        return (await self.read("/energy"))["balance"]

    async def set_balance(self, balance):
        statement = update(EnergyWallet).where(EnergyWallet.user_id == self.id)
        await execute_statement(self._context.database, statement.values(balance=balance))

    async def claim_ad(self, reward_id=None):
        return await self.post("/energy/ad", {"rewardId": str(reward_id or uuid4())})

    async def buy_coffee(self, transaction_id="fake-1"):
        body = {"productId": "coffee", "storeTransactionId": transaction_id}
        return await self.post("/energy/purchase", body)
