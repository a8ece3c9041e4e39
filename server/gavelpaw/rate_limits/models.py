from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gavelpaw.database.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash of the limit's name and subject, so that no address or email is stored.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
