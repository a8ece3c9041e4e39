from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.models import Case, build_status_filter
from gavelpaw.cases.rules import REPLY_WINDOW, get_pending_deadline
from gavelpaw.cases.schemas import CaseRequest, OnePhoneCaseRequest, RemoteCaseRequest
from gavelpaw.cases.transitions import (
    add_participants,
    add_statement,
    close_overdue_case,
    enqueue_case,
    record_case_change,
)
from gavelpaw.couples.models import Couple
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.wallets import charge_trial
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.notifications import messages
from gavelpaw.users.locks import lock_user
from gavelpaw.users.models import User


async def file_case(transaction: Transaction, *, user_id: UUID, request: CaseRequest) -> None:
    """Store the case and charge its owner. A repeated request changes nothing."""
    owner = await lock_user(transaction, user_id=user_id)
    is_repeated = await transaction.session.scalar(
        select(Case.owner_id == user_id).where(Case.id == request.id)
    )
    if is_repeated:
        return
    if isinstance(request, RemoteCaseRequest):
        await file_remote_case(transaction, owner=owner, request=request)
    else:
        await file_one_phone_case(transaction, owner=owner, request=request)
    await charge_trial(transaction, user_id=user_id)


async def file_remote_case(
    transaction: Transaction, *, owner: User, request: RemoteCaseRequest
) -> None:
    if owner.couple_id is None:
        raise ApiError(ErrorCode.NOT_LINKED)
    session = transaction.session
    couple = await session.get_one(Couple, owner.couple_id, with_for_update={"key_share": True})
    await require_no_awaiting_case(transaction, couple_id=couple.id)
    respondent = await session.get_one(User, couple.get_other_member_id(owner.id))
    couple.case_count += 1
    case = await insert_case(
        transaction,
        request,
        status=CaseStatus.AWAITING_REPLY,
        couple_id=couple.id,
        owner_id=owner.id,
        respondent_id=respondent.id,
        number=couple.case_count,
        name_a=owner.display_name,
        name_b=respondent.display_name,
        expires_at=transaction.now + REPLY_WINDOW,
    )
    add_statement(transaction, case, side=Side.A, request=request)
    record_case_change(transaction, case)
    transaction.add_push(messages.COMPLAINT_FILED, user_id=respondent.id, case_id=case.id)


async def file_one_phone_case(
    transaction: Transaction, *, owner: User, request: OnePhoneCaseRequest
) -> None:
    side_a, side_b = request.sides
    owner.one_phone_case_count += 1
    case = await insert_case(
        transaction,
        request,
        status=CaseStatus.JUDGING,
        owner_id=owner.id,
        number=owner.one_phone_case_count,
        name_a=side_a.name,
        name_b=side_b.name,
        replied_at=transaction.now,
    )
    add_statement(transaction, case, side=Side.A, request=side_a)
    add_statement(transaction, case, side=Side.B, request=side_b)
    enqueue_case(transaction, case)


async def require_no_awaiting_case(transaction: Transaction, *, couple_id: UUID) -> None:
    case = await transaction.session.scalar(
        select(Case)
        .where(Case.couple_id == couple_id, build_status_filter(CaseStatus.AWAITING_REPLY))
        .with_for_update(key_share=True)
    )
    if case is None:
        return
    if get_pending_deadline(case.expires_at, now=transaction.now) is not None:
        raise ApiError(ErrorCode.OPEN_CASE_EXISTS)
    await close_overdue_case(transaction, case)


async def insert_case(transaction: Transaction, request: CaseRequest, **columns: Any) -> Case:
    case = await transaction.session.scalar(
        insert(Case)
        .values(id=request.id, mode=request.mode, title=request.title, created_at=transaction.now)
        .values(columns)
        .on_conflict_do_nothing(index_elements=[Case.id])
        .returning(Case)
    )
    if case is None:  # The id belongs to another user's case.
        raise ApiError(ErrorCode.NOT_FOUND)
    await add_participants(transaction, case)
    return case
