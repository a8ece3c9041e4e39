from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gavelpaw.database.base import Base


class Couple(Base):
    """One row for each pair of users, reactivated when the same two link again."""

    __tablename__ = "couples"
    __table_args__ = (
        UniqueConstraint("user_a_id", "user_b_id"),
        CheckConstraint("user_a_id < user_b_id", name="members_ordered"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    user_b_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_active: Mapped[bool]
    linked_at: Mapped[datetime]
    case_count: Mapped[int] = mapped_column(server_default="0")
    # Rises when `is_active` changes.
    revision: Mapped[int] = mapped_column(server_default="0")

    def get_other_member_id(self, user_id: UUID) -> UUID | None:
        return self.user_b_id if user_id == self.user_a_id else self.user_a_id


class StoredLinkCode(Base):
    __tablename__ = "link_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_used: Mapped[bool] = mapped_column(server_default="false")
    expires_at: Mapped[datetime] = mapped_column(index=True)
