from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gavelpaw.auth.sessions import require_active_session
from gavelpaw.auth.tokens import TokenClaims, decode_token
from gavelpaw.context import AppContext, Context
from gavelpaw.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def decode_credentials(
    context: AppContext, credentials: HTTPAuthorizationCredentials | None
) -> TokenClaims:
    """Verify the token only. The caller must check that its session is still active."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, headers={"WWW-Authenticate": "Bearer"})
    return decode_token(context, credentials.credentials, audience="access")


async def authenticate_request(context: Context, credentials: BearerCredentials) -> UUID:
    claims = decode_credentials(context, credentials)
    await require_active_session(context.database, claims)
    return claims.user_id


UserId = Annotated[UUID, Depends(authenticate_request)]
