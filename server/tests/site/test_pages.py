import re

import pytest

from conteo.site.pages import STATIC_DIRECTORY, TEMPLATES_BY_PATH

PAGE_PATHS = [*TEMPLATES_BY_PATH, "/join/ABCD2345"]


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/rules", "/contact", "/delete-account"])
def test_page_shows_the_operator_as_text(client, settings, path):
    settings.operator_name = "Salsa & <Sons>"
    html = client.get(path).text
    assert "Salsa &amp; &lt;Sons&gt;" in html
    assert "<Sons>" not in html
    assert 'href="mailto:support@example.com"' in html


def test_every_local_link_and_image_resolves(client):
    targets = {
        (linked_path or path, fragment)
        for path in PAGE_PATHS
        for linked_path, fragment in re.findall(
            r'(?:href|src)="(/[^"#]*)?(?:#([^"]+))?"', client.get(path).text
        )
    }
    assert ("/guide", "fix-the-count") in targets
    for path, fragment in targets:
        response = client.get(path).raise_for_status()
        assert not fragment or f'id="{fragment}"' in response.text


def test_guide_shows_every_stored_screenshot(client):
    shown_names = re.findall(r'src="/static/guide/([^"]+)"', client.get("/guide").text)
    assert shown_names
    assert set(shown_names) == {path.name for path in STATIC_DIRECTORY.glob("guide/*.png")}


def test_invite_page_opens_the_app_with_the_normalized_code(client):
    assert 'href="conteo://join/ABCD2345"' in client.get("/join/abcd-2345").text


@pytest.mark.parametrize("code", ["ABC", "%22%3E%3Cscript%3E", "%00"])
def test_malformed_invite_link_explains_itself(client, code):
    response = client.get(f"/join/{code}")
    assert response.status_code == 404
    assert "This invite link is incomplete" in response.text


def test_app_store_link_appears_once_configured(client, settings):
    assert "App Store" not in client.get("/join/ABCD2345").text
    settings.app_store_url = "https://apps.apple.com/app/id1"
    assert settings.app_store_url in client.get("/join/ABCD2345").text


def test_browser_gets_a_page_for_an_unknown_path(client):
    response = client.get("/guides", headers={"Accept": "text/html,*/*;q=0.8"})
    assert (response.status_code, 'href="/guide"' in response.text) == (404, True)
