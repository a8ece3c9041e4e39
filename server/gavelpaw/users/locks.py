from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.users.models import User

PartnerUser = aliased(User, name="partner")
IS_PARTNER = (PartnerUser.couple_id == User.couple_id) & (PartnerUser.id != User.id)


async def lock_user_pair(
    transaction: Transaction, *, user_id: UUID, other_id: UUID | None
) -> tuple[User, User | None]:
    """Lock the caller and one other user in id order. A deleted caller is unauthorized."""
    rows = await transaction.session.scalars(
        select(User)
        .where(User.id.in_([user_id, other_id or user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    users: dict[UUID | None, User] = {user.id: user for user in rows}
    if user_id not in users:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return users[user_id], users.get(other_id)


async def lock_user(transaction: Transaction, *, user_id: UUID) -> User:
    user, _ = await lock_user_pair(transaction, user_id=user_id, other_id=None)
    return user


async def lock_user_by_email(transaction: Transaction, *, email: str) -> User | None:
    return await transaction.session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )


async def find_partner_id(transaction: Transaction, *, user_id: UUID) -> UUID | None:
    return await transaction.session.scalar(
        select(PartnerUser.id).join(User, IS_PARTNER).where(User.id == user_id)
    )


async def lock_user_and_partner(
    transaction: Transaction, *, user_id: UUID
) -> tuple[User, User | None]:
    """Lock a user and their partner. If the partner changes meanwhile, release and start again."""
    while True:
        partner_id = await find_partner_id(transaction, user_id=user_id)
        async with transaction.session.begin_nested() as savepoint:
            users = await lock_user_pair(transaction, user_id=user_id, other_id=partner_id)
            if await find_partner_id(transaction, user_id=user_id) == partner_id:
                return users
            await savepoint.rollback()
