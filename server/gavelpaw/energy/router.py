from fastapi import APIRouter

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.dependencies import UserId
from gavelpaw.context import Context
from gavelpaw.energy.credits import credit_ad, credit_purchase
from gavelpaw.energy.schemas import AdRewardRequest, Energy, PurchaseRequest
from gavelpaw.energy.wallets import read_energy
from gavelpaw.errors import ApiError, ErrorCode

router = APIRouter(
    prefix="/energy", tags=["energy"], responses=declare_errors(ErrorCode.UNAUTHORIZED)
)


@router.get("")
async def get_energy(context: Context, user_id: UserId) -> Energy:
    async with context.database.connect() as connection:
        return await read_energy(connection, user_id=user_id, now=context.clock())


@router.post(
    "/ad", responses=declare_errors(ErrorCode.AD_LIMIT_REACHED, ErrorCode.ENERGY_CAP_REACHED)
)
async def claim_ad_reward(context: Context, user_id: UserId, body: AdRewardRequest) -> Energy:
    async with context.begin_transaction() as transaction:
        await credit_ad(transaction, user_id=user_id, reward_id=body.reward_id)
        return await read_energy(transaction.session, user_id=user_id, now=transaction.now)


@router.post(
    "/purchase",
    responses=declare_errors(
        ErrorCode.PURCHASE_REJECTED,
        ErrorCode.ENERGY_CAP_REACHED,
        ErrorCode.PURCHASES_UNAVAILABLE,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)
async def redeem_purchase(context: Context, user_id: UserId, body: PurchaseRequest) -> Energy:
    if context.purchase_verifier is None:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE)
    is_verified = await context.purchase_verifier.verify(
        product_id=body.product_id, store_transaction_id=body.store_transaction_id
    )
    if not is_verified:
        raise ApiError(ErrorCode.PURCHASE_REJECTED)
    async with context.begin_transaction() as transaction:
        await credit_purchase(transaction, user_id=user_id, request=body)
        return await read_energy(transaction.session, user_id=user_id, now=transaction.now)
