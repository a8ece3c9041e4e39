from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gavelpaw.database.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    birth_year: Mapped[int]
    time_zone: Mapped[str]
    push_enabled: Mapped[bool] = mapped_column(server_default="true")
    # The active couple. `use_alter` breaks the cycle with the foreign keys of `couples`.
    couple_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("couples.id", use_alter=True), index=True
    )
    one_phone_case_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
