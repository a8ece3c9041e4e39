from collections.abc import Mapping
from typing import Any

from fastapi.responses import HTMLResponse, Response
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from gavelpaw.settings import Settings

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

templates = Environment(
    # Pages inline the mascot SVGs from `static`.
    loader=ChoiceLoader(
        [PackageLoader("gavelpaw.pages", path) for path in ("templates", "static")]
    ),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class CachedStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=3600"
        return response


def render_page(
    template_name: str,
    *,
    settings: Settings,
    status_code: int = 200,
    headers: Mapping[str, str] | None = None,
    **variables: Any,
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        base_url=settings.base_url,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        **variables,
    )
    return HTMLResponse(html, status_code, {**SECURITY_HEADERS, **(headers or {})})
