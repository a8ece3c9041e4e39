from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import Field, StringConstraints

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.api.schemas import NORMALIZED, ApiModel
from gavelpaw.auth.dependencies import authenticate_request
from gavelpaw.cases.schemas import MAX_STATEMENT_LENGTH
from gavelpaw.errors import ErrorCode
from gavelpaw.safety.phrase_filter import contains_safety_phrase

CheckedText = Annotated[str, StringConstraints(max_length=MAX_STATEMENT_LENGTH), NORMALIZED]

router = APIRouter(
    tags=["safety"],
    dependencies=[Depends(authenticate_request)],
    responses=declare_errors(ErrorCode.UNAUTHORIZED),
)


class SafetyCheckRequest(ApiModel):
    texts: Annotated[list[CheckedText], Field(max_length=5)]


class SafetyCheckResult(ApiModel):
    is_support_suggested: bool


@router.post("/safety-checks")
async def check_safety(body: SafetyCheckRequest) -> SafetyCheckResult:
    """Neither the texts nor the result is stored or logged."""
    return SafetyCheckResult(is_support_suggested=any(map(contains_safety_phrase, body.texts)))
