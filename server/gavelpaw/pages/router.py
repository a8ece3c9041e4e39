"""The public pages that a link shared through a messenger opens."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse, Response

from gavelpaw.context import Context
from gavelpaw.couples.code_format import parse_code
from gavelpaw.couples.link_codes import read_public_invite, require_usable_invite
from gavelpaw.errors import ERROR_DEFINITIONS, ApiError, ErrorCode
from gavelpaw.pages.rendering import render_page
from gavelpaw.rate_limits.client_address import ClientAddress

UNUSABLE_INVITE_TEMPLATES = {
    ErrorCode.LINK_CODE_INVALID: "invite_unknown.html",
    ErrorCode.LINK_CODE_EXPIRED: "invite_expired.html",
    ErrorCode.LINK_CODE_USED: "invite_used.html",
    ErrorCode.PARTNER_ALREADY_LINKED: "invite_used.html",
}

router = APIRouter(tags=["pages"], default_response_class=Response)


def declare_pages(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    content = {"text/html": {"schema": {"type": "string"}}}
    return {status_code: {"content": content} for status_code in status_codes}


@router.get("/invite/{code}", responses=declare_pages(200, 404, 410, 429, 503))
async def get_invite_page(context: Context, address: ClientAddress, code: str) -> HTMLResponse:
    settings = context.settings
    try:
        code = parse_code(code)
        invite = await read_public_invite(context, code=code, address=address)
        require_usable_invite(invite, user_id=None, now=context.clock())
    except ApiError as error:
        if template_name := UNUSABLE_INVITE_TEMPLATES.get(error.code):
            status_code = 404 if error.code is ErrorCode.LINK_CODE_INVALID else 410
            return render_page(template_name, settings=settings, status_code=status_code)
        # Rate limited, or no database: the button still works, and the code stays unconfirmed.
        return render_page(
            "invite.html",
            settings=settings,
            status_code=ERROR_DEFINITIONS[error.code].status_code,
            headers=error.headers,
            code=code,
            inviter_name=None,
        )
    return render_page(
        "invite.html", settings=settings, code=code, inviter_name=invite.inviter_name
    )


@router.get("/case/{caseId}", responses=declare_pages(200, 404))
async def get_case_page(
    context: Context, raw_case_id: Annotated[str, Path(alias="caseId")]
) -> HTMLResponse:
    """The page is the same for every id, so it reveals nothing about a case."""
    try:
        case_id = UUID(raw_case_id)
    except ValueError:
        return render_page("case_unknown.html", settings=context.settings, status_code=404)
    return render_page("case.html", settings=context.settings, case_id=case_id)
