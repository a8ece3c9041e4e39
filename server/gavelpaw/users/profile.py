from uuid import UUID

from sqlalchemy import bindparam, select

from gavelpaw.couples.models import Couple
from gavelpaw.database.engine import Executor
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.wallets import lock_wallet
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import EventType
from gavelpaw.users.locks import IS_PARTNER, PartnerUser, find_partner_id, lock_user
from gavelpaw.users.models import User
from gavelpaw.users.schemas import Partner, Profile, ProfileUpdate

PROFILE_QUERY = (
    select(
        User.email,
        User.display_name,
        User.push_enabled,
        User.time_zone,
        PartnerUser.display_name.label("partner_name"),
        Couple.linked_at,
    )
    .outerjoin(Couple, Couple.id == User.couple_id)
    .outerjoin(PartnerUser, IS_PARTNER)
    .where(User.id == bindparam("user_id"))
)


async def read_profile(executor: Executor, *, user_id: UUID) -> Profile:
    row = (await executor.execute(PROFILE_QUERY, {"user_id": user_id})).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    partner = None
    if row.linked_at is not None:
        partner = Partner(display_name=row.partner_name, linked_at=row.linked_at)
    return Profile(
        id=user_id,
        email=row.email,
        display_name=row.display_name,
        push_enabled=row.push_enabled,
        time_zone=row.time_zone,
        partner=partner,
    )


async def apply_profile_update(
    transaction: Transaction, *, user_id: UUID, update: ProfileUpdate
) -> None:
    user = await lock_user(transaction, user_id=user_id)
    if update.time_zone is not None:
        # Store a top-up that is due in the old zone, so that travelling west does not undo it.
        await lock_wallet(transaction, user_id=user_id)
        user.time_zone = update.time_zone
    if update.push_enabled is not None:
        user.push_enabled = update.push_enabled
    if update.display_name is not None:
        user.display_name = update.display_name
        if partner_id := await find_partner_id(transaction, user_id=user_id):
            transaction.add_event(EventType.ACCOUNT_CHANGED, user_id=partner_id)
    transaction.add_event(EventType.ACCOUNT_CHANGED, user_id=user_id)
