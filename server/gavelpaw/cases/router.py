from collections.abc import Awaitable, Callable
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path, Query

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.dependencies import BearerCredentials, UserId, decode_credentials
from gavelpaw.auth.sessions import require_active_session
from gavelpaw.cases import actions, history
from gavelpaw.cases.access import LockedCase, lock_case
from gavelpaw.cases.detail import read_case_detail
from gavelpaw.cases.enums import CaseScope
from gavelpaw.cases.filing import file_case
from gavelpaw.cases.listing import CURSOR_PATTERN, read_case_page
from gavelpaw.cases.schemas import CaseDetail, CasePage, CaseRequest, StatementRequest
from gavelpaw.context import AppContext, Context
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ErrorCode
from gavelpaw.reports.schemas import ReportRequest
from gavelpaw.reports.service import report_verdict

CaseId = Annotated[UUID, Path(alias="caseId")]
CaseAction = Callable[[Transaction, LockedCase], Awaitable[None]]

STATE_ERRORS = [ErrorCode.CASE_WITHDRAWN, ErrorCode.CASE_EXPIRED, ErrorCode.CASE_STATE_CONFLICT]

router = APIRouter(
    prefix="/cases",
    tags=["cases"],
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND),
)


async def apply_action(
    context: AppContext, action: CaseAction, *, user_id: UUID, case_id: UUID
) -> CaseDetail:
    """Run `action` on the locked case, and return the case as the caller then sees it."""
    async with context.begin_transaction() as transaction:
        await action(transaction, await lock_case(transaction, user_id=user_id, case_id=case_id))
        return await read_case_detail(
            transaction.session, context=context, user_id=user_id, case_id=case_id
        )


@router.get("")
async def list_cases(
    context: Context,
    credentials: BearerCredentials,
    scope: CaseScope | None = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> CasePage:
    # The most frequent request: its query checks the session too, which saves a round trip.
    claims = decode_credentials(context, credentials)
    async with context.database.connect() as connection:
        page = await read_case_page(
            connection, claims=claims, scope=scope, cursor=cursor, now=context.clock()
        )
    if not page.items:
        await require_active_session(context.database, claims)
    return page


@router.post(
    "",
    status_code=201,
    responses=declare_errors(
        ErrorCode.NOT_LINKED, ErrorCode.OPEN_CASE_EXISTS, ErrorCode.INSUFFICIENT_ENERGY
    ),
)
async def create_case(
    context: Context, user_id: UserId, body: Annotated[CaseRequest, Body(discriminator="mode")]
) -> CaseDetail:
    async with context.begin_transaction() as transaction:
        await file_case(transaction, user_id=user_id, request=body)
        return await read_case_detail(
            transaction.session, context=context, user_id=user_id, case_id=body.id
        )


@router.get("/{caseId}")
async def get_case(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    async with context.database.connect() as connection:
        return await read_case_detail(connection, context=context, user_id=user_id, case_id=case_id)


@router.delete(
    "/{caseId}", status_code=204, responses=declare_errors(ErrorCode.CASE_STATE_CONFLICT)
)
async def remove_case(context: Context, user_id: UserId, case_id: CaseId) -> None:
    """Remove a finished case from the caller's history only."""
    async with context.begin_transaction() as transaction:
        locked = await lock_case(transaction, user_id=user_id, case_id=case_id)
        await history.remove_from_history(transaction, locked)


@router.post("/{caseId}/reply", responses=declare_errors(*STATE_ERRORS))
async def reply_to_case(
    context: Context, user_id: UserId, case_id: CaseId, body: StatementRequest
) -> CaseDetail:
    action = partial(actions.submit_reply, request=body)
    return await apply_action(context, action, user_id=user_id, case_id=case_id)


@router.post("/{caseId}/withdraw", responses=declare_errors(*STATE_ERRORS))
async def withdraw_case(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    return await apply_action(context, actions.withdraw_complaint, user_id=user_id, case_id=case_id)


@router.post(
    "/{caseId}/retry",
    responses=declare_errors(*STATE_ERRORS, ErrorCode.NOT_LINKED, ErrorCode.INSUFFICIENT_ENERGY),
)
async def retry_case(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    return await apply_action(context, actions.retry_judging, user_id=user_id, case_id=case_id)


@router.post(
    "/{caseId}/remind", responses=declare_errors(*STATE_ERRORS, ErrorCode.REMINDER_LIMIT_REACHED)
)
async def remind_partner(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    return await apply_action(context, actions.send_reminder, user_id=user_id, case_id=case_id)


@router.post("/{caseId}/reconcile", responses=declare_errors(*STATE_ERRORS, ErrorCode.NOT_LINKED))
async def reconcile_case(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    return await apply_action(context, actions.mark_ready, user_id=user_id, case_id=case_id)


@router.post("/{caseId}/report", responses=declare_errors(*STATE_ERRORS))
async def report_case(
    context: Context, user_id: UserId, case_id: CaseId, body: ReportRequest
) -> CaseDetail:
    action = partial(report_verdict, reason=body.reason)
    return await apply_action(context, action, user_id=user_id, case_id=case_id)


@router.post("/{caseId}/read")
async def mark_case_read(context: Context, user_id: UserId, case_id: CaseId) -> CaseDetail:
    return await apply_action(context, history.mark_verdict_read, user_id=user_id, case_id=case_id)
