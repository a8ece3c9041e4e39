from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Uuid, bindparam, literal_column, tuple_

from gavelpaw.auth.sessions import SESSION_QUERY
from gavelpaw.auth.tokens import TokenClaims
from gavelpaw.cases.base_query import VISIBLE_CASES_QUERY, resolve_base_fields
from gavelpaw.cases.enums import CaseScope, CaseStatus
from gavelpaw.cases.models import Case, CaseParticipant, build_status_filter
from gavelpaw.cases.schemas import CasePage, CaseSummary
from gavelpaw.database.engine import Executor
from gavelpaw.database.rows import convert_to_dicts

PAGE_SIZE = 20
# Microseconds since the epoch, then the case id.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
FIRST_CURSOR = f"{'9' * 17}_{'f' * 32}"

PAGE_QUERY = VISIBLE_CASES_QUERY.where(
    SESSION_QUERY.exists(),
    tuple_(CaseParticipant.case_created_at, CaseParticipant.case_id)
    < tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)),
        bindparam("cursor_id", type_=Uuid),
    ),
).limit(literal_column(str(PAGE_SIZE + 1)))  # Inline, so that a generic plan knows the limit.
IS_OVERDUE = Case.expires_at <= bindparam("now")
PAGE_QUERIES = {
    None: PAGE_QUERY,
    CaseScope.OPEN: PAGE_QUERY.where(CaseParticipant.is_open, IS_OVERDUE.is_not(True)),
    CaseScope.FINISHED: PAGE_QUERY.where(
        ~build_status_filter(CaseStatus.AWAITING_REPLY, CaseStatus.JUDGING) | IS_OVERDUE
    ),
}


def encode_cursor(summary: CaseSummary) -> str:
    return f"{(summary.created_at - EPOCH) // MICROSECOND}_{summary.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, case_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(case_id)


def build_case_summary(row: dict[str, Any], *, now: datetime) -> CaseSummary:
    fields = resolve_base_fields(row, now=now)
    fields["fault_a"] = row["fault_a"] if row["is_scored"] else None
    fields["is_reconciled"] = row["is_ready_a"] and row["is_ready_b"]
    return CaseSummary.model_validate(fields)


async def read_case_page(
    executor: Executor,
    *,
    claims: TokenClaims,
    scope: CaseScope | None,
    cursor: str | None,
    now: datetime,
) -> CasePage:
    """The page is empty if the session in `claims` has ended."""
    cursor_time, cursor_id = decode_cursor(cursor or FIRST_CURSOR)
    result = await executor.execute(
        PAGE_QUERIES[scope],
        {
            "user_id": claims.user_id,
            "session_id": claims.session_id,
            "cursor_time": cursor_time,
            "cursor_id": cursor_id,
            "now": now,
        },
    )
    rows = convert_to_dicts(result)
    items = [build_case_summary(row, now=now) for row in rows[:PAGE_SIZE]]
    next_cursor = encode_cursor(items[-1]) if len(rows) > PAGE_SIZE else None
    return CasePage(items=items, next_cursor=next_cursor)
