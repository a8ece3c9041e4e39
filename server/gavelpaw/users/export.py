from uuid import UUID

from sqlalchemy import select

from gavelpaw.board.service import read_board
from gavelpaw.cases.detail import read_all_case_details
from gavelpaw.context import AppContext
from gavelpaw.energy.models import Purchase
from gavelpaw.energy.wallets import read_energy
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.users.models import User
from gavelpaw.users.profile import read_profile
from gavelpaw.users.schemas import AccountExport, ExportedPurchase


async def build_account_export(context: AppContext, *, user_id: UUID) -> AccountExport:
    """Collect what the user can already see, through the same functions as the other routes."""
    now = context.clock()
    async with context.database.connect() as connection:
        birth_year = await connection.scalar(select(User.birth_year).where(User.id == user_id))
        if birth_year is None:
            raise ApiError(ErrorCode.UNAUTHORIZED)
        purchases = await connection.execute(
            select(Purchase).where(Purchase.user_id == user_id).order_by(Purchase.created_at)
        )
        return AccountExport(
            exported_at=now,
            profile=await read_profile(connection, user_id=user_id),
            birth_year=birth_year,
            energy=await read_energy(connection, user_id=user_id, now=now),
            board=await read_board(connection, user_id=user_id),
            purchases=[ExportedPurchase.model_validate(row) for row in purchases.mappings()],
            cases=await read_all_case_details(connection, context=context, user_id=user_id),
        )
