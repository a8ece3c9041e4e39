import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_is_absent_until_configured(client, path):
    assert (await client.get(path)).status_code == 404


@pytest.mark.settings(ios_app_id="TEAM.com.gavelpaw.app")
async def test_apple_file_covers_both_pages(client):
    [details] = (await client.get(APPLE_PATH)).json()["applinks"]["details"]

    assert details == {
        "appIDs": ["TEAM.com.gavelpaw.app"],
        "components": [{"/": "/invite/*"}, {"/": "/case/*"}],
    }


@pytest.mark.settings(android_package_name="com.gavelpaw.app", android_certificate_fingerprint="AB")
async def test_android_file_names_package_and_certificate(client):
    [statement] = (await client.get(ANDROID_PATH)).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.gavelpaw.app",
        "sha256_cert_fingerprints": ["AB"],
    }
