from typing import Annotated

from fastapi import APIRouter, Path

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.dependencies import UserId
from gavelpaw.context import Context
from gavelpaw.couples.code_format import parse_code
from gavelpaw.couples.link_codes import (
    count_code_attempt,
    get_or_create_code,
    read_invite,
    require_usable_invite,
)
from gavelpaw.couples.schemas import MAX_CODE_INPUT_LENGTH, Inviter, LinkCode, LinkRequest
from gavelpaw.couples.service import link_users, unlink_user
from gavelpaw.errors import ErrorCode
from gavelpaw.rate_limits.client_address import ClientAddress
from gavelpaw.users.profile import read_profile
from gavelpaw.users.schemas import Profile

CODE_ERRORS = [
    ErrorCode.LINK_CODE_INVALID,
    ErrorCode.LINK_CODE_EXPIRED,
    ErrorCode.LINK_CODE_USED,
    ErrorCode.OWN_LINK_CODE,
    ErrorCode.PARTNER_ALREADY_LINKED,
    ErrorCode.RATE_LIMITED,
]

router = APIRouter(
    prefix="/links", tags=["couples"], responses=declare_errors(ErrorCode.UNAUTHORIZED)
)


@router.post("/code", responses=declare_errors(ErrorCode.ALREADY_LINKED))
async def issue_link_code(context: Context, user_id: UserId) -> LinkCode:
    """Return the caller's current code, or a new one."""
    async with context.begin_transaction() as transaction:
        link_code = await get_or_create_code(transaction, user_id=user_id)
    return LinkCode(
        code=link_code.code,
        expires_at=link_code.expires_at,
        invite_url=f"{context.settings.base_url}/invite/{link_code.code}",
    )


@router.get("/{code}", responses=declare_errors(*CODE_ERRORS))
async def get_inviter(
    context: Context,
    user_id: UserId,
    address: ClientAddress,
    code: Annotated[str, Path(max_length=MAX_CODE_INPUT_LENGTH)],
) -> Inviter:
    await count_code_attempt(context, address=address, user_id=user_id)
    async with context.database.connect() as connection:
        invite = await read_invite(connection, code=parse_code(code))
    require_usable_invite(invite, user_id=user_id, now=context.clock())
    return Inviter(display_name=invite.inviter_name)


@router.post("", responses=declare_errors(*CODE_ERRORS, ErrorCode.ALREADY_LINKED))
async def create_link(
    context: Context, user_id: UserId, address: ClientAddress, body: LinkRequest
) -> Profile:
    await count_code_attempt(context, address=address, user_id=user_id)
    async with context.begin_transaction() as transaction:
        await link_users(transaction, user_id=user_id, code=parse_code(body.code))
        return await read_profile(transaction.session, user_id=user_id)


@router.delete("", status_code=204)
async def delete_link(context: Context, user_id: UserId) -> None:
    async with context.begin_transaction() as transaction:
        await unlink_user(transaction, user_id=user_id)
