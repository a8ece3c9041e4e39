from sqlalchemy.dialects.postgresql import insert

from gavelpaw.cases.access import LockedCase
from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.history import record_viewer_change
from gavelpaw.cases.models import StoredVerdict
from gavelpaw.cases.schemas import Verdict
from gavelpaw.database.transaction import Transaction
from gavelpaw.reports.models import Report
from gavelpaw.reports.schemas import ReportReason


async def report_verdict(
    transaction: Transaction, locked: LockedCase, *, reason: ReportReason
) -> None:
    """Store the viewer's report. A second report of the same case keeps the first."""
    locked.require_status(CaseStatus.JUDGED)
    case = locked.case
    stored_verdict = await transaction.session.get_one(StoredVerdict, case.id)
    verdict = Verdict.model_validate(stored_verdict, from_attributes=True)
    await transaction.session.execute(
        insert(Report)
        .values(
            case_id=case.id,
            reporter_id=locked.viewer.user_id,
            partner_id=case.respondent_id if locked.viewer.side is Side.A else case.owner_id,
            reason=reason,
            verdict=verdict.model_dump(by_alias=False),
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
    )
    record_viewer_change(transaction, locked.viewer)
