"""The emailed 6-digit code that signs in a user who has forgotten their password."""

import hmac
import secrets
from datetime import timedelta

import structlog

from gavelpaw.auth.credentials import build_login_subjects, reset_password_attempts
from gavelpaw.auth.digests import compute_digest
from gavelpaw.auth.models import AuthSession, SignInCode
from gavelpaw.auth.schemas import SignInCodeVerification, TokenPair
from gavelpaw.auth.sessions import revoke_sessions, start_session
from gavelpaw.auth.tokens import encode_token_pair
from gavelpaw.context import AppContext
from gavelpaw.database.transaction import Transaction
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.mail.sender import MailSender
from gavelpaw.rate_limits.service import RateLimit, count_attempt
from gavelpaw.users.locks import lock_user_by_email
from gavelpaw.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
ISSUE_LIMITS = [
    RateLimit("sign_in_code_hourly", max_attempts=5),
    RateLimit("sign_in_code_daily", max_attempts=10, window=timedelta(days=1)),
]
MAIL_SUBJECT = "Your Gavelpaw sign-in code"
MAIL_BODY = """Your sign-in code is {code}.

It works once, for the next 10 minutes. Keep it to yourself: anyone who has it can open your \
account.

If you didn't ask for a code, you can ignore this email.
"""

logger = structlog.get_logger()


async def issue_sign_in_code(context: AppContext, *, email: str) -> str | None:
    """Replace the account's code and return the new one, or None if `email` has no account."""
    for limit in ISSUE_LIMITS:
        await count_attempt(context, limit, subject=email)
    code = f"{secrets.randbelow(1_000_000):06}"
    async with context.begin_transaction() as transaction:
        user = await lock_user_by_email(transaction, email=email)
        if user is None:
            return None
        await transaction.session.merge(
            SignInCode(
                user_id=user.id,
                code_hash=compute_digest(context.settings, email, code),
                attempt_count=0,
                expires_at=transaction.now + CODE_LIFETIME,
            )
        )
    return code


async def send_sign_in_code(sender: MailSender, *, email: str, code: str) -> None:
    try:
        await sender.send(recipient=email, subject=MAIL_SUBJECT, body=MAIL_BODY.format(code=code))
    except Exception:
        logger.exception("mail_send_failed")


async def authenticate_code(
    context: AppContext, request: SignInCodeVerification, *, address: str
) -> TokenPair:
    """Sign in and end every other session, so that the account's owner notices a stolen code."""
    new_hash = None
    if request.new_password is not None:
        new_hash = await context.password_hasher.hash(request.new_password)
    code_hash = compute_digest(context.settings, request.email, request.code)
    auth_session = None
    async with context.begin_transaction() as transaction:
        user = await lock_user_by_email(transaction, email=request.email)
        if user is not None and await consume_code(transaction, user=user, code_hash=code_hash):
            if new_hash is not None:
                user.password_hash = new_hash
            await revoke_sessions(transaction, AuthSession.user_id == user.id)
            auth_session = start_session(transaction, user_id=user.id)
    if auth_session is None:  # Raised after the commit, which stores the failed attempt.
        raise ApiError(ErrorCode.INVALID_SIGN_IN_CODE)
    subjects = build_login_subjects(email=request.email, address=address)
    await reset_password_attempts(context, subjects)
    return encode_token_pair(context, auth_session)


async def consume_code(transaction: Transaction, *, user: User, code_hash: str) -> bool:
    stored_code = await transaction.session.get(SignInCode, user.id, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= transaction.now:
        return False
    stored_code.attempt_count += 1
    is_match = hmac.compare_digest(stored_code.code_hash, code_hash)
    if is_match or stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        await transaction.session.delete(stored_code)
    return is_match
