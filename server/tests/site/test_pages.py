import re

import pytest

from conteo.site.pages import TEMPLATES_BY_PATH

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


def test_operator_contact_is_public(client):
    expected = {"name": "Conteo Development", "email": "support@example.com"}
    assert client.get("/operator").json() == expected
