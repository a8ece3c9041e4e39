"""The final write of a judging job. It does nothing if the claim no longer holds."""

from sqlalchemy import select, update

from gavelpaw.cases.enums import CaseStatus
from gavelpaw.cases.models import Case, Statement, StoredVerdict
from gavelpaw.cases.rules import RETRY_WINDOW
from gavelpaw.cases.transitions import erase_statements, record_case_change
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.wallets import refund_trial
from gavelpaw.judging.queue import Claim, build_claim_filter
from gavelpaw.judging.verdict import VerdictContent
from gavelpaw.notifications import messages


async def complete_case(
    transaction: Transaction, claim: Claim, *, verdict: VerdictContent | None
) -> None:
    """Store `verdict`, or fail the case with a refund if it is None."""
    case = await transaction.session.scalar(
        select(Case).where(build_claim_filter(claim)).with_for_update(key_share=True)
    )
    if case is None:
        return
    case.lease_expires_at = None
    record_case_change(transaction, case)
    if verdict is None:
        await store_failure(transaction, case)
    else:
        await store_verdict(transaction, case, verdict=verdict)
    message = messages.JUDGING_FAILED if verdict is None else messages.VERDICT_READY
    for user_id in case.user_ids:
        transaction.add_push(message, user_id=user_id, case_id=case.id)


async def store_verdict(transaction: Transaction, case: Case, *, verdict: VerdictContent) -> None:
    case.status = CaseStatus.JUDGED
    case.judged_at = transaction.now
    transaction.session.add(
        StoredVerdict(
            case_id=case.id, created_at=transaction.now, **verdict.model_dump(by_alias=False)
        )
    )
    if verdict.is_scored:
        await transaction.session.execute(
            update(Statement).where(Statement.case_id == case.id).values(private_note=None)
        )
    else:
        await erase_statements(transaction, case)


async def store_failure(transaction: Transaction, case: Case) -> None:
    case.status = CaseStatus.FAILED
    case.expires_at = transaction.now + RETRY_WINDOW
    if case.owner_id is not None:
        await refund_trial(transaction, user_id=case.owner_id)
