from enum import StrEnum


class FailureReason(StrEnum):
    TIMEOUT = "timeout"
    UNAVAILABLE = "unavailable"
    INVALID_OUTPUT = "invalid_output"
    UNEXPECTED_ERROR = "unexpected_error"


class JudgingError(Exception):
    """No valid verdict was produced. The message is safe to log: it never holds user text."""

    def __init__(self, reason: FailureReason, detail: str) -> None:
        super().__init__(f"{reason}: {detail}")
        self.reason = reason
