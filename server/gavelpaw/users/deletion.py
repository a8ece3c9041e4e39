from uuid import UUID

from sqlalchemy import delete, select, update

from gavelpaw.cases.models import Case, CaseParticipant, StoredVerdict
from gavelpaw.couples.models import Couple
from gavelpaw.couples.service import dissolve_couple
from gavelpaw.database.transaction import Transaction
from gavelpaw.realtime.events import EventType
from gavelpaw.users.locks import lock_user_and_partner
from gavelpaw.users.models import User

FORMER_PARTNER_NAME = "Former partner"


async def delete_user(transaction: Transaction, *, user_id: UUID) -> None:
    session = transaction.session
    user, partner = await lock_user_and_partner(transaction, user_id=user_id)
    is_member = (Couple.user_a_id == user_id) | (Couple.user_b_id == user_id)
    couples = (
        await session.scalars(
            select(Couple).where(is_member).order_by(Couple.id).with_for_update(key_share=True)
        )
    ).all()
    if partner is not None:
        await dissolve_couple(transaction, user=user, partner=partner)

    await anonymize_cases(transaction, user_id=user_id)
    await delete_unshared_cases(transaction, user_id=user_id)
    for couple in couples:
        if other_id := couple.get_other_member_id(user_id):
            transaction.add_event(EventType.CASE_CHANGED, user_id=other_id)
        else:
            await session.execute(delete(Couple).where(Couple.id == couple.id))

    # Foreign keys delete the user's other rows, statements included, and detach their purchases.
    await session.execute(delete(User).where(User.id == user_id))
    transaction.add_event(EventType.SESSION_REVOKED, user_id=user_id)


async def anonymize_cases(transaction: Transaction, *, user_id: UUID) -> None:
    sides = [
        (Case.owner_id, Case.name_a, StoredVerdict.hurt_a, StoredVerdict.advice_a),
        (Case.respondent_id, Case.name_b, StoredVerdict.hurt_b, StoredVerdict.advice_b),
    ]
    for author_id, name, hurt, advice in sides:
        await transaction.session.execute(
            update(Case)
            .where(author_id == user_id)
            .values({name: FORMER_PARTNER_NAME, Case.revision: Case.revision + 1})
        )
        await transaction.session.execute(
            update(StoredVerdict)
            .where(StoredVerdict.case_id == Case.id, author_id == user_id)
            .values({hurt: None, advice: None})
        )


async def delete_unshared_cases(transaction: Transaction, *, user_id: UUID) -> None:
    """Delete the user's cases that are in nobody else's history."""
    other_participants = select(CaseParticipant.user_id).where(
        CaseParticipant.case_id == Case.id, CaseParticipant.user_id != user_id
    )
    await transaction.session.execute(
        delete(Case).where(
            (Case.owner_id == user_id) | (Case.respondent_id == user_id),
            ~other_participants.exists(),
        )
    )
