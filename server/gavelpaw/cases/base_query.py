"""What the case list and the case detail share: the viewer's scope and the `CaseBase` fields."""

from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, select

from gavelpaw.cases.enums import CaseStatus
from gavelpaw.cases.models import Case, CaseParticipant, StoredVerdict
from gavelpaw.cases.rules import get_pending_deadline, resolve_status

VISIBLE_CASES_QUERY = (
    select(
        Case.id,
        Case.mode,
        Case.title,
        Case.status,
        CaseParticipant.side.label("viewer_side"),
        Case.name_a,
        Case.name_b,
        Case.created_at,
        Case.judged_at,
        Case.expires_at,
        Case.is_ready_a,
        Case.is_ready_b,
        CaseParticipant.is_open,
        StoredVerdict.is_scored,
        StoredVerdict.fault_a,
    )
    .select_from(CaseParticipant)
    .join(Case, Case.id == CaseParticipant.case_id)
    .outerjoin(StoredVerdict, StoredVerdict.case_id == Case.id)
    .where(CaseParticipant.user_id == bindparam("user_id"))
    .order_by(CaseParticipant.case_created_at.desc(), CaseParticipant.case_id.desc())
)


def resolve_base_fields(row: dict[str, Any], *, now: datetime) -> dict[str, Any]:
    """Return the columns of `row`, with the time-dependent ones resolved at `now`."""
    return row | {
        "status": resolve_status(row["status"], expires_at=row["expires_at"], now=now),
        "expires_at": get_pending_deadline(row["expires_at"], now=now),
        "is_unread": row["status"] is CaseStatus.JUDGED and row["is_open"],
    }
