from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from gavelpaw.api.schemas import NORMALIZED, ApiModel
from gavelpaw.users.fields import DisplayName, Email, NewPassword, SubmittedPassword, TimeZoneName

Token = Annotated[str, StringConstraints(max_length=1024)]


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    birth_year: Annotated[int, Field(ge=1900, le=9999, strict=True)]
    time_zone: TimeZoneName


class LoginRequest(ApiModel):
    email: Email
    password: SubmittedPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class SignInCodeRequest(ApiModel):
    email: Email


class SignInCodeVerification(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), NORMALIZED]
    new_password: NewPassword | None = None
