from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from gavelpaw.api.schemas import NORMALIZED, ApiModel
from gavelpaw.api.single_line import SINGLE_LINE
from gavelpaw.cases.enums import CaseMode, CaseStatus, Side, WithdrawalReason
from gavelpaw.users.fields import DisplayName

MAX_STATEMENT_LENGTH = 1000

Title = Annotated[str, StringConstraints(min_length=1, max_length=40), SINGLE_LINE]
StatementText = Annotated[
    str, StringConstraints(min_length=20, max_length=MAX_STATEMENT_LENGTH), NORMALIZED
]
PrivateNote = Annotated[str, StringConstraints(max_length=500), NORMALIZED]


class StatementRequest(ApiModel):
    statement: StatementText
    private_note: PrivateNote | None = None


class RemoteCaseRequest(StatementRequest):
    id: UUID
    mode: Literal[CaseMode.REMOTE]
    title: Title


class OnePhoneSide(StatementRequest):
    name: DisplayName


class OnePhoneCaseRequest(ApiModel):
    id: UUID
    mode: Literal[CaseMode.ONE_PHONE]
    title: Title
    sides: Annotated[list[OnePhoneSide], Field(min_length=2, max_length=2)]


CaseRequest = RemoteCaseRequest | OnePhoneCaseRequest


class Verdict(ApiModel):
    is_scored: bool
    fault_a: int
    fault_b: int
    summary: str
    hurt_a: str | None
    hurt_b: str | None
    advice_a: str | None
    advice_b: str | None
    joint_action: str | None


class Statements(ApiModel):
    """A side whose author has deleted their account is null."""

    text_a: str | None
    text_b: str | None


class CaseBase(ApiModel):
    id: UUID
    mode: CaseMode
    title: str
    status: CaseStatus
    viewer_side: Side
    name_a: str
    name_b: str
    created_at: datetime
    judged_at: datetime | None
    expires_at: datetime | None = Field(
        description="The reply deadline, or the retry deadline of a failed case, until it passes."
    )
    is_unread: bool = Field(description="The case has a verdict that the viewer has not read.")


class CaseSummary(CaseBase):
    fault_a: int | None = Field(description="Null unless the case is judged and scored.")
    is_reconciled: bool


class CasePage(ApiModel):
    items: list[CaseSummary]
    next_cursor: str | None


class CaseDetail(CaseBase):
    statements: Statements | None = Field(description="Null unless the case is judged and scored.")
    verdict: Verdict | None
    number: int
    revision: int = Field(description="Rises with each change that this viewer can see.")
    replied_at: datetime | None
    withdrawal_reason: WithdrawalReason | None
    is_ready_a: bool
    is_ready_b: bool
    can_retry: bool
    can_reconcile: bool = Field(description="False once the viewer is ready, or after unlinking.")
    remaining_reminder_count: int
    next_reminder_at: datetime | None
    is_reported: bool
    share_url: str
