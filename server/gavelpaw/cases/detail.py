"""Builds a viewer's case for HTTP, sockets and export. No query here selects a private note."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, bindparam, func, select

from gavelpaw.cases.base_query import VISIBLE_CASES_QUERY, resolve_base_fields
from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.models import Case, CaseParticipant, Statement, StoredVerdict
from gavelpaw.cases.rules import MAX_REMINDER_COUNT, get_next_reminder_time
from gavelpaw.cases.schemas import CaseDetail, Statements, Verdict
from gavelpaw.context import AppContext
from gavelpaw.couples.models import Couple
from gavelpaw.database.engine import Executor
from gavelpaw.database.rows import convert_to_dicts
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.judging.placeholders import render_names
from gavelpaw.reports.models import Report

VERDICT_TEXT_COLUMNS = [
    StoredVerdict.summary,
    StoredVerdict.hurt_a,
    StoredVerdict.hurt_b,
    StoredVerdict.advice_a,
    StoredVerdict.advice_b,
    StoredVerdict.joint_action,
]


def select_public_text(side: Side, *, label: str) -> Label[str]:
    return (
        select(Statement.public_text)
        .where(Statement.case_id == Case.id, Statement.side == side)
        .label(label)
    )


ALL_DETAILS_QUERY = VISIBLE_CASES_QUERY.outerjoin(Couple, Couple.id == Case.couple_id).add_columns(
    Case.number,
    (Case.revision + CaseParticipant.revision + func.coalesce(Couple.revision, 0)).label(
        "revision"
    ),
    Case.replied_at,
    Case.withdrawal_reason,
    Case.reminder_count,
    Case.reminded_at,
    Couple.is_active.is_(False).label("is_unlinked"),
    StoredVerdict.fault_b,
    *VERDICT_TEXT_COLUMNS,
    select_public_text(Side.A, label="text_a"),
    select_public_text(Side.B, label="text_b"),
    select(Report.id)
    .where(Report.case_id == Case.id, Report.reporter_id == CaseParticipant.user_id)
    .exists()
    .label("is_reported"),
)
DETAIL_QUERY = ALL_DETAILS_QUERY.where(CaseParticipant.case_id == bindparam("case_id"))


def build_verdict(row: dict[str, Any]) -> Verdict:
    texts = {
        column.key: render_names(row[column.key], name_a=row["name_a"], name_b=row["name_b"])
        for column in VERDICT_TEXT_COLUMNS
        if row[column.key] is not None
    }
    return Verdict.model_validate(row | texts)


def build_case_detail(row: dict[str, Any], *, context: AppContext) -> CaseDetail:
    now = context.clock()
    fields = resolve_base_fields(row, now=now)
    status = fields["status"]
    is_owner = row["viewer_side"] is Side.A
    is_judged = status is CaseStatus.JUDGED
    is_scored = is_judged and row["is_scored"]
    is_viewer_ready = row["is_ready_a"] if is_owner else row["is_ready_b"]
    can_remind = is_owner and status is CaseStatus.AWAITING_REPLY
    remaining_reminder_count = MAX_REMINDER_COUNT - row["reminder_count"] if can_remind else 0
    next_reminder_at = get_next_reminder_time(row["reminded_at"], now=now)
    fields |= {
        "statements": Statements.model_validate(row) if is_scored else None,
        "verdict": build_verdict(row) if is_judged else None,
        "can_retry": is_owner and status is CaseStatus.FAILED and fields["expires_at"] is not None,
        "can_reconcile": is_scored and not is_viewer_ready and not row["is_unlinked"],
        "remaining_reminder_count": remaining_reminder_count,
        "next_reminder_at": next_reminder_at if remaining_reminder_count else None,
        "share_url": f"{context.settings.base_url}/case/{row['id']}",
    }
    return CaseDetail.model_validate(fields)


async def read_case_detail(
    executor: Executor, *, context: AppContext, user_id: UUID, case_id: UUID
) -> CaseDetail:
    result = await executor.execute(DETAIL_QUERY, {"user_id": user_id, "case_id": case_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return build_case_detail(row._asdict(), context=context)


async def read_all_case_details(
    executor: Executor, *, context: AppContext, user_id: UUID
) -> list[CaseDetail]:
    result = await executor.execute(ALL_DETAILS_QUERY, {"user_id": user_id})
    return [build_case_detail(row, context=context) for row in convert_to_dicts(result)]
