"""Turns every exception into an `ErrorResponse`, and declares those responses in OpenAPI."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from gavelpaw.api.schemas import ApiModel
from gavelpaw.cases.enums import CaseMode
from gavelpaw.errors import ERROR_DEFINITIONS, ApiError, ErrorCode

HTTP_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}
UNION_TAGS = frozenset(CaseMode)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router."""
    codes_by_status: defaultdict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[ERROR_DEFINITIONS[code].status_code].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status_code, status_codes in codes_by_status.items()
    }


def create_error_response(
    code: ErrorCode,
    *,
    fields: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    status_code, message = ERROR_DEFINITIONS[code]
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def format_field_path(location: Sequence[str | int]) -> str:
    """Turn `("body", "onePhone", "sides", 0, "name")` into `sides.0.name`."""
    source, *path = location
    if not any(isinstance(part, str) for part in path):
        return str(source)
    return ".".join(str(part) for part in path if part not in UNION_TAGS)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.code, headers=error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Only the error type is reported: pydantic's `input` and `msg` can echo the user's text.
        fields = {format_field_path(item["loc"]): item["type"] for item in error.errors()}
        return create_error_response(ErrorCode.VALIDATION_FAILED, fields=fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 400:  # FastAPI: the body is not UTF-8, or is nested too deeply.
            fields = {"body": "json_invalid"}
            return create_error_response(ErrorCode.VALIDATION_FAILED, fields=fields)
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INTERNAL_ERROR)
        return create_error_response(code, headers=error.headers)
