"""Routes with which the app's tests read the fakes' inboxes and arrange state."""

from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field
from sqlalchemy import delete, select, update

from dev.fakes import FakeMailSender, FakePushSender, SentMail
from gavelpaw.api.schemas import ApiModel
from gavelpaw.cases.models import Case, CaseParticipant
from gavelpaw.cases.transitions import record_case_change
from gavelpaw.context import Context
from gavelpaw.couples.link_codes import CODE_LIFETIME
from gavelpaw.couples.models import StoredLinkCode
from gavelpaw.energy.models import Purchase
from gavelpaw.energy.wallets import MAX_BALANCE, change_balance, lock_wallet
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.operations.maintenance import close_overdue_cases
from gavelpaw.users.locks import lock_user

UserIdQuery = Annotated[UUID, Query(alias="userId")]

CASE_TIMESTAMPS = ["created_at", "replied_at", "judged_at", "expires_at", "reminded_at"]

state_router = APIRouter(prefix="/dev")


class EnergyOverride(ApiModel):
    user_id: UUID
    balance: int = Field(ge=0, le=MAX_BALANCE)


class LinkCodeOverride(ApiModel):
    user_id: UUID
    code: str
    is_expired: bool = False


class BackdateRequest(ApiModel):
    days: float


def create_inbox_router(*, push_sender: FakePushSender, mail_sender: FakeMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mail")
    async def list_mail(email: str) -> list[SentMail]:
        return mail_sender.inbox[email.strip().lower()]

    @router.get("/notifications")
    async def list_pushes(user_id: UserIdQuery) -> list[dict[str, Any]]:
        return [vars(push) for push in push_sender.inbox[user_id]]

    return router


@state_router.get("/purchases")
async def list_purchases(context: Context, user_id: UserIdQuery) -> list[dict[str, Any]]:
    async with context.database.connect() as connection:
        result = await connection.execute(
            select(
                Purchase.store_transaction_id.label("storeTransactionId"),
                Purchase.energy_added.label("energyAdded"),
            )
            .where(Purchase.user_id == user_id)
            .order_by(Purchase.created_at)
        )
    return [row._asdict() for row in result]


@state_router.put("/energy", status_code=204)
async def set_energy(context: Context, body: EnergyOverride) -> None:
    async with context.begin_transaction() as transaction:
        await lock_user(transaction, user_id=body.user_id)
        wallet = await lock_wallet(transaction, user_id=body.user_id)
        change_balance(transaction, wallet, amount=body.balance - wallet.balance)


@state_router.put("/link-code", status_code=204)
async def set_link_code(context: Context, body: LinkCodeOverride) -> None:
    async with context.begin_transaction() as transaction:
        await lock_user(transaction, user_id=body.user_id)
        await transaction.session.execute(
            delete(StoredLinkCode).where(
                (StoredLinkCode.user_id == body.user_id) | (StoredLinkCode.code == body.code)
            )
        )
        expires_at = transaction.now if body.is_expired else transaction.now + CODE_LIFETIME
        transaction.session.add(
            StoredLinkCode(code=body.code, user_id=body.user_id, expires_at=expires_at)
        )


@state_router.post("/cases/{case_id}/backdate", status_code=204)
async def backdate_case(context: Context, case_id: UUID, body: BackdateRequest) -> None:
    async with context.begin_transaction() as transaction:
        case = await transaction.session.get(Case, case_id, with_for_update={"key_share": True})
        if case is None:
            raise ApiError(ErrorCode.NOT_FOUND)
        for name in CASE_TIMESTAMPS:
            if timestamp := getattr(case, name):
                setattr(case, name, timestamp - timedelta(days=body.days))
        await transaction.session.execute(
            update(CaseParticipant)
            .where(CaseParticipant.case_id == case_id)
            .values(case_created_at=case.created_at)
        )
        record_case_change(transaction, case)
        await close_overdue_cases(transaction)
