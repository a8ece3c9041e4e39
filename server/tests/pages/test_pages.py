import re
from uuid import uuid4

import pytest

from tests.support.assertions import get_error

BUTTON = 'href="gavelpaw://link?code={code}"'


@pytest.fixture
async def code(user):
    return await user.issue_link_code()


async def test_invite_page_has_card_code_and_button(client, code):
    response = await client.get(f"/invite/{code.lower()}")

    assert response.status_code == 200
    assert '<meta property="og:title" content="Morgan invited you" />' in response.text
    assert 'content="https://gavelpaw.example/static/invite-card.png"' in response.text
    assert BUTTON.format(code=code) in response.text


async def test_markup_in_name_stays_text(client, sign_up):
    inviter = await sign_up(displayName='"><script>{{7*7}}')

    response = await client.get(f"/invite/{await inviter.issue_link_code()}")

    assert "<script>" not in response.text
    assert "&#34;&gt;&lt;script&gt;{{7*7}} invited you" in response.text


async def test_page_forbids_scripts_and_caching(client, code):
    headers = (await client.get(f"/invite/{code}")).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert headers["Cache-Control"] == "no-store"


async def test_page_assets_are_served(client):
    stylesheet = await client.get("/static/pages.css")
    names = [*re.findall(r"url\('(.+?)'\)", stylesheet.text), "invite-card.png"]

    assert [(await client.get(f"/static/{name}")).status_code for name in names] == [200] * 4


async def test_expired_invite_hides_name(client, clock, code):
    clock.advance(hours=24)

    response = await client.get(f"/invite/{code}")

    assert response.status_code == 410
    assert "This invite has expired" in response.text
    assert "Morgan" not in response.text


async def test_used_invite_says_so(client, sign_up, user, code):
    await (await sign_up()).link_with(user)

    response = await client.get(f"/invite/{code}")

    assert response.status_code == 410
    assert "This invite has been used" in response.text


@pytest.mark.parametrize("path", ["/invite/ABC123", "/invite/<b>", "/case/<b>"])
async def test_unknown_link_gets_page(client, path):
    response = await client.get(path)

    assert (response.status_code, "<h1>" in response.text) == (404, True)
    assert "<b>" not in response.text


@pytest.mark.settings(link_code_limit_per_hour=1)
async def test_rate_limited_page_is_same_for_real_and_unknown_code(client, code):
    await client.get("/invite/ZZZZZZ")

    real, unknown = await client.get(f"/invite/{code}"), await client.get("/invite/ABC123")

    def remove_code(html):
        return re.sub(r'<p class="code".*?Open in Gavelpaw', "", html, flags=re.DOTALL)

    assert (real.status_code, unknown.status_code) == (429, 429)
    assert remove_code(real.text) == remove_code(unknown.text)
    assert BUTTON.format(code=code) in real.text


@pytest.mark.settings(link_code_limit_per_hour=1)
async def test_page_shares_rate_limit_with_api(client, user):
    await client.get("/invite/ABC123")

    assert get_error(await user.get("/links/ABC123")) == (429, "rate_limited")


@pytest.mark.settings(link_code_limit_per_hour=1)
@pytest.mark.parametrize(("age_hours", "expected_status"), [(0, 200), (24, 410)])
async def test_views_of_existing_invite_are_not_limited(
    client, clock, code, age_hours, expected_status
):
    clock.advance(hours=age_hours)

    responses = [await client.get(f"/invite/{code}") for _ in range(3)]

    assert {response.status_code for response in responses} == {expected_status}


@pytest.mark.settings(link_code_limit_per_hour=2)
async def test_view_of_existing_invite_does_not_restore_guesses(client, code):
    responses = [await client.get(f"/invite/{path}") for path in ["ZZZZZZ", code] * 2]

    assert [response.status_code for response in responses] == [404, 200, 404, 429]


async def test_case_page_reveals_nothing_about_case(client, awaiting_case_id):
    unknown_id = str(uuid4())

    real = await client.get(f"/case/{awaiting_case_id}")
    unknown = await client.get(f"/case/{unknown_id}")

    assert f'href="gavelpaw://cases/{awaiting_case_id}"' in real.text
    assert real.text.replace(awaiting_case_id, unknown_id) == unknown.text


@pytest.mark.settings(app_store_url="https://store.example/gavelpaw")
async def test_configured_store_is_linked(client, code):
    html = (await client.get(f"/invite/{code}")).text

    assert 'href="https://store.example/gavelpaw"' in html
    assert "Android" not in html
