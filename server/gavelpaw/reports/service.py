from sqlalchemy.dialects.postgresql import insert

from gavelpaw.cases.access import LockedCase
from gavelpaw.cases.enums import CaseStatus
from gavelpaw.cases.history import record_viewer_change
from gavelpaw.database.transaction import Transaction
from gavelpaw.reports.models import Report
from gavelpaw.reports.schemas import ReportReason


async def report_verdict(
    transaction: Transaction, locked: LockedCase, *, reason: ReportReason
) -> None:
    """Store the viewer's report. A second report of the same case keeps the first."""
    locked.require_status(CaseStatus.JUDGED)
    await transaction.session.execute(
        insert(Report)
        .values(
            case_id=locked.case.id,
            reporter_id=locked.viewer.user_id,
            reason=reason,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
    )
    record_viewer_change(transaction, locked.viewer)
