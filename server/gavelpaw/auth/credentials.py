"""Password flows. Each hashes between two database steps, so that it holds no connection."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from gavelpaw.auth.models import AuthSession, SignInCode
from gavelpaw.auth.schemas import TokenPair
from gavelpaw.auth.sessions import revoke_sessions, start_session
from gavelpaw.auth.tokens import encode_token_pair
from gavelpaw.context import AppContext
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.rate_limits.service import RateLimit, count_attempt, reset_attempts
from gavelpaw.users.locks import lock_user, lock_user_by_email
from gavelpaw.users.models import User

PASSWORD_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))
EMAIL_LIMIT = RateLimit("password_email", max_attempts=100, window=timedelta(minutes=15))

SubjectByLimit = dict[RateLimit, object]


def build_login_subjects(*, email: str, address: str) -> SubjectByLimit:
    """`PASSWORD_LIMIT` is first, so that one address cannot exhaust `EMAIL_LIMIT`."""
    return {PASSWORD_LIMIT: f"{email} {address}", EMAIL_LIMIT: email}


async def reset_password_attempts(context: AppContext, subjects: SubjectByLimit) -> None:
    for limit, subject in subjects.items():
        await reset_attempts(context, limit, subject=subject)


async def verify_password(
    context: AppContext, *, password: str, condition: ColumnElement[bool], subjects: SubjectByLimit
) -> str | None:
    """Return the hash of the user matching `condition` if `password` is theirs, else None."""
    for limit, subject in subjects.items():
        await count_attempt(context, limit, subject=subject)
    async with context.database.connect() as connection:
        password_hash = await connection.scalar(select(User.password_hash).where(condition))
    if not await context.password_hasher.verify(password, password_hash):
        return None
    await reset_password_attempts(context, subjects)
    return password_hash


async def authenticate_password(
    context: AppContext, *, email: str, password: str, address: str
) -> TokenPair:
    subjects = build_login_subjects(email=email, address=address)
    verified_hash = await verify_password(
        context, password=password, condition=User.email == email, subjects=subjects
    )
    async with context.begin_transaction() as transaction:
        user = await lock_user_by_email(transaction, email=email)
        # Comparing under the lock also refuses a password that changed during the verification.
        if user is None or user.password_hash != verified_hash:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return encode_token_pair(context, start_session(transaction, user_id=user.id))


async def replace_password(
    context: AppContext, *, user_id: UUID, current_password: str, new_password: str
) -> TokenPair:
    """Set the password, and end every session and sign-in code that predates it."""
    verified_hash = await verify_password(
        context,
        password=current_password,
        condition=User.id == user_id,
        subjects={PASSWORD_LIMIT: user_id},
    )
    if verified_hash is None:
        raise ApiError(ErrorCode.WRONG_PASSWORD)
    new_hash = await context.password_hasher.hash(new_password)
    async with context.begin_transaction() as transaction:
        user = await lock_user(transaction, user_id=user_id)
        if user.password_hash != verified_hash:
            raise ApiError(ErrorCode.WRONG_PASSWORD)
        user.password_hash = new_hash
        await revoke_sessions(transaction, AuthSession.user_id == user_id)
        await transaction.session.execute(delete(SignInCode).where(SignInCode.user_id == user_id))
        return encode_token_pair(context, start_session(transaction, user_id=user_id))
