"""The rules that hold around any `Judge`: validation, one retry, note secrecy and safety."""

import asyncio

import structlog
from pydantic import ValidationError

from gavelpaw.judging.errors import FailureReason, JudgingError
from gavelpaw.judging.judge import CaseInput, Judge
from gavelpaw.judging.quote_check import replace_note_quotes
from gavelpaw.judging.verdict import UNSCORED_VERDICT, VerdictContent

# An overloaded or restarting model server would refuse an immediate retry too.
UNAVAILABLE_RETRY_DELAY_SECONDS = 1.0

logger = structlog.get_logger()


async def produce_verdict(
    *, judge: Judge, case: CaseInput, timeout_seconds: float
) -> VerdictContent:
    """Return a verdict that is safe to store, or raise `JudgingError` after two failed attempts.

    `timeout_seconds` applies to each attempt. `judge` is called even when the safety phrase filter
    matches, so that the response time does not reveal why a case is unscored.
    """
    try:
        verdict = await _request_verdict_with_retry(judge, case, timeout_seconds)
    except JudgingError as error:
        # Logged before the filter's result is read, and without a case id, so that the log does
        # not reveal a match.
        logger.warning("judging_failed", error=str(error))
        # A disclosure gets the supportive message even when the model is down.
        if case.has_safety_phrase:
            return UNSCORED_VERDICT
        raise
    if case.has_safety_phrase or not verdict.is_scored:
        return UNSCORED_VERDICT
    return replace_note_quotes(verdict, case)


async def _request_verdict_with_retry(
    judge: Judge, case: CaseInput, timeout_seconds: float
) -> VerdictContent:
    try:
        return await _request_verdict(judge, case, timeout_seconds)
    except JudgingError as error:
        logger.warning("judge_attempt_failed", error=str(error))
        if error.reason is FailureReason.UNAVAILABLE:
            await asyncio.sleep(UNAVAILABLE_RETRY_DELAY_SECONDS)
    return await _request_verdict(judge, case, timeout_seconds)


async def _request_verdict(judge: Judge, case: CaseInput, timeout_seconds: float) -> VerdictContent:
    """Make one attempt. The original exception is dropped, since it may quote user text."""
    try:
        async with asyncio.timeout(timeout_seconds):
            return VerdictContent.model_validate_json(await judge.judge(case))
    except JudgingError:
        raise
    except TimeoutError:
        raise JudgingError(FailureReason.TIMEOUT, f"no verdict in {timeout_seconds} s") from None
    except ValidationError:
        raise JudgingError(FailureReason.INVALID_OUTPUT, "verdict failed validation") from None
    except Exception as error:
        raise JudgingError(FailureReason.UNEXPECTED_ERROR, type(error).__name__) from None
