from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gavelpaw.context import AppContext
from gavelpaw.couples.code_format import generate_code
from gavelpaw.couples.models import StoredLinkCode
from gavelpaw.database.engine import Executor
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.rate_limits.service import RateLimit, count_attempt, refund_attempt
from gavelpaw.users.locks import lock_user
from gavelpaw.users.models import User

CODE_LIFETIME = timedelta(hours=24)
USER_LIMIT = RateLimit("link_code_user", max_attempts=30)


@dataclass(frozen=True)
class Invite:
    inviter_id: UUID
    inviter_name: str
    inviter_couple_id: UUID | None
    is_used: bool
    expires_at: datetime


def build_address_limit(context: AppContext) -> RateLimit:
    """The API and the public invite page share this counter, so the page adds no guesses."""
    return RateLimit("link_code_address", context.settings.link_code_limit_per_hour)


async def count_code_attempt(context: AppContext, *, address: str, user_id: UUID) -> None:
    await count_attempt(context, build_address_limit(context), subject=address)
    await count_attempt(context, USER_LIMIT, subject=user_id)


async def read_public_invite(context: AppContext, *, code: str, address: str) -> Invite:
    """Read an invite without a user. Only an unknown `code` counts against `address`."""
    limit = build_address_limit(context)
    await count_attempt(context, limit, subject=address)
    async with context.database.connect() as connection:
        invite = await read_invite(connection, code=code)
    await refund_attempt(context, limit, subject=address)
    return invite


async def get_or_create_code(transaction: Transaction, *, user_id: UUID) -> StoredLinkCode:
    user = await lock_user(transaction, user_id=user_id)
    if user.couple_id is not None:
        raise ApiError(ErrorCode.ALREADY_LINKED)
    link_code = await transaction.session.scalar(
        select(StoredLinkCode).where(
            StoredLinkCode.user_id == user_id,
            StoredLinkCode.expires_at > transaction.now,
            ~StoredLinkCode.is_used,
        )
    )
    expires_at = transaction.now + CODE_LIFETIME
    while link_code is None:  # Repeats only when the generated code is taken.
        link_code = await transaction.session.scalar(
            insert(StoredLinkCode)
            .values(code=generate_code(), user_id=user_id, expires_at=expires_at)
            .on_conflict_do_nothing()
            .returning(StoredLinkCode)
        )
    return link_code


async def read_invite(executor: Executor, *, code: str) -> Invite:
    result = await executor.execute(
        select(
            User.id,
            User.display_name,
            User.couple_id,
            StoredLinkCode.is_used,
            StoredLinkCode.expires_at,
        )
        .join(StoredLinkCode, StoredLinkCode.user_id == User.id)
        .where(StoredLinkCode.code == code)
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.LINK_CODE_INVALID)
    return Invite(*row)


def require_usable_invite(invite: Invite, *, user_id: UUID | None, now: datetime) -> None:
    if invite.inviter_id == user_id:
        raise ApiError(ErrorCode.OWN_LINK_CODE)
    if invite.is_used:
        raise ApiError(ErrorCode.LINK_CODE_USED)
    if invite.expires_at <= now:
        raise ApiError(ErrorCode.LINK_CODE_EXPIRED)
    if invite.inviter_couple_id is not None:
        raise ApiError(ErrorCode.PARTNER_ALREADY_LINKED)
