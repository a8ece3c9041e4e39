from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from gavelpaw.database.engine import Executor
from gavelpaw.database.transaction import Transaction
from gavelpaw.energy.models import EnergyWallet
from gavelpaw.energy.schemas import Energy
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import EventType
from gavelpaw.users.models import User

DAILY_BALANCE = 3
MAX_BALANCE = 20
MAX_ADS_PER_DAY = 5
TRIAL_COST = 1

ENERGY_QUERY = (
    select(
        EnergyWallet.balance, EnergyWallet.daily_grant_date, EnergyWallet.ad_count, User.time_zone
    )
    .join(User, User.id == EnergyWallet.user_id)
    .where(EnergyWallet.user_id == bindparam("user_id"))
)


def get_local_date(now: datetime, time_zone: str) -> date:
    return now.astimezone(ZoneInfo(time_zone)).date()


def apply_top_up(wallet: EnergyWallet, *, today: date) -> None:
    if today > wallet.daily_grant_date:
        wallet.balance = max(wallet.balance, DAILY_BALANCE)
        wallet.ad_count = 0
        wallet.daily_grant_date = today


def create_wallet(transaction: Transaction, *, user_id: UUID, time_zone: str) -> None:
    today = get_local_date(transaction.now, time_zone)
    transaction.session.add(
        EnergyWallet(user_id=user_id, balance=DAILY_BALANCE, daily_grant_date=today)
    )


async def read_energy(executor: Executor, *, user_id: UUID, now: datetime) -> Energy:
    """Include a top-up that is due without writing it: the next change stores the same one."""
    row = (await executor.execute(ENERGY_QUERY, {"user_id": user_id})).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    balance, daily_grant_date, ad_count, time_zone = row
    wallet = EnergyWallet(balance=balance, daily_grant_date=daily_grant_date, ad_count=ad_count)
    apply_top_up(wallet, today=get_local_date(now, time_zone))
    refill_date = wallet.daily_grant_date + timedelta(days=1)
    return Energy(
        balance=wallet.balance,
        next_refill_at=datetime.combine(refill_date, time(), ZoneInfo(time_zone)).astimezone(UTC),
        remaining_ad_count=MAX_ADS_PER_DAY - wallet.ad_count,
    )


async def lock_wallet(transaction: Transaction, *, user_id: UUID) -> EnergyWallet:
    """Lock the wallet and apply the daily top-up. Every change to a wallet starts here."""
    result = await transaction.session.execute(
        select(EnergyWallet, User.time_zone)
        .join(User, User.id == EnergyWallet.user_id)
        .where(EnergyWallet.user_id == user_id)
        .with_for_update(key_share=True, of=EnergyWallet)
    )
    wallet, time_zone = result.one()
    apply_top_up(wallet, today=get_local_date(transaction.now, time_zone))
    return wallet


def change_balance(transaction: Transaction, wallet: EnergyWallet, *, amount: int) -> None:
    if wallet.balance + amount < 0:
        raise ApiError(ErrorCode.INSUFFICIENT_ENERGY)
    if wallet.balance + amount > MAX_BALANCE:
        raise ApiError(ErrorCode.ENERGY_CAP_REACHED)
    wallet.balance += amount
    transaction.add_event(EventType.ACCOUNT_CHANGED, user_id=wallet.user_id)


async def charge_trial(transaction: Transaction, *, user_id: UUID) -> None:
    wallet = await lock_wallet(transaction, user_id=user_id)
    change_balance(transaction, wallet, amount=-TRIAL_COST)


async def refund_trial(transaction: Transaction, *, user_id: UUID) -> None:
    wallet = await lock_wallet(transaction, user_id=user_id)
    change_balance(transaction, wallet, amount=min(TRIAL_COST, MAX_BALANCE - wallet.balance))
