from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.models import Case, CaseParticipant
from gavelpaw.cases.rules import resolve_status
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode

STATUS_ERRORS = {
    CaseStatus.WITHDRAWN: ErrorCode.CASE_WITHDRAWN,
    CaseStatus.EXPIRED: ErrorCode.CASE_EXPIRED,
}


@dataclass(frozen=True)
class LockedCase:
    case: Case
    viewer: CaseParticipant
    # Unlike `case.status`, this accounts for a reply deadline that has passed.
    status: CaseStatus

    def require_status(self, *expected: CaseStatus) -> None:
        if self.status not in expected:
            raise ApiError(STATUS_ERRORS.get(self.status, ErrorCode.CASE_STATE_CONFLICT))

    def require_side(self, expected: Side) -> None:
        if self.viewer.side is not expected:
            raise ApiError(ErrorCode.CASE_STATE_CONFLICT)


async def lock_case(transaction: Transaction, *, user_id: UUID, case_id: UUID) -> LockedCase:
    """Lock a case that is in the user's history. Any other case is not found."""
    # Locking the participant too makes PostgreSQL recheck it after waiting for the case.
    result = await transaction.session.execute(
        select(Case, CaseParticipant)
        .join(CaseParticipant, CaseParticipant.case_id == Case.id)
        .where(Case.id == case_id, CaseParticipant.user_id == user_id)
        .with_for_update(key_share=True, of=[Case, CaseParticipant])
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    case, viewer = row
    status = resolve_status(case.status, expires_at=case.expires_at, now=transaction.now)
    return LockedCase(case=case, viewer=viewer, status=status)
