"""State changes that several flows share. Each `case` argument must be locked."""

from uuid import UUID

from sqlalchemy import delete, insert, select, update

from gavelpaw.cases.enums import CaseStatus, Side, WithdrawalReason
from gavelpaw.cases.models import Case, CaseParticipant, Statement, build_status_filter
from gavelpaw.cases.rules import resolve_status
from gavelpaw.cases.schemas import StatementRequest
from gavelpaw.database.transaction import Transaction
from gavelpaw.notifications.models import StoredNotification
from gavelpaw.realtime.events import EventType


def record_case_change(transaction: Transaction, case: Case) -> None:
    case.revision += 1
    for user_id in case.user_ids:
        transaction.add_event(EventType.CASE_CHANGED, user_id=user_id, case_id=case.id)


async def add_participants(transaction: Transaction, case: Case) -> None:
    """Put the case in the history of each of its users."""
    rows = [
        {"case_id": case.id, "user_id": user_id, "side": side, "case_created_at": case.created_at}
        for side, user_id in [(Side.A, case.owner_id), (Side.B, case.respondent_id)]
        if user_id is not None
    ]
    await transaction.session.execute(insert(CaseParticipant), rows)


def add_statement(
    transaction: Transaction, case: Case, *, side: Side, request: StatementRequest
) -> None:
    transaction.session.add(
        Statement(
            case_id=case.id,
            side=side,
            author_id=case.owner_id if side is Side.A else case.respondent_id,
            public_text=request.statement,
            private_note=request.private_note or None,
            submitted_at=transaction.now,
        )
    )


def enqueue_case(transaction: Transaction, case: Case) -> None:
    case.status = CaseStatus.JUDGING
    case.expires_at = None
    case.queued_at = transaction.now
    case.lease_expires_at = None
    case.claim_count = 0
    record_case_change(transaction, case)
    transaction.add_event(EventType.CASE_QUEUED)


async def erase_statements(transaction: Transaction, case: Case) -> None:
    await transaction.session.execute(delete(Statement).where(Statement.case_id == case.id))


async def close_case(transaction: Transaction, case: Case, *, status: CaseStatus) -> None:
    """End a case for good without a verdict, and erase the text that can now never be shown."""
    case.status = status
    case.expires_at = None
    record_case_change(transaction, case)
    await erase_statements(transaction, case)
    await transaction.session.execute(
        update(CaseParticipant).where(CaseParticipant.case_id == case.id).values(is_open=False)
    )
    await transaction.session.execute(
        delete(StoredNotification).where(
            StoredNotification.user_id.in_(case.user_ids), StoredNotification.case_id == case.id
        )
    )


async def close_overdue_case(transaction: Transaction, case: Case) -> None:
    """Store the end of the reply window, or of a failed case's retry window."""
    status = resolve_status(case.status, expires_at=case.expires_at, now=transaction.now)
    await close_case(transaction, case, status=status)


async def mark_withdrawn(transaction: Transaction, case: Case, *, reason: WithdrawalReason) -> None:
    case.withdrawal_reason = reason
    await close_case(transaction, case, status=CaseStatus.WITHDRAWN)


async def withdraw_couple_cases(transaction: Transaction, *, couple_id: UUID) -> None:
    """Withdraw the cases that can still get a verdict, and close those past their deadline."""
    cases = await transaction.session.scalars(
        select(Case)
        .where(
            Case.couple_id == couple_id,
            build_status_filter(CaseStatus.JUDGING) | Case.expires_at.is_not(None),
        )
        .order_by(Case.id)
        .with_for_update(key_share=True)
    )
    for case in cases:
        if case.expires_at is not None and case.expires_at <= transaction.now:
            await close_overdue_case(transaction, case)
        else:
            await mark_withdrawn(transaction, case, reason=WithdrawalReason.UNLINKED)
