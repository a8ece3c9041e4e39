from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from gavelpaw.cases.transitions import withdraw_couple_cases
from gavelpaw.couples.link_codes import read_invite, require_usable_invite
from gavelpaw.couples.models import Couple, StoredLinkCode
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import EventType
from gavelpaw.users.locks import lock_user_and_partner, lock_user_pair
from gavelpaw.users.models import User


async def link_users(transaction: Transaction, *, user_id: UUID, code: str) -> None:
    session = transaction.session
    inviter_id = (await read_invite(session, code=code)).inviter_id
    if inviter_id == user_id:
        raise ApiError(ErrorCode.OWN_LINK_CODE)
    user, inviter = await lock_user_pair(transaction, user_id=user_id, other_id=inviter_id)
    if inviter is None:
        raise ApiError(ErrorCode.LINK_CODE_INVALID)
    if user.couple_id is not None:
        if user.couple_id == inviter.couple_id:  # A repeated request, or both confirmed at once.
            return
        raise ApiError(ErrorCode.ALREADY_LINKED)
    # Read again: the code may have been used while this transaction waited for the locks.
    invite = await read_invite(session, code=code)
    require_usable_invite(invite, user_id=user_id, now=transaction.now)

    await session.execute(
        update(StoredLinkCode).where(StoredLinkCode.code == code).values(is_used=True)
    )
    user_a_id, user_b_id = sorted([user.id, inviter.id])
    activation = {"is_active": True, "linked_at": transaction.now}
    couple_id = await session.scalar(
        insert(Couple)
        .values(id=uuid4(), user_a_id=user_a_id, user_b_id=user_b_id, **activation)
        .on_conflict_do_update(
            index_elements=[Couple.user_a_id, Couple.user_b_id],
            set_={**activation, "revision": Couple.revision + 1},
        )
        .returning(Couple.id)
    )
    assign_couple(transaction, members=[user, inviter], couple_id=couple_id)


async def unlink_user(transaction: Transaction, *, user_id: UUID) -> None:
    user, partner = await lock_user_and_partner(transaction, user_id=user_id)
    if partner is not None:
        await dissolve_couple(transaction, user=user, partner=partner)


async def dissolve_couple(transaction: Transaction, *, user: User, partner: User) -> None:
    """End the couple of two users whose rows are locked."""
    result = await transaction.session.execute(
        update(Couple)
        .where(Couple.id == user.couple_id)
        .values(is_active=False, revision=Couple.revision + 1)
        .returning(Couple.id)
    )
    await withdraw_couple_cases(transaction, couple_id=result.scalar_one())
    # A code that was shared before the link must not let the former partner link again.
    await transaction.session.execute(
        update(StoredLinkCode)
        .where(
            StoredLinkCode.user_id.in_([user.id, partner.id]),
            StoredLinkCode.expires_at > transaction.now,
        )
        .values(expires_at=transaction.now)
    )
    assign_couple(transaction, members=[user, partner], couple_id=None)


def assign_couple(transaction: Transaction, *, members: list[User], couple_id: UUID | None) -> None:
    for member in members:
        member.couple_id = couple_id
        transaction.add_event(EventType.ACCOUNT_CHANGED, user_id=member.id)
        # `canReconcile` of every case of the couple depends on the link.
        transaction.add_event(EventType.CASE_CHANGED, user_id=member.id)
