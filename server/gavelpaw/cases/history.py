"""Changes to one user's view of a case.

The partner gets no event and no new revision, unless a removal closes the case. A case that both
have removed is deleted, which also changes the record board.
"""

from sqlalchemy import delete, select

from gavelpaw.cases.access import LockedCase
from gavelpaw.cases.enums import CaseStatus
from gavelpaw.cases.models import Case, CaseParticipant
from gavelpaw.cases.transitions import close_case
from gavelpaw.database.transaction import Transaction
from gavelpaw.notifications.models import StoredNotification
from gavelpaw.realtime.events import EventType


def record_viewer_change(transaction: Transaction, viewer: CaseParticipant) -> None:
    viewer.revision += 1
    transaction.add_event(EventType.CASE_CHANGED, user_id=viewer.user_id, case_id=viewer.case_id)


async def mark_verdict_read(transaction: Transaction, locked: LockedCase) -> None:
    if locked.status is CaseStatus.JUDGED and locked.viewer.is_open:
        locked.viewer.is_open = False
        record_viewer_change(transaction, locked.viewer)


async def remove_from_history(transaction: Transaction, locked: LockedCase) -> None:
    session, case, viewer = transaction.session, locked.case, locked.viewer
    locked.require_status(
        CaseStatus.JUDGED, CaseStatus.FAILED, CaseStatus.WITHDRAWN, CaseStatus.EXPIRED
    )
    if case.expires_at is not None:
        # The case is failed or overdue. Closing it stops a retry from publishing the viewer's text.
        await close_case(transaction, case, status=locked.status)
    record_viewer_change(transaction, viewer)
    await session.delete(viewer)
    await session.execute(
        delete(StoredNotification).where(
            StoredNotification.user_id == viewer.user_id, StoredNotification.case_id == case.id
        )
    )
    participants = select(CaseParticipant.user_id).where(CaseParticipant.case_id == case.id)
    await session.execute(delete(Case).where(Case.id == case.id, ~participants.exists()))
