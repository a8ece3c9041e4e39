from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, delete, select

from gavelpaw.auth.models import AuthSession
from gavelpaw.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims
from gavelpaw.database.engine import Database
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.realtime.events import EventType

SESSION_QUERY = select(AuthSession.generation).where(AuthSession.id == bindparam("session_id"))


def start_session(transaction: Transaction, *, user_id: UUID) -> AuthSession:
    auth_session = AuthSession(
        id=uuid4(),
        user_id=user_id,
        generation=0,
        expires_at=transaction.now + REFRESH_TOKEN_LIFETIME,
    )
    transaction.session.add(auth_session)
    return auth_session


async def require_active_session(database: Database, claims: TokenClaims) -> None:
    async with database.connect() as connection:
        generation = await connection.scalar(SESSION_QUERY, {"session_id": claims.session_id})
    if generation is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)


async def rotate_session(transaction: Transaction, claims: TokenClaims) -> AuthSession | None:
    """Advance the session by one generation, or return None if it has ended.

    Replaying the previous generation returns the current one, so that a lost response signs nobody
    out. Replaying an older one means that the token was copied, and revokes the session.
    """
    auth_session = await transaction.session.get(
        AuthSession, claims.session_id, with_for_update=True
    )
    if auth_session is None:
        return None
    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.expires_at = transaction.now + REFRESH_TOKEN_LIFETIME
    elif claims.generation != auth_session.generation - 1:
        await revoke_sessions(transaction, AuthSession.id == claims.session_id)
        return None
    return auth_session


async def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> int:
    """Delete the matching sessions, close their sockets, and return how many there were."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.user_id)
    user_ids = (await transaction.session.scalars(statement)).all()
    for user_id in user_ids:
        transaction.add_event(EventType.SESSION_REVOKED, user_id=user_id)
    return len(user_ids)
