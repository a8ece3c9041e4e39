from fastapi import APIRouter, BackgroundTasks, Response

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.credentials import authenticate_password
from gavelpaw.auth.models import AuthSession
from gavelpaw.auth.registration import create_user, require_minimum_age
from gavelpaw.auth.schemas import (
    LoginRequest,
    RefreshTokenRequest,
    SignInCodeRequest,
    SignInCodeVerification,
    SignUpRequest,
    TokenPair,
)
from gavelpaw.auth.sessions import revoke_sessions, rotate_session, start_session
from gavelpaw.auth.sign_in_codes import authenticate_code, issue_sign_in_code, send_sign_in_code
from gavelpaw.auth.tokens import decode_token, encode_token_pair
from gavelpaw.context import AppContext, Context
from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.rate_limits.client_address import ClientAddress
from gavelpaw.rate_limits.service import RateLimit, count_attempt

router = APIRouter(prefix="/auth", tags=["auth"])


async def count_login_attempt(context: AppContext, *, address: str) -> None:
    limit = RateLimit("login_address", context.settings.login_limit_per_hour)
    await count_attempt(context, limit, subject=address)


@router.post(
    "/signup",
    status_code=201,
    responses=declare_errors(ErrorCode.UNDERAGE, ErrorCode.EMAIL_TAKEN, ErrorCode.RATE_LIMITED),
)
async def sign_up(context: Context, address: ClientAddress, body: SignUpRequest) -> TokenPair:
    require_minimum_age(body, now=context.clock())
    limit = RateLimit("signup_address", context.settings.signup_limit_per_hour)
    await count_attempt(context, limit, subject=address)
    password_hash = await context.password_hasher.hash(body.password)
    async with context.begin_transaction() as transaction:
        user_id = await create_user(transaction, request=body, password_hash=password_hash)
        return encode_token_pair(context, start_session(transaction, user_id=user_id))


@router.post(
    "/login", responses=declare_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED)
)
async def log_in(context: Context, address: ClientAddress, body: LoginRequest) -> TokenPair:
    await count_login_attempt(context, address=address)
    return await authenticate_password(
        context, email=body.email, password=body.password, address=address
    )


@router.post("/refresh", responses=declare_errors(ErrorCode.UNAUTHORIZED))
async def refresh_tokens(context: Context, body: RefreshTokenRequest) -> TokenPair:
    claims = decode_token(context, body.refresh_token, audience="refresh")
    async with context.begin_transaction() as transaction:
        auth_session = await rotate_session(transaction, claims)
    if auth_session is None:  # Raised after the commit, which stores a revocation.
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return encode_token_pair(context, auth_session)


@router.post("/logout", status_code=204)
async def log_out(context: Context, body: RefreshTokenRequest) -> None:
    """End the token's session. An invalid token has no session to end, and also gets 204."""
    try:
        claims = decode_token(context, body.refresh_token, audience="refresh")
    except ApiError:
        return
    async with context.begin_transaction() as transaction:
        await revoke_sessions(transaction, AuthSession.id == claims.session_id)


@router.post(
    "/sign-in-codes",
    status_code=202,
    response_class=Response,
    responses=declare_errors(
        ErrorCode.RATE_LIMITED, ErrorCode.SIGN_IN_CODES_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE
    ),
)
async def request_sign_in_code(
    context: Context, address: ClientAddress, tasks: BackgroundTasks, body: SignInCodeRequest
) -> None:
    """Email a code, after the response, which is the same whether or not the account exists."""
    if context.mail_sender is None:
        raise ApiError(ErrorCode.SIGN_IN_CODES_UNAVAILABLE)
    await count_login_attempt(context, address=address)
    if code := await issue_sign_in_code(context, email=body.email):
        tasks.add_task(send_sign_in_code, context.mail_sender, email=body.email, code=code)


@router.post(
    "/sign-in-codes/verify",
    responses=declare_errors(ErrorCode.INVALID_SIGN_IN_CODE, ErrorCode.RATE_LIMITED),
)
async def verify_sign_in_code(
    context: Context, address: ClientAddress, body: SignInCodeVerification
) -> TokenPair:
    await count_login_attempt(context, address=address)
    return await authenticate_code(context, body, address=address)
