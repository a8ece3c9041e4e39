from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from gavelpaw.api.schemas import ApiModel
from gavelpaw.board.schemas import Board
from gavelpaw.cases.schemas import CaseDetail
from gavelpaw.energy.schemas import Energy
from gavelpaw.users.fields import DisplayName, NewPassword, SubmittedPassword, TimeZoneName


class Partner(ApiModel):
    display_name: str
    linked_at: datetime


class Profile(ApiModel):
    id: UUID
    email: str
    display_name: str
    push_enabled: bool
    time_zone: str
    partner: Partner | None


class ProfileUpdate(ApiModel):
    display_name: DisplayName | None = None
    push_enabled: StrictBool | None = None
    time_zone: TimeZoneName | None = None


class PasswordChange(ApiModel):
    current_password: SubmittedPassword
    new_password: NewPassword


class ExportedPurchase(ApiModel):
    product_id: str
    store_transaction_id: str
    energy_added: int
    created_at: datetime


class AccountExport(ApiModel):
    exported_at: datetime
    profile: Profile
    birth_year: int
    energy: Energy
    board: Board
    purchases: list[ExportedPurchase]
    cases: list[CaseDetail]
