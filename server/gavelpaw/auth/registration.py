from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert

from gavelpaw.auth.schemas import SignUpRequest
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.wallets import create_wallet
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.users.models import User

MINIMUM_AGE = 14


def require_minimum_age(request: SignUpRequest, *, now: datetime) -> None:
    if now.astimezone(ZoneInfo(request.time_zone)).year - request.birth_year < MINIMUM_AGE:
        raise ApiError(ErrorCode.UNDERAGE)


async def create_user(
    transaction: Transaction, *, request: SignUpRequest, password_hash: str
) -> UUID:
    user_id = await transaction.session.scalar(
        insert(User)
        .values(
            id=uuid4(),
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            birth_year=request.birth_year,
            time_zone=request.time_zone,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if user_id is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    create_wallet(transaction, user_id=user_id, time_zone=request.time_zone)
    return user_id
