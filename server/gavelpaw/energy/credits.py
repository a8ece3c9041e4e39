"""Energy from ads and purchases. Each reward id and transaction id is credited once."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.models import AdReward, Purchase
from gavelpaw.energy.schemas import PurchaseRequest
from gavelpaw.energy.wallets import MAX_ADS_PER_DAY, change_balance, lock_wallet
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.users.locks import lock_user

AD_ENERGY = 1
COFFEE_ENERGY = 5


async def credit_ad(transaction: Transaction, *, user_id: UUID, reward_id: UUID) -> None:
    await lock_user(transaction, user_id=user_id)
    if await transaction.session.get(AdReward, (user_id, reward_id)) is not None:
        return
    wallet = await lock_wallet(transaction, user_id=user_id)
    if wallet.ad_count >= MAX_ADS_PER_DAY:
        raise ApiError(ErrorCode.AD_LIMIT_REACHED)
    change_balance(transaction, wallet, amount=AD_ENERGY)
    wallet.ad_count += 1
    transaction.session.add(
        AdReward(user_id=user_id, reward_id=reward_id, created_at=transaction.now)
    )


async def credit_purchase(
    transaction: Transaction, *, user_id: UUID, request: PurchaseRequest
) -> None:
    """Credit a verified purchase. Past the cap nothing is stored, so the app can send it again."""
    await lock_user(transaction, user_id=user_id)
    purchase_id = await transaction.session.scalar(
        insert(Purchase)
        .values(
            user_id=user_id,
            product_id=request.product_id,
            store_transaction_id=request.store_transaction_id,
            energy_added=COFFEE_ENERGY,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing(index_elements=[Purchase.store_transaction_id])
        .returning(Purchase.id)
    )
    if purchase_id is not None:
        wallet = await lock_wallet(transaction, user_id=user_id)
        change_balance(transaction, wallet, amount=COFFEE_ENERGY)
        return
    buyer_id = await transaction.session.scalar(
        select(Purchase.user_id).where(
            Purchase.store_transaction_id == request.store_transaction_id
        )
    )
    if buyer_id != user_id:
        raise ApiError(ErrorCode.PURCHASE_REJECTED)
