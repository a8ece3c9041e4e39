from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from gavelpaw.cases.enums import CaseMode, CaseStatus, Side, WithdrawalReason
from gavelpaw.database.base import Base


class Case(Base):
    __tablename__ = "cases"
    __table_args__ = (
        CheckConstraint("(mode = 'remote') = (couple_id IS NOT NULL)", name="couple_matches_mode"),
        # The included columns let the board tally a couple's cases without reading the table.
        Index(
            "ix_cases_couple_id_status",
            "couple_id",
            "status",
            postgresql_include=[
                "id",
                "owner_id",
                "judged_at",
                "number",
                "is_ready_a",
                "is_ready_b",
            ],
        ),
        Index(
            "uq_cases_awaiting_reply",
            "couple_id",
            unique=True,
            postgresql_where=text("status = 'awaitingReply'"),
        ),
        Index("ix_cases_queue", "queued_at", postgresql_where=text("status = 'judging'")),
        Index("ix_cases_expires_at", "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    mode: Mapped[CaseMode]
    status: Mapped[CaseStatus]
    couple_id: Mapped[UUID | None] = mapped_column(ForeignKey("couples.id"))
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    respondent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    number: Mapped[int]
    revision: Mapped[int] = mapped_column(server_default="0")
    title: Mapped[str]
    name_a: Mapped[str]
    name_b: Mapped[str]
    created_at: Mapped[datetime]
    replied_at: Mapped[datetime | None]
    judged_at: Mapped[datetime | None]
    # The reply deadline while awaiting a reply, the retry deadline while failed, else null.
    expires_at: Mapped[datetime | None]
    withdrawal_reason: Mapped[WithdrawalReason | None]
    is_ready_a: Mapped[bool] = mapped_column(server_default="false")
    is_ready_b: Mapped[bool] = mapped_column(server_default="false")
    reminder_count: Mapped[int] = mapped_column(server_default="0")
    reminded_at: Mapped[datetime | None]

    # A case in `judging` is the job; see `gavelpaw.judging.queue`.
    queued_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]
    # Rises with each claim and never resets, so it identifies the worker that may write.
    attempt_number: Mapped[int] = mapped_column(server_default="0")
    # Claims since the case was last queued.
    claim_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.owner_id, self.respondent_id) if user_id is not None]


class CaseParticipant(Base):
    """A case in one user's history. Without this row, the user cannot see the case."""

    __tablename__ = "case_participants"
    __table_args__ = (
        Index("ix_case_participants_history", "user_id", "case_created_at", "case_id"),
        Index(
            "ix_case_participants_open",
            "user_id",
            "case_created_at",
            "case_id",
            postgresql_where=text("is_open"),
        ),
    )

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    side: Mapped[Side]
    # A copy of `Case.created_at`, so that one index scan yields a page of history.
    case_created_at: Mapped[datetime]
    # True until the case ends without a verdict, or until this user reads the verdict.
    is_open: Mapped[bool] = mapped_column(server_default="true")
    # Counts changes that only this user sees, which the partner's revision must not reveal.
    revision: Mapped[int] = mapped_column(server_default="0")


class Statement(Base):
    __tablename__ = "statements"
    __table_args__ = (UniqueConstraint("case_id", "side"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    side: Mapped[Side]
    # Null for side B of a one-phone case.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    public_text: Mapped[str]
    private_note: Mapped[str | None]
    submitted_at: Mapped[datetime]


class StoredVerdict(Base):
    """The text columns hold name placeholders, which are rendered on read."""

    __tablename__ = "verdicts"
    __table_args__ = (
        CheckConstraint(
            "fault_a BETWEEN 0 AND 100 AND fault_a + fault_b = 100", name="faults_sum_to_100"
        ),
        # The list and the board read these columns without the rows, which the text makes wide.
        Index(
            "ix_verdicts_faults", "case_id", postgresql_include=["is_scored", "fault_a", "fault_b"]
        ),
    )

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    is_scored: Mapped[bool]
    fault_a: Mapped[int]
    fault_b: Mapped[int]
    summary: Mapped[str]
    hurt_a: Mapped[str | None]
    hurt_b: Mapped[str | None]
    advice_a: Mapped[str | None]
    advice_b: Mapped[str | None]
    joint_action: Mapped[str | None]
    created_at: Mapped[datetime]


def build_status_filter(*statuses: CaseStatus) -> ColumnElement[bool]:
    """Filter with inline values: a prepared statement cannot use a partial index otherwise."""
    return Case.status.in_([literal_column(f"'{status}'") for status in statuses])
