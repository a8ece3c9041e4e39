from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from gavelpaw.api.error_responses import declare_errors, register_error_handlers
from gavelpaw.api.middleware import BodyLimitMiddleware, RequestLogMiddleware
from gavelpaw.auth.router import router as auth_router
from gavelpaw.board.router import router as board_router
from gavelpaw.cases.router import router as cases_router
from gavelpaw.couples.router import router as couples_router
from gavelpaw.energy.router import router as energy_router
from gavelpaw.errors import ErrorCode
from gavelpaw.notifications.router import router as notifications_router
from gavelpaw.operations.router import router as operations_router
from gavelpaw.pages.app_links import router as app_links_router
from gavelpaw.pages.rendering import CachedStaticFiles
from gavelpaw.pages.router import router as pages_router
from gavelpaw.realtime.router import router as realtime_router
from gavelpaw.safety.router import router as safety_router
from gavelpaw.users.router import router as users_router

ROUTERS = [
    cases_router,
    users_router,
    energy_router,
    board_router,
    notifications_router,
    auth_router,
    couples_router,
    safety_router,
    realtime_router,
    pages_router,
    app_links_router,
    operations_router,
]


def create_api(*, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes, error handlers and middleware. This needs no settings or database."""
    app = FastAPI(
        title="Gavelpaw",
        version=version("gavelpaw"),
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's OpenTelemetry logs hold exception messages, which can hold user text.
        telemetry={"logs": False},
        responses=declare_errors(
            ErrorCode.BODY_TOO_LARGE, ErrorCode.VALIDATION_FAILED, ErrorCode.SERVICE_UNAVAILABLE
        ),
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", CachedStaticFiles(packages=[("gavelpaw.pages", "static")]))
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
