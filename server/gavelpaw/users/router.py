from fastapi import APIRouter

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.credentials import replace_password
from gavelpaw.auth.dependencies import UserId
from gavelpaw.auth.schemas import TokenPair
from gavelpaw.context import Context
from gavelpaw.errors import ErrorCode
from gavelpaw.users.deletion import delete_user
from gavelpaw.users.export import build_account_export
from gavelpaw.users.profile import apply_profile_update, read_profile
from gavelpaw.users.schemas import AccountExport, PasswordChange, Profile, ProfileUpdate

router = APIRouter(prefix="/me", tags=["users"], responses=declare_errors(ErrorCode.UNAUTHORIZED))


@router.get("")
async def get_profile(context: Context, user_id: UserId) -> Profile:
    async with context.database.connect() as connection:
        return await read_profile(connection, user_id=user_id)


@router.patch("")
async def update_profile(context: Context, user_id: UserId, body: ProfileUpdate) -> Profile:
    async with context.begin_transaction() as transaction:
        await apply_profile_update(transaction, user_id=user_id, update=body)
        return await read_profile(transaction.session, user_id=user_id)


@router.delete("", status_code=204)
async def delete_account(context: Context, user_id: UserId) -> None:
    async with context.begin_transaction() as transaction:
        await delete_user(transaction, user_id=user_id)


@router.get("/export")
async def export_account(context: Context, user_id: UserId) -> AccountExport:
    return await build_account_export(context, user_id=user_id)


@router.post(
    "/password", responses=declare_errors(ErrorCode.WRONG_PASSWORD, ErrorCode.RATE_LIMITED)
)
async def change_password(context: Context, user_id: UserId, body: PasswordChange) -> TokenPair:
    """End every session of the account, and start a new one for the caller."""
    return await replace_password(
        context,
        user_id=user_id,
        current_password=body.current_password,
        new_password=body.new_password,
    )
