from typing import Annotated

from fastapi import APIRouter
from pydantic import Field, StringConstraints

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.api.schemas import NORMALIZED, ApiModel
from gavelpaw.auth.dependencies import UserId
from gavelpaw.cases.schemas import MAX_STATEMENT_LENGTH
from gavelpaw.context import Context
from gavelpaw.errors import ErrorCode
from gavelpaw.rate_limits.service import RateLimit, count_attempt
from gavelpaw.safety.phrase_filter import contains_safety_phrase

CheckedText = Annotated[str, StringConstraints(max_length=MAX_STATEMENT_LENGTH), NORMALIZED]

# The filter runs on the event loop. The app makes one check for each send or turn.
USER_LIMIT = RateLimit("safety_check_user", max_attempts=120)

router = APIRouter(
    tags=["safety"], responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.RATE_LIMITED)
)


class SafetyCheckRequest(ApiModel):
    texts: Annotated[list[CheckedText], Field(max_length=5)]


class SafetyCheckResult(ApiModel):
    is_support_suggested: bool


@router.post("/safety-checks")
async def check_safety(
    context: Context, user_id: UserId, body: SafetyCheckRequest
) -> SafetyCheckResult:
    """Neither the texts nor the result is stored or logged."""
    await count_attempt(context, USER_LIMIT, subject=user_id)
    return SafetyCheckResult(is_support_suggested=any(map(contains_safety_phrase, body.texts)))
