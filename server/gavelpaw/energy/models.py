from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gavelpaw.database.base import Base


class EnergyWallet(Base):
    __tablename__ = "energy_wallets"
    __table_args__ = (CheckConstraint("balance BETWEEN 0 AND 20", name="balance_in_range"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    balance: Mapped[int]
    # The user's local date of the last top-up. It only moves forward.
    daily_grant_date: Mapped[date]
    # Ads rewarded since that top-up.
    ad_count: Mapped[int] = mapped_column(server_default="0")


class AdReward(Base):
    __tablename__ = "ad_rewards"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    reward_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)


class Purchase(Base):
    __tablename__ = "purchases"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null after account deletion. The row stays, so that its transaction id cannot be reused.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    store_transaction_id: Mapped[str] = mapped_column(unique=True)
    energy_added: Mapped[int]
    created_at: Mapped[datetime]
