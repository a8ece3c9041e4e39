"""The API's error codes, and the exception that carries one to the client."""

from enum import StrEnum, auto
from typing import NamedTuple


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    BODY_TOO_LARGE = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    UNDERAGE = auto()
    EMAIL_TAKEN = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    INVALID_SIGN_IN_CODE = auto()
    SIGN_IN_CODES_UNAVAILABLE = auto()
    LINK_CODE_INVALID = auto()
    LINK_CODE_EXPIRED = auto()
    LINK_CODE_USED = auto()
    OWN_LINK_CODE = auto()
    ALREADY_LINKED = auto()
    PARTNER_ALREADY_LINKED = auto()
    NOT_LINKED = auto()
    OPEN_CASE_EXISTS = auto()
    CASE_WITHDRAWN = auto()
    CASE_EXPIRED = auto()
    CASE_STATE_CONFLICT = auto()
    REMINDER_LIMIT_REACHED = auto()
    INSUFFICIENT_ENERGY = auto()
    AD_LIMIT_REACHED = auto()
    ENERGY_CAP_REACHED = auto()
    PURCHASES_UNAVAILABLE = auto()
    PURCHASE_REJECTED = auto()


class ErrorDefinition(NamedTuple):
    status_code: int
    message: str


ERROR_DEFINITIONS = {
    code: ErrorDefinition(status_code, message)
    for code, status_code, message in [
        (ErrorCode.VALIDATION_FAILED, 422, "The request is invalid; see `fields`."),
        (ErrorCode.BODY_TOO_LARGE, 413, "The request body exceeds 64 KB."),
        (ErrorCode.UNAUTHORIZED, 401, "The token is missing, invalid, expired or revoked."),
        (ErrorCode.NOT_FOUND, 404, "The resource does not exist."),
        (ErrorCode.METHOD_NOT_ALLOWED, 405, "The resource does not support this method."),
        (ErrorCode.RATE_LIMITED, 429, "Too many attempts; see the Retry-After header."),
        (ErrorCode.SERVICE_UNAVAILABLE, 503, "The database is unavailable."),
        (ErrorCode.INTERNAL_ERROR, 500, "The server failed to process the request."),
        (ErrorCode.UNDERAGE, 403, "`birthYear` gives an age under 14."),
        (ErrorCode.EMAIL_TAKEN, 409, "An account with this `email` exists."),
        (ErrorCode.INVALID_CREDENTIALS, 401, "`email` or `password` is incorrect."),
        (ErrorCode.WRONG_PASSWORD, 403, "`currentPassword` is incorrect."),
        (ErrorCode.INVALID_SIGN_IN_CODE, 400, "The sign-in code is incorrect, expired or used."),
        (ErrorCode.SIGN_IN_CODES_UNAVAILABLE, 503, "No mail sender is configured."),
        (ErrorCode.LINK_CODE_INVALID, 404, "The link code does not exist."),
        (ErrorCode.LINK_CODE_EXPIRED, 410, "The link code has expired."),
        (ErrorCode.LINK_CODE_USED, 410, "The link code has been used."),
        (ErrorCode.OWN_LINK_CODE, 409, "The link code belongs to the caller."),
        (ErrorCode.ALREADY_LINKED, 409, "The caller is already in a couple."),
        (ErrorCode.PARTNER_ALREADY_LINKED, 409, "The link code's owner is already in a couple."),
        (ErrorCode.NOT_LINKED, 409, "The action requires an active couple."),
        (ErrorCode.OPEN_CASE_EXISTS, 409, "The couple already has a case awaiting a reply."),
        (ErrorCode.CASE_WITHDRAWN, 409, "The case has been withdrawn."),
        (ErrorCode.CASE_EXPIRED, 409, "The case's deadline has passed."),
        (ErrorCode.CASE_STATE_CONFLICT, 409, "The case's status or the caller's side forbids it."),
        (ErrorCode.REMINDER_LIMIT_REACHED, 409, "Reminders are limited to 1 a day and 2 a case."),
        (ErrorCode.INSUFFICIENT_ENERGY, 409, "The energy balance is 0."),
        (ErrorCode.AD_LIMIT_REACHED, 409, "Ad rewards are limited to 5 a day."),
        (ErrorCode.ENERGY_CAP_REACHED, 409, "The energy balance would exceed 20."),
        (ErrorCode.PURCHASES_UNAVAILABLE, 503, "No purchase verifier is configured."),
        (ErrorCode.PURCHASE_REJECTED, 403, "`storeTransactionId` is not valid for the caller."),
    ]
}


class ApiError(Exception):
    def __init__(self, code: ErrorCode, *, headers: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.headers = headers
