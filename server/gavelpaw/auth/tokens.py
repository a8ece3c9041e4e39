from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import BaseModel, Field

from gavelpaw.auth.models import AuthSession
from gavelpaw.auth.schemas import TokenPair
from gavelpaw.context import AppContext
from gavelpaw.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)

Audience = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    user_id: UUID = Field(alias="sub")
    session_id: UUID = Field(alias="sid")
    generation: int = Field(alias="gen")
    expires_at: datetime = Field(alias="exp")


def encode_token_pair(context: AppContext, auth_session: AuthSession) -> TokenPair:
    def encode_token(audience: Audience, expires_at: datetime) -> str:
        claims = {
            "sub": str(auth_session.user_id),
            "sid": str(auth_session.id),
            "gen": auth_session.generation,
            "aud": audience,
            "exp": expires_at,
        }
        return jwt.encode(claims, context.settings.secret_key.get_secret_value(), ALGORITHM)

    return TokenPair(
        access_token=encode_token("access", context.clock() + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token("refresh", auth_session.expires_at),
        user_id=auth_session.user_id,
    )


def decode_token(context: AppContext, token: str, *, audience: Audience) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            context.settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            # `TokenClaims` requires `exp`, which is compared with the injected clock below.
            options={"require_aud": True, "verify_exp": False},
        )
        claims = TokenClaims.model_validate(payload)
    except (JOSEError, ValueError, RecursionError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED) from error
    if claims.expires_at <= context.clock():
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return claims
