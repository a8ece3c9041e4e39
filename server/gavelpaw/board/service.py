from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from gavelpaw.board.schemas import Board
from gavelpaw.cases.models import Case, StoredVerdict
from gavelpaw.database.engine import Executor
from gavelpaw.judging.verdict import EVEN_FAULT_PERCENT
from gavelpaw.users.models import User

RECENT_CASE_COUNT = 12

VIEWER_FAULT = case((Case.owner_id == User.id, StoredVerdict.fault_a), else_=StoredVerdict.fault_b)
FAULTS_OLDEST_FIRST = func.array_agg(VIEWER_FAULT).aggregate_order_by(Case.judged_at, Case.number)
BOARD_QUERY = (
    select(
        func.count().label("case_count"),
        func.count().filter(VIEWER_FAULT > EVEN_FAULT_PERCENT).label("viewer_loss_count"),
        func.count().filter(VIEWER_FAULT < EVEN_FAULT_PERCENT).label("partner_loss_count"),
        func.count().filter(VIEWER_FAULT == EVEN_FAULT_PERCENT).label("draw_count"),
        func.count().filter(Case.is_ready_a, Case.is_ready_b).label("reconciled_count"),
        FAULTS_OLDEST_FIRST.label("faults"),
    )
    .select_from(User)
    .join(Case, Case.couple_id == User.couple_id)
    .join(StoredVerdict, StoredVerdict.case_id == Case.id)
    .where(User.id == bindparam("user_id"), StoredVerdict.is_scored)
)


async def read_board(executor: Executor, *, user_id: UUID) -> Board:
    tallies = (await executor.execute(BOARD_QUERY, {"user_id": user_id})).one()._asdict()
    faults = tallies.pop("faults") or []
    return Board(**tallies, recent_viewer_faults=faults[-RECENT_CASE_COUNT:])
