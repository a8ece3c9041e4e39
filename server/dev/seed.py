"""Seeds a linked couple with history, through the same services that the routes use."""

from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import yaml
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.app import PASSWORD_HASH_ROUNDS
from gavelpaw.auth.passwords import PasswordHasher
from gavelpaw.auth.registration import create_user
from gavelpaw.auth.schemas import SignUpRequest
from gavelpaw.cases.access import lock_case
from gavelpaw.cases.actions import mark_ready, submit_reply
from gavelpaw.cases.enums import CaseMode
from gavelpaw.cases.filing import file_case
from gavelpaw.cases.history import mark_verdict_read
from gavelpaw.cases.schemas import RemoteCaseRequest, StatementRequest
from gavelpaw.clock import get_system_time
from gavelpaw.couples.link_codes import get_or_create_code
from gavelpaw.couples.service import link_users
from gavelpaw.database.engine import Database
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.models import EnergyWallet
from gavelpaw.energy.wallets import DAILY_BALANCE
from gavelpaw.judging.completion import store_verdict
from gavelpaw.judging.verdict import VerdictContent
from gavelpaw.settings import DatabaseSettings
from gavelpaw.users.models import User

SEED_USERS = {"Jamie": "jamie@example.com", "Riley": "riley@example.com"}
SEED_EMAILS = list(SEED_USERS.values())
SEED_PASSWORD = "gavelpaw-dev"
LINKED_DAYS_AGO = 252
CASES_PATH = Path(__file__).with_name("seed_cases.yaml")


class SeedCase(BaseModel):
    days_ago: float
    complainant: str
    title: str
    statement: str
    reply: str | None = None
    fault_a: int = 50
    verdict: dict[str, str] = {}
    ready: list[str] = []
    unread: list[str] = []


async def seed_database(settings: DatabaseSettings) -> None:
    """Do nothing if the database has a user."""
    database = Database(settings)
    async with database.begin() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            await seed_couple(session, now=get_system_time())
    await database.close()


async def seed_couple(session: AsyncSession, *, now: datetime) -> None:
    def create_transaction(days_ago: float) -> Transaction:
        return Transaction(session=session, now=now - timedelta(days=days_ago))

    user_ids = await create_linked_users(create_transaction(LINKED_DAYS_AGO))
    cases = TypeAdapter(list[SeedCase]).validate_python(yaml.safe_load(CASES_PATH.read_bytes()))
    for case in cases:
        await create_case(create_transaction(case.days_ago), case, user_ids=user_ids)
    await session.execute(update(EnergyWallet).values(balance=DAILY_BALANCE))


async def create_linked_users(transaction: Transaction) -> dict[str, UUID]:
    password_hash = await PasswordHasher(rounds=PASSWORD_HASH_ROUNDS).hash(SEED_PASSWORD)
    user_ids = {}
    for name, email in SEED_USERS.items():
        request = SignUpRequest(
            email=email, password=SEED_PASSWORD, display_name=name, birth_year=1996, time_zone="UTC"
        )
        user_ids[name] = await create_user(
            transaction, request=request, password_hash=password_hash
        )
    inviter_id, invitee_id = user_ids.values()
    link_code = await get_or_create_code(transaction, user_id=inviter_id)
    await link_users(transaction, user_id=invitee_id, code=link_code.code)
    return user_ids


async def create_case(
    transaction: Transaction, seed: SeedCase, *, user_ids: dict[str, UUID]
) -> None:
    request = RemoteCaseRequest(
        id=uuid4(), mode=CaseMode.REMOTE, title=seed.title, statement=seed.statement
    )
    await file_case(transaction, user_id=user_ids[seed.complainant], request=request)
    if seed.reply is None:
        return

    [respondent] = user_ids.keys() - {seed.complainant}
    locked = await lock_case(transaction, user_id=user_ids[respondent], case_id=request.id)
    await submit_reply(transaction, locked, request=StatementRequest(statement=seed.reply))
    faults = {"is_scored": True, "fault_a": seed.fault_a, "fault_b": 100 - seed.fault_a}
    verdict = VerdictContent.model_validate({**faults, **seed.verdict})
    await store_verdict(transaction, locked.case, verdict=verdict)
    for name, user_id in user_ids.items():
        locked = await lock_case(transaction, user_id=user_id, case_id=request.id)
        if name not in seed.unread:
            await mark_verdict_read(transaction, locked)
        if name in seed.ready:
            await mark_ready(transaction, locked)
