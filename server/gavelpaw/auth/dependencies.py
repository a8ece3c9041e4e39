from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gavelpaw.auth.sessions import require_active_session
from gavelpaw.auth.tokens import decode_token
from gavelpaw.context import Context
from gavelpaw.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(context: Context, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, headers={"WWW-Authenticate": "Bearer"})
    claims = decode_token(context, credentials.credentials, audience="access")
    await require_active_session(context.database, claims)
    return claims.user_id


UserId = Annotated[UUID, Depends(authenticate_request)]
