"""The files that let iOS and Android open the public pages' URLs in the app."""

from typing import Any

from fastapi import APIRouter

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.context import Context
from gavelpaw.errors import ApiError, ErrorCode

APP_PATHS = ["/invite/*", "/case/*"]

router = APIRouter(
    prefix="/.well-known", tags=["pages"], responses=declare_errors(ErrorCode.NOT_FOUND)
)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(context: Context) -> dict[str, Any]:
    app_id = context.settings.ios_app_id
    if app_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    components = [{"/": path} for path in APP_PATHS]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    package_name = context.settings.android_package_name
    fingerprint = context.settings.android_certificate_fingerprint
    if package_name is None or fingerprint is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    target = {
        "namespace": "android_app",
        "package_name": package_name,
        "sha256_cert_fingerprints": [fingerprint],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
