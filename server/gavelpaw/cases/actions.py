"""Actions that both partners see. A repeated reply, withdrawal, retry or readiness is a no-op."""

from sqlalchemy import select

from gavelpaw.cases.access import LockedCase
from gavelpaw.cases.enums import CaseMode, CaseStatus, Side, WithdrawalReason
from gavelpaw.cases.models import CaseParticipant, StoredVerdict
from gavelpaw.cases.rules import MAX_REMINDER_COUNT, get_next_reminder_time, get_pending_deadline
from gavelpaw.cases.schemas import StatementRequest
from gavelpaw.cases.transitions import (
    add_statement,
    enqueue_case,
    mark_withdrawn,
    record_case_change,
)
from gavelpaw.couples.models import Couple
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.wallets import charge_trial
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.notifications import messages
from gavelpaw.notifications.messages import PushMessage


async def submit_reply(
    transaction: Transaction, locked: LockedCase, *, request: StatementRequest
) -> None:
    case = locked.case
    locked.require_side(Side.B)
    if case.replied_at is not None:
        return
    locked.require_status(CaseStatus.AWAITING_REPLY)
    case.replied_at = transaction.now
    add_statement(transaction, case, side=Side.B, request=request)
    enqueue_case(transaction, case)


async def withdraw_complaint(transaction: Transaction, locked: LockedCase) -> None:
    if locked.status is CaseStatus.WITHDRAWN:
        return
    locked.require_status(CaseStatus.AWAITING_REPLY)
    if locked.viewer.side is Side.A:
        await mark_withdrawn(transaction, locked.case, reason=WithdrawalReason.COMPLAINANT)
    else:
        await mark_withdrawn(transaction, locked.case, reason=WithdrawalReason.RESPONDENT)
        await notify_partner(transaction, locked, messages.REPLY_DECLINED)


async def retry_judging(transaction: Transaction, locked: LockedCase) -> None:
    case = locked.case
    locked.require_side(Side.A)
    if locked.status in (CaseStatus.JUDGING, CaseStatus.JUDGED):
        await require_active_couple(transaction, locked)
        return
    locked.require_status(CaseStatus.FAILED)
    if get_pending_deadline(case.expires_at, now=transaction.now) is None:
        raise ApiError(ErrorCode.CASE_EXPIRED)
    await charge_trial(transaction, user_id=locked.viewer.user_id)
    enqueue_case(transaction, case)


async def send_reminder(transaction: Transaction, locked: LockedCase) -> None:
    case = locked.case
    locked.require_side(Side.A)
    locked.require_status(CaseStatus.AWAITING_REPLY)
    is_too_early = get_next_reminder_time(case.reminded_at, now=transaction.now) is not None
    if is_too_early or case.reminder_count >= MAX_REMINDER_COUNT:
        raise ApiError(ErrorCode.REMINDER_LIMIT_REACHED)
    case.reminder_count += 1
    case.reminded_at = transaction.now
    record_case_change(transaction, case)
    await notify_partner(transaction, locked, messages.REPLY_REMINDER)


async def mark_ready(transaction: Transaction, locked: LockedCase) -> None:
    """Record that the viewer is ready to reconcile; on one phone, that both sides are."""
    case = locked.case
    locked.require_status(CaseStatus.JUDGED)
    await require_active_couple(transaction, locked)
    if not (await transaction.session.get_one(StoredVerdict, case.id)).is_scored:
        raise ApiError(ErrorCode.CASE_STATE_CONFLICT)
    is_owner = locked.viewer.side is Side.A
    is_viewer_ready = case.is_ready_a if is_owner else case.is_ready_b
    if is_viewer_ready:
        return
    if is_owner:
        case.is_ready_a = True
    if not is_owner or case.mode is CaseMode.ONE_PHONE:
        case.is_ready_b = True
    record_case_change(transaction, case)
    is_reconciled = case.is_ready_a and case.is_ready_b
    message = messages.RECONCILED if is_reconciled else messages.PARTNER_READY
    await notify_partner(transaction, locked, message)


async def require_active_couple(transaction: Transaction, locked: LockedCase) -> None:
    if locked.case.mode is CaseMode.REMOTE:
        couple = await transaction.session.get_one(Couple, locked.case.couple_id)
        if not couple.is_active:
            raise ApiError(ErrorCode.NOT_LINKED)


async def notify_partner(
    transaction: Transaction, locked: LockedCase, message: PushMessage
) -> None:
    """Notify the other participant, if the case is still in their history."""
    partner_id = await transaction.session.scalar(
        select(CaseParticipant.user_id).where(
            CaseParticipant.case_id == locked.case.id,
            CaseParticipant.user_id != locked.viewer.user_id,
        )
    )
    if partner_id is not None:
        transaction.add_push(message, user_id=partner_id, case_id=locked.case.id)
