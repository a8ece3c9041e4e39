"""The judging queue. A case in `judging` is the job, and a claim on it is a renewable lease.

Leases use the database's clock, which all processes share.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update

from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.models import Case, Statement, build_status_filter
from gavelpaw.database.engine import Database
from gavelpaw.judging.judge import CaseInput, StatementInput

LEASE_DURATION = timedelta(seconds=10)

IS_QUEUED = build_status_filter(CaseStatus.JUDGING)
# Materialized, so that the locking subquery runs exactly once and the limit holds.
CLAIMABLE_CASES = (
    select(Case.id)
    .where(IS_QUEUED, Case.lease_expires_at.is_(None) | (Case.lease_expires_at <= func.now()))
    .order_by(Case.queued_at)
    .limit(bindparam("limit"))
    .with_for_update(key_share=True, skip_locked=True)
    .cte("claimable")
    .prefix_with("MATERIALIZED")
)
CLAIM_STATEMENT = (
    update(Case)
    .where(Case.id == CLAIMABLE_CASES.c.id)
    .values(
        lease_expires_at=func.now() + LEASE_DURATION,
        attempt_number=Case.attempt_number + 1,
        claim_count=Case.claim_count + 1,
    )
    .returning(Case.id, Case.attempt_number, Case.claim_count)
)


@dataclass(frozen=True)
class Claim:
    case_id: UUID
    attempt_number: int
    claim_count: int


def build_claim_filter(claim: Claim) -> ColumnElement[bool]:
    """Match the case unless it has left `judging` or another worker has claimed it since."""
    return IS_QUEUED & (Case.id == claim.case_id) & (Case.attempt_number == claim.attempt_number)


async def claim_cases(database: Database, *, limit: int) -> list[Claim]:
    async with database.connect() as connection:
        result = await connection.execute(CLAIM_STATEMENT, {"limit": limit})
    return [Claim(*row) for row in result]


async def renew_lease(database: Database, claim: Claim) -> bool:
    """Return whether the claim still holds."""
    async with database.connect() as connection:
        result = await connection.execute(
            update(Case)
            .where(build_claim_filter(claim))
            .values(lease_expires_at=func.now() + LEASE_DURATION)
        )
    return result.rowcount == 1


async def release_claim(database: Database, claim: Claim) -> None:
    """Hand the case to another worker at once, without counting this claim against it."""
    async with database.connect() as connection:
        await connection.execute(
            update(Case)
            .where(build_claim_filter(claim))
            .values(lease_expires_at=None, claim_count=Case.claim_count - 1)
        )


async def read_case_input(database: Database, claim: Claim) -> CaseInput | None:
    """Return None if the claim no longer holds. This is the only query that reads notes."""
    async with database.connect() as connection:
        result = await connection.execute(
            select(
                Case.title,
                Case.name_a,
                Case.name_b,
                Statement.side,
                Statement.public_text,
                Statement.private_note,
            )
            .join(Statement, Statement.case_id == Case.id)
            .where(build_claim_filter(claim))
        )
    rows = {row.side: row for row in result}
    if not rows:
        return None
    row_a, row_b = rows[Side.A], rows[Side.B]
    return CaseInput(
        title=row_a.title,
        statement_a=StatementInput(row_a.name_a, row_a.public_text, row_a.private_note),
        statement_b=StatementInput(row_b.name_b, row_b.public_text, row_b.private_note),
    )


async def count_queued_cases(database: Database) -> int:
    async with database.connect() as connection:
        return (await connection.execute(select(func.count()).where(IS_QUEUED))).scalar_one()
